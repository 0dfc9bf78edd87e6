import { StyleSheet } from 'react-native';

import { FollowButton } from '@/components/connections/follow-button';
import { EditableNote } from '@/components/notes/note-card';
import { ProfileName } from '@/components/profiles/profile-name';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/layout';
import { Skeleton, SkeletonBlock, SkeletonProfileRow } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useIsCompactLayout, useIsNarrowLayout } from '@/hooks/app/use-compact-layout';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { calculateCompatibilityScore } from '@/server/src/shared/compatibility-score';
import { findConflicts } from '@/server/src/shared/conflicts';
import type { MetProfile } from '@/types/api.generated';
import { CONFLICT_LABELS } from '@/utils/profiles/profile-labels';

const AVATAR_WIDTH = 44;

export function MetProfileCard({ eventId, profile }: { eventId: string; profile: MetProfile }) {
  const navigation = useStackNavigation();
  const viewer = useOwnProfile();
  const isCompactLayout = useIsCompactLayout();
  const separator = useIsNarrowLayout() && !isCompactLayout ? '\n' : ' · ';
  const followButton = <FollowButton profile={profile} sourceEventId={eventId} isCompact />;

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Touchable
          accessibilityHint="Opens the profile"
          onPress={() =>
            navigation.navigate('Profile', { userId: profile.userId, sourceEventId: eventId })
          }
          style={styles.summary}
        >
          <Avatar profile={profile} width={AVATAR_WIDTH} />
          <Column fills>
            <ProfileName firstName={profile.firstName} isSmall />
            <Text variant="footnote" color="textSecondary">
              <Text variant="smallLabel" color="personAccent">
                {`${calculateCompatibilityScore(viewer, profile)}% match`}
              </Text>
              {profile.roundNumber !== null && `${separator}Round\u00a0${profile.roundNumber}`}
            </Text>
            {findConflicts(viewer, profile).map((conflict) => (
              <Text key={conflict} variant="badge" color="danger">
                {CONFLICT_LABELS[conflict]}
              </Text>
            ))}
          </Column>
        </Touchable>
        {!isCompactLayout && followButton}
      </Row>
      <EditableNote profile={profile} savedText={profile.note} />
      {isCompactLayout && followButton}
    </Card>
  );
}

export function MetProfileSkeleton() {
  return (
    <Skeleton repeatCount={5}>
      <Card style={styles.card}>
        <SkeletonProfileRow avatarWidth={AVATAR_WIDTH}>
          <SkeletonBlock width={96} height={MIN_TOUCH_SIZE} />
        </SkeletonProfileRow>
        <SkeletonBlock height={MIN_TOUCH_SIZE} radius={RADII.input} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, padding: SPACING.lg },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
});
