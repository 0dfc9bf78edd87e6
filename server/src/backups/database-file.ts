import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { DATABASE_FILE_NAME } from '../database/connection';

/** Runs callback on the database in directory. Unlike openDatabase, it never creates or migrates. */
export function accessDatabaseFile<Result>(
  directory: string,
  callback: (connection: Sqlite.Database) => Result,
): Result {
  const databasePath = path.join(directory, DATABASE_FILE_NAME);
  let connection: Sqlite.Database | undefined;
  try {
    connection = new Sqlite(databasePath, { fileMustExist: true });
    return callback(connection);
  } catch (error) {
    throw new Error(`Operation on ${databasePath} failed`, { cause: error });
  } finally {
    connection?.close();
  }
}

export function assertIntegrity(connection: Sqlite.Database): void {
  const result = connection.pragma('integrity_check', { simple: true });
  if (result !== 'ok') throw new Error(`integrity_check returned ${String(result)}`);
}
