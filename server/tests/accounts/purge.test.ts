import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import { readDataFiles } from '../support/data-files';
import { openDatabaseConsole } from '../support/database-console';
import { reportUser, updatePrivacy } from '../support/profile-requests';
import { signIn } from '../support/sign-in';
import { createSocialScenario } from '../support/social-scenario';
import { downloadPhoto } from '../support/test-photos';
import { startTestServer } from '../support/test-server';
import { createTestUser, createTestUsers } from '../support/test-users';

function encodeSqliteReal(value) {
  const bytes = Buffer.alloc(8);
  bytes.writeDoubleBE(value);
  return bytes;
}

function listStoredValues(server, values) {
  const dataBytes = readDataFiles(server);
  return values.filter((value) => dataBytes.includes(value));
}

test('leaves no personal data of a purged user in any file under the data directory', async () => {
  const server = await startTestServer();
  const texts = { email: 'quillon@example.com', firstName: 'Quillon', bio: 'I restore harps.' };
  const searchArea = { lat: 40.687654, lng: -73.941234, radiusKm: 5 };
  const scenario = await createSocialScenario(server, { ...texts, searchArea });
  const { subject, followee, host, upcomingEvent } = scenario;
  await signIn(server, subject.email);
  await updatePrivacy(subject, { contactText: '@harp_restorer' });
  await subject.api.put('/me/push-token').send({ pushToken: 'installation-token' }).expect(204);
  await subject.api.put(`/notes/${followee.userId}`).send({ text: 'Note by them' }).expect(200);
  await followee.api.put(`/notes/${subject.userId}`).send({ text: 'Note about them' }).expect(200);
  server.mailer.isAvailable = false;
  await host.api.post(`${upcomingEvent.path}/cancel`).expect(200);
  const personalValues = [
    ...Object.values(texts),
    '@harp_restorer',
    'installation-token',
    'Note by them',
    'Note about them',
    encodeSqliteReal(searchArea.lat),
    await downloadPhoto(subject, scenario.photoUrl),
  ];
  expect(listStoredValues(server, personalValues)).toEqual(personalValues);

  await subject.api.delete('/me').expect(204);
  await server.runJobs();

  expect(listStoredValues(server, personalValues)).toEqual([]);
});

test('erases the row copies that B-tree rebalancing left within an hour, across a restart', async () => {
  const server = await startTestServer();
  const users = server.context.transactions.run(() =>
    Array.from({ length: 900 }, (_, index) => {
      const firstName = `Name-${index}-end`;
      return { firstName, ...createTestUser(server, { firstName, bio: 'b'.repeat(index % 300) }) };
    }),
  );
  const deletedUsers = users.filter((_, index) => index % 3 !== 0);

  for (const user of deletedUsers) await user.api.delete('/me').expect(204);
  await server.runJobs();
  server.clock.advanceBy(HOUR_MS - 5 * MINUTE_MS);
  await (await server.restart()).runJobs();

  const personalValues = deletedUsers.flatMap(({ email, firstName }) => [email, firstName]);
  expect(listStoredValues(server, personalValues)).toEqual([]);
  // Whether a copy remains depends on the random user ids. An empty freelist proves the VACUUM.
  expect(openDatabaseConsole(server).pragma('freelist_count', { simple: true })).toBe(0);
});

test('purges queued mail to the user and notifications about the user', async () => {
  const server = await startTestServer();
  const { subject, host, upcomingEvent } = await createSocialScenario(server);
  server.mailer.isAvailable = false;
  await host.api.post(`${upcomingEvent.path}/cancel`).expect(200);
  await server.runJobs();
  const selectTables = openDatabaseConsole(server).prepare(`
    SELECT 'mail_outbox' FROM mail_outbox WHERE user_id = :userId
    UNION SELECT 'notifications' FROM notifications WHERE ref_id = :userId`);
  expect(selectTables.all(subject)).toHaveLength(2);

  await subject.api.delete('/me').expect(204);
  await server.runJobs();

  expect(selectTables.all(subject)).toEqual([]);
});

test('keeps an open report about a purged user, and links it to their next account', async () => {
  const server = await startTestServer();
  const [reporter, target] = createTestUsers(server, 2);
  const selectReports = openDatabaseConsole(server).prepare('SELECT * FROM open_reports');
  await reportUser(reporter, target);

  await target.api.delete('/me').expect(204);
  await server.runJobs();

  expect(selectReports.all()).toMatchObject([{ target_email: null, target_first_name: null }]);
  await signIn(server, target.email);
  expect(selectReports.all()).toMatchObject([{ target_email: target.email }]);
});

test.each(['reporter', 'target'])(
  'erases a report closed after the purge of its %s',
  async (role) => {
    const server = await startTestServer();
    const users = { reporter: createTestUser(server), target: createTestUser(server) };
    await reportUser(users.reporter, users.target, 'A reason that names Quillon');
    await users[role].api.delete('/me').expect(204);
    await server.runJobs();

    openDatabaseConsole(server).exec('UPDATE reports SET closed_at = unixepoch() * 1000');
    await server.runJobs();

    expect(listStoredValues(server, ['Quillon'])).toEqual([]);
  },
);

test('erases the write-ahead log on a later run when a reader blocked the first', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  const databaseConsole = openDatabaseConsole(server);
  databaseConsole.exec('BEGIN; SELECT * FROM users');
  await user.api.delete('/me').expect(204);
  await server.runJobs();

  databaseConsole.exec('COMMIT');
  await server.runJobs();

  expect(listStoredValues(server, [user.email])).toEqual([]);
});
