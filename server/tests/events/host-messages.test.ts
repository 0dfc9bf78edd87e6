import { expect, test } from 'vitest';

import { readDataFiles } from '../support/data-files';
import { cancelEvent, setUpConfirmedRsvp, setUpFullEvent } from '../support/event-scenarios';
import { disableSetting } from '../support/follow-up-scenario';
import { blockUser } from '../support/profile-requests';
import { createDraftEvent } from '../support/test-events';
import { createTestUser, fetchJson, fetchNotificationTypes } from '../support/test-users';

function sendHostMessage(event, text = 'We’re downstairs', sender = event.host) {
  return sender.api.post(`${event.path}/host-messages`).send({ text });
}

async function fetchMessageTexts(user, event) {
  return (await fetchJson(user, event.path)).hostMessages?.map(({ text }) => text);
}

async function deliverHostMails(server) {
  await server.runJobs();
  return server.mailer.sentMessages.filter(({ subject }) => subject.startsWith('From your host'));
}

test('mails everyone with a seat, even with "Email me" off, and nobody on the waitlist', async () => {
  const { server, event, confirmedUsers } = await setUpFullEvent();
  await disableSetting(confirmedUsers[0], 'isEmailEnabled');

  await sendHostMessage(event).expect(200);

  const addresses = (await deliverHostMails(server)).map(({ to }) => to);
  expect(addresses.sort()).toEqual(confirmedUsers.map(({ email }) => email).sort());
});

test('escapes the text in the mail and keeps its lines', async () => {
  const { server, event } = await setUpConfirmedRsvp();

  await sendHostMessage(event, '<b>Downstairs</b>\r\nBcc: x@example.com').expect(200);

  const [{ text, html }] = await deliverHostMails(server);
  expect(text).toContain('> <b>Downstairs</b>\n> Bcc: x@example.com');
  expect(html).not.toContain('<b>');
});

test('each notification carries its own message', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();

  await sendHostMessage(event, 'First').expect(200);
  await sendHostMessage(event, 'Second').expect(200);

  expect((await fetchJson(attendee, '/notifications')).items).toMatchObject([
    { type: 'hostMessage', refId: event.id, shouldAlert: true, hostMessage: { text: 'Second' } },
    { type: 'hostMessage', hostMessage: { text: 'First' } },
  ]);
});

test('the event shows messages to its host and to whoever has a seat now', async () => {
  const { server, event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();
  await sendHostMessage(event, 'Hello').expect(200);

  await confirmedUsers[0].api.delete(`${event.path}/rsvp`).expect(200);

  for (const user of [event.host, confirmedUsers[1], waitlistedUsers[0]]) {
    expect(await fetchMessageTexts(user, event)).toEqual(['Hello']);
  }
  for (const user of [confirmedUsers[0], waitlistedUsers[1], createTestUser(server)]) {
    expect(await fetchMessageTexts(user, event)).toBeUndefined();
  }
});

test('skips a guest who blocked the host, and reveals no block by the host', async () => {
  const { server, event, confirmedUsers } = await setUpFullEvent();
  const [blockingUser, blockedUser] = confirmedUsers;
  await blockUser(blockingUser, event.host);
  await blockUser(event.host, blockedUser);

  await sendHostMessage(event, 'Hello').expect(200);

  expect(await fetchMessageTexts(blockingUser, event)).toEqual([]);
  expect(await fetchNotificationTypes(blockingUser)).toEqual([]);
  expect(await fetchMessageTexts(blockedUser, event)).toEqual(['Hello']);
  expect(await deliverHostMails(server)).toHaveLength(3);
});

test.each([
  ['500 emoji', '🏠'.repeat(500), 200],
  ['501 letters', 'a'.repeat(501), 422],
  ['white space', ' \n\u200b', 422],
])('answers a text of %s by its length', async (_name, text, expectedStatus) => {
  const { event } = await setUpConfirmedRsvp();

  await sendHostMessage(event, text).expect(expectedStatus);
});

test('accepts five of eight simultaneous messages', async () => {
  const { event } = await setUpConfirmedRsvp();

  const responses = await Promise.all(Array.from({ length: 8 }, () => sendHostMessage(event)));

  const errorCodes = responses.flatMap(({ body }) => body.code ?? []);
  expect(errorCodes).toEqual(Array(3).fill('HOST_MESSAGE_LIMIT_REACHED'));
});

test('a retry with the same Idempotency-Key sends once', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();

  await sendHostMessage(event).set('Idempotency-Key', 'host-message-key').expect(200);
  await sendHostMessage(event).set('Idempotency-Key', 'host-message-key').expect(200);

  expect(await fetchNotificationTypes(attendee)).toEqual(['hostMessage']);
});

test('only the host can send, and only until the event ends or is cancelled', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  await sendHostMessage(event, 'Hello', createTestUser(server, { isHost: true })).expect(403);
  await sendHostMessage(await createDraftEvent(server)).expect(409);
  server.clock.setTime(event.endsAt);
  await sendHostMessage(event).expect(409);
  server.clock.setTime(event.endsAt, -1);
  await sendHostMessage(event).expect(200);
  await cancelEvent(event).expect(200);
  await sendHostMessage(event).expect(409);
});

test('a message is in its sender’s export, and the purge erases it', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  await sendHostMessage(event, 'Call 555-0199').expect(200);
  server.mailer.isAvailable = false;
  const { hostMessages } = await fetchJson(event.host, '/me/export');

  await event.host.api.delete('/me').expect(204);
  await server.runJobs();

  expect(hostMessages).toMatchObject([{ text: 'Call 555-0199' }]);
  expect(readDataFiles(server).includes('555-0199')).toBe(false);
});

test('a mail that is still queued is discarded once the guest cancels', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  await sendHostMessage(event).expect(200);

  await attendee.api.delete(`${event.path}/rsvp`).expect(200);

  expect(await deliverHostMails(server)).toEqual([]);
});
