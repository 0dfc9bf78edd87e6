import type { QueryClient } from '@tanstack/react-query';

import { findCachedRecord, updateCachedRecords } from '@/hooks/query-cache';
import { queryKeys } from '@/hooks/query-keys';
import type { Event } from '@/services/api/generated/ApiSchema';
import type { JsonRecord } from '@/utils/json-records';

/** The event summaries in profiles and notifications have no hostId, so never match. */
function isEventRecord(record: JsonRecord, eventId: string): record is Event {
  return record.id === eventId && 'hostId' in record;
}

export function findCachedEvent(queryClient: QueryClient, eventId: string) {
  return findCachedRecord(queryClient, (record) => isEventRecord(record, eventId));
}

/** Updates every cached copy of the event, or removes it if transform returns undefined. */
export function updateCachedEvent(
  queryClient: QueryClient,
  eventId: string,
  transform: (event: Event) => Event | undefined,
): void {
  updateCachedRecords(queryClient, (record) =>
    isEventRecord(record, eventId) ? transform(record) : record,
  );
}

export function invalidateEvents(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.events });
}

/** Caches the event that a write returned, and refetches the lists that may now hold it. */
export function cacheSavedEvent(queryClient: QueryClient, event: Event): void {
  updateCachedEvent(queryClient, event.id, () => event);
  queryClient.setQueryData(queryKeys.event(event.id), event);
  invalidateEvents(queryClient);
}
