import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';

import { invalidateChangedQueries } from '@/hooks/app/query-cache';
import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useSession } from '@/hooks/app/use-session';
import { useStreamMessage } from '@/hooks/app/use-stream-message';
import { useWriteQueue } from '@/hooks/app/use-write-queue';
import {
  cacheMessage,
  createMessagesQueryOptions,
  getCachedMessages,
  getMessagesKey,
} from '@/hooks/messages/message-cache';
import { messageWrite } from '@/hooks/messages/message-write';
import { getMessageDraftName } from '@/hooks/messages/use-composer';
import {
  cacheConversation,
  CONVERSATIONS_KEY,
  useConversationList,
} from '@/hooks/messages/use-conversations';
import { isResourceUnavailable } from '@/services/api/ApiErrors';
import type { ConversationList } from '@/types/api.generated';
import { findLastContiguousMessage } from '@/utils/messages/message-sequence';

const OFFLINE_CONVERSATION_COUNT = 10;

function selectLatestConversations({ conversations }: ConversationList) {
  return conversations.slice(0, OFFLINE_CONVERSATION_COUNT);
}

/** Loads the latest conversations before they are opened, so that they are readable offline. */
function useConversationPrefetch(): void {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const conversations = useConversationList(selectLatestConversations);

  useEffect(() => {
    if (isOffline) return;
    for (const { userId, lastMessage } of conversations ?? []) {
      const cachedMessage = findLastContiguousMessage(getCachedMessages(queryClient, userId));
      if (cachedMessage?.id !== lastMessage.id)
        void queryClient.prefetchQuery({
          ...createMessagesQueryOptions(api, userId),
          staleTime: 0,
        });
    }
  }, [api, queryClient, isOffline, conversations]);
}

function selectUserIds({ conversations }: ConversationList): string[] {
  return conversations.map(({ userId }) => userId);
}

/** Removes an ended conversation's messages and draft from the phone. */
function useEndedConversationCleanup(): void {
  const { api, draftStore } = useSession();
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();
  const userIds = useConversationList(selectUserIds);
  const previousUserIdsRef = useRef<string[]>([]);

  function removeUnsentText(userId: string) {
    draftStore.removeDraft(getMessageDraftName(userId));
    // A write that is still to be sent stays, so that its refusal is shown.
    writeQueue.removeWrites(
      messageWrite,
      ({ payload, refusal }) => payload.userId === userId && refusal !== undefined,
    );
  }

  useStreamMessage('conversationEnded', ({ userId }) => {
    removeUnsentText(userId);
    void queryClient.resetQueries({ queryKey: getMessagesKey(userId) });
    void invalidateChangedQueries(queryClient, CONVERSATIONS_KEY);
  });

  // One that ended while the stream was closed only leaves the list. Its 404 evicts the messages.
  const refetchConversation = useEffectEvent((userId: string) => {
    queryClient
      .fetchQuery({ ...createMessagesQueryOptions(api, userId), staleTime: 0 })
      .catch((error: unknown) => isResourceUnavailable(error) && removeUnsentText(userId));
  });
  useEffect(() => {
    if (!userIds) return;
    for (const userId of previousUserIdsRef.current)
      if (!userIds.includes(userId)) refetchConversation(userId);
    previousUserIdsRef.current = userIds;
  }, [userIds]);
}

/** Applies the stream to the cached conversations. Mount it once. */
export function useMessageSynchronization(): void {
  const queryClient = useQueryClient();
  useConversationPrefetch();
  useEndedConversationCleanup();

  useStreamMessage(
    'ready',
    () => void invalidateChangedQueries(queryClient, queryKeyPrefixes.messages),
  );
  useStreamMessage('conversationUpdated', ({ conversation, message }) => {
    if (message) cacheMessage(queryClient, conversation.userId, message);
    cacheConversation(queryClient, conversation);
  });
  // Unread counts depend on whether the follow is mutual.
  useStreamMessage(
    'profileUpdated',
    () => void invalidateChangedQueries(queryClient, CONVERSATIONS_KEY),
  );
}
