import { createApiClient } from '@/services/api/ApiClient';
import { createQueryClient } from '@/services/api/QueryClientFactory';
import { RecordCache } from '@/services/api/RecordCache';
import { UserStorage } from '@/services/storage/UserStorage';
import { WriteQueue } from '@/services/write-queue/WriteQueue';
import { SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';

/** Loads and starts the stored queue, as a launch does. stop ends it as a killed process would. */
export async function startWriteQueue(server, kinds) {
  const storage = new UserStorage(SAMPLE_SESSION.userId);
  const { httpAdapter } = server;
  const queue = new WriteQueue({
    kinds,
    storage,
    recordCache: new RecordCache(createQueryClient(), []),
    createApi: (idempotencyKey) =>
      createApiClient({ apiUrl: 'https://api.example.com', httpAdapter, idempotencyKey }),
    getTime: () => Date.now(),
  });
  await queue.loadWrites();
  const refusalMessages = [];
  queue.onRefusal((message) => refusalMessages.push(message));
  const stopSending = queue.startSending();

  function stop() {
    stopSending();
    storage.close();
  }
  return { queue, storage, refusalMessages, stop };
}
