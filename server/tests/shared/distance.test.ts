import { expect, test } from 'vitest';

import { calculateDistanceKm, getDistanceBand } from '../../src/shared/distance';

test.each([
  ['one degree of latitude', 111.19, { lat: 40, lng: -74 }, { lat: 41, lng: -74 }],
  ['one degree across the 180th meridian', 111.19, { lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 }],
  ['antipodes', 20015.09, { lat: 40, lng: -74 }, { lat: -40, lng: 106 }],
])('measures %s as %f km', (_description, expectedDistanceKm, origin, destination) => {
  expect(calculateDistanceKm(origin, destination)).toBeCloseTo(expectedDistanceKm, 1);
});

test.each([
  [1.999, '<2'],
  [2, '2–5'],
  [4.999, '2–5'],
  [5, '5–10'],
  [9.999, '5–10'],
  [10, '10+'],
])('puts %f km in band %s', (distanceKm, expectedBand) => {
  expect(getDistanceBand(distanceKm)).toBe(expectedBand);
});
