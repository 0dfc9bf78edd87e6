import express, { type Router } from 'express';
import { pino } from 'pino';

import { loadConfig } from '../src/config';
import { createApp } from '../src/create-app';
import { openDatabase } from '../src/database/connection';
import { signInCodes } from '../src/database/schema/accounts';
import type { AppContext } from '../src/features/app-context';
import { startJobs } from '../src/jobs/job-runner';
import { type Clock, systemClock } from '../src/lib/clock';
import { createSmtpMailer } from '../src/lib/mailer';
import { startServer } from '../src/start-server';
import { type ReceivedMail, startDevSmtpServer } from './dev-smtp-server';
import { createPreviewRouter } from './preview-router';

type DevServerOptions = {
  dataDirectory: string;
  listenAddress: string;
  /** 0 selects an ephemeral port. */
  port: number;
  /** Defaults to the loopback address and the port that the server listens on. */
  publicUrl?: string;
  clock?: Clock;
  onMail?: (mail: ReceivedMail) => void;
};

export type DevServer = {
  port: number;
  context: AppContext;
  receivedMails: ReceivedMail[];
  /** Handles requests ahead of the API. */
  router: Router;
  stop(): Promise<void>;
};

/** Starts the production app and its jobs, with mail delivered to a loopback SMTP server. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { dataDirectory, listenAddress, port, publicUrl, clock = systemClock, onMail } = options;
  const smtpServer = await startDevSmtpServer(onMail);
  const config = loadConfig({
    HOUSEWARM_LISTEN_ADDRESS: listenAddress,
    HOUSEWARM_PUBLIC_URL: publicUrl ?? 'http://127.0.0.1',
    HOUSEWARM_DATA_DIRECTORY: dataDirectory,
    HOUSEWARM_HMAC_SECRET: 'development-secret-for-sample-data-only',
    HOUSEWARM_SMTP_URL: smtpServer.url,
    HOUSEWARM_MAIL_FROM: 'Housewarm <hello@example.com>',
    HOUSEWARM_SUPPORT_EMAIL: 'support@example.com',
  });
  const database = openDatabase(config.dataDirectory);
  // A code from before a restart is not in receivedMails, and would delay the next one by 60 s.
  database.delete(signInCodes).run();
  const mailer = createSmtpMailer(config.smtpUrl, config.mailFrom);
  const logger = pino({ level: 'warn' });
  const { expressApp, context } = createApp({ config, database, mailer, clock, logger });

  const router = createPreviewRouter(smtpServer.receivedMails);
  const devApp = { expressApp: express().use(router, expressApp), context };
  const server = await startServer(devApp, { ...config, port });
  // An ephemeral port is known only once the server listens.
  if (!publicUrl) context.publicUrl = `${config.publicUrl}:${server.port}`;
  const jobs = startJobs(context);

  return {
    port: server.port,
    context,
    receivedMails: smtpServer.receivedMails,
    router,
    async stop() {
      await Promise.all([server.stop(), jobs.stop()]);
      mailer.close();
      await smtpServer.stop();
      database.$client.close();
    },
  };
}
