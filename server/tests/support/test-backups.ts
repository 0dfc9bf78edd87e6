import { createBackup } from '../../src/backups/create-backup';
import { createTemporaryDirectory, startTestServer } from './test-server';

/** Starts a test server whose createBackup() writes to backupDirectory at the fake clock's time. */
export async function startServerWithBackups() {
  const server = await startTestServer();
  const { dataDirectory, clock } = server;
  const backupDirectory = createTemporaryDirectory();
  return {
    ...server,
    backupDirectory,
    createBackup: () => createBackup({ dataDirectory, backupDirectory, now: clock.now() }),
  };
}
