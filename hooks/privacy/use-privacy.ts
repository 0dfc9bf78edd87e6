import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { cacheWriteResult } from '@/hooks/app/query-cache';
import { usePendingChanges } from '@/hooks/app/use-pending-changes';
import { useApi } from '@/hooks/app/use-session';
import { useShowErrorToast } from '@/hooks/app/use-show-toast';
import type { Privacy, PrivacyInput } from '@/types/api.generated';

const PRIVACY_KEY = ['me', 'privacy'];

function applyPrivacyChanges(privacy: Privacy, changes: PrivacyInput): Privacy {
  const fieldVisibility = { ...privacy.fieldVisibility, ...changes.fieldVisibility };
  return { ...privacy, ...changes, fieldVisibility };
}

/** The saved settings with every pending change applied. */
export function usePrivacyQuery() {
  const api = useApi();
  const pendingChanges = usePendingChanges<PrivacyInput>(PRIVACY_KEY);
  return useQuery({
    queryKey: PRIVACY_KEY,
    queryFn: () => api.get('/me/privacy'),
    select: (privacy) => pendingChanges.reduce<Privacy>(applyPrivacyChanges, privacy),
  });
}

export function useUpdatePrivacy() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: PRIVACY_KEY,
    // Mutations that share a scope run one at a time, in order.
    scope: { id: 'privacy' },
    mutationFn: (changes: PrivacyInput) => api.put('/me/privacy', { body: changes }),
    onSuccess: (privacy) => cacheWriteResult(queryClient, PRIVACY_KEY, privacy),
    // The server may have saved a change whose response was lost.
    onError: () => void queryClient.invalidateQueries({ queryKey: PRIVACY_KEY }),
  });
}

/** Saves a change in the background, and shows a toast if it fails. */
export function useChangePrivacy(): (changes: PrivacyInput) => void {
  const { mutateAsync } = useUpdatePrivacy();
  const showErrorToast = useShowErrorToast();
  return (changes) => void mutateAsync(changes).catch(showErrorToast);
}
