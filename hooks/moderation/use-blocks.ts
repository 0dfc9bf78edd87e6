import {
  type InfiniteData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import { invalidateRelationships, removeCachedProfile } from '@/hooks/profiles/profile-cache';
import { queryKeys } from '@/hooks/query-keys';
import { PAGED_QUERY_OPTIONS } from '@/hooks/query-options';
import type { Page } from '@/services/api/ApiTypes';
import type { ProfileSummary } from '@/services/api/generated/ApiSchema';

export function useBlockedProfilesQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.blockedProfiles,
    queryFn: ({ pageParam }) => api.get('/blocks', { query: { cursor: pageParam } }),
    ...PAGED_QUERY_OPTIONS,
  });
}

export function useBlockUser(targetId: string, onBlocked: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.post('/blocks', { body: { targetId } }),
    onSuccess() {
      onBlocked();
      removeCachedProfile(queryClient, targetId);
      invalidateRelationships(queryClient);
      void queryClient.invalidateQueries({ queryKey: queryKeys.blockedProfiles });
    },
  });
}

export function useUnblockUser(userId: string, onUnblocked: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();

  function omitUser(page: Page<ProfileSummary>): Page<ProfileSummary> {
    return { ...page, items: page.items.filter((profile) => profile.userId !== userId) };
  }

  return useMutation({
    mutationFn: () => api.delete('/blocks/{userId}', { path: { userId } }),
    onSuccess() {
      onUnblocked();
      queryClient.setQueryData<InfiniteData<Page<ProfileSummary>>>(
        queryKeys.blockedProfiles,
        (data) => data && { ...data, pages: data.pages.map(omitUser) },
      );
      invalidateRelationships(queryClient);
      void queryClient.invalidateQueries({ queryKey: queryKeys.blockedProfiles });
    },
  });
}
