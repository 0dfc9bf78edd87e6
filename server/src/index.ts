import { pino } from 'pino';

import { loadConfig } from './config';
import { createApp } from './create-app';
import { openDatabase } from './database/connection';
import { lockDataDirectory } from './database/data-directory-lock';
import { checkSmtpConnection } from './features/mail/mail-failures';
import { startJobs } from './jobs/job-runner';
import { systemClock } from './lib/clock';
import { createSmtpMailer } from './lib/mailer';
import { runCommand } from './lib/run-command';
import { startServer } from './start-server';

/** The listeners stay, because a process under npm gets a signal twice: directly and forwarded. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
}

runCommand(async () => {
  const stopSignal = waitForStopSignal();
  const config = loadConfig();
  const logger = pino();
  const lock = lockDataDirectory(config.dataDirectory);
  const database = openDatabase(config.dataDirectory);
  const mailer = createSmtpMailer(config.smtpUrl, config.mailFrom);
  const app = createApp({ config, database, mailer, clock: systemClock, logger });
  const server = await startServer(app, config);
  const jobs = startJobs(app.context);
  logger.info({ address: config.listenAddress, port: server.port }, 'server listening');
  const smtpCheck = checkSmtpConnection(app.context);

  logger.info({ signal: await stopSignal }, 'server stopping');
  await Promise.all([server.stop(), jobs.stop(), smtpCheck]);
  mailer.close();
  database.$client.close();
  lock.release();
  logger.info('server stopped');
});
