import { retryWhileLocked } from '../../database/write-lock';
import {
  describeMailError,
  isUnknownRecipientError,
  type MailErrorDescription,
} from '../../lib/mail-errors';
import type { AppContext } from '../app-context';
import { recordMailFailure, recordSmtpSuccess } from '../mail/mail-failures';
import { deleteQueuedMail, type QueuedMail, scheduleMailRetry } from '../mail/mail-outbox';
import { createUnsubscribeUrl } from '../notifications/optional-mail';
import { findRecipientAddress } from './mail-recipient';

// The fifth attempt comes about four minutes after the first.
const MIN_ATTEMPT_COUNT_FOR_ERROR_LOG = 5;

function dropMail(
  context: AppContext,
  mail: QueuedMail,
  reason: 'expired' | 'rejected',
  description?: MailErrorDescription,
): void {
  deleteQueuedMail(context, mail);
  recordMailFailure(context, reason, description);
  context.logger.error({ mailId: mail.id, reason, ...description }, 'mail dropped');
}

function handleDeliveryError(context: AppContext, mail: QueuedMail, error: unknown): void {
  const description = describeMailError(error);
  if (isUnknownRecipientError(error)) return dropMail(context, mail, 'rejected', description);

  recordMailFailure(context, 'deferred', description);
  const attemptCount = mail.attemptCount + 1;
  const level = attemptCount < MIN_ATTEMPT_COUNT_FOR_ERROR_LOG ? 'warn' : 'error';
  context.logger[level]({ mailId: mail.id, attemptCount, ...description }, 'mail delivery failed');
}

/** Removes mail from the outbox, unless its delivery fails and a retry could succeed. */
export async function deliverMail(context: AppContext, mail: QueuedMail): Promise<void> {
  const { database, clock, mailer, transactions } = context;
  const to = findRecipientAddress(context, mail);
  if (!to) return deleteQueuedMail(context, mail);
  if (clock.now() >= mail.expiresAt) {
    return transactions.run(() => dropMail(context, mail, 'expired'));
  }

  // The retry is scheduled before sending, so a locked database cannot cause a resend loop.
  scheduleMailRetry(context, mail);
  const { userId, subject, text, html, attachments, requiredSetting } = mail;
  const unsubscribeUrl =
    userId && requiredSetting ? createUnsubscribeUrl(context, userId) : undefined;
  try {
    await mailer.sendMail({ to, subject, text, html, attachments, unsubscribeUrl });
  } catch (error) {
    return transactions.run(() => handleDeliveryError(context, mail, error));
  }
  await retryWhileLocked(database, () => {
    deleteQueuedMail(context, mail);
    recordSmtpSuccess(context);
  });
}
