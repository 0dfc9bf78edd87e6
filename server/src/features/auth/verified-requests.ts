import { and, eq, gt, lte } from 'drizzle-orm';

import { verifiedRequests } from '../../database/schema/accounts';
import { calculateHmac } from '../../lib/hashing';
import { MINUTE_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';

const RETRY_PERIOD_MS = 10 * MINUTE_MS;
// A retry skips the limits on attempts, so its key must be as hard to guess as a UUID.
const MIN_KEY_LENGTH = 32;

export type VerificationRequest = {
  email: string;
  /** A sign-in code, or the token of a sign-in link. */
  credential: string;
  idempotencyKey: string | undefined;
};

function calculateRequestHmac({ hmacSecret }: AppContext, request: VerificationRequest): string {
  const { email, credential, idempotencyKey } = request;
  return calculateHmac(hmacSecret, JSON.stringify([email, credential, idempotencyKey]));
}

export function isVerifiedRequest(context: AppContext, request: VerificationRequest): boolean {
  const verifiedRequest = context.database
    .select()
    .from(verifiedRequests)
    .where(
      and(
        eq(verifiedRequests.requestHmac, calculateRequestHmac(context, request)),
        gt(verifiedRequests.createdAt, context.clock.now() - RETRY_PERIOD_MS),
      ),
    )
    .get();
  return verifiedRequest !== undefined;
}

export function recordVerifiedRequest(context: AppContext, request: VerificationRequest): void {
  if (!request.idempotencyKey || request.idempotencyKey.length < MIN_KEY_LENGTH) return;
  context.database
    .insert(verifiedRequests)
    .values({ requestHmac: calculateRequestHmac(context, request), createdAt: context.clock.now() })
    .onConflictDoNothing()
    .run();
}

export function deleteExpiredVerifiedRequests({ database, clock }: AppContext): void {
  database
    .delete(verifiedRequests)
    .where(lte(verifiedRequests.createdAt, clock.now() - RETRY_PERIOD_MS))
    .run();
}
