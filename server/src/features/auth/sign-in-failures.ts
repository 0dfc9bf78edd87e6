import { and, desc, eq, gt, lte } from 'drizzle-orm';

import { signInFailures } from '../../database/schema/accounts';
import { ApiError } from '../../lib/api-error';
import { DAY_MS, SECOND_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';

const FAILURE_WINDOW_MS = DAY_MS;
const MAX_FAILURES_PER_IP_ADDRESS = 10;
const MAX_FAILURES_PER_EMAIL = 30;

export type SignInSource = { emailHmac: string; ipAddressHmac: string };

export function assertBelowFailureLimit(
  { database, clock }: AppContext,
  source: SignInSource,
): void {
  const windowStart = clock.now() - FAILURE_WINDOW_MS;
  const emailFailures = database
    .select()
    .from(signInFailures)
    .where(
      and(
        eq(signInFailures.emailHmac, source.emailHmac),
        gt(signInFailures.createdAt, windowStart),
      ),
    )
    .orderBy(desc(signInFailures.createdAt))
    .all();
  const addressFailures = emailFailures.filter(
    (failure) => failure.ipAddressHmac === source.ipAddressHmac,
  );

  // The limit lifts when this failure leaves the window.
  const limitingFailure =
    addressFailures[MAX_FAILURES_PER_IP_ADDRESS - 1] ?? emailFailures[MAX_FAILURES_PER_EMAIL - 1];
  if (!limitingFailure) return;
  throw new ApiError(
    429,
    'TOO_MANY_SIGN_IN_FAILURES',
    'Too many wrong codes for this email. Try again tomorrow.',
    {
      retryAfterSeconds: Math.ceil((limitingFailure.createdAt - windowStart) / SECOND_MS),
    },
  );
}

export function recordSignInFailure({ database, clock }: AppContext, source: SignInSource): void {
  database
    .insert(signInFailures)
    .values({ ...source, createdAt: clock.now() })
    .run();
}

export function deleteExpiredSignInFailures({ database, clock }: AppContext): void {
  database
    .delete(signInFailures)
    .where(lte(signInFailures.createdAt, clock.now() - FAILURE_WINDOW_MS))
    .run();
}
