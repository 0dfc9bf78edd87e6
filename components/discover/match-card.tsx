import { StyleSheet } from 'react-native';

import { RoomCover } from '@/components/discover/room-cover';
import { PriceFact } from '@/components/profiles/price-fact';
import { ProfileFact } from '@/components/profiles/profile-fact';
import { ProfileName } from '@/components/profiles/profile-name';
import { ProfileTint } from '@/components/profiles/profile-tint';
import { RoleLabel } from '@/components/profiles/role-label';
import { Avatar } from '@/components/ui/avatar';
import { Badge, Tag } from '@/components/ui/badge';
import { TouchableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { ScoreRing } from '@/components/ui/score-ring';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useIsCompactLayout, useIsNarrowLayout } from '@/hooks/app/use-compact-layout';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useTheme } from '@/hooks/app/use-theme';
import { calculateCompatibilityScore } from '@/server/src/shared/compatibility-score';
import { findConflicts } from '@/server/src/shared/conflicts';
import type { EventSummary, OwnProfile, Profile } from '@/types/api.generated';
import { formatStartDate } from '@/utils/profiles/format-housing';
import { formatDistanceBand } from '@/utils/profiles/format-profile';
import { listMatchReasons } from '@/utils/profiles/match-reasons';
import { CONFLICT_LABELS } from '@/utils/profiles/profile-labels';
import { formatDate } from '@/utils/time/format-time';

export const MATCH_AVATAR_WIDTH = 84;
export const MATCH_CARD_PADDING = 14;
const MAX_REASON_COUNT = 2;

function SharedEventStrip({ event }: { event: EventSummary }) {
  const { colors } = useTheme();
  return (
    <Row gap="sm" style={[styles.strip, { backgroundColor: colors.eventContainer }]}>
      <Icon name="ticket" size={16} color="eventAccent" />
      <Text variant="smallLabel" color="eventAccent" style={layoutStyles.fill}>
        Going to the same event
      </Text>
      <Text variant="footnote" color="eventAccent">
        {formatDate(event.startsAt, event.timeZone, 'short')}
      </Text>
    </Row>
  );
}

export function MatchCard({ viewer, profile }: { viewer: OwnProfile; profile: Profile }) {
  const navigation = useStackNavigation();
  const isCompactLayout = useIsCompactLayout();
  const avatarWidth = useIsNarrowLayout() ? 68 : MATCH_AVATAR_WIDTH;
  const conflicts = findConflicts(viewer, profile);
  // Each conflict replaces a reason, so most cards keep a single row of them.
  const reasonCount = Math.max(MAX_REASON_COUNT - conflicts.length, 0);
  const reasons = listMatchReasons(viewer, profile).slice(0, reasonCount);

  const facts = (
    <Row gap="md" justify="space-between" wraps>
      <PriceFact profile={profile} />
      <ProfileFact label="Move-in" value={formatStartDate(profile, 'month')} />
      <ProfileFact label="Distance" value={formatDistanceBand(profile.distanceBand)} />
    </Row>
  );

  return (
    <TouchableCard
      onPress={() => navigation.navigate('Profile', { userId: profile.userId })}
      style={styles.card}
    >
      <ProfileTint userId={profile.userId} />
      <RoomCover profile={profile} />
      <Column gap="lg" style={styles.content}>
        <Row gap="lg">
          <Avatar profile={profile} width={isCompactLayout ? 56 : avatarWidth} />
          <Column fills gap="md">
            <Row gap="md">
              <Column fills gap="xxs">
                <ProfileName firstName={profile.firstName} />
                <RoleLabel profile={profile} />
              </Column>
              <ScoreRing score={calculateCompatibilityScore(viewer, profile)} />
            </Row>
            {!isCompactLayout && facts}
          </Column>
        </Row>
        {isCompactLayout && facts}
        {conflicts.length + reasons.length > 0 && (
          <Row gap="sm" wraps>
            {conflicts.map((conflict) => (
              <Badge
                key={conflict}
                tone="danger"
                icon="alert-circle"
                label={CONFLICT_LABELS[conflict]}
              />
            ))}
            {reasons.map((reason) => (
              <Tag key={reason.label} {...reason} />
            ))}
          </Row>
        )}
      </Column>
      {profile.sharedEvent && <SharedEventStrip event={profile.sharedEvent} />}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  content: { padding: MATCH_CARD_PADDING },
  strip: {
    paddingHorizontal: MATCH_CARD_PADDING,
    paddingVertical: SPACING.md,
    borderBottomLeftRadius: RADII.card - 1,
    borderBottomRightRadius: RADII.card - 1,
  },
});
