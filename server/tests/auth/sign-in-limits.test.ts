import supertest from 'supertest';
import { expect, test } from 'vitest';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../src/shared/durations';
import {
  createIncorrectCode,
  getLatestCode,
  requestCode,
  requestLink,
  signIn,
  TEST_EMAIL,
  verifyCode,
  verifyLink,
} from '../support/sign-in';
import { startTestServer } from '../support/test-server';

function startProxiedServer() {
  return startTestServer({ configOverrides: { trustedProxyCount: 1 } });
}

/** Returns the server with an api whose X-Forwarded-For header names a documentation address. */
function createClient(server, hostNumber) {
  const api = supertest.agent(server.url).set('X-Forwarded-For', `192.0.2.${hostNumber}`);
  return { ...server, api };
}

async function submitTenIncorrectCodes(client) {
  for (let index = 0; index < 10; index++) {
    await verifyCode(client, createIncorrectCode(await requestCode(client))).expect(422);
  }
}

async function requestTenCodes(client) {
  for (let index = 0; index < 10; index++) {
    await requestCode(client);
    client.clock.advanceBy(MINUTE_MS);
  }
}

function sendCodeRequest(client) {
  return client.api.post('/auth/code').send({ email: TEST_EMAIL });
}

test('refuses even a new, correct code after 10 failures from one IP address', async () => {
  const server = await startProxiedServer();
  const lockedClient = createClient(server, 1);
  await submitTenIncorrectCodes(lockedClient);

  const response = await verifyCode(lockedClient, await requestCode(createClient(server, 2)));

  expect(response.status).toBe(429);
  expect(response.headers['retry-after']).toBe(String(DAY_MS / SECOND_MS));
});

test('lifts the failure limit after a day', async () => {
  const server = await startTestServer();
  await submitTenIncorrectCodes(server);

  server.clock.advanceBy(DAY_MS);

  expect((await signIn(server)).status).toBe(200);
});

test('keeps the failure count across a restart', async () => {
  const server = await startTestServer();
  await submitTenIncorrectCodes(server);

  expect((await sendCodeRequest(await server.restart())).status).toBe(429);
});

test('accepts a sign-in from another IP address after 10 failures', async () => {
  const server = await startProxiedServer();
  await submitTenIncorrectCodes(createClient(server, 1));

  expect((await signIn(createClient(server, 2))).status).toBe(200);
});

test('refuses every IP address after 30 failures', async () => {
  const server = await startProxiedServer();
  for (const hostNumber of [1, 2, 3]) {
    await submitTenIncorrectCodes(createClient(server, hostNumber));
  }

  expect((await verifyCode(createClient(server, 4), '123456')).status).toBe(429);
});

test.each([
  ['incorrect', submitTenIncorrectCodes],
  ['unused', requestTenCodes],
])('refuses a code but accepts a link after 30 %s codes', async (_, useTenAttempts) => {
  const server = await startProxiedServer();
  for (const hostNumber of [1, 2, 3]) await useTenAttempts(createClient(server, hostNumber));
  const ownerClient = createClient(server, 4);

  await sendCodeRequest(ownerClient).expect(429);

  expect((await verifyLink(ownerClient, await requestLink(ownerClient))).status).toBe(200);
});

test('ignores X-Forwarded-For when trustedProxyCount is 0', async () => {
  const server = await startTestServer();
  await submitTenIncorrectCodes(createClient(server, 1));

  expect((await sendCodeRequest(createClient(server, 2))).status).toBe(429);
});

test('mails an address at most 10 unused codes a day for one IP address', async () => {
  const server = await startTestServer();
  await requestTenCodes(server);

  const response = await sendCodeRequest(server).expect(429);

  expect(response.headers['retry-after']).toBe(String((DAY_MS - 10 * MINUTE_MS) / SECOND_MS));
  expect(server.mailer.sentMessages).toHaveLength(10);
});

test('mails an address at most 30 unused codes a day in all', async () => {
  const server = await startProxiedServer();
  for (const hostNumber of [1, 2, 3]) await requestTenCodes(createClient(server, hostNumber));

  await sendCodeRequest(createClient(server, 4)).expect(429);

  expect(server.mailer.sentMessages).toHaveLength(30);
});

test('resets the count of unused codes on sign-in', async () => {
  const server = await startTestServer();
  await requestTenCodes(server);

  await verifyCode(server, getLatestCode(server)).expect(200);

  expect((await signIn(server)).status).toBe(200);
});

test('does not count a code that could not be mailed', async () => {
  const server = await startTestServer();
  server.mailer.isAvailable = false;
  for (let index = 0; index < 10; index++) await sendCodeRequest(server).expect(503);

  server.mailer.isAvailable = true;

  expect((await signIn(server)).status).toBe(200);
});
