import { cpSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { is } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { expect, test } from 'vitest';

import journal from '../../migrations/meta/_journal.json';
import { openDatabaseConsole } from '../support/database-console';
import { dumpSchema, dumpTables } from '../support/database-dump';
import { createSampleData } from '../support/sample-data';
import { createTemporaryDirectory, startTestServer } from '../support/test-server';

function applyFirstMigrations(connection, migrationCount) {
  const migrationsFolder = createTemporaryDirectory();
  cpSync(path.join(__dirname, '../../migrations'), migrationsFolder, { recursive: true });
  writeFileSync(
    path.join(migrationsFolder, 'meta/_journal.json'),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, migrationCount) }),
  );
  migrate(drizzle({ client: connection }), { migrationsFolder });
}

test('reopens a populated database with its schema and every row unchanged', async () => {
  const server = await startTestServer();
  await createSampleData(server);
  const expectedSchema = dumpSchema(server.context.database.$client);
  const expectedTables = dumpTables(server.context.database.$client);

  const connection = (await server.restart()).context.database.$client;

  expect(dumpSchema(connection)).toEqual(expectedSchema);
  expect(dumpTables(connection)).toEqual(expectedTables);
  expect(connection.pragma('integrity_check', { simple: true })).toBe('ok');
  expect(connection.pragma('foreign_key_check')).toEqual([]);
});

test.each(journal.entries)('upgrades a database at $tag and keeps its rows', async ({ idx }) => {
  const dataDirectory = createTemporaryDirectory();
  const oldConnection = openDatabaseConsole({ dataDirectory });
  applyFirstMigrations(oldConnection, idx + 1);
  oldConnection.exec(`
    INSERT INTO users (id, email_hmac, created_at) VALUES ('author', 'a', 0), ('subject', 'b', 0);
    INSERT INTO notes (author_id, subject_id, text, updated_at)
    VALUES ('author', 'subject', 'Has a cat', 0)`);
  oldConnection.close();
  const expectedSchema = dumpSchema((await startTestServer()).context.database.$client);

  const connection = (await startTestServer({ dataDirectory })).context.database.$client;

  expect(dumpSchema(connection)).toEqual(expectedSchema);
  expect(connection.prepare('SELECT text FROM notes').pluck().all()).toEqual(['Has a cat']);
  expect(connection.pragma('foreign_key_check')).toEqual([]);
});

test('creates every table and column that the schema modules declare', async () => {
  const { database } = (await startTestServer()).context;
  const tables = Object.values(import.meta.glob('../../src/database/schema/*.ts', { eager: true }))
    .flatMap((schemaModule) => Object.values(schemaModule))
    .filter((value) => is(value, SQLiteTable));

  expect(tables).not.toEqual([]);
  for (const table of tables) expect(database.select().from(table).all()).toEqual([]);
});

test.each([
  ['journal_mode', 'wal'],
  ['synchronous', 2],
  ['foreign_keys', 1],
  ['secure_delete', 1],
])('reopens the database with %s = %s', async (pragmaName, expectedValue) => {
  const server = await (await startTestServer()).restart();

  expect(server.context.database.$client.pragma(pragmaName, { simple: true })).toBe(expectedValue);
});
