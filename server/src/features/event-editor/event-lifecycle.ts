import { and, eq, getTableColumns, gt } from 'drizzle-orm';

import { users } from '../../database/schema/accounts';
import { events } from '../../database/schema/events';
import { assertNoFieldErrors } from '../../lib/api-error';
import { validatePublicTexts } from '../../lib/text-filter';
import { validateEventSchedule } from '../../shared/event-validation';
import type { AppContext } from '../app-context';
import { assertNotCancelled, assertNotEnded, type EventRecord } from '../events/event-records';
import { startAnnouncement } from '../notifications/event-announcements';
import { scheduleNewEventFollowUps } from '../notifications/follow-up-schedule';
import { broadcastEventUpdate, notifyAttendees } from '../rsvps/event-updates';
import { assertCanPublish } from './hosting-limits';

export function publishEvent(context: AppContext, event: EventRecord): void {
  if (event.publicationState === 'published') return;
  assertNotCancelled(event);
  assertNoFieldErrors({
    ...validatePublicTexts(event),
    ...validateEventSchedule(event, context.clock.now()),
  });
  assertCanPublish(context, event);
  storePublication(context, event);
}

export function storePublication(context: AppContext, event: EventRecord): void {
  context.database
    .update(events)
    .set({
      publicationState: 'published',
      publishedAt: context.clock.now(),
      isHostNamePublic: true,
    })
    .where(eq(events.id, event.id))
    .run();
  startAnnouncement(context, event.id);
  scheduleNewEventFollowUps(context, event);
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

/** Lists the published and live events whose host no longer has the host role. */
export function listEventsOfRevokedHosts({ database, clock }: AppContext): EventRecord[] {
  // CROSS JOIN makes events the outer loop, so that the events_ends index skips past events.
  return database
    .select(getTableColumns(events))
    .from(events)
    .crossJoin(users)
    .where(
      and(
        gt(events.endsAt, clock.now()),
        eq(events.publicationState, 'published'),
        eq(users.id, events.hostId),
        eq(users.isHost, false),
      ),
    )
    .all();
}
