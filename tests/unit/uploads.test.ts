import { createApiClient, UPLOAD_IDLE_TIMEOUT_MS } from '@/services/api/ApiClient';
import { OfflineError } from '@/services/api/ApiErrors';

function createUnansweredClient() {
  const requests = [];
  const httpAdapter = (config) =>
    new Promise((_resolve, reject) => {
      requests.push(config);
      config.signal.addEventListener('abort', reject);
    });
  const api = createApiClient({ apiUrl: 'https://api.example.com', httpAdapter });
  const sendUpload = (body, onProgress?) =>
    api.post('/me/room-photos', { body, onProgress }).catch((error) => error);
  return { requests, sendUpload };
}

beforeEach(() => jest.useFakeTimers());

test('aborts an upload only after UPLOAD_IDLE_TIMEOUT_MS without progress', async () => {
  const { requests, sendUpload } = createUnansweredClient();
  const onProgress = jest.fn();
  const resultPromise = sendUpload(new FormData(), onProgress);

  for (const progress of [0.2, 0.6, 1]) {
    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS - 1);
    requests[0].onUploadProgress({ progress });
  }
  expect(requests[0].signal.aborted).toBe(false);
  expect(onProgress.mock.calls).toEqual([[0.2], [0.6], [1]]);

  await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS);
  expect(await resultPromise).toBeInstanceOf(OfflineError);
});

test('gives a retried upload its first Idempotency-Key, even after another upload', async () => {
  const { requests, sendUpload } = createUnansweredClient();
  const firstBody = new FormData();

  for (const body of [firstBody, new FormData(), firstBody]) {
    void sendUpload(body);
    await jest.advanceTimersByTimeAsync(UPLOAD_IDLE_TIMEOUT_MS);
  }

  const keys = requests.map(({ headers }) => headers['Idempotency-Key']);
  expect(keys[2]).toBe(keys[0]);
  expect(keys[1]).not.toBe(keys[0]);
});
