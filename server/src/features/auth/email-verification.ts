import { ApiError } from '../../lib/api-error';
import { SIGN_IN_ERROR_CODES } from '../../shared/sign-in';
import type { AppContext } from '../app-context';
import { consumeSignInCode } from './sign-in-codes';
import { deleteSignInFailures, type SignInSource } from './sign-in-failures';
import { consumeSignInLink, type SignInLink } from './sign-in-links';
import {
  isVerifiedRequest,
  recordVerifiedRequest,
  type VerificationRequest,
} from './verified-requests';

const CODE_ERRORS = {
  incorrect: {
    code: 'CODE_INCORRECT',
    message: 'That code isn’t right. Check it and try again.',
  },
  replaced: {
    code: 'CODE_REPLACED',
    message: 'That’s an earlier code. Use the one in our newest email.',
  },
  exhausted: {
    code: SIGN_IN_ERROR_CODES.codeExpired,
    message: 'That code isn’t right, and that was its last try. Send a new code.',
  },
  expired: {
    code: SIGN_IN_ERROR_CODES.codeExpired,
    message: 'That code no longer works. Send a new code.',
  },
};

type Retryable = Pick<VerificationRequest, 'idempotencyKey'>;
export type CodeRequest = SignInSource & Retryable & { code: string };
export type LinkRequest = SignInLink & Retryable;

/** An ApiError that it returns is thrown after the commit. One that it throws rolls back. */
type Step<Result> = () => Result | ApiError;

function runVerified<Result>(
  context: AppContext,
  request: VerificationRequest,
  consumeCredential: Step<undefined>,
  action: Step<Result>,
): Result {
  const result = context.transactions.run(() => {
    if (isVerifiedRequest(context, request)) return action();
    const refusal = consumeCredential();
    if (refusal) return refusal;
    recordVerifiedRequest(context, request);
    deleteSignInFailures(context, 'unusedCode', request.email);
    return action();
  });
  if (result instanceof ApiError) throw result;
  return result;
}

/** Consumes the code and runs action in one transaction. A retry with the same key runs it again. */
export function runWithCode<Result>(
  context: AppContext,
  request: CodeRequest,
  action: Step<Result>,
): Result {
  function consumeCode() {
    const checkResult = consumeSignInCode(context, request, request.code);
    if (checkResult === 'valid') return undefined;
    const { code, message } = CODE_ERRORS[checkResult];
    return new ApiError(422, code, message, { fieldErrors: { code: message } });
  }
  return runVerified(context, { ...request, credential: request.code }, consumeCode, action);
}

export function runWithLink<Result>(
  context: AppContext,
  request: LinkRequest,
  action: Step<Result>,
): Result {
  function consumeLink() {
    if (consumeSignInLink(context, request)) return undefined;
    const message = 'That link has expired or was already used.';
    return new ApiError(422, SIGN_IN_ERROR_CODES.linkExpired, message);
  }
  return runVerified(context, { ...request, credential: request.token }, consumeLink, action);
}
