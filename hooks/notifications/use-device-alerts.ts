import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useApi, useSession } from '@/hooks/app/use-session';
import { useOwnEventsQuery } from '@/hooks/events/use-own-events';
import { getNotificationRoute } from '@/hooks/notifications/notification-routes';
import { useNotificationSettingsQuery } from '@/hooks/notifications/use-notification-settings';
import { useMarkNotificationsRead, useUnreadCount } from '@/hooks/notifications/use-notifications';
import { usePushPermission } from '@/hooks/notifications/use-push-permission';
import { flattenPages } from '@/hooks/query-options';
import { selectReminderEvents } from '@/services/notifications/AlertRules';

/** Sends the push token to the server once the permission is granted. It never shows the prompt. */
export function usePushTokenRegistration(): void {
  const { pushGateway } = useAdapters();
  const api = useApi();
  const isGranted = usePushPermission() === 'granted';
  const isOffline = useIsOffline();
  const { mutate: registerToken, isSuccess: isRegistered } = useMutation({
    async mutationFn() {
      const pushToken = await pushGateway.register();
      if (pushToken) await api.put('/me/push-token', { body: { pushToken } });
    },
  });

  useEffect(() => {
    if (isGranted && !isOffline && !isRegistered) registerToken();
  }, [isGranted, isOffline, isRegistered, registerToken]);
}

export function useEventReminders(): void {
  const { pushGateway } = useAdapters();
  const { session } = useSession();
  const permission = usePushPermission();
  const { data: settings } = useNotificationSettingsQuery();
  const { data, dataUpdatedAt } = useOwnEventsQuery();
  const [cacheUpdatedAt] = useState(dataUpdatedAt);
  // The restored cache can list an event whose reminder the background task has since cancelled.
  const eventPages = dataUpdatedAt === cacheUpdatedAt ? undefined : data;

  useEffect(() => {
    if (!session || !eventPages || !settings) return;
    const events = selectReminderEvents(flattenPages(eventPages), settings);
    void pushGateway.scheduleReminders(session, events);
  }, [pushGateway, session, permission, eventPages, settings]);
}

export function useAppBadge(): void {
  const { pushGateway } = useAdapters();
  const unreadCount = useUnreadCount();
  useEffect(() => {
    if (unreadCount !== undefined) void pushGateway.setBadgeCount(unreadCount);
  }, [pushGateway, unreadCount]);
}

export function useAlertNavigation(): void {
  const { pushGateway } = useAdapters();
  const router = useRouter();
  const { mutate: markRead } = useMarkNotificationsRead();
  useEffect(
    () =>
      pushGateway.onOpen((target) => {
        router.push(getNotificationRoute(target));
        if (target.id) markRead([target.id]);
      }),
    [pushGateway, router, markRead],
  );
}

/** Runs whenever no user is signed in, which also covers a sign-out that a crash interrupted. */
export function useSignedOutCleanup(): void {
  const { pushGateway } = useAdapters();
  const { session } = useSession();
  useEffect(() => {
    if (!session) void pushGateway.clearUserState();
  }, [pushGateway, session]);
}
