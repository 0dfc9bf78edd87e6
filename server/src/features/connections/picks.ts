import { and, eq, gt } from 'drizzle-orm';

import { picks, reports } from '../../database/schema/connections';
import { ApiError, createValidationError } from '../../lib/api-error';
import { arePicksOpen, PICK_WINDOW_DAYS } from '../../shared/picks';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { hasAttended } from '../live-events/attendance';
import { findAttendeeRecord } from '../live-events/attendee-records';
import { areRoundsFinished } from '../live-events/round-records';
import { findProfileRecord } from '../profiles/profile-records';
import { createProfileNotFoundError, getProfileView } from '../profiles/profile-view';
import { getSearchStatus } from '../profiles/search-status';
import type { Viewer } from '../profiles/viewer';
import { isMutualFollow, loadBlockedIds } from '../relationships/relationships';
import { assertAcceptsFollowers, hasUnfollowedSince } from './follows';
import { deletePendingPick, listOwnPicks, matchPick, type PickKey } from './pick-records';
import { resolvePicks } from './pick-resolution';

type PickInput = Omit<PickKey, 'eventId'>;

function isAttendee(context: AppContext, event: EventRecord, userId: string): boolean {
  return userId !== event.hostId && hasAttended(context, event, userId);
}

function assertCanPick(context: AppContext, event: EventRecord, pickerId: string): void {
  if (!isAttendee(context, event, pickerId)) {
    throw new ApiError(403, 'NOT_CHECKED_IN', 'Talk again is only for guests who checked in.');
  }
  if (!arePicksOpen(event, context.clock.now())) {
    const message = `Talk again closes ${PICK_WINDOW_DAYS} days after an event. You can still follow them.`;
    throw new ApiError(409, 'PICKS_CLOSED', message);
  }
  const picker = findProfileRecord(context, pickerId);
  if (picker && getSearchStatus(picker) === 'found') {
    throw new ApiError(409, 'SEARCH_FINISHED', 'Start your search again to use Talk again.');
  }
}

function assertCanBePicked(context: AppContext, event: EventRecord, pick: PickInput): void {
  const { pickerId, targetId } = pick;
  if (targetId === pickerId) throw createValidationError({ userId: 'That’s your own profile.' });
  const target = findAttendeeRecord(context, targetId);
  const isBlocked = loadBlockedIds(context, pickerId).has(targetId);
  if (!target || isBlocked || !isAttendee(context, event, targetId)) {
    throw createProfileNotFoundError();
  }
  if (target.isWalkIn) {
    const message = `${target.firstName} came without the app, so Talk again can’t reach them.`;
    throw new ApiError(409, 'TARGET_IS_WALK_IN', message);
  }
  if (target.profile) assertAcceptsFollowers(target.profile);
}

/** True for a queued pick that its picker has since revoked from another phone. */
function isSuperseded(context: AppContext, { pickerId, targetId }: PickInput, occurredAt: number) {
  const laterReport = context.database
    .select({ id: reports.id })
    .from(reports)
    .where(
      and(
        eq(reports.reporterId, pickerId),
        eq(reports.targetId, targetId),
        gt(reports.createdAt, occurredAt),
      ),
    )
    .get();
  return laterReport !== undefined || hasUnfollowedSince(context, pickerId, targetId, occurredAt);
}

/** Repeating a pick changes nothing, even after its follow has ended. */
export function createPick(
  context: AppContext,
  event: EventRecord,
  pick: PickInput,
  occurredAt = context.clock.now(),
): void {
  assertCanPick(context, event, pick.pickerId);
  assertCanBePicked(context, event, pick);
  if (isSuperseded(context, pick, occurredAt)) return;
  context.database
    .insert(picks)
    .values({ eventId: event.id, ...pick, createdAt: context.clock.now() })
    .onConflictDoNothing()
    .run();
  resolvePicks(context, event);
}

export function deletePick(context: AppContext, pick: PickKey): void {
  const matchedAt = context.database.select().from(picks).where(matchPick(pick)).get()?.matchedAt;
  if (matchedAt && isMutualFollow(context, pick.pickerId, pick.targetId)) {
    // A banned user's follows keep their rows, and a refusal would reveal the ban.
    if (!findProfileRecord(context, pick.targetId)) return;
    throw new ApiError(409, 'PICK_MATCHED', 'It’s already mutual. You can unfollow them instead.');
  }
  deletePendingPick(context, pick);
}

export function getOwnPicksView(context: AppContext, viewer: Viewer, event: EventRecord) {
  const ownPicks = listOwnPicks(context, viewer.userId).filter((pick) => pick.eventId === event.id);
  return {
    areRoundsFinished: areRoundsFinished(context, event),
    pendingUserIds: ownPicks.filter((pick) => pick.matchedAt === null).map((pick) => pick.targetId),
    matches: ownPicks
      .filter((pick) => pick.matchedAt !== null)
      .map((pick) => getProfileView(context, viewer, pick.targetId)),
  };
}
