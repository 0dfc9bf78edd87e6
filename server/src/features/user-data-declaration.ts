import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '../database/connection';
import type { users } from '../database/schema/accounts';
import { formatTimestamp } from '../lib/clock';
import type { AppContext } from './app-context';

/** Identifies one file in photo storage. */
export type PhotoReference = { userId: string; photoId: string };

type ExportRecord = Record<string, unknown>;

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
  photos?: {
    listReferences(database: Database): PhotoReference[];
    /** Called on a backup's database for a photo that was removed after the snapshot. */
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
