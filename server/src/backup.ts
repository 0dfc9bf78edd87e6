import { pino } from 'pino';

import { createBackup } from './backups/create-backup';
import { parsePathArgument } from './backups/path-argument';
import { loadDataDirectory } from './config';
import { systemClock } from './lib/clock';
import { runCommand } from './lib/run-command';

runCommand(async () => {
  const backupPath = await createBackup({
    backupDirectory: parsePathArgument('npm run backup -- BACKUP_DIRECTORY'),
    dataDirectory: loadDataDirectory(),
    now: systemClock.now(),
  });
  pino().info({ backupPath }, 'backup created');
});
