import ngeohash from 'ngeohash';

import type { Coordinates } from '../shared/distance';

export function encodeGeohash({ lat, lng }: Coordinates, precision: 5 | 6): string {
  return ngeohash.encode(lat, lng, precision);
}

export function getCellCenter(geohash: string): Coordinates {
  const { latitude, longitude } = ngeohash.decode(geohash);
  return { lat: latitude, lng: longitude };
}

/** Returns the center of the point's geohash6 cell. */
export function getApproximatePoint(point: Coordinates): Coordinates {
  return getCellCenter(encodeGeohash(point, 6));
}
