import { StyleSheet } from 'react-native';

import { ContactCopyButton } from '@/components/connections/contact-text-row';
import { FollowButton } from '@/components/connections/follow-button';
import { HousingLine } from '@/components/live-event/housing-line';
import { MessageButton } from '@/components/messages/message-button';
import { EditableNote } from '@/components/notes/note-card';
import { ProfileName } from '@/components/profiles/profile-name';
import { Avatar } from '@/components/ui/avatar';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/list-row';
import { Skeleton, SkeletonBlock, SkeletonProfileRow } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useIsCompactLayout, useIsNarrowLayout } from '@/hooks/app/use-compact-layout';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { usePickSwitch } from '@/hooks/live-event/use-pick-switch';
import { calculateCompatibilityScore } from '@/server/src/shared/compatibility-score';
import { findConflicts } from '@/server/src/shared/conflicts';
import type { Event, MetGuest, MetProfile } from '@/types/api.generated';
import { PICK_DISCLOSURE } from '@/utils/live-event/live-event-labels';
import { CONFLICT_LABELS } from '@/utils/profiles/profile-labels';

const AVATAR_WIDTH = 44;

function PickRow({ event, target }: { event: Event; target: MetProfile | MetGuest }) {
  const switchProps = usePickSwitch(event, target);
  return (
    switchProps && (
      <SwitchRow
        title="Talk again"
        subtitle={PICK_DISCLOSURE}
        icon="chatbubble-ellipses"
        tone="person"
        style={styles.pickRow}
        {...switchProps}
      />
    )
  );
}

function ProfileButton({ eventId, profile }: { eventId: string; profile: MetProfile }) {
  const navigation = useStackNavigation();
  const viewer = useOwnProfile();
  const isCompactLayout = useIsCompactLayout();
  const separator = useIsNarrowLayout() && !isCompactLayout ? '\n' : ' · ';

  return (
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
  );
}

export function MetProfileCard({ event, profile }: { event: Event; profile: MetProfile }) {
  const isCompactLayout = useIsCompactLayout();
  const followButton = <FollowButton profile={profile} sourceEventId={event.id} isCompact />;

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <ProfileButton eventId={event.id} profile={profile} />
        {!isCompactLayout && followButton}
      </Row>
      <Row gap="md" wraps>
        {profile.isMutual && <Badge label="Mutual" tone="success" icon="swap-horizontal" />}
        <HousingLine attendee={profile} variant="smallLabel" color="textSecondary" />
      </Row>
      <PickRow event={event} target={profile} />
      <EditableNote profile={profile} savedText={profile.note} />
      {profile.contactText ? <ContactCopyButton contactText={profile.contactText} /> : null}
      {profile.isMutual && <MessageButton profile={profile} isCompact />}
      {isCompactLayout && followButton}
    </Card>
  );
}

type MetGuestCardProps = { event: Event; guest: MetGuest; onOpenOptions: () => void };

export function MetGuestCard({ event, guest, onOpenOptions }: MetGuestCardProps) {
  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <Avatar profile={guest} width={AVATAR_WIDTH} />
        <Column fills accessible>
          <ProfileName firstName={guest.firstName} isSmall />
          <Text variant="footnote" color="textSecondary">
            {guest.isWalkIn ? 'Came without the app' : 'No profile yet'}
            {guest.roundNumber !== null && ` · Round\u00a0${guest.roundNumber}`}
          </Text>
        </Column>
        <IconButton
          icon="ellipsis-horizontal"
          label={`Report or block ${guest.firstName}`}
          onPress={onOpenOptions}
        />
      </Row>
      <HousingLine attendee={guest} variant="smallLabel" color="textSecondary" />
      <PickRow event={event} target={guest} />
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
  pickRow: { minHeight: MIN_TOUCH_SIZE, paddingVertical: 0 },
});
