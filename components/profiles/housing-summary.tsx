import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { IconTile } from '@/components/ui/icon-tile';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useTheme } from '@/hooks/app/use-theme';
import type { VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { formatHousingTerms } from '@/utils/profiles/format-housing';
import { formatRent, formatRoomDate } from '@/utils/profiles/format-profile';
import { getRoleLabel, type RoleFields } from '@/utils/profiles/profile-labels';

type HousingProfile = VisibleProfileFields & RoleFields;
type HousingSummaryProps = {
  profile: HousingProfile;
  /** Follows the room's area under the title. */
  extraDetail?: string;
  isCardHeader?: boolean;
};

function describeHousing(profile: HousingProfile) {
  const roomDate = formatRoomDate(profile);
  const isFound = profile.searchStatus === 'found';
  return {
    title: roomDate && !isFound ? `Room from ${roomDate}` : getRoleLabel(profile),
    detail:
      roomDate || isFound
        ? profile.roomAreaLabel
        : (formatHousingTerms(profile) ?? 'Details are private'),
  };
}

/** A holder's room, or what a seeker is looking for. */
export function HousingSummary({ profile, extraDetail, isCardHeader }: HousingSummaryProps) {
  const { colors } = useTheme();
  const rent = formatRent(profile);
  const hasIcon = !useIsCompactLayout() || !rent;
  const { title, detail } = describeHousing(profile);
  const subtitle = [detail, extraDetail].filter(Boolean).join(' · ');

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={isCardHeader ? styles.cardHeader : [styles.block, hasIcon && styles.blockWithIcon]}
    >
      <Row accessible wraps style={styles.content}>
        {hasIcon && (
          <IconTile
            icon={profile.role === 'holder' ? 'bed' : 'search'}
            tone="person"
            size={40}
            background="surface"
          />
        )}
        <Column fills style={styles.description}>
          <Text variant="headline">{title}</Text>
          {subtitle ? (
            <Text variant="footnote" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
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
  block: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md, borderRadius: RADII.block },
  blockWithIcon: { paddingLeft: SPACING.md },
  cardHeader: {
    paddingHorizontal: 14,
    paddingVertical: SPACING.lg,
    borderTopLeftRadius: RADII.card - 1,
    borderTopRightRadius: RADII.card - 1,
  },
  content: { columnGap: SPACING.lg },
  description: { minWidth: 110 },
  rent: { marginLeft: 'auto', maxWidth: '100%' },
});
