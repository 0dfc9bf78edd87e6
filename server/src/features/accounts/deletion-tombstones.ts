import { lte } from 'drizzle-orm';

import { accountDeletions } from '../../database/schema/account-deletions';
import { calculateSha256 } from '../../lib/hashing';
import { DAY_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';

// A tombstone has to outlive every backup that holds the account.
const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

export function createDeletionTombstone({ database, clock }: AppContext, userId: string): void {
  database
    .insert(accountDeletions)
    .values({ userIdHash: calculateSha256(userId), deletedAt: clock.now() })
    .onConflictDoNothing()
    .run();
}

export function deleteExpiredTombstones({ database, clock }: AppContext): void {
  database
    .delete(accountDeletions)
    .where(lte(accountDeletions.deletedAt, clock.now() - TOMBSTONE_RETENTION_MS))
    .run();
}
