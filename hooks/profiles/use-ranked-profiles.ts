import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useApi } from '@/hooks/app/use-session';
import { queryKeys } from '@/hooks/query-keys';
import { PAGED_QUERY_OPTIONS, TRANSIENT_QUERY_OPTIONS } from '@/hooks/query-options';
import type { operations } from '@/services/api/generated/ApiSchema';

export type ProfileFilters = Omit<
  NonNullable<operations['listProfiles']['parameters']['query']>,
  'cursor' | 'limit' | 'near'
>;

export function useRankedProfilesQuery(filters: ProfileFilters) {
  const api = useApi();
  const isOffline = useIsOffline();
  return useInfiniteQuery({
    queryKey: queryKeys.rankedProfiles(filters),
    queryFn: ({ pageParam }) => api.get('/profiles', { query: { ...filters, cursor: pageParam } }),
    // Offline, the results of the previous filters would stay until the request times out.
    placeholderData: isOffline ? undefined : keepPreviousData,
    ...PAGED_QUERY_OPTIONS,
    ...(filters.searchText ? TRANSIENT_QUERY_OPTIONS : {}),
  });
}
