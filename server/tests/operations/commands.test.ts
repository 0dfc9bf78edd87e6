import { expect, test } from 'vitest';

import { openDatabaseConsole } from '../support/database-console';
import { runEntryPoint, startFixtureServer } from '../support/server-process';
import { createAttendees, createPublishedEvent } from '../support/test-events';
import { createTemporaryDirectory } from '../support/test-server';

test('restores a consistent database from a backup command that ran under RSVP load', async () => {
  const server = await startFixtureServer();
  const event = await createPublishedEvent(server, { capacity: 4 });
  const attendees = await createAttendees(server, event, 50);
  const restoreTarget = { dataDirectory: createTemporaryDirectory() };

  let isBackupRunning = true;
  async function sendRsvpChanges() {
    for (let index = 0; isBackupRunning; index = (index + 1) % attendees.length) {
      await attendees[index].api.delete(`${event.path}/rsvp`).expect(200);
      await attendees[index].api.post(`${event.path}/rsvp`).expect(200);
    }
  }
  const [{ stdout }] = await Promise.all([
    runEntryPoint(['src/backup.ts', createTemporaryDirectory()], server).finally(
      () => (isBackupRunning = false),
    ),
    sendRsvpChanges(),
  ]);
  await runEntryPoint(['src/restore.ts', JSON.parse(stdout).backupPath], restoreTarget);

  const connection = openDatabaseConsole(restoreTarget);
  const confirmedRsvps = connection.prepare("SELECT * FROM rsvps WHERE state = 'confirmed'").all();
  expect(confirmedRsvps).toHaveLength(4);
  expect(connection.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(connection.pragma('foreign_key_check')).toEqual([]);
});

test.each(['backup', 'restore'])('%s prints its usage without an argument', async (command) => {
  const result = runEntryPoint([`src/${command}.ts`], {
    dataDirectory: createTemporaryDirectory(),
  });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`Usage: npm run ${command} --`),
  });
});
