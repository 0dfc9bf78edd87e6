import { calculateScoreBreakdown, SCORE_CATEGORIES } from '@/server/src/shared/compatibility-score';
import { findConflicts } from '@/server/src/shared/conflicts';
import { createOwnProfile, createProfile } from '@/tests/in-memory-api/sample-records';
import { createCategoryChart } from '@/utils/profile-detail/category-chart';
import { describeComparison } from '@/utils/profile-detail/category-phrases';
import { explainConflict } from '@/utils/profiles/conflict-explanations';

const VIEWER = createOwnProfile();
const REDACTED_PROFILE = { firstName: 'Robin', role: 'holder' };
const ROOM_FIELDS = { role: 'holder', roomRent: 1350 };

test.each([
  ['sleep', {}, 'Both early birds'],
  ['sleep', { sleep: 'late' }, 'Night owl'],
  ['cleanliness', { cleanliness: 1 }, 'Much less tidy'],
  ['social', { social: 4 }, 'A bit more social'],
  ['noise', { noise: 1 }, 'A bit quieter'],
  ['guests', { guests: undefined }, 'Counts as half'],
  ['smoking', { smoking: 'outside' }, 'Smokes outside'],
  ['budget', { budgetMin: 1100, budgetMax: 1600 }, '$1,100–1,600'],
  ['budget', { currency: 'EUR' }, '€800–1,200\nCounts as half'],
  ['pets', { hasPet: true }, 'No conflict'],
  ['moveIn', {}, 'Feb 1 – Mar 15, 2099'],
])('describeComparison describes %s with %j as %j', (category, fields, expectedPhrase) => {
  const profile = createProfile(fields);
  const score = calculateScoreBreakdown(VIEWER, profile).find((row) => row.category === category);

  expect(describeComparison(score, VIEWER, profile)).toBe(expectedPhrase);
});

describe('createCategoryChart', () => {
  test.each(SCORE_CATEGORIES)('has no markers when %s is hidden', (category) => {
    expect(createCategoryChart(category, REDACTED_PROFILE, VIEWER)).toEqual({ kind: 'private' });
  });

  test('converts scale values to zero-based indexes', () => {
    expect(createCategoryChart('noise', createProfile({ noise: 5 }), VIEWER)).toEqual({
      kind: 'steps',
      stepCount: 5,
      profileIndex: 4,
      viewerIndex: 1,
    });
  });

  test('scales both budgets to one axis', () => {
    const profile = createProfile({ budgetMin: 1000, budgetMax: 1600 });

    expect(createCategoryChart('budget', profile, VIEWER)).toMatchObject({
      profileRange: { min: 0.25, max: 1 },
      viewerRange: { min: 0, max: 0.5 },
    });
  });

  test('fills the axis when both ranges are the same single value', () => {
    const profile = createProfile({ budgetMin: 900, budgetMax: 900 });

    expect(createCategoryChart('budget', profile, profile).profileRange).toEqual({
      min: 0,
      max: 1,
    });
  });

  test('does not compare budgets in different currencies', () => {
    const chart = createCategoryChart('budget', createProfile({ currency: 'EUR' }), VIEWER);

    expect(chart).toEqual({ kind: 'differentCurrency' });
  });
});

test.each([
  [{ acceptsPets: false }, { hasPet: true }, 'Priya has a pet, and you don’t accept pets.'],
  [
    { hasPet: true },
    { hasPet: true, acceptsPets: false },
    'You have a pet, and Priya doesn’t accept pets.',
  ],
  [{ smoking: 'yes' }, {}, 'You smoke, and Priya doesn’t.'],
  [{}, ROOM_FIELDS, 'The room is $1,350, and your budget is $800–1,200.'],
  [ROOM_FIELDS, {}, 'Your room is $1,350, and Priya’s budget is $800–1,200.'],
  [ROOM_FIELDS, ROOM_FIELDS, 'Each of you is looking for someone to move in.'],
  [
    { acceptedGenders: ['woman', 'nonbinary'] },
    { gender: 'man' },
    'You’d only live with women or non-binary people.',
  ],
  [{ smoking: 'outside' }, { requiresNonSmoker: true }, 'Priya would only live with non-smokers.'],
  [
    {},
    { budgetMin: 1300, budgetMax: 1500 },
    'Priya’s budget is $1,300–1,500, and yours is $800–1,200.',
  ],
  [
    {},
    { moveInFrom: '2099-06-01', moveInTo: '2099-06-30' },
    'Priya’s dates are Jun 1 – Jun 30, 2099, and your dates are Feb 1 – Mar 15, 2099.',
  ],
  [
    {},
    { role: 'holder', roomAvailable: '2099-06-01', moveInFrom: undefined, moveInTo: undefined },
    'The room is free from Jun 1, 2099, and your dates are Feb 1 – Mar 15, 2099.',
  ],
  [
    { role: 'holder', roomAvailable: '2099-06-01' },
    {},
    'Your room is free from Jun 1, 2099, and Priya’s dates are Feb 1 – Mar 15, 2099.',
  ],
])('explainConflict explains viewer %j with profile %j', (viewerFields, fields, expectedText) => {
  const viewer = createOwnProfile(viewerFields);
  const profile = createProfile(fields);
  const [conflict] = findConflicts(viewer, profile);

  expect(explainConflict(conflict, viewer, profile)).toBe(expectedText);
});
