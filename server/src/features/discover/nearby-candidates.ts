import { getCellCenter } from '../../lib/geohash';
import { calculateDistanceKm, type Coordinates } from '../../shared/distance';
import { NUMBER_RANGES } from '../../shared/limits';
import type { AppContext } from '../app-context';
import { findProfileRecord } from '../profiles/profile-records';
import { getVisibleFields } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';
import { type Candidate, createCandidate } from './candidate';
import { createDealbreakerFilter } from './dealbreaker-profiles';

/** Visits each profile that the viewer may discover from origin, redacted for that viewer. */
export function visitNearbyCandidates(
  context: AppContext,
  viewer: Viewer,
  origin: Coordinates,
  visitCandidate: (candidate: Candidate) => void,
): void {
  /** Returns the radius that a candidate in the cell needs for the two search areas to touch. */
  function getRequiredRadiusKm(cellCenter: Coordinates): number {
    return calculateDistanceKm(origin, cellCenter) - viewer.searchArea.radiusKm;
  }

  const passesDealbreakers = createDealbreakerFilter(viewer);
  function visitIfDiscoverable(candidate: Candidate, requiredRadiusKm: number): void {
    if (candidate.radiusKm < requiredRadiusKm) return;
    if (passesDealbreakers(candidate.dealbreakerProfile)) {
      visitCandidate(candidate);
    }
  }

  const excludedIds = [viewer.userId, ...viewer.blockedIds, ...viewer.mutualIds];
  for (const cell of context.candidateIndex.listCells(excludedIds)) {
    const requiredRadiusKm = getRequiredRadiusKm(cell.center);
    if (requiredRadiusKm > NUMBER_RANGES.radiusKm.max) continue;
    for (const candidate of cell.candidates) visitIfDiscoverable(candidate, requiredRadiusKm);
  }

  // Mutual follows reveal more fields than the index holds, so they are read from the database.
  for (const userId of viewer.mutualIds) {
    const record = findProfileRecord(context, userId);
    if (!record || record.privacy.isPaused) continue;
    visitIfDiscoverable(
      createCandidate(record, getVisibleFields(viewer, record)),
      getRequiredRadiusKm(getCellCenter(record.searchArea.geohash6)),
    );
  }
}
