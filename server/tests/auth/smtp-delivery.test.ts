import { expect, onTestFinished, test, vi } from 'vitest';

import { enqueueMail } from '../../src/features/mail/mail-outbox';
import { getMailStatus } from '../../src/features/mail/mail-status';
import { SIGN_IN_MAIL_DEADLINE_MS } from '../../src/features/mail/sign-in-delivery';
import { DAY_MS } from '../../src/shared/durations';
import { TEST_EMAIL, verifyCode } from '../support/sign-in';
import { startSmtpServer } from '../support/smtp-server';
import { startTestServer } from '../support/test-server';

async function startServerWithSmtp(smtpOptions) {
  const smtp = await startSmtpServer(smtpOptions);
  const configOverrides = { trustedProxyCount: 1 };
  return { server: await startTestServer({ mailer: smtp.createMailer(), configOverrides }), smtp };
}

function requestCode(server, email = TEST_EMAIL) {
  return server.api.post('/auth/code').send({ email });
}

/** Resolves once the next mail has arrived, with a function that lets the server accept it. */
function suspendNextMail(smtp) {
  return new Promise((resolve) => {
    vi.spyOn(smtp, 'waitBeforeAccepting').mockImplementationOnce(() => new Promise(resolve));
  });
}

function readCode(mail) {
  return /\d{6}/.exec(mail.text)[0];
}

test('signs in with a code delivered over SMTP', async () => {
  const { server, smtp } = await startServerWithSmtp();

  await requestCode(server).expect(204);

  const [mail] = smtp.receivedMails;
  expect(mail.to.text).toBe(TEST_EMAIL);
  expect(mail.from.value).toEqual([{ name: 'Housewarm', address: 'hello@example.com' }]);
  await verifyCode(server, readCode(mail)).expect(200);
});

test('responds 422 on email for 550 5.1.1, also to a repeated request', async () => {
  const { server, smtp } = await startServerWithSmtp();
  smtp.recipientReply = '550 5.1.1 User unknown';
  await requestCode(server).expect(422);

  const { body } = await requestCode(server).expect(422);

  expect(body.fieldErrors.email).toBe('That address can’t receive email. Check the spelling.');
  expect(getMailStatus(server.context).needsAttention).toBe(false);
});

test('responds 503 when SMTP refuses to relay, and sends on an immediate retry', async () => {
  const { server, smtp } = await startServerWithSmtp();
  smtp.recipientReply = '550 5.7.1 Relaying denied';
  await requestCode(server).expect(503);

  smtp.recipientReply = null;
  await requestCode(server).expect(204);

  expect(smtp.receivedMails).toHaveLength(1);
});

test('reports SMTP as unavailable from a failed sign-in mail until one succeeds', async () => {
  const { server, smtp } = await startServerWithSmtp();
  smtp.recipientReply = '450 4.7.0 Try again later';
  await requestCode(server).expect(503);
  expect(getMailStatus(server.context).needsAttention).toBe(true);

  smtp.recipientReply = null;
  await requestCode(server).expect(204);

  expect(getMailStatus(server.context).needsAttention).toBe(false);
});

test('responds at the deadline, and accepts the code that a slow SMTP server delivers later', async () => {
  const { server, smtp } = await startServerWithSmtp();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const statusPromise = requestCode(server).then(({ status }) => status);
  const acceptMail = await suspendNextMail(smtp);

  vi.advanceTimersByTime(SIGN_IN_MAIL_DEADLINE_MS);

  expect(await statusPromise).toBe(204);
  acceptMail();
  await expect.poll(() => smtp.receivedMails).toHaveLength(1);
  await verifyCode(server, readCode(smtp.receivedMails[0])).expect(200);
});

test('delivers 30 simultaneous codes through an SMTP server that allows 10 connections', async () => {
  const { server, smtp } = await startServerWithSmtp({ maxClients: 10 });

  const responses = await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      requestCode(server, `guest${index}@example.com`).set('X-Forwarded-For', `192.0.2.${index}`),
    ),
  );

  expect(responses.map(({ status }) => status)).toEqual(Array(30).fill(204));
  await expect.poll(() => smtp.receivedMails).toHaveLength(30);
});

test('delivers a code ahead of the mail in the outbox', async () => {
  const { server, smtp } = await startServerWithSmtp();
  const mail = { userId: null, subject: 'Queued', text: 'Text', html: '<p>Text</p>' };
  for (let index = 0; index < 10; index++) {
    enqueueMail(server.context, { ...mail, expiresAt: server.clock.now() + DAY_MS });
  }
  const jobsPromise = server.runJobs();
  const acceptMail = await suspendNextMail(smtp);

  await requestCode(server).expect(204);
  acceptMail();
  await jobsPromise;

  expect(smtp.receivedMails).toHaveLength(11);
  expect(smtp.receivedMails[0].recipients).toEqual([TEST_EMAIL]);
});
