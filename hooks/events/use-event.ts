import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccount, useIsHost } from '@/hooks/account/use-account';
import { useApi } from '@/hooks/app/use-session';
import { cacheSavedEvent, findCachedEvent, updateCachedEvent } from '@/hooks/events/event-cache';
import { queryKeys } from '@/hooks/query-keys';
import { isResourceUnavailable } from '@/services/api/ApiErrors';
import type { Event, EventChanges } from '@/services/api/generated/ApiSchema';

/** Starts from the copy in any cached list, so the event opens at once and offline. */
export function useEventQuery(eventId: string) {
  const api = useApi();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: queryKeys.event(eventId),
    queryFn: () =>
      api.get('/events/{id}', { path: { id: eventId } }).catch((error: unknown) => {
        if (isResourceUnavailable(error)) updateCachedEvent(queryClient, eventId, () => undefined);
        throw error;
      }),
    initialData: () => findCachedEvent(queryClient, eventId)?.record,
    initialDataUpdatedAt: () => findCachedEvent(queryClient, eventId)?.updatedAt,
    refetchOnMount: 'always',
  });
}

export function useUpdateEvent(eventId: string) {
  const api = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (changes: EventChanges) =>
      api.patch('/events/{id}', { path: { id: eventId }, body: changes }),
    onSuccess: (event) => cacheSavedEvent(queryClient, event),
  });
}

export function useIsEventHost(event: Pick<Event, 'hostId'>): boolean {
  const account = useAccount();
  return useIsHost() && event.hostId === account.id;
}
