import { QueryClient, QueryObserver } from '@tanstack/react-query';

import {
  createMessagesQueryOptions,
  getCachedMessages,
  trimCachedMessages,
} from '@/hooks/messages/message-cache';
import { createApiClient } from '@/services/api/ApiClient';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createMessage, createMessages } from '@/tests/in-memory-api/message-handlers';
import { createProfile } from '@/tests/in-memory-api/sample-records';
import { createTimeline } from '@/utils/messages/timeline';

const USER_ID = 'user-priya';

/** Loads each of serverHistories in turn into the cache of an open conversation. */
async function loadHistories(...serverHistories) {
  const { httpAdapter, state } = createInMemoryApi({ profiles: [createProfile()] });
  const api = createApiClient({ apiUrl: 'https://api.example.com', httpAdapter });
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const observer = new QueryObserver(queryClient, createMessagesQueryOptions(api, USER_ID));
  const closeConversation = observer.subscribe(() => {});
  await observer.refetch();
  for (const messages of serverHistories) {
    state.messagesByUserId[USER_ID] = messages;
    await observer.refetch();
  }
  return { queryClient, closeConversation, messages: getCachedMessages(queryClient, USER_ID) };
}

test('backfills a gap of several pages', async () => {
  const { messages } = await loadHistories(createMessages(10), createMessages(155));

  expect(messages).toHaveLength(155);
});

test('drops the cached messages before a gap of more than 200', async () => {
  const history = createMessages(500);

  const { messages } = await loadHistories(history.slice(-10), history);

  expect(messages).toEqual(history.slice(0, 200));
});

test('drops the cached messages that a restored server lacks', async () => {
  const restoredHistory = [createMessage(2, { id: 'after-restore' }), createMessage(1)];

  expect((await loadHistories(createMessages(5), restoredHistory)).messages).toEqual(
    restoredHistory,
  );
});

test('keeps one page after the conversation closes', async () => {
  const history = createMessages(120);
  const { queryClient, closeConversation } = await loadHistories(history.slice(-10), history);

  closeConversation();
  trimCachedMessages(queryClient, USER_ID);

  expect(getCachedMessages(queryClient, USER_ID)).toEqual(history.slice(0, 50));
});

test('shows each cached viewing once, in its current state', () => {
  const createViewingMessage = (sequence, id, state) =>
    createMessage(sequence, { viewingAction: state, viewing: { id, state } });
  const messages = [
    createViewingMessage(3, 'second', 'accepted'),
    createViewingMessage(2, 'second', 'suggested'),
    createViewingMessage(1, 'first', 'suggested'),
  ];

  expect(createTimeline(messages, []).map(({ viewing }) => viewing)).toEqual([
    { id: 'second', state: 'accepted' },
    { id: 'first', state: 'replaced' },
  ]);
});
