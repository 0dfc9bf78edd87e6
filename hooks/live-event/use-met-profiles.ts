import { type InfiniteData, infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query';

import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import { flattenPages, mapPageItems, PAGED_QUERY_OPTIONS } from '@/hooks/app/query-options';
import { useApi } from '@/hooks/app/use-session';
import { NUMBER_RANGES } from '@/server/src/shared/limits';
import type { ApiClient } from '@/services/api/ApiTypes';
import { applyProfileChange, type QueryRecords } from '@/services/api/RecordCache';
import type { MetProfilePage } from '@/types/api.generated';

export const MET_PROFILES_KEY = [...queryKeyPrefixes.profiles, 'met'];

export const metProfileRecords: QueryRecords<InfiniteData<MetProfilePage>> = {
  queryKey: MET_PROFILES_KEY,
  listProfiles: flattenPages,
  updateProfile(data, change) {
    const pages = data.pages.map((page) => ({
      ...page,
      guests: page.guests.filter(
        ({ userId }) => change.fields !== null || userId !== change.userId,
      ),
    }));
    return mapPageItems({ ...data, pages }, (profile) => applyProfileChange(profile, change));
  },
  findNote(data, userId) {
    const profile = flattenPages(data).find((item) => item.userId === userId);
    return profile && { text: profile.note };
  },
  updateNote: (data, userId, { text }) =>
    mapPageItems(data, (item) => (item.userId === userId ? { ...item, note: text } : item)),
};

/** One page holds every attendee, so the whole list is available offline. */
const MET_PROFILE_PAGE_SIZE = NUMBER_RANGES.capacity.max;

export function createMetProfilesQueryOptions(api: ApiClient, eventId: string) {
  return infiniteQueryOptions({
    queryKey: [...MET_PROFILES_KEY, eventId],
    queryFn: ({ pageParam }) =>
      api.get('/events/{id}/met-profiles', {
        path: { id: eventId },
        query: { cursor: pageParam, limit: MET_PROFILE_PAGE_SIZE },
      }),
    ...PAGED_QUERY_OPTIONS,
  });
}

export function useMetProfilesQuery(eventId: string) {
  return useInfiniteQuery(createMetProfilesQueryOptions(useApi(), eventId));
}
