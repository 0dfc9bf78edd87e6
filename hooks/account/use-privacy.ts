import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import { useShowErrorToast } from '@/hooks/app/use-show-toast';
import { queryKeys } from '@/hooks/query-keys';
import type { Privacy, PrivacyInput } from '@/services/api/generated/ApiSchema';

function applyPrivacyChanges(privacy: Privacy, changes: PrivacyInput): Privacy {
  const fieldVisibility = { ...privacy.fieldVisibility, ...changes.fieldVisibility };
  return { ...privacy, ...changes, fieldVisibility };
}

/**
 * The saved settings with every pending change applied. The cache holds only what the server
 * confirmed, so a failed change rolls back without undoing any other.
 */
export function usePrivacyQuery() {
  const api = useApi();
  const pendingChanges = useMutationState({
    filters: { mutationKey: queryKeys.privacy, status: 'pending' },
    select: (mutation) => mutation.state.variables as PrivacyInput,
  });
  return useQuery({
    queryKey: queryKeys.privacy,
    queryFn: () => api.get('/me/privacy'),
    select: (privacy) => pendingChanges.reduce<Privacy>(applyPrivacyChanges, privacy),
  });
}

export function useUpdatePrivacy() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: queryKeys.privacy,
    // Mutations that share a scope run one at a time, in order.
    scope: { id: 'privacy' },
    mutationFn: (changes: PrivacyInput) => api.put('/me/privacy', { body: changes }),
    async onSuccess(privacy) {
      // A read that started before this write would restore the old settings.
      await queryClient.cancelQueries({ queryKey: queryKeys.privacy });
      queryClient.setQueryData(queryKeys.privacy, privacy);
    },
    // The server may have saved a change whose response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.privacy }),
  });
}

/** Saves a change in the background, and shows a toast if it fails. */
export function useChangePrivacy(): (changes: PrivacyInput) => void {
  const { mutateAsync } = useUpdatePrivacy();
  const showErrorToast = useShowErrorToast();
  return (changes) => void mutateAsync(changes).catch(showErrorToast);
}
