import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createUserIdColumn, users } from './accounts';
import { createEventIdColumn } from './events';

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
  {
    followerId: createUserIdColumn(),
    followeeId: createUserIdColumn(),
    /** True on both rows of a pair from its first mutual follow on. */
    hasBeenMutual: integer({ mode: 'boolean' }).notNull().default(false),
    /** Also set by a block. A queued pick or a restored follow that predates it is discarded. */
    unfollowedAt: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.followerId, table.followeeId] }),
    index('follow_history_followee').on(table.followeeId),
  ],
);

/** One attendee's private "Talk again" choice of another. */
export const picks = sqliteTable(
  'picks',
  {
    eventId: createEventIdColumn(),
    pickerId: createUserIdColumn(),
    targetId: createUserIdColumn(),
    createdAt: integer().notNull(),
    /** Null while pending. A matched row outlives the follow, so that a pair matches once. */
    matchedAt: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.pickerId, table.targetId] }),
    index('picks_picker').on(table.pickerId),
    index('picks_target').on(table.targetId),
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

/**
 * Blocks whose targetId has no users row, because it was purged or never existed. The blocker sees
 * them as any other block, so that the block list does not reveal why a profile is unavailable.
 */
export const orphanedBlocks = sqliteTable(
  'orphaned_blocks',
  {
    blockerId: createUserIdColumn(),
    targetId: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.blockerId, table.targetId] })],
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

export type ReportedMessage = { sender: 'reporter' | 'target'; text: string; createdAt: number };

export const reports = sqliteTable(
  'reports',
  {
    id: text().primaryKey(),
    reporterId: text().references(() => users.id, { onDelete: 'set null' }),
    targetId: text().references(() => users.id, { onDelete: 'set null' }),
    /** Identifies the target after a purge. Empty if the target had no users row when reported. */
    targetEmailHmac: text().notNull(),
    /** The same without a plus tag, for banning a purged target. Null if the address was unknown. */
    targetMailboxHmac: text(),
    reason: text().notNull(),
    /** Set for a report about an event, whose host is the target. */
    eventId: text(),
    /** The event's text and host messages when it was reported, since the host can edit them. */
    eventText: text(),
    /** The pair's latest messages, oldest first. Null without any, and once the report is closed. */
    messages: text({ mode: 'json' }).$type<ReportedMessage[]>(),
    createdAt: integer().notNull(),
    closedAt: integer(),
  },
  (table) => [
    index('reports_reporter').on(table.reporterId),
    index('reports_target').on(table.targetId),
    index('reports_with_messages')
      .on(table.closedAt)
      .where(sql`messages IS NOT NULL`),
  ],
);
