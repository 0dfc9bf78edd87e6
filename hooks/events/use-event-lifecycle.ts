import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useApi } from '@/hooks/app/use-session';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { cacheSavedEvent } from '@/hooks/events/event-cache';
import { OWN_EVENTS_KEY } from '@/hooks/events/use-own-events';

export function usePublishEvent() {
  const api = useApi();
  const recordCache = useRecordCache();
  const { playHaptic } = useAdapters();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: (eventId: string) => api.post('/events/{id}/publish', { path: { id: eventId } }),
    onSuccess(event) {
      cacheSavedEvent(recordCache, event);
      playHaptic('success');
      showToast('Published. We’re telling people nearby.');
    },
  });
}

export function useCancelEvent(eventId: string) {
  const api = useApi();
  const recordCache = useRecordCache();

  return useMutation({
    mutationFn: () => api.post('/events/{id}/cancel', { path: { id: eventId } }),
    onSuccess: (event) => cacheSavedEvent(recordCache, event),
  });
}

/** onDeleted also runs if the caller has unmounted, as it does when a refetch returns 404 first. */
export function useDeleteDraft(eventId: string, onDeleted: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: () => api.delete('/events/{id}', { path: { id: eventId } }),
    // Refetching the draft itself would show a 404 while its screen closes.
    async onSuccess() {
      await queryClient.invalidateQueries({ queryKey: OWN_EVENTS_KEY });
      showToast('Draft deleted.', 'trash');
      onDeleted();
    },
  });
}
