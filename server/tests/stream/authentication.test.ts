import { expect, test, vi } from 'vitest';

import { AUTHENTICATION_TIMEOUT_MS } from '../../src/routes/stream';
import { DAY_MS } from '../../src/shared/durations';
import {
  STREAM_HEARTBEAT_INTERVAL_MS,
  STREAM_UNAUTHORIZED_CLOSE_CODE,
} from '../../src/shared/stream-protocol';
import { banUser } from '../support/database-console';
import { installFakeTimers } from '../support/fake-timers';
import { connectStream, openStream } from '../support/stream-client';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const UNAUTHORIZED_CLOSE_MESSAGE = `closed with code ${STREAM_UNAUTHORIZED_CLOSE_CODE}`;

const REVOCATIONS = [
  ['a sign-out', (_server, user) => user.api.delete('/auth/session').expect(204)],
  ['an account deletion', (_server, user) => user.api.delete('/me').expect(204)],
  ['a ban', banUser],
  ['session expiry', (server) => server.clock.advanceBy(31 * DAY_MS)],
];

async function startServerWithUser() {
  installFakeTimers();
  const server = await startTestServer();
  return { server, user: createTestUser(server) };
}

test('sends ready after a valid token in the first message', async () => {
  const { server, user } = await startServerWithUser();
  const client = await openStream(server);

  client.socket.send(JSON.stringify({ token: user.token }));

  expect(await client.readMessage()).toEqual({ type: 'ready' });
});

test.each([
  ['an unknown token', '{"token":"unknown"}'],
  ['a token of the wrong type', '{"token":1}'],
  ['null', 'null'],
  ['invalid JSON', '{'],
  ['binary data', Buffer.from([0xff, 0x00])],
])('closes with 4401 when the first message is %s', async (_description, message) => {
  const { server } = await startServerWithUser();
  const client = await openStream(server);

  client.socket.send(message);

  expect(await client.waitForClose()).toBe(STREAM_UNAUTHORIZED_CLOSE_CODE);
});

test('ignores a valid token in the second message', async () => {
  const { server, user } = await startServerWithUser();
  const client = await openStream(server);

  client.socket.send('{}');
  client.socket.send(JSON.stringify({ token: user.token }));

  await expect(client.readMessage()).rejects.toThrow(UNAUTHORIZED_CLOSE_MESSAGE);
});

test('terminates only the unauthenticated socket at the authentication timeout', async () => {
  const { server, user } = await startServerWithUser();
  const authenticatedClient = await connectStream(server, user);
  const unauthenticatedClient = await openStream(server);

  vi.advanceTimersByTime(AUTHENTICATION_TIMEOUT_MS);

  await expect(unauthenticatedClient.readMessage()).rejects.toThrow('socket closed');
  expect(await authenticatedClient.drainMessages()).toEqual([]);
});

test('sends a notification to its recipient only', async () => {
  const { server, user } = await startServerWithUser();
  const follower = createTestUser(server);
  const recipientClient = await connectStream(server, user);
  const followerClient = await connectStream(server, follower);

  await follower.api.post('/follows').send({ followeeId: user.userId }).expect(200);

  expect(await recipientClient.drainMessages()).toMatchObject([
    { type: 'notification', notification: { type: 'newFollower', refId: follower.userId } },
    { type: 'profileUpdated', userId: follower.userId },
  ]);
  expect(await followerClient.drainMessages()).toEqual([
    { type: 'profileUpdated', userId: user.userId },
  ]);
});

test.each(REVOCATIONS)('withholds the next message after %s', async (_cause, revokeSession) => {
  const { server, user } = await startServerWithUser();
  const client = await connectStream(server, user);

  await revokeSession(server, user);
  server.context.sockets.sendToUser(user.userId, { type: 'eventUpdated', eventId: 'event' });

  await expect(client.readMessage()).rejects.toThrow(UNAUTHORIZED_CLOSE_MESSAGE);
});

test.each(REVOCATIONS)('closes at the next heartbeat after %s', async (_cause, revokeSession) => {
  const { server, user } = await startServerWithUser();
  const client = await connectStream(server, user);

  await revokeSession(server, user);
  vi.advanceTimersByTime(STREAM_HEARTBEAT_INTERVAL_MS);

  await expect(client.readMessage()).rejects.toThrow(UNAUTHORIZED_CLOSE_MESSAGE);
});

test('closes with 1011 when the session lookup throws during authentication', async () => {
  const { server, user } = await startServerWithUser();
  const client = await openStream(server);
  server.context.database.$client.close();

  client.socket.send(JSON.stringify({ token: user.token }));

  expect(await client.waitForClose()).toBe(1011);
});

test('closes with 1011 when the session lookup throws during a heartbeat', async () => {
  const { server, user } = await startServerWithUser();
  const client = await connectStream(server, user);
  server.context.database.$client.close();

  vi.advanceTimersByTime(STREAM_HEARTBEAT_INTERVAL_MS);

  expect(await client.waitForClose()).toBe(1011);
});
