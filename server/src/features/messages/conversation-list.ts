import type { AppContext } from '../app-context';
import { getNotificationSettings } from '../notifications/notification-settings';
import { findProfileRecord } from '../profiles/profile-records';
import { isMutualFollow } from '../relationships/relationships';
import { type ConversationMember, listMembers } from './conversation-members';
import { listEndedConversationIds } from './ended-conversations';
import { findLatestUnreadMessage, listLatestMessages, type MessageView } from './message-records';

const PREVIEW_LENGTH = 140;

export type ConversationSummary = {
  userId: string;
  firstName: string;
  unreadCount: number;
  lastMessage: MessageView;
  alertMessage?: MessageView;
};

function createPreview(message: MessageView): MessageView {
  const codePoints = Array.from(message.text);
  if (codePoints.length <= PREVIEW_LENGTH) return message;
  return { ...message, text: `${codePoints.slice(0, PREVIEW_LENGTH).join('')}…` };
}

/** Returns undefined if the other user is banned or deleted. */
function findSummary(
  context: AppContext,
  member: ConversationMember,
): ConversationSummary | undefined {
  const { userId, otherUserId } = member;
  const record = findProfileRecord(context, otherUserId);
  const [lastMessage] = listLatestMessages(context, member, 1);
  if (!record || !lastMessage) return undefined;

  // Only a mutual follow has a card in Connections, from which the count can be cleared.
  const hasUnread = member.unreadCount > 0 && isMutualFollow(context, userId, otherUserId);
  const shouldAlert = hasUnread && getNotificationSettings(context, userId).newMessage;
  const alertMessage = shouldAlert ? findLatestUnreadMessage(context, member) : undefined;
  return {
    userId: otherUserId,
    firstName: record.fields.firstName,
    unreadCount: hasUnread ? member.unreadCount : 0,
    lastMessage: createPreview(lastMessage),
    alertMessage: alertMessage && createPreview(alertMessage),
  };
}

export function listConversations(context: AppContext, userId: string) {
  const conversations: ConversationSummary[] = [];
  const endedIds = listEndedConversationIds(context, userId);
  const members = listMembers(context, userId);
  for (const member of members.sort(
    (first, second) => second.lastMessageAt - first.lastMessageAt,
  )) {
    const summary = findSummary(context, member);
    if (summary) conversations.push(summary);
    // No job has enforced this ban or deletion yet, and it must already look like a block.
    else endedIds.push(member.conversationId);
  }
  return { conversations, endedConversations: endedIds.sort().map((id) => ({ id })) };
}

/** Sends the summary, and newMessage if there is one, to the member's sockets after the commit. */
export function publishConversation(
  context: AppContext,
  member: ConversationMember,
  newMessage?: MessageView,
): void {
  const { sockets, transactions } = context;
  const conversation = sockets.isConnected(member.userId) && findSummary(context, member);
  if (!conversation) return;
  transactions.runAfterCommit(() =>
    sockets.sendToUser(member.userId, {
      type: 'conversationUpdated',
      conversation,
      message: newMessage,
    }),
  );
}
