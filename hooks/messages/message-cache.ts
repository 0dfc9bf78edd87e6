import { type QueryClient, queryOptions } from '@tanstack/react-query';

import { invalidateChangedQueries } from '@/hooks/app/query-cache';
import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import type { ApiClient } from '@/services/api/ApiTypes';
import type { QueryRecords } from '@/services/api/RecordCache';
import type { EventSummary, Message } from '@/types/api.generated';
import { findLastContiguousMessage, mergeMessages } from '@/utils/messages/message-sequence';

const MESSAGE_PAGE_SIZE = 50;
// After a longer gap the cached messages are dropped, and load again as older pages.
const MAX_BACKFILL_COUNT = 4 * MESSAGE_PAGE_SIZE;

/** The end of a conversation, newest first, which is kept for reading offline. */
export type RecentMessages = { userId: string; sourceEvent?: EventSummary; messages: Message[] };

export const messageRecords: QueryRecords<RecentMessages> = {
  queryKey: queryKeyPrefixes.messages,
  updateProfile: (data, { userId, fields }) =>
    userId === data.userId && !fields ? undefined : data,
};

export function getMessagesKey(userId: string) {
  return [...queryKeyPrefixes.messages, userId];
}

export function getCachedMessages(queryClient: QueryClient, userId: string): Message[] {
  return queryClient.getQueryData<RecentMessages>(getMessagesKey(userId))?.messages ?? [];
}

export function fetchMessagePage(api: ApiClient, userId: string, cursor?: string) {
  return api.get('/conversations/{userId}/messages', {
    path: { userId },
    query: { cursor, limit: MESSAGE_PAGE_SIZE },
  });
}

/** An open conversation keeps every message, since the user may be reading the oldest. */
function limitMessages(queryClient: QueryClient, userId: string, messages: Message[]): Message[] {
  const query = queryClient.getQueryCache().find({ queryKey: getMessagesKey(userId) });
  return query?.isActive() ? messages : messages.slice(0, MESSAGE_PAGE_SIZE);
}

/** Fetches from the newest page back to the cached messages, which fills every gap. */
async function backfillMessages(
  api: ApiClient,
  queryClient: QueryClient,
  userId: string,
): Promise<RecentMessages> {
  const cachedMessages = getCachedMessages(queryClient, userId);
  const anchor = findLastContiguousMessage(cachedMessages);
  let page = await fetchMessagePage(api, userId);
  const fetchedMessages = [...page.items];
  while (
    anchor &&
    page.nextCursor &&
    Number(page.nextCursor) > anchor.sequence &&
    fetchedMessages.length < MAX_BACKFILL_COUNT
  ) {
    page = await fetchMessagePage(api, userId, page.nextCursor);
    fetchedMessages.push(...page.items);
  }

  // The server lacks anchor after a restore, and in a new conversation after an unblock.
  const isContinuous = fetchedMessages.some(({ id }) => id === anchor?.id);
  const staleIds = new Set(isContinuous ? [] : cachedMessages.map(({ id }) => id));
  // The cache is read again, because the stream may have added to it meanwhile.
  const keptMessages = getCachedMessages(queryClient, userId).filter(({ id }) => !staleIds.has(id));
  const messages = limitMessages(queryClient, userId, mergeMessages(keptMessages, fetchedMessages));
  return { userId, sourceEvent: page.sourceEvent, messages };
}

export function createMessagesQueryOptions(api: ApiClient, userId: string) {
  return queryOptions({
    queryKey: getMessagesKey(userId),
    queryFn: ({ client }) => backfillMessages(api, client, userId),
    refetchOnMount: 'always',
    // It compares by index, so a new message would replace every object and render every row.
    structuralSharing: false,
  });
}

/** Adds a message from the stream or a response. A gap before it starts a backfill. */
export function cacheMessage(queryClient: QueryClient, userId: string, message: Message): void {
  const queryKey = getMessagesKey(userId);
  const messages = mergeMessages(getCachedMessages(queryClient, userId), [message]);
  const cachedData = queryClient.setQueryData<RecentMessages>(
    queryKey,
    (data) => data && { ...data, messages: limitMessages(queryClient, userId, messages) },
  );
  if (!cachedData || findLastContiguousMessage(messages) !== messages[0])
    void invalidateChangedQueries(queryClient, queryKey);
}

/** Releases all but the newest page of a conversation that has closed. */
export function trimCachedMessages(queryClient: QueryClient, userId: string): void {
  const queryKey = getMessagesKey(userId);
  queryClient.setQueryData<RecentMessages>(
    queryKey,
    (data) => data && { ...data, messages: limitMessages(queryClient, userId, data.messages) },
    { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
  );
}
