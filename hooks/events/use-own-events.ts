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

export const OWN_EVENTS_KEY = [...queryKeyPrefixes.events, 'own'];

export const ownEventRecords: QueryRecords<PagedData<Event>> = {
  queryKey: OWN_EVENTS_KEY,
  listEvents: flattenPages,
  mapEvents: mapPageItems,
};

/** The events that the user joined or hosts: future ones first, then past ones. */
export function useOwnEventsQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: OWN_EVENTS_KEY,
    queryFn: ({ pageParam }) => api.get('/me/events', { query: { cursor: pageParam } }),
    ...PAGED_QUERY_OPTIONS,
  });
}
