import { and, eq, sql } from 'drizzle-orm';

import { blocks, orphanedBlocks } from '../../database/schema/connections';
import { profiles } from '../../database/schema/profiles';
import { createValidationError } from '../../lib/api-error';
import { formatTimestamp } from '../../lib/clock';
import { mapPage, type Page, type PageRequest, selectPage } from '../../lib/pagination';
import { findUser } from '../accounts/users';
import type { AppContext } from '../app-context';
import { endConversation } from '../messages/ended-conversations';
import { deleteFollowNotifications } from '../notifications/notification-delivery';
import { sendProfileUpdate } from '../profiles/profile-updates';
import { matchAvailableUser } from '../relationships/availability';
import { loadRelationships } from '../relationships/relationships';
import { deletePairViewings } from '../viewings/viewing-cancellation';
import { deleteFollow } from './follows';
import { deletePendingPick } from './pick-records';

type BlockedProfile = { userId: string; firstName: string; blockedAt: string };

/** Every other targetId of a block or report passes, since a refusal would reveal its state. */
export function assertOtherUser(userId: string, targetId: string): void {
  if (targetId === userId) throw createValidationError({ targetId: 'That’s your own profile.' });
}

export function blockUser(context: AppContext, blockerId: string, targetId: string): void {
  assertOtherUser(blockerId, targetId);
  context.database
    .insert(findUser(context, targetId) ? blocks : orphanedBlocks)
    .values({ blockerId, targetId, createdAt: context.clock.now() })
    .onConflictDoNothing()
    .run();

  endConversation(context, blockerId, targetId);
  deletePairViewings(context, blockerId, targetId);
  deletePendingPick(context, { pickerId: blockerId, targetId });
  deletePendingPick(context, { pickerId: targetId, targetId: blockerId });

  // The target gets an update only where a deletion or ban of the blocker would also send one.
  const { following, followers } = loadRelationships(context, blockerId);
  if (following.has(targetId) || followers.has(targetId)) {
    sendProfileUpdate(context, blockerId, [targetId]);
    sendProfileUpdate(context, targetId, [blockerId]);
  }
  deleteFollow(context, blockerId, targetId);
  deleteFollow(context, targetId, blockerId);
  deleteFollowNotifications(context, blockerId, targetId);
  deleteFollowNotifications(context, targetId, blockerId);
}

export function unblockUser({ database }: AppContext, blockerId: string, targetId: string): void {
  for (const table of [blocks, orphanedBlocks]) {
    database
      .delete(table)
      .where(and(eq(table.blockerId, blockerId), eq(table.targetId, targetId)))
      .run();
  }
}

/** Keeps the blocks of targetId in their blockers' lists once its users row is deleted. */
export function orphanBlocks({ database }: AppContext, targetId: string): void {
  database
    .insert(orphanedBlocks)
    .select(database.select().from(blocks).where(eq(blocks.targetId, targetId)))
    .onConflictDoNothing()
    .run();
}

/** The order does not depend on the table that holds a row. */
export function selectOwnBlocks({ database }: AppContext, blockerId: string) {
  return database
    .select()
    .from(blocks)
    .where(eq(blocks.blockerId, blockerId))
    .union(database.select().from(orphanedBlocks).where(eq(orphanedBlocks.blockerId, blockerId)))
    .orderBy(sql`target_id`);
}

function findAvailableName({ database }: AppContext, viewerId: string, userId: string) {
  return database
    .select({ firstName: profiles.firstName })
    .from(blocks)
    .innerJoin(profiles, eq(profiles.userId, blocks.targetId))
    .where(
      and(
        eq(blocks.blockerId, viewerId),
        eq(blocks.targetId, userId),
        matchAvailableUser(viewerId, blocks.targetId),
      ),
    )
    .get()?.firstName;
}

export function listBlockedProfiles(
  context: AppContext,
  blockerId: string,
  request: PageRequest,
): Page<BlockedProfile> {
  const rows = selectOwnBlocks(context, blockerId).all();
  const page = selectPage(rows, request, (row) => ({
    sortValue: -row.createdAt,
    id: row.targetId,
  }));
  return mapPage(page, ({ targetId, createdAt }) => ({
    userId: targetId,
    firstName: findAvailableName(context, blockerId, targetId) ?? '',
    blockedAt: formatTimestamp(createdAt),
  }));
}
