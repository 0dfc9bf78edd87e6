import { and, eq, or, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { users } from '../../database/schema/accounts';
import { blocks, follows } from '../../database/schema/connections';
import { profiles } from '../../database/schema/profiles';
import { IS_ACTIVE_USER } from '../accounts/users';
import type { AppContext } from '../app-context';

type Follow = { userId: string; sourceEventId: string | null; createdAt: number };

export type Relationships = {
  /** By followee id. Deleted and banned users are omitted. */
  following: Map<string, Follow>;
  /** By follower id. Deleted and banned users are omitted. */
  followers: Map<string, Follow>;
  mutualIds: Set<string>;
  /** The other user of each block, in either direction. */
  blockedIds: Set<string>;
};

export type FollowState = { isFollowing: boolean; isFollower: boolean; isMutual: boolean };

function defineFollowQuery(
  ownColumn: 'followerId' | 'followeeId',
  otherColumn: 'followerId' | 'followeeId',
) {
  return definePreparedQuery((database) =>
    database
      .select({
        userId: users.id,
        sourceEventId: follows.sourceEventId,
        createdAt: follows.createdAt,
      })
      .from(follows)
      .innerJoin(users, eq(users.id, follows[otherColumn]))
      .innerJoin(profiles, eq(profiles.userId, users.id))
      .where(and(eq(follows[ownColumn], sql.placeholder('userId')), IS_ACTIVE_USER)),
  );
}

const selectFollowing = defineFollowQuery('followerId', 'followeeId');
const selectFollowers = defineFollowQuery('followeeId', 'followerId');

const selectBlocks = definePreparedQuery((database) =>
  database
    .select()
    .from(blocks)
    .where(
      or(
        eq(blocks.blockerId, sql.placeholder('userId')),
        eq(blocks.targetId, sql.placeholder('userId')),
      ),
    ),
);

const selectFollow = definePreparedQuery((database) =>
  database
    .select()
    .from(follows)
    .where(
      and(
        eq(follows.followerId, sql.placeholder('followerId')),
        eq(follows.followeeId, sql.placeholder('followeeId')),
      ),
    ),
);

function indexByUserId(followRows: Follow[]): Map<string, Follow> {
  return new Map(followRows.map((follow) => [follow.userId, follow]));
}

export function loadBlockedIds({ database }: AppContext, userId: string): Set<string> {
  const blockRows = selectBlocks(database).all({ userId });
  return new Set(
    blockRows.map((block) => (block.blockerId === userId ? block.targetId : block.blockerId)),
  );
}

export function hasBlocked({ database }: AppContext, blockerId: string, targetId: string): boolean {
  const blockRows = selectBlocks(database).all({ userId: blockerId });
  return blockRows.some((block) => block.blockerId === blockerId && block.targetId === targetId);
}

export function loadRelationships(context: AppContext, userId: string): Relationships {
  const following = indexByUserId(selectFollowing(context.database).all({ userId }));
  const followers = indexByUserId(selectFollowers(context.database).all({ userId }));
  return {
    following,
    followers,
    mutualIds: new Set([...following.keys()].filter((followeeId) => followers.has(followeeId))),
    blockedIds: loadBlockedIds(context, userId),
  };
}

export function getFollowState(relationships: Relationships, userId: string): FollowState {
  return {
    isFollowing: relationships.following.has(userId),
    isFollower: relationships.followers.has(userId),
    isMutual: relationships.mutualIds.has(userId),
  };
}

/** Reads one pair only, and does not check whether either user is banned or deleted. */
export function isMutualFollow(
  { database }: AppContext,
  firstId: string,
  secondId: string,
): boolean {
  return [
    { followerId: firstId, followeeId: secondId },
    { followerId: secondId, followeeId: firstId },
  ].every((follow) => selectFollow(database).get(follow));
}

/** Returns the event at which the viewer and userId met, if either follow records one. */
export function findSourceEventId({ following, followers }: Relationships, userId: string) {
  return following.get(userId)?.sourceEventId ?? followers.get(userId)?.sourceEventId;
}
