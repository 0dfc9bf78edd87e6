import { StyleSheet } from 'react-native';

import { LiveRoundLayout } from '@/components/live-event/live-round-layout';
import { RoundCountdown } from '@/components/live-event/round-countdown';
import { WindowArtwork, WindowText } from '@/components/live-event/window-artwork';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';
import { hasAttended } from '@/utils/events/event-state';
import { formatVenue } from '@/utils/events/format-event';
import { getAttendeeCode } from '@/utils/live-event/attendee-code';
import { ATTENDEE_STATUS_LABELS, type AttendeeStatus } from '@/utils/live-event/live-event-labels';

function StatusFooter({ liveEvent: { event, roundPhase } }: { liveEvent: LiveEvent }) {
  const navigation = useStackNavigation();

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
      onPress={() => navigation.replace('MetProfiles', { eventId: event.id })}
    />
  ) : (
    <Button
      {...EVENT_ACTION_LABELS.browseEvents}
      onPress={() => navigation.popTo('Tabs', { screen: 'Events' })}
    />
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
