import { expect, test } from 'vitest';

import { emailSchema } from '../../src/routes/schemas/auth';
import { getLatestCode, verifyCode } from '../support/sign-in';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

function getErrorMessage(text) {
  return emailSchema.safeParse(text).error.issues[0].message;
}

test.each([
  ' Sam@Example.COM ',
  '\u200bsam@example.com\u00a0\n',
  'ｓａｍ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  'sam@example。com',
  'sam@example.com. ',
  'mailto:sam@example.com',
  '<sam@example.com>',
  'Sam Lee <sam@example.com>',
  '“Lee, Sam J.” < sam@example.com >;',
  'sam@example.com <sam@example.com>',
  '李明 🙂<sam@example.com>',
])('reads %j as sam@example.com', (text) => {
  expect(emailSchema.parse(text)).toBe('sam@example.com');
});

test.each([
  ['O’Brien+rooms@example.com', "o'brien+rooms@example.com"],
  ['sam@MÜLLER.example', 'sam@xn--mller-kva.example'],
  ['sam@mu\u0308ller.example', 'sam@xn--mller-kva.example'],
  ['sam@xn--mller-kva.example', 'sam@xn--mller-kva.example'],
  ['sam@пример.испытание', 'sam@xn--e1afmkfd.xn--80akhbyknj4f'],
])('stores %j as %s', (text, expectedEmail) => {
  expect(emailSchema.parse(text)).toBe(expectedEmail);
});

test.each([
  '',
  'maya@example',
  'maya lee@example.com',
  '"maya"@example.com',
  'maya%example.org@example.com',
  'maya@[192.0.2.1]',
  'maya@xn--a.example',
  'maya@\ud800.example',
  'maya@example.com, omar@example.com',
  'maya@example.com, Omar <omar@example.com>',
  'maya@example.com\r\nBcc: omar@example.com',
  `${'m'.repeat(250)}@example.com`,
])('refuses invalid email %#', (text) => {
  expect(getErrorMessage(text)).toBe('Enter an email address, like name@example.com.');
});

test('names the cause for a local part with an accent', () => {
  expect(getErrorMessage('josé@example.com')).toMatch(/before the @ with plain letters/);
});

test('responds 422 to an invalid email and sends nothing', async () => {
  const server = await startTestServer();

  const response = await server.api.post('/auth/code').send({ email: 'maya@' }).expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['email']);
  expect(server.mailer.sentMessages).toEqual([]);
});

test('finds an account stored in Punycode by its Unicode address, and shows that form', async () => {
  const server = await startTestServer();
  const { userId, email } = createTestUser(server, { email: 'sam@xn--mller-kva.example' });
  const typedEmail = 'Sam Lee <sam@müller.example>';

  await server.api.post('/auth/code').send({ email: typedEmail }).expect(204);
  const { body: session } = await verifyCode(server, getLatestCode(server, email), typedEmail);

  const { body: account } = await server.api.get('/me').auth(session.token, { type: 'bearer' });
  expect(account).toMatchObject({ id: userId, email: 'sam@müller.example' });
});
