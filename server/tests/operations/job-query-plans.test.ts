import { expect, test, vi } from 'vitest';

import { startTestServer } from '../support/test-server';

/** A job deletes their rows after a fixed time, so they do not grow with the city's history. */
const EXPIRING_TABLES = [
  'account_deletions',
  'pairing_plans',
  'pending_announcements',
  'photo_deletions',
  'picks',
  'sign_in_codes',
  'sign_in_failures',
  'sign_in_links',
  'vacuum_requests',
  'verified_requests',
];

function listScannedTables(client, statement) {
  const partialIndexes = client
    .prepare("SELECT name FROM sqlite_schema WHERE type = 'index' AND sql LIKE '% WHERE %'")
    .pluck()
    .all();
  const parameters = (statement.match(/\?/g) ?? []).map(() => 0);
  return client
    .prepare(`EXPLAIN QUERY PLAN ${statement}`)
    .all(parameters)
    .map(({ detail }) => detail.split(' '))
    .filter((words) => words[0] === 'SCAN' && !partialIndexes.includes(words.at(-1)))
    .map((words) => words[1]);
}

test('idle jobs scan only tables whose rows expire', async () => {
  const server = await startTestServer();
  const client = server.context.database.$client;
  const prepareSpy = vi.spyOn(client, 'prepare');

  await server.runJobs();

  const statements = prepareSpy.mock.calls.map(([statement]) => statement);
  const scannedTables = statements.flatMap((statement) => listScannedTables(client, statement));
  expect(new Set(scannedTables)).toEqual(new Set(EXPIRING_TABLES));
});
