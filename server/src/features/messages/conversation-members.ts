import { randomUUID } from 'node:crypto';

import { and, eq, sql, type SQLWrapper } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { conversationMembers } from '../../database/schema/messages';
import type { AppContext } from '../app-context';

export type ConversationMember = typeof conversationMembers.$inferSelect;

export function matchMember(key: Record<'userId' | 'otherUserId', string | SQLWrapper>) {
  return and(
    eq(conversationMembers.userId, key.userId),
    eq(conversationMembers.otherUserId, key.otherUserId),
  );
}

const IS_MEMBER = matchMember({
  userId: sql.placeholder('userId'),
  otherUserId: sql.placeholder('otherUserId'),
});

const selectMember = definePreparedQuery((database) =>
  database.select().from(conversationMembers).where(IS_MEMBER),
);

const selectMembers = definePreparedQuery((database) =>
  database
    .select()
    .from(conversationMembers)
    .where(eq(conversationMembers.userId, sql.placeholder('userId'))),
);

const updateMember = definePreparedQuery((database) =>
  database
    .update(conversationMembers)
    .set({
      lastSequence: sql`${sql.placeholder('lastSequence')}`,
      lastMessageAt: sql`${sql.placeholder('lastMessageAt')}`,
      readSequence: sql`${sql.placeholder('readSequence')}`,
      unreadCount: sql`${sql.placeholder('unreadCount')}`,
      unreadMailDueAt: sql`${sql.placeholder('unreadMailDueAt')}`,
      isUnreadMailSent: sql`${sql.placeholder('isUnreadMailSent')}`,
    })
    .where(IS_MEMBER),
);

export function findMember(
  { database }: AppContext,
  userId: string,
  otherUserId: string,
): ConversationMember | undefined {
  return selectMember(database).get({ userId, otherUserId });
}

/** Lists the side of userId in each of their conversations. */
export function listMembers({ database }: AppContext, userId: string): ConversationMember[] {
  return selectMembers(database).all({ userId });
}

export function saveMember({ database }: AppContext, member: ConversationMember): void {
  updateMember(database).run({ ...member, isUnreadMailSent: Number(member.isUnreadMailSent) });
}

export function findOrCreateMember(
  context: AppContext,
  userId: string,
  otherUserId: string,
  conversationId: string = randomUUID(),
): ConversationMember {
  return (
    findMember(context, userId, otherUserId) ??
    context.database
      .insert(conversationMembers)
      .values({ userId, otherUserId, conversationId })
      .returning()
      .get()
  );
}
