import { ApiError } from '../../lib/api-error';
import { banMailbox, hasPermanentBan, isEmailBanned } from '../accounts/email-bans';
import { findOrCreateUser, type User } from '../accounts/users';
import type { AppContext } from '../app-context';
import { hasProfile } from '../profiles/profile-records';
import { type CodeRequest, type LinkRequest, runWithCode, runWithLink } from './email-verification';
import { createSession, evictOldestSessions } from './sessions';

type SignInResult = { token: string; userId: string; hasProfile: boolean };

/** Returns the account of a verified address, which it creates if needed, or the refusal of a ban. */
export function resolveVerifiedUser(context: AppContext, email: string): User | ApiError {
  // Release 1.0.0 stored only the HMAC of the whole address, so its mailbox is first known here.
  if (hasPermanentBan(context, email)) banMailbox(context, email);
  if (isEmailBanned(context, email)) {
    const message = `This account has been suspended. Questions? Write to ${context.supportEmail}.`;
    return new ApiError(403, 'ACCOUNT_BANNED', message);
  }
  return findOrCreateUser(context, email);
}

function signIn(context: AppContext, email: string): SignInResult | ApiError {
  const user = resolveVerifiedUser(context, email);
  if (user instanceof ApiError) return user;

  const userId = user.id;
  const token = createSession(context, userId);
  evictOldestSessions(context, userId);
  return { token, userId, hasProfile: hasProfile(context, userId) };
}

export function signInWithCode(context: AppContext, request: CodeRequest): SignInResult {
  return runWithCode(context, request, () => signIn(context, request.email));
}

export function signInWithLink(context: AppContext, request: LinkRequest): SignInResult {
  return runWithLink(context, request, () => signIn(context, request.email));
}
