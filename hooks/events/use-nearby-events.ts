import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import { queryKeys } from '@/hooks/query-keys';
import { PAGED_QUERY_OPTIONS } from '@/hooks/query-options';

/** The upcoming and live events within the user's radius, by start time. */
export function useNearbyEventsQuery() {
  const api = useApi();

  return useInfiniteQuery({
    queryKey: queryKeys.nearbyEvents,
    queryFn: ({ pageParam }) => api.get('/events', { query: { cursor: pageParam } }),
    refetchOnMount: 'always',
    ...PAGED_QUERY_OPTIONS,
  });
}
