import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAccount } from '@/hooks/account/use-account';
import { useApi } from '@/hooks/app/use-session';
import { queryKeys } from '@/hooks/query-keys';
import type { Event, EventChanges } from '@/services/api/generated/ApiSchema';

export function useEventQuery(eventId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.event(eventId),
    queryFn: () => api.get('/events/{id}', { path: { id: eventId } }),
  });
}

/** Caches the event that a write returned, and refetches the lists that hold it. */
export function cacheSavedEvent(queryClient: QueryClient, event: Event): void {
  queryClient.setQueryData(queryKeys.event(event.id), event);
  void queryClient.invalidateQueries({ queryKey: queryKeys.events });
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
  return account.roles.includes('host') && event.hostId === account.id;
}
