import { getNewYorkDate } from '../../../server/dev/seed/new-york-time';
import { createProfileInput } from '../../../server/tests/support/test-inputs';

/** The default test profile, with dates a few weeks after now and a room for a holder. */
export function createProfileBody(now, overrides = {}) {
  const moveInFrom = getNewYorkDate(now, 24);
  return createProfileInput({
    moveInFrom,
    moveInTo: getNewYorkDate(now, 66),
    ...(overrides.role === 'holder' && { roomRent: 1000, roomAvailable: moveInFrom }),
    ...overrides,
  });
}
