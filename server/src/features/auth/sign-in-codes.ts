import { randomInt } from 'node:crypto';

import { and, eq, gt, lt, notBetween } from 'drizzle-orm';

import { signInCodes } from '../../database/schema/accounts';
import { retryWhileLocked } from '../../database/write-lock';
import { calculateHmac } from '../../lib/hashing';
import { MINUTE_MS, SECOND_MS } from '../../shared/durations';
import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  SIGN_IN_CODE_RESEND_SECONDS,
} from '../../shared/limits';
import type { AppContext } from '../app-context';
import { deliverSignInMail } from '../mail/sign-in-delivery';
import {
  assertBelowFailureLimit,
  isUnusedCode,
  recordSignInFailure,
  type SignInSource,
} from './sign-in-failures';
import { type CodePurpose, renderSignInCodeMail } from './sign-in-mail';

const CODE_LIFETIME_MS = SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS;
const RESEND_INTERVAL_MS = SIGN_IN_CODE_RESEND_SECONDS * SECOND_MS;
const MAX_ATTEMPTS_PER_CODE = 5;

type CodeCheckResult = 'valid' | 'incorrect' | 'replaced' | 'exhausted' | 'expired';

function calculateCodeHmac({ hmacSecret }: AppContext, email: string, code: string): string {
  return calculateHmac(hmacSecret, `${email} ${code}`);
}

function findUsableCode({ database, clock, hmacSecret }: AppContext, email: string) {
  return database
    .select()
    .from(signInCodes)
    .where(
      and(
        eq(signInCodes.emailHmac, calculateHmac(hmacSecret, email)),
        gt(signInCodes.createdAt, clock.now() - CODE_LIFETIME_MS),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
      ),
    )
    .get();
}

export async function sendSignInCode(
  context: AppContext,
  source: SignInSource,
  purpose: CodePurpose,
): Promise<void> {
  const { database, clock } = context;
  const { email } = source;
  assertBelowFailureLimit(context, 'incorrectCode', source);
  const previousCode = findUsableCode(context, email);
  // createdAt is in the future after the clock has stepped back.
  if (previousCode && Math.abs(clock.now() - previousCode.createdAt) < RESEND_INTERVAL_MS) return;
  assertBelowFailureLimit(context, 'unusedCode', source);

  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const row = {
    emailHmac: calculateHmac(context.hmacSecret, email),
    codeHmac: calculateCodeHmac(context, email, code),
    attemptCount: 0,
    createdAt: clock.now(),
  };
  database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.emailHmac, set: row })
    .run();

  await deliverSignInMail(
    context,
    { to: email, ...renderSignInCodeMail(context, code, purpose) },
    () => {
      // Reverting the row lets the user retry at once, and keeps previousCode valid.
      const isUnsentCode = and(
        eq(signInCodes.emailHmac, row.emailHmac),
        eq(signInCodes.codeHmac, row.codeHmac),
      );
      if (previousCode) database.update(signInCodes).set(previousCode).where(isUnsentCode).run();
      else database.delete(signInCodes).where(isUnsentCode).run();
    },
  );
  // Every mailed code counts as unused until the address signs in.
  await retryWhileLocked(database, () =>
    recordSignInFailure(context, 'unusedCode', source, row.codeHmac),
  );
}

/** Deletes the stored code when it matches, and counts an attempt for a code that was never sent. */
export function consumeSignInCode(
  context: AppContext,
  source: SignInSource,
  code: string,
): CodeCheckResult {
  assertBelowFailureLimit(context, 'incorrectCode', source);
  const storedCode = findUsableCode(context, source.email);
  if (!storedCode) return 'expired';

  const codeHmac = calculateCodeHmac(context, source.email, code);
  const isStoredCode = eq(signInCodes.emailHmac, storedCode.emailHmac);
  if (storedCode.codeHmac === codeHmac) {
    context.database.delete(signInCodes).where(isStoredCode).run();
    return 'valid';
  }
  if (isUnusedCode(context, source.email, codeHmac)) return 'replaced';

  const attemptCount = storedCode.attemptCount + 1;
  context.database.update(signInCodes).set({ attemptCount }).where(isStoredCode).run();
  recordSignInFailure(context, 'incorrectCode', source);
  return attemptCount < MAX_ATTEMPTS_PER_CODE ? 'incorrect' : 'exhausted';
}

/** Also deletes a code whose lifetime a step back of the clock has more than doubled. */
export function deleteExpiredSignInCodes({ database, clock }: AppContext): void {
  const now = clock.now();
  database
    .delete(signInCodes)
    .where(notBetween(signInCodes.createdAt, now - CODE_LIFETIME_MS, now + CODE_LIFETIME_MS))
    .run();
}
