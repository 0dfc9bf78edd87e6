import { and, eq, gt, or } from 'drizzle-orm';

import { followHistory, follows } from '../../database/schema/connections';
import { ApiError, createValidationError } from '../../lib/api-error';
import type { AppContext } from '../app-context';
import { findEvent } from '../events/event-records';
import { hasAttended } from '../live-events/attendance';
import { createFollowNotification } from '../notifications/notification-delivery';
import { findProfileRecord, type ProfileRecord } from '../profiles/profile-records';
import { sendProfileUpdate } from '../profiles/profile-updates';
import { getAccessibleRecord } from '../profiles/profile-view';
import { getSearchStatus } from '../profiles/search-status';
import type { Viewer } from '../profiles/viewer';
import { isMutualFollow } from '../relationships/relationships';
import { cancelPairViewings } from '../viewings/viewing-cancellation';
import { deletePendingPick } from './pick-records';

type FollowInput = { followeeId: string; sourceEventId?: string | null };

/** Returns sourceEventId only when both users attended. An error would reveal attendance. */
function getVerifiedSourceEventId(
  context: AppContext,
  followerId: string,
  input: FollowInput,
): string | null {
  const event = input.sourceEventId ? findEvent(context, input.sourceEventId) : undefined;
  const isVerified =
    event &&
    hasAttended(context, event, followerId) &&
    hasAttended(context, event, input.followeeId);
  return isVerified ? event.id : null;
}

function matchFollow(
  table: typeof follows | typeof followHistory,
  followerId: string,
  followeeId: string,
) {
  return and(eq(table.followerId, followerId), eq(table.followeeId, followeeId));
}

/** The follower also gets an update, for their other phones. */
function sendFollowUpdates(context: AppContext, followerId: string, followeeId: string): void {
  sendProfileUpdate(context, followerId, [followeeId]);
  sendProfileUpdate(context, followeeId, [followerId]);
}

function notifyFirstMutualFollow(context: AppContext, firstId: string, secondId: string): void {
  const isPair = or(
    matchFollow(followHistory, firstId, secondId),
    matchFollow(followHistory, secondId, firstId),
  );
  const { changes } = context.database
    .update(followHistory)
    .set({ hasBeenMutual: true })
    .where(and(isPair, eq(followHistory.hasBeenMutual, false)))
    .run();
  if (changes === 0) return;
  createFollowNotification(context, firstId, 'mutual', secondId);
  createFollowNotification(context, secondId, 'mutual', firstId);
}

export function assertAcceptsFollowers(record: ProfileRecord): void {
  if (getSearchStatus(record) !== 'found') return;
  const message = `${record.fields.firstName} has found someone and isn’t taking new followers.`;
  throw new ApiError(409, 'SEARCH_FINISHED', message);
}

export function followUser(context: AppContext, viewer: Viewer, input: FollowInput): void {
  const { database, clock } = context;
  const { followeeId } = input;
  const followerId = viewer.userId;
  if (followeeId === followerId) {
    throw createValidationError({ followeeId: 'You can’t follow yourself.' });
  }
  const followee = getAccessibleRecord(context, viewer, followeeId);
  if (!viewer.following.has(followeeId)) assertAcceptsFollowers(followee);

  const sourceEventId = getVerifiedSourceEventId(context, followerId, input);
  const followInsert = database
    .insert(follows)
    .values({ followerId, followeeId, sourceEventId, createdAt: clock.now() })
    .onConflictDoNothing()
    .run();
  if (followInsert.changes === 0) return;

  const historyInsert = database
    .insert(followHistory)
    .values({ followerId, followeeId })
    .onConflictDoNothing()
    .run();
  const isFirstFollow = historyInsert.changes > 0;
  if (isFirstFollow) createFollowNotification(context, followeeId, 'newFollower', followerId);
  if (viewer.followers.has(followeeId)) notifyFirstMutualFollow(context, followeeId, followerId);
  sendFollowUpdates(context, followerId, followeeId);
}

/** Each user gets one mutual notification and no newFollower. A mutual pair is left as it is. */
export function createMutualFollow(
  context: AppContext,
  [firstId, secondId]: [string, string],
  sourceEventId: string,
): void {
  const { database, clock } = context;
  if (isMutualFollow(context, firstId, secondId)) return;
  for (const follow of [
    { followerId: firstId, followeeId: secondId },
    { followerId: secondId, followeeId: firstId },
  ]) {
    database
      .insert(follows)
      .values({ ...follow, sourceEventId, createdAt: clock.now() })
      .onConflictDoUpdate({
        target: [follows.followerId, follows.followeeId],
        set: { sourceEventId },
      })
      .run();
    database
      .insert(followHistory)
      .values({ ...follow, hasBeenMutual: true })
      .onConflictDoUpdate({
        target: [followHistory.followerId, followHistory.followeeId],
        set: { hasBeenMutual: true },
      })
      .run();
    createFollowNotification(context, follow.followeeId, 'mutual', follow.followerId);
  }
  sendFollowUpdates(context, firstId, secondId);
}

export function hasUnfollowedSince(
  { database }: AppContext,
  followerId: string,
  followeeId: string,
  time: number,
): boolean {
  const isLaterUnfollow = and(
    matchFollow(followHistory, followerId, followeeId),
    gt(followHistory.unfollowedAt, time),
  );
  return database.select().from(followHistory).where(isLaterUnfollow).get() !== undefined;
}

/** Returns false when there was no such follow. */
export function deleteFollow(
  { database, clock }: AppContext,
  followerId: string,
  followeeId: string,
): boolean {
  database
    .update(followHistory)
    .set({ unfollowedAt: clock.now() })
    .where(matchFollow(followHistory, followerId, followeeId))
    .run();
  const isFollow = matchFollow(follows, followerId, followeeId);
  return database.delete(follows).where(isFollow).run().changes > 0;
}

export function unfollowUser(context: AppContext, followerId: string, followeeId: string): void {
  deletePendingPick(context, { pickerId: followerId, targetId: followeeId });
  // The follow of a banned user still has a row, and an update for it would reveal the ban.
  if (deleteFollow(context, followerId, followeeId) && findProfileRecord(context, followeeId)) {
    cancelPairViewings(context, followerId, followeeId);
    sendFollowUpdates(context, followerId, followeeId);
  }
}
