import { and, isNull } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { blocks, follows, orphanedBlocks, picks } from '../../database/schema/connections';
import { findUser } from '../accounts/users';
import type { AppContext } from '../app-context';
import { isMutualFollow } from '../relationships/relationships';
import { blockUser } from './blocks';
import { hasUnfollowedSince, unfollowUser } from './follows';
import { deletePendingPick, matchPick } from './pick-records';

type Block = typeof blocks.$inferSelect;

function listBlocks(database: Database): Block[] {
  return database.select().from(blocks).union(database.select().from(orphanedBlocks)).all();
}

function getBlockKey({ blockerId, targetId }: Block): string {
  return `${blockerId} ${targetId}`;
}

function getFollowKey({ followerId, followeeId }: typeof follows.$inferSelect): string {
  return `${followerId} ${followeeId}`;
}

function mergeBlocks(context: AppContext, laterDatabase: Database): number {
  const restoredKeys = new Set(listBlocks(context.database).map(getBlockKey));
  const newBlocks = listBlocks(laterDatabase).filter(
    (block) => !restoredKeys.has(getBlockKey(block)) && findUser(context, block.blockerId),
  );
  for (const { blockerId, targetId } of newBlocks) blockUser(context, blockerId, targetId);
  return newBlocks.length;
}

/** Requires unfollowedAt as well as a missing row, which a damaged backup can also have. */
function mergeUnfollows(context: AppContext, laterDatabase: Database): number {
  const laterContext = { ...context, database: laterDatabase };
  const laterKeys = new Set(laterDatabase.select().from(follows).all().map(getFollowKey));
  const endedFollows = context.database
    .select()
    .from(follows)
    .all()
    .filter((follow) => !laterKeys.has(getFollowKey(follow)))
    .filter(({ followerId, followeeId, createdAt }) =>
      hasUnfollowedSince(laterContext, followerId, followeeId, createdAt - 1),
    );
  for (const { followerId, followeeId } of endedFollows) {
    unfollowUser(context, followerId, followeeId);
  }
  return endedFollows.length;
}

/** A restored pick would share contact details after an undo, or after its match had ended. */
function deleteRevokedPicks(context: AppContext, laterDatabase: Database): number {
  const isPending = isNull(picks.matchedAt);
  const laterContext = { ...context, database: laterDatabase };
  const revokedPicks = context.database
    .select()
    .from(picks)
    .where(isPending)
    .all()
    .filter(
      (pick) =>
        !laterDatabase
          .select()
          .from(picks)
          .where(and(matchPick(pick), isPending))
          .get() && !isMutualFollow(laterContext, pick.pickerId, pick.targetId),
    );
  for (const pick of revokedPicks) deletePendingPick(context, pick);
  return revokedPicks.length;
}

export const restoreRules = {
  blockCount: mergeBlocks,
  unfollowCount: mergeUnfollows,
  revokedPickCount: deleteRevokedPicks,
};
