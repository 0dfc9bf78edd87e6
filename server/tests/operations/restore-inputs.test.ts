import { cpSync, mkdirSync, readdirSync, renameSync, rmSync, truncateSync } from 'node:fs';
import path from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { getBackupPath } from '../../src/backups/backup-catalog';
import { createBackup } from '../../src/backups/create-backup';
import { lockDataDirectory } from '../../src/database/data-directory-lock';
import { HOUR_MS } from '../../src/shared/durations';
import release from '../fixtures/release-1.0.0.json';
import { banUser, openDatabaseConsole } from '../support/database-console';
import { dumpSchema } from '../support/database-dump';
import { blockUser } from '../support/profile-requests';
import {
  restoreIntoDirectory,
  startRestoredServer,
  startServerWithBackups,
} from '../support/test-backups';
import { uploadPhoto } from '../support/test-photos';
import { createTemporaryDirectory } from '../support/test-server';
import { createTestUsers } from '../support/test-users';

async function createScenario() {
  const server = await startServerWithBackups();
  const [user, target] = createTestUsers(server, 2);
  await uploadPhoto(user);
  return { server, user, target, backupPath: await server.createBackup() };
}

/** Release 1.0.0 backed up every table and photo of its data directory. */
function copyReleasedData(outputDirectory, statements = '') {
  cpSync(path.join(__dirname, '../fixtures/release-1.0.0'), outputDirectory, { recursive: true });
  openDatabaseConsole({ dataDirectory: outputDirectory })
    .exec(`PRAGMA journal_mode = DELETE; ${statements}`)
    .close();
  return outputDirectory;
}

test.each([
  ['truncated', (databasePath) => truncateSync(databasePath, 20_000)],
  ['empty', (databasePath) => truncateSync(databasePath)],
  ['missing', (databasePath) => rmSync(databasePath)],
])(
  'names a later backup whose database is %s, and merges the others',
  async (_state, damageFile) => {
    const { server, user, target, backupPath } = await createScenario();
    await blockUser(user, target);
    await server.createLaterBackup();
    const damagedPath = await server.createLaterBackup();
    damageFile(path.join(damagedPath, 'housewarm.db'));

    const { result } = await startRestoredServer(server, backupPath);

    expect(result).toMatchObject({
      counts: { blockCount: 1 },
      damagedBackups: [{ path: damagedPath }],
    });
  },
);

test('merges the other tables of a later backup that lacks one', async () => {
  const { server, user, target, backupPath } = await createScenario();
  await blockUser(user, target);
  openDatabaseConsole(server).exec('DROP TABLE banned_emails');
  await server.createLaterBackup();

  const { result } = await startRestoredServer(server, backupPath);

  expect(result.counts.blockCount).toBe(1);
  expect(result.damagedBackups[0].reason).toContain('no such table: banned_emails');
});

test('merges the bans of a backup that failed because the photos were lost', async () => {
  const { server, target, backupPath } = await createScenario();
  banUser(server, target);
  rmSync(server.context.photoDirectory, { recursive: true });
  await expect(server.createLaterBackup()).rejects.toThrow('lacks 1 of the photos');

  const { result } = await startRestoredServer(server, backupPath);

  expect(result.counts).toMatchObject({ banCount: 1, missingPhotoCount: 0 });
});

test('refuses a backup without photos/, and counts the photos that an empty one lacks', async () => {
  const { server, backupPath } = await createScenario();
  const photoDirectory = path.join(backupPath, 'photos');
  rmSync(photoDirectory, { recursive: true });

  await expect(startRestoredServer(server, backupPath)).rejects.toThrow(
    `${photoDirectory} is missing`,
  );
  mkdirSync(photoDirectory);

  expect((await startRestoredServer(server, backupPath)).result.counts.missingPhotoCount).toBe(1);
});

test('refuses a backup whose name holds no time', async () => {
  const { server, backupPath } = await createScenario();
  renameSync(backupPath, `${backupPath}-copy`);

  await expect(startRestoredServer(server, `${backupPath}-copy`)).rejects.toThrow('must be named');
});

test('refuses a locked data directory', async () => {
  const { server, backupPath } = await createScenario();
  const dataDirectory = createTemporaryDirectory();
  onTestFinished(lockDataDirectory(dataDirectory).release);

  await expect(restoreIntoDirectory(server, backupPath, dataDirectory)).rejects.toThrow(
    'is in use',
  );
  expect(readdirSync(dataDirectory)).toEqual(['housewarm.lock']);
});

test('restores a backup of release 1.0.0 and merges a later one', async () => {
  const server = await startServerWithBackups();
  const backupPath = copyReleasedData(getBackupPath(server.backupDirectory, release.time));
  copyReleasedData(
    getBackupPath(server.backupDirectory, release.time + HOUR_MS),
    'UPDATE users SET is_banned = 1 WHERE is_banned = 0 LIMIT 1',
  );

  const restored = await startRestoredServer(server, backupPath);

  expect(restored.result).toMatchObject({
    counts: { banCount: 1, missingPhotoCount: 0 },
    damagedBackups: [],
  });
  await restored.api.get('/me').auth(release.photo.token, { type: 'bearer' }).expect(401);
});

test('backs up the data of release 1.0.0 without migrating it', async () => {
  const dataDirectory = copyReleasedData(createTemporaryDirectory());

  const backupPath = await createBackup({
    dataDirectory,
    backupDirectory: createTemporaryDirectory(),
    now: release.time,
  });

  expect(dumpSchema(openDatabaseConsole({ dataDirectory: backupPath }))).toEqual(
    dumpSchema(openDatabaseConsole({ dataDirectory })),
  );
});
