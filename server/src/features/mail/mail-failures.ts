import { eq, lte } from 'drizzle-orm';

import { mailFailures } from '../../database/schema/mail';
import { retryWhileLocked } from '../../database/write-lock';
import { describeMailError, type MailErrorDescription } from '../../lib/mail-errors';
import { DAY_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';

export const MAIL_FAILURE_RETENTION_MS = DAY_MS;

export function recordMailFailure(
  { database, clock }: AppContext,
  type: typeof mailFailures.$inferSelect.type,
  description: MailErrorDescription = {},
): void {
  const now = clock.now();
  database
    .delete(mailFailures)
    .where(lte(mailFailures.createdAt, now - MAIL_FAILURE_RETENTION_MS))
    .run();
  database
    .insert(mailFailures)
    .values({ type, ...description, createdAt: now })
    .run();
}

/** Ends the outage that the status command reports. */
export function recordSmtpSuccess({ database }: AppContext): void {
  database.delete(mailFailures).where(eq(mailFailures.type, 'unavailable')).run();
}

/** Never rejects, because a storage error must not change the outcome of a sign-in or a startup. */
export async function recordSmtpAvailability(
  context: AppContext,
  failure?: MailErrorDescription,
): Promise<void> {
  try {
    await retryWhileLocked(context.database, () =>
      failure ? recordMailFailure(context, 'unavailable', failure) : recordSmtpSuccess(context),
    );
  } catch (error) {
    context.logger.warn({ err: error }, 'SMTP availability not recorded');
  }
}

/** A failure does not stop the server: signed-in users and live events need no mail. */
export async function checkSmtpConnection(context: AppContext): Promise<void> {
  try {
    await context.mailer.verifyConnection();
    await recordSmtpAvailability(context);
    context.logger.info('SMTP check passed');
  } catch (error) {
    await recordSmtpAvailability(context, describeMailError(error));
    // The check names no recipient, so its message is safe to log.
    context.logger.error(
      { ...describeMailError(error), reason: (error as Error).message },
      'SMTP check failed: no mail can be sent through HOUSEWARM_SMTP_URL',
    );
  }
}
