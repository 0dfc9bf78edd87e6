import { readdirSync, truncateSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { DATABASE_FILE_NAME } from '../../src/database/connection';
import { DAY_MS, HOUR_MS } from '../../src/shared/durations';
import { readDataFiles } from '../support/data-files';
import { openDatabaseConsole } from '../support/database-console';
import { dumpTables } from '../support/database-dump';
import { createSampleData } from '../support/sample-data';
import { requestCode } from '../support/sign-in';
import {
  createUserSession,
  restoreIntoDirectory,
  startRestoredServer,
  startServerWithBackups,
} from '../support/test-backups';
import { createAttendees, createPublishedEvent } from '../support/test-events';
import { downloadPhoto, uploadPhoto } from '../support/test-photos';
import { createTemporaryDirectory, startTestServer } from '../support/test-server';
import { createTestUser, fetchJson } from '../support/test-users';

test('restores every table except sessions, sign-in codes and queued mail', async () => {
  const server = await startServerWithBackups();
  await createSampleData(server);
  await requestCode(server);

  const restoredServer = await startRestoredServer(server, await server.createBackup());

  expect(dumpTables(restoredServer.context.database.$client)).toEqual({
    ...dumpTables(server.context.database.$client),
    sessions: [],
    scheduled_follow_ups: [],
    sign_in_codes: [],
    mail_outbox: [],
  });
});

test('serves the photo that was current at the time of the backup', async () => {
  const server = await startServerWithBackups();
  const user = createTestUser(server);
  const photoUrl = await uploadPhoto(user, { background: 'red' });
  const expectedJpeg = await downloadPhoto(user, photoUrl);
  const backupPath = await server.createBackup();
  await uploadPhoto(user, { background: 'blue' });

  const restoredServer = await startRestoredServer(server, backupPath);

  const restoredUser = createUserSession(restoredServer, user);
  expect(await downloadPhoto(restoredUser, photoUrl)).toEqual(expectedJpeg);
});

test('erases an account whose deletion a later backup records, and cancels its RSVP', async () => {
  const server = await startServerWithBackups();
  const event = await createPublishedEvent(server, { capacity: 4 });
  const [deletedUser, ...otherAttendees] = await createAttendees(server, event, 5);
  await uploadPhoto(deletedUser);
  const backupPath = await server.createBackup();
  await deletedUser.api.delete('/me').expect(204);
  await server.runJobs();
  server.clock.advanceBy(HOUR_MS);
  await server.createBackup();

  const restoredServer = await startRestoredServer(server, backupPath);

  expect(readDataFiles(restoredServer).includes(deletedUser.email)).toBe(false);
  expect(readdirSync(restoredServer.context.photoDirectory)).toEqual([]);
  const waitlistedUser = createUserSession(restoredServer, otherAttendees.at(-1));
  expect((await fetchJson(waitlistedUser, event.path)).rsvp.state).toBe('confirmed');
});

test('restores an account that a console statement removed after the backup', async () => {
  const server = await startServerWithBackups();
  const user = createTestUser(server);
  const backupPath = await server.createBackup();
  openDatabaseConsole(server).exec('UPDATE users SET email = NULL; DELETE FROM users');
  server.clock.advanceBy(HOUR_MS);
  await server.createBackup();

  const restoredServer = await startRestoredServer(server, backupPath);

  expect(createUserSession(restoredServer, user).userId).toBe(user.userId);
});

test.each([
  { dayCount: 29, expectedCount: 1 },
  { dayCount: 30, expectedCount: 0 },
])('has $expectedCount tombstones $dayCount days after a deletion', async (testCase) => {
  const server = await startTestServer();
  await createTestUser(server).api.delete('/me').expect(204);
  await server.runJobs();

  server.clock.advanceBy(testCase.dayCount * DAY_MS);
  await server.runJobs();

  const tables = dumpTables(server.context.database.$client);
  expect(tables.account_deletions).toHaveLength(testCase.expectedCount);
});

test('refuses a data directory that is not empty', async () => {
  const server = await startServerWithBackups();
  const backupPath = await server.createBackup();
  const user = createTestUser(server);

  const result = restoreIntoDirectory(server, backupPath, server.dataDirectory);

  await expect(result).rejects.toThrow('must be empty, found housewarm.db');
  await user.api.get('/me').expect(200);
});

test('refuses a truncated backup and leaves no data in the directory', async () => {
  const server = await startServerWithBackups();
  const backupPath = await server.createBackup();
  const databasePath = path.join(backupPath, DATABASE_FILE_NAME);
  truncateSync(databasePath, 20_000);
  const dataDirectory = createTemporaryDirectory();

  const result = restoreIntoDirectory(server, backupPath, dataDirectory);

  await expect(result).rejects.toThrow(databasePath);
  expect(readdirSync(dataDirectory)).toEqual(['housewarm.lock']);
});
