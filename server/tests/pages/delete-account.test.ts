import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { DEFAULT_RATE_LIMITS } from '../../src/middleware/rate-limit';
import { HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import { readDataFiles } from '../support/data-files';
import { banUser } from '../support/database-console';
import { createIncorrectCode, getLatestCode, signIn, TEST_EMAIL } from '../support/sign-in';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

function submitForm({ api }, step, fields) {
  return api.post(`/delete-account${step}`).type('form').send(fields).redirects(1);
}

function submitEmail(server, email = TEST_EMAIL) {
  return submitForm(server, '', { email });
}

function submitCode(server, code, idempotencyKey = randomUUID()) {
  return submitForm(server, '/code', { email: TEST_EMAIL, code, idempotencyKey });
}

function submitConfirmation(server, confirmationPage) {
  const token = /name="token" value="([^"]+)"/.exec(confirmationPage.text)?.[1];
  return submitForm(server, '/confirm', { token });
}

async function openConfirmationPage() {
  const server = await startTestServer();
  const user = createTestUser(server, { email: TEST_EMAIL });
  await submitEmail(server).expect(200);
  return { server, user, page: await submitCode(server, getLatestCode(server)).expect(200) };
}

test('deletes nothing before the confirmation', async () => {
  const { user } = await openConfirmationPage();

  expect((await user.api.get('/me')).status).toBe(200);
});

test('deletes and purges the account after the confirmation', async () => {
  const { server, user, page } = await openConfirmationPage();

  await submitConfirmation(server, page).expect(200);

  await user.api.get('/me').expect(401);
  await server.runJobs();
  expect(readDataFiles(server).includes(TEST_EMAIL)).toBe(false);
});

test('sends the same pages and mail for a known and an unknown address', async () => {
  async function collectTexts(server) {
    const codePage = await submitEmail(server);
    const code = getLatestCode(server);
    const confirmationPage = await submitCode(server, code);
    const donePage = await submitConfirmation(server, confirmationPage).expect(200);
    return [codePage, confirmationPage, donePage, ...server.mailer.sentMessages].map(({ text }) =>
      text.replace(/name="(token|idempotencyKey)" value="[^"]+"/, '').replaceAll(code, ''),
    );
  }
  const serverWithAccount = await startTestServer();
  createTestUser(serverWithAccount, { email: TEST_EMAIL });

  expect(await collectTexts(serverWithAccount)).toEqual(
    await collectTexts(await startTestServer()),
  );
});

test('says in the mail that the code deletes the account', async () => {
  const { server } = await openConfirmationPage();

  expect(server.mailer.sentMessages[0].subject).toMatch(/code to delete your Housewarm account$/);
});

test('shows the code form again, without a token, after an incorrect code', async () => {
  const server = await startTestServer();
  await submitEmail(server);

  const page = await submitCode(server, createIncorrectCode(getLatestCode(server))).expect(422);

  expect(page.text).toContain('That code isn’t right.');
  await submitConfirmation(server, page).expect(410);
});

test('accepts a second submission of the code form', async () => {
  const server = await startTestServer();
  const key = /name="idempotencyKey" value="([^"]+)"/.exec((await submitEmail(server)).text)[1];
  await submitCode(server, getLatestCode(server), key);

  expect((await submitCode(server, getLatestCode(server), key)).status).toBe(200);
});

test('accepts a second submission of the confirmation', async () => {
  const { server, page } = await openConfirmationPage();
  await submitConfirmation(server, page);

  expect((await submitConfirmation(server, page)).text).toContain('That’s done');
});

test('refuses a confirmation after 10 minutes', async () => {
  const { server, user, page } = await openConfirmationPage();
  server.clock.advanceBy(10 * MINUTE_MS);

  await submitConfirmation(server, page).expect(410);

  expect((await user.api.get('/me')).status).toBe(200);
});

test('refuses a confirmation for a newer account of the address', async () => {
  const { server, page } = await openConfirmationPage();
  await submitConfirmation(server, page);
  const newUser = createTestUser(server, { email: TEST_EMAIL });

  await submitConfirmation(server, page).expect(410);

  expect((await newUser.api.get('/me')).status).toBe(200);
});

test('keeps the ban of an account that is deleted', async () => {
  const { server, user, page } = await openConfirmationPage();
  banUser(server, user);

  await submitConfirmation(server, page).expect(200);

  expect((await signIn(server)).status).toBe(403);
});

test('keeps an invalid email in its field, escaped', async () => {
  const { text } = await submitEmail(await startTestServer(), '"><script>').expect(422);

  expect(text).toContain('value="&quot;>&lt;script>"');
  expect(text).toContain('Enter an email address');
});

test('keeps the email and says to wait past the limit on code requests', async () => {
  const rateLimits = { ...DEFAULT_RATE_LIMITS, codeRequest: { limit: 1, windowMs: HOUR_MS } };
  const server = await startTestServer({ configOverrides: { rateLimits } });
  await submitEmail(server);

  const { text } = await submitEmail(server, 'omar@example.com').expect(429);

  expect(text).toMatch(/value="omar@example.com".*Wait a little/);
});

test.each([
  [422, 'a repeated field', 'email=a@example.com&email=b@example.com'],
  [413, 'a form above 16 kB', `email=${'a'.repeat(16 * 1024)}`],
])('responds with a %i page to %s', async (expectedStatus, _, body) => {
  const response = await submitForm(await startTestServer(), '', body);

  expect([response.status, response.type]).toEqual([expectedStatus, 'text/html']);
});
