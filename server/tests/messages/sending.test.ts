import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/shared/durations';
import {
  createMutualPair,
  fetchMessages,
  sendMessage,
  unfollowUser,
} from '../support/conversations';
import { fetchUserIds } from '../support/profile-requests';
import { connectStream } from '../support/stream-client';
import { createMutualFollow, createTestUser, fetchJson } from '../support/test-users';

test('delivers a message to the sockets of both users and of nobody else', async () => {
  const { server, maya, priya } = await createMutualPair();
  const users = [maya, priya, createTestUser(server)];
  const streams = await Promise.all(users.map((user) => connectStream(server, user)));

  const { body: message } = await sendMessage(maya, priya).expect(200);

  expect(await Promise.all(streams.map((stream) => stream.drainMessages()))).toMatchObject([
    [{ message, conversation: { userId: priya.userId, unreadCount: 0 } }],
    [{ message, conversation: { userId: maya.userId, unreadCount: 1 } }],
    [],
  ]);
});

test('pages from the newest message to the first', async () => {
  const { maya, priya } = await createMutualPair();
  for (const text of ['1', '2', '3']) await sendMessage(maya, priya, text);
  const requestPath = `/conversations/${maya.userId}/messages?limit=2`;

  const firstPage = await fetchJson(priya, requestPath);
  await sendMessage(priya, maya, '4');
  const secondPage = await fetchJson(priya, `${requestPath}&cursor=${firstPage.nextCursor}`);

  expect(firstPage.items).toMatchObject([{ text: '3' }, { text: '2' }]);
  expect(secondPage).toMatchObject({ items: [{ text: '1' }], nextCursor: null });
});

test('stores a repeated id once, after a restart, a week and an unfollow', async () => {
  const { server, maya, priya } = await createMutualPair();
  const { body: message } = await sendMessage(maya, priya);
  await unfollowUser(priya, maya);
  server.clock.advanceBy(7 * DAY_MS);
  await (await server.restart()).runJobs();

  await sendMessage(maya, priya, message.text, message.id).expect(200, message);

  expect(await fetchMessages(priya, maya)).toEqual([message]);
});

test('refuses an id that is repeated with another text or sender', async () => {
  const { maya, priya } = await createMutualPair();
  const { id, text } = (await sendMessage(maya, priya)).body;

  expect((await sendMessage(maya, priya, 'Other text', id)).status).toBe(409);
  expect((await sendMessage(priya, maya, text, id)).status).toBe(409);
});

test('keeps ids and sequence numbers separate for each conversation', async () => {
  const { server, maya, priya } = await createMutualPair();
  const noah = createTestUser(server);
  await createMutualFollow(priya, noah);
  const id = randomUUID();
  await sendMessage(priya, noah, 'Private', id).expect(200);

  expect((await sendMessage(maya, priya, 'Hello', id)).body).toMatchObject({
    sequence: 1,
    text: 'Hello',
  });
});

test('lets both read and neither send after an unfollow', async () => {
  const { maya, priya } = await createMutualPair();
  await sendMessage(maya, priya);

  await unfollowUser(maya, priya);

  for (const [user, otherUser] of [
    [maya, priya],
    [priya, maya],
  ]) {
    expect((await sendMessage(user, otherUser).expect(403)).body.code).toBe('NOT_MUTUAL');
    expect(await fetchMessages(user, otherUser)).toHaveLength(1);
  }
});

test('refuses a message to an unrelated user and to oneself', async () => {
  const { server, maya } = await createMutualPair();

  expect((await sendMessage(maya, createTestUser(server))).status).toBe(403);
  expect((await sendMessage(maya, maya)).status).toBe(403);
});

test.each([
  ['emoji sequences', '👩🏽‍💻 🏴󠁧󠁢󠁳󠁣󠁴󠁿 ❤️'],
  ['direction marks and isolates', '\u200fשלום \u2066Maya\u2069 \u061cمرحبا\u200e!'],
  ['line breaks and indentation', 'One\n\n  two\tthree'],
  ['decomposed letters', 'cafe\u0301'],
  ['markup and SQL', `<b>"Hi"</b>'; --`],
  ['2,000 emoji', '🏠'.repeat(2000)],
])('delivers %s as typed', async (_name, text) => {
  const { maya, priya } = await createMutualPair();

  await sendMessage(maya, priya, text).expect(200);

  expect(await fetchMessages(priya, maya)).toMatchObject([{ text }]);
});

test.each([
  [' One\r\ntwo\0 ', 'One\ntwo'],
  ['Cut \ud83c', 'Cut \ufffd'],
])('stores %j as %j, also on a retry', async (text, expectedText) => {
  const { maya, priya } = await createMutualPair();
  const { id } = (await sendMessage(maya, priya, text)).body;

  expect((await sendMessage(maya, priya, text, id)).body.text).toBe(expectedText);
});

test.each([
  ['blank text', ' \n\u200f\u200b', 'This can’t be empty.'],
  ['2,001 characters', 'a'.repeat(2001), 'Use 2000 characters or fewer. This has 2001.'],
])('refuses %s', async (_name, text, expectedMessage) => {
  const { maya, priya } = await createMutualPair();

  const response = await sendMessage(maya, priya, text).expect(422);

  expect(response.body.fieldErrors).toEqual({ text: expectedMessage });
});

test('refuses the 61st message in a minute', async () => {
  const { maya, priya } = await createMutualPair();
  for (let index = 0; index < 60; index++) await sendMessage(maya, priya).expect(200);

  expect((await sendMessage(maya, priya)).status).toBe(429);
});

test('lists the mutual follow with the latest message first', async () => {
  const { server, maya, priya } = await createMutualPair();
  const noah = createTestUser(server);
  server.clock.advanceBy(1);
  await createMutualFollow(maya, noah);
  server.clock.advanceBy(1);

  await sendMessage(priya, maya);

  expect(await fetchUserIds(maya, '/follows?relationshipType=mutual')).toEqual([
    priya.userId,
    noah.userId,
  ]);
});

test('exports only the messages that the user sent', async () => {
  const { maya, priya } = await createMutualPair();
  await sendMessage(priya, maya, 'Received');
  const { id, text, createdAt } = (await sendMessage(maya, priya, 'Sent')).body;

  expect((await fetchJson(maya, '/me/export')).messages).toEqual([
    { id, recipientId: priya.userId, text, createdAt },
  ]);
});
