import { ApiError } from '../../lib/api-error';
import { findOrCreateUser, isEmailBanned } from '../accounts/users';
import type { AppContext } from '../app-context';
import { hasProfile } from '../profiles/profile-records';
import { createSession } from './sessions';
import { consumeSignInCode } from './sign-in-codes';
import {
  assertBelowFailureLimit,
  deleteSignInFailures,
  recordSignInFailure,
  type SignInSource,
} from './sign-in-failures';

type SignInRequest = SignInSource & { code: string };
type SignInResult = { token: string; userId: string; hasProfile: boolean };

function createCodeError(errorCode: string, message: string): ApiError {
  return new ApiError(422, errorCode, message, { fieldErrors: { code: message } });
}

/** Returns a refusal instead of throwing it, so that the failed attempt is committed. */
function attemptSignIn(context: AppContext, request: SignInRequest): SignInResult | ApiError {
  assertBelowFailureLimit(context, 'incorrectCode', request);

  const checkResult = consumeSignInCode(context, request.email, request.code);
  if (checkResult === 'expired') {
    return createCodeError('CODE_EXPIRED', 'That code no longer works. Send a new code.');
  }
  if (checkResult === 'incorrect') {
    recordSignInFailure(context, 'incorrectCode', request);
    return createCodeError('CODE_INCORRECT', 'That code isn’t right. Check it and try again.');
  }
  if (isEmailBanned(context, request.email)) {
    const message = `This account has been suspended. Questions? Write to ${context.supportEmail}.`;
    return new ApiError(403, 'ACCOUNT_BANNED', message);
  }

  deleteSignInFailures(context, 'unusedCode', request.email);
  const userId = findOrCreateUser(context, request.email).id;
  return { token: createSession(context, userId), userId, hasProfile: hasProfile(context, userId) };
}

export function signInWithCode(context: AppContext, request: SignInRequest): SignInResult {
  const result = context.transactions.run(() => attemptSignIn(context, request));
  if (result instanceof ApiError) throw result;
  return result;
}
