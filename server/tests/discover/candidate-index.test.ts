import { expect, test } from 'vitest';

import { openDatabaseConsole } from '../support/database-console';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchJson } from '../support/test-users';

test('throws when the index is read inside a transaction', async () => {
  const { transactions, candidateIndex } = (await startTestServer()).context;

  expect(() => transactions.run(() => candidateIndex.listCells([]))).toThrow('in a transaction');
});

test('finds a profile by a label that the console replaced', async () => {
  const server = await startTestServer();
  const viewer = createTestUser(server);
  const { userId } = createTestUser(server);
  await fetchJson(viewer, '/profiles');

  openDatabaseConsole(server).exec(
    "INSERT OR REPLACE INTO neighborhood_labels SELECT geohash5, 'Old Town', 1 FROM search_areas",
  );

  expect((await fetchJson(viewer, '/profiles?searchText=old+town')).items).toMatchObject([
    { userId },
  ]);
});

test('keeps a profile that the console tries to remove with DELETE', async () => {
  const server = await startTestServer();
  const viewer = createTestUser(server);
  const { userId } = createTestUser(server);
  const deleteUser = openDatabaseConsole(server).prepare('DELETE FROM users WHERE id = ?');

  expect(() => deleteUser.run(userId)).toThrow('Set deleted = 1 instead');
  expect((await fetchJson(viewer, '/profiles')).items).toMatchObject([{ userId }]);
});
