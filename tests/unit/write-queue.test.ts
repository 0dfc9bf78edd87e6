import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { array, assert, asyncProperty, constantFrom } from 'fast-check';

import { ApiError } from '@/services/api/ApiErrors';
import { RETRY_INTERVAL_MS } from '@/services/write-queue/WriteQueue';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { startWriteQueue } from '@/tests/support/test-write-queue';

const REFUSAL = new ApiError(409, { code: 'EVENT_ENDED', message: 'The event has ended.' });

const textWrite = {
  name: 'text',
  getLane: ({ lane = 'first' }) => lane,
  send: ({ lane, payload }, { api }) =>
    api.put('/notes/{userId}', { path: { userId: lane }, body: { text: payload.text } }),
  describeRefusal: ({ text }) => `${text} wasn’t sent.`,
};
const keptWrite = { ...textWrite, name: 'kept', shouldKeepRefused: () => true };
const KINDS = [textWrite, keptWrite];

/** The server throws errorsByText[text] while that is set, and otherwise records text. */
async function createScenario(errorsByText = {}) {
  const server = createInMemoryApi();
  const receivedTexts = [];
  server.setHandler('put', '/notes/{userId}', ({ body }) => {
    if (errorsByText[body.text]) throw errorsByText[body.text];
    receivedTexts.push(body.text);
    return body;
  });
  return { server, receivedTexts, errorsByText, ...(await startWriteQueue(server, KINDS)) };
}

async function addTexts(queue, texts, kind = textWrite) {
  const writes = texts.map((text) => queue.addWrite(kind, { text }));
  await jest.advanceTimersByTimeAsync(0);
  return writes;
}

async function reconnect() {
  onlineManager.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => void jest.useFakeTimers());

test('sends the writes added while offline in order on reconnection', async () => {
  const { queue, receivedTexts } = await createScenario();
  onlineManager.setOnline(false);
  await addTexts(queue, ['A', 'B']);
  expect(receivedTexts).toEqual([]);

  await reconnect();

  expect(receivedTexts).toEqual(['A', 'B']);
  expect(queue.hasWrites()).toBe(false);
});

test('keeps the id and occurredAt of a write across a restart', async () => {
  const { server, queue, stop } = await createScenario();
  onlineManager.setOnline(false);
  const expectedTime = new Date().toISOString();
  const [{ id }] = await addTexts(queue, ['A']);
  stop();
  jest.advanceTimersByTime(60_000);

  const restarted = await startWriteQueue(server, KINDS);

  expect(restarted.queue.listWrites(textWrite)).toMatchObject([{ id, occurredAt: expectedTime }]);
});

test.each([
  ['no response', new Error('Connection reset')],
  ['a 401', new ApiError(401, { code: 'UNAUTHORIZED' })],
  ['a 429', new ApiError(429, { code: 'RATE_LIMITED' })],
  ['a 500', new ApiError(500, { code: 'INTERNAL_ERROR' })],
  ['a 404 from a proxy', new ApiError(404, undefined)],
])('retries with the same Idempotency-Key, ahead of later writes, after %s', async (_, error) => {
  const { server, queue, errorsByText } = await createScenario({ A: error });
  const [firstWrite, secondWrite] = await addTexts(queue, ['A', 'B']);
  delete errorsByText.A;

  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);

  const keys = server.listRequests('put', '/notes/first').map((request) => request.idempotencyKey);
  expect(keys).toEqual([firstWrite.id, firstWrite.id, secondWrite.id]);
});

test('sends another lane while one is failing', async () => {
  const { queue, receivedTexts } = await createScenario({ A: new ApiError(500, undefined) });
  await addTexts(queue, ['A']);

  queue.addWrite(textWrite, { lane: 'second', text: 'B' });
  await jest.advanceTimersByTimeAsync(0);

  expect(receivedTexts).toEqual(['B']);
});

test('shows a refusal and sends the next write', async () => {
  const { queue, receivedTexts, refusalMessages } = await createScenario({ A: REFUSAL });

  await addTexts(queue, ['A', 'B']);

  expect(refusalMessages).toEqual(['A wasn’t sent. The event has ended.']);
  expect(receivedTexts).toEqual(['B']);
  expect(queue.hasWrites()).toBe(false);
});

test('keeps a refused write with its refusal if shouldKeepRefused returns true', async () => {
  const { queue, receivedTexts, refusalMessages } = await createScenario({ A: REFUSAL });

  await addTexts(queue, ['A', 'B'], keptWrite);

  expect(queue.listWrites(keptWrite)).toMatchObject([
    { payload: { text: 'A' }, refusal: { code: REFUSAL.code, message: REFUSAL.message } },
  ]);
  expect(receivedTexts).toEqual(['B']);
  expect(refusalMessages).toEqual([]);
});

test('sends a kept write again only after retryWrite', async () => {
  const { queue, receivedTexts, errorsByText } = await createScenario({ A: REFUSAL });
  const [{ id }] = await addTexts(queue, ['A'], keptWrite);
  delete errorsByText.A;
  await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
  expect(receivedTexts).toEqual([]);

  queue.retryWrite(id);
  await jest.advanceTimersByTimeAsync(0);

  expect(receivedTexts).toEqual(['A']);
});

test('removeWrites removes only the matching writes of its kind', async () => {
  const { queue, receivedTexts } = await createScenario();
  onlineManager.setOnline(false);
  await addTexts(queue, ['A', 'B']);
  await addTexts(queue, ['A'], keptWrite);

  queue.removeWrites(textWrite, ({ payload }) => payload.text === 'A');
  await reconnect();

  expect(receivedTexts).toEqual(['B', 'A']);
});

test('sends the replacement of a write that is in flight after it', async () => {
  const { queue, receivedTexts } = await createScenario();
  queue.addWrite(textWrite, { text: 'A' });

  queue.replaceWrites(textWrite, () => true, { text: 'B' });
  await jest.advanceTimersByTimeAsync(0);

  expect(receivedTexts).toEqual(['A', 'B']);
});

test('sends a paused lane when it is resumed', async () => {
  const { queue, receivedTexts } = await createScenario();
  const resumeLane = queue.pauseLane('first');
  await addTexts(queue, ['A']);
  expect(receivedTexts).toEqual([]);

  resumeLane();
  await jest.advanceTimersByTimeAsync(0);

  expect(receivedTexts).toEqual(['A']);
});

test('listWrites returns the same array after a write of another kind', async () => {
  const { queue } = await createScenario();
  onlineManager.setOnline(false);
  await addTexts(queue, ['A']);
  const expectedWrites = queue.listWrites(textWrite);

  await addTexts(queue, ['B'], keptWrite);

  expect(queue.listWrites(textWrite)).toBe(expectedWrites);
});

test('throws for a kind that is not listed', async () => {
  const { queue } = await createScenario();

  expect(() => queue.addWrite({ ...textWrite, name: 'unlisted' }, {})).toThrow('"unlisted"');
});

test.each(['[{"id":', '{}', '[null]', '[{"kindName":"removed"}]'])(
  'starts empty when the stored queue is %s',
  async (storedText) => {
    await AsyncStorage.setItem('housewarm/users/user-maya/write-queue', storedText);

    const { queue } = await createScenario();

    expect(queue.hasWrites()).toBe(false);
  },
);

/** Applies each Idempotency-Key once, and consumes one of faults for each request. */
function createFaultyServer(faults) {
  const server = createInMemoryApi();
  const remainingFaults = [...faults];
  const appliedKeys = new Set();
  const textsByLane = { first: [], second: [] };
  server.setHandler('put', '/notes/{userId}', ({ path, body }) => {
    const fault = remainingFaults.shift();
    if (fault === 'lostRequest') throw new Error('Connection refused');
    const { idempotencyKey } = server.listRequests('put', `/notes/${path.userId}`).at(-1);
    if (!appliedKeys.has(idempotencyKey)) textsByLane[path.userId].push(body.text);
    appliedKeys.add(idempotencyKey);
    if (fault === 'lostResponse') throw new Error('Connection reset');
    return body;
  });
  return { server, textsByLane };
}

test('applies each write once and in lane order, under any faults and restarts', async () => {
  const stepsArbitrary = array(
    constantFrom('first', 'second', 'disconnect', 'connect', 'restart', 'wait'),
    { maxLength: 30, size: 'max' },
  );
  const faultsArbitrary = array(constantFrom('none', 'lostRequest', 'lostResponse'));

  async function checkScenario(steps, faults) {
    await AsyncStorage.clear();
    const { server, textsByLane } = createFaultyServer(faults);
    const expectedTextsByLane = { first: [], second: [] };
    let app = await startWriteQueue(server, KINDS);
    for (const [index, step] of steps.entries()) {
      if (step in expectedTextsByLane) {
        app.queue.addWrite(textWrite, { lane: step, text: String(index) });
        expectedTextsByLane[step].push(String(index));
      } else if (step === 'restart') {
        app.stop();
        app = await startWriteQueue(server, KINDS);
      } else if (step === 'wait') await jest.advanceTimersByTimeAsync(RETRY_INTERVAL_MS);
      else onlineManager.setOnline(step === 'connect');
    }
    await reconnect();
    await jest.advanceTimersByTimeAsync(faults.length * RETRY_INTERVAL_MS);
    app.stop();

    expect(textsByLane).toEqual(expectedTextsByLane);
  }

  await assert(asyncProperty(stepsArbitrary, faultsArbitrary, checkScenario), { seed: 11 });
});
