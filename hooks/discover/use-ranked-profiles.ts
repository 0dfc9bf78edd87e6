import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import {
  flattenPages,
  mapPageItems,
  PAGED_QUERY_OPTIONS,
  type PagedData,
  TRANSIENT_QUERY_OPTIONS,
} from '@/hooks/app/query-options';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useApi } from '@/hooks/app/use-session';
import { applyProfileChange, type QueryRecords } from '@/services/api/RecordCache';
import type { operations, Profile } from '@/types/api.generated';

const RANKED_PROFILES_KEY = [...queryKeyPrefixes.profiles, 'ranked'];

export const rankedProfileRecords: QueryRecords<PagedData<Profile>> = {
  queryKey: RANKED_PROFILES_KEY,
  listProfiles: flattenPages,
  updateProfile: (data, change) =>
    mapPageItems(data, (profile) => applyProfileChange(profile, change)),
};

export type ProfileFilters = Omit<
  NonNullable<operations['listProfiles']['parameters']['query']>,
  'cursor' | 'limit' | 'near'
>;

export function useRankedProfilesQuery(filters: ProfileFilters) {
  const api = useApi();
  const isOffline = useIsOffline();
  return useInfiniteQuery({
    queryKey: [...RANKED_PROFILES_KEY, filters],
    queryFn: ({ pageParam }) => api.get('/profiles', { query: { ...filters, cursor: pageParam } }),
    // Offline, the results of the previous filters would stay until the request times out.
    placeholderData: isOffline ? undefined : keepPreviousData,
    ...PAGED_QUERY_OPTIONS,
    ...(filters.searchText ? TRANSIENT_QUERY_OPTIONS : {}),
  });
}
