import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createUserIdColumn } from './accounts';
import { createEventIdColumn } from './events';

export type FollowUpType = 'reminder' | 'recap' | 'mutual' | 'newFollower' | 'newEvent';

/** A cause of an optional mail that has not been queued yet. */
export const scheduledFollowUps = sqliteTable(
  'scheduled_follow_ups',
  {
    userId: createUserIdColumn(),
    type: text().$type<FollowUpType>().notNull(),
    /** A user id for mutual and newFollower, and otherwise an event id. */
    refId: text().notNull(),
    dueAt: integer().notNull(),
    expiresAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.refId] }),
    index('scheduled_follow_ups_due').on(table.dueAt),
  ],
);

/** When a mail of each type was last queued for a user. */
export const latestFollowUps = sqliteTable(
  'latest_follow_ups',
  {
    userId: createUserIdColumn(),
    type: text().$type<FollowUpType>().notNull(),
    queuedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.type] })],
);

export const sentRecaps = sqliteTable(
  'sent_recaps',
  { userId: createUserIdColumn(), eventId: createEventIdColumn() },
  (table) => [
    primaryKey({ columns: [table.userId, table.eventId] }),
    index('sent_recaps_event').on(table.eventId),
  ],
);
