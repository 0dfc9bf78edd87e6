import { mkdirSync, statfsSync } from 'node:fs';

import { expect, test, vi } from 'vitest';

import { getBackupPath } from '../../src/backups/backup-catalog';
import { createBackup } from '../../src/backups/create-backup';
import { HOUR_MS } from '../../src/shared/durations';
import { runStatusChecks } from '../../src/status-checks';
import { openDatabaseConsole } from '../support/database-console';
import { reportUser } from '../support/profile-requests';
import { runEntryPoint, startFixtureServer } from '../support/server-process';
import { startServerWithBackups } from '../support/test-backups';
import { createTemporaryDirectory } from '../support/test-server';
import { createTestUsers } from '../support/test-users';

vi.mock('node:fs', async (importOriginal) => ({
  ...(await importOriginal()),
  statfsSync: vi.fn(() => ({ bavail: 10_000, bsize: 1_000_000 })),
}));

async function startHealthyServer() {
  const server = await startServerWithBackups();
  await server.createBackup();
  return server;
}

function listFailures(server) {
  return runStatusChecks(server)
    .filter((check) => check.needsAttention)
    .map(({ name, summary }) => `${name}: ${summary}`);
}

test('passes every check of a healthy server while a console holds the write lock', async () => {
  const server = await startHealthyServer();
  openDatabaseConsole(server).exec('BEGIN IMMEDIATE');

  expect(listFailures(server)).toEqual([]);
});

test('fails when the last complete backup is older than 26 hours', async () => {
  const server = await startHealthyServer();
  server.clock.advanceBy(27 * HOUR_MS);
  mkdirSync(`${getBackupPath(server.backupDirectory, server.clock.now())}.partial`);

  expect(listFailures(server)).toEqual(['Last backup: 27 h ago']);
});

test('fails for a mail backlog and for an open report', async () => {
  const server = await startHealthyServer();
  await reportUser(...createTestUsers(server, 2));
  server.clock.advanceBy(HOUR_MS);

  expect(listFailures(server)).toEqual([
    expect.stringMatching(/^Mail: 1 queued.*oldest queued 1 h ago/),
    'Reports: 1 open; oldest filed 1 h ago',
  ]);
});

test('fails when the free space is below the reserve', async () => {
  const server = await startHealthyServer();
  statfsSync.mockReturnValueOnce({ bavail: 499, bsize: 1_000_000 });

  expect(listFailures(server)).toEqual([expect.stringContaining('Data disk: 499 MB free')]);
});

test('exits with status 1 until there is a backup', async () => {
  const server = await startFixtureServer();
  const backupDirectory = createTemporaryDirectory();
  const runStatus = () => runEntryPoint(['src/status.ts', backupDirectory], server);

  await expect(runStatus()).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringContaining('ATTENTION  Last backup: none'),
  });
  await createBackup({ dataDirectory: server.dataDirectory, backupDirectory, now: Date.now() });

  expect((await runStatus()).stdout).toMatch(/^(ok .*\n){5}$/);
});
