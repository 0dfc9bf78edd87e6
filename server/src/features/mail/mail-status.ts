import { and, count, desc, eq, gt, min, ne, or, type SQL } from 'drizzle-orm';

import { mailFailures, mailOutbox } from '../../database/schema/mail';
import { MINUTE_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';
import { MAIL_FAILURE_RETENTION_MS } from './mail-failures';

// Longer than the usual greylisting delay.
const MAX_HEALTHY_QUEUE_AGE_MS = 20 * MINUTE_MS;

type MailStatus = {
  queuedCount: number;
  /** The queued mails that have been attempted. */
  retryingCount: number;
  oldestQueuedAgeMs: number | null;
  /** Mails that expired unsent in the last 24 hours. */
  droppedCount: number;
  /** Mails to an address that does not exist, in the last 24 hours. They need no attention. */
  rejectedCount: number;
  /** True when the startup check or a sign-in mail failed, and nothing has succeeded since. */
  isSmtpUnavailable: boolean;
  lastFailure: { at: number; code: string | null; responseCode: number | null } | null;
  needsAttention: boolean;
};

export function getMailStatus({
  database,
  clock,
}: Pick<AppContext, 'database' | 'clock'>): MailStatus {
  const now = clock.now();
  const { type, code, responseCode, createdAt } = mailFailures;
  const isRecent = gt(createdAt, now - MAIL_FAILURE_RETENTION_MS);

  function countRows(table: typeof mailOutbox | typeof mailFailures, condition?: SQL): number {
    return database.select({ rowCount: count() }).from(table).where(condition).get()?.rowCount ?? 0;
  }

  const oldestQueuedAt =
    database
      .select({ createdAt: min(mailOutbox.createdAt) })
      .from(mailOutbox)
      .get()?.createdAt ?? null;
  const oldestQueuedAgeMs = oldestQueuedAt === null ? null : Math.max(now - oldestQueuedAt, 0);
  const droppedCount = countRows(mailFailures, and(eq(type, 'expired'), isRecent));
  const isSmtpUnavailable = countRows(mailFailures, eq(type, 'unavailable')) > 0;
  const lastFailure = database
    .select({ at: createdAt, code, responseCode })
    .from(mailFailures)
    .where(or(eq(type, 'unavailable'), and(ne(type, 'expired'), isRecent)))
    .orderBy(desc(mailFailures.id))
    .get();

  return {
    queuedCount: countRows(mailOutbox),
    retryingCount: countRows(mailOutbox, gt(mailOutbox.attemptCount, 0)),
    oldestQueuedAgeMs,
    droppedCount,
    rejectedCount: countRows(mailFailures, and(eq(type, 'rejected'), isRecent)),
    isSmtpUnavailable,
    lastFailure: lastFailure ?? null,
    needsAttention:
      isSmtpUnavailable || droppedCount > 0 || (oldestQueuedAgeMs ?? 0) > MAX_HEALTHY_QUEUE_AGE_MS,
  };
}
