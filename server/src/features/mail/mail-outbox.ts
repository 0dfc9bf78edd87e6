import { eq, isNull, lte } from 'drizzle-orm';

import { mailOutbox } from '../../database/schema/mail';
import { describeMailError } from '../../lib/mailer';
import { MINUTE_MS, SECOND_MS } from '../../shared/durations';
import { findUser } from '../accounts/users';
import type { AppContext } from '../app-context';
import type { RenderedMail } from './mail-layout';

const FIRST_RETRY_DELAY_MS = 15 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

type QueuedMail = typeof mailOutbox.$inferSelect;

/** A null userId addresses the support inbox. Mail that is unsent at expiresAt is dropped. */
export function enqueueMail(
  { database, clock }: AppContext,
  mail: RenderedMail & { userId: string | null; expiresAt: number },
): void {
  database
    .insert(mailOutbox)
    .values({ ...mail, nextAttemptAt: clock.now() })
    .run();
}

function matchRecipient({ userId }: QueuedMail) {
  return userId === null ? isNull(mailOutbox.userId) : eq(mailOutbox.userId, userId);
}

/**
 * Returns the oldest mail of a recipient who has mail due. Each recipient gets mail in queue
 * order, so a retried mail with outdated event details never follows a newer one.
 */
export function findDueMail({ database, clock }: AppContext): QueuedMail | undefined {
  const dueMail = database
    .select()
    .from(mailOutbox)
    .where(lte(mailOutbox.nextAttemptAt, clock.now()))
    .orderBy(mailOutbox.nextAttemptAt, mailOutbox.id)
    .get();
  if (!dueMail) return undefined;
  return database
    .select()
    .from(mailOutbox)
    .where(matchRecipient(dueMail))
    .orderBy(mailOutbox.id)
    .get();
}

/** Returns false after a failure, which postpones all of the recipient's mail until the retry. */
async function attemptDelivery(
  context: AppContext,
  mail: QueuedMail,
  to: string,
): Promise<boolean> {
  const { database, clock, mailer, logger } = context;
  const { id, attemptCount, subject, text, html } = mail;
  const retryDelayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptCount, MAX_RETRY_DELAY_MS);
  const nextAttemptAt = clock.now() + retryDelayMs;

  // The retry is scheduled before sending, so a locked database cannot cause a resend loop.
  database
    .update(mailOutbox)
    .set({ attemptCount: attemptCount + 1, nextAttemptAt })
    .where(eq(mailOutbox.id, id))
    .run();
  try {
    await mailer.sendMail({ to, subject, text, html });
    return true;
  } catch (error) {
    logger.warn({ mailId: id, ...describeMailError(error) }, 'mail delivery failed');
    database.update(mailOutbox).set({ nextAttemptAt }).where(matchRecipient(mail)).run();
    return false;
  }
}

/** Removes mail from the outbox once it is sent, has expired, or has lost its recipient. */
export async function deliverMail(context: AppContext, mail: QueuedMail): Promise<void> {
  const to = mail.userId === null ? context.supportEmail : findUser(context, mail.userId)?.email;
  const isObsolete = !to || context.clock.now() >= mail.expiresAt;
  if (isObsolete || (await attemptDelivery(context, mail, to))) {
    context.database.delete(mailOutbox).where(eq(mailOutbox.id, mail.id)).run();
  }
}
