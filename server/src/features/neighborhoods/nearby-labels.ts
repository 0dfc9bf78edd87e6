import { findNearestLocality, listNearbyLocalities } from '../../lib/gazetteer';
import { encodeGeohash } from '../../lib/geohash';
import { calculateDistanceKm, type Coordinates } from '../../shared/distance';
import type { AppContext } from '../app-context';
import { findCorrectedLabel } from './neighborhood-labels';

const MAX_LABEL_COUNT = 5;
/** How much farther than the nearest locality another may be and still be offered. */
const MAX_EXTRA_DISTANCE_KM = 5;

type LabelRequest = {
  /** Null selects the nearest name. Undefined, like savedLabel, expresses no new choice. */
  requestedLabel: string | null | undefined;
  savedLabel?: string;
  hasMoved: boolean;
};

/** Nearest first, and never empty. */
type Labels = [string, ...string[]];

export function listGazetteerLabels(point: Coordinates): Labels {
  const nearest = findNearestLocality(point);
  const radiusKm = calculateDistanceKm(point, nearest) + MAX_EXTRA_DISTANCE_KM;
  const names = listNearbyLocalities(point, radiusKm, MAX_LABEL_COUNT).map(({ name }) => name);
  return [nearest.name, ...new Set(names.filter((name) => name !== nearest.name))];
}

/** The names that point can take. An admin's correction is the only one in its cell. */
export function listNearbyLabels(context: AppContext, point: Coordinates): Labels {
  const correctedLabel = findCorrectedLabel(context, encodeGeohash(point, 5));
  return correctedLabel ? [correctedLabel] : listGazetteerLabels(point);
}

/**
 * Returns the value for a chosenLabel column, or undefined if the column keeps its value. A name
 * that is not on offer, as in a stored draft or a copied event, is replaced by the nearest.
 */
export function chooseNearbyLabel(
  context: AppContext,
  point: Coordinates,
  { requestedLabel, savedLabel, hasMoved }: LabelRequest,
): string | undefined {
  const isNewChoice = requestedLabel !== undefined && requestedLabel !== savedLabel;
  if (!isNewChoice && !hasMoved) return undefined;

  const nearbyLabels = listNearbyLabels(context, point);
  return nearbyLabels.find((label) => label === requestedLabel) ?? nearbyLabels[0];
}
