import { expect, test } from 'vitest';

import { HOUR_MS } from '../../src/shared/durations';
import { STREAM_UNAUTHORIZED_CLOSE_CODE } from '../../src/shared/stream-protocol';
import { signIn } from '../support/sign-in';
import { connectStream } from '../support/stream-client';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

async function createSessions(server, sessionCount) {
  const sessions = [];
  while (sessions.length < sessionCount) sessions.push((await signIn(server)).body);
  return sessions;
}

async function listRevokedIndexes({ api }, sessions) {
  const responses = await Promise.all(
    sessions.map(({ token }) => api.get('/me').auth(token, { type: 'bearer' })),
  );
  return responses.flatMap(({ status }, index) => (status === 401 ? index : []));
}

test('evicts only the oldest of a user’s 21 sessions', async () => {
  const server = await startTestServer();
  const otherUser = createTestUser(server);

  const sessions = await createSessions(server, 21);

  expect(await listRevokedIndexes(server, [...sessions, otherUser])).toEqual([0]);
});

test('keeps the newest session when the clock has stepped back', async () => {
  const server = await startTestServer();
  const sessions = await createSessions(server, 20);
  server.clock.advanceBy(-HOUR_MS);

  sessions.push((await signIn(server)).body);

  expect(await listRevokedIndexes(server, sessions)).toEqual([0]);
});

test('closes the stream of the evicted session at once, and no other', async () => {
  const server = await startTestServer();
  const [oldestSession, keptSession] = await createSessions(server, 20);
  const oldestStream = await connectStream(server, oldestSession);
  const keptStream = await connectStream(server, keptSession);

  await signIn(server);

  expect(await keptStream.drainMessages()).toEqual([{ type: 'heartbeat' }]);
  expect(await oldestStream.waitForClose()).toBe(STREAM_UNAUTHORIZED_CLOSE_CODE);
});
