import { useInfiniteQuery } from '@tanstack/react-query';

import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import {
  flattenPages,
  mapPageItems,
  PAGED_QUERY_OPTIONS,
  type PagedData,
  TRANSIENT_QUERY_OPTIONS,
} from '@/hooks/app/query-options';
import { useApi } from '@/hooks/app/use-session';
import { SECOND_MS } from '@/server/src/shared/durations';
import { ApiError } from '@/services/api/ApiErrors';
import { applyProfileChange, type QueryRecords } from '@/services/api/RecordCache';
import type { operations, Profile } from '@/types/api.generated';

// A refetch requests every loaded page. This rate keeps it far below the limit on listed profiles.
const STALE_TIME_PER_PAGE_MS = 15 * SECOND_MS;
const RATE_LIMIT_RETRY_DELAY_MS = 10 * SECOND_MS;

export const rankedProfileRecords: QueryRecords<PagedData<Profile>> = {
  queryKey: queryKeyPrefixes.rankedProfiles,
  listProfiles: flattenPages,
  updateProfile: (data, change) =>
    mapPageItems(data, (profile) => applyProfileChange(profile, change)),
};

export type ProfileFilters = Omit<
  NonNullable<operations['listProfiles']['parameters']['query']>,
  'cursor' | 'limit' | 'near'
>;

export function isRateLimited(error: unknown): boolean {
  return error instanceof ApiError && error.status === 429;
}

export function useRankedProfilesQuery(filters: ProfileFilters, options?: { staleTime: number }) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...queryKeyPrefixes.rankedProfiles, filters],
    queryFn: ({ pageParam }) => api.get('/profiles', { query: { ...filters, cursor: pageParam } }),
    staleTime: ({ state }) =>
      options?.staleTime ?? (state.data?.pages.length ?? 0) * STALE_TIME_PER_PAGE_MS,
    // A retry resumes at the refused page, where a refetch would list the earlier pages again.
    retry: (_failureCount, error) => isRateLimited(error),
    retryDelay: RATE_LIMIT_RETRY_DELAY_MS,
    ...PAGED_QUERY_OPTIONS,
    ...(filters.searchText ? TRANSIENT_QUERY_OPTIONS : {}),
  });
}
