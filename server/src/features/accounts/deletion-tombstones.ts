import { lte } from 'drizzle-orm';

import { accountDeletions, photoDeletions } from '../../database/schema/account-deletions';
import { calculateSha256 } from '../../lib/hashing';
import { DAY_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';

// A tombstone has to outlive every backup that holds the account or photo.
const TOMBSTONE_RETENTION_MS = 30 * DAY_MS;

export function createDeletionTombstone({ database, clock }: AppContext, userId: string): void {
  database
    .insert(accountDeletions)
    .values({ userIdHash: calculateSha256(userId), deletedAt: clock.now() })
    .onConflictDoNothing()
    .run();
}

export function createPhotoTombstone({ database, clock }: AppContext, photoId: string): void {
  database
    .insert(photoDeletions)
    .values({ photoIdHash: calculateSha256(photoId), deletedAt: clock.now() })
    .onConflictDoNothing()
    .run();
}

export function deleteExpiredTombstones({ database, clock }: AppContext): void {
  for (const table of [accountDeletions, photoDeletions]) {
    database
      .delete(table)
      .where(lte(table.deletedAt, clock.now() - TOMBSTONE_RETENTION_MS))
      .run();
  }
}
