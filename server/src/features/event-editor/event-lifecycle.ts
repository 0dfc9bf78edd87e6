import { eq } from 'drizzle-orm';

import { events } from '../../database/schema/events';
import { assertNoFieldErrors } from '../../lib/api-error';
import { validateEventSchedule } from '../../shared/event-validation';
import type { AppContext } from '../app-context';
import { assertNotCancelled, assertNotEnded, type EventRecord } from '../events/event-records';
import { startAnnouncement } from '../notifications/event-announcements';
import { broadcastEventUpdate, notifyAttendees } from '../rsvps/event-updates';

export function publishEvent(context: AppContext, event: EventRecord): void {
  if (event.publicationState === 'published') return;
  assertNotCancelled(event);
  const now = context.clock.now();
  assertNoFieldErrors(validateEventSchedule(event, now));

  context.database
    .update(events)
    .set({ publicationState: 'published', publishedAt: now })
    .where(eq(events.id, event.id))
    .run();
  startAnnouncement(context, event.id);
}

export function cancelEvent(context: AppContext, event: EventRecord): void {
  if (event.publicationState === 'cancelled') return;
  assertNotEnded(context, event);

  context.database
    .update(events)
    .set({ publicationState: 'cancelled' })
    .where(eq(events.id, event.id))
    .run();
  notifyAttendees(context, event, 'eventCancelled');
  broadcastEventUpdate(context, event);
}
