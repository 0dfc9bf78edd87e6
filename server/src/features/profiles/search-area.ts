import { searchAreas } from '../../database/schema/profiles';
import { encodeGeohash, getApproximatePoint } from '../../lib/geohash';
import type { Coordinates } from '../../shared/distance';
import type { FieldErrors } from '../../shared/field-errors';
import type { ProfileFields } from '../../shared/profile-fields';
import type { AppContext } from '../app-context';
import { chooseNearbyLabel, listNearbyLabels } from '../neighborhoods/nearby-labels';
import { storeNeighborhoodLabel } from '../neighborhoods/neighborhood-labels';
import type { SearchArea } from './profile-records';

export type SearchAreaInput = Coordinates & { radiusKm: number; neighborhoodLabel?: string | null };

/** The names depend only on the geohash6 cell, so a label reveals no more than distance bands do. */
export function saveSearchArea(
  context: AppContext,
  userId: string,
  searchArea: SearchAreaInput,
  savedArea?: SearchArea,
): void {
  const { lat, lng, radiusKm } = searchArea;
  const geohash5 = encodeGeohash(searchArea, 5);
  const geohash6 = encodeGeohash(searchArea, 6);
  storeNeighborhoodLabel(context, geohash5);
  const chosenLabel = chooseNearbyLabel(context, getApproximatePoint(searchArea), {
    requestedLabel: searchArea.neighborhoodLabel,
    savedLabel: savedArea?.neighborhoodLabel,
    hasMoved: geohash6 !== savedArea?.geohash6,
  });
  const row = { lat, lng, radiusKm, geohash5, geohash6, chosenLabel };
  context.database
    .insert(searchAreas)
    .values({ ...row, userId })
    .onConflictDoUpdate({ target: searchAreas.userId, set: row })
    .run();
}

/** savedLabel stays valid wherever the search area moves, because the room has not moved with it. */
export function validateRoomArea(
  context: AppContext,
  { role, roomAreaLabel }: Partial<ProfileFields>,
  searchArea: Coordinates,
  savedLabel?: string | null,
): FieldErrors {
  if (role !== 'holder' || !roomAreaLabel || roomAreaLabel === savedLabel) return {};
  const nearbyLabels = listNearbyLabels(context, getApproximatePoint(searchArea));
  return nearbyLabels.includes(roomAreaLabel)
    ? {}
    : { roomAreaLabel: 'Choose one of the nearby neighborhoods.' };
}
