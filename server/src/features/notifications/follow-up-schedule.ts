import { and, eq, isNotNull, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { events, rsvps } from '../../database/schema/events';
import { scheduledFollowUps } from '../../database/schema/follow-ups';
import { DAY_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';

const DEFAULT_LIFETIME_MS = 2 * DAY_MS;

export type ScheduledFollowUp = typeof scheduledFollowUps.$inferSelect;

const insertFollowUp = definePreparedQuery((database) =>
  database
    .insert(scheduledFollowUps)
    .values({
      userId: sql.placeholder('userId'),
      type: sql.placeholder('type'),
      refId: sql.placeholder('refId'),
      dueAt: sql.placeholder('dueAt'),
      expiresAt: sql.placeholder('expiresAt'),
    })
    .onConflictDoNothing(),
);

/** Records the cause of an optional mail. The follow-ups feature decides if and when it is sent. */
export function scheduleFollowUp(
  { database, clock }: AppContext,
  cause: Pick<ScheduledFollowUp, 'userId' | 'type' | 'refId'>,
  expiresAt = clock.now() + DEFAULT_LIFETIME_MS,
): void {
  insertFollowUp(database).run({ dueAt: clock.now(), expiresAt, ...cause });
}

/** Schedules a newEvent mail for everyone who has checked in to another event of the same host. */
export function scheduleNewEventFollowUps(context: AppContext, event: EventRecord): void {
  const formerAttendees = context.database
    .selectDistinct({ userId: rsvps.userId })
    .from(events)
    .innerJoin(rsvps, eq(rsvps.eventId, events.id))
    .where(and(eq(events.hostId, event.hostId), isNotNull(rsvps.checkedInAt)))
    .all();
  for (const { userId } of formerAttendees) {
    scheduleFollowUp(context, { userId, type: 'newEvent', refId: event.id });
  }
}
