import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';

import { users } from '../../src/database/schema/accounts';
import { getMailStatus } from '../../src/features/mail/mail-status';
import {
  createUnsubscribeUrl,
  enqueueOptionalMail,
} from '../../src/features/notifications/optional-mail';
import { DAY_MS } from '../../src/shared/durations';
import { cancelEvent, setUpConfirmedRsvp } from '../support/event-scenarios';
import { disableSetting } from '../support/follow-up-scenario';
import { blockUser } from '../support/profile-requests';
import { startSmtpServer } from '../support/smtp-server';
import { startTestServer } from '../support/test-server';
import { createTestUsers, fetchJson } from '../support/test-users';

function getUnsubscribePath({ context }, { userId }) {
  return createUnsubscribeUrl(context, userId).replace(context.publicUrl, '');
}

async function setUpRecipient(serverOptions) {
  const server = await startTestServer(serverOptions);
  const [recipient, follower] = createTestUsers(server, 2);
  function enqueueFollowerMail() {
    enqueueOptionalMail(server.context, {
      userId: recipient.userId,
      requiredSetting: 'newFollower',
      mentionedUserIds: [follower.userId],
      expiresAt: server.clock.now() + DAY_MS,
      content: { subject: 'New follower', heading: 'New follower', paragraphs: ['Say hello.'] },
    });
  }
  const unsubscribePath = getUnsubscribePath(server, recipient);
  return { server, recipient, follower, enqueueFollowerMail, unsubscribePath };
}

function banUser({ context }, { userId }) {
  context.database.update(users).set({ isBanned: true }).where(eq(users.id, userId)).run();
}

async function isEmailEnabled(user) {
  return (await fetchJson(user, '/me/notification-settings')).isEmailEnabled;
}

test('unsubscribes by the one-click POST that the RFC 8058 headers describe', async () => {
  const smtp = await startSmtpServer();
  const { server, recipient, enqueueFollowerMail } = await setUpRecipient({
    mailer: smtp.createMailer(),
  });
  enqueueFollowerMail();
  await server.runJobs();
  const headers = smtp.receivedMails[0].headerLines.map(({ line }) => line).join('\n');
  expect(headers).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  const [, path] = /^List-Unsubscribe: <https:\/\/housewarm\.example(\S+)>$/m.exec(headers);

  await server.api.post(path).type('form').send('List-Unsubscribe=One-Click').expect(200);

  expect(await isEmailEnabled(recipient)).toBe(false);
});

test('accepts a repeated one-click POST as multipart/form-data', async () => {
  const { server, recipient, unsubscribePath } = await setUpRecipient();

  await server.api.post(unsubscribePath).field('List-Unsubscribe', 'One-Click').expect(200);
  await server.api.post(unsubscribePath).field('List-Unsubscribe', 'One-Click').expect(200);

  expect(await isEmailEnabled(recipient)).toBe(false);
});

test('changes nothing when the unsubscribe page is opened', async () => {
  const { server, recipient, unsubscribePath } = await setUpRecipient();

  await server.api.get(unsubscribePath).expect(200);

  expect(await isEmailEnabled(recipient)).toBe(true);
});

test('refuses an altered unsubscribe token', async () => {
  const { server, recipient, unsubscribePath } = await setUpRecipient();

  const { text } = await server.api.post(unsubscribePath.slice(0, -4)).expect(400);

  expect(text).toContain('This unsubscribe link isn’t valid');
  expect(await isEmailEnabled(recipient)).toBe(true);
});

test.each(['get', 'post'])('shows a purged account as unsubscribed on %s', async (method) => {
  const { server, recipient, unsubscribePath } = await setUpRecipient();
  await recipient.api.delete('/me').expect(204);
  await server.runJobs();

  expect((await server.api[method](unsubscribePath).expect(200)).text).toContain('Unsubscribed');
});

test('sends a cancellation to an unsubscribed user, without an unsubscribe link', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  await server.api.post(getUnsubscribePath(server, attendee)).expect(200);
  await cancelEvent(event).expect(200);

  await server.runJobs();

  const mail = server.mailer.listMessagesTo(attendee.email).at(-1);
  expect(mail.subject).toBe('Cancelled: Roommate Night');
  expect(JSON.stringify(mail)).not.toMatch(/unsubscribe/i);
});

test.each(['isEmailEnabled', 'newFollower'])('queues nothing while %s is off', async (setting) => {
  const { server, recipient, enqueueFollowerMail } = await setUpRecipient();
  await disableSetting(recipient, setting);

  enqueueFollowerMail();

  expect(getMailStatus(server.context).queuedCount).toBe(0);
});

test.each(
  Object.entries({
    'an unsubscribe': ({ server, unsubscribePath }) => server.api.post(unsubscribePath),
    'turning off its toggle': ({ recipient }) => disableSetting(recipient, 'newFollower'),
    'a block by the recipient': ({ recipient, follower }) => blockUser(recipient, follower),
    'a block by the mentioned user': ({ recipient, follower }) => blockUser(follower, recipient),
    'a ban of the recipient': ({ server, recipient }) => banUser(server, recipient),
    'a ban of the mentioned user': ({ server, follower }) => banUser(server, follower),
    'the deletion of the mentioned user': ({ follower }) => follower.api.delete('/me'),
  }),
)('discards queued mail after %s', async (_description, applyChange) => {
  const scenario = await setUpRecipient();
  const { server } = scenario;
  scenario.enqueueFollowerMail();
  await applyChange(scenario);

  await server.runJobs();

  expect(server.mailer.sentMessages).toEqual([]);
  expect(getMailStatus(server.context)).toMatchObject({ queuedCount: 0, needsAttention: false });
});

test('purges a mail that awaits its retry together with the user whom it mentions', async () => {
  const { server, follower, enqueueFollowerMail } = await setUpRecipient();
  server.mailer.isAvailable = false;
  enqueueFollowerMail();
  await server.runJobs();
  await follower.api.delete('/me').expect(204);

  await server.runJobs();

  expect(getMailStatus(server.context).queuedCount).toBe(0);
});
