import {
  type QueryClient,
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useApi } from '@/hooks/app/use-session';
import { useShowErrorToast } from '@/hooks/app/use-show-toast';
import type { FollowTarget } from '@/hooks/connections/connection-cache';
import { useRequestPushPermission } from '@/hooks/notifications/use-push-permission';
import {
  findCachedProfile,
  invalidateRelationships,
  redactCachedProfile,
  removeCachedProfile,
  setCachedFollowState,
} from '@/hooks/profiles/profile-cache';
import { queryKeys } from '@/hooks/query-keys';
import { isResourceUnavailable } from '@/services/api/ApiErrors';
import type { FollowState } from '@/services/api/generated/ApiSchema';
import { applyFollowing } from '@/utils/follow-state';

const FOLLOW_MUTATION_KEY = 'follow';

type FollowChange = {
  optimisticTarget: FollowTarget;
  /** The state that the server last confirmed. All queued changes to one user share this object. */
  checkpoint: { target: FollowTarget };
};

function listPendingChanges(queryClient: QueryClient, userId: string): FollowChange[] {
  return queryClient
    .getMutationCache()
    .findAll({ mutationKey: [FOLLOW_MUTATION_KEY, userId], status: 'pending' })
    .map((mutation) => mutation.state.variables as FollowChange);
}

function confirmChange({ checkpoint }: FollowChange, followState: FollowState): void {
  checkpoint.target = { ...checkpoint.target, ...followState };
}

export function useHasPendingFollows(): boolean {
  return useIsMutating({ mutationKey: [FOLLOW_MUTATION_KEY] }) > 0;
}

/** Returns a function that follows or unfollows target, and updates the cache optimistically. */
export function useToggleFollow(target: FollowTarget, sourceEventId?: string): () => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const { playHaptic } = useAdapters();
  const showErrorToast = useShowErrorToast();
  const requestPushPermission = useRequestPushPermission();
  const { userId } = target;

  /** Only the server knows which fields were mutual-only, so a failed request drops them all. */
  async function revokeMutualFields() {
    const fields = await api.get('/profiles/{userId}', { path: { userId } }).catch(() => ({}));
    redactCachedProfile(queryClient, userId, fields);
  }

  const { mutate } = useMutation({
    mutationKey: [FOLLOW_MUTATION_KEY, userId],
    // Mutations of one scope run in sequence, so the server receives repeated presses in order.
    scope: { id: `${FOLLOW_MUTATION_KEY}:${userId}` },
    mutationFn: ({ optimisticTarget }: FollowChange) =>
      optimisticTarget.isFollowing
        ? api.post('/follows', { body: { followeeId: userId, sourceEventId } })
        : api.delete('/follows/{userId}', { path: { userId } }),
    onSuccess: (followState, change) => confirmChange(change, followState),
    onSettled(followState, error, { optimisticTarget, checkpoint }) {
      // A mutation is still pending during its own onSettled.
      const isSuperseded = listPendingChanges(queryClient, userId).length > 1;
      if (isSuperseded) return;

      setCachedFollowState(queryClient, optimisticTarget, checkpoint.target);
      if (isResourceUnavailable(error)) removeCachedProfile(queryClient, userId);
      invalidateRelationships(queryClient);

      if (!followState) return showErrorToast(error);
      if (followState.isFollowing) requestPushPermission();
      if (followState.isMutual) playHaptic('success');
      else if (optimisticTarget.isFollower) void revokeMutualFields();
    },
  });

  return () => {
    const currentTarget = { ...findCachedProfile(queryClient, userId)?.record, ...target };
    const optimisticTarget = applyFollowing(currentTarget, !target.isFollowing);
    const [pendingChange] = listPendingChanges(queryClient, userId);

    // A refetch that is already running would overwrite the optimistic state.
    void queryClient.cancelQueries({
      queryKey: queryKeys.profiles,
      predicate: (query) => query.state.data !== undefined,
    });
    mutate({
      optimisticTarget,
      checkpoint: pendingChange?.checkpoint ?? { target: currentTarget },
    });
    setCachedFollowState(queryClient, currentTarget, optimisticTarget);
  };
}
