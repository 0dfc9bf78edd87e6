import { and, count, desc, eq, getTableColumns, inArray, isNull, lt, or, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { users } from '../../database/schema/accounts';
import { notifications } from '../../database/schema/notifications';
import { mapPage, type Page, type PageRequest, selectPage } from '../../lib/pagination';
import { IS_ACTIVE_USER } from '../accounts/users';
import type { AppContext } from '../app-context';
import { createNotificationMapper, type NotificationView } from './notification-view';

const IS_ACTOR = eq(users.id, notifications.actorId);
// A notification about a deleted or banned user is hidden at once, ahead of the purge.
const IS_VISIBLE = and(
  eq(notifications.userId, sql.placeholder('userId')),
  or(isNull(notifications.actorId), IS_ACTIVE_USER),
);

const selectLatest = definePreparedQuery((database) =>
  database
    .select(getTableColumns(notifications))
    .from(notifications)
    .leftJoin(users, IS_ACTOR)
    .where(and(IS_VISIBLE, lt(notifications.sequence, sql.placeholder('beforeSequence'))))
    .orderBy(desc(notifications.sequence))
    .limit(sql.placeholder('rowCount')),
);

const selectUnreadCount = definePreparedQuery((database) =>
  database
    .select({ value: count() })
    .from(notifications)
    .leftJoin(users, IS_ACTOR)
    .where(and(IS_VISIBLE, eq(notifications.read, false))),
);

export function countUnreadNotifications({ database }: AppContext, userId: string): number {
  return selectUnreadCount(database).get({ userId })?.value ?? 0;
}

export function listNotifications(
  context: AppContext,
  userId: string,
  request: PageRequest,
): Page<NotificationView> & { unreadCount: number } {
  const rows = selectLatest(context.database).all({
    userId,
    beforeSequence: request.cursor ? -request.cursor.sortValue : Number.MAX_SAFE_INTEGER,
    rowCount: request.limit + 1,
  });
  const page = selectPage(rows, request, (row) => ({ sortValue: -row.sequence, id: row.id }));
  return {
    ...mapPage(page, createNotificationMapper(context, userId)),
    unreadCount: countUnreadNotifications(context, userId),
  };
}

export function markNotificationsRead(
  { database }: AppContext,
  userId: string,
  notificationIds: string[],
): void {
  database
    .update(notifications)
    .set({ read: true })
    .where(and(eq(notifications.userId, userId), inArray(notifications.id, notificationIds)))
    .run();
}
