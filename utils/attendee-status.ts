import type { AttendeeStatus } from '@/constants/live-event-labels';
import { type EventState, hasAttended } from '@/utils/event-state';
import type { CheckInPhase, RoundPhase } from '@/utils/round-timing';

type LiveEventState = {
  event: Pick<EventState, 'rsvp'>;
  /** An attendee's view of a round holds no other table. */
  round: { unpairedUserIds: string[]; pairs: unknown[] };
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
