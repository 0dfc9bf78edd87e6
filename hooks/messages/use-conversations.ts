import { type QueryClient, useQuery } from '@tanstack/react-query';

import { invalidateChangedQueries } from '@/hooks/app/query-cache';
import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import { useApi } from '@/hooks/app/use-session';
import type { QueryRecords } from '@/services/api/RecordCache';
import type { Conversation, ConversationList } from '@/types/api.generated';

export const CONVERSATIONS_KEY = [...queryKeyPrefixes.profiles, 'conversations'];

function omitConversation(data: ConversationList, userId: string): Conversation[] {
  return data.conversations.filter((conversation) => conversation.userId !== userId);
}

export const conversationRecords: QueryRecords<ConversationList> = {
  queryKey: CONVERSATIONS_KEY,
  updateProfile: (data, { userId, fields }) =>
    fields ? data : { ...data, conversations: omitConversation(data, userId) },
};

/** Returns the result of select, or undefined until the list has loaded. */
export function useConversationList<Result>(select: (data: ConversationList) => Result) {
  const api = useApi();
  return useQuery({
    queryKey: CONVERSATIONS_KEY,
    queryFn: () => api.get('/conversations'),
    select,
    // Every card observes this query, and the stream keeps it current.
    refetchOnMount: false,
  }).data;
}

export function useConversation(userId: string): Conversation | undefined {
  return useConversationList(({ conversations }) =>
    conversations.find((conversation) => conversation.userId === userId),
  );
}

function sumUnreadCounts({ conversations }: ConversationList): number {
  return conversations.reduce((sum, { unreadCount }) => sum + unreadCount, 0);
}

export function useUnreadMessageCount(): number {
  return useConversationList(sumUnreadCounts) ?? 0;
}

export function cacheConversation(queryClient: QueryClient, conversation: Conversation): void {
  // A response that is in flight can predate conversation.
  const isFetching = queryClient.isFetching({ queryKey: CONVERSATIONS_KEY }) > 0;
  const cachedData = queryClient.setQueryData<ConversationList>(
    CONVERSATIONS_KEY,
    (data) =>
      data && {
        ...data,
        conversations: [conversation, ...omitConversation(data, conversation.userId)],
      },
  );
  if (isFetching || !cachedData) void invalidateChangedQueries(queryClient, CONVERSATIONS_KEY);
}
