import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Tombstones that let a restore delete the accounts that were deleted after its backup. */
export const accountDeletions = sqliteTable('account_deletions', {
  userIdHash: text().primaryKey(),
  deletedAt: integer().notNull(),
});

/** One row for each purge since the last VACUUM. */
export const vacuumRequests = sqliteTable('vacuum_requests', { dueAt: integer().notNull() });
