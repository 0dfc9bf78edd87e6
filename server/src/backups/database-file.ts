import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { getTableName, type Table } from 'drizzle-orm';

import { type Database, DATABASE_FILE_NAME, wrapConnection } from '../database/connection';
import { users } from '../database/schema/accounts';

/** Runs callback on the database in directory. Unlike openDatabase, it never creates or migrates. */
export function accessDatabaseFile<Result>(
  directory: string,
  callback: (database: Database) => Result,
): Result {
  const databasePath = path.join(directory, DATABASE_FILE_NAME);
  let connection: Sqlite.Database | undefined;
  try {
    connection = new Sqlite(databasePath, { fileMustExist: true });
    return callback(wrapConnection(connection));
  } catch (error) {
    throw new Error(`Operation on ${databasePath} failed`, { cause: error });
  } finally {
    connection?.close();
  }
}

export function assertIntegrity(database: Database): void {
  const result = database.$client.pragma('integrity_check', { simple: true });
  if (result !== 'ok') throw new Error(`integrity_check returned ${String(result)}`);
}

/** False for a table whose migration is pending. */
export function hasTable(database: Database, table: Table): boolean {
  const query = database.$client.prepare('SELECT 1 FROM sqlite_schema WHERE name = ?');
  return query.get(getTableName(table)) !== undefined;
}

/** A file of zero bytes is a valid database to SQLite, and would migrate to an empty one. */
export function assertHasSchema(database: Database): void {
  if (!hasTable(database, users)) throw new Error('the database has no users table');
}
