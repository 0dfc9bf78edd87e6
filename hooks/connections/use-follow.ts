import {
  type QueryClient,
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useApi } from '@/hooks/app/use-session';
import { useShowErrorToast } from '@/hooks/app/use-show-toast';
import { useWriteQueue } from '@/hooks/app/use-write-queue';
import { useRequestPushPermission } from '@/hooks/notifications/use-push-permission';
import { discardQueuedPicks } from '@/hooks/picks/pick-write';
import {
  invalidateRelationships,
  redactCachedProfile,
  removeCachedProfile,
  setCachedFollowState,
} from '@/hooks/profiles/profile-cache';
import { isResourceUnavailable } from '@/services/api/ApiErrors';
import type { FollowTarget } from '@/services/api/RecordCache';
import { applyFollowing } from '@/utils/connections/follow-state';

const FOLLOW_MUTATION_KEY = 'follow';

type FollowChange = { previousTarget: FollowTarget; optimisticTarget: FollowTarget };

export function useHasPendingFollows(): boolean {
  return useIsMutating({ mutationKey: [FOLLOW_MUTATION_KEY] }) > 0;
}

export function isFollowPending(queryClient: QueryClient, userId: string): boolean {
  return queryClient.isMutating({ mutationKey: [FOLLOW_MUTATION_KEY, userId] }) > 0;
}

export function useIsFollowPending(userId: string): boolean {
  return useIsMutating({ mutationKey: [FOLLOW_MUTATION_KEY, userId] }) > 0;
}

/** Returns a function that follows or unfollows target, and updates the cache optimistically. */
export function useToggleFollow(target: FollowTarget, sourceEventId?: string): () => void {
  const api = useApi();
  const queryClient = useQueryClient();
  const recordCache = useRecordCache();
  const writeQueue = useWriteQueue();
  const { playHaptic } = useAdapters();
  const showErrorToast = useShowErrorToast();
  const requestPushPermission = useRequestPushPermission();
  const { userId } = target;

  /** Only the server knows which fields were mutual-only, so a failed request drops them all. */
  async function revokeMutualFields() {
    const fields = await api.get('/profiles/{userId}', { path: { userId } }).catch(() => ({}));
    redactCachedProfile(recordCache, userId, fields);
  }

  const { mutate } = useMutation({
    mutationKey: [FOLLOW_MUTATION_KEY, userId],
    mutationFn: ({ optimisticTarget }: FollowChange) =>
      optimisticTarget.isFollowing
        ? api.post('/follows', { body: { followeeId: userId, sourceEventId } })
        : api.delete('/follows/{userId}', { path: { userId } }),
    onSuccess(followState, { optimisticTarget }) {
      setCachedFollowState(recordCache, optimisticTarget, { ...optimisticTarget, ...followState });
      if (followState.isFollowing) requestPushPermission();
      else discardQueuedPicks(writeQueue, userId);
      if (followState.isMutual) playHaptic('success');
      else if (optimisticTarget.isFollower) void revokeMutualFields();
    },
    onError(error, { previousTarget, optimisticTarget }) {
      setCachedFollowState(recordCache, optimisticTarget, previousTarget);
      if (isResourceUnavailable(error)) removeCachedProfile(recordCache, userId);
      showErrorToast(error);
    },
    onSettled: () => invalidateRelationships(queryClient),
  });

  return () => {
    // With one request at a time for each user, previousTarget is always the confirmed state.
    if (isFollowPending(queryClient, userId)) return;
    const previousTarget = { ...recordCache.findProfile(userId)?.record, ...target };
    const optimisticTarget = applyFollowing(previousTarget, !target.isFollowing);
    // A refetch that is already running would overwrite the optimistic state.
    void queryClient.cancelQueries({
      queryKey: queryKeyPrefixes.profiles,
      predicate: (query) => query.state.data !== undefined,
    });
    mutate({ previousTarget, optimisticTarget });
    setCachedFollowState(recordCache, previousTarget, optimisticTarget);
  };
}
