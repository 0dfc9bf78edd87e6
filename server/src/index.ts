import { pino } from 'pino';

import { loadConfig } from './config';
import { createApp } from './create-app';
import { openDatabase } from './database/connection';
import { startJobs } from './jobs/job-runner';
import { systemClock } from './lib/clock';
import { createSmtpMailer } from './lib/mailer';
import { startServer } from './start-server';

async function main(): Promise<void> {
  const config = loadConfig();
  const logger = pino();
  const database = openDatabase(config.dataDirectory);
  const mailer = createSmtpMailer(config.smtpUrl, config.mailFrom);
  const app = createApp({ config, database, mailer, clock: systemClock, logger });
  const server = await startServer(app, config);
  const jobs = startJobs(app.context);
  logger.info({ address: config.listenAddress, port: server.port }, 'server listening');

  async function stopProcess(): Promise<void> {
    await Promise.all([server.stop(), jobs.stop()]);
    database.$client.close();
    logger.info('server stopped');
  }
  process.once('SIGTERM', () => void stopProcess());
  process.once('SIGINT', () => void stopProcess());
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
