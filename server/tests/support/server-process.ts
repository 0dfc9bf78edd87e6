import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { onTestFinished } from 'vitest';

import { FakeClock } from './fake-clock';
import { startTestServer, TEST_ENVIRONMENT } from './test-server';

const SERVER_DIRECTORY = path.join(__dirname, '../..');
// Unlike the tsx command, the loader starts no child process, so a signal reaches the server.
const LOADER_ARGUMENTS = ['--require', 'tsx/cjs'];

/** Returns the URL of a loopback listener that drops every connection. */
async function startUnavailableSmtpServer() {
  const listener = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  return `smtp://127.0.0.1:${listener.address().port}`;
}

async function createSpawnOptions(dataDirectory, variables = {}) {
  const env = {
    ...TEST_ENVIRONMENT,
    HOUSEWARM_DATA_DIRECTORY: dataDirectory,
    HOUSEWARM_PORT: '0',
    HOUSEWARM_SMTP_URL: await startUnavailableSmtpServer(),
    ...variables,
  };
  return { cwd: SERVER_DIRECTORY, env };
}

/** Starts an in-process server at the system time, to create data for a server process. */
export function startFixtureServer() {
  return startTestServer({ clock: new FakeClock(Date.now()) });
}

/** Runs an entry point to completion. Rejects with code and stderr unless it exits with 0. */
export async function runEntryPoint(commandArguments, { dataDirectory, variables }) {
  return promisify(execFile)(
    process.execPath,
    [...LOADER_ARGUMENTS, ...commandArguments],
    await createSpawnOptions(dataDirectory, variables),
  );
}

/** Starts the production entry point in a child process, and kills it when the test finishes. */
export async function startServerProcess(dataDirectory) {
  const child = spawn(process.execPath, [...LOADER_ARGUMENTS, 'src/index.ts'], {
    ...(await createSpawnOptions(dataDirectory)),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'close').then(([code, signal]) => ({ code, signal }));
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exitPromise;
  });

  const logEntries = [];
  const output = createInterface(child.stdout);
  output.on('line', (line) => logEntries.push(JSON.parse(line)));

  async function waitForLogEntry(message) {
    const entry = logEntries.find(({ msg }) => msg === message);
    if (entry) return entry;
    const exitErrorPromise = exitPromise.then(({ code }) => {
      throw new Error(`process exited with code ${code} before it logged "${message}"`);
    });
    await Promise.race([once(output, 'line'), exitErrorPromise]);
    return waitForLogEntry(message);
  }

  const { port } = await waitForLogEntry('server listening');
  return {
    url: `http://127.0.0.1:${port}`,
    logEntries,
    waitForLogEntry,
    sendSignal: (signal) => child.kill(signal),
    waitForExit: () => exitPromise,
  };
}
