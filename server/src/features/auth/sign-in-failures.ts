import { and, desc, eq, gt, lte } from 'drizzle-orm';

import { signInFailures } from '../../database/schema/accounts';
import { ApiError } from '../../lib/api-error';
import { calculateHmac } from '../../lib/hashing';
import { DAY_MS, SECOND_MS } from '../../shared/durations';
import { SIGN_IN_ERROR_CODES } from '../../shared/sign-in';
import type { AppContext } from '../app-context';

const FAILURE_WINDOW_MS = DAY_MS;
const MAX_FAILURES_PER_IP_ADDRESS = 10;
const MAX_FAILURES_PER_EMAIL = 30;

/** Each type has its own count: incorrectCode limits guessing, and unusedCode limits mail floods. */
const LIMIT_ERRORS = {
  incorrectCode: {
    code: SIGN_IN_ERROR_CODES.incorrectCodeLimit,
    message: 'Too many wrong codes for this email. Try again tomorrow.',
  },
  unusedCode: {
    code: SIGN_IN_ERROR_CODES.unusedCodeLimit,
    message: 'We’ve sent a lot of codes to this email. Check your spam, or try again tomorrow.',
  },
};

type FailureType = keyof typeof LIMIT_ERRORS;
export type SignInSource = { email: string; clientAddress: string };

function calculateEmailHmac({ hmacSecret }: AppContext, type: FailureType, email: string): string {
  return calculateHmac(hmacSecret, `${type} ${email}`);
}

export function assertBelowFailureLimit(
  context: AppContext,
  type: FailureType,
  source: SignInSource,
): void {
  const { database, clock, hmacSecret } = context;
  const windowStart = clock.now() - FAILURE_WINDOW_MS;
  const emailFailures = database
    .select()
    .from(signInFailures)
    .where(
      and(
        eq(signInFailures.emailHmac, calculateEmailHmac(context, type, source.email)),
        gt(signInFailures.createdAt, windowStart),
      ),
    )
    .orderBy(desc(signInFailures.createdAt))
    .all();
  const ipAddressHmac = calculateHmac(hmacSecret, source.clientAddress);
  const addressFailures = emailFailures.filter(
    (failure) => failure.ipAddressHmac === ipAddressHmac,
  );

  // Both limits have lifted once the failure at this time leaves the window.
  const limitingFailureAt = Math.max(
    addressFailures[MAX_FAILURES_PER_IP_ADDRESS - 1]?.createdAt ?? windowStart,
    emailFailures[MAX_FAILURES_PER_EMAIL - 1]?.createdAt ?? windowStart,
  );
  if (limitingFailureAt === windowStart) return;
  const { code, message } = LIMIT_ERRORS[type];
  const retryAfterSeconds = Math.ceil((limitingFailureAt - windowStart) / SECOND_MS);
  throw new ApiError(429, code, message, { retryAfterSeconds });
}

export function recordSignInFailure(
  context: AppContext,
  type: FailureType,
  source: SignInSource,
  codeHmac?: string,
): void {
  context.database
    .insert(signInFailures)
    .values({
      emailHmac: calculateEmailHmac(context, type, source.email),
      ipAddressHmac: calculateHmac(context.hmacSecret, source.clientAddress),
      codeHmac,
      createdAt: context.clock.now(),
    })
    .run();
}

/** Whether the code was mailed to the address within a day, and since it last signed in. */
export function isUnusedCode(context: AppContext, email: string, codeHmac: string): boolean {
  const failure = context.database
    .select()
    .from(signInFailures)
    .where(
      and(
        eq(signInFailures.emailHmac, calculateEmailHmac(context, 'unusedCode', email)),
        eq(signInFailures.codeHmac, codeHmac),
      ),
    )
    .get();
  return failure !== undefined;
}

export function deleteSignInFailures(context: AppContext, type: FailureType, email: string): void {
  context.database
    .delete(signInFailures)
    .where(eq(signInFailures.emailHmac, calculateEmailHmac(context, type, email)))
    .run();
}

export function deleteExpiredSignInFailures({ database, clock }: AppContext): void {
  database
    .delete(signInFailures)
    .where(lte(signInFailures.createdAt, clock.now() - FAILURE_WINDOW_MS))
    .run();
}
