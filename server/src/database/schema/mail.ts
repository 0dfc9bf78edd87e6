import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MailAttachment } from '../../lib/mailer';
import { users } from './accounts';
import type { FollowUpType } from './follow-ups';

export type FollowUp =
  | { type: FollowUpType; refIds: [string, ...string[]] }
  | { type: 'hostMessage'; eventId: string; messageId: string };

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
    createdAt: integer().notNull().default(0),
    attachments: text({ mode: 'json' }).$type<MailAttachment[]>().notNull().default([]),
    /** The notification setting that an optional mail depends on. Null for mail that always goes. */
    requiredSetting: text(),
    /** The other users whom the mail names or is about. */
    mentionedUserIds: text({ mode: 'json' }).$type<string[]>().notNull().default([]),
    /** Set for a mail that is rendered at each attempt. Its subject, text and html are empty. */
    followUp: text({ mode: 'json' }).$type<FollowUp>(),
  },
  (table) => [
    index('mail_outbox_next_attempt').on(table.nextAttemptAt),
    index('mail_outbox_user').on(table.userId),
  ],
);

/** Recent failures, for the status command. No row identifies a recipient. */
export const mailFailures = sqliteTable(
  'mail_failures',
  {
    id: integer().primaryKey(),
    /**
     * unavailable: the startup check or a sign-in mail failed. deferred: a queued mail awaits a
     * retry. rejected: its address does not exist. expired: it was still unsent at expiresAt.
     */
    type: text({ enum: ['unavailable', 'deferred', 'rejected', 'expired'] }).notNull(),
    code: text(),
    responseCode: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('mail_failures_type').on(table.type),
    index('mail_failures_created').on(table.createdAt),
  ],
);

/** One row, with the SEQUENCE of the latest calendar file. */
export const calendarSequence = sqliteTable('calendar_sequence', {
  id: integer().primaryKey(),
  value: integer().notNull(),
});
