import { useInfiniteQuery } from '@tanstack/react-query';

import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import {
  flattenPages,
  mapPageItems,
  PAGED_QUERY_OPTIONS,
  type PagedData,
} from '@/hooks/app/query-options';
import { useApi } from '@/hooks/app/use-session';
import { NUMBER_RANGES } from '@/server/src/shared/limits';
import { applyProfileChange, type QueryRecords } from '@/services/api/RecordCache';
import type { MetProfile } from '@/types/api.generated';

export const MET_PROFILES_KEY = [...queryKeyPrefixes.profiles, 'met'];

export const metProfileRecords: QueryRecords<PagedData<MetProfile>> = {
  queryKey: MET_PROFILES_KEY,
  listProfiles: flattenPages,
  updateProfile: (data, change) =>
    mapPageItems(data, (profile) => applyProfileChange(profile, change)),
  findNote(data, userId) {
    const profile = flattenPages(data).find((item) => item.userId === userId);
    return profile && { text: profile.note };
  },
  updateNote: (data, userId, { text }) =>
    mapPageItems(data, (item) => (item.userId === userId ? { ...item, note: text } : item)),
};

/** Partners come first and a round has one, so the first page holds all of them. */
const MET_PROFILE_PAGE_SIZE = NUMBER_RANGES.roundCount.max;

export function useMetProfilesQuery(eventId: string) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...MET_PROFILES_KEY, eventId],
    queryFn: ({ pageParam }) =>
      api.get('/events/{id}/met-profiles', {
        path: { id: eventId },
        query: { cursor: pageParam, limit: MET_PROFILE_PAGE_SIZE },
      }),
    ...PAGED_QUERY_OPTIONS,
  });
}
