import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';

import { createSmtpMailer } from '../../src/lib/mailer';
import { TEST_EMAIL, verifyCode } from '../support/sign-in';
import { startTestServer } from '../support/test-server';

async function startServerWithSmtp() {
  const inbox = { messages: [], isAccepting: true };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, callback) =>
      callback(inbox.isAccepting ? undefined : new Error('inbox.isAccepting is false')),
    async onData(stream, _session, callback) {
      inbox.messages.push(await simpleParser(stream));
      callback();
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

  const smtpUrl = `smtp://127.0.0.1:${listener.address().port}`;
  const mailer = createSmtpMailer(smtpUrl, 'Housewarm <hello@example.com>');
  return { server: await startTestServer({ mailer }), inbox };
}

test('signs in with a code delivered over SMTP', async () => {
  const { server, inbox } = await startServerWithSmtp();

  await server.api.post('/auth/code').send({ email: TEST_EMAIL }).expect(204);

  const [message] = inbox.messages;
  expect(message.to.text).toBe(TEST_EMAIL);
  expect(message.from.value).toEqual([{ name: 'Housewarm', address: 'hello@example.com' }]);
  await verifyCode(server, /\d{6}/.exec(message.text)[0]).expect(200);
});

test('responds 503 when SMTP refuses the mail, and sends on an immediate retry', async () => {
  const { server, inbox } = await startServerWithSmtp();
  inbox.isAccepting = false;
  await server.api.post('/auth/code').send({ email: TEST_EMAIL }).expect(503);

  inbox.isAccepting = true;
  await server.api.post('/auth/code').send({ email: TEST_EMAIL }).expect(204);

  expect(inbox.messages).toHaveLength(1);
});
