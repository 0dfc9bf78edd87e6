import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { VIEWING_ACTIONS, VIEWING_STATES } from '../../shared/viewings';
import { createBooleanColumn, createUserIdColumn, users } from './accounts';
import type { ReportedMessage } from './connections';

/** Two rows for each conversation, one for each side, from its first message on. */
export const conversationMembers = sqliteTable(
  'conversation_members',
  {
    userId: createUserIdColumn(),
    otherUserId: createUserIdColumn(),
    conversationId: text().notNull(),
    lastSequence: integer().notNull().default(0),
    lastMessageAt: integer().notNull().default(0),
    readSequence: integer().notNull().default(0),
    unreadCount: integer().notNull().default(0),
    unreadMailDueAt: integer(),
    /** True from the mail about unread messages until they are read. */
    isUnreadMailSent: createBooleanColumn(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.otherUserId] }),
    index('conversation_members_other_user').on(table.otherUserId),
    index('conversation_members_unread_mail')
      .on(table.unreadMailDueAt)
      .where(sql`unread_mail_due_at IS NOT NULL`),
  ],
);

/** Append-only, so a client that holds every sequence number holds the whole conversation. */
export const messages = sqliteTable(
  'messages',
  {
    conversationId: text().notNull(),
    /** Counts up from 1 per conversation. A global counter would reveal other users' activity. */
    sequence: integer().notNull(),
    /** Unique per conversation only, so that a collision reveals no other conversation. */
    id: text().notNull(),
    senderId: createUserIdColumn(),
    /** Empty in a row that records a viewingAction. */
    text: text().notNull(),
    viewingId: text(),
    viewingAction: text({ enum: VIEWING_ACTIONS }),
    createdAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.conversationId, table.sequence] }),
    uniqueIndex('messages_client_id').on(table.conversationId, table.id),
    index('messages_sender').on(table.senderId),
  ],
);

export const viewings = sqliteTable(
  'viewings',
  {
    id: text().primaryKey(),
    suggesterId: createUserIdColumn(),
    inviteeId: createUserIdColumn(),
    state: text({ enum: VIEWING_STATES }).notNull(),
    startsAt: integer().notNull(),
    timeZone: text().notNull(),
    address: text(),
    videoUrl: text(),
    /** True if both users were seekers at the time of the suggestion. */
    isMeetUp: createBooleanColumn(false),
    reminderDueAt: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('viewings_suggester').on(table.suggesterId, table.inviteeId),
    index('viewings_invitee').on(table.inviteeId),
    index('viewings_reminder')
      .on(table.reminderDueAt)
      .where(sql`reminder_due_at IS NOT NULL`),
  ],
);

/** What userId needs to report a conversation that a block, ban or deletion has ended. */
export const endedConversations = sqliteTable(
  'ended_conversations',
  {
    userId: createUserIdColumn(),
    conversationId: text().notNull(),
    otherUserId: text().references(() => users.id, { onDelete: 'set null' }),
    /** The SHA-256 of otherUserId, which finds the row after that user's purge. */
    otherUserIdHash: text().notNull(),
    otherEmailHmac: text().notNull(),
    otherMailboxHmac: text(),
    messages: text({ mode: 'json' }).$type<ReportedMessage[]>().notNull(),
    /** False for the user whose block, ban or deletion it was. */
    isListed: createBooleanColumn(true),
    endedAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.conversationId] }),
    index('ended_conversations_other_user').on(table.otherUserId),
    index('ended_conversations_ended').on(table.endedAt),
  ],
);
