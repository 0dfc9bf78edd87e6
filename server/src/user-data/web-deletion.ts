import { banMailbox } from '../features/accounts/email-bans';
import { findUserByEmail } from '../features/accounts/users';
import type { AppContext } from '../features/app-context';
import { type CodeRequest, runWithCode } from '../features/auth/email-verification';
import { calculateHmac } from '../lib/hashing';
import { defineLinkToken } from '../lib/link-tokens';
import { MINUTE_MS } from '../shared/durations';
import { deleteAccount } from './account-removal';

const CONFIRMATION_PERIOD_MS = 10 * MINUTE_MS;

const deletionToken = defineLinkToken<{ email: string; accountHmac: string }>('accountDeletion');

/** Identifies the present account of an address, without showing whether it has one. */
function calculateAccountHmac(context: AppContext, email: string): string {
  const userId = findUserByEmail(context, email)?.id ?? '';
  return calculateHmac(context.hmacSecret, `account ${email} ${userId}`);
}

export function exchangeCodeForDeletionToken(context: AppContext, request: CodeRequest): string {
  const { email } = request;
  return runWithCode(context, request, () => {
    const claims = { email, accountHmac: calculateAccountHmac(context, email) };
    return deletionToken.createToken(context, claims, CONFIRMATION_PERIOD_MS);
  });
}

/** Returns the verified address. A token does not apply to an account that was created after it. */
export function readDeletionToken(context: AppContext, token?: string): string | undefined {
  const claims = deletionToken.readToken(context, token);
  if (!claims) return undefined;
  const { email, accountHmac } = claims;
  const hasNewerAccount =
    findUserByEmail(context, email) && accountHmac !== calculateAccountHmac(context, email);
  return hasNewerAccount ? undefined : email;
}

export function deleteAccountByEmail(context: AppContext, email: string): void {
  const user = findUserByEmail(context, email);
  if (!user) return;
  // deleteAccount erases the address, from which the purge would have derived the mailbox.
  if (user.isBanned) banMailbox(context, email);
  deleteAccount(context, user.id);
}
