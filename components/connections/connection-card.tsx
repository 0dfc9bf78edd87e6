import { StyleSheet } from 'react-native';

import { CONTACT_ROW_HEIGHT, ContactTextRow } from '@/components/connections/contact-text-row';
import { FollowButton } from '@/components/connections/follow-button';
import { CompactMutualActions, MutualActions } from '@/components/connections/mutual-actions';
import { ProfileName } from '@/components/profiles/profile-name';
import { ProfileTint } from '@/components/profiles/profile-tint';
import { RoleLabel } from '@/components/profiles/role-label';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { IconFact } from '@/components/ui/icon-fact';
import { Column } from '@/components/ui/layout';
import { SCORE_RING_SIZE, ScoreRing } from '@/components/ui/score-ring';
import { Skeleton, SkeletonBlock, SkeletonProfileRow } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { calculateCompatibilityScore } from '@/server/src/shared/compatibility-score';
import type { Connection, OwnProfile } from '@/types/api.generated';
import { formatHousingTerms } from '@/utils/profiles/format-housing';
import { restrictLineBreaks } from '@/utils/text/line-breaks';
import { formatDate } from '@/utils/time/format-time';

const AVATAR_WIDTH = 56;
const COMPACT_AVATAR_WIDTH = 44;

function ConnectionSource({ connection }: { connection: Connection }) {
  const isCompactLayout = useIsCompactLayout();
  if (!connection.sourceEvent) {
    return connection.isFollower ? null : <IconFact icon="compass" label="Found in Discover" />;
  }
  const { startsAt, timeZone, neighborhoodLabel } = connection.sourceEvent;
  const dateLabel = `Met ${formatDate(startsAt, timeZone, 'day')}`;
  return (
    <IconFact
      icon="ticket"
      label={isCompactLayout ? dateLabel : `${dateLabel} in ${neighborhoodLabel}`}
      accentColor="eventAccent"
    />
  );
}

type ConnectionCardProps = { viewer: OwnProfile; connection: Connection; isInMutualList: boolean };

function ConnectionActions({ connection, isInMutualList }: Omit<ConnectionCardProps, 'viewer'>) {
  if (isInMutualList) return <MutualActions profile={connection} />;
  if (connection.isMutual) return <CompactMutualActions profile={connection} />;
  if (connection.isFollowing) return <ContactTextRow profile={connection} />;
  return (
    <FollowButton
      profile={connection}
      sourceEventId={connection.sourceEvent?.id}
      isCompact
      style={styles.followButton}
    />
  );
}

export function ConnectionCard({ viewer, connection, isInMutualList }: ConnectionCardProps) {
  const navigation = useStackNavigation();
  const avatarWidth = useIsCompactLayout() ? COMPACT_AVATAR_WIDTH : AVATAR_WIDTH;
  const housingTerms = formatHousingTerms(connection, 'month');
  return (
    <Card style={styles.card}>
      <ProfileTint userId={connection.userId} />
      <Touchable
        onPress={() => navigation.navigate('Profile', { userId: connection.userId })}
        style={styles.summary}
      >
        <Avatar profile={connection} width={avatarWidth} />
        <Column fills gap="xxs">
          <ProfileName firstName={connection.firstName} />
          <RoleLabel profile={connection} />
          {housingTerms ? (
            <Text variant="footnote" color="textSecondary">
              {restrictLineBreaks(housingTerms)}
            </Text>
          ) : null}
          <ConnectionSource connection={connection} />
        </Column>
        <ScoreRing score={calculateCompatibilityScore(viewer, connection)} />
      </Touchable>
      <ConnectionActions connection={connection} isInMutualList={isInMutualList} />
    </Card>
  );
}

export function ConnectionSkeleton() {
  return (
    <Skeleton repeatCount={4}>
      <Card style={styles.card}>
        <SkeletonProfileRow avatarWidth={AVATAR_WIDTH}>
          <SkeletonBlock width={SCORE_RING_SIZE} height={SCORE_RING_SIZE} />
        </SkeletonProfileRow>
        <SkeletonBlock height={CONTACT_ROW_HEIGHT} radius={RADII.input} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: 14 },
  // A follow back swaps the button for CompactMutualActions, which must not move the cards below.
  followButton: { minHeight: CONTACT_ROW_HEIGHT },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
