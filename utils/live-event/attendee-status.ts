import type { RoundPhase } from '@/server/src/shared/round-timer';
import type { Event, Round } from '@/types/api.generated';
import { hasAttended } from '@/utils/events/event-state';
import type { AttendeeStatus } from '@/utils/live-event/live-event-labels';
import type { CheckInPhase } from '@/utils/live-event/round-timing';

type LiveEventState = {
  event: Pick<Event, 'rsvp'>;
  /** An attendee's view of a round holds no other table. */
  round: Pick<Round, 'pairs' | 'unpairedUserIds'>;
  roundPhase: RoundPhase;
  checkInPhase: CheckInPhase;
};

export function getAttendeeStatus(liveEvent: LiveEventState): AttendeeStatus | 'paired' {
  const { event, round, roundPhase, checkInPhase } = liveEvent;
  const rsvpState = event.rsvp?.state;
  if (checkInPhase === 'cancelled') return 'cancelled';
  if (roundPhase === 'finished') return hasAttended(event) ? 'finished' : 'missed';
  if (rsvpState === 'waitlisted' || rsvpState === 'departed') return rsvpState;
  if (checkInPhase === 'notOpen') return 'checkInNotOpen';
  if (rsvpState !== 'checkedIn') return 'notCheckedIn';
  if (roundPhase === 'notStarted') return 'awaitingFirstRound';
  if (round.pairs.length > 0) return 'paired';
  return round.unpairedUserIds.length > 0 ? 'unpaired' : 'awaitingNextRound';
}
