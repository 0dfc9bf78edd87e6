import { expect, test } from 'vitest';

import { createUnsubscribeUrl } from '../../src/features/notifications/optional-mail';
import { DAY_MS, HOUR_MS } from '../../src/shared/durations';
import {
  createFollow,
  listOptionalMails,
  listOptionalSubjects,
  RECAP_TIME,
  REMINDER_TIME,
  runJobsAfter,
  runJobsAt,
  runRounds,
  setUpAttendedEvent,
  setUpUpcomingEvent,
} from '../support/follow-up-scenario';
import { blockUser } from '../support/profile-requests';
import { startRestoredServer, startServerWithBackups } from '../support/test-backups';
import { createPublishedEvent } from '../support/test-events';
import { createMutualFollow, createTestUser } from '../support/test-users';

/**
 * Runs one event from its reminder to the host's next one. Each step is followed by the jobs, a
 * restart and the jobs again. interruptCycle runs once follows are waiting for the event's end.
 */
async function runEventCycle(interruptCycle = async (_scenario) => {}) {
  const scenario = await setUpUpcomingEvent();
  const { event, host, attendees } = scenario;
  const [ana, ben, cho, dev] = attendees;
  const unrelatedUser = createTestUser(scenario.server, { firstName: 'Eve' });
  await ben.api.put('/me/privacy').send({ contactText: '555-0100' }).expect(200);
  async function runJobsAcrossRestart(timestamp, offsetMs = 0) {
    await runJobsAt(scenario.server, timestamp, offsetMs);
    scenario.server = await scenario.server.restart();
    await scenario.server.runJobs();
  }

  await runJobsAcrossRestart(REMINDER_TIME);
  await runRounds(scenario);
  await createMutualFollow(ben, ana);
  await runJobsAcrossRestart(event.startsAt, HOUR_MS);
  await createMutualFollow(cho, ana);
  await createFollow(dev, ana);
  await interruptCycle(scenario);
  await runJobsAcrossRestart(event.endsAt);
  await runJobsAcrossRestart(RECAP_TIME);
  await unrelatedUser.api.post('/follows').send({ followeeId: ana.userId });
  await runJobsAcrossRestart(RECAP_TIME, DAY_MS);
  await createPublishedEvent(scenario.server, { host, title: 'Second Night' });
  await runJobsAcrossRestart(RECAP_TIME, DAY_MS + HOUR_MS);
  await runJobsAcrossRestart(RECAP_TIME, 10 * DAY_MS);
  return { server: scenario.server, recipient: ana };
}

test('one event sends each optional mail once, across restarts', async () => {
  const { server, recipient } = await runEventCycle();

  expect(listOptionalSubjects(server, recipient)).toEqual([
    'See you tomorrow: Roommate Night',
    'It’s mutual with Ben and Cho',
    'You met 3 people at Roommate Night',
    'Eve followed you',
    'Dana is hosting again: Second Night',
  ]);
  expect(JSON.stringify(server.mailer.sentMessages)).not.toContain('555-0100');
});

test.each([
  [
    'a one-click unsubscribe',
    ({ server: { api, context }, attendees: [{ userId }] }) =>
      api
        .post(createUnsubscribeUrl(context, userId).replace(context.publicUrl, ''))
        .type('form')
        .send({ 'List-Unsubscribe': 'One-Click' }),
  ],
  ['a deletion', ({ attendees }) => attendees[0].api.delete('/me').expect(204)],
])('no optional mail follows %s', async (_name, interruptCycle) => {
  const { server, recipient } = await runEventCycle(interruptCycle);

  expect(listOptionalSubjects(server, recipient)).toEqual(['See you tomorrow: Roommate Night']);
});

test('no optional mail names a user after a block in either direction or a deletion', async () => {
  const { server, recipient } = await runEventCycle(async ({ host, attendees }) => {
    const [ana, ben, cho, dev] = attendees;
    await blockUser(ana, ben);
    await blockUser(cho, ana);
    await dev.api.delete('/me').expect(204);
    await blockUser(ana, host);
  });

  expect(listOptionalSubjects(server, recipient)).toEqual([
    'See you tomorrow: Roommate Night',
    'Good to see you at Roommate Night',
    'Eve followed you',
  ]);
  expect(listOptionalMails(server, recipient)[1].text).not.toMatch(/\b(Ben|Cho|Dev) /);
});

test('follows and a new event between the end and the recap cost one mail besides the recap', async () => {
  const { server, host, event, attendees } = await setUpAttendedEvent();
  const [ana, ben, cho, dev] = attendees;
  server.clock.setTime(event.endsAt);

  for (const applyChange of [
    () => createMutualFollow(ben, ana),
    () => createMutualFollow(cho, ana),
    () => createFollow(dev, ana),
    () => createPublishedEvent(server, { host, title: 'Second Night' }),
  ]) {
    await applyChange();
    await runJobsAfter(server, 2 * HOUR_MS);
  }
  await runJobsAt(server, RECAP_TIME);
  await runJobsAfter(server, DAY_MS);

  const mails = listOptionalMails(server, ana);
  expect(mails.map((mail) => mail.subject)).toEqual([
    'It’s mutual with Ben',
    'You met 3 people at Roommate Night',
  ]);
  expect(mails[1].text).toMatch(/matched with Ben and Cho.*Dev followed you.*Second Night/s);
});

test('Talk again matches share one mail, and a one-sided pick is in none', async () => {
  const { server, event, attendees } = await setUpAttendedEvent();
  const [ana, ben, cho, dev] = attendees;
  for (const picker of [ben, cho, dev]) await picker.api.put(`${event.path}/picks/${ana.userId}`);
  for (const { userId } of [ben, cho]) await ana.api.put(`${event.path}/picks/${userId}`);

  await runJobsAt(server, event.endsAt);
  await runJobsAt(server, RECAP_TIME);

  const [mutualMail, recapMail, ...otherMails] = listOptionalMails(server, ana);
  expect(mutualMail.subject).toBe('It’s mutual with Ben and Cho');
  expect(recapMail.text).toContain('You matched with Ben and Cho');
  expect(recapMail.text).not.toContain('Dev ');
  expect(otherMails).toEqual([]);
});

test('a restore repeats no reminder that became due after the backup', async () => {
  const { server, attendees } = await setUpUpcomingEvent(await startServerWithBackups());
  const backupPath = await server.createBackup();
  await runJobsAt(server, REMINDER_TIME, HOUR_MS);

  const restoredServer = await startRestoredServer(server, backupPath);
  await restoredServer.runJobs();

  expect(listOptionalMails(server, attendees[0])).toHaveLength(1);
  expect(listOptionalMails(restoredServer, attendees[0])).toEqual([]);
});

test('a restore repeats no recap or follow mail', async () => {
  const { server, attendees } = await setUpAttendedEvent(await startServerWithBackups());
  await createFollow(createTestUser(server), attendees[0]);
  const backupPath = await server.createBackup();
  await runJobsAt(server, RECAP_TIME, HOUR_MS);

  const restoredServer = await startRestoredServer(server, backupPath);
  await restoredServer.runJobs();

  expect(listOptionalMails(server, attendees[0])).toHaveLength(2);
  expect(listOptionalMails(restoredServer, attendees[0])).toEqual([]);
});

test('a restore before the recap is due keeps the recap', async () => {
  const { server, attendees } = await setUpAttendedEvent(await startServerWithBackups());
  const restoredServer = await startRestoredServer(server, await server.createBackup());

  await runJobsAt(restoredServer, RECAP_TIME);

  expect(listOptionalMails(restoredServer, attendees[0])).toHaveLength(1);
});
