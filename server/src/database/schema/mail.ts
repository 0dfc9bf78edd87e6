import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { users } from './accounts';

export const mailOutbox = sqliteTable(
  'mail_outbox',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    /** Null for mail to the support address. */
    userId: text().references(() => users.id, { onDelete: 'cascade' }),
    subject: text().notNull(),
    text: text().notNull(),
    html: text().notNull(),
    attemptCount: integer().notNull().default(0),
    nextAttemptAt: integer().notNull(),
    expiresAt: integer().notNull(),
  },
  (table) => [
    index('mail_outbox_next_attempt').on(table.nextAttemptAt),
    index('mail_outbox_user').on(table.userId),
  ],
);
