import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  calculateCompatibilityScore,
  calculateScoreBreakdown,
  calculateScoreUpperBound,
} from '../../src/shared/compatibility-score';
import { redactProfile } from '../../src/shared/redaction';
import {
  fieldVisibilityArbitrary,
  listHiddenFields,
  profileArbitrary,
  PROPERTY_SEED,
  replaceFields,
} from '../support/profile-arbitraries';
import { calculateReferenceScore } from '../support/reference-score';
import { createProfileInput } from '../support/test-inputs';

const redactedProfileArbitrary = fc
  .tuple(profileArbitrary, fc.oneof(fc.constant({}), fieldVisibilityArbitrary))
  .map(([profile, fieldVisibility]) => redactProfile(profile, fieldVisibility, 'mutual'));

function assertProperty(...propertyArguments) {
  fc.assert(fc.property(...propertyArguments), { seed: PROPERTY_SEED, numRuns: 3000 });
}

test.each([
  [100, 'identical profiles', {}, {}],
  [80, 'cleanliness 5 and 1', { cleanliness: 5 }, { cleanliness: 1 }],
  [98, 'social one step apart, rounding 97.5 up', {}, { social: 4 }],
  [93, 'sleep one step apart', {}, { sleep: 'late' }],
  [85, 'sleep early and late', { sleep: 'early' }, { sleep: 'late' }],
  [95, 'smoking no and outside', {}, { smoking: 'outside' }],
  [90, 'smoking no and yes', {}, { smoking: 'yes' }],
  [100, 'a budget inside the other', {}, { budgetMin: 900, budgetMax: 1000 }],
  [93, 'budgets that overlap by half', {}, { budgetMin: 1000, budgetMax: 2000 }],
  [85, 'budgets that only touch', {}, { budgetMin: 1200, budgetMax: 2000 }],
  [100, 'a fixed budget at the end of the other', {}, { budgetMin: 1200, budgetMax: 1200 }],
  [85, 'a fixed budget outside the other', {}, { budgetMin: 1201, budgetMax: 1201 }],
  [93, 'budgets in two currencies', {}, { currency: 'EUR' }],
  [95, 'a pet conflict', { hasPet: true }, { acceptsPets: false }],
  [100, 'move-in windows that share one date', {}, { moveInFrom: '2099-03-15' }],
  [95, 'disjoint move-in windows', {}, { moveInFrom: '2099-03-16', moveInTo: '2099-04-01' }],
])('scores %i for %s', (expectedScore, _description, firstFields, secondFields) => {
  const score = calculateCompatibilityScore(
    createProfileInput(firstFields),
    createProfileInput(secondFields),
  );

  expect(score).toBe(expectedScore);
});

test('gives a hidden category half its weight and marks it private', () => {
  const profile = createProfileInput();
  const redactedProfile = redactProfile(profile, { cleanliness: 'hidden' }, 'everyone');

  const breakdown = calculateScoreBreakdown(profile, redactedProfile);

  expect(breakdown.filter((categoryScore) => categoryScore.isPrivate)).toEqual([
    { category: 'cleanliness', weight: 20, points: 10, isPrivate: true },
  ]);
});

test('returns an integer from 0 to 100', () => {
  assertProperty(redactedProfileArbitrary, redactedProfileArbitrary, (first, second) => {
    const score = calculateCompatibilityScore(first, second);
    expect(Number.isInteger(score) && score >= 0 && score <= 100).toBe(true);
  });
});

test('is symmetric', () => {
  assertProperty(redactedProfileArbitrary, redactedProfileArbitrary, (first, second) => {
    expect(calculateCompatibilityScore(first, second)).toBe(
      calculateCompatibilityScore(second, first),
    );
  });
});

test('equals the exact rational reference', () => {
  assertProperty(profileArbitrary, redactedProfileArbitrary, (viewer, other) => {
    expect(calculateCompatibilityScore(viewer, other)).toBe(calculateReferenceScore(viewer, other));
  });
});

test('equals the rounded sum of the breakdown', () => {
  assertProperty(profileArbitrary, redactedProfileArbitrary, (viewer, other) => {
    const total = calculateScoreBreakdown(viewer, other).reduce(
      (sum, { points }) => sum + points,
      0,
    );
    expect(calculateCompatibilityScore(viewer, other)).toBe(Math.round(total));
  });
});

test('never exceeds calculateScoreUpperBound', () => {
  assertProperty(profileArbitrary, redactedProfileArbitrary, (viewer, other) => {
    expect(calculateCompatibilityScore(viewer, other)).toBeLessThanOrEqual(
      calculateScoreUpperBound(viewer, other),
    );
  });
});

test('ignores hidden values', () => {
  const profilesArbitrary = fc.tuple(profileArbitrary, profileArbitrary, profileArbitrary);
  assertProperty(
    profilesArbitrary,
    fieldVisibilityArbitrary,
    ([viewer, other, source], visibility) => {
      const editedOther = replaceFields(other, listHiddenFields(other, visibility, false), source);
      const [expectedScore, score] = [other, editedOther].map((profile) =>
        calculateCompatibilityScore(viewer, redactProfile(profile, visibility, 'everyone')),
      );
      expect(score).toBe(expectedScore);
    },
  );
});
