import { mapPage, type Page, PageCollector, type PageRequest } from '../../lib/pagination';
import {
  calculateCompatibilityScore,
  calculateScoreUpperBound,
  hasBudgetOverlap,
} from '../../shared/compatibility-score';
import { hasPetConflict } from '../../shared/conflicts';
import type { Coordinates } from '../../shared/distance';
import type { ProfileRole } from '../../shared/profile-fields';
import { createSearchMatcher } from '../../shared/search';
import type { AppContext } from '../app-context';
import { getOwnFields } from '../profiles/profile-records';
import { getProfileView, type ProfileView } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';
import { type Candidate, createCandidate } from './candidate';
import { visitNearbyCandidates } from './nearby-candidates';
import { type HiddenProfiles, ViabilityFilter } from './viability-filter';

type ProfileFilters = {
  role?: ProfileRole;
  hasBudgetOverlap?: boolean;
  isPetCompatible?: boolean;
  isViable?: boolean;
  searchText?: string;
  geohash5?: string;
};

/** A hidden value never passes a filter on its field. */
function createCandidateFilter(viewer: Candidate, filters: ProfileFilters) {
  const { role, geohash5, hasBudgetOverlap: isOverlapRequired, isPetCompatible } = filters;
  const matchesSearch = filters.searchText ? createSearchMatcher(filters.searchText) : undefined;
  return (candidate: Candidate): boolean => {
    if (role && candidate.role !== role) return false;
    if (geohash5 && candidate.geohash5 !== geohash5) return false;
    if (isOverlapRequired && !hasBudgetOverlap(viewer, candidate)) return false;
    if (isPetCompatible && (candidate.hasPet === undefined || hasPetConflict(viewer, candidate))) {
      return false;
    }
    return !matchesSearch || matchesSearch(candidate.searchText);
  };
}

export function listRankedProfiles(
  context: AppContext,
  viewer: Viewer,
  query: ProfileFilters & PageRequest & { near?: Coordinates },
): Page<ProfileView> & { hiddenProfiles?: HiddenProfiles } {
  const origin = query.near ?? viewer.searchArea;
  const viewerCandidate = createCandidate(viewer, getOwnFields(viewer));
  const matchesFilters = createCandidateFilter(viewerCandidate, query);
  const collector = new PageCollector<string>(query);
  const viabilityFilter = query.isViable ? new ViabilityFilter(viewerCandidate) : undefined;

  visitNearbyCandidates(context, viewer, origin, (candidate) => {
    if (!matchesFilters(candidate)) return;
    if (viabilityFilter && !viabilityFilter.acceptCandidate(candidate)) return;
    if (-calculateScoreUpperBound(viewerCandidate, candidate) > collector.getMaxSortValue()) return;
    const score = calculateCompatibilityScore(viewerCandidate, candidate);
    collector.addItem(candidate.userId, -score, candidate.userId);
  });
  return {
    ...mapPage(collector.getPage(), (userId) => getProfileView(context, viewer, userId, origin)),
    hiddenProfiles: viabilityFilter?.getHiddenProfiles(),
  };
}
