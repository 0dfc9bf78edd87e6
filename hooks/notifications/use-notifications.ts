import {
  type InfiniteData,
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import { queryKeys } from '@/hooks/query-keys';
import { PAGED_QUERY_OPTIONS } from '@/hooks/query-options';
import type { NotificationPage } from '@/services/api/generated/ApiSchema';

export function useNotificationsQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: queryKeys.notifications,
    queryFn: ({ pageParam }) => api.get('/notifications', { query: { cursor: pageParam } }),
    ...PAGED_QUERY_OPTIONS,
  });
}

/** Returns undefined until the notifications have loaded. */
export function useUnreadCount(): number | undefined {
  return useNotificationsQuery().data?.pages[0]?.unreadCount;
}

export function useMarkNotificationsRead() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (notificationIds: string[]) =>
      api.post('/notifications/read', { body: { notificationIds } }),
    onSuccess({ unreadCount }, notificationIds) {
      const markPageRead = (page: NotificationPage): NotificationPage => ({
        ...page,
        unreadCount,
        items: page.items.map((item) =>
          notificationIds.includes(item.id) ? { ...item, read: true } : item,
        ),
      });
      queryClient.setQueryData<InfiniteData<NotificationPage>>(
        queryKeys.notifications,
        (data) => data && { ...data, pages: data.pages.map(markPageRead) },
      );
    },
  });
}
