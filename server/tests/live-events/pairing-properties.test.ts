import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addAbsentAttendee,
  setAttendance,
  setUpLiveEvent,
  startRound,
} from '../support/event-scenarios';
import { profileFieldsArbitrary } from './pairing-arbitraries';

const ROUND_COUNT = 12;
const ROOM_FIELDS = { roomRent: 1100, roomAvailable: '2099-02-01' };

const roundNumberArbitrary = fc.integer({ min: 1, max: ROUND_COUNT });

/** Generates a round number for one attendee in three, and defaultValue for the others. */
function createRareRoundArbitrary(defaultValue) {
  return fc.oneof({ weight: 2, arbitrary: fc.constant(defaultValue) }, roundNumberArbitrary);
}

const attendeePlanArbitrary = fc.record({
  fields: profileFieldsArbitrary,
  arrivalRound: createRareRoundArbitrary(1),
  departureRound: createRareRoundArbitrary(null),
  blockRound: createRareRoundArbitrary(null),
  blockOffset: fc.integer({ min: 1, max: 3 }),
});

function getPairKey(userIds) {
  return userIds.toSorted().join();
}

/** Applies the arrivals, departures and blocks that precede roundNumber. */
async function applyPlans({ event, attendees, presentIds, excludedPairKeys }, roundNumber) {
  for (const [index, attendee] of attendees.entries()) {
    if (attendee.arrivalRound === roundNumber) {
      await setAttendance(event, attendee, 'checkedIn').expect(204);
      presentIds.add(attendee.userId);
    }
    if (attendee.departureRound === roundNumber) {
      await setAttendance(event, attendee, 'departed').expect(204);
      presentIds.delete(attendee.userId);
    }
    const targetId = attendees[index + attendee.blockOffset]?.userId;
    if (attendee.blockRound === roundNumber && targetId) {
      await attendee.api.post('/blocks').send({ targetId }).expect(204);
      excludedPairKeys.add(getPairKey([attendee.userId, targetId]));
    }
  }
}

function assertValidRound({ presentIds, excludedPairKeys, unpairedHistory }, round) {
  const pairs = round.pairs.map((pair) => pair.userIds);
  const canPair = (...userIds) => !excludedPairKeys.has(getPairKey(userIds));
  const countUnpairedRounds = (userId) => unpairedHistory.filter((id) => id === userId).length;

  const assignedIds = [...pairs.flat(), ...round.unpairedUserIds];
  expect(assignedIds.sort(), 'one assignment per present attendee').toEqual([...presentIds].sort());
  expect(
    pairs.filter((pair) => !canPair(...pair)),
    'repeated or blocked pairs',
  ).toEqual([]);

  for (const unpairedId of round.unpairedUserIds) {
    const availableIds = round.unpairedUserIds.filter(
      (id) => id !== unpairedId && canPair(id, unpairedId),
    );
    const unfairPairs = [...pairs, ...pairs.map((pair) => pair.toReversed())].filter(
      ([replaceableId, partnerId]) =>
        countUnpairedRounds(replaceableId) < countUnpairedRounds(unpairedId) &&
        canPair(unpairedId, partnerId),
    );
    expect(availableIds, 'unpaired attendees who could form a pair').toEqual([]);
    expect(unfairPairs, 'pairs in which a substitution would be fairer').toEqual([]);
  }
}

async function runLiveEvent(attendeePlans) {
  const { server, event } = await setUpLiveEvent({ attendeeCount: 0, roundCount: ROUND_COUNT });
  const attendees = [];
  for (const { fields, ...plan } of attendeePlans) {
    const profileFields = { ...fields, ...(fields.role === 'holder' && ROOM_FIELDS) };
    attendees.push({ ...plan, ...(await addAbsentAttendee(server, event, profileFields)) });
  }
  const state = {
    event,
    attendees,
    presentIds: new Set(),
    excludedPairKeys: new Set(),
    unpairedHistory: [],
  };

  let startedRoundCount = 0;
  for (let plannedRound = 1; plannedRound <= ROUND_COUNT; plannedRound++) {
    await applyPlans(state, plannedRound);
    const { status, body: round } = await startRound(event, startedRoundCount + 1);
    if (status === 409) {
      assertValidRound(state, { pairs: [], unpairedUserIds: [...state.presentIds] });
      continue;
    }
    assertValidRound(state, round);
    startedRoundCount++;
    for (const pair of round.pairs) state.excludedPairKeys.add(getPairKey(pair.userIds));
    state.unpairedHistory.push(...round.unpairedUserIds);
  }
  await server.stop();
}

test.each([
  [4, 9],
  [10, 59],
  [60, 60],
])(
  'forms valid and fair rounds for %i to %i attendees with arrivals, departures and blocks',
  async (minLength, maxLength) => {
    const plansArbitrary = fc.array(attendeePlanArbitrary, { minLength, maxLength, size: 'max' });

    await fc.assert(fc.asyncProperty(plansArbitrary, runLiveEvent), {
      seed: 20270108,
      numRuns: 8,
      unbiased: true,
    });
  },
);

test('forms 29 new pairs and leaves a different attendee unpaired in each of 30 rounds of 59', async () => {
  const { event } = await setUpLiveEvent({ attendeeCount: 59, roundCount: 30 });

  const rounds = [];
  for (let roundNumber = 1; roundNumber <= 30; roundNumber++) {
    rounds.push((await startRound(event, roundNumber).expect(200)).body);
  }

  const pairKeys = rounds.flatMap(({ pairs }) => pairs.map((pair) => getPairKey(pair.userIds)));
  expect(new Set(pairKeys).size).toBe(30 * 29);
  expect(new Set(rounds.flatMap((round) => round.unpairedUserIds)).size).toBe(30);
});
