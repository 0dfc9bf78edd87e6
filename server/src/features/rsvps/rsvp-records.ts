import { and, count, eq, gt, inArray, max, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { rsvps } from '../../database/schema/events';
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
export type RsvpView = { state: RsvpState; waitlistPos: number | null };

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

const selectAdmittedUserIds = definePreparedQuery((database) =>
  database.select({ userId: rsvps.userId }).from(rsvps).where(IS_ADMITTED).orderBy(rsvps.userId),
);

const selectWaitlist = definePreparedQuery((database) =>
  database.select().from(rsvps).where(IS_WAITLISTED).orderBy(rsvps.waitlistPos),
);

const selectConfirmedCount = definePreparedQuery((database) =>
  database.select({ value: count() }).from(rsvps).where(IS_ADMITTED),
);

const selectLastWaitlistPos = definePreparedQuery((database) =>
  database
    .select({ value: max(rsvps.waitlistPos) })
    .from(rsvps)
    .where(IS_WAITLISTED),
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
  return {
    state: getRsvpState(rsvp.state, getEventStatus(event, clock.now())),
    waitlistPos: rsvp.waitlistPos,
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

export function listAdmittedUserIds({ database }: AppContext, eventId: string): string[] {
  return selectAdmittedUserIds(database)
    .all({ eventId })
    .map((rsvp) => rsvp.userId);
}

export function listWaitlistedRsvps({ database }: AppContext, eventId: string): RsvpRecord[] {
  return selectWaitlist(database).all({ eventId });
}

export function listActiveRsvps(context: AppContext, eventId: string): RsvpRecord[] {
  return [...listAdmittedRsvps(context, eventId), ...listWaitlistedRsvps(context, eventId)];
}

function countWaitlisted({ database }: AppContext, eventId: string): number {
  return selectLastWaitlistPos(database).get({ eventId })?.value ?? 0;
}

export function getOccupancy(context: AppContext, event: EventRecord): EventOccupancy {
  return {
    startsAt: event.startsAt,
    capacity: event.capacity,
    confirmedCount: selectConfirmedCount(context.database).get({ eventId: event.id })?.value ?? 0,
    waitlistCount: countWaitlisted(context, event.id),
  };
}

/** The only writer of RSVP rows. It keeps waitlistPos at 1..n without gaps. */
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
    waitlistPos: state === 'waitlisted' ? countWaitlisted(context, eventId) + 1 : null,
    checkedInAt: hasArrived ? (previousRsvp?.checkedInAt ?? clock.now()) : null,
    updatedAt: clock.now(),
  });
  if (previousRsvp?.state === 'waitlisted') {
    closeWaitlistGap(database).run({ eventId, waitlistPos: previousRsvp.waitlistPos });
  }
}
