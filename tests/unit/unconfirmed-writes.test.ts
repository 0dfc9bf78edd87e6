import { onlineManager } from '@tanstack/react-query';

import { createApiClient } from '@/services/api/ApiClient';
import { ApiError, OfflineError, UnknownOutcomeError } from '@/services/api/ApiErrors';
import {
  RESEND_DELAYS_MS,
  RESEND_WINDOW_MS,
  UnconfirmedWrites,
} from '@/services/api/UnconfirmedWrites';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';

const LOST_RESPONSE = new Error('Connection reset');

/** The server throws each of errors in turn, and accepts the requests after them. */
function createScenario(...errors) {
  const server = createInMemoryApi();
  server.setHandler('put', '/notes/{userId}', ({ body }) =>
    errors.length > 0 ? Promise.reject(errors.shift()) : body,
  );
  const unconfirmedWrites = new UnconfirmedWrites();
  const api = createApiClient({
    apiUrl: 'https://api.example.com',
    httpAdapter: server.httpAdapter,
    unconfirmedWrites,
    onReachabilityChange: (isReachable) => onlineManager.setOnline(isReachable),
  });
  const outcomes = [];
  const addOutcome = (outcome) => outcomes.push(outcome);

  return {
    unconfirmedWrites,
    outcomes,
    listRequests: () => server.listRequests('put', '/notes/theo'),
    sendTexts(...texts) {
      for (const text of texts) {
        const request = { path: { userId: 'theo' }, body: { text } };
        api.put('/notes/{userId}', request).then(addOutcome, addOutcome);
      }
      return jest.runAllTimersAsync();
    },
  };
}

function reconnect() {
  onlineManager.setOnline(true);
  return jest.runAllTimersAsync();
}

beforeEach(() => void jest.useFakeTimers());

test('keeps a write pending after a lost response', async () => {
  const { unconfirmedWrites, outcomes, sendTexts } = createScenario(LOST_RESPONSE);

  await sendTexts('A');

  expect(outcomes).toEqual([]);
  expect(unconfirmedWrites.hasWrites()).toBe(true);
});

test.each([
  ['a lost response', LOST_RESPONSE],
  ['a 504 from a proxy', new ApiError(504, undefined)],
])('resolves with the response to an identical request after %s', async (_, error) => {
  const { unconfirmedWrites, outcomes, sendTexts, listRequests } = createScenario(error);
  await sendTexts('A');

  await reconnect();

  const [firstRequest, ...laterRequests] = listRequests();
  expect(laterRequests).toEqual([firstRequest]);
  expect(outcomes).toEqual([{ text: 'A' }]);
  expect(unconfirmedWrites.hasWrites()).toBe(false);
});

test('resends a later write only once the earlier one is confirmed', async () => {
  const { outcomes, sendTexts } = createScenario(LOST_RESPONSE, LOST_RESPONSE, LOST_RESPONSE);
  await sendTexts('A', 'B');

  await reconnect();
  await reconnect();

  expect(outcomes).toEqual([{ text: 'A' }, { text: 'B' }]);
});

test('does not resend a write that the API itself failed', async () => {
  const { outcomes, sendTexts } = createScenario(new ApiError(503, { code: 'UNAVAILABLE' }));

  await sendTexts('A');

  expect(outcomes).toEqual([expect.any(ApiError)]);
});

test('rejects a write that was started while offline', async () => {
  const { outcomes, sendTexts } = createScenario(LOST_RESPONSE);
  onlineManager.setOnline(false);

  await sendTexts('A');

  expect(outcomes).toEqual([expect.any(OfflineError)]);
});

test('rejects with UnknownOutcomeError when every response is lost', async () => {
  const errors = RESEND_DELAYS_MS.map(() => LOST_RESPONSE);
  const { outcomes, sendTexts } = createScenario(LOST_RESPONSE, ...errors);
  await sendTexts('A');

  for (let index = 0; index < errors.length; index++) await reconnect();

  expect(outcomes).toEqual([expect.any(UnknownOutcomeError)]);
});

test('does not resend a write after RESEND_WINDOW_MS', async () => {
  const { outcomes, sendTexts, listRequests } = createScenario(LOST_RESPONSE);
  await sendTexts('A');
  jest.advanceTimersByTime(RESEND_WINDOW_MS + 1);

  await reconnect();

  expect(listRequests()).toHaveLength(1);
  expect(outcomes).toEqual([expect.any(UnknownOutcomeError)]);
});

test('neither resends nor settles a write after close', async () => {
  const { unconfirmedWrites, outcomes, sendTexts, listRequests } = createScenario(LOST_RESPONSE);
  await sendTexts('A');

  unconfirmedWrites.close();
  await reconnect();

  expect(listRequests()).toHaveLength(1);
  expect(outcomes).toEqual([]);
});
