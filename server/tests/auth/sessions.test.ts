import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/shared/durations';
import { readDataFiles } from '../support/data-files';
import { signIn } from '../support/sign-in';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

test('issues a 256-bit token that no data file holds', async () => {
  const server = await startTestServer();

  const { token } = (await signIn(server)).body;

  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  expect(readDataFiles(server).includes(token)).toBe(false);
});

test('revokes only the session that signs out', async () => {
  const server = await startTestServer();
  const firstSession = createTestUser(server);
  const secondSession = createTestUser(server, { email: firstSession.email });

  await firstSession.api.delete('/auth/session').expect(204);

  expect((await firstSession.api.get('/me')).status).toBe(401);
  expect((await secondSession.api.get('/me')).status).toBe(200);
});

test('expires a session after 30 days unused', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);

  server.clock.advanceBy(30 * DAY_MS);

  expect((await user.api.get('/me')).status).toBe(401);
});

test('renews a session on use', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  server.clock.advanceBy(29 * DAY_MS);
  await user.api.get('/me').expect(200);

  server.clock.advanceBy(29 * DAY_MS);
  await server.runJobs();

  expect((await user.api.get('/me')).status).toBe(200);
});
