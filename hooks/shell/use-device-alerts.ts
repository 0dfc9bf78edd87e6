import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { flattenPages } from '@/hooks/app/query-options';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useSession } from '@/hooks/app/use-session';
import { useOwnEventsQuery } from '@/hooks/events/use-own-events';
import { useNotificationSettingsQuery } from '@/hooks/notifications/use-notification-settings';
import {
  useMarkNotificationsRead,
  useNotificationsQuery,
} from '@/hooks/notifications/use-notifications';
import { useOpenNotification } from '@/hooks/notifications/use-open-notification';
import { usePushPermission } from '@/hooks/notifications/use-push-permission';
import { selectReminderEvents } from '@/services/notifications/AlertRules';

/** Ignores restored data, which can be older than what the background task has applied. */
function getFetchedData<Data>(
  query: Pick<UseQueryResult<Data>, 'data' | 'isSuccess' | 'isFetchedAfterMount'>,
): Data | undefined {
  return query.isSuccess && query.isFetchedAfterMount ? query.data : undefined;
}

/** Sends the push token to the server once the permission is granted. It never shows the prompt. */
export function usePushTokenRegistration(): void {
  const { pushGateway } = useAdapters();
  const { createBackgroundApi } = useSession();
  const isGranted = usePushPermission() === 'granted';
  const isOffline = useIsOffline();
  const { mutate: registerToken, isSuccess: isRegistered } = useMutation({
    async mutationFn() {
      const pushToken = await pushGateway.register();
      if (pushToken) await createBackgroundApi().put('/me/push-token', { body: { pushToken } });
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
  const settings = getFetchedData(useNotificationSettingsQuery());
  const eventPages = getFetchedData(useOwnEventsQuery());

  // permission is a dependency because the gateway schedules nothing until it is granted.
  useEffect(() => {
    if (!session || !eventPages || !settings) return;
    const events = selectReminderEvents(flattenPages(eventPages), settings);
    void pushGateway.scheduleReminders(session, events);
  }, [pushGateway, session, permission, eventPages, settings]);
}

export function useAppBadge(): void {
  const { pushGateway } = useAdapters();
  const unreadCount = getFetchedData(useNotificationsQuery())?.pages[0]?.unreadCount;
  useEffect(() => {
    if (unreadCount !== undefined) void pushGateway.setBadgeCount(unreadCount);
  }, [pushGateway, unreadCount]);
}

export function useAlertNavigation(): void {
  const { pushGateway } = useAdapters();
  const openNotification = useOpenNotification();
  const { mutate: markRead } = useMarkNotificationsRead();
  useEffect(
    () =>
      pushGateway.onOpen((target) => {
        openNotification(target);
        if (target.id) markRead([target.id]);
      }),
    [pushGateway, openNotification, markRead],
  );
}
