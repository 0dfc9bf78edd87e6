import { and, eq, gt, lte } from 'drizzle-orm';

import type { ReportedMessage } from '../../database/schema/connections';
import { conversationMembers, endedConversations, messages } from '../../database/schema/messages';
import { calculateSha256 } from '../../lib/hashing';
import { DAY_MS } from '../../shared/durations';
import { ENDED_CONVERSATION_DAYS, REPORTED_MESSAGE_COUNT } from '../../shared/limits';
import { calculateMailboxHmac } from '../accounts/email-bans';
import { getUser } from '../accounts/users';
import { scheduleVacuum } from '../accounts/vacuum-schedule';
import type { AppContext } from '../app-context';
import {
  type ConversationMember,
  findMember,
  listMembers,
  matchMember,
} from './conversation-members';
import { listLatestMessages, type MessageView } from './message-records';

const RETENTION_MS = ENDED_CONVERSATION_DAYS * DAY_MS;

type EndedConversation = typeof endedConversations.$inferSelect;
type ConversationSnapshot = Omit<EndedConversation, 'isListed' | 'endedAt'>;

function formatReportedText({ text, viewing, viewingAction }: MessageView): string {
  if (!viewing) return text;
  return `[viewing ${viewingAction}: ${viewing.startsAt}, ${viewing.address ?? viewing.videoUrl}]`;
}

function createSnapshot(context: AppContext, member: ConversationMember): ConversationSnapshot {
  const { userId, otherUserId, conversationId } = member;
  const { email, emailHmac } = getUser(context, otherUserId);
  return {
    userId,
    conversationId,
    otherUserId,
    otherUserIdHash: calculateSha256(otherUserId),
    otherEmailHmac: emailHmac,
    otherMailboxHmac: email && calculateMailboxHmac(context, email),
    messages: listLatestMessages(context, member, REPORTED_MESSAGE_COUNT)
      .reverse()
      .map((message): ReportedMessage => ({
        sender: message.senderId === userId ? 'reporter' : 'target',
        text: formatReportedText(message),
        createdAt: Date.parse(message.createdAt),
      })),
  };
}

/**
 * Erases the conversation, except for what a report by either user needs. actorId is the blocker,
 * or the banned or deleted user. Nothing that otherUserId can observe depends on which.
 */
export function endConversation(context: AppContext, actorId: string, otherUserId: string): void {
  const { database, clock, sockets, transactions } = context;
  const actor = findMember(context, actorId, otherUserId);
  const otherMember = findMember(context, otherUserId, actorId);
  if (!actor || !otherMember) return;

  for (const member of [actor, otherMember]) {
    const snapshot = createSnapshot(context, member);
    database
      .insert(endedConversations)
      .values({ ...snapshot, isListed: member === otherMember, endedAt: clock.now() })
      .run();
    database.delete(conversationMembers).where(matchMember(member)).run();
    transactions.runAfterCommit(() =>
      sockets.sendToUser(member.userId, { type: 'conversationEnded', userId: member.otherUserId }),
    );
  }
  database.delete(messages).where(eq(messages.conversationId, actor.conversationId)).run();
}

function listEndedConversations({ database, clock }: AppContext, userId: string) {
  const isRetained = gt(endedConversations.endedAt, clock.now() - RETENTION_MS);
  return database
    .select()
    .from(endedConversations)
    .where(and(eq(endedConversations.userId, userId), isRetained))
    .orderBy(endedConversations.endedAt)
    .all();
}

export function listEndedConversationIds(context: AppContext, userId: string): string[] {
  return listEndedConversations(context, userId)
    .filter(({ isListed }) => isListed)
    .map(({ conversationId }) => conversationId);
}

/**
 * targetId is a user id or a conversation id. After an unblock a pair can have ended conversations
 * and an open one. The result lists the oldest first.
 */
export function listReportSnapshots(
  context: AppContext,
  reporterId: string,
  targetId: string,
): ConversationSnapshot[] {
  const targetIdHash = calculateSha256(targetId);
  const endedSnapshots = listEndedConversations(context, reporterId).filter(
    (row) => row.conversationId === targetId || row.otherUserIdHash === targetIdHash,
  );
  const openSnapshots = listMembers(context, reporterId)
    .filter((member) => member.conversationId === targetId || member.otherUserId === targetId)
    .map((member) => createSnapshot(context, member));
  return [...endedSnapshots, ...openSnapshots];
}

export function deleteExpiredConversations(context: AppContext): void {
  const { changes } = context.database
    .delete(endedConversations)
    .where(lte(endedConversations.endedAt, context.clock.now() - RETENTION_MS))
    .run();
  if (changes > 0) scheduleVacuum(context);
}
