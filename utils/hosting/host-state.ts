import type { Attendance } from '@/server/src/shared/attendance';
import type { ProfileRole } from '@/server/src/shared/profile-fields';
import { deriveRoundPairs, type RoundPairs } from '@/server/src/shared/round-pairs';
import type { Attendee, Event, PairingPlan, Round } from '@/types/api.generated';
import {
  formatNamesWithVerb,
  listPresentUserIds,
  listRoundUserIds,
  type NamedAttendee,
  selectAttendees,
} from '@/utils/hosting/attendee-list';

/** Everything that the host's phone needs to run an event without a connection. */
export type HostState = {
  event: Event;
  round: Round;
  attendees: Attendee[];
  /** userIds are the attendees for whom the server planned. */
  plan: PairingPlan & { userIds: string[] };
};

export type NamedHostState = Omit<HostState, 'attendees'> & { attendees: NamedAttendee[] };

type NumberedRoundPairs = RoundPairs & { roundNumber: number };

type AttendeeName = Pick<Attendee, 'userId' | 'firstName'>;
type Admission = { confirmsCapacityIncrease?: boolean };

export type AttendanceAction = { type: 'setAttendance'; attendance: Attendance } & AttendeeName &
  Admission;
export type WalkInAction = {
  type: 'addWalkIn';
  walkInId: string;
  firstName: string;
  role: ProfileRole;
} & Admission;
/** It holds its pairs, so that it applies whichever plan is cached. */
export type StartAction = { type: 'startRound'; planId?: string } & NumberedRoundPairs;
export type TimerAction = {
  type: 'pauseRound' | 'resumeRound' | 'finishRounds';
  roundNumber: number;
};

/** Stored in the write queue, so later versions must accept each shape. */
export type HostAction =
  | AttendanceAction
  | WalkInAction
  | ({ type: 'removeAttendee' } & AttendeeName)
  | StartAction
  | TimerAction;

/** A plan without rounds names nobody, and was made for those who were present. */
export function addPlanUserIds(plan: PairingPlan, attendees: Attendee[]): HostState['plan'] {
  const [firstRound] = plan.rounds;
  const userIds = firstRound ? listRoundUserIds(firstRound) : listPresentUserIds(attendees);
  return { ...plan, userIds };
}

/** Lists who has arrived and who has left since the plan was made. */
export function comparePlanToAttendance({ plan, attendees }: HostState) {
  const presentUserIds = listPresentUserIds(attendees);
  return {
    unplannedUserIds: presentUserIds.filter((userId) => !plan.userIds.includes(userId)),
    absentUserIds: plan.userIds.filter((userId) => !presentUserIds.includes(userId)),
  };
}

export function isPlanOutdated(state: HostState): boolean {
  const { unplannedUserIds, absentUserIds } = comparePlanToAttendance(state);
  return unplannedUserIds.length + absentUserIds.length > 0;
}

export function describeUnplannedArrivals(state: NamedHostState): string | undefined {
  const arrivals = selectAttendees(
    state.attendees,
    comparePlanToAttendance(state).unplannedUserIds,
  );
  if (arrivals.length === 0 || state.round.roundNumber >= state.round.roundCount) return undefined;
  return `${formatNamesWithVerb(arrivals, 'gets', 'get')} a table after the next moment of signal`;
}

/** Returns the next round as it would run now, unless the plan gives it no table. */
export function findNextRound({
  round,
  attendees,
  plan,
}: HostState): NumberedRoundPairs | undefined {
  const roundNumber = round.roundNumber + 1;
  const plannedRound = plan.rounds.find((candidate) => candidate.roundNumber === roundNumber);
  if (!plannedRound || roundNumber > round.roundCount) return undefined;
  const roundPairs = deriveRoundPairs(plannedRound, new Set(listPresentUserIds(attendees)));
  return roundPairs.pairs.length > 0 ? { roundNumber, ...roundPairs } : undefined;
}

/** True if the cached plan has no next round, but a new plan may have one. */
export function requiresNewPlan(state: HostState): boolean {
  const { round, attendees } = state;
  const hasArrivals = comparePlanToAttendance(state).unplannedUserIds.length > 0;
  return (
    findNextRound(state) === undefined &&
    round.roundNumber < round.roundCount &&
    listPresentUserIds(attendees).length >= 2 &&
    (hasArrivals || round.hasNextRound)
  );
}
