import { find as findTimeZones, setCache } from 'geo-tz/all';
import { LRUCache } from 'lru-cache';

import type { Coordinates } from '../shared/distance';

// geo-tz reads border polygons from disk by tile, and by default keeps every tile that it has read.
const MAX_CACHED_TILE_COUNT = 32;

setCache({ store: new LRUCache({ max: MAX_CACHED_TILE_COUNT }) });

/** Returns an IANA name. Where zones overlap, it is the first that geo-tz lists. */
export function getTimeZone({ lat, lng }: Coordinates): string {
  const [timeZone] = findTimeZones(lat, lng);
  if (!timeZone) throw new Error(`geo-tz has no time zone for lat ${lat}, lng ${lng}`);
  return timeZone;
}

/** False for an offset such as +02:00, which newer versions of Node accept and phones do not. */
export function isTimeZoneName(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return /^[A-Z]/.test(timeZone);
  } catch {
    return false;
  }
}
