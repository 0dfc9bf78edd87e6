import { MINUTE_MS } from '@/server/src/shared/durations';
import { applyHostAction } from '@/utils/hosting/apply-host-action';
import { findNextRound, requiresNewPlan } from '@/utils/hosting/host-state';
import { getRemainingMs } from '@/utils/live-event/round-timing';

const START_TIME = Date.parse('2027-01-15T00:00:00Z');
const USER_IDS = ['ana', 'ben', 'cy'];
const PLANNED_ROUND = {
  roundNumber: 2,
  pairs: [{ tableNumber: 1, userIds: ['ana', 'cy'] }],
  unpairedUserIds: ['ben'],
};

function getTimestamp(minuteOffset) {
  return new Date(START_TIME + minuteOffset * MINUTE_MS).toISOString();
}

const STATE = {
  event: { capacity: 3, roundMinutes: 5 },
  round: {
    roundNumber: 1,
    roundCount: 2,
    durationMs: 5 * MINUTE_MS,
    endsAt: getTimestamp(5),
    isPaused: false,
    isFinished: false,
    hasNextRound: true,
  },
  attendees: USER_IDS.map((userId) => ({ userId, state: 'checkedIn', hasHadTable: false })),
  plan: { rounds: [PLANNED_ROUND], userIds: USER_IDS },
};

const WALK_IN = { type: 'addWalkIn', walkInId: '1', firstName: 'Kofi', role: 'seeker' };
const ROUND_START = { type: 'startRound', ...PLANNED_ROUND };
const CHECK_OUT = { type: 'setAttendance', userId: 'cy', attendance: 'absent' };

function applyActions(...actions) {
  return actions.reduce((state, action) => applyHostAction(state, action, getTimestamp(1)), STATE);
}

test.each([
  CHECK_OUT,
  WALK_IN,
  ROUND_START,
  { type: 'removeAttendee', userId: 'cy' },
  { type: 'pauseRound', roundNumber: 1 },
  { type: 'finishRounds', roundNumber: 1 },
])('$type is idempotent', (action) => {
  expect(applyActions(action)).not.toEqual(STATE);
  expect(applyActions(action, action)).toEqual(applyActions(action));
});

test('excludes a pause from the countdown', () => {
  const pausedState = applyActions({ type: 'pauseRound', roundNumber: 1 });

  const { round } = applyHostAction(
    pausedState,
    { type: 'resumeRound', roundNumber: 1 },
    getTimestamp(10),
  );

  expect(getRemainingMs(round, START_TIME + 11 * MINUTE_MS)).toBe(3 * MINUTE_MS);
});

test('ignores a finish of an earlier round', () => {
  const { round } = applyActions(ROUND_START, { type: 'finishRounds', roundNumber: 1 });

  expect(round.isFinished).toBe(false);
});

test('marks an attendee as departed who is switched off after a queued round', () => {
  expect(applyActions(ROUND_START, CHECK_OUT).attendees[2].state).toBe('departed');
});

test('raises capacity for a walk-in at a full event', () => {
  expect(applyActions(WALK_IN).event.capacity).toBe(4);
});

test('requires a new plan when a departure leaves the next round without a pair', () => {
  const state = applyActions(CHECK_OUT);

  expect(findNextRound(state)).toBeUndefined();
  expect(requiresNewPlan(state)).toBe(true);
});
