import type { QueryClient } from '@tanstack/react-query';

import { createEventQueryKey, queryKeyPrefixes } from '@/hooks/app/query-keys';
import type { RecordCache } from '@/services/api/RecordCache';
import type { Event } from '@/types/api.generated';

export function getEventKey(eventId: string) {
  return createEventQueryKey({ eventId, resource: 'event' });
}

export function invalidateEvents(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: queryKeyPrefixes.events });
}

/** Caches the event that a write returned, and refetches the lists that may now hold it. */
export function cacheSavedEvent(recordCache: RecordCache, event: Event): void {
  recordCache.updateEvent(event.id, () => event);
  recordCache.queryClient.setQueryData(getEventKey(event.id), event);
  invalidateEvents(recordCache.queryClient);
}
