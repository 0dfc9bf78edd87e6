import { eq, lte } from 'drizzle-orm';

import { mailOutbox } from '../../database/schema/notifications';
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

export function findDueMail({ database, clock }: AppContext): QueuedMail | undefined {
  return database
    .select()
    .from(mailOutbox)
    .where(lte(mailOutbox.nextAttemptAt, clock.now()))
    .orderBy(mailOutbox.nextAttemptAt, mailOutbox.id)
    .get();
}

export async function deliverMail(context: AppContext, mail: QueuedMail): Promise<void> {
  const { database, clock, mailer, logger } = context;
  const isMail = eq(mailOutbox.id, mail.id);
  const recipient =
    mail.userId === null ? context.supportEmail : findUser(context, mail.userId)?.email;

  if (recipient && clock.now() < mail.expiresAt) {
    // The retry is scheduled before sending, so a locked database cannot cause a resend loop.
    const retryDelayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** mail.attemptCount,
      MAX_RETRY_DELAY_MS,
    );
    database
      .update(mailOutbox)
      .set({ attemptCount: mail.attemptCount + 1, nextAttemptAt: clock.now() + retryDelayMs })
      .where(isMail)
      .run();
    try {
      await mailer.sendMail({
        to: recipient,
        subject: mail.subject,
        text: mail.text,
        html: mail.html,
      });
    } catch (error) {
      logger.warn({ mailId: mail.id, ...describeMailError(error) }, 'mail delivery failed');
      return;
    }
  }
  database.delete(mailOutbox).where(isMail).run();
}
