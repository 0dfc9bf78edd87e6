import { expect, test } from 'vitest';

import { formatNames } from '../../src/features/follow-ups/first-names';
import { DAY_MS, HOUR_MS } from '../../src/shared/durations';
import {
  createFollow,
  disableSetting,
  listOptionalSubjects,
  runDuringSmtpOutage,
  runJobsAfter,
} from '../support/follow-up-scenario';
import { blockUser } from '../support/profile-requests';
import { startTestServer } from '../support/test-server';
import { createMutualFollow, createTestUser, fetchJson } from '../support/test-users';

async function setUpUsers() {
  const server = await startTestServer();
  const [ana, ben, cho, dev] = ['Ana', 'Ben', 'Cho', 'Dev'].map((firstName) =>
    createTestUser(server, { firstName }),
  );
  return { server, ana, ben, cho, dev };
}

async function readNotifications(user) {
  const notificationIds = (await fetchJson(user, '/notifications')).items.map(({ id }) => id);
  await user.api.post('/notifications/read').send({ notificationIds }).expect(200);
}

test.each([
  [['Ana'], 'Ana'],
  [['Ana', 'Ben', 'Cho', 'Dev'], 'Ana, Ben, Cho and Dev'],
  [['Ana', 'Ben', 'Cho', 'Dev', 'Eve'], 'Ana, Ben, Cho and 2 others'],
])('formats %j as "%s"', (names, expectedText) => {
  expect(formatNames(names)).toBe(expectedText);
});

test('a follow back mails "mutual" to both, and no second follower mail', async () => {
  const { server, ana, ben } = await setUpUsers();
  await createFollow(ben, ana);
  await server.runJobs();

  await createFollow(ana, ben);
  await server.runJobs();

  expect(listOptionalSubjects(server, ana)).toEqual(['Ben followed you', 'It’s mutual with Ben']);
  expect(listOptionalSubjects(server, ben)).toEqual(['It’s mutual with Ana']);
});

test.each([
  ['followers', createFollow, DAY_MS, 'Cho and Dev followed you'],
  ['mutual follows', createMutualFollow, HOUR_MS, 'It’s mutual with Cho and Dev'],
])('further %s wait for one digest', async (_name, connectUsers, intervalMs, expectedSubject) => {
  const { server, ana, ben, cho, dev } = await setUpUsers();
  for (const follower of [ben, cho, dev]) {
    await connectUsers(follower, ana);
    await server.runJobs();
  }

  await runJobsAfter(server, intervalMs - 1);
  expect(listOptionalSubjects(server, ana)).toHaveLength(1);
  await runJobsAfter(server, 1);
  expect(listOptionalSubjects(server, ana).slice(1)).toEqual([expectedSubject]);
});

test('following again sends no second mail', async () => {
  const { server, ana, ben } = await setUpUsers();
  await createFollow(ben, ana);
  await server.runJobs();
  await ben.api.delete(`/follows/${ana.userId}`);

  await createFollow(ben, ana);
  await runJobsAfter(server, DAY_MS);

  expect(listOptionalSubjects(server, ana)).toEqual(['Ben followed you']);
});

test.each([
  ['an unfollow', ({ ana, ben }) => ben.api.delete(`/follows/${ana.userId}`)],
  ['a block', ({ ana, ben }) => blockUser(ana, ben)],
  ['a deletion', ({ ben }) => ben.api.delete('/me').expect(204)],
  ['reading the notification', ({ ana }) => readNotifications(ana)],
  ['turning the toggle off', ({ ana }) => disableSetting(ana, 'newFollower')],
])('%s during an SMTP outage discards a follower mail', async (_name, applyChange) => {
  const scenario = await setUpUsers();
  await createFollow(scenario.ben, scenario.ana);

  await runDuringSmtpOutage(scenario.server, () => applyChange(scenario));

  expect(scenario.server.mailer.sentMessages).toEqual([]);
});

test('the purge erases a follower’s id from scheduled and queued mail', async () => {
  const { server, ana, ben, cho, dev } = await setUpUsers();
  server.mailer.isAvailable = false;
  await createFollow(cho, ana);
  await createFollow(ben, dev);
  await server.runJobs();
  await createFollow(ben, ana);

  await ben.api.delete('/me').expect(204);
  await runJobsAfter(server, HOUR_MS);

  const { $client } = server.context.database;
  const rows = ['scheduled_follow_ups', 'mail_outbox'].map((tableName) =>
    $client.prepare(`SELECT * FROM ${tableName}`).all(),
  );
  expect(JSON.stringify(rows)).toContain(cho.userId);
  expect(JSON.stringify(rows)).not.toContain(ben.userId);
});
