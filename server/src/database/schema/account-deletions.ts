import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Tombstones that let a restore delete the accounts that were deleted after its backup. */
export const accountDeletions = sqliteTable('account_deletions', {
  userIdHash: text().primaryKey(),
  deletedAt: integer().notNull(),
});
