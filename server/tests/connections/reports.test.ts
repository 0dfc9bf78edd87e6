import { expect, test } from 'vitest';

import { openDatabaseConsole } from '../support/database-console';
import { blockUser, reportUser } from '../support/profile-requests';
import { startTestServer } from '../support/test-server';
import { createTestUsers } from '../support/test-users';

test('emails only the support address, without personal data', async () => {
  const server = await startTestServer();
  const [reporter, target] = createTestUsers(server, 2);

  await reportUser(reporter, target, 'Maya asked for a deposit');
  await server.runJobs();

  expect(server.mailer.sentMessages).toMatchObject([{ to: 'support@example.com' }]);
  expect(server.mailer.sentMessages[0].text).not.toMatch(/Maya|@example\.com/);
});

test('accepts a report about a user whom the reporter has blocked', async () => {
  const server = await startTestServer();
  const [reporter, target] = createTestUsers(server, 2);
  await blockUser(reporter, target);

  await reportUser(reporter, target);

  expect(openDatabaseConsole(server).prepare('SELECT * FROM open_reports').all()).toHaveLength(1);
});

test.each([0, 301])('refuses a reason of %i characters with 422', async (reasonLength) => {
  const [reporter, target] = createTestUsers(await startTestServer(), 2);
  const report = { targetId: target.userId, reason: 'a'.repeat(reasonLength) };

  const response = await reporter.api.post('/reports').send(report).expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['reason']);
});
