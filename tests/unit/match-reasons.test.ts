import { createOwnProfile, createProfile } from '@/tests/in-memory-api/sample-records';
import { describeAgreement, listMatchReasons } from '@/utils/profiles/match-reasons';

function listLabels(visibleFields) {
  const profile = { firstName: 'Robin', role: 'seeker', ...visibleFields };
  return listMatchReasons(createOwnProfile(), profile).map(({ label }) => label);
}

test('lists agreements by descending weight', () => {
  expect(listLabels({ sleep: 'early', cleanliness: 4, smoking: 'no' })).toEqual([
    'Both tidy',
    'Both early birds',
    'Neither smokes',
  ]);
});

test('omits partial agreements and hidden categories', () => {
  expect(listLabels({ sleep: 'normal', cleanliness: 5 })).toEqual([]);
});

test.each([
  [2, 'Both like it quiet'],
  [3, 'Agree on noise'],
  [4, 'Both like it lively'],
])('describes a shared noise value of %i as "%s"', (noise, expectedText) => {
  expect(describeAgreement('noise', createOwnProfile({ noise }))).toBe(expectedText);
});

test.each([
  ['Budgets line up', { roomRent: 1201 }],
  ['Dates line up', { roomAvailable: '2099-06-01' }],
])('omits "%s" beside the conflict of a room with %j', (label, roomFields) => {
  const profile = createProfile({ role: 'holder', ...roomFields });

  const labels = listMatchReasons(createOwnProfile(), profile).map((reason) => reason.label);

  expect(labels).toHaveLength(8);
  expect(labels).not.toContain(label);
});
