import { useInfiniteQuery } from '@tanstack/react-query';

import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import {
  flattenPages,
  mapPageItems,
  PAGED_QUERY_OPTIONS,
  type PagedData,
} from '@/hooks/app/query-options';
import { useApi } from '@/hooks/app/use-session';
import { MAX_DRAFT_COUNT } from '@/server/src/shared/event-limits';
import { DEFAULT_PAGE_SIZE } from '@/server/src/shared/limits';
import type { QueryRecords } from '@/services/api/RecordCache';
import type { Event } from '@/types/api.generated';

// The overlap warning reads the first page, which must reach past a host's drafts.
const PAGE_SIZE = DEFAULT_PAGE_SIZE + MAX_DRAFT_COUNT;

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
    queryFn: ({ pageParam }) =>
      api.get('/me/events', { query: { cursor: pageParam, limit: PAGE_SIZE } }),
    ...PAGED_QUERY_OPTIONS,
    // Without a connection, this list is the way to a live event.
    meta: { persistence: 'required' },
  });
}
