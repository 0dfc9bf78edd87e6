import { eq } from 'drizzle-orm';

import type { Database } from '../../database/connection';
import { events } from '../../database/schema/events';
import type { AppContext } from '../app-context';
import { findEvent, isEventActive } from '../events/event-records';
import { cancelEvent } from './event-lifecycle';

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

export const restoreRules = { cancelledEventCount: mergeCancellations };
