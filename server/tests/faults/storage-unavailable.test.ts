import { expect, test, vi } from 'vitest';

import { DAY_MS } from '../../src/shared/durations';
import { openDatabaseConsole } from '../support/database-console';
import { createPublishedEvent } from '../support/test-events';
import { createEventInput } from '../support/test-inputs';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchJson } from '../support/test-users';

const MAX_DRAFT_COUNT = 100;

function expectStorageUnavailable(response, expectedText = 'Try again in a moment.') {
  expect(response.status).toBe(503);
  expect(response.headers['retry-after']).toBe('5');
  expect(response.body).toEqual({
    code: 'STORAGE_UNAVAILABLE',
    message: expect.stringContaining(expectedText),
  });
}

function acquireWriteLock(server) {
  return openDatabaseConsole(server).exec('BEGIN IMMEDIATE');
}

/** Stops the database from growing, then creates drafts until one is refused. */
async function fillDatabase(server, host) {
  // SQLite raises a max_page_count below the current size to the current size.
  server.context.database.$client.pragma('max_page_count = 1');
  const input = createEventInput(server, { description: 'x'.repeat(1000) });
  for (let draftCount = 0; draftCount < MAX_DRAFT_COUNT; draftCount++) {
    const sendRequest = () =>
      host.api.post('/events').set('Idempotency-Key', `draft-${draftCount}`).send(input);
    const response = await sendRequest();
    if (response.status !== 200) return { response, draftCount, retryRequest: sendRequest };
  }
  throw new Error(`the database accepted ${MAX_DRAFT_COUNT} drafts without growing`);
}

async function countOwnEvents(host) {
  return (await fetchJson(host, '/me/events?limit=100')).items.length;
}

test('returns 503 while a console holds the write lock, and accepts the retry after it', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server);
  const user = createTestUser(server);
  const sendRsvp = () => user.api.post(`${event.path}/rsvp`).set('Idempotency-Key', 'rsvp');
  const connection = acquireWriteLock(server);

  expectStorageUnavailable(await sendRsvp());
  connection.exec('ROLLBACK');

  await sendRsvp().expect(200, { state: 'confirmed', waitlistPos: null });
});

test('serves a read while a write waits for the lock, and completes the write after it', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server);
  const user = createTestUser(server);
  const runTransaction = vi.spyOn(server.context.transactions, 'run');
  const connection = acquireWriteLock(server);

  const statusPromise = user.api.post(`${event.path}/rsvp`).then(({ status }) => status);
  await vi.waitUntil(() => runTransaction.mock.calls.length > 0, { timeout: 10_000, interval: 5 });
  await user.api.get('/me').expect(200);
  connection.exec('ROLLBACK');

  expect(await statusPromise).toBe(200);
});

test('never lets the synchronous driver wait for a lock', async () => {
  const { database } = (await startTestServer()).context;

  expect(database.$client.pragma('busy_timeout', { simple: true })).toBe(0);
});

test('sends no sign-in code that the locked database could not store', async () => {
  const server = await startTestServer();
  acquireWriteLock(server);

  expectStorageUnavailable(await server.api.post('/auth/code').send({ email: 'a@example.com' }));

  expect(server.mailer.sentMessages).toEqual([]);
});

test('serves reads under the write lock when the session is due for renewal', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server);
  const user = createTestUser(server);
  server.clock.advanceBy(DAY_MS);
  acquireWriteLock(server);

  for (const requestPath of ['/health', '/profiles', '/map', '/notifications', event.path]) {
    expect((await user.api.get(requestPath)).status, requestPath).toBe(200);
  }
});

test('starts while a console holds the write lock', async () => {
  const server = await startTestServer();
  acquireWriteLock(server);

  const restartedServer = await server.restart();

  expect(await fetchJson(restartedServer, '/health')).toEqual({ status: 'ok' });
});

test('returns 503 and keeps every earlier write when the database is full', async () => {
  const server = await startTestServer();
  const host = createTestUser(server, { isHost: true });

  const { response, draftCount } = await fillDatabase(server, host);

  expectStorageUnavailable(response, 'disk is full');
  expect(await countOwnEvents(host)).toBe(draftCount);
  expect(openDatabaseConsole(server).pragma('integrity_check', { simple: true })).toBe('ok');
});

test('accepts the refused write once the database can grow again', async () => {
  const server = await startTestServer();
  const host = createTestUser(server, { isHost: true });
  const { draftCount, retryRequest } = await fillDatabase(server, host);

  server.context.database.$client.pragma('max_page_count = 1000000');
  await retryRequest().expect(200);

  expect(await countOwnEvents(host)).toBe(draftCount + 1);
});

test('returns 503 from /health when the database connection is closed', async () => {
  const server = await startTestServer();
  server.context.database.$client.close();

  const response = await server.api.get('/health').expect(503);

  expect(response.body.code).toBe('DATABASE_UNAVAILABLE');
});
