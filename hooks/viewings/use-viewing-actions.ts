import { useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateChangedQueries } from '@/hooks/app/query-cache';
import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useApi } from '@/hooks/app/use-session';
import { useShowErrorToast } from '@/hooks/app/use-show-toast';
import type { ViewingAction } from '@/server/src/shared/viewings';
import type { ViewingInput } from '@/types/api.generated';

/** Each change is a message in the conversation, and a refusal means that one is missing. */
function useRefetchMessages(userId: string) {
  const queryClient = useQueryClient();
  return () => invalidateChangedQueries(queryClient, [...queryKeyPrefixes.messages, userId]);
}

export function useSuggestViewing(userId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (body: ViewingInput) =>
      api.post('/conversations/{userId}/viewings', { path: { userId }, body }),
    onSettled: useRefetchMessages(userId),
  });
}

export function useChangeViewingState(userId: string, viewingId: string) {
  const api = useApi();
  const { playHaptic } = useAdapters();
  const showErrorToast = useShowErrorToast();
  return useMutation({
    mutationFn: (state: Exclude<ViewingAction, 'suggested'>) =>
      api.patch('/viewings/{id}', { path: { id: viewingId }, body: { state } }),
    onSuccess({ state }) {
      if (state === 'accepted') playHaptic('success');
    },
    onError: (error) => showErrorToast(error),
    onSettled: useRefetchMessages(userId),
  });
}
