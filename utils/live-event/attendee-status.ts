import { MINUTE_MS } from '@/server/src/shared/durations';
import type { RoundPhase } from '@/server/src/shared/round-timer';
import type { Event, Guest, Profile, Round } from '@/types/api.generated';
import { hasAttended } from '@/utils/events/event-state';
import type { ATTENDEE_STATUS_LABELS } from '@/utils/live-event/live-event-labels';
import type { CheckInPhase } from '@/utils/live-event/round-timing';

/** After this long the host is taking a break, or is running the rounds without a connection. */
const EXPIRED_ROUND_TIMEOUT_MS = 2 * MINUTE_MS;

export type AttendeeStatus = keyof typeof ATTENDEE_STATUS_LABELS | 'paired';
export type TableAssignment = { tableNumber: number; partner: Profile | Guest };

type LiveEventState = {
  event: Pick<Event, 'rsvp'>;
  /** An attendee's view of a round holds no other table. */
  round: Round;
  roundPhase: RoundPhase;
  checkInPhase: CheckInPhase;
  isOutdated: boolean;
};

export function isGuest<GuestView extends Guest>(
  attendee: Profile | GuestView,
): attendee is GuestView {
  return 'isWalkIn' in attendee;
}

/** Blocking the partner removes round.partner from the cache before the refetch removes the pair. */
export function findTableAssignment(round: Round): TableAssignment | undefined {
  const [pair] = round.pairs;
  const partner = round.partner ?? round.guestPartner;
  return pair && partner && { tableNumber: pair.tableNumber, partner };
}

/** True once a later round may have started without this phone being told. */
export function isRoundOutdated(round: Round, now: number, isOffline: boolean): boolean {
  if (round.endsAt === null) return isOffline;
  if (round.isPaused) return isOffline && now >= Date.parse(round.serverTime) + round.remainingMs;
  return now >= Date.parse(round.endsAt) + (isOffline ? 0 : EXPIRED_ROUND_TIMEOUT_MS);
}

function getCheckedInStatus({ round, roundPhase, isOutdated }: LiveEventState): AttendeeStatus {
  if (isOutdated) return round.nextTables?.length ? 'followingPlan' : 'withoutPlan';
  if (roundPhase === 'notStarted') return 'awaitingFirstRound';
  if (findTableAssignment(round)) return 'paired';
  if (round.pairs.length > 0 || round.unpairedUserIds.length > 0) return 'unpaired';
  return round.hasNextRound ? 'awaitingNextRound' : 'awaitingFinish';
}

export function getAttendeeStatus(liveEvent: LiveEventState): AttendeeStatus {
  const { event, round, roundPhase, checkInPhase } = liveEvent;
  const rsvp = round.rsvp ?? event.rsvp;
  if (checkInPhase === 'cancelled') return 'cancelled';
  if (roundPhase === 'finished') return hasAttended({ rsvp }) ? 'finished' : 'missed';
  if (rsvp?.doorRequestedAt) return 'atDoor';
  if (rsvp?.state === 'waitlisted' || rsvp?.state === 'departed') return rsvp.state;
  if (checkInPhase === 'notOpen') return 'checkInNotOpen';
  return rsvp?.state === 'checkedIn' ? getCheckedInStatus(liveEvent) : 'notCheckedIn';
}

/** What an attendee must be told at once, whichever screen is open. */
export function describeRoundChange(status: AttendeeStatus, round: Round): string | undefined {
  if (status === 'finished') return 'That was the last round';
  if (status === 'unpaired') return `You sit out round ${round.roundNumber}`;
  const table = status === 'paired' ? findTableAssignment(round) : undefined;
  if (!table) return undefined;
  return round.hasPartnerLeft
    ? `${table.partner.firstName} has left for the evening`
    : `New round: table ${table.tableNumber}, with ${table.partner.firstName}`;
}
