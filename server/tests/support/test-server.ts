import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { pino } from 'pino';
import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { loadConfig } from '../../src/config';
import { createApp } from '../../src/create-app';
import { DATABASE_FILE_NAME, openDatabase } from '../../src/database/connection';
import { runJobsOnce } from '../../src/jobs/job-runner';
import { startServer } from '../../src/start-server';
import { FakeClock } from './fake-clock';
import { FakeMailer } from './fake-mailer';
import { closeIdleConnections } from './keep-alive';

export const TEST_ENVIRONMENT = {
  HOUSEWARM_PUBLIC_URL: 'https://housewarm.example',
  HOUSEWARM_HMAC_SECRET: 'test-secret-with-at-least-32-characters',
  HOUSEWARM_SMTP_URL: 'smtp://127.0.0.1:2525',
  HOUSEWARM_MAIL_FROM: 'Housewarm <hello@example.com>',
  HOUSEWARM_SUPPORT_EMAIL: 'support@example.com',
};

export function createTemporaryDirectory() {
  const directory = mkdtempSync(path.join(tmpdir(), 'housewarm-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

function readMigratedDatabase() {
  const directory = createTemporaryDirectory();
  openDatabase(directory).$client.close();
  return readFileSync(path.join(directory, DATABASE_FILE_NAME));
}

let migratedDatabaseBytes;

/** Copies an empty database, because the migrations take longer than most tests. */
function createDataDirectory() {
  migratedDatabaseBytes ??= readMigratedDatabase();
  const directory = createTemporaryDirectory();
  writeFileSync(path.join(directory, DATABASE_FILE_NAME), migratedDatabaseBytes);
  return directory;
}

/**
 * Starts the real app on a loopback port with a real database, and stops it when the test
 * finishes. Jobs run only through runJobs().
 */
export async function startTestServer(options = {}) {
  const {
    dataDirectory = createDataDirectory(),
    clock = new FakeClock(),
    mailer = new FakeMailer(),
    logger = pino({ level: 'silent' }),
    configOverrides = {},
  } = options;
  const environment = { ...TEST_ENVIRONMENT, HOUSEWARM_DATA_DIRECTORY: dataDirectory };
  const config = { ...loadConfig(environment), port: 0, ...configOverrides };
  const database = openDatabase(dataDirectory);
  const app = createApp({ config, database, mailer, clock, logger });
  const runningServer = await startServer(app, config);
  const url = `http://127.0.0.1:${runningServer.port}`;

  let stopPromise;
  function stop() {
    stopPromise ??= runningServer.stop().then(() => {
      closeIdleConnections();
      database.$client.close();
    });
    return stopPromise;
  }
  onTestFinished(stop);

  return {
    url,
    dataDirectory,
    clock,
    mailer,
    context: app.context,
    /** Sends requests without a session token. */
    api: supertest.agent(url),
    runJobs: () => runJobsOnce(app.context),
    stop,
    /** Starts a new server on the same port and data, so existing test users keep working. */
    async restart() {
      await stop();
      const portOverride = { ...configOverrides, port: runningServer.port };
      return startTestServer({
        dataDirectory,
        clock,
        mailer,
        logger,
        configOverrides: portOverride,
      });
    },
  };
}
