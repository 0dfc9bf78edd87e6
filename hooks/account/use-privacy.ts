import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePendingChanges } from '@/hooks/app/use-pending-changes';
import { useApi } from '@/hooks/app/use-session';
import { useShowErrorToast } from '@/hooks/app/use-show-toast';
import { cacheWriteResult } from '@/hooks/query-cache';
import { queryKeys } from '@/hooks/query-keys';
import type { Privacy, PrivacyInput } from '@/services/api/generated/ApiSchema';

function applyPrivacyChanges(privacy: Privacy, changes: PrivacyInput): Privacy {
  const fieldVisibility = { ...privacy.fieldVisibility, ...changes.fieldVisibility };
  return { ...privacy, ...changes, fieldVisibility };
}

/** The saved settings with every pending change applied. */
export function usePrivacyQuery() {
  const api = useApi();
  const pendingChanges = usePendingChanges<PrivacyInput>(queryKeys.privacy);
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
    onSuccess: (privacy) => cacheWriteResult(queryClient, queryKeys.privacy, privacy),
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
