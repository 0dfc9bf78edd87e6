import { and, inArray, like } from 'drizzle-orm';

import { bannedEmails, users } from '../../database/schema/accounts';
import { removePlusTag } from '../../lib/email-address';
import { calculateHmac } from '../../lib/hashing';
import type { AppContext } from '../app-context';
import { IS_BANNED_USER } from './users';

// A mailbox is an address without its plus tag. A ban covers every address of the mailbox,
// and a trigger copies each change of is_banned to the mailbox's other accounts.

export function calculateMailboxHmac({ hmacSecret }: AppContext, email: string): string {
  return calculateHmac(hmacSecret, removePlusTag(email));
}

function hasBannedAccount({ database }: AppContext, email: string): boolean {
  const mailbox = removePlusTag(email);
  return database
    .select()
    .from(users)
    .where(and(IS_BANNED_USER, like(users.email, mailbox.replace('@', '%@'))))
    .all()
    .some((user) => user.email && removePlusTag(user.email) === mailbox);
}

/** Stores a ban that outlasts the account, and so cannot be lifted. */
export function banMailbox(context: AppContext, email: string): void {
  const emailHmac = calculateMailboxHmac(context, email);
  context.database.insert(bannedEmails).values({ emailHmac }).onConflictDoNothing().run();
}

export function hasPermanentBan(context: AppContext, email: string): boolean {
  const emailHmacs = [
    calculateHmac(context.hmacSecret, email),
    calculateMailboxHmac(context, email),
  ];
  const bannedEmail = context.database
    .select()
    .from(bannedEmails)
    .where(inArray(bannedEmails.emailHmac, emailHmacs))
    .get();
  return bannedEmail !== undefined;
}

export function isEmailBanned(context: AppContext, email: string): boolean {
  return hasPermanentBan(context, email) || hasBannedAccount(context, email);
}
