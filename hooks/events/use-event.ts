import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount, useIsHost } from '@/hooks/account/use-account';
import { createEventQueryKey } from '@/hooks/app/query-keys';
import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useApi } from '@/hooks/app/use-session';
import { cacheSavedEvent, getEventKey } from '@/hooks/events/event-cache';
import { isResourceUnavailable } from '@/services/api/ApiErrors';
import type { QueryRecords } from '@/services/api/RecordCache';
import type { Event, EventChanges } from '@/types/api.generated';

export const eventDetailRecords: QueryRecords<Event> = {
  queryKey: createEventQueryKey({ resource: 'event' }),
  listEvents: (event) => [event],
  mapEvents: (event, transform) => transform(event),
};

/** Starts from the copy in any cached list, so the event opens at once and offline. */
export function useEventQuery(eventId: string) {
  const api = useApi();
  const recordCache = useRecordCache();

  return useQuery({
    queryKey: getEventKey(eventId),
    queryFn: () =>
      api.get('/events/{id}', { path: { id: eventId } }).catch((error: unknown) => {
        if (isResourceUnavailable(error)) recordCache.updateEvent(eventId, () => undefined);
        throw error;
      }),
    initialData: () => recordCache.findEvent(eventId)?.record,
    initialDataUpdatedAt: () => recordCache.findEvent(eventId)?.updatedAt,
    refetchOnMount: 'always',
  });
}

export function useUpdateEvent(eventId: string) {
  const api = useApi();
  const recordCache = useRecordCache();

  return useMutation({
    mutationFn: (changes: EventChanges) =>
      api.patch('/events/{id}', { path: { id: eventId }, body: changes }),
    onSuccess: (event) => cacheSavedEvent(recordCache, event),
  });
}

export function useIsEventHost(event: Pick<Event, 'hostId'> | undefined): boolean {
  const account = useAccount();
  return useIsHost() && event?.hostId === account.id;
}
