import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/server/src/shared/durations';
import { getAttendeeStatus, isRoundOutdated } from '@/utils/live-event/attendee-status';
import { formatCountdown, formatNameList } from '@/utils/live-event/format-live-event';
import {
  doRoundsExceedEndTime,
  getCheckInPhase,
  getRemainingMs,
} from '@/utils/live-event/round-timing';

const NOW = Date.parse('2027-01-15T01:00:00Z');
const EVENT = {
  status: 'published',
  startsAt: '2027-01-15T00:00:00Z',
  endsAt: '2027-01-15T02:00:00Z',
  roundMinutes: 5,
};
const ROUND = {
  roundNumber: 3,
  roundCount: 10,
  endsAt: '2027-01-15T01:01:00Z',
  durationMs: 5 * MINUTE_MS,
  remainingMs: MINUTE_MS,
  isPaused: false,
  isFinished: false,
};

test('getRemainingMs returns the remainingMs of a paused round at any time', () => {
  expect(getRemainingMs({ ...ROUND, isPaused: true }, NOW + HOUR_MS)).toBe(MINUTE_MS);
});

test.each([
  ['notOpen', -30 * MINUTE_MS - 1],
  ['open', -30 * MINUTE_MS],
  ['correctable', 2 * HOUR_MS],
  ['closed', 2 * HOUR_MS + DAY_MS],
])('getCheckInPhase returns %s at %i ms from startsAt', (expectedPhase, offsetMs) => {
  expect(getCheckInPhase(EVENT, Date.parse(EVENT.startsAt) + offsetMs)).toBe(expectedPhase);
});

test.each([
  [false, 14],
  [true, 15],
])(
  'doRoundsExceedEndTime returns %s for roundCount %i with an hour left',
  (expected, roundCount) => {
    expect(doRoundsExceedEndTime(EVENT, { ...ROUND, roundCount }, NOW)).toBe(expected);
  },
);

test.each([
  ['checkInNotOpen', { state: 'confirmed', checkInPhase: 'notOpen', roundPhase: 'notStarted' }],
  ['notCheckedIn', { state: 'confirmed', pairs: [{}] }],
  ['waitlisted', { state: 'waitlisted' }],
  ['awaitingFirstRound', { roundPhase: 'notStarted' }],
  ['awaitingNextRound', {}],
  ['unpaired', { unpairedUserIds: ['user-maya'] }],
  ['awaitingFinish', { hasNextRound: false }],
  ['followingPlan', { pairs: [{}], isOutdated: true }],
  ['withoutPlan', { pairs: [{}], isOutdated: true, hasNextRound: false }],
  ['paired', { pairs: [{}] }],
  ['departed', { state: 'departed', pairs: [{}] }],
  ['finished', { state: 'departed', roundPhase: 'finished' }],
  ['missed', { state: 'noShow', roundPhase: 'finished' }],
  ['cancelled', { checkInPhase: 'cancelled', roundPhase: 'finished' }],
])('getAttendeeStatus returns %s for %j', (expectedStatus, fields) => {
  const {
    state = 'checkedIn',
    pairs = [],
    unpairedUserIds = [],
    hasNextRound = true,
    ...phases
  } = fields;
  const liveEvent = {
    event: { rsvp: { state } },
    round: {
      pairs,
      unpairedUserIds,
      partner: {},
      hasNextRound,
      nextTables: hasNextRound ? [{}] : [],
    },
    roundPhase: 'running',
    checkInPhase: 'open',
    ...phases,
  };

  expect(getAttendeeStatus(liveEvent)).toBe(expectedStatus);
});

test.each([
  [0, '0:00'],
  [1, '0:01'],
  [59_001, '1:00'],
  [600_000, '10:00'],
])('formatCountdown rounds %i ms up to %s', (durationMs, expectedText) => {
  expect(formatCountdown(durationMs)).toBe(expectedText);
});

test.each([
  [['Ana'], 'Ana'],
  [['Ana', 'Ben', 'Cy'], 'Ana, Ben and Cy'],
])('formatNameList joins %j', (names, expectedText) => {
  expect(formatNameList(names)).toBe(expectedText);
});

test.each([
  [false, {}, MINUTE_MS - 1, true],
  [true, {}, MINUTE_MS, true],
  [false, {}, 3 * MINUTE_MS - 1, false],
  [true, {}, 3 * MINUTE_MS, false],
  [false, { isPaused: true }, HOUR_MS, false],
  [true, { isPaused: true }, MINUTE_MS, true],
  [false, { endsAt: null }, HOUR_MS, false],
  [true, { endsAt: null }, 0, true],
])(
  'isRoundOutdated returns %s for %j after %i ms when isOffline is %s',
  (expected, fields, elapsedMs, isOffline) => {
    const round = { ...ROUND, serverTime: new Date(NOW).toISOString(), ...fields };

    expect(isRoundOutdated(round, NOW + elapsedMs, isOffline)).toBe(expected);
  },
);
