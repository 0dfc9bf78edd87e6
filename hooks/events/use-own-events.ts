import { useInfiniteQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import { queryKeys } from '@/hooks/query-keys';
import { PAGED_QUERY_OPTIONS } from '@/hooks/query-options';

/** The events that the user joined or hosts: future ones first, then past ones. */
export function useOwnEventsQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.ownEvents,
    queryFn: ({ pageParam }) => api.get('/me/events', { query: { cursor: pageParam } }),
    ...PAGED_QUERY_OPTIONS,
  });
}
