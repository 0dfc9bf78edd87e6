import { and, desc, eq, gt, lt, ne, sql } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { definePreparedQuery } from '../../database/prepared-query';
import { messages, viewings } from '../../database/schema/messages';
import { formatTimestamp } from '../../lib/clock';
import type { ViewingAction } from '../../shared/viewings';
import type { AppContext } from '../app-context';
import type { ConversationMember } from './conversation-members';

export type MessageRow = typeof messages.$inferSelect;
export type Viewing = typeof viewings.$inferSelect;
export type MessageView = Pick<MessageRow, 'id' | 'sequence' | 'senderId' | 'text'> & {
  createdAt: string;
  viewingAction?: ViewingAction;
  viewing?: ReturnType<typeof createViewingView>;
};

export function createViewingView(viewing: Viewing) {
  const { id, state, suggesterId, timeZone, address, videoUrl, isMeetUp } = viewing;
  const startsAt = formatTimestamp(viewing.startsAt);
  return { id, state, suggesterId, startsAt, timeZone, address, videoUrl, isMeetUp };
}

export function createMessageView(row: {
  message: MessageRow;
  viewing: Viewing | null;
}): MessageView {
  const { id, sequence, senderId, text, viewingAction, createdAt } = row.message;
  return {
    id,
    sequence,
    senderId,
    text,
    createdAt: formatTimestamp(createdAt),
    viewingAction: viewingAction ?? undefined,
    viewing: row.viewing ? createViewingView(row.viewing) : undefined,
  };
}

function selectMessages(database: Database) {
  return database
    .select({ message: messages, viewing: viewings })
    .from(messages)
    .leftJoin(viewings, eq(viewings.id, messages.viewingId));
}

const IS_IN_CONVERSATION = eq(messages.conversationId, sql.placeholder('conversationId'));
// A cancellation has a notification instead. The placeholders are fields of ConversationMember.
const IS_UNREAD = and(
  IS_IN_CONVERSATION,
  gt(messages.sequence, sql.placeholder('readSequence')),
  ne(messages.senderId, sql.placeholder('userId')),
  sql`${messages.viewingAction} IS NOT 'cancelled'`,
);

const selectById = definePreparedQuery((database) =>
  selectMessages(database).where(and(IS_IN_CONVERSATION, eq(messages.id, sql.placeholder('id')))),
);

const selectLatest = definePreparedQuery((database) =>
  selectMessages(database)
    .where(and(IS_IN_CONVERSATION, lt(messages.sequence, sql.placeholder('beforeSequence'))))
    .orderBy(desc(messages.sequence))
    .limit(sql.placeholder('rowCount')),
);

const selectLatestUnread = definePreparedQuery((database) =>
  selectMessages(database).where(IS_UNREAD).orderBy(desc(messages.sequence)).limit(1),
);

const selectUnreadCount = definePreparedQuery((database) =>
  database
    .select({ value: sql<number>`count(*)` })
    .from(messages)
    .where(IS_UNREAD),
);

export function findMessage(
  { database }: AppContext,
  { conversationId }: ConversationMember,
  id: string,
): MessageView | undefined {
  const row = selectById(database).get({ conversationId, id });
  return row && createMessageView(row);
}

/** Returns the newest first. */
export function listLatestMessages(
  { database }: AppContext,
  { conversationId }: ConversationMember,
  rowCount: number,
  beforeSequence = Number.MAX_SAFE_INTEGER,
): MessageView[] {
  const rows = selectLatest(database).all({ conversationId, rowCount, beforeSequence });
  return rows.map(createMessageView);
}

export function findLatestUnreadMessage(
  { database }: AppContext,
  member: ConversationMember,
): MessageView | undefined {
  const row = selectLatestUnread(database).get(member);
  return row && createMessageView(row);
}

export function countUnreadMessages({ database }: AppContext, member: ConversationMember): number {
  return selectUnreadCount(database).get(member)?.value ?? 0;
}
