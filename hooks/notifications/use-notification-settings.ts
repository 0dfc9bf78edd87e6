import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { cacheWriteResult } from '@/hooks/app/query-cache';
import { usePendingChanges } from '@/hooks/app/use-pending-changes';
import { useApi } from '@/hooks/app/use-session';
import { useShowErrorToast } from '@/hooks/app/use-show-toast';
import type { NotificationSettings } from '@/types/api.generated';

const NOTIFICATION_SETTINGS_KEY = ['me', 'notification-settings'];

type SettingChanges = Partial<NotificationSettings>;

export function useNotificationSettingsQuery() {
  const api = useApi();
  return useQuery({
    queryKey: NOTIFICATION_SETTINGS_KEY,
    queryFn: () => api.get('/me/notification-settings'),
  });
}

export function useUpdateNotificationSettings() {
  const api = useApi();
  const queryClient = useQueryClient();
  const showErrorToast = useShowErrorToast();
  return useMutation({
    mutationKey: NOTIFICATION_SETTINGS_KEY,
    // Mutations in one scope run in order, so the last tap wins.
    scope: { id: 'notification-settings' },
    mutationFn: (changes: SettingChanges) =>
      api.put('/me/notification-settings', { body: changes }),
    onSuccess: (settings) => cacheWriteResult(queryClient, NOTIFICATION_SETTINGS_KEY, settings),
    onError: showErrorToast,
  });
}

/** The changes that the server has not confirmed yet. */
export function usePendingSettingChanges(): SettingChanges {
  return Object.assign({}, ...usePendingChanges<SettingChanges>(NOTIFICATION_SETTINGS_KEY));
}
