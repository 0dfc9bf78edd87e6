import fc from 'fast-check';

import { PROFILE_ROLES, SLEEP_SCHEDULES, SMOKING_HABITS } from '../../src/shared/profile-fields';

const scale = fc.integer({ min: 1, max: 5 });

/** Generates the profile fields that affect the score and the conflicts. */
export const profileFieldsArbitrary = fc.record({
  firstName: fc.constant('Maya'),
  role: fc.constantFrom(...PROFILE_ROLES),
  sleep: fc.constantFrom(...SLEEP_SCHEDULES),
  smoking: fc.constantFrom(...SMOKING_HABITS),
  cleanliness: scale,
  social: scale,
  guests: scale,
  noise: scale,
  budgetMin: fc.integer({ min: 500, max: 1000 }),
  budgetMax: fc.integer({ min: 1000, max: 1500 }),
  currency: fc.constant('USD'),
  hasPet: fc.boolean(),
  acceptsPets: fc.boolean(),
});
