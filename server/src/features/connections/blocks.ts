import { and, eq } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import { blocks } from '../../database/schema/connections';
import { profiles } from '../../database/schema/profiles';
import { createValidationError } from '../../lib/api-error';
import { type Page, type PageRequest, selectPage } from '../../lib/pagination';
import { IS_ACTIVE_USER } from '../accounts/users';
import type { AppContext } from '../app-context';
import { deleteFollowNotifications } from '../notifications/notification-delivery';
import { findProfileRecord } from '../profiles/profile-records';
import { createProfileNotFoundError, type ProfileSummary } from '../profiles/profile-view';
import { unfollowUser } from './follows';

function matchBlock(blockerId: string, targetId: string) {
  return and(eq(blocks.blockerId, blockerId), eq(blocks.targetId, targetId));
}

function hasBlocked({ database }: AppContext, blockerId: string, targetId: string): boolean {
  return database.select().from(blocks).where(matchBlock(blockerId, targetId)).get() !== undefined;
}

/**
 * Checks the target of a block or report. A target whom the user has blocked passes. A target who
 * has blocked the user gives the same 404 as an unknown one, which keeps that block silent.
 */
export function assertTargetExists(context: AppContext, userId: string, targetId: string): void {
  if (targetId === userId) throw createValidationError({ targetId: 'That’s your own profile.' });
  const isHidden = hasBlocked(context, targetId, userId) && !hasBlocked(context, userId, targetId);
  if (isHidden || !findProfileRecord(context, targetId)) throw createProfileNotFoundError();
}

export function blockUser(context: AppContext, blockerId: string, targetId: string): void {
  assertTargetExists(context, blockerId, targetId);
  context.database
    .insert(blocks)
    .values({ blockerId, targetId, createdAt: context.clock.now() })
    .onConflictDoNothing()
    .run();
  unfollowUser(context, blockerId, targetId);
  unfollowUser(context, targetId, blockerId);
  deleteFollowNotifications(context, blockerId, targetId);
  deleteFollowNotifications(context, targetId, blockerId);
}

export function unblockUser({ database }: AppContext, blockerId: string, targetId: string): void {
  database.delete(blocks).where(matchBlock(blockerId, targetId)).run();
}

export function listBlockedProfiles(
  { database }: AppContext,
  blockerId: string,
  request: PageRequest,
): Page<ProfileSummary> {
  const rows = database
    .select({ userId: users.id, firstName: profiles.firstName, createdAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.targetId))
    .innerJoin(profiles, eq(profiles.userId, users.id))
    .where(and(eq(blocks.blockerId, blockerId), IS_ACTIVE_USER))
    .all();
  return selectPage(rows, request, (row) => ({ sortValue: -row.createdAt, id: row.userId }));
}
