import { getCellCenter } from '../../lib/geohash';
import type { Coordinates } from '../../shared/distance';
import type { AppContext } from '../app-context';
import { getNeighborhoodLabel } from '../neighborhoods/neighborhood-labels';
import type { Viewer } from '../profiles/viewer';
import { visitNearbyCandidates } from './nearby-candidates';

/** A geohash5 cell, with lat and lng at its center. */
type Neighborhood = Coordinates & { geohash5: string; neighborhoodLabel: string };
type MapCell = Neighborhood & { profileCount: number };

function getNeighborhood(context: AppContext, geohash5: string): Neighborhood {
  return {
    geohash5,
    ...getCellCenter(geohash5),
    neighborhoodLabel: getNeighborhoodLabel(context, geohash5),
  };
}

export function listMapCells(context: AppContext, viewer: Viewer): MapCell[] {
  const profileCounts = new Map<string, number>();
  visitNearbyCandidates(context, viewer, viewer.searchArea, ({ geohash5 }) => {
    if (geohash5) profileCounts.set(geohash5, (profileCounts.get(geohash5) ?? 0) + 1);
  });
  // The index order changes with profile edits, so an unsorted result would reveal hidden edits.
  return [...profileCounts]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([geohash5, profileCount]) => ({ profileCount, ...getNeighborhood(context, geohash5) }));
}
