import { ApiError } from '@/services/api/ApiErrors';
import type { InMemoryRouter } from '@/tests/in-memory-api/in-memory-router';
import { SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';
import type { Conversation, ConversationList, Message, Profile } from '@/types/api.generated';

export type MessageState = ConversationList & {
  /** Newest first, by the other user's id. */
  messagesByUserId: Record<string, Message[]>;
};

export function createMessage(sequence: number, fields: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    sequence,
    senderId: 'user-priya',
    text: `Message ${sequence}`,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** Returns the newest first. */
export function createMessages(messageCount: number): Message[] {
  return Array.from({ length: messageCount }, (_, index) => createMessage(messageCount - index));
}

export function createConversation(fields: Partial<Conversation> = {}): Conversation {
  return {
    userId: 'user-priya',
    firstName: 'Priya',
    unreadCount: 0,
    lastMessage: createMessage(1),
    ...fields,
  };
}

export function addMessageHandlers(
  router: InMemoryRouter,
  state: MessageState & { profiles: Profile[] },
): void {
  function getMessages(userId: string): Message[] {
    if (state.profiles.some((profile) => profile.userId === userId))
      return (state.messagesByUserId[userId] ??= []);
    throw new ApiError(404, {
      code: 'PROFILE_NOT_FOUND',
      message: 'This profile isn’t available.',
    });
  }

  router.setHandler('get', '/conversations', () => ({
    conversations: state.conversations,
    endedConversations: state.endedConversations,
  }));
  router.setHandler('get', '/conversations/{userId}/messages', ({ path, query }) => {
    const items = getMessages(path.userId)
      .filter(({ sequence }) => sequence < Number(query?.cursor ?? Infinity))
      .slice(0, query?.limit);
    const oldestSequence = items.at(-1)?.sequence ?? 1;
    return { items, nextCursor: oldestSequence > 1 ? String(oldestSequence) : null };
  });
  router.setHandler('post', '/conversations/{userId}/messages', ({ path, body }) => {
    const messages = getMessages(path.userId);
    const message = createMessage(messages.length + 1, {
      ...body,
      senderId: SAMPLE_SESSION.userId,
    });
    messages.unshift(message);
    return message;
  });
  router.setHandler('post', '/conversations/{userId}/read', ({ path }) => {
    for (const conversation of state.conversations)
      if (conversation.userId === path.userId) conversation.unreadCount = 0;
  });
}
