import { retryWhileLocked } from '../../database/write-lock';
import { ApiError, createValidationError } from '../../lib/api-error';
import { describeMailError, isUnknownRecipientError } from '../../lib/mail-errors';
import type { MailMessage } from '../../lib/mailer';
import { SECOND_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';
import { recordSmtpAvailability } from './mail-failures';

// Shorter than the app's 10 s request timeout.
export const SIGN_IN_MAIL_DEADLINE_MS = 8 * SECOND_MS;

/** Rejects with the ApiError for the user. */
async function sendSignInMail(context: AppContext, message: MailMessage): Promise<void> {
  try {
    await context.mailer.sendMail(message);
  } catch (error) {
    if (isUnknownRecipientError(error)) {
      throw createValidationError({
        email: 'That address can’t receive email. Check the spelling.',
      });
    }
    context.logger.error(describeMailError(error), 'sign-in code mail failed');
    await recordSmtpAvailability(context, describeMailError(error));
    throw new ApiError(503, 'MAIL_UNAVAILABLE', 'We couldn’t send your code. Try again.');
  }
  await recordSmtpAvailability(context);
}

/**
 * Sends message at once, without the outbox. A failure before the deadline calls revertCode and
 * rejects. At the deadline it resolves while the delivery continues, so the code stays valid.
 */
export async function deliverSignInMail(
  context: AppContext,
  message: MailMessage,
  revertCode: () => void,
): Promise<void> {
  let deadlineTimer: NodeJS.Timeout | undefined;
  const deadline = new Promise((resolve) => {
    deadlineTimer = setTimeout(resolve, SIGN_IN_MAIL_DEADLINE_MS);
  });
  try {
    await Promise.race([sendSignInMail(context, message), deadline]);
  } catch (error) {
    await retryWhileLocked(context.database, revertCode);
    throw error;
  } finally {
    clearTimeout(deadlineTimer);
  }
}
