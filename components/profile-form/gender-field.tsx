import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormCard } from '@/components/profile-form/form-card';
import { DiscoverabilityNotice } from '@/components/profiles/discoverability-notice';
import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/app/use-compact-layout';
import { useTheme } from '@/hooks/app/use-theme';
import type { ProfileControl } from '@/hooks/profile-form/use-profile-form';
import { type Gender, GENDERS } from '@/server/src/shared/profile-fields';
import {
  GENDER_LABELS,
  MISSING_GENDER_NOTICE,
  RESTRICTED_FIELD_NOTICES,
} from '@/utils/profiles/dealbreaker-labels';

const TITLE = 'Your gender';

/** isRestricted is true when the gender is not visible to everyone. */
export function GenderField({
  control,
  isRestricted,
}: {
  control: ProfileControl;
  isRestricted?: boolean;
}) {
  const { colors } = useTheme();
  const isNarrowLayout = useIsNarrowLayout();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'gender' });

  function renderOption(gender: Gender | null) {
    const isSelected = gender === value;
    const label = gender ? GENDER_LABELS[gender] : 'Prefer not to say';
    return (
      <Touchable
        key={label}
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        haptic="selection"
        onPress={() => onChange(gender)}
        style={[
          styles.option,
          { backgroundColor: isSelected ? colors.primary : colors.surfaceMuted },
        ]}
      >
        {isSelected && !isNarrowLayout && <Icon name="checkmark" size={15} color="onPrimary" />}
        <Text
          variant="label"
          color={isSelected ? 'onPrimary' : 'textPrimary'}
          align="center"
          style={layoutStyles.shrink}
        >
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <FormCard
      title={TITLE}
      icon="person"
      trailing={
        <Text variant="footnote" color="textSecondary">
          Optional
        </Text>
      }
    >
      <Row gap="md" align="stretch" wraps role="radiogroup" aria-label={TITLE}>
        {[...GENDERS, null].map(renderOption)}
      </Row>
      {(value === null || isRestricted) && (
        <DiscoverabilityNotice
          message={value === null ? MISSING_GENDER_NOTICE : RESTRICTED_FIELD_NOTICES.gender}
        />
      )}
    </FormCard>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    width: '45%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
