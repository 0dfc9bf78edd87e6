import { expect, test } from 'vitest';

import { enqueueMail } from '../../src/features/mail/mail-outbox';
import { getMailStatus } from '../../src/features/mail/mail-status';
import { DAY_MS, MINUTE_MS } from '../../src/shared/durations';
import { createErrorLog } from '../support/error-log';
import { createSmtpError, startSmtpServer } from '../support/smtp-server';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

/** Queues one mail that expires in a day, and makes its first attempt. */
async function setUpFirstAttempt(recipientReply, smtpOptions) {
  const smtp = await startSmtpServer(smtpOptions);
  smtp.recipientReply = recipientReply;
  const { logger, errorEntries } = createErrorLog();
  const server = await startTestServer({ mailer: smtp.createMailer(), logger });
  enqueueMail(server.context, {
    userId: createTestUser(server).userId,
    subject: 'Cancelled',
    text: 'Text',
    html: '<p>Text</p>',
    expiresAt: server.clock.now() + DAY_MS,
  });
  await server.runJobs();

  function runJobsAfter(delayMs) {
    server.clock.advanceBy(delayMs);
    return server.runJobs();
  }
  return { smtp, errorEntries, runJobsAfter, getStatus: () => getMailStatus(server.context) };
}

test.each([
  '550 5.1.1 <maya@example.com> User unknown',
  '553 5.1.3 Bad address syntax',
  '556 5.1.10 Null MX',
  '550 Unrouteable address',
])('drops a mail after the reply %s', async (reply) => {
  const { errorEntries, getStatus } = await setUpFirstAttempt(reply);

  expect(getStatus()).toMatchObject({ queuedCount: 0, rejectedCount: 1, needsAttention: false });
  expect(errorEntries).toMatchObject([{ msg: 'mail dropped', reason: 'rejected' }]);
  expect(JSON.stringify(errorEntries)).not.toContain('@');
});

test.each([
  '450 4.1.1 Try again later',
  '421 4.3.2 Shutting down',
  '550 5.7.1 Relaying denied',
  '550 relay not permitted',
  '553 5.1.8 Sender domain unknown',
  '530 5.7.0 Authentication required',
])('retries a mail after the reply %s', async (reply) => {
  const { smtp, runJobsAfter } = await setUpFirstAttempt(reply);
  expect(smtp.receivedMails).toEqual([]);
  smtp.recipientReply = null;

  await runJobsAfter(MINUTE_MS);

  expect(smtp.receivedMails).toHaveLength(1);
});

test('keeps a mail when 550 5.1.1 refuses the sender', async () => {
  const { getStatus } = await setUpFirstAttempt(null, {
    onMailFrom: (_address, _session, callback) => callback(createSmtpError('550 5.1.1 Unknown')),
  });

  expect(getStatus()).toMatchObject({ queuedCount: 1, rejectedCount: 0 });
});

test('logs an error from the fifth failed attempt', async () => {
  const { errorEntries, runJobsAfter } = await setUpFirstAttempt('450 4.2.0 Try again later');

  for (let retryIndex = 0; retryIndex < 4; retryIndex++) await runJobsAfter(2 * MINUTE_MS);

  expect(errorEntries).toMatchObject([{ msg: 'mail delivery failed', attemptCount: 5 }]);
});

test('needs attention once a mail has been queued for more than 20 minutes', async () => {
  const { runJobsAfter, getStatus } = await setUpFirstAttempt('450 4.2.0 Try again later');
  await runJobsAfter(20 * MINUTE_MS);
  expect(getStatus().needsAttention).toBe(false);

  await runJobsAfter(MINUTE_MS);

  expect(getStatus()).toMatchObject({
    retryingCount: 1,
    oldestQueuedAgeMs: 21 * MINUTE_MS,
    lastFailure: { responseCode: 450 },
    needsAttention: true,
  });
});

test('logs an error for a mail that expires unsent, and reports it for a day', async () => {
  const { errorEntries, runJobsAfter, getStatus } = await setUpFirstAttempt('450 4.2.0 Try later');

  await runJobsAfter(DAY_MS);

  expect(errorEntries).toMatchObject([{ level: 50, msg: 'mail dropped', reason: 'expired' }]);
  expect(getStatus()).toMatchObject({ queuedCount: 0, droppedCount: 1, needsAttention: true });
  await runJobsAfter(DAY_MS);
  expect(getStatus()).toMatchObject({ droppedCount: 0, needsAttention: false });
});
