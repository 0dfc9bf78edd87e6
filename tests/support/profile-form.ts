import { createOwnProfile } from '@/tests/in-memory-api/sample-records';
import { toProfileFormValues } from '@/utils/profile-form/profile-form-values';

/** The values of a profile form in which every step is valid. */
export function createFormValues(overrides = {}) {
  return {
    ...toProfileFormValues(createOwnProfile()),
    isAdult: true,
    acceptsTerms: true,
    ...overrides,
  };
}
