import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import {
  finishTimer,
  getRoundPhase,
  getTimerRemainingMs,
  pauseTimer,
  startTimer,
} from '../../src/shared/round-timer';

const EVENT = { endsAt: HOUR_MS, roundCount: 10, isCancelled: false };
const TIMER = startTimer(3, 5, 0);
const LAST_TIMER = startTimer(10, 5, 0);

test.each([
  ['notStarted', 'no timer', undefined, 0],
  ['running', 'the last millisecond', TIMER, 5 * MINUTE_MS - 1],
  ['expired', 'the end of a round', TIMER, 5 * MINUTE_MS],
  ['expired', 'a pause after the end', pauseTimer(TIMER, 5 * MINUTE_MS), 5 * MINUTE_MS],
  ['paused', 'a paused last round', pauseTimer(LAST_TIMER, 1), 10 * MINUTE_MS],
  ['finished', 'the end of the last round', LAST_TIMER, 5 * MINUTE_MS],
  ['finished', 'a finished timer', finishTimer(TIMER, 1), 1],
  ['finished', 'a pause at the end of the event', pauseTimer(TIMER, 1), HOUR_MS],
])('getRoundPhase returns %s for %s', (expectedPhase, _, timer, now) => {
  expect(getRoundPhase(EVENT, timer, now)).toBe(expectedPhase);
});

test('getTimerRemainingMs never exceeds durationMs', () => {
  expect(getTimerRemainingMs(TIMER, -HOUR_MS)).toBe(5 * MINUTE_MS);
});
