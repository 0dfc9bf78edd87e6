import {
  getStateAfterAttendance,
  getWalkInUserId,
  hasArrived,
} from '@/server/src/shared/attendance';
import {
  finishTimer,
  getTimerRemainingMs,
  pauseTimer,
  resumeTimer,
  type RoundTimer,
  startTimer,
} from '@/server/src/shared/round-timer';
import type { Attendee, Round } from '@/types/api.generated';
import { countAdmitted } from '@/utils/hosting/attendee-list';
import type {
  AttendanceAction,
  HostAction,
  HostState,
  StartAction,
  TimerAction,
  WalkInAction,
} from '@/utils/hosting/host-state';
import { findRoundTimer } from '@/utils/live-event/round-timing';

const TIMER_CHANGES = {
  pauseRound: pauseTimer,
  resumeRound: resumeTimer,
  finishRounds: finishTimer,
};

function setAttendees(state: HostState, attendees: Attendee[]): HostState {
  const capacity = Math.max(state.event.capacity, countAdmitted(attendees));
  return { ...state, attendees, event: { ...state.event, capacity } };
}

function changeAttendance(
  attendee: Attendee,
  action: AttendanceAction,
  occurredAt: string,
): Attendee {
  if (attendee.userId !== action.userId) return attendee;
  const state = getStateAfterAttendance(attendee, action.attendance);
  if (!hasArrived(state)) return { ...attendee, state, checkedInAt: null, wasWaitlisted: false };
  return {
    ...attendee,
    state,
    waitlistPos: null,
    checkedInAt: attendee.checkedInAt ?? occurredAt,
    wasWaitlisted: attendee.wasWaitlisted || attendee.state === 'waitlisted',
  };
}

function addWalkIn(state: HostState, action: WalkInAction, occurredAt: string): HostState {
  const userId = getWalkInUserId(action.walkInId);
  if (state.attendees.some((attendee) => attendee.userId === userId)) return state;
  const walkIn: Attendee = {
    userId,
    firstName: action.firstName,
    role: action.role,
    state: 'checkedIn',
    checkedInAt: occurredAt,
    waitlistPos: null,
    isWalkIn: true,
    hasProfile: false,
    hasHadTable: false,
    wasWaitlisted: false,
  };
  return setAttendees(state, [...state.attendees, walkIn]);
}

function setTimer(round: Round, timer: RoundTimer, now: number): Round {
  return {
    ...round,
    roundNumber: timer.roundNumber,
    durationMs: timer.durationMs,
    endsAt: new Date(timer.endsAt).toISOString(),
    remainingMs: getTimerRemainingMs(timer, now),
    isPaused: timer.pausedAt !== null,
    isFinished: timer.isFinished,
  };
}

function startRound(state: HostState, action: StartAction, now: number): HostState {
  const { roundNumber, pairs, unpairedUserIds } = action;
  if (roundNumber <= state.round.roundNumber) return state;
  const timer = startTimer(roundNumber, state.event.roundMinutes, now);
  const hasNextRound = state.plan.rounds.some((planned) => planned.roundNumber > roundNumber);
  const pairedUserIds = pairs.flatMap(({ userIds }) => userIds);
  return {
    ...state,
    round: { ...setTimer(state.round, timer, now), pairs, unpairedUserIds, hasNextRound },
    attendees: state.attendees.map((attendee) =>
      pairedUserIds.includes(attendee.userId) ? { ...attendee, hasHadTable: true } : attendee,
    ),
  };
}

function changeTimer(state: HostState, action: TimerAction, now: number): HostState {
  const timer = findRoundTimer(state.round);
  if (timer?.roundNumber !== action.roundNumber) return state;
  return { ...state, round: setTimer(state.round, TIMER_CHANGES[action.type](timer, now), now) };
}

/**
 * Returns the state that the server will have after action. Applying an action twice equals
 * applying it once, so state may already include one whose response was lost.
 */
export function applyHostAction(
  state: HostState,
  action: HostAction,
  occurredAt: string,
): HostState {
  const { attendees } = state;
  switch (action.type) {
    case 'setAttendance':
      return setAttendees(
        state,
        attendees.map((attendee) => changeAttendance(attendee, action, occurredAt)),
      );
    case 'addWalkIn':
      return addWalkIn(state, action, occurredAt);
    case 'removeAttendee':
      return { ...state, attendees: attendees.filter(({ userId }) => userId !== action.userId) };
    case 'startRound':
      return startRound(state, action, Date.parse(occurredAt));
    default:
      return changeTimer(state, action, Date.parse(occurredAt));
  }
}
