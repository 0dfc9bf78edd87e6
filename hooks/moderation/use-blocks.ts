import {
  type InfiniteData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import { PAGED_QUERY_OPTIONS } from '@/hooks/app/query-options';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useApi } from '@/hooks/app/use-session';
import { useWriteQueue } from '@/hooks/app/use-write-queue';
import { discardQueuedPicks } from '@/hooks/picks/pick-write';
import { invalidateRelationships, removeCachedProfile } from '@/hooks/profiles/profile-cache';
import type { Page } from '@/services/api/ApiTypes';
import type { BlockedProfile } from '@/types/api.generated';

const BLOCKED_PROFILES_KEY = ['blocks'];

export function useBlockedProfilesQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: BLOCKED_PROFILES_KEY,
    queryFn: ({ pageParam }) => api.get('/blocks', { query: { cursor: pageParam } }),
    ...PAGED_QUERY_OPTIONS,
  });
}

export function useBlockUser(targetId: string, onBlocked: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const recordCache = useRecordCache();
  const writeQueue = useWriteQueue();
  const { pushGateway } = useAdapters();
  return useMutation({
    mutationFn: () => api.post('/blocks', { body: { targetId } }),
    onSuccess() {
      onBlocked();
      discardQueuedPicks(writeQueue, targetId);
      void pushGateway.dismissUserAlerts(targetId);
      removeCachedProfile(recordCache, targetId);
      invalidateRelationships(queryClient);
      void queryClient.invalidateQueries({ queryKey: BLOCKED_PROFILES_KEY });
    },
  });
}

export function useUnblockUser(userId: string, onUnblocked: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();

  function omitUser(page: Page<BlockedProfile>): Page<BlockedProfile> {
    return { ...page, items: page.items.filter((profile) => profile.userId !== userId) };
  }

  return useMutation({
    mutationFn: () => api.delete('/blocks/{userId}', { path: { userId } }),
    onSuccess() {
      onUnblocked();
      queryClient.setQueryData<InfiniteData<Page<BlockedProfile>>>(
        BLOCKED_PROFILES_KEY,
        (data) => data && { ...data, pages: data.pages.map(omitUser) },
      );
      invalidateRelationships(queryClient);
      void queryClient.invalidateQueries({ queryKey: queryKeyPrefixes.rankedProfiles });
      void queryClient.invalidateQueries({ queryKey: BLOCKED_PROFILES_KEY });
    },
  });
}
