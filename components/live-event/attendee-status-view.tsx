import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { LiveRoundLayout } from '@/components/live-event/live-round-layout';
import { RoundCountdown } from '@/components/live-event/round-countdown';
import { WindowArtwork, WindowText } from '@/components/live-event/window-artwork';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { EVENT_ACTION_LABELS } from '@/constants/event-labels';
import { ATTENDEE_STATUS_LABELS, type AttendeeStatus } from '@/constants/live-event-labels';
import { SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import { getAttendeeCode } from '@/utils/attendee-list';
import { hasAttended } from '@/utils/event-state';
import { formatVenue } from '@/utils/format-event';

function StatusFooter({ liveEvent: { event, roundPhase } }: { liveEvent: LiveEvent }) {
  const router = useRouter();

  if (roundPhase !== 'finished') {
    return (
      <Column accessible gap="xxs" style={styles.eventCaption}>
        <Text variant="overline" color="onAccentContainer" align="center" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="footnote" color="textSecondary" align="center" numberOfLines={2}>
          {formatVenue(event)}
        </Text>
      </Column>
    );
  }
  return hasAttended(event) ? (
    <Button
      {...EVENT_ACTION_LABELS.openMetProfiles}
      onPress={() => router.replace(`/events/${event.id}/people`)}
    />
  ) : (
    <Button {...EVENT_ACTION_LABELS.browseEvents} onPress={() => router.dismissTo('/events')} />
  );
}

type AttendeeStatusViewProps = { liveEvent: LiveEvent; status: AttendeeStatus };

/** The live round of an attendee who has no table. */
export function AttendeeStatusView({ liveEvent, status }: AttendeeStatusViewProps) {
  const { firstName, userId } = useOwnProfile();
  const label = ATTENDEE_STATUS_LABELS[status];
  const hasCountdown = status === 'unpaired' || status === 'awaitingNextRound';
  useAnnouncement(label.title);

  return (
    <LiveRoundLayout round={liveEvent.round} footer={<StatusFooter liveEvent={liveEvent} />}>
      <WindowArtwork>
        {'icon' in label ? (
          <Icon name={label.icon} size={96} color="onAccent" />
        ) : (
          <WindowText label={firstName} value={getAttendeeCode(userId)} valueVariant="statistic" />
        )}
      </WindowArtwork>
      <Column gap="md" style={styles.texts}>
        <Text role="heading" variant="title1" align="center">
          {label.title}
        </Text>
        <Text variant="input" color="textSecondary" align="center">
          {label.message}
        </Text>
      </Column>
      {hasCountdown && <RoundCountdown round={liveEvent.round} />}
    </LiveRoundLayout>
  );
}

const styles = StyleSheet.create({
  texts: { paddingVertical: SPACING.xl, paddingHorizontal: SPACING.md },
  eventCaption: { paddingBottom: SPACING.xs },
});
