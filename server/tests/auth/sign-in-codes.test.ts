import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import { readDataFiles } from '../support/data-files';
import { openDatabaseConsole } from '../support/database-console';
import {
  createIncorrectCode,
  getLatestCode,
  requestCode,
  signIn,
  TEST_EMAIL,
  verifyCode,
} from '../support/sign-in';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

test('creates an account without a profile on the first sign-in', async () => {
  const server = await startTestServer();

  const { body: session } = await signIn(server);

  const { body: account } = await server.api.get('/me').auth(session.token, { type: 'bearer' });
  expect(session.hasProfile).toBe(false);
  expect(account).toMatchObject({ id: session.userId, email: TEST_EMAIL, roles: [] });
});

test('responds identically for a known and an unknown email', async () => {
  const server = await startTestServer();
  async function collectResponses(email) {
    const responses = [
      await verifyCode(server, '123456', email),
      await server.api.post('/auth/code').send({ email }),
      await verifyCode(server, createIncorrectCode(getLatestCode(server, email)), email),
    ];
    return responses.map(({ status, text }) => ({ status, text }));
  }

  const knownResponses = await collectResponses(createTestUser(server).email);

  expect(await collectResponses('unknown@example.com')).toEqual(knownResponses);
});

test('accepts a code typed in two groups', async () => {
  const server = await startTestServer();
  const code = await requestCode(server);

  const response = await verifyCode(server, `${code.slice(0, 3)} ${code.slice(3)} `);

  expect(response.status).toBe(200);
});

test.each(['12345', '12345a', 123456])('refuses the malformed code %j with 422', async (code) => {
  const response = await verifyCode(await startTestServer(), code).expect(422);

  expect(response.body.fieldErrors).toEqual({ code: 'Enter the 6-digit code from your email.' });
});

test('stores a pending code and its email only as HMACs', async () => {
  const server = await startTestServer();

  await requestCode(server);

  const row = openDatabaseConsole(server).prepare('SELECT * FROM sign_in_codes').get();
  expect(row.code_hmac).toMatch(/^[0-9a-f]{64}$/);
  expect(readDataFiles(server).includes(TEST_EMAIL)).toBe(false);
});

test('accepts one of two simultaneous uses of a code', async () => {
  const server = await startTestServer();
  const code = await requestCode(server);

  const responses = await Promise.all([verifyCode(server, code), verifyCode(server, code)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 422]);
});

test('refuses the code of another email', async () => {
  const server = await startTestServer();
  const code = await requestCode(server, 'omar@example.com');

  expect((await verifyCode(server, code)).status).toBe(422);
});

test.each([
  [200, 10 * MINUTE_MS - 1],
  [422, 10 * MINUTE_MS],
])('responds %i to a code that is %i ms old', async (expectedStatus, ageMs) => {
  const server = await startTestServer();
  const code = await requestCode(server);

  server.clock.advanceBy(ageMs);

  expect((await verifyCode(server, code)).status).toBe(expectedStatus);
});

test.each([
  [200, 4],
  [422, 5],
])('responds %i to the correct code after %i failures', async (expectedStatus, failureCount) => {
  const server = await startTestServer();
  const code = await requestCode(server);

  for (let index = 0; index < failureCount; index++) {
    await verifyCode(server, createIncorrectCode(code)).expect(422);
  }

  expect((await verifyCode(server, code)).status).toBe(expectedStatus);
});

test('sends nothing for a second request within 60 s, and keeps the first code valid', async () => {
  const server = await startTestServer();
  const code = await requestCode(server);
  server.clock.advanceBy(MINUTE_MS - 1);

  await requestCode(server);

  expect(server.mailer.sentMessages).toHaveLength(1);
  await verifyCode(server, code).expect(200);
});

test('sends a new code for a request after 60 s', async () => {
  const server = await startTestServer();
  await requestCode(server);
  server.clock.advanceBy(MINUTE_MS);

  const code = await requestCode(server);

  expect(server.mailer.sentMessages).toHaveLength(2);
  await verifyCode(server, code).expect(200);
});

test('keeps the previous code valid when a resend fails', async () => {
  const server = await startTestServer();
  const code = await requestCode(server);
  server.clock.advanceBy(MINUTE_MS);
  server.mailer.isAvailable = false;

  await server.api.post('/auth/code').send({ email: TEST_EMAIL }).expect(503);

  expect((await verifyCode(server, code)).status).toBe(200);
});

test('reports the fifth failure as an expired code, and then sends a new one at once', async () => {
  const server = await startTestServer();
  const incorrectCode = createIncorrectCode(await requestCode(server));

  const errorCodes = [];
  while (errorCodes.length < 5) {
    errorCodes.push((await verifyCode(server, incorrectCode)).body.code);
  }

  expect(errorCodes.slice(3)).toEqual(['CODE_INCORRECT', 'CODE_EXPIRED']);
  expect((await signIn(server)).status).toBe(200);
});

test.each([MINUTE_MS, HOUR_MS])(
  'says to use the newest code for one sent %i ms earlier',
  async (delayMs) => {
    const server = await startTestServer();
    const earlierCode = await requestCode(server);
    server.clock.advanceBy(delayMs);
    await server.runJobs();
    await requestCode(server);

    const { body } = await verifyCode(server, earlierCode).expect(422);

    expect(body.message).toBe('That’s an earlier code. Use the one in our newest email.');
  },
);

test('counts no attempt for an earlier code', async () => {
  const server = await startTestServer();
  const earlierCode = await requestCode(server);
  server.clock.advanceBy(MINUTE_MS);
  const code = await requestCode(server);

  for (let index = 0; index < 5; index++) await verifyCode(server, earlierCode).expect(422);

  expect((await verifyCode(server, code)).status).toBe(200);
});

test('sends a new code after the clock steps back an hour', async () => {
  const server = await startTestServer();
  await requestCode(server);
  server.clock.advanceBy(-HOUR_MS);

  const code = await requestCode(server);

  expect(server.mailer.sentMessages).toHaveLength(2);
  await verifyCode(server, code).expect(200);
});

test('does not extend the lifetime of a code when the clock steps back an hour', async () => {
  const server = await startTestServer();
  const code = await requestCode(server);

  server.clock.advanceBy(-HOUR_MS);
  await server.runJobs();

  expect((await verifyCode(server, code)).body.code).toBe('CODE_EXPIRED');
});
