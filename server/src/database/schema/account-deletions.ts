import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Tombstones that let a restore delete the accounts that were deleted after its backup. */
export const accountDeletions = sqliteTable('account_deletions', {
  userIdHash: text().primaryKey(),
  deletedAt: integer().notNull(),
});

/** Tombstones that let a restore delete the photos that were removed after its backup. */
export const photoDeletions = sqliteTable('photo_deletions', {
  photoIdHash: text().primaryKey(),
  deletedAt: integer().notNull(),
});

/** Holds one row from a purge until the VACUUM that follows it. */
export const vacuumRequests = sqliteTable('vacuum_requests', { dueAt: integer().notNull() });
