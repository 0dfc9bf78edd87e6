import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createUserIdColumn, users } from './accounts';

export const follows = sqliteTable(
  'follows',
  {
    followerId: createUserIdColumn(),
    followeeId: createUserIdColumn(),
    sourceEventId: text(),
    createdAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index('follows_followee').on(table.followeeId),
  ],
);

/** Outlives an unfollow, so that following again sends no notification. */
export const followHistory = sqliteTable(
  'follow_history',
  { followerId: createUserIdColumn(), followeeId: createUserIdColumn() },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index('follow_history_followee').on(table.followeeId),
  ],
);

export const blocks = sqliteTable(
  'blocks',
  {
    blockerId: createUserIdColumn(),
    targetId: createUserIdColumn(),
    createdAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.targetId] }),
    index('blocks_target').on(table.targetId),
  ],
);

export const notes = sqliteTable(
  'notes',
  {
    authorId: createUserIdColumn(),
    subjectId: createUserIdColumn(),
    text: text().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.authorId, table.subjectId] }),
    index('notes_subject').on(table.subjectId),
  ],
);

export const reports = sqliteTable(
  'reports',
  {
    id: text().primaryKey(),
    reporterId: text().references(() => users.id, { onDelete: 'set null' }),
    targetId: text().references(() => users.id, { onDelete: 'set null' }),
    /** Identifies the target of an open report after the account is purged. */
    targetEmailHmac: text().notNull(),
    reason: text().notNull(),
    createdAt: integer().notNull(),
    closedAt: integer(),
  },
  (table) => [
    index('reports_reporter').on(table.reporterId),
    index('reports_target').on(table.targetId),
  ],
);
