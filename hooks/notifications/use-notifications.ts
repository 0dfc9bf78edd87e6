import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { invalidateChangedQueries } from '@/hooks/app/query-cache';
import { mapPageItems, PAGED_QUERY_OPTIONS, type PagedData } from '@/hooks/app/query-options';
import { useApi, useSession } from '@/hooks/app/use-session';
import { applyProfileChange, type QueryRecords } from '@/services/api/RecordCache';
import type { NotificationRecord } from '@/types/api.generated';

export const NOTIFICATIONS_KEY = ['notifications'];

export const notificationRecords: QueryRecords<PagedData<NotificationRecord>> = {
  queryKey: NOTIFICATIONS_KEY,
  updateProfile: (data, change) =>
    mapPageItems(data, (notification) => {
      if (!notification.profile) return notification;
      const profile = applyProfileChange(notification.profile, change);
      return profile && { ...notification, profile };
    }),
};

export function useNotificationsQuery() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: NOTIFICATIONS_KEY,
    queryFn: ({ pageParam }) => api.get('/notifications', { query: { cursor: pageParam } }),
    ...PAGED_QUERY_OPTIONS,
  });
}

export function useUnreadCount(): number {
  return useNotificationsQuery().data?.pages[0]?.unreadCount ?? 0;
}

export function useMarkNotificationsRead() {
  const { createBackgroundApi } = useSession();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (notificationIds: string[]) =>
      createBackgroundApi().post('/notifications/read', { body: { notificationIds } }),
    onSuccess: () => invalidateChangedQueries(queryClient, NOTIFICATIONS_KEY),
  });
}
