import { and, eq, isNull } from 'drizzle-orm';

import { conversationMembers, endedConversations, messages } from '../../database/schema/messages';
import { matchAvailableUser } from '../relationships/availability';
import { formatExportRows, type UserDataDeclaration } from '../user-data-declaration';
import { listMembers } from './conversation-members';
import { endConversation } from './ended-conversations';

export const messageUserData: UserDataDeclaration = {
  tables: [conversationMembers, messages, endedConversations],
  transientTables: [endedConversations],
  exportData: ({ database }, userId) => ({
    messages: formatExportRows(
      database
        .select({
          id: messages.id,
          recipientId: conversationMembers.otherUserId,
          text: messages.text,
          createdAt: messages.createdAt,
        })
        .from(conversationMembers)
        .innerJoin(messages, eq(messages.conversationId, conversationMembers.conversationId))
        .where(
          and(
            eq(conversationMembers.userId, userId),
            matchAvailableUser(userId, conversationMembers.otherUserId),
            eq(messages.senderId, userId),
            isNull(messages.viewingId),
          ),
        )
        .orderBy(conversationMembers.otherUserId, messages.sequence),
    ),
  }),
  withdrawUser(context, userId) {
    for (const { otherUserId } of listMembers(context, userId)) {
      endConversation(context, userId, otherUserId);
    }
  },
};
