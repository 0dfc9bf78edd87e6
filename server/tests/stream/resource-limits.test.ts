import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { setFlagsFromString } from 'node:v8';
import { runInNewContext } from 'node:vm';

import { beforeEach, expect, test, vi } from 'vitest';

import { AUTHENTICATION_TIMEOUT_MS } from '../../src/routes/stream';
import { installFakeTimers } from '../support/fake-timers';
import { connectStream, openStream } from '../support/stream-client';
import { startTestServer } from '../support/test-server';
import { createTestUser, createTestUsers } from '../support/test-users';

const MEGABYTE = 1024 * 1024;
const CHUNK_BYTES = 32_000;
// Well above what the kernel's socket buffers absorb before the server has to queue anything.
const MAX_SENT_BYTES = 32 * MEGABYTE;
const MAX_PING_PAYLOAD_BYTES = 125;
const EVENT_UPDATE = { type: 'eventUpdated', eventId: 'event' };

beforeEach(installFakeTimers);

function measureRetainedBytes() {
  setFlagsFromString('--expose-gc');
  runInNewContext('gc()');
  const { heapUsed, external } = process.memoryUsage();
  return heapUsed + external;
}

async function mapSequentially(items, mapItem) {
  const results = [];
  for (const item of items) results.push(await mapItem(item));
  return results;
}

async function connectStalledClient(server, user) {
  const client = await connectStream(server, user);
  client.socket.pause();
  return client;
}

async function expectDisconnectWhileSending({ context }, { userId }, sendChunk) {
  let sentBytes = 0;
  while (context.sockets.isConnected(userId) && sentBytes < MAX_SENT_BYTES) {
    sendChunk();
    sentBytes += CHUNK_BYTES;
    await yieldToEventLoop();
  }
  expect(context.sockets.isConnected(userId)).toBe(false);
}

test('bounds the memory of 600 active, 50 stalled and 350 unauthenticated sockets', async () => {
  const server = await startTestServer();
  const { sockets } = server.context;
  const activeUsers = createTestUsers(server, 600);
  const stalledUsers = createTestUsers(server, 50);
  const largeMessage = { type: 'eventUpdated', eventId: 'x'.repeat(CHUNK_BYTES) };
  // The budget includes the clients, which share this process.
  const maxRetainedBytes = measureRetainedBytes() + 32 * MEGABYTE;

  const activeClients = await mapSequentially(activeUsers, (user) => connectStream(server, user));
  await mapSequentially(stalledUsers, (user) => connectStalledClient(server, user));
  const unauthenticatedClients = await mapSequentially(Array(350), () => openStream(server));
  expect(measureRetainedBytes()).toBeLessThan(maxRetainedBytes);

  await mapSequentially(stalledUsers, (user) =>
    expectDisconnectWhileSending(server, user, () => sockets.sendToUser(user.userId, largeMessage)),
  );
  vi.advanceTimersByTime(AUTHENTICATION_TIMEOUT_MS);
  await Promise.all(unauthenticatedClients.map((client) => client.waitForClose()));
  expect(measureRetainedBytes()).toBeLessThan(maxRetainedBytes);

  for (const user of activeUsers) sockets.sendToUser(user.userId, EVENT_UPDATE);
  for (const client of activeClients) expect(await client.readMessage()).toEqual(EVENT_UPDATE);
});

test('disconnects a client that sends pings and reads no pongs', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  const { socket } = await connectStalledClient(server, user);
  const payload = Buffer.alloc(MAX_PING_PAYLOAD_BYTES);

  await expectDisconnectWhileSending(server, user, () => {
    for (let index = 0; index < CHUNK_BYTES / payload.length; index++) socket.ping(payload);
  });
});

test('disconnects a client that sends a message over 1 kB', async () => {
  const server = await startTestServer();
  const client = await connectStream(server, createTestUser(server));

  client.socket.send('x'.repeat(1025));

  await expect(client.drainMessages()).rejects.toThrow('socket closed');
});

test('disconnects the oldest socket when a user opens a sixth', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);

  const [oldestClient, ...otherClients] = await mapSequentially(Array(6), () =>
    connectStream(server, user),
  );
  server.context.sockets.sendToUser(user.userId, EVENT_UPDATE);

  await expect(oldestClient.readMessage()).rejects.toThrow('socket closed');
  for (const client of otherClients) expect(await client.readMessage()).toEqual(EVENT_UPDATE);
});
