import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import { readDataFiles } from '../support/data-files';
import { banUser } from '../support/database-console';
import { requestLink, TEST_EMAIL, verifyLink } from '../support/sign-in';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

test('mails a link on the public origin with a 256-bit token, and stores only hashes', async () => {
  const server = await startTestServer();

  const { url, token } = await requestLink(server);

  expect(url.origin).toBe('https://housewarm.example');
  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  expect([token, TEST_EMAIL].filter((text) => readDataFiles(server).includes(text))).toEqual([]);
});

test('accepts one of two simultaneous uses of a link', async () => {
  const server = await startTestServer();
  const link = await requestLink(server);

  const responses = await Promise.all([verifyLink(server, link), verifyLink(server, link)]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 422]);
});

test('refuses the token with another email', async () => {
  const server = await startTestServer();
  const { token } = await requestLink(server);

  const response = await verifyLink(server, { token, email: 'omar@example.com' });

  expect(response.body.code).toBe('LINK_EXPIRED');
});

test.each([
  [200, 90 * MINUTE_MS - 1],
  [422, 90 * MINUTE_MS],
])('responds %i to a link that is %i ms old', async (expectedStatus, ageMs) => {
  const server = await startTestServer();
  const link = await requestLink(server);

  server.clock.advanceBy(ageMs);

  expect((await verifyLink(server, link)).status).toBe(expectedStatus);
});

test.each([
  [1, HOUR_MS - 1],
  [2, HOUR_MS],
])(
  'has sent %i links after a second request at %i ms, and the first works',
  async (expectedCount, delayMs) => {
    const server = await startTestServer();
    const link = await requestLink(server);
    server.clock.advanceBy(delayMs);

    await requestLink(server);

    expect(server.mailer.sentMessages).toHaveLength(expectedCount);
    await verifyLink(server, link).expect(200);
  },
);

test('revokes the other links of the address on sign-in', async () => {
  const server = await startTestServer();
  const firstLink = await requestLink(server);
  server.clock.advanceBy(HOUR_MS);

  await verifyLink(server, await requestLink(server)).expect(200);

  expect((await verifyLink(server, firstLink)).status).toBe(422);
});

test('does not count a link that could not be mailed', async () => {
  const server = await startTestServer();
  server.mailer.isAvailable = false;
  await server.api.post('/auth/link').send({ email: TEST_EMAIL }).expect(503);

  server.mailer.isAvailable = true;

  expect((await verifyLink(server, await requestLink(server))).status).toBe(200);
});

test('refuses the link of a banned user', async () => {
  const server = await startTestServer();
  banUser(server, createTestUser(server, { email: TEST_EMAIL }));

  expect((await verifyLink(server, await requestLink(server))).status).toBe(403);
});

test('opens a page that links to the app and leaves the link usable', async () => {
  const server = await startTestServer();
  const link = await requestLink(server, 'maya+rooms@example.com');

  const { text } = await server.api.get(link.path).expect(200);

  expect(text).toContain(
    `href="housewarm://sign-in/link?email=maya%2Brooms%40example.com&amp;token=${link.token}"`,
  );
  await verifyLink(server, link).expect(200);
});

test('opens a 410 page for a used link', async () => {
  const server = await startTestServer();
  const link = await requestLink(server);
  await verifyLink(server, link);

  const { text } = await server.api.get(link.path).expect(410);

  expect(text).toContain('This link no longer works');
});
