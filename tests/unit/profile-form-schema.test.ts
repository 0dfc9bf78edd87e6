import { createOwnProfile } from '@/tests/in-memory-api/sample-records';
import { createFormValues } from '@/tests/support/profile-form';
import { getProfileChanges } from '@/utils/profile-form/profile-changes';
import { createProfileSchema } from '@/utils/profile-form/profile-form-schema';
import {
  createEmptyProfileValues,
  SECTION_FIELD_NAMES,
  toProfileFormValues,
} from '@/utils/profile-form/profile-form-values';

const TODAY = '2027-01-08';

function parseValues(values, savedProfile?) {
  const { data, error } = createProfileSchema(values, { today: TODAY, savedProfile }).safeParse(
    values,
  );
  const errors = Object.fromEntries(
    error?.issues.map(({ path, message }) => [path[0], message]) ?? [],
  );
  return { data, errors };
}

test('assigns every field to exactly one section', () => {
  expect(Object.values(SECTION_FIELD_NAMES).flat().sort()).toEqual(
    Object.keys(createFormValues()).sort(),
  );
});

test('preselects no role or lifestyle answer', () => {
  const { errors } = parseValues(createEmptyProfileValues('USD'));

  expect(Object.keys(errors)).toEqual(
    expect.arrayContaining([
      'role',
      'sleep',
      'cleanliness',
      'social',
      'guests',
      'noise',
      'smoking',
    ]),
  );
});

test.each([
  ['  Zoe\u0308 ', 'Zoë'],
  ['Mary  Jane', 'Mary Jane'],
  ['D’Arcy', 'D’Arcy'],
  ['明', '明'],
  ['\u200fمریم', 'مریم'],
  ['प्रिया', 'प्रिया'],
  ['𠮷'.repeat(30), '𠮷'.repeat(30)],
])('reads firstName %j as %j', (firstName, expectedName) => {
  expect(parseValues(createFormValues({ firstName })).data.firstName).toBe(expectedName);
});

test.each([
  [{ firstName: ' \u200b' }, { firstName: 'Enter your first name.' }],
  [{ firstName: '𠮷'.repeat(31) }, { firstName: 'Use 30 characters or fewer. This has 31.' }],
  [{ birthYear: '2010' }, { birthYear: 'You need to be 18 or older to use Housewarm.' }],
  [{ isAdult: false }, { isAdult: 'Confirm that you’re 18 or older.' }],
  [{ acceptsTerms: false }, { acceptsTerms: 'Accept the terms to continue.' }],
  [{ moveInFrom: '2027-01-07' }, { moveInFrom: 'Choose today or a later date.' }],
  [{ moveInTo: TODAY }, { moveInTo: 'Your move-in window ends before it starts.' }],
])('refuses %j', (overrides, expectedErrors) => {
  expect(parseValues(createFormValues(overrides)).errors).toEqual(expectedErrors);
});

test('reports budgetMin above budgetMax while other fields are empty', () => {
  const { errors } = parseValues({
    ...createEmptyProfileValues('USD'),
    budgetMin: '1.5k',
    budgetMax: '1,000',
  });

  expect(errors.budgetMin).toBe('Your minimum is above your maximum.');
});

test('requires the room fields of a holder', () => {
  const { errors } = parseValues(createFormValues({ role: 'holder' }));

  expect(Object.keys(errors)).toEqual(['roomRent', 'roomAvailable']);
});

test('ignores invalid room fields of a seeker', () => {
  const { data } = parseValues(createFormValues({ roomRent: '1,20', roomAvailable: '2020-01-01' }));

  expect(data).toMatchObject({ roomRent: null, roomAvailable: null });
});

test('returns a saved profile unchanged, past dates included', () => {
  const savedProfile = createOwnProfile({
    role: 'holder',
    roomRent: 1_250_000,
    roomAvailable: '2020-01-01',
    moveInFrom: '2020-01-01',
  });

  const { data } = parseValues(toProfileFormValues(savedProfile), savedProfile);

  expect(getProfileChanges(savedProfile, data)).toEqual({});
});
