import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createPairingFields } from '../../src/features/live-events/pairing-input';
import { planRounds } from '../../src/features/live-events/planner/plan-rounds';
import { listPairKeys } from '../support/live-event-requests';
import { profileFieldsArbitrary } from './pairing-arbitraries';

/** userId is the attendee's index. */
function createAttendees(fieldsList) {
  return fieldsList.map((fields, index) => ({
    userId: String(index),
    fields: createPairingFields({ role: 'seeker', ...fields }, fields),
    partnerIds: new Set(),
    blockedIds: new Set(),
    unpairedRoundCount: 0,
  }));
}

function listFirstRoundKeys(fieldsList) {
  return listPairKeys(planRounds(createAttendees(fieldsList), 1));
}

function assertForGroups(attendeeCount, numRuns, assertGroup) {
  const lengths = { minLength: attendeeCount, maxLength: attendeeCount };
  const groupArbitrary = fc.array(profileFieldsArbitrary, lengths).map(createAttendees);
  fc.assert(fc.property(groupArbitrary, assertGroup), {
    seed: 20270109,
    numRuns,
    unbiased: true,
    endOnFailure: true,
  });
}

test('plans five rounds of 3 tables for 3 holders and 3 seekers', () => {
  const roles = ['holder', 'holder', 'holder', 'seeker', 'seeker', 'seeker'];

  const rounds = planRounds(createAttendees(roles.map((role) => ({ role }))), 10);

  expect(rounds.map(({ pairs }) => pairs.length)).toEqual([3, 3, 3, 3, 3]);
});

test.each([
  [6, 100],
  [7, 100],
  [8, 100],
  [11, 40],
  [12, 40],
  [19, 10],
  [30, 4],
])('plans every pair of %i attendees once, in the fewest rounds', (attendeeCount, numRuns) => {
  assertForGroups(attendeeCount, numRuns, (attendees) => {
    const rounds = planRounds(attendees, 30);

    expect(rounds).toHaveLength(attendeeCount - 1 + (attendeeCount % 2));
    expect(new Set(listPairKeys(rounds)).size).toBe((attendeeCount * (attendeeCount - 1)) / 2);
  });
});

test.each([11, 13])('leaves another of %i attendees unpaired in each of 10 rounds', (count) => {
  assertForGroups(count, 40, (attendees) => {
    const unpairedIds = planRounds(attendees, 10).flatMap((round) => round.unpairedUserIds);

    expect(unpairedIds).toHaveLength(10);
    expect(new Set(unpairedIds).size).toBe(10);
  });
});

test('leaves a late arrival unpaired last, although nobody is viable for them', () => {
  const attendees = createAttendees([{ smoking: 'yes' }, ...Array(4).fill({ smoking: 'no' })]);
  for (const attendee of attendees.slice(1)) attendee.partnerIds.add('departed-user');

  expect(planRounds(attendees, 5).at(-1).unpairedUserIds).toEqual(['0']);
});

test('prefers two viable pairs to one with the highest score', () => {
  const pairKeys = listFirstRoundKeys([
    { cleanliness: 5 },
    { cleanliness: 5 },
    { cleanliness: 1, smoking: 'no' },
    { cleanliness: 1, smoking: 'yes' },
  ]);

  expect(pairKeys).not.toContain('0,1');
});

test('prefers a holder with a seeker to two seekers with a higher score', () => {
  const pairKeys = listFirstRoundKeys([
    { cleanliness: 5 },
    { cleanliness: 4 },
    { cleanliness: 1, role: 'holder' },
  ]);

  expect(pairKeys).toEqual([expect.stringMatching(/,2$/)]);
});

test('plans a dealbreaker pair after the pairs with another conflict', () => {
  const attendees = createAttendees([
    { role: 'holder', cleanliness: 5, gender: 'woman', acceptedGenders: ['woman'] },
    { role: 'holder', cleanliness: 5, gender: 'man' },
    { role: 'holder', cleanliness: 1, gender: 'woman' },
    { role: 'holder', cleanliness: 1, gender: 'woman' },
  ]);

  expect(listPairKeys(planRounds(attendees, 3).slice(2))).toContain('0,1');
});
