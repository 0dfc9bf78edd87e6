import { mkdirSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';

import { isDatabaseLockedError } from '../lib/storage-errors';

export const LOCK_FILE_NAME = 'housewarm.lock';

/**
 * Throws if a server or a restore uses dataDirectory. The lock is SQLite's POSIX lock on an empty
 * file, so the kernel releases it when the process ends for any reason. Garbage collection of the
 * result also releases it.
 */
export function lockDataDirectory(dataDirectory: string): { release(): void } {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const connection = new Sqlite(path.join(dataDirectory, LOCK_FILE_NAME), { timeout: 0 });
  try {
    connection.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    connection.close();
    if (!isDatabaseLockedError(error)) throw error;
    throw new Error(`Data directory ${dataDirectory} is in use by another server or restore`);
  }
  return { release: () => void connection.close() };
}
