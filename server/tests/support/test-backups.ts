import { createBackup } from '../../src/backups/create-backup';
import { restoreBackup } from '../../src/backups/restore-backup';
import { loadConfig } from '../../src/config';
import { HOUR_MS } from '../../src/shared/durations';
import { createTemporaryDirectory, startTestServer, TEST_ENVIRONMENT } from './test-server';
import { createTestUser } from './test-users';

/** Starts a test server whose createBackup() writes to backupDirectory at the fake clock's time. */
export async function startServerWithBackups() {
  const server = await startTestServer();
  const { dataDirectory, clock } = server;
  const backupDirectory = createTemporaryDirectory();
  return {
    ...server,
    backupDirectory,
    createBackup: () => createBackup({ dataDirectory, backupDirectory, now: clock.now() }),
    createLaterBackup() {
      clock.advanceBy(HOUR_MS);
      return this.createBackup();
    },
  };
}

export function restoreIntoDirectory({ clock, mailer, context }, backupPath, dataDirectory) {
  const config = loadConfig({ ...TEST_ENVIRONMENT, HOUSEWARM_DATA_DIRECTORY: dataDirectory });
  return restoreBackup(backupPath, { config, clock, mailer, logger: context.logger });
}

export async function startRestoredServer(server, backupPath) {
  const dataDirectory = createTemporaryDirectory();
  const result = await restoreIntoDirectory(server, backupPath, dataDirectory);
  return { ...(await startTestServer({ dataDirectory, clock: server.clock })), result };
}

/** Follows the documented procedure: one more backup, then the restore. */
export async function backUpAndRestore(server, backupPath) {
  await server.createLaterBackup();
  return startRestoredServer(server, backupPath);
}

/** Signs an existing user in again. */
export function createUserSession(server, { email }) {
  return createTestUser(server, { email, hasProfile: false });
}
