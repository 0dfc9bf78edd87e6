import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import type { VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { describeHousing } from '@/utils/profile-detail/housing-description';
import { formatRent } from '@/utils/profiles/format-profile';
import { ROLE_LABELS } from '@/utils/profiles/profile-labels';

/** A holder's room, or what a seeker is looking for. */
export function HousingSummary({ profile }: { profile: VisibleProfileFields }) {
  const { colors } = useTheme();
  const rent = formatRent(profile);

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={styles.block}
    >
      <Row accessible wraps style={styles.content}>
        <IconTile
          icon={profile.role === 'holder' ? 'bed' : 'search'}
          tone="person"
          size={40}
          background="surface"
        />
        <Column fills style={styles.description}>
          <Text variant="headline">{ROLE_LABELS[profile.role]}</Text>
          <Text variant="footnote" color="textSecondary">
            {describeHousing(profile)}
          </Text>
        </Column>
        {rent ? (
          <Column align="flex-end" style={styles.rent}>
            <Text variant="title2">{rent}</Text>
            <Text variant="caption" color="textSecondary">
              a month
            </Text>
          </Column>
        ) : null}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  block: { padding: SPACING.md, paddingRight: SPACING.xl, borderRadius: RADII.block },
  content: { columnGap: SPACING.lg },
  description: { minWidth: 110 },
  rent: { marginLeft: 'auto', maxWidth: '100%' },
});
