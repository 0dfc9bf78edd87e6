import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { TimeAndVenueField } from '../../shared/event-changes';
import { NOTIFICATION_TYPES } from '../../shared/notification-types';
import { createBooleanColumn, createUserIdColumn, users } from './accounts';

export const notifications = sqliteTable(
  'notifications',
  {
    userId: createUserIdColumn(),
    /** Counts up per user. A global counter would reveal other users' activity in cursors. */
    sequence: integer().notNull(),
    id: text().notNull(),
    type: text({ enum: NOTIFICATION_TYPES }).notNull(),
    refId: text().notNull(),
    /** Equals refId when that is a user id, and is null when refId is an event id. */
    actorId: text().references(() => users.id, { onDelete: 'cascade' }),
    /** Set for eventChanged only. Null in rows that release 1.0.0 wrote. */
    changedFields: text({ mode: 'json' }).$type<TimeAndVenueField[]>(),
    /** Set for viewingCancelled and viewingReminder. It outlasts the viewing's own row. */
    viewingTime: text({ mode: 'json' }).$type<{ startsAt: string; timeZone: string }>(),
    /** Set for hostMessage only. Not a foreign key: the notification outlasts the message. */
    hostMessageId: text(),
    read: createBooleanColumn(false),
    createdAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.sequence] }),
    index('notifications_created').on(table.createdAt),
    index('notifications_actor')
      .on(table.actorId)
      .where(sql`actor_id IS NOT NULL`),
  ],
);
