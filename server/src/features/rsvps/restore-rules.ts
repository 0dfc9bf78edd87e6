import { and, eq, gt, isNotNull } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { events, rsvps } from '../../database/schema/events';
import { findUser } from '../accounts/users';
import type { AppContext } from '../app-context';
import { findEvent, isEventActive } from '../events/event-records';
import { promoteWaitlistedRsvps } from './rsvp-changes';
import { findRsvp, setRsvpState } from './rsvp-records';

/** Promotes nobody, because another rule can still cancel the event or ban the next in line. */
function mergeRsvpCancellations(context: AppContext, laterDatabase: Database): number {
  const laterRows = laterDatabase
    .select({ rsvp: rsvps })
    .from(rsvps)
    .innerJoin(events, eq(events.id, rsvps.eventId))
    .where(gt(events.endsAt, context.clock.now()))
    .all();

  let cancellationCount = 0;
  for (const { eventId, userId, state, updatedAt, removedAt } of laterRows.map((row) => row.rsvp)) {
    const restoredRsvp = findRsvp(context, eventId, userId);
    if (!restoredRsvp || updatedAt < restoredRsvp.updatedAt) continue;
    if (state === 'cancelled' && restoredRsvp.state !== 'cancelled') {
      setRsvpState(context, eventId, userId, 'cancelled');
      cancellationCount++;
    }
    // With this updatedAt, an older backup's cancellation does not undo a repeated RSVP.
    context.database
      .update(rsvps)
      .set({ updatedAt, removedAt: removedAt ?? undefined })
      .where(and(eq(rsvps.eventId, eventId), eq(rsvps.userId, userId)))
      .run();
  }
  return cancellationCount;
}

/** Bars the removed attendees whose RSVP the restored backup lacks. */
function mergeRemovals(context: AppContext, laterDatabase: Database): number {
  const removedRsvps = laterDatabase
    .select()
    .from(rsvps)
    .where(isNotNull(rsvps.removedAt))
    .all()
    .filter(
      ({ eventId, userId }) =>
        findEvent(context, eventId) &&
        findUser(context, userId) &&
        !findRsvp(context, eventId, userId),
    );
  for (const rsvp of removedRsvps) context.database.insert(rsvps).values(rsvp).run();
  return removedRsvps.length;
}

/** Fills the capacity that the restore freed. */
export function promoteAllWaitlists(context: AppContext): void {
  for (const event of context.database.select().from(events).all()) {
    if (isEventActive(context, event)) promoteWaitlistedRsvps(context, event);
  }
}

export const restoreRules = {
  cancelledRsvpCount: mergeRsvpCancellations,
  removedAttendeeCount: mergeRemovals,
};
