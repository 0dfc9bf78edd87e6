import { flattenPages } from '@/hooks/app/query-options';
import { useRankedProfilesQuery } from '@/hooks/discover/use-ranked-profiles';
import type { MapCell } from '@/types/api.generated';

/** Refetches on every mount, and omits a profile that any later response showed off this cell. */
export function useCellProfiles({ geohash5 }: MapCell) {
  const query = useRankedProfilesQuery({ geohash5 }, { staleTime: 0 });
  const profiles = flattenPages(query.data).filter((profile) => profile.geohash5 === geohash5);
  return { query, profiles };
}
