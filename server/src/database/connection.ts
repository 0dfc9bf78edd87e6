import { mkdirSync, statfsSync } from 'node:fs';
import path from 'node:path';

import Sqlite from 'better-sqlite3';
import { type BetterSQLite3Database, drizzle } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';

import { calculateDistanceKm } from '../shared/distance';

export const DATABASE_FILE_NAME = 'housewarm.db';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../../migrations');
// The operating system caches the file too, so the driver's default of 16 MB only adds to RSS.
const PAGE_CACHE_KIBIBYTES = 4096;
const MAX_MAPPED_BYTES = 1_000_000_000;
const MIN_FREE_BYTES = 1_000_000;

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

export function wrapConnection(client: Sqlite.Database): Database {
  return drizzle({ client, casing: 'snake_case' });
}

function applyMigrations(database: Database, dataDirectory: string): void {
  try {
    migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } catch (cause) {
    // SQLite rolls back on a full disk. Drizzle's own ROLLBACK then fails and replaces that error.
    const { bavail, bsize } = statfsSync(dataDirectory);
    if (bavail * bsize >= MIN_FREE_BYTES) throw cause;
    const error = new Error(`No space left in ${dataDirectory} for the migrations`, { cause });
    throw Object.assign(error, { code: 'ENOSPC' });
  }
}

/** Opens or creates the database in dataDirectory and applies pending migrations. */
export function openDatabase(dataDirectory: string): Database {
  mkdirSync(dataDirectory, { recursive: true, mode: 0o700 });
  const client = new Sqlite(path.join(dataDirectory, DATABASE_FILE_NAME));
  client.pragma('journal_mode = WAL');
  // The driver's default under WAL, NORMAL, can lose commits on power failure.
  client.pragma('synchronous = FULL');
  client.pragma('secure_delete = ON');
  client.pragma(`cache_size = -${PAGE_CACHE_KIBIBYTES}`);
  client.function(
    'distance_km',
    { deterministic: true },
    (originLat: number, originLng: number, lat: number, lng: number) =>
      calculateDistanceKm({ lat: originLat, lng: originLng }, { lat, lng }),
  );

  const database = wrapConnection(client);
  // A migration that rebuilds a table drops the old one, which would cascade to its child rows.
  // The pragma has no effect inside the migration's own transaction, so it is set around it.
  client.pragma('foreign_keys = OFF');
  applyMigrations(database, dataDirectory);
  client.pragma('foreign_keys = ON');
  // The driver is synchronous, so its wait for a lock would block every request. See retryWhileLocked.
  client.pragma('busy_timeout = 0');
  return database;
}

/**
 * Runs readRows in one transaction with the file mapped into memory, which saves a system call for
 * each lock and page. The mapping is then removed, because it counts toward RSS.
 */
export function runBulkRead({ $client: client }: Database, readRows: () => void): void {
  client.pragma(`mmap_size = ${MAX_MAPPED_BYTES}`);
  try {
    client.transaction(readRows)();
  } finally {
    client.pragma('mmap_size = 0');
  }
}
