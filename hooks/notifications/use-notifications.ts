import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import { invalidateChangedQueries } from '@/hooks/query-cache';
import { queryKeys } from '@/hooks/query-keys';
import { PAGED_QUERY_OPTIONS } from '@/hooks/query-options';

export function useNotificationsQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.notifications,
    queryFn: ({ pageParam }) => api.get('/notifications', { query: { cursor: pageParam } }),
    ...PAGED_QUERY_OPTIONS,
  });
}

export function useUnreadCount(): number {
  return useNotificationsQuery().data?.pages[0]?.unreadCount ?? 0;
}

export function useMarkNotificationsRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (notificationIds: string[]) =>
      api.post('/notifications/read', { body: { notificationIds } }),
    onSuccess: () => invalidateChangedQueries(queryClient, queryKeys.notifications),
  });
}
