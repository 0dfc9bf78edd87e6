import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import sirv from 'sirv';

import { DEV_ENTRY_DIRECTORY } from './project-paths';
import { startServerProcess } from './server-process';

async function seedSampleData(dataDirectory) {
  const serverProcess = await startServerProcess({ dataDirectory, hasSampleData: true });
  await serverProcess.kill();
  return dataDirectory;
}

/** Serves a web export on an ephemeral loopback port, and returns its URL. */
export async function serveDirectory(directory) {
  const webServer = createServer(sirv(directory, { single: true, dotfiles: true }));
  await once(webServer.listen(0, '127.0.0.1').unref(), 'listening');
  return `http://127.0.0.1:${webServer.address().port}`;
}

async function serveWebExport(outputDirectory) {
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'export',
      '--platform',
      'web',
      '--output-dir',
      outputDirectory,
    ],
    { cwd: DEV_ENTRY_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1' } },
  );
  return serveDirectory(outputDirectory);
}

/** Workers inherit the environment variables that this function sets. */
export default async function setUpTestRun() {
  const runDirectory = mkdtempSync(path.join(tmpdir(), 'housewarm-browser-'));
  process.once('exit', () => rmSync(runDirectory, { recursive: true, force: true }));

  const [sampleDataDirectory, appUrl] = await Promise.all([
    seedSampleData(path.join(runDirectory, 'sample-data')),
    process.env.HOUSEWARM_PREVIEW_URL ?? serveWebExport(path.join(runDirectory, 'web')),
  ]);
  process.env.HOUSEWARM_TEST_SAMPLE_DIRECTORY = sampleDataDirectory;
  process.env.HOUSEWARM_TEST_APP_URL = appUrl;
}
