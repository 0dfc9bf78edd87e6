import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePendingChanges } from '@/hooks/app/use-pending-changes';
import { useApi } from '@/hooks/app/use-session';
import { useShowErrorToast } from '@/hooks/app/use-show-toast';
import { cacheWriteResult } from '@/hooks/query-cache';
import { queryKeys } from '@/hooks/query-keys';
import type { NotificationSettings } from '@/services/api/generated/ApiSchema';

type SettingChanges = Partial<NotificationSettings>;

export function useNotificationSettingsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.notificationSettings,
    queryFn: () => api.get('/me/notification-settings'),
  });
}

export function useUpdateNotificationSettings() {
  const api = useApi();
  const queryClient = useQueryClient();
  const showErrorToast = useShowErrorToast();
  return useMutation({
    mutationKey: queryKeys.notificationSettings,
    // Mutations in one scope run in order, so the last tap wins.
    scope: { id: 'notification-settings' },
    mutationFn: (changes: SettingChanges) =>
      api.put('/me/notification-settings', { body: changes }),
    onSuccess: (settings) =>
      cacheWriteResult(queryClient, queryKeys.notificationSettings, settings),
    onError: showErrorToast,
  });
}

/** The changes that the server has not confirmed yet. */
export function usePendingSettingChanges(): SettingChanges {
  return Object.assign({}, ...usePendingChanges<SettingChanges>(queryKeys.notificationSettings));
}
