import { retryWhileLocked } from '../../database/write-lock';
import {
  describeMailError,
  isUnknownRecipientError,
  type MailErrorDescription,
} from '../../lib/mail-errors';
import { isDatabaseLockedError } from '../../lib/storage-errors';
import type { AppContext } from '../app-context';
import { createFollowUpContent } from '../follow-ups/follow-up-content';
import { recordMailFailure, recordSmtpSuccess } from '../mail/mail-failures';
import { renderMail } from '../mail/mail-layout';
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

function isExpired({ clock }: AppContext, mail: QueuedMail): boolean {
  return clock.now() >= mail.expiresAt;
}

function handleDeliveryError(context: AppContext, mail: QueuedMail, error: unknown): void {
  const description = describeMailError(error);
  if (isUnknownRecipientError(error)) return dropMail(context, mail, 'rejected', description);
  if (isExpired(context, mail)) return dropMail(context, mail, 'expired', description);

  recordMailFailure(context, 'deferred', description);
  const attemptCount = mail.attemptCount + 1;
  const level = attemptCount < MIN_ATTEMPT_COUNT_FOR_ERROR_LOG ? 'warn' : 'error';
  context.logger[level]({ mailId: mail.id, attemptCount, ...description }, 'mail delivery failed');
}

/** Returns undefined for a follow-up whose cause no longer holds. */
function renderMessage(context: AppContext, mail: QueuedMail) {
  const { userId, subject, text, html, attachments, requiredSetting, followUp } = mail;
  const unsubscribeUrl =
    userId && requiredSetting ? createUnsubscribeUrl(context, userId) : undefined;
  const message = { subject, text, html, attachments, unsubscribeUrl };
  if (!userId || !followUp) return message;

  const content = createFollowUpContent(context, userId, followUp);
  return content && { ...message, ...renderMail(context, content, unsubscribeUrl) };
}

/** Removes mail from the outbox, unless its delivery fails and a retry could succeed. */
export async function deliverMail(context: AppContext, mail: QueuedMail): Promise<void> {
  const { database, mailer, transactions } = context;
  const to = findRecipientAddress(context, mail);
  if (!to) return deleteQueuedMail(context, mail);

  // The retry is scheduled first, so neither a lock nor a rendering error keeps the mail due.
  scheduleMailRetry(context, mail);
  try {
    const message = renderMessage(context, mail);
    if (!message) return deleteQueuedMail(context, mail);
    if (isExpired(context, mail)) return transactions.run(() => dropMail(context, mail, 'expired'));
    await mailer.sendMail({ to, ...message });
  } catch (error) {
    if (isDatabaseLockedError(error)) throw error;
    return transactions.run(() => handleDeliveryError(context, mail, error));
  }
  await retryWhileLocked(database, () => {
    deleteQueuedMail(context, mail);
    recordSmtpSuccess(context);
  });
}
