import { expect, test } from 'vitest';

import { hasBudgetOverlap } from '../../src/shared/compatibility-score';
import { findConflicts, isViable } from '../../src/shared/conflicts';
import { isStrongMatch } from '../../src/shared/strong-match';
import { ROOM_FIELDS } from '../support/profile-requests';
import { createProfileInput } from '../support/test-inputs';

// createProfileInput has a budget of 800 to 1200, and a window that ends on 2099-03-15.
const LATE_WINDOW = { moveInFrom: '2099-03-30', moveInTo: '2099-04-30' };
const HIGH_BUDGET = { budgetMin: 1201, budgetMax: 1500 };

test.each([
  [['pets'], 'an unaccepted pet', { hasPet: true }, { acceptsPets: false }],
  [[], 'hidden pet fields', { hasPet: true }, { hasPet: undefined, acceptsPets: undefined }],
  [['smoking'], 'smoking no and yes', {}, { smoking: 'yes' }],
  [[], 'smoking no and outside', {}, { smoking: 'outside' }],
  [['rentAboveBudget'], 'roomRent above budgetMax', {}, { ...ROOM_FIELDS, roomRent: 1201 }],
  [[], 'roomRent equal to budgetMax', {}, { ...ROOM_FIELDS, roomRent: 1200 }],
  [[], 'roomRent in another currency', {}, { ...ROOM_FIELDS, roomRent: 90_000, currency: 'JPY' }],
  [['bothHaveRoom'], 'two holders', ROOM_FIELDS, ROOM_FIELDS],
  [['dealbreaker'], 'an unaccepted gender', { acceptedGenders: ['woman'] }, { gender: 'man' }],
  [['moveInMismatch'], 'windows 15 days apart', {}, LATE_WINDOW],
  [[], 'windows 14 days apart', {}, { ...LATE_WINDOW, moveInFrom: '2099-03-29' }],
  [[], 'a hidden window', { moveInFrom: undefined, moveInTo: undefined }, LATE_WINDOW],
  [['moveInMismatch'], 'a room 15 days late', {}, { ...ROOM_FIELDS, roomAvailable: '2099-03-30' }],
  [[], 'a room 14 days late', {}, { ...ROOM_FIELDS, roomAvailable: '2099-03-29' }],
  [[], 'a room that is free early', {}, { ...ROOM_FIELDS, roomAvailable: '2098-01-01' }],
  [['budgetMismatch'], 'two seekers with no shared amount', {}, HIGH_BUDGET],
  [[], 'two seekers with one shared amount', {}, { ...HIGH_BUDGET, budgetMin: 1200 }],
  [[], 'budgets in two currencies', {}, { ...HIGH_BUDGET, currency: 'EUR' }],
  [[], 'a hidden budget', { budgetMin: undefined, budgetMax: undefined }, HIGH_BUDGET],
  [[], 'the budget of a holder', {}, { ...ROOM_FIELDS, ...HIGH_BUDGET }],
])('finds %j for %s, in either order', (expectedConflicts, _description, ...overrides) => {
  const [first, second] = overrides.map((fields) => createProfileInput(fields));

  expect(findConflicts(first, second)).toEqual(expectedConflicts);
  expect(findConflicts(second, first)).toEqual(expectedConflicts);
  expect(isViable(first, second)).toBe(expectedConflicts.length === 0);
});

test.each([
  [true, 'score 80', { cleanliness: 5 }, { cleanliness: 1 }],
  [false, 'score 78', { cleanliness: 5 }, { cleanliness: 1, noise: 4 }],
  [false, 'score 95 with a conflict', { hasPet: true }, { acceptsPets: false }],
  [false, 'a dealbreaker', { requiresNonSmoker: true }, { smoking: 'outside' }],
  [true, 'moveInMismatch', {}, LATE_WINDOW],
  [true, 'budgetMismatch', {}, HIGH_BUDGET],
  [true, 'rentAboveBudget', {}, { ...ROOM_FIELDS, roomRent: 1201 }],
])('isStrongMatch returns %s for %s', (expectedResult, _description, ...overrides) => {
  const [first, second] = overrides.map((fields) => createProfileInput(fields));

  expect(isStrongMatch(first, second)).toBe(expectedResult);
});

test.each([
  [true, 'a rent equal to budgetMax', { roomRent: 1200 }],
  [true, 'a rent below budgetMin', { roomRent: 500 }],
  [true, 'a visible rent and a hidden budget', { budgetMin: undefined, budgetMax: undefined }],
  [false, 'a rent above budgetMax', { roomRent: 1201 }],
  [false, 'a hidden rent', { roomRent: undefined }],
  [false, 'a rent in another currency', { currency: 'EUR' }],
])('hasBudgetOverlap returns %s for a holder with %s', (expectedResult, _description, fields) => {
  const holder = createProfileInput({ ...ROOM_FIELDS, ...HIGH_BUDGET, ...fields });

  expect(hasBudgetOverlap(createProfileInput(), holder)).toBe(expectedResult);
});
