import { cpSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import release from '../fixtures/release-1.0.0.json';
import { openDatabaseConsole } from '../support/database-console';
import { dumpTables } from '../support/database-dump';
import { FakeClock } from '../support/fake-clock';
import { createTemporaryDirectory, startTestServer } from '../support/test-server';

// Release 1.0.0 (commit c11d6d2) wrote this directory and the recorded responses. Never edit either.
const RELEASED_DATA_DIRECTORY = path.join(__dirname, '../fixtures/release-1.0.0');

function copyReleasedData() {
  const dataDirectory = createTemporaryDirectory();
  cpSync(RELEASED_DATA_DIRECTORY, dataDirectory, { recursive: true });
  return dataDirectory;
}

function startUpgradedServer() {
  return startTestServer({ dataDirectory: copyReleasedData(), clock: new FakeClock(release.time) });
}

test('keeps every value of every row', async () => {
  const releasedTables = dumpTables(openDatabaseConsole({ dataDirectory: copyReleasedData() }));

  const upgradedTables = dumpTables((await startUpgradedServer()).context.database.$client);

  for (const [tableName, releasedRows] of Object.entries(releasedTables)) {
    const expectedRows = releasedRows.map((row) => expect.objectContaining(JSON.parse(row)));
    const upgradedRows = upgradedTables[tableName].map((row) => JSON.parse(row));
    expect(upgradedRows, tableName).toEqual(expect.arrayContaining(expectedRows));
  }
});

test('sends no optional mail about released follows and events', async () => {
  const server = await startUpgradedServer();

  await server.runJobs();

  expect(server.mailer.sentMessages.filter((message) => message.unsubscribeUrl)).toEqual([]);
});

test.each(release.reads)('returns the released fields of GET $path', async (read) => {
  const server = await startUpgradedServer();

  const response = await server.api.get(read.path).auth(read.token, { type: 'bearer' });

  expect(response.body).toMatchObject(read.body);
});

test('serves a released photo', async () => {
  const server = await startUpgradedServer();

  const response = await server.api
    .get(release.photo.path)
    .auth(release.photo.token, { type: 'bearer' });

  expect([response.status, response.type]).toEqual([200, 'image/jpeg']);
});
