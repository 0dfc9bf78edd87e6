import timeZoneCities from '@/constants/time-zone-cities.json';
import type { Coordinates } from '@/server/src/shared/distance';
import type { MapArea } from '@/utils/location/map-projection';

/** The principal city of each zone, from zone.tab in the public-domain IANA time zone database. */
const CITIES_BY_TIME_ZONE: Record<string, Coordinates> = timeZoneCities;
const CITY_RADIUS_KM = 12;
const WORLD_AREA = { lat: 25, lng: 0, radiusKm: 6000 };

/** Where a map opens before the user has picked a point or shared a location. */
export function getDefaultMapArea(timeZone: string): MapArea {
  const city = CITIES_BY_TIME_ZONE[timeZone];
  return city ? { ...city, radiusKm: CITY_RADIUS_KM } : WORLD_AREA;
}
