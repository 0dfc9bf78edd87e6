import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { MINUTE_MS } from '../../src/shared/durations';
import { requestCode, requestLink, TEST_EMAIL } from '../support/sign-in';
import { startTestServer } from '../support/test-server';

const KEY = randomUUID();

describe.each([
  ['/auth/verify', async (server) => ({ code: await requestCode(server) })],
  ['/auth/link/verify', async (server) => ({ token: (await requestLink(server)).token })],
])('%s', (path, requestCredential) => {
  async function signInOnce(key) {
    const server = await startTestServer();
    const credential = await requestCredential(server);
    const sendRequest = (key, email = TEST_EMAIL) =>
      server.api
        .post(path)
        .set('Idempotency-Key', key)
        .send({ email, ...credential });
    return { server, sendRequest, session: (await sendRequest(key).expect(200)).body };
  }

  test('gives a retry with the same Idempotency-Key a session of the same account', async () => {
    const { server, sendRequest, session } = await signInOnce(KEY);

    const { token } = (await sendRequest(KEY)).body;

    const { body: account } = await server.api.get('/me').auth(token, { type: 'bearer' });
    expect(account.id).toBe(session.userId);
  });

  test.each([
    ['another key', KEY, randomUUID(), TEST_EMAIL],
    ['another email', KEY, KEY, 'omar@example.com'],
    ['a guessable key', '1', '1', TEST_EMAIL],
  ])('refuses a retry with %s', async (_, key, retryKey, retryEmail) => {
    const { sendRequest } = await signInOnce(key);

    expect((await sendRequest(retryKey, retryEmail)).status).toBe(422);
  });

  test('refuses a retry after 10 minutes', async () => {
    const { server, sendRequest } = await signInOnce(KEY);

    server.clock.advanceBy(10 * MINUTE_MS);

    expect((await sendRequest(KEY)).status).toBe(422);
  });
});
