import { migrateNoteDrafts, noteWrite, queueNoteChange } from '@/hooks/notes/note-write';
import { ApiError } from '@/services/api/ApiErrors';
import { RETRY_INTERVAL_MS } from '@/services/write-queue/WriteQueue';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { startWriteQueue } from '@/tests/support/test-write-queue';

async function createScenario(notesByUserId = {}) {
  const server = createInMemoryApi({ notesByUserId });
  return { server, notesByUserId, ...(await startWriteQueue(server, [noteWrite])) };
}

function writeNote(queue, text, { userId = 'theo', shouldAppend = false } = {}) {
  queueNoteChange(queue, { userId, text, shouldAppend });
  return jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => void jest.useFakeTimers());

test('appends to a saved note that had not loaded when the text was written', async () => {
  const { queue, notesByUserId } = await createScenario({ theo: 'Met in May' });

  await writeNote(queue, 'Night owl', { shouldAppend: true });

  expect(notesByUserId).toEqual({ theo: 'Met in May\nNight owl' });
});

test('appends once when the response is lost', async () => {
  const { server, queue, notesByUserId } = await createScenario({ theo: 'Met in May' });
  server.setHandler('put', '/notes/{userId}', ({ body }) => {
    notesByUserId.theo = body.text;
    throw new Error('Connection reset');
  });

  await writeNote(queue, 'Night owl', { shouldAppend: true });
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  expect(server.listRequests('put', '/notes/theo')).toHaveLength(2);
  expect(notesByUserId).toEqual({ theo: 'Met in May\nNight owl' });
});

test('sends 500 astral code points and keeps 501 on the phone', async () => {
  const { queue, notesByUserId } = await createScenario();

  await writeNote(queue, '🐈'.repeat(501), { userId: 'priya' });
  await writeNote(queue, '🐈'.repeat(500));

  expect(Object.keys(notesByUserId)).toEqual(['theo']);
  expect(queue.listWrites(noteWrite)).toMatchObject([{ payload: { userId: 'priya' } }]);
});

test.each([
  { status: 422, code: 'VALIDATION_FAILED', expectedCount: 1 },
  { status: 404, code: 'PROFILE_NOT_FOUND', expectedCount: 0 },
])('keeps $expectedCount notes after $code', async ({ status, code, expectedCount }) => {
  const { server, queue } = await createScenario();
  server.setHandler('put', '/notes/{userId}', () => Promise.reject(new ApiError(status, { code })));

  await writeNote(queue, 'Night owl');

  expect(queue.listWrites(noteWrite)).toHaveLength(expectedCount);
});

test('sends and removes the note drafts that version 1.0.0 stored', async () => {
  const { queue, storage, notesByUserId } = await createScenario({ theo: 'Met in May' });
  await storage.setJson('note-drafts', {
    priya: { text: 'Has a cat', shouldAppend: false },
    theo: { text: 'Night owl', shouldAppend: true },
  });

  await migrateNoteDrafts(storage, queue);
  await jest.advanceTimersByTimeAsync(0);

  expect(notesByUserId).toEqual({ priya: 'Has a cat', theo: 'Met in May\nNight owl' });
  expect(await storage.getItem('note-drafts')).toBeNull();
});
