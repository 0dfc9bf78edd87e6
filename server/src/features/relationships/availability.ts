import { and, eq, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { users } from '../../database/schema/accounts';
import { profiles } from '../../database/schema/profiles';
import { IS_ACTIVE_USER } from '../accounts/users';

/**
 * True unless the user in userIdColumn has blocked viewerId, or is banned, deleted, purged or
 * unknown. Each cause leaves different rows behind, so a list of the viewer's own rows about other
 * users needs this condition to keep the causes indistinguishable.
 */
export function matchAvailableUser(viewerId: string, userIdColumn: SQLiteColumn) {
  return sql<boolean>`EXISTS (
    SELECT 1 FROM ${users} JOIN ${profiles} ON ${eq(profiles.userId, users.id)}
    WHERE ${and(eq(users.id, userIdColumn), IS_ACTIVE_USER)} AND NOT EXISTS (
      SELECT 1 FROM blocks AS received_blocks
      WHERE received_blocks.blocker_id = users.id AND received_blocks.target_id = ${viewerId}
    )
  )`.mapWith(Boolean);
}
