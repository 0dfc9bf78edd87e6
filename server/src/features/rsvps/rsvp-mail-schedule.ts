import { and, eq, lte, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { events, rsvps } from '../../database/schema/events';
import { DAY_MS, MINUTE_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';
import type { RsvpKey } from '../events/event-links';
import { updateRsvp } from './door-records';
import type { RsvpRecord } from './rsvp-records';

const UNDELAYED_MAIL_COUNT = 4;
const FIRST_MAIL_DELAY_MS = 15 * MINUTE_MS;
const MAX_MAIL_DELAY_MS = DAY_MS;

const updateMailDueAt = definePreparedQuery((database) =>
  database
    .update(rsvps)
    .set({ mailDueAt: sql`coalesce(${rsvps.earliestMailAt}, ${sql.placeholder('now')})` })
    .where(
      and(
        eq(rsvps.eventId, sql.placeholder('eventId')),
        eq(rsvps.userId, sql.placeholder('userId')),
      ),
    ),
);

/** A job mails the state that the RSVP has by then, so one mail can cover several changes. */
export function scheduleRsvpMail({ database, clock }: AppContext, rsvpKey: RsvpKey): void {
  updateMailDueAt(database).run({ now: clock.now(), ...rsvpKey });
}

export function listRsvpsWithDueMail({ database, clock }: AppContext, limit: number) {
  return database
    .select({ rsvp: rsvps, event: events })
    .from(rsvps)
    .innerJoin(events, eq(events.id, rsvps.eventId))
    .where(lte(rsvps.mailDueAt, clock.now()))
    .orderBy(rsvps.mailDueAt)
    .limit(limit)
    .all();
}

/** After UNDELAYED_MAIL_COUNT mails, the minimum interval to the next one doubles each time. */
export function recordRsvpMail(context: AppContext, rsvp: RsvpRecord): void {
  const mailCount = rsvp.mailCount + 1;
  const excessCount = mailCount - UNDELAYED_MAIL_COUNT;
  const delayMs = Math.min(FIRST_MAIL_DELAY_MS * 2 ** excessCount, MAX_MAIL_DELAY_MS);
  updateRsvp(context, rsvp, {
    mailCount,
    mailDueAt: null,
    earliestMailAt: excessCount < 0 ? null : context.clock.now() + delayMs,
    hasStaleCalendarEntry: false,
  });
}
