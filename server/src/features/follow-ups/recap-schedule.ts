import { and, between, eq } from 'drizzle-orm';

import { events } from '../../database/schema/events';
import { sentRecaps } from '../../database/schema/follow-ups';
import { DAY_MS, HOUR_MS } from '../../shared/durations';
import { CHECK_IN_LEAD_MS } from '../../shared/event-status';
import type { AppContext } from '../app-context';
import { type EventRecord, listJoinedEvents } from '../events/event-records';
import { hasAttended, listArrivedRsvps } from '../live-events/attendance';
import { scheduleFollowUp } from '../notifications/follow-up-schedule';
import { getRecapTime } from './recap-time';

const RECAP_LIFETIME_MS = 12 * HOUR_MS;
// Exceeds the time from any endsAt to the expiry of its recap.
const LOOKBACK_MS = 2 * DAY_MS;

export function listRecentlyEndedEvents({ database, clock }: AppContext): EventRecord[] {
  const now = clock.now();
  return database
    .select()
    .from(events)
    .where(
      and(between(events.endsAt, now - LOOKBACK_MS, now), eq(events.publicationState, 'published')),
    )
    .all();
}

/** Runs until the recap expires, because a host's phone can report a check-in on the next day. */
export function scheduleDueRecaps(context: AppContext, event: EventRecord): void {
  const now = context.clock.now();
  const recapTime = getRecapTime(event);
  const expiresAt = recapTime + RECAP_LIFETIME_MS;
  if (now < recapTime || now >= expiresAt) return;

  const rows = listArrivedRsvps(context, event.id).map(({ userId }) => ({
    userId,
    eventId: event.id,
  }));
  if (rows.length === 0) return;
  const insert = context.database.insert(sentRecaps).values(rows).onConflictDoNothing();
  for (const { userId } of insert.returning().all()) {
    scheduleFollowUp(context, { userId, type: 'recap', refId: event.id }, expiresAt);
  }
}

/** Finds the event that userId has checked in to and whose recap is not due yet. */
export function findEventAwaitingRecap(
  context: AppContext,
  userId: string,
): EventRecord | undefined {
  const now = context.clock.now();
  return listJoinedEvents(context, userId).find(
    (event) =>
      event.publicationState === 'published' &&
      event.startsAt - CHECK_IN_LEAD_MS <= now &&
      event.endsAt > now - LOOKBACK_MS &&
      hasAttended(context, event, userId) &&
      getRecapTime(event) > now,
  );
}
