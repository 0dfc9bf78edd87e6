import { describe, expect, test } from 'vitest';

import { calculateHmac } from '../../src/lib/hashing';
import { DAY_MS, HOUR_MS } from '../../src/shared/durations';
import {
  createAcceptedViewing,
  createMutualPair,
  deliverMails,
  ENDING_CAUSES,
  fetchMessages,
  sendMessage,
  setViewingState,
} from '../support/conversations';
import { readDataFiles } from '../support/data-files';
import { banUser, openDatabaseConsole } from '../support/database-console';
import { blockUser, reportUser } from '../support/profile-requests';
import { connectStream } from '../support/stream-client';
import { startServerWithBackups } from '../support/test-backups';
import { createMutualFollow, createTestUser, fetchJson } from '../support/test-users';

const TEXT = 'Wire the deposit';

async function createConversation(server?) {
  const pair = await createMutualPair(server);
  await sendMessage(pair.priya, pair.maya, TEXT).expect(200);
  return pair;
}

async function fetchEndedIds(user) {
  return (await fetchJson(user, '/conversations')).endedConversations.map(({ id }) => id);
}

function readReport(server) {
  const report = openDatabaseConsole(server).prepare('SELECT * FROM reports').get();
  return { ...report, messages: JSON.parse(report.messages) };
}

/** Returns everything that maya can observe after cause, with the random ids masked. */
async function observeEnding(cause) {
  const scenario = await createAcceptedViewing();
  const { server, maya, priya, viewing } = scenario;
  await sendMessage(maya, priya);
  await server.runJobs();
  const stream = await connectStream(server, maya);

  await ENDING_CAUSES[cause](scenario);

  const responses = [
    await maya.api.get('/conversations'),
    await maya.api.get(`/conversations/${priya.userId}/messages`).expect(404),
    await sendMessage(maya, priya).expect(404),
    await setViewingState(maya, viewing, 'cancelled').expect(404),
    await maya.api
      .post('/reports')
      .send({ targetId: (await fetchEndedIds(maya))[0], reason: 'Scam' })
      .expect(204),
    await maya.api.get('/notifications'),
    await maya.api.get('/me/export'),
  ];
  const observations = [
    responses.map(({ body }) => body),
    await stream.drainMessages(),
    await deliverMails(server, maya, /^Cancelled/),
  ];
  return JSON.parse(JSON.stringify(observations).replace(/[\da-f]{8}-[\da-f-]{27}/g, 'ID'));
}

test.each(['ban', 'deletion', 'purge'])('a %s looks the same as a block', async (cause) => {
  expect(await observeEnding(cause)).toEqual(await observeEnding('block'));
});

describe.each(Object.keys(ENDING_CAUSES))('after a %s', (cause) => {
  test.each(['conversation id', 'user id'])(
    'a report by %s holds the messages and the HMACs',
    async (idKind) => {
      const pair = await createConversation();
      const { server, maya, priya } = pair;
      await ENDING_CAUSES[cause](pair);
      server.clock.advanceBy(13 * DAY_MS);

      await reportUser(
        maya,
        idKind === 'user id' ? priya : { userId: (await fetchEndedIds(maya))[0] },
      );

      const expectedHmac = calculateHmac(server.context.hmacSecret, priya.email);
      expect(readReport(server)).toMatchObject({
        target_email_hmac: expectedHmac,
        target_mailbox_hmac: expectedHmac,
        messages: [{ sender: 'target', text: TEXT }],
      });
    },
  );

  test('a backup holds no message', async () => {
    const pair = await createConversation(await startServerWithBackups());
    await ENDING_CAUSES[cause](pair);

    const dataDirectory = await pair.server.createBackup();

    expect(readDataFiles({ dataDirectory }).includes(TEXT)).toBe(false);
  });
});

test('shows the same row before and after a ban is enforced', async () => {
  const { server, maya, priya } = await createConversation();
  banUser(server, priya);
  const expectedList = await fetchJson(maya, '/conversations');

  await server.runJobs();

  expect(expectedList).toEqual({
    conversations: [],
    endedConversations: [{ id: expect.any(String) }],
  });
  expect(await fetchJson(maya, '/conversations')).toEqual(expectedList);
});

test('erases the row and its messages after 14 days', async () => {
  const { server, maya, priya } = await createConversation();
  await blockUser(priya, maya);
  expect(readDataFiles(server).includes(TEXT)).toBe(true);

  for (const durationMs of [14 * DAY_MS, HOUR_MS]) {
    server.clock.advanceBy(durationMs);
    await server.runJobs();
  }

  expect(await fetchEndedIds(maya)).toEqual([]);
  expect(readDataFiles(server).includes(TEXT)).toBe(false);
});

test('gives the blocker no row, but attaches the messages to their report', async () => {
  const { server, maya, priya } = await createConversation();
  await blockUser(maya, priya);

  await reportUser(maya, priya);

  expect(await fetchEndedIds(maya)).toEqual([]);
  expect(readReport(server).messages).toMatchObject([{ sender: 'target', text: TEXT }]);
});

test('attaches nothing to a report by a third user', async () => {
  const { server, maya, priya } = await createConversation();
  await blockUser(priya, maya);

  await reportUser(createTestUser(server), { userId: (await fetchEndedIds(maya))[0] });

  expect(readReport(server)).toMatchObject({ messages: null, target_email_hmac: '' });
});

test('starts an empty conversation after an unblock, and reports both', async () => {
  const { server, maya, priya } = await createConversation();
  await blockUser(priya, maya);
  await priya.api.delete(`/blocks/${maya.userId}`).expect(204);
  await createMutualFollow(maya, priya);

  await sendMessage(priya, maya, 'Sorry');
  await reportUser(maya, priya);

  expect(await fetchMessages(maya, priya)).toMatchObject([{ sequence: 1, text: 'Sorry' }]);
  expect(readReport(server).messages).toMatchObject([{ text: TEXT }, { text: 'Sorry' }]);
});

test('copies the last 50 messages into a report until it is closed', async () => {
  const { server, maya, priya } = await createConversation();
  const expectedTexts = Array.from({ length: 50 }, (_, index) => String(index));
  for (const text of expectedTexts) await sendMessage(maya, priya, text);
  await reportUser(maya, priya);
  expect(readReport(server).messages.map(({ text }) => text)).toEqual(expectedTexts);

  openDatabaseConsole(server).exec('UPDATE reports SET closed_at = 1');
  await server.runJobs();

  expect(readReport(server).messages).toBeNull();
});
