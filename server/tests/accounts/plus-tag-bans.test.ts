import { describe, expect, test } from 'vitest';

import { calculateHmac } from '../../src/lib/hashing';
import { DAY_MS } from '../../src/shared/durations';
import { banUser, openDatabaseConsole } from '../support/database-console';
import { signIn } from '../support/sign-in';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

/** Release 1.0.0 stored one HMAC of the whole address at the purge. */
async function startServerWithReleasedBan(email) {
  const server = await startTestServer();
  openDatabaseConsole(server)
    .prepare('INSERT INTO banned_emails (email_hmac) VALUES (?)')
    .run(calculateHmac(server.context.hmacSecret, email));
  return server;
}

describe.each([
  ['before the purge', 0],
  ['after the purge', 14 * DAY_MS],
])('%s', (_, elapsedMs) => {
  test.each([
    ['a@example.com', 'a+1@example.com', 403],
    ['a+1@example.com', 'a@example.com', 403],
    ['a+1@example.com', 'a+2+3@example.com', 403],
    ['ab@example.com', 'a@example.com', 200],
    ['a.b@example.com', 'a_b@example.com', 200],
    ['a@example.com', 'a+1@example.org', 200],
  ])('a ban of %s gives %s status %i', async (bannedEmail, email, expectedStatus) => {
    const server = await startTestServer();
    banUser(server, createTestUser(server, { email: bannedEmail }));
    await server.runJobs();
    server.clock.advanceBy(elapsedMs);
    await server.runJobs();

    expect((await signIn(server, email)).status).toBe(expectedStatus);
  });
});

test.each([
  ['a@example.com', 'a+1@example.com', 404],
  ['a+1@example.com', 'a@example.com', 404],
  ['a+1@example.com', 'a+z+3@example.com', 404],
  ['a@example.com', 'a.b@example.com', 200],
  ['a@example.com', 'a1+1@example.com', 200],
  ['a@example.com', 'a+1@example.co', 200],
  ['+1@example.com', '+2@example.com', 200],
])('a ban of %s gives the profile of %s status %i', async (bannedEmail, email, expectedStatus) => {
  const server = await startTestServer();
  const { userId } = createTestUser(server, { email });

  banUser(server, createTestUser(server, { email: bannedEmail }));

  await createTestUser(server).api.get(`/profiles/${userId}`).expect(expectedStatus);
});

test('lifting a ban restores the other accounts of its mailbox', async () => {
  const server = await startTestServer();
  const taggedUser = createTestUser(server, { email: 'a+1@example.com' });
  banUser(server, createTestUser(server, { email: 'a@example.com' }));
  await server.runJobs();
  await taggedUser.api.get('/me').expect(401);

  openDatabaseConsole(server).exec("UPDATE users SET is_banned = 0 WHERE email = 'a@example.com'");

  await taggedUser.api.get('/me').expect(200);
  await createTestUser(server).api.get(`/profiles/${taggedUser.userId}`).expect(200);
});

test('keeps the other accounts of a mailbox when one is deleted', async () => {
  const server = await startTestServer();
  const taggedUser = createTestUser(server, { email: 'a+1@example.com' });

  await createTestUser(server, { email: 'a@example.com' }).api.delete('/me').expect(204);

  expect((await taggedUser.api.get('/me')).status).toBe(200);
});

test('applies a ban stored by release 1.0.0 to plus tags', async () => {
  const server = await startServerWithReleasedBan('a@example.com');

  expect((await signIn(server, 'a+1@example.com')).status).toBe(403);
});

test('extends a tagged ban of release 1.0.0 to the mailbox once that address signs in', async () => {
  const server = await startServerWithReleasedBan('a+1@example.com');

  const responses = [
    await signIn(server, 'a+1@example.com'),
    await signIn(server, 'a+2@example.com'),
  ];

  expect(responses.map(({ status }) => status)).toEqual([403, 403]);
});
