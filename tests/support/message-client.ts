import { dehydrate, hydrate, QueryObserver } from '@tanstack/react-query';
import NodeWebSocket from 'ws';

import { invalidateChangedQueries } from '@/hooks/app/query-cache';
import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import {
  cacheMessage,
  createMessagesQueryOptions,
  getCachedMessages,
} from '@/hooks/messages/message-cache';
import { messageWrite } from '@/hooks/messages/message-write';
import { STREAM_PATH } from '@/server/src/shared/stream-protocol';
import { createApiClient } from '@/services/api/ApiClient';
import { createQueryClient } from '@/services/api/QueryClientFactory';
import { RecordCache } from '@/services/api/RecordCache';
import { UserStorage } from '@/services/storage/UserStorage';
import { WriteQueue } from '@/services/write-queue/WriteQueue';

/** Runs the app's write queue and message cache for one open conversation, without its screens. */
export async function startMessageClient(options, storedCache = {}) {
  const { apiUrl, httpAdapter, token, userId, otherUserId } = options;
  const createApi = (idempotencyKey?) =>
    createApiClient({ apiUrl, httpAdapter, token, idempotencyKey });
  const queryClient = createQueryClient();
  hydrate(queryClient, storedCache);
  const observer = new QueryObserver(
    queryClient,
    createMessagesQueryOptions(createApi(), otherUserId),
  );
  const unsubscribe = observer.subscribe(() => {});
  const storage = new UserStorage(userId);
  const recordCache = new RecordCache(queryClient, []);
  const queue = new WriteQueue({
    kinds: [messageWrite],
    storage,
    recordCache,
    createApi,
    getTime: Date.now,
  });
  await queue.loadWrites();
  const stopSending = queue.startSending();
  let socket;

  function closeStream() {
    socket?.removeAllListeners('message').terminate();
  }

  function openStream() {
    closeStream();
    socket = new NodeWebSocket(apiUrl.replace('http', 'ws') + STREAM_PATH);
    socket.on('open', () => socket.send(JSON.stringify({ token })));
    // A socket that is closed while it connects reports an error.
    socket.on('error', () => {});
    socket.on('message', (data) => {
      const { type, message } = JSON.parse(data);
      if (type === 'ready') void invalidateChangedQueries(queryClient, queryKeyPrefixes.messages);
      if (message) cacheMessage(queryClient, otherUserId, message);
    });
  }

  function stop() {
    closeStream();
    stopSending();
    storage.close();
    unsubscribe();
    queryClient.clear();
  }

  openStream();
  return {
    openStream,
    closeStream,
    stop,
    sendMessage: (text) => queue.addWrite(messageWrite, { userId: otherUserId, text }),
    hasQueuedMessages: () => queue.hasWrites(),
    listMessages: () => getCachedMessages(queryClient, otherUserId),
    restart() {
      const cache = dehydrate(queryClient, {
        shouldDehydrateQuery: ({ state }) => Boolean(state.data),
      });
      stop();
      return startMessageClient(options, cache);
    },
  };
}
