import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/shared/durations';
import { readDataFiles } from '../support/data-files';
import { banUser, openDatabaseConsole } from '../support/database-console';
import { signIn } from '../support/sign-in';
import { createSocialScenario, listPathsShowingSubject } from '../support/social-scenario';
import { createAttendees, createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchNotificationTypes } from '../support/test-users';

async function startServerWithBannedUser() {
  const server = await startTestServer();
  const user = createTestUser(server);
  banUser(server, user);
  await server.runJobs();
  return { server, user };
}

async function runJobsAfter(server, durationMs) {
  server.clock.advanceBy(durationMs);
  await server.runJobs();
}

test('hides a banned user at once', async () => {
  const server = await startTestServer();
  const scenario = await createSocialScenario(server);

  banUser(server, scenario.subject);

  for (const viewer of [scenario.mutualUser, scenario.followee]) {
    expect(await listPathsShowingSubject(viewer, scenario)).toEqual([]);
  }
});

test('refuses the sign-in of a banned user and names the support address', async () => {
  const { server, user } = await startServerWithBannedUser();

  const response = await signIn(server, user.email);

  expect(response.status).toBe(403);
  expect(response.body.message).toContain('support@example.com');
});

test('cancels the events of a banned host with notice', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server);
  const [attendee] = await createAttendees(server, event, 1);

  banUser(server, event.host);
  await server.runJobs();

  expect(await fetchNotificationTypes(attendee)).toEqual(['eventCancelled']);
});

test('purges a banned account after 14 days and no sooner', async () => {
  const { server, user } = await startServerWithBannedUser();

  await runJobsAfter(server, 14 * DAY_MS - 1);
  expect(readDataFiles(server).includes(user.email)).toBe(true);

  await runJobsAfter(server, 1);
  expect(readDataFiles(server).includes(user.email)).toBe(false);
});

test('refuses the address of a purged banned account', async () => {
  const { server, user } = await startServerWithBannedUser();

  await runJobsAfter(server, 14 * DAY_MS);

  expect((await signIn(server, user.email)).body.code).toBe('ACCOUNT_BANNED');
});

test('starts a new 14-day period for a second ban', async () => {
  const { server, user } = await startServerWithBannedUser();
  await runJobsAfter(server, 13 * DAY_MS);
  openDatabaseConsole(server).exec('UPDATE users SET is_banned = 0');

  banUser(server, user);
  await runJobsAfter(server, 2 * DAY_MS);

  expect(readDataFiles(server).includes(user.email)).toBe(true);
});
