import { useController } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';

import { TouchableCard } from '@/components/ui/card';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, layoutStyles } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { CARD_GAP, RADII, SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useTheme } from '@/hooks/app/use-theme';
import type { ProfileControl } from '@/hooks/profile-form/use-profile-form';
import { PROFILE_ROLES, type ProfileRole } from '@/server/src/shared/profile-fields';
import { ROLE_CHOICES } from '@/utils/profile-form/profile-form-labels';

type RoleCardProps = { profileRole: ProfileRole; isSelected: boolean; onPress: () => void };

function RoleCard({ profileRole, isSelected, onPress }: RoleCardProps) {
  const { colors } = useTheme();
  const isCompactLayout = useIsCompactLayout();
  const { title, detail, icon } = ROLE_CHOICES[profileRole];

  return (
    <TouchableCard
      role="radio"
      aria-label={title}
      aria-checked={isSelected}
      accessibilityHint={detail}
      haptic="selection"
      onPress={onPress}
      style={[
        styles.card,
        isCompactLayout ? styles.compactCard : layoutStyles.fill,
        isSelected && { backgroundColor: colors.primary, borderColor: colors.primary },
      ]}
    >
      <IconTile icon={icon} tone="person" size={36} />
      <Column gap="xxs" fills={isCompactLayout}>
        <Text variant="title3" color={isSelected ? 'onPrimary' : 'textPrimary'}>
          {title}
        </Text>
        <Text variant="footnote" color={isSelected ? 'onPrimary' : 'textSecondary'}>
          {detail}
        </Text>
      </Column>
      <View style={!isCompactLayout && styles.cornerMark}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'onPrimary' : 'borderStrong'}
        />
      </View>
    </TouchableCard>
  );
}

export function RoleField({ control }: { control: ProfileControl }) {
  const isCompactLayout = useIsCompactLayout();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'role' });
  const label = 'What brings you here?';

  function selectRole(role: ProfileRole) {
    Keyboard.dismiss();
    onChange(role);
  }

  return (
    <Field label={label} error={error?.message}>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.cards, !isCompactLayout && styles.cardRow]}
      >
        {PROFILE_ROLES.map((role) => (
          <RoleCard
            key={role}
            profileRole={role}
            isSelected={role === value}
            onPress={() => selectRole(role)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  cards: { gap: CARD_GAP },
  cardRow: { flexDirection: 'row' },
  card: { gap: SPACING.md, padding: 14, borderRadius: RADII.block },
  compactCard: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  cornerMark: { position: 'absolute', top: SPACING.lg, right: SPACING.lg },
});
