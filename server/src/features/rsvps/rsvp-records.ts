import { and, count, eq, gt, inArray, sql } from 'drizzle-orm';

import { aggregateIds } from '../../database/aggregate-ids';
import { definePreparedQuery } from '../../database/prepared-query';
import { rsvps } from '../../database/schema/events';
import { formatTimestamp } from '../../lib/clock';
import { getEventStatus } from '../../shared/event-status';
import {
  ADMITTED_RSVP_STATES,
  type EventOccupancy,
  getRsvpState,
  type RsvpState,
  type StoredRsvpState,
} from '../../shared/rsvp-transitions';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';

export type RsvpRecord = typeof rsvps.$inferSelect;
export type RsvpView = {
  state: RsvpState;
  waitlistPos: number | null;
  doorRequestedAt?: string;
  isRemoved?: true;
};

const IS_FOR_EVENT = eq(rsvps.eventId, sql.placeholder('eventId'));
const IS_ADMITTED = and(IS_FOR_EVENT, inArray(rsvps.state, ADMITTED_RSVP_STATES));
const IS_WAITLISTED = and(IS_FOR_EVENT, eq(rsvps.state, 'waitlisted'));

const selectRsvp = definePreparedQuery((database) =>
  database
    .select()
    .from(rsvps)
    .where(and(IS_FOR_EVENT, eq(rsvps.userId, sql.placeholder('userId')))),
);

const selectAdmitted = definePreparedQuery((database) =>
  database.select().from(rsvps).where(IS_ADMITTED).orderBy(rsvps.userId),
);

const selectWaitlist = definePreparedQuery((database) =>
  database.select().from(rsvps).where(IS_WAITLISTED).orderBy(rsvps.waitlistPos),
);

// waitlistPos has no gaps, so its maximum is the count, which the index gives without a scan.
const WAITLIST_COUNT = sql<number>`(SELECT coalesce(max(${rsvps.waitlistPos}), 0) FROM ${rsvps} WHERE ${IS_WAITLISTED})`;

const selectCounts = definePreparedQuery((database) =>
  database
    .select({ confirmedCount: count(), waitlistCount: WAITLIST_COUNT })
    .from(rsvps)
    .where(IS_ADMITTED),
);

// selectCounts with the ids, for a view that lists many events and reads their attendees.
const selectAdmissions = definePreparedQuery((database) =>
  database
    .select({ admittedIds: aggregateIds(rsvps.userId), waitlistCount: WAITLIST_COUNT })
    .from(rsvps)
    .where(IS_ADMITTED),
);

const closeWaitlistGap = definePreparedQuery((database) =>
  database
    .update(rsvps)
    .set({ waitlistPos: sql`${rsvps.waitlistPos} - 1` })
    .where(and(IS_WAITLISTED, gt(rsvps.waitlistPos, sql.placeholder('waitlistPos')))),
);

const upsertRsvp = definePreparedQuery((database) =>
  database
    .insert(rsvps)
    .values({
      eventId: sql.placeholder('eventId'),
      userId: sql.placeholder('userId'),
      state: sql.placeholder('state'),
      waitlistPos: sql.placeholder('waitlistPos'),
      checkedInAt: sql.placeholder('checkedInAt'),
      updatedAt: sql.placeholder('updatedAt'),
    })
    .onConflictDoUpdate({
      target: [rsvps.userId, rsvps.eventId],
      set: {
        state: sql`excluded.state`,
        waitlistPos: sql`excluded.waitlist_pos`,
        checkedInAt: sql`excluded.checked_in_at`,
        updatedAt: sql`excluded.updated_at`,
      },
    }),
);

export function findRsvp(
  { database }: AppContext,
  eventId: string,
  userId: string,
): RsvpRecord | undefined {
  return selectRsvp(database).get({ eventId, userId });
}

export function createRsvpView(
  { clock }: AppContext,
  event: EventRecord,
  rsvp: RsvpRecord,
): RsvpView {
  const doorRequestedAt = rsvp.state === 'waitlisted' ? rsvp.doorRequestedAt : null;
  return {
    state: getRsvpState(rsvp.state, getEventStatus(event, clock.now())),
    waitlistPos: rsvp.waitlistPos,
    ...(doorRequestedAt !== null && { doorRequestedAt: formatTimestamp(doorRequestedAt) }),
    ...(rsvp.removedAt !== null && { isRemoved: true }),
  };
}

export function findRsvpView(
  context: AppContext,
  event: EventRecord,
  userId: string,
): RsvpView | undefined {
  const rsvp = findRsvp(context, event.id, userId);
  return rsvp && createRsvpView(context, event, rsvp);
}

export function listAdmittedRsvps({ database }: AppContext, eventId: string): RsvpRecord[] {
  return selectAdmitted(database).all({ eventId });
}

export function getAdmissions({ database }: AppContext, eventId: string) {
  return selectAdmissions(database).get({ eventId }) ?? { admittedIds: [], waitlistCount: 0 };
}

export function listWaitlistedRsvps({ database }: AppContext, eventId: string): RsvpRecord[] {
  return selectWaitlist(database).all({ eventId });
}

export function listActiveRsvps(context: AppContext, eventId: string): RsvpRecord[] {
  return [...listAdmittedRsvps(context, eventId), ...listWaitlistedRsvps(context, eventId)];
}

function countRsvps({ database }: AppContext, eventId: string) {
  return selectCounts(database).get({ eventId }) ?? { confirmedCount: 0, waitlistCount: 0 };
}

export function getOccupancy(context: AppContext, event: EventRecord): EventOccupancy {
  return { startsAt: event.startsAt, capacity: event.capacity, ...countRsvps(context, event.id) };
}

/** The only writer of an RSVP's state. It keeps waitlistPos at 1..n without gaps. */
export function setRsvpState(
  context: AppContext,
  eventId: string,
  userId: string,
  state: StoredRsvpState,
): void {
  const { database, clock } = context;
  const previousRsvp = findRsvp(context, eventId, userId);
  if (state === (previousRsvp?.state ?? 'cancelled')) return;

  const hasArrived = state === 'checkedIn' || state === 'departed';
  upsertRsvp(database).run({
    eventId,
    userId,
    state,
    waitlistPos: state === 'waitlisted' ? countRsvps(context, eventId).waitlistCount + 1 : null,
    checkedInAt: hasArrived ? (previousRsvp?.checkedInAt ?? clock.now()) : null,
    updatedAt: clock.now(),
  });
  if (previousRsvp?.state === 'waitlisted') {
    closeWaitlistGap(database).run({ eventId, waitlistPos: previousRsvp.waitlistPos });
  }
}
