import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../database/connection';
import type { users } from '../database/schema/accounts';
import { formatTimestamp } from '../lib/clock';
import type { AppContext } from './app-context';

/** Identifies one file in photo storage. */
export type PhotoReference = { userId: string; photoId: string };

type ExportRecord = Record<string, unknown>;

/**
 * Copies restrictions from a later backup into the restored database, and returns the number of
 * changes. It runs in a transaction for each later backup, newest first, and laterDatabase has the
 * current schema. It must lift nothing, because the later backup can be the damaged one.
 */
type RestoreRule = (context: AppContext, laterDatabase: Database) => number;

/** What one feature stores about users. The export, the purge and the backup all read it. */
export type UserDataDeclaration = {
  /** The feature's tables that hold a user id. */
  tables: SQLiteTable[];
  /** The tables that a backup and a restore leave empty. */
  transientTables?: SQLiteTable[];
  /** Returns the feature's top-level fields of the account export. */
  exportData(context: AppContext, userId: string): ExportRecord | Promise<ExportRecord>;
  /** Ends what other users expect of a deleted or banned user. It can run more than once. */
  withdrawUser?(context: AppContext, userId: string): void;
  /** Erases what the foreign keys do not cascade to. It runs before the users row is deleted. */
  purgeData?(context: AppContext, user: typeof users.$inferSelect): void;
  /** What a restore must not undo, by the name under which it prints the count. */
  restoreRules?: Record<`${string}Count`, RestoreRule>;
  photos?: {
    /** The table that holds the references. */
    table: SQLiteTable;
    listReferences(database: Database): PhotoReference[];
    /** Called on a backup's or a restored database for a photo that has no file. */
    deleteReference(database: Database, reference: PhotoReference): void;
  };
};

/** Converts each column whose name ends in "At" from epoch milliseconds to ISO 8601. */
export function formatExportRow(row: object): ExportRecord {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]: [string, unknown]) => [
      column,
      column.endsWith('At') && typeof value === 'number' ? formatTimestamp(value) : value,
    ]),
  );
}

export function formatExportRows(query: { all(): object[] }): ExportRecord[] {
  return query.all().map(formatExportRow);
}
