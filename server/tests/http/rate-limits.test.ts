import { expect, test } from 'vitest';

import { DEFAULT_RATE_LIMITS } from '../../src/middleware/rate-limit';
import { HOUR_MS } from '../../src/shared/durations';
import { signIn } from '../support/sign-in';
import { startTestServer } from '../support/test-server';
import { createTestUsers } from '../support/test-users';

function expectRateLimited({ status, body, headers }) {
  expect([status, body.code]).toEqual([429, 'RATE_LIMITED']);
  expect(headers['retry-after']).toMatch(/^[1-9]\d*$/);
}

test('allows one IP address 200 sign-ins an hour, then responds 429 with Retry-After', async () => {
  const server = await startTestServer();
  for (let index = 0; index < 200; index++) {
    expect((await signIn(server, `attendee${index}@example.com`)).status).toBe(200);
  }

  expectRateLimited(await server.api.post('/auth/code').send({ email: 'maya@example.com' }));
});

test.each([
  ['request', 'get', '/me'],
  ['follow', 'post', '/follows'],
  ['block', 'post', '/blocks'],
  ['report', 'post', '/reports'],
  ['photoUpload', 'put', '/me/photo'],
  ['photoUpload', 'post', '/me/room-photos'],
  ['photoDownload', 'get', '/room-photos/unknown'],
])('counts the %s limit per user', async (limitName, method, path) => {
  const rateLimits = { ...DEFAULT_RATE_LIMITS, [limitName]: { limit: 1, windowMs: HOUR_MS } };
  const server = await startTestServer({ configOverrides: { rateLimits } });
  const [firstUser, secondUser] = createTestUsers(server, 2);

  const { status: expectedStatus } = await firstUser.api[method](path);

  expectRateLimited(await firstUser.api[method](path));
  expect(expectedStatus).not.toBe(429);
  expect((await secondUser.api[method](path)).status).toBe(expectedStatus);
});

test.each([
  ['codeRequest', '/auth/code', '/delete-account'],
  ['report', '/reports', '/events/unknown/reports'],
])('shares the %s limit between %s and %s', async (limitName, firstPath, secondPath) => {
  const rateLimits = { ...DEFAULT_RATE_LIMITS, [limitName]: { limit: 1, windowMs: HOUR_MS } };
  const [user] = createTestUsers(await startTestServer({ configOverrides: { rateLimits } }), 1);

  await user.api.post(firstPath);

  expect((await user.api.post(secondPath)).status).toBe(429);
});
