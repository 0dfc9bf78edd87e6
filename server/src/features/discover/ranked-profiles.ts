import { mapPage, PageCollector, type Page, type PageRequest } from '../../lib/pagination';
import { calculateCompatibilityScore, hasBudgetOverlap } from '../../shared/compatibility-score';
import { hasPetConflict } from '../../shared/conflicts';
import type { Coordinates } from '../../shared/distance';
import type { ProfileRole } from '../../shared/profile-fields';
import { splitSearchTerms } from '../../shared/text';
import type { AppContext } from '../app-context';
import { getProfileView, type ProfileView } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';
import type { Candidate } from './candidate';
import { visitNearbyCandidates } from './nearby-candidates';

export type ProfileFilters = {
  role?: ProfileRole;
  hasBudgetOverlap?: boolean;
  isPetCompatible?: boolean;
  searchText?: string;
  geohash5?: string;
};

/** A hidden value never passes a filter on its field. */
function createCandidateFilter(viewer: Viewer, filters: ProfileFilters) {
  const searchTerms = splitSearchTerms(filters.searchText ?? '');
  return ({ fields, geohash5, searchText }: Candidate): boolean => {
    if (filters.role && fields.role !== filters.role) return false;
    if (filters.geohash5 && geohash5 !== filters.geohash5) return false;
    if (filters.hasBudgetOverlap && !hasBudgetOverlap(viewer.fields, fields)) return false;
    if (
      filters.isPetCompatible &&
      (fields.hasPet === undefined || hasPetConflict(viewer.fields, fields))
    ) {
      return false;
    }
    return searchTerms.every((term) => searchText.includes(term));
  };
}

export function listRankedProfiles(
  context: AppContext,
  viewer: Viewer,
  query: ProfileFilters & PageRequest & { near?: Coordinates },
): Page<ProfileView> {
  const origin = query.near ?? viewer.searchArea;
  const matchesFilters = createCandidateFilter(viewer, query);
  const collector = new PageCollector<string>(query);

  visitNearbyCandidates(context, viewer, origin, (candidate) => {
    if (!matchesFilters(candidate)) return;
    const score = calculateCompatibilityScore(viewer.fields, candidate.fields);
    collector.addItem(candidate.userId, -score, candidate.userId);
  });
  return mapPage(collector.getPage(), (userId) => getProfileView(context, viewer, userId, origin));
}
