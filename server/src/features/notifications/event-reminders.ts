import { and, eq, gt, isNull, lte } from 'drizzle-orm';

import { events, rsvps, sentReminders } from '../../database/schema/events';
import { REMINDER_LEAD_MS } from '../../shared/event-status';
import type { AppContext } from '../app-context';
import { scheduleFollowUp } from './follow-up-schedule';
import { createEventNotification } from './notification-delivery';

const BATCH_SIZE = 200;

type Reminder = typeof sentReminders.$inferSelect;

function listDueReminders({ database, clock }: AppContext): Reminder[] {
  const now = clock.now();
  // CROSS JOIN makes events the outer loop. SQLite would otherwise scan every RSVP.
  return database
    .select({ userId: rsvps.userId, eventId: events.id, startsAt: events.startsAt })
    .from(events)
    .crossJoin(rsvps)
    .leftJoin(
      sentReminders,
      and(
        eq(sentReminders.userId, rsvps.userId),
        eq(sentReminders.eventId, events.id),
        eq(sentReminders.startsAt, events.startsAt),
      ),
    )
    .where(
      and(
        eq(rsvps.eventId, events.id),
        eq(rsvps.state, 'confirmed'),
        eq(events.publicationState, 'published'),
        // The endsAt condition lets the events_ends index skip past events.
        gt(events.endsAt, now),
        gt(events.startsAt, now),
        lte(events.startsAt, now + REMINDER_LEAD_MS),
        isNull(sentReminders.userId),
      ),
    )
    .limit(BATCH_SIZE)
    .all();
}

/** Returns the number of due reminders. One that fails is recorded too, so it fills no later batch. */
export function sendReminderBatch(context: AppContext): number {
  const reminders = listDueReminders(context);
  for (const reminder of reminders) {
    const { userId, eventId } = reminder;
    context.database.insert(sentReminders).values(reminder).run();
    context.transactions.runIsolated(() => {
      createEventNotification(context, userId, 'eventReminder', eventId);
      scheduleFollowUp(context, { userId, type: 'reminder', refId: eventId });
    });
  }
  return reminders.length;
}
