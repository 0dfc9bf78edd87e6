import { and, eq, exists, isNull, lt, lte, or, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { picks } from '../../database/schema/connections';
import { events } from '../../database/schema/events';
import { PICK_WINDOW_MS } from '../../shared/picks';
import type { AppContext } from '../app-context';
import { findAttendeeRecord } from '../live-events/attendee-records';
import { loadBlockedIds } from '../relationships/relationships';

type PickRecord = typeof picks.$inferSelect;
export type PickKey = Pick<PickRecord, 'eventId' | 'pickerId' | 'targetId'>;

/** Without eventId, it matches the pick at every event. */
export function matchPick(key: Omit<PickKey, 'eventId'> & Partial<PickKey>): SQL | undefined {
  return and(
    key.eventId === undefined ? undefined : eq(picks.eventId, key.eventId),
    eq(picks.pickerId, key.pickerId),
    eq(picks.targetId, key.targetId),
  );
}

/** Oldest first. It omits blocked, banned and deleted targets, so the three look alike. */
export function listOwnPicks(context: AppContext, pickerId: string): PickRecord[] {
  const blockedIds = loadBlockedIds(context, pickerId);
  return context.database
    .select()
    .from(picks)
    .where(eq(picks.pickerId, pickerId))
    .orderBy(picks.createdAt, picks.targetId)
    .all()
    .filter(({ targetId }) => !blockedIds.has(targetId) && findAttendeeRecord(context, targetId));
}

/** Lists one pick of each pending pair of picks, at eventId or by default at every event. */
export function listReciprocalPicks({ database }: AppContext, eventId?: string): PickKey[] {
  const reversePicks = alias(picks, 'reverse_picks');
  return database
    .select({ eventId: picks.eventId, pickerId: picks.pickerId, targetId: picks.targetId })
    .from(picks)
    .innerJoin(
      reversePicks,
      and(
        eq(reversePicks.eventId, picks.eventId),
        eq(reversePicks.pickerId, picks.targetId),
        eq(reversePicks.targetId, picks.pickerId),
      ),
    )
    .where(
      and(
        eventId === undefined ? undefined : eq(picks.eventId, eventId),
        lt(picks.pickerId, picks.targetId),
        isNull(picks.matchedAt),
      ),
    )
    .all();
}

export function deletePendingPick(
  { database }: AppContext,
  key: Parameters<typeof matchPick>[0],
): void {
  database
    .delete(picks)
    .where(and(matchPick(key), isNull(picks.matchedAt)))
    .run();
}

/** Deletes the pending picks that userId made or is the target of. */
export function deleteUserPendingPicks({ database }: AppContext, userId: string): void {
  const isOfUser = or(eq(picks.pickerId, userId), eq(picks.targetId, userId));
  database
    .delete(picks)
    .where(and(isOfUser, isNull(picks.matchedAt)))
    .run();
}

export function deleteExpiredPicks({ database, clock }: AppContext): void {
  const closedEvent = database
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.id, picks.eventId), lte(events.endsAt, clock.now() - PICK_WINDOW_MS)));
  database.delete(picks).where(exists(closedEvent)).run();
}
