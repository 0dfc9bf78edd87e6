import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import {
  createMutualPair,
  deliverMails,
  fetchConversation,
  markRead,
  sendMessage,
  unfollowUser,
} from '../support/conversations';
import { connectStream } from '../support/stream-client';
import { fetchNotificationTypes } from '../support/test-users';

async function createUnreadMessages() {
  const pair = await createMutualPair();
  for (const text of ['Private one', 'Private two']) await sendMessage(pair.priya, pair.maya, text);
  return pair;
}

function deliverUnreadMails({ server, maya }, delayMs) {
  server.clock.advanceBy(delayMs);
  return deliverMails(server, maya, /sent you/);
}

function updateSettings(user, settings) {
  return user.api.put('/me/notification-settings').send(settings).expect(200);
}

test('counts the messages after the read mark, which never moves back', async () => {
  const { maya, priya } = await createUnreadMessages();
  await sendMessage(priya, maya, 'Third');

  await markRead(maya, priya, 2);
  await markRead(maya, priya, 1);

  expect(await fetchConversation(maya)).toMatchObject({
    unreadCount: 1,
    alertMessage: { text: 'Third' },
  });
});

test('limits the read mark to the messages that exist', async () => {
  const { maya, priya } = await createUnreadMessages();
  await markRead(maya, priya, 1000);

  await sendMessage(priya, maya, 'Third');

  expect((await fetchConversation(maya)).alertMessage.text).toBe('Third');
});

test('tells the sender nothing about a read mark', async () => {
  const { server, maya, priya } = await createUnreadMessages();
  const stream = await connectStream(server, priya);
  const expectedConversation = await fetchConversation(priya);

  await markRead(maya, priya, 2);

  expect(await stream.drainMessages()).toEqual([]);
  expect(await fetchConversation(priya)).toEqual(expectedConversation);
});

test('adds no notification for a message', async () => {
  const { maya } = await createUnreadMessages();

  expect(await fetchNotificationTypes(maya)).toEqual(['mutual', 'newFollower']);
});

test('keeps the count and omits alertMessage while newMessage is off', async () => {
  const { maya } = await createUnreadMessages();

  await updateSettings(maya, { newMessage: false });

  const { unreadCount, alertMessage } = await fetchConversation(maya);
  expect({ unreadCount, alertMessage }).toEqual({ unreadCount: 2 });
});

test('mails after 10 minutes, without the text', async () => {
  const pair = await createUnreadMessages();
  expect(await deliverUnreadMails(pair, 10 * MINUTE_MS - 1)).toEqual([]);

  const mails = await deliverUnreadMails(pair, 1);

  expect(mails).toMatchObject([
    { subject: 'Priya sent you 2 messages', unsubscribeUrl: expect.any(String) },
  ]);
  expect(JSON.stringify(mails)).not.toContain('Private');
});

test('links the mail to a page that opens the conversation', async () => {
  const pair = await createUnreadMessages();
  const [{ text }] = await deliverUnreadMails(pair, HOUR_MS);

  const page = await pair.server.api.get(/\/open-conversation\S+/.exec(text)[0]).expect(200);

  expect(page.text).toContain(`href="housewarm://conversations/${pair.priya.userId}"`);
});

test('sends one mail until the messages are read', async () => {
  const pair = await createUnreadMessages();
  const { maya, priya } = pair;
  await deliverUnreadMails(pair, HOUR_MS);
  await sendMessage(priya, maya);
  expect(await deliverUnreadMails(pair, HOUR_MS)).toHaveLength(1);

  await markRead(maya, priya, 3);
  await sendMessage(priya, maya);

  expect(await deliverUnreadMails(pair, HOUR_MS)).toHaveLength(2);
});

test.each([
  ['reading', ({ maya, priya }) => markRead(maya, priya, 2)],
  ['an unfollow', ({ maya, priya }) => unfollowUser(maya, priya)],
  ['turning off newMessage', ({ maya }) => updateSettings(maya, { newMessage: false })],
  ['turning off isEmailEnabled', ({ maya }) => updateSettings(maya, { isEmailEnabled: false })],
])('sends no mail after %s', async (_name, applyChange) => {
  const pair = await createUnreadMessages();

  await applyChange(pair);

  expect(await deliverUnreadMails(pair, HOUR_MS)).toEqual([]);
});

test('discards a queued mail whose messages were read during an SMTP outage', async () => {
  const pair = await createUnreadMessages();
  pair.server.mailer.isAvailable = false;
  await deliverUnreadMails(pair, HOUR_MS);

  await markRead(pair.maya, pair.priya, 2);
  pair.server.mailer.isAvailable = true;

  expect(await deliverUnreadMails(pair, HOUR_MS)).toEqual([]);
});
