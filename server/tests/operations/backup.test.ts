import { mkdirSync, readdirSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';

import { expect, test, vi } from 'vitest';

import { createBackup } from '../../src/backups/create-backup';
import * as photoFiles from '../../src/lib/photo-files';
import { DAY_MS } from '../../src/shared/durations';
import { readDataFiles } from '../support/data-files';
import { openDatabaseConsole } from '../support/database-console';
import { dumpSchema, dumpTables } from '../support/database-dump';
import { createSampleData } from '../support/sample-data';
import { startServerWithBackups } from '../support/test-backups';
import { downloadPhoto, uploadPhoto } from '../support/test-photos';
import { createTemporaryDirectory } from '../support/test-server';
import { createTestUser } from '../support/test-users';

function selectColumn(backupPath, query) {
  return openDatabaseConsole({ dataDirectory: backupPath }).prepare(query).pluck().all();
}

test('copies the schema and every row of a running server except sessions and queued mail', async () => {
  const server = await startServerWithBackups();
  await createSampleData(server);

  const backupConnection = openDatabaseConsole({ dataDirectory: await server.createBackup() });

  expect(dumpSchema(backupConnection)).toEqual(dumpSchema(server.context.database.$client));
  expect(dumpTables(backupConnection)).toEqual({
    ...dumpTables(server.context.database.$client),
    sessions: [],
    mail_outbox: [],
    scheduled_follow_ups: [],
  });
});

test('names the backup by its UTC time and restricts it to its owner', async () => {
  const backupPath = await (await startServerWithBackups()).createBackup();

  expect(path.basename(backupPath)).toBe('housewarm-2027-01-08T180000Z');
  expect(statSync(backupPath).mode & 0o777).toBe(0o700);
});

test('copies only committed rows while another connection holds the write lock', async () => {
  const server = await startServerWithBackups();
  createTestUser(server);
  openDatabaseConsole(server).exec('BEGIN IMMEDIATE; UPDATE users SET is_banned = 1');

  const backupPath = await server.createBackup();

  expect(selectColumn(backupPath, 'SELECT is_banned FROM users')).toEqual([0]);
});

test('clears the reference to a photo that its user removed after the snapshot', async () => {
  const server = await startServerWithBackups();
  const user = createTestUser(server);
  await uploadPhoto(user);
  vi.spyOn(photoFiles, 'findPhotoFile').mockImplementationOnce(async (...parameters) => {
    await user.api.delete('/me/photo').expect(200);
    return photoFiles.findPhotoFile(...parameters);
  });

  const backupPath = await server.createBackup();

  expect(selectColumn(backupPath, 'SELECT photo_id FROM users')).toEqual([null]);
});

test('has no transient row in the partial backup while it copies photos', async () => {
  const server = await startServerWithBackups();
  await uploadPhoto(createTestUser(server));
  const [tokenHash] = selectColumn(server.dataDirectory, 'SELECT token_hash FROM sessions');
  let partialBytes;
  vi.spyOn(photoFiles, 'findPhotoFile').mockImplementationOnce((...parameters) => {
    partialBytes = readDataFiles({ dataDirectory: server.backupDirectory });
    return photoFiles.findPhotoFile(...parameters);
  });

  await server.createBackup();

  expect(partialBytes.includes(tokenHash)).toBe(false);
});

test('removes the unfiltered snapshot that a killed run left in dataDirectory', async () => {
  const server = await startServerWithBackups();
  mkdirSync(path.join(server.dataDirectory, 'backup-scratch'));

  await server.createBackup();

  expect(readdirSync(server.dataDirectory)).not.toContain('backup-scratch');
});

test('fails and completes no backup when photos/ is missing', async () => {
  const server = await startServerWithBackups();
  await uploadPhoto(createTestUser(server));
  rmSync(server.context.photoDirectory, { recursive: true });

  await expect(server.createBackup()).rejects.toThrow(`${server.context.photoDirectory} lacks 1 `);

  expect(readdirSync(server.backupDirectory)).toEqual(['housewarm-2027-01-08T180000Z.partial']);
});

test('holds no data of a deleted account after 28 daily backups', async () => {
  const server = await startServerWithBackups();
  const user = createTestUser(server);
  const jpeg = await downloadPhoto(user, await uploadPhoto(user));
  function findUserData() {
    const bytes = readDataFiles({ dataDirectory: server.backupDirectory });
    return { hasEmail: bytes.includes(user.email), hasPhoto: bytes.includes(jpeg) };
  }
  await server.createBackup();
  await user.api.delete('/me').expect(204);
  await server.runJobs();
  expect(findUserData()).toEqual({ hasEmail: true, hasPhoto: true });

  for (let dayCount = 0; dayCount < 28; dayCount++) {
    server.clock.advanceBy(DAY_MS);
    await server.createBackup();
  }

  expect(findUserData()).toEqual({ hasEmail: false, hasPhoto: false });
  expect(readdirSync(server.backupDirectory)).toHaveLength(28);
});

test('expires a partial backup and keeps entries that are not backups', async () => {
  const server = await startServerWithBackups();
  for (const name of ['housewarm-2020-01-01T000000Z.partial', 'housewarm-notes']) {
    mkdirSync(path.join(server.backupDirectory, name));
  }

  const backupName = path.basename(await server.createBackup());

  expect(readdirSync(server.backupDirectory).sort()).toEqual([backupName, 'housewarm-notes']);
});

test('expires old backups and leaves no partial one when the database is missing', async () => {
  const server = await startServerWithBackups();
  await server.createBackup();
  const dataDirectory = createTemporaryDirectory();
  const now = server.clock.now() + 28 * DAY_MS;

  const result = createBackup({ dataDirectory, backupDirectory: server.backupDirectory, now });

  await expect(result).rejects.toThrow(path.join(dataDirectory, 'housewarm.db'));
  expect(readdirSync(server.backupDirectory)).toEqual([]);
});
