import { and, eq } from 'drizzle-orm';

import { followHistory, follows } from '../../database/schema/connections';
import { createValidationError } from '../../lib/api-error';
import type { AppContext } from '../app-context';
import { findEvent } from '../events/event-records';
import { hasAttended } from '../live-events/attendance';
import { createFollowNotification } from '../notifications/notification-delivery';
import { getAccessibleRecord } from '../profiles/profile-view';
import type { Viewer } from '../profiles/viewer';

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

export function followUser(context: AppContext, viewer: Viewer, input: FollowInput): void {
  const { database, clock } = context;
  const { followeeId } = input;
  const followerId = viewer.userId;
  if (followeeId === followerId) {
    throw createValidationError({ followeeId: 'You can’t follow yourself.' });
  }
  getAccessibleRecord(context, viewer, followeeId);

  const sourceEventId = getVerifiedSourceEventId(context, followerId, input);
  database
    .insert(follows)
    .values({ followerId, followeeId, sourceEventId, createdAt: clock.now() })
    .onConflictDoNothing()
    .run();

  const historyInsert = database
    .insert(followHistory)
    .values({ followerId, followeeId })
    .onConflictDoNothing()
    .run();
  const isFirstFollow = historyInsert.changes > 0;
  if (!isFirstFollow) return;

  createFollowNotification(context, followeeId, 'newFollower', followerId);
  if (viewer.followers.has(followeeId)) {
    createFollowNotification(context, followeeId, 'mutual', followerId);
    createFollowNotification(context, followerId, 'mutual', followeeId);
  }
}

export function unfollowUser(
  { database }: AppContext,
  followerId: string,
  followeeId: string,
): void {
  database
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)))
    .run();
}
