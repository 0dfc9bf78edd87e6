import { KM_PER_LATITUDE_DEGREE } from '../../src/shared/distance';
import { BROOKLYN_CENTER } from './test-inputs';

/** Returns the coordinates distanceKm north of the default search center. */
export function getVenuePoint(distanceKm) {
  return { ...BROOKLYN_CENTER, lat: BROOKLYN_CENTER.lat + distanceKm / KM_PER_LATITUDE_DEGREE };
}
