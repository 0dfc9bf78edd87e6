import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import { queryKeys } from '@/hooks/query-keys';
import { PAGED_QUERY_OPTIONS } from '@/hooks/query-options';
import { NUMBER_RANGES } from '@/server/src/shared/limits';

/** Partners come first and a round has one, so the first page holds all of them. */
const MET_PROFILE_PAGE_SIZE = NUMBER_RANGES.roundCount.max;

export function useMetProfilesQuery(eventId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.metProfiles(eventId),
    queryFn: ({ pageParam }) =>
      api.get('/events/{id}/met-profiles', {
        path: { id: eventId },
        query: { cursor: pageParam, limit: MET_PROFILE_PAGE_SIZE },
      }),
    ...PAGED_QUERY_OPTIONS,
  });
}

export function useHostSummaryQuery(eventId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.hostSummary(eventId),
    queryFn: () => api.get('/events/{id}/summary', { path: { id: eventId } }),
    staleTime: 0,
  });
}
