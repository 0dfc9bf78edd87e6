import { StyleSheet } from 'react-native';

import { AttendeeCodeText } from '@/components/live-event/attendee-code-text';
import { DoorButton } from '@/components/live-event/door-button';
import { BrowseEventsButton, MetProfilesButton } from '@/components/live-event/exit-buttons';
import { NextTableButton } from '@/components/live-event/next-table-button';
import { RoundCountdown } from '@/components/live-event/round-countdown';
import { StatusView } from '@/components/live-event/status-view';
import { Column } from '@/components/ui/layout';
import { Redirect } from '@/components/ui/redirect';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useClockValue } from '@/hooks/app/use-clock-value';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import type { Event } from '@/types/api.generated';
import { advanceEventStatus, hasAttended, isDoorOpen } from '@/utils/events/event-state';
import { formatVenue } from '@/utils/events/format-event';
import { ATTENDEE_STATUS_LABELS } from '@/utils/live-event/live-event-labels';

type AttendeeStatusViewProps = {
  liveEvent: LiveEvent;
  status: keyof typeof ATTENDEE_STATUS_LABELS;
};

function useIsDoorOpen(event: Event): boolean {
  return useClockValue((now) => isDoorOpen(advanceEventStatus(event, now)));
}

function StatusFooter({
  liveEvent: { event, round, roundPhase },
  status,
}: AttendeeStatusViewProps) {
  const canAskToJoin = useIsDoorOpen(event);

  if (roundPhase === 'finished')
    return hasAttended(event) ? <MetProfilesButton eventId={event.id} /> : <BrowseEventsButton />;
  if (canAskToJoin && (status === 'waitlisted' || status === 'atDoor'))
    return <DoorButton event={event} />;
  if (round.nextTables?.length || round.startedTables?.length)
    return <NextTableButton key={round.roundNumber} event={event} round={round} />;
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

/** The live round of an attendee who has no table. */
export function AttendeeStatusView(props: AttendeeStatusViewProps) {
  const {
    liveEvent: { round, roundPhase },
    status,
  } = props;
  const label = ATTENDEE_STATUS_LABELS[status];
  const hasCountdown = ['unpaired', 'awaitingNextRound', 'awaitingFinish'].includes(status);

  return (
    <StatusView label={label} round={round} footer={<StatusFooter {...props} />}>
      {hasCountdown && <RoundCountdown round={round} />}
      {'icon' in label && roundPhase !== 'finished' && <AttendeeCodeText />}
    </StatusView>
  );
}

/** The live round of a user without an RSVP, to whom the server sends no round. */
export function NonAttendeeView({ event }: { event: Event }) {
  const canAskToJoin = useIsDoorOpen(event);
  const { removed, notJoined } = ATTENDEE_STATUS_LABELS;

  if (event.rsvp?.isRemoved) return <StatusView label={removed} footer={<BrowseEventsButton />} />;
  if (!canAskToJoin) return <Redirect name="EventDetail" params={{ eventId: event.id }} />;
  return <StatusView label={notJoined} footer={<DoorButton event={event} />} />;
}

const styles = StyleSheet.create({
  eventCaption: { paddingBottom: SPACING.xs },
});
