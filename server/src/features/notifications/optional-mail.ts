import { defineLinkToken } from '../../lib/link-tokens';
import { DAY_MS } from '../../shared/durations';
import { findUser } from '../accounts/users';
import type { AppContext } from '../app-context';
import type { MailContent } from '../mail/mail-content';
import { renderMail } from '../mail/mail-layout';
import { enqueueMail, type OutboxOptions } from '../mail/mail-outbox';
import {
  isOptionalMailEnabled,
  type NotificationSetting,
  updateNotificationSettings,
} from './notification-settings';

export const UNSUBSCRIBE_PATH = '/unsubscribe';
const UNSUBSCRIBE_TOKEN_LIFETIME_MS = 10 * 365 * DAY_MS;

export const unsubscribeToken = defineLinkToken<{ userId: string }>('unsubscribe');

type OptionalMail = OutboxOptions & {
  userId: string;
  /** The matching toggle, or isEmailEnabled for a mail that has none. */
  requiredSetting: NotificationSetting;
  content: MailContent;
};

export function createUnsubscribeUrl(context: AppContext, userId: string): string {
  const token = unsubscribeToken.createToken(context, { userId }, UNSUBSCRIBE_TOKEN_LIFETIME_MS);
  return `${context.publicUrl}${UNSUBSCRIBE_PATH}?token=${token}`;
}

/** Queues the mail if "Email me" and requiredSetting are on. Its delivery checks both again. */
export function enqueueOptionalMail(context: AppContext, { content, ...mail }: OptionalMail): void {
  if (!isOptionalMailEnabled(context, mail.userId, mail.requiredSetting)) return;
  const unsubscribeUrl = createUnsubscribeUrl(context, mail.userId);
  enqueueMail(context, { ...mail, ...renderMail(context, content, unsubscribeUrl) });
}

/** False also for an account that has been deleted or purged since its mail was sent. */
export function isUserSubscribed(context: AppContext, userId: string): boolean {
  const user = findUser(context, userId);
  return user !== undefined && !user.deleted && user.notifyByEmail;
}

export function unsubscribeUser(context: AppContext, userId: string): void {
  if (!isUserSubscribed(context, userId)) return;
  updateNotificationSettings(context, userId, { isEmailEnabled: false });
}
