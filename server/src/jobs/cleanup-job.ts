import { deleteExpiredTombstones } from '../features/accounts/deletion-tombstones';
import type { AppContext } from '../features/app-context';
import { deleteExpiredIdempotencyKeys } from '../features/auth/idempotency-keys';
import { deleteExpiredSessions } from '../features/auth/sessions';
import { deleteExpiredSignInCodes } from '../features/auth/sign-in-codes';
import { deleteExpiredSignInFailures } from '../features/auth/sign-in-failures';
import { deleteExpiredSignInLinks } from '../features/auth/sign-in-links';
import { deleteExpiredVerifiedRequests } from '../features/auth/verified-requests';
import { deleteExpiredPicks } from '../features/connections/pick-records';
import { deleteExpiredPlans } from '../features/live-events/plan-records';
import { anonymizeWalkIns } from '../features/live-events/walk-ins';

export function deleteExpiredRows(context: AppContext): void {
  context.candidateIndex.applyChanges();
  context.transactions.run(() => {
    context.candidateIndex.deleteAppliedChanges();
    deleteExpiredSessions(context);
    deleteExpiredSignInCodes(context);
    deleteExpiredSignInLinks(context);
    deleteExpiredSignInFailures(context);
    deleteExpiredVerifiedRequests(context);
    deleteExpiredIdempotencyKeys(context);
    deleteExpiredTombstones(context);
    deleteExpiredPlans(context);
    deleteExpiredPicks(context);
    anonymizeWalkIns(context);
  });
}
