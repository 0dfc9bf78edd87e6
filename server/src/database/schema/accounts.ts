import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

// In every table, a column whose name ends in "At" holds milliseconds since the Unix epoch.

export function createBooleanColumn(defaultValue: boolean) {
  return integer({ mode: 'boolean' }).notNull().default(defaultValue);
}

export const users = sqliteTable(
  'users',
  {
    id: text().primaryKey(),
    authProvider: text().notNull().default('email'),
    /** Null once the account is deleted, which frees the address for a new account. */
    email: text().unique(),
    emailHmac: text().notNull(),
    photoId: text().unique('users_photo_id_unique'),
    isHost: createBooleanColumn(false),
    isBanned: createBooleanColumn(false),
    /** Set when the ban has been enforced, and cleared by a trigger when is_banned changes. */
    bannedAt: integer(),
    deleted: createBooleanColumn(false),
    notifyNewEvent: createBooleanColumn(true),
    notifyEventReminder: createBooleanColumn(true),
    notifyNewFollower: createBooleanColumn(true),
    notifyNewMessage: createBooleanColumn(true),
    notifyByEmail: createBooleanColumn(true),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('users_banned')
      .on(table.bannedAt)
      .where(sql`is_banned = 1`),
    index('users_deleted')
      .on(table.id)
      .where(sql`deleted = 1`),
  ],
);

/** A reference to a user. Purging the user deletes the row. */
export function createUserIdColumn() {
  return text()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const sessions = sqliteTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn(),
    pushToken: text().unique('sessions_push_token_unique'),
    createdAt: integer().notNull(),
    lastUsedAt: integer().notNull(),
  },
  (table) => [
    index('sessions_user').on(table.userId),
    index('sessions_last_used').on(table.lastUsedAt),
  ],
);

export const signInCodes = sqliteTable('sign_in_codes', {
  emailHmac: text().primaryKey(),
  codeHmac: text().notNull(),
  attemptCount: integer().notNull(),
  createdAt: integer().notNull(),
});

export const signInLinks = sqliteTable(
  'sign_in_links',
  {
    tokenHash: text().primaryKey(),
    emailHmac: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [index('sign_in_links_email').on(table.emailHmac)],
);

/** The requests that consumed a code or a link, so that a retry succeeds after a lost response. */
export const verifiedRequests = sqliteTable('verified_requests', {
  requestHmac: text().primaryKey(),
  createdAt: integer().notNull(),
});

export const signInFailures = sqliteTable(
  'sign_in_failures',
  {
    emailHmac: text().notNull(),
    ipAddressHmac: text().notNull(),
    /** Set for an unused code, to recognize it after a newer one has replaced it. */
    codeHmac: text(),
    createdAt: integer().notNull(),
  },
  (table) => [index('sign_in_failures_email').on(table.emailHmac, table.createdAt)],
);

/** The addresses of purged banned accounts, each with and without its plus tag. */
export const bannedEmails = sqliteTable('banned_emails', { emailHmac: text().primaryKey() });

export const idempotencyKeys = sqliteTable(
  'idempotency_keys',
  {
    userId: createUserIdColumn(),
    key: text().notNull(),
    requestHmac: text().notNull(),
    resourceId: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index('idempotency_keys_created').on(table.createdAt),
  ],
);
