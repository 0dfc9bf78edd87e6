import { useInfiniteQuery } from '@tanstack/react-query';

import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import {
  flattenPages,
  mapPageItems,
  PAGED_QUERY_OPTIONS,
  type PagedData,
} from '@/hooks/app/query-options';
import { useApi } from '@/hooks/app/use-session';
import type { QueryRecords } from '@/services/api/RecordCache';
import type { Event } from '@/types/api.generated';

export const NEARBY_EVENTS_KEY = [...queryKeyPrefixes.events, 'nearby'];

export const nearbyEventRecords: QueryRecords<PagedData<Event>> = {
  queryKey: NEARBY_EVENTS_KEY,
  listEvents: flattenPages,
  mapEvents: mapPageItems,
};

/** The upcoming and live events within the user's radius, by start time. */
export function useNearbyEventsQuery() {
  const api = useApi();

  return useInfiniteQuery({
    queryKey: NEARBY_EVENTS_KEY,
    queryFn: ({ pageParam }) => api.get('/events', { query: { cursor: pageParam } }),
    refetchOnMount: 'always',
    ...PAGED_QUERY_OPTIONS,
  });
}
