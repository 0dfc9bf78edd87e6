import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { users } from '../../database/schema/accounts';
import { eventTakedowns } from '../../database/schema/event-takedowns';
import { events } from '../../database/schema/events';
import { findUser } from '../accounts/users';
import type { AppContext } from '../app-context';
import { findEvent, isEventActive } from '../events/event-records';
import { cancelEvent } from './event-lifecycle';
import { removeEventContent } from './event-takedown';

function mergeTakedowns(context: AppContext, laterDatabase: Database): number {
  const listEventIds = (database: Database) =>
    database
      .select()
      .from(eventTakedowns)
      .all()
      .map(({ eventId }) => eventId);
  const restoredIds = new Set(listEventIds(context.database));
  const removedEvents = listEventIds(laterDatabase)
    .filter((eventId) => !restoredIds.has(eventId))
    .flatMap((eventId) => findEvent(context, eventId) ?? []);

  for (const event of removedEvents) removeEventContent(context, event);
  return removedEvents.length;
}

function mergeCancellations(context: AppContext, laterDatabase: Database): number {
  const cancelledEvents = laterDatabase
    .select({ id: events.id })
    .from(events)
    .where(eq(events.publicationState, 'cancelled'))
    .all()
    .flatMap(({ id }) => findEvent(context, id) ?? [])
    .filter((event) => event.publicationState !== 'cancelled');

  for (const event of cancelledEvents) {
    if (isEventActive(context, event)) {
      // The notice is repeated, because no backup records whether its mail was sent.
      cancelEvent(context, event);
    } else {
      context.database
        .update(events)
        .set({ publicationState: 'cancelled' })
        .where(eq(events.id, event.id))
        .run();
    }
  }
  return cancelledEvents.length;
}

/** A restore keeps a revocation, which would cancel the events that were transferred before it. */
function mergeTransfers(context: AppContext, laterDatabase: Database): number {
  const transfers = laterDatabase
    .select({ id: events.id, hostId: events.hostId })
    .from(events)
    .all()
    .filter(({ id, hostId }) => {
      const event = findEvent(context, id);
      if (!event || event.hostId === hostId || !findUser(context, hostId)?.isHost) return false;
      const formerHost = laterDatabase.select().from(users).where(eq(users.id, event.hostId)).get();
      return formerHost?.isHost === false;
    });

  for (const { id, hostId } of transfers) {
    context.database
      .update(events)
      .set({ hostId, isHostNamePublic: false })
      .where(eq(events.id, id))
      .run();
  }
  return transfers.length;
}

export const restoreRules = {
  takedownCount: mergeTakedowns,
  cancelledEventCount: mergeCancellations,
  transferredEventCount: mergeTransfers,
};
