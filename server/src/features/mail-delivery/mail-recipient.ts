import { findUser, type User } from '../accounts/users';
import type { AppContext } from '../app-context';
import type { QueuedMail } from '../mail/mail-outbox';
import {
  isOptionalMailEnabled,
  type NotificationSetting,
} from '../notifications/notification-settings';
import { loadBlockedIds } from '../relationships/relationships';

function findActiveUser(context: AppContext, userId: string): User | undefined {
  const user = findUser(context, userId);
  return user?.deleted || user?.isBanned ? undefined : user;
}

/** Returns null when an unsubscribe, block, ban or deletion has made the mail undeliverable. */
export function findRecipientAddress(context: AppContext, mail: QueuedMail): string | null {
  const { userId, mentionedUserIds } = mail;
  if (userId === null) return context.supportEmail;
  const recipient = findActiveUser(context, userId);
  if (!recipient) return null;

  const setting = mail.requiredSetting as NotificationSetting | null;
  if (setting && !isOptionalMailEnabled(context, userId, setting)) return null;

  const blockedIds = loadBlockedIds(context, userId);
  const mentionsHiddenUser = mentionedUserIds.some(
    (mentionedId) => blockedIds.has(mentionedId) || !findActiveUser(context, mentionedId),
  );
  return mentionsHiddenUser ? null : recipient.email;
}
