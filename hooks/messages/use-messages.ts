import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useOwnProfile } from '@/hooks/account/use-own-profile';
import {
  flattenPages,
  PAGED_QUERY_OPTIONS,
  TRANSIENT_QUERY_OPTIONS,
} from '@/hooks/app/query-options';
import { useApi } from '@/hooks/app/use-session';
import { useQueuedWrites } from '@/hooks/app/use-write-queue';
import {
  createMessagesQueryOptions,
  fetchMessagePage,
  trimCachedMessages,
} from '@/hooks/messages/message-cache';
import { messageWrite } from '@/hooks/messages/message-write';
import type { Message } from '@/types/api.generated';
import type { TimelineItem } from '@/utils/messages/timeline';

export function useRecentMessagesQuery(userId: string) {
  const queryClient = useQueryClient();
  const query = useQuery(createMessagesQueryOptions(useApi(), userId));
  useEffect(() => () => trimCachedMessages(queryClient, userId), [queryClient, userId]);
  return query;
}

/** The pages before oldestMessage. They load on request, and are released when the screen closes. */
export function useOlderMessages(userId: string, oldestMessage: Message | undefined) {
  const api = useApi();
  const { data, isFetching, isError, fetchNextPage } = useInfiniteQuery({
    queryKey: ['older-messages', userId, oldestMessage?.id],
    queryFn: ({ pageParam }) =>
      fetchMessagePage(api, userId, pageParam ?? String(oldestMessage?.sequence)),
    ...PAGED_QUERY_OPTIONS,
    ...TRANSIENT_QUERY_OPTIONS,
    gcTime: 0,
    enabled: false,
  });
  const messages = flattenPages(data);
  const hasMore = ((messages.at(-1) ?? oldestMessage)?.sequence ?? 1) > 1;

  function loadMore() {
    if (hasMore) void fetchNextPage({ cancelRefetch: false });
  }
  return { messages, hasMore, hasFailed: isError && !isFetching, loadMore };
}

/** Lists the unsent messages to userId, newest first. */
export function useQueuedMessages(userId: string): TimelineItem[] {
  const senderId = useOwnProfile().userId;
  return useQueuedWrites(messageWrite)
    .filter(({ payload }) => payload.userId === userId)
    .map(({ id, payload, occurredAt, refusal }): TimelineItem => ({
      id,
      senderId,
      text: payload.text,
      createdAt: occurredAt,
      delivery: refusal ? 'refused' : 'queued',
    }))
    .reverse();
}
