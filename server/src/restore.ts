import { pino } from 'pino';

import { parsePathArgument } from './backups/path-argument';
import { restoreBackup } from './backups/restore-backup';
import { loadConfig } from './config';
import { systemClock } from './lib/clock';
import { createSmtpMailer } from './lib/mailer';
import { runCommand } from './lib/run-command';

runCommand(async () => {
  const backupPath = parsePathArgument('npm run restore -- BACKUP_DIRECTORY/housewarm-TIMESTAMP');
  const config = loadConfig();
  const logger = pino();
  const mailer = createSmtpMailer(config.smtpUrl, config.mailFrom);
  const result = await restoreBackup(backupPath, { config, mailer, clock: systemClock, logger });
  for (const backup of result.damagedBackups) logger.warn(backup, 'later backup damaged');
  logger.info({ backupPath, ...result.counts }, 'backup restored');
});
