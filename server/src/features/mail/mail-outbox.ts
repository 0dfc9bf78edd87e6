import { and, eq, gt, lt, lte, notExists, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { type FollowUp, mailOutbox } from '../../database/schema/mail';
import type { MailAttachment } from '../../lib/mailer';
import { MINUTE_MS, SECOND_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';
import type { RenderedMail } from './mail-layout';

const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

export type QueuedMail = typeof mailOutbox.$inferSelect;

export type OutboxOptions = {
  /** Mail that is unsent at this time is dropped, and logged as an error. */
  expiresAt: number;
  attachments?: MailAttachment[];
  /** A block, ban or deletion of any of these users drops the mail. */
  mentionedUserIds?: string[];
};

/** A null userId addresses the support inbox. Only an optional mail has requiredSetting. */
export function enqueueMail(
  { database, clock }: AppContext,
  mail: RenderedMail & OutboxOptions & { userId: string | null; requiredSetting?: string },
): void {
  const now = clock.now();
  database
    .insert(mailOutbox)
    .values({ ...mail, createdAt: now, nextAttemptAt: now })
    .run();
}

/** Queues a mail that is rendered from current data at each attempt, or else discarded. */
export function enqueueFollowUpMail(
  context: AppContext,
  mail: { userId: string; followUp: FollowUp; requiredSetting?: string; expiresAt: number },
): void {
  enqueueMail(context, { ...mail, subject: '', text: '', html: '' });
}

/**
 * Considers only the oldest mail of each recipient, so a retried mail with outdated event details
 * never follows a newer one.
 */
function findFirstMail({ database }: AppContext, condition: SQL): QueuedMail | undefined {
  const olderMail = alias(mailOutbox, 'older_mail');
  const olderMailQuery = database
    .select({ id: olderMail.id })
    .from(olderMail)
    .where(and(sql`${olderMail.userId} IS ${mailOutbox.userId}`, lt(olderMail.id, mailOutbox.id)));
  return database
    .select()
    .from(mailOutbox)
    .where(and(condition, notExists(olderMailQuery)))
    .orderBy(mailOutbox.nextAttemptAt, mailOutbox.id)
    .get();
}

export function findDueMail(context: AppContext): QueuedMail | undefined {
  const now = context.clock.now();
  return (
    findFirstMail(context, lte(mailOutbox.nextAttemptAt, now)) ??
    // An attempt lies this far ahead only after the system clock has stepped back.
    findFirstMail(context, gt(mailOutbox.nextAttemptAt, now + MAX_RETRY_DELAY_MS))
  );
}

export function scheduleMailRetry(
  { database, clock }: AppContext,
  { id, attemptCount }: QueuedMail,
): void {
  const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
  database
    .update(mailOutbox)
    .set({ attemptCount: attemptCount + 1, nextAttemptAt: clock.now() + retryDelayMs })
    .where(eq(mailOutbox.id, id))
    .run();
}

export function deleteQueuedMail({ database }: AppContext, { id }: QueuedMail): void {
  database.delete(mailOutbox).where(eq(mailOutbox.id, id)).run();
}

export function deleteMailMentioningUser({ database }: AppContext, userId: string): void {
  database
    .delete(mailOutbox)
    .where(sql`${userId} IN (SELECT value FROM json_each(${mailOutbox.mentionedUserIds}))`)
    .run();
}
