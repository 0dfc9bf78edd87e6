import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { flattenPages } from '@/hooks/app/query-options';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useStableRows } from '@/hooks/app/use-stable-rows';
import {
  useMarkNotificationsRead,
  useNotificationsQuery,
} from '@/hooks/notifications/use-notifications';
import { MAX_PAGE_SIZE } from '@/server/src/shared/limits';

type NotificationsQuery = ReturnType<typeof useNotificationsQuery>;

function listUnreadIds(data: NotificationsQuery['data']): string[] {
  return flattenPages(data)
    .filter(({ read }) => !read)
    .map(({ id }) => id);
}

/** Marks every notification read while the screen is visible, loading the pages that hold any. */
function useReadMarking(query: NotificationsQuery, isEveryItemShown: boolean): void {
  const { data, isFetching, isError, hasNextPage, fetchNextPage } = query;
  const { mutate: markRead } = useMarkNotificationsRead();
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );
  const isVisible = useIsFocused() && isInForeground;
  const isOffline = useIsOffline();
  const isEnabled = isVisible && isEveryItemShown && !isOffline && !isFetching && !isError;

  useEffect(() => {
    if (!isEnabled) return;
    const unreadIds = listUnreadIds(data);
    if (unreadIds.length > 0) markRead(unreadIds.slice(0, MAX_PAGE_SIZE));
    else if (hasNextPage && data?.pages[0]?.unreadCount) void fetchNextPage();
  }, [isEnabled, data, hasNextPage, fetchNextPage, markRead]);
}

/** A notification that was unread at any time since the screen opened stays in newRows. */
export function useNotificationSections() {
  const query = useNotificationsQuery();
  const [newIds, setNewIds] = useState<ReadonlySet<string>>(new Set());
  const { rows, ...order } = useStableRows({
    items: flattenPages(query.data),
    getKey: (notification) => notification.id,
    isFetching: query.isFetching,
  });
  useReadMarking(query, order.deferredItems.length === 0);

  const unreadIds = listUnreadIds(query.data);
  if (unreadIds.some((id) => !newIds.has(id))) setNewIds(new Set([...newIds, ...unreadIds]));

  return {
    query,
    newRows: rows.filter(({ key }) => newIds.has(key)),
    earlierRows: rows.filter(({ key }) => !newIds.has(key)),
    ...order,
  };
}
