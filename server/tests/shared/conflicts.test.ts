import { expect, test } from 'vitest';

import { findConflicts } from '../../src/shared/conflicts';
import { isStrongMatch } from '../../src/shared/strong-match';
import { ROOM_FIELDS } from '../support/profile-requests';
import { createProfileInput } from '../support/test-inputs';

test.each([
  [['pets'], 'an unaccepted pet', { hasPet: true }, { acceptsPets: false }],
  [[], 'hidden pet fields', { hasPet: true }, { hasPet: undefined, acceptsPets: undefined }],
  [['smoking'], 'smoking no and yes', {}, { smoking: 'yes' }],
  [[], 'smoking no and outside', {}, { smoking: 'outside' }],
  [['rentAboveBudget'], 'roomRent above budgetMax', {}, { ...ROOM_FIELDS, roomRent: 1201 }],
  [[], 'roomRent equal to budgetMax', {}, { ...ROOM_FIELDS, roomRent: 1200 }],
  [[], 'roomRent in another currency', {}, { ...ROOM_FIELDS, roomRent: 90_000, currency: 'JPY' }],
  [['bothHaveRoom'], 'two holders', ROOM_FIELDS, ROOM_FIELDS],
])('finds %j for %s, in either order', (expectedConflicts, _description, ...overrides) => {
  const [first, second] = overrides.map((fields) => createProfileInput(fields));

  expect(findConflicts(first, second)).toEqual(expectedConflicts);
  expect(findConflicts(second, first)).toEqual(expectedConflicts);
});

test.each([
  [true, 'score 80', { cleanliness: 5 }, { cleanliness: 1 }],
  [false, 'score 78', { cleanliness: 5 }, { cleanliness: 1, noise: 4 }],
  [false, 'score 95 with a conflict', { hasPet: true }, { acceptsPets: false }],
])('isStrongMatch returns %s for %s', (expectedResult, _description, ...overrides) => {
  const [first, second] = overrides.map((fields) => createProfileInput(fields));

  expect(isStrongMatch(first, second)).toBe(expectedResult);
});
