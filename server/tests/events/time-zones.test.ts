import { expect, test } from 'vitest';

import { getTimeZone } from '../../src/lib/time-zones';

test.each([
  ['Yuma', 32.7253, -114.6244, 'America/Phoenix'],
  ['Winterhaven', 32.7395, -114.6347, 'America/Los_Angeles'],
  ['Tornio', 65.8481, 24.1466, 'Europe/Helsinki'],
  ['Haparanda', 65.8355, 24.1368, 'Europe/Stockholm'],
  ['Amsterdam', 52.37, 4.9, 'Europe/Amsterdam'],
  ['the Atlantic', 0, -30, 'Etc/GMT+2'],
])('%s at %f, %f is in %s', (_name, lat, lng, expectedTimeZone) => {
  expect(getTimeZone({ lat, lng })).toBe(expectedTimeZone);
});
