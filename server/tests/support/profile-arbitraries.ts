import fc from 'fast-check';

import {
  GENDERS,
  PROFILE_ROLES,
  SLEEP_SCHEDULES,
  SMOKING_HABITS,
} from '../../src/shared/profile-fields';
import { VISIBILITY_KEYS, VISIBILITY_LEVELS } from '../../src/shared/redaction';

export const PROPERTY_SEED = 20270108;

/** Written apart from redactProfile, so that tests can check that function against it. */
export const FIELDS_BY_VISIBILITY_KEY = {
  birthYear: ['birthYear'],
  gender: ['gender', 'acceptedGenders'],
  photo: ['photoUrl'],
  bio: ['bio'],
  sleep: ['sleep'],
  cleanliness: ['cleanliness'],
  social: ['social'],
  smoking: ['smoking', 'requiresNonSmoker'],
  guests: ['guests'],
  noise: ['noise'],
  budget: ['budgetMin', 'budgetMax'],
  moveIn: ['moveInFrom', 'moveInTo'],
  pets: ['hasPet', 'acceptsPets'],
  room: [
    'roomRent',
    'roomAvailable',
    'roomBills',
    'roomDeposit',
    'roomMinStayMonths',
    'roomHousemateCount',
    'isRoomFurnished',
    'roomDescription',
    'roomAreaLabel',
    'roomPhotoUrls',
  ],
};

const scaleArbitrary = fc.integer({ min: 1, max: 5 });
const amountArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.integer({ min: 10, max: 40 }).map((step) => step * 50) },
  { weight: 1, arbitrary: fc.integer({ min: 0, max: 999_999_999 }) },
);
const dateArbitrary = fc.integer({ min: 1, max: 9 }).map((month) => `2099-0${month}-01`);

function createRangeArbitrary(boundArbitrary) {
  return fc
    .tuple(boundArbitrary, boundArbitrary)
    .map(([first, second]) => (first <= second ? [first, second] : [second, first]));
}

export const profileArbitrary = fc
  .record({
    firstName: fc.constantFrom('Maya', 'Zoë', 'Omar'),
    role: fc.constantFrom(...PROFILE_ROLES),
    birthYear: fc.integer({ min: 1950, max: 2005 }),
    bio: fc.constantFrom('', 'I bake bread.', 'Night nurse.'),
    sleep: fc.constantFrom(...SLEEP_SCHEDULES),
    cleanliness: scaleArbitrary,
    social: scaleArbitrary,
    smoking: fc.constantFrom(...SMOKING_HABITS),
    guests: scaleArbitrary,
    noise: scaleArbitrary,
    budget: createRangeArbitrary(amountArbitrary),
    currency: fc.constantFrom('USD', 'USD', 'EUR', 'USD'),
    moveIn: createRangeArbitrary(dateArbitrary),
    hasPet: fc.boolean(),
    acceptsPets: fc.boolean(),
    roomRent: amountArbitrary,
    roomAvailable: dateArbitrary,
    roomDescription: fc.constantFrom('', 'Above a bread shop.', 'Suits a night nurse.'),
    roomBills: fc.option(amountArbitrary),
    roomDeposit: fc.option(amountArbitrary),
    roomMinStayMonths: fc.option(fc.integer({ min: 1, max: 36 })),
    roomHousemateCount: fc.option(fc.integer({ min: 1, max: 20 })),
    isRoomFurnished: fc.option(fc.boolean()),
    roomAreaLabel: fc.constantFrom(null, 'Bushwick', 'Williamsburg'),
    gender: fc.constantFrom(null, ...GENDERS),
  })
  .map(({ budget: [budgetMin, budgetMax], moveIn: [moveInFrom, moveInTo], ...fields }) => ({
    ...fields,
    budgetMin,
    budgetMax,
    moveInFrom,
    moveInTo,
  }));

/** Apart from profileArbitrary, because a requirement acts even when it is hidden. */
export const requirementsArbitrary = fc.record({
  acceptedGenders: fc.subarray([...GENDERS]),
  requiresNonSmoker: fc.boolean(),
});

export const fieldVisibilityArbitrary = fc.record(
  Object.fromEntries(VISIBILITY_KEYS.map((key) => [key, fc.constantFrom(...VISIBILITY_LEVELS)])),
  { noNullPrototype: true },
);

export function listHiddenFields(profile, fieldVisibility, isMutual) {
  const hiddenFields = VISIBILITY_KEYS.filter(
    (key) => fieldVisibility[key] === 'hidden' || (fieldVisibility[key] === 'mutual' && !isMutual),
  ).flatMap((key) => FIELDS_BY_VISIBILITY_KEY[key]);
  const hasVisibleRent = profile.role === 'holder' && !hiddenFields.includes('roomRent');
  const hasVisibleAmount = hasVisibleRent || !hiddenFields.includes('budgetMin');
  return hasVisibleAmount ? hiddenFields : [...hiddenFields, 'currency'];
}

/** Returns profile with the values that source has for fields. */
export function replaceFields(profile, fields, source) {
  return { ...profile, ...Object.fromEntries(fields.map((field) => [field, source[field]])) };
}
