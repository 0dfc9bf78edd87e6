import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { definePreparedQuery } from '../../database/prepared-query';
import { events, rsvps } from '../../database/schema/events';
import { formatTimestamp } from '../../lib/clock';
import type { TimeAndVenueField } from '../../shared/event-changes';
import { ADMITTED_RSVP_STATES } from '../../shared/rsvp-transitions';
import type { AppContext } from '../app-context';
import { getNeighborhoodLabel } from '../neighborhoods/neighborhood-labels';
import { type EventRecord, findEvent } from './event-records';

export type EventSummary = {
  id: string;
  title: string;
  venueName: string;
  neighborhoodLabel: string;
  startsAt: string;
  timeZone: string;
};

/** The fields that an edit changed, and the current values that EventSummary lacks. */
export type EventChange = {
  changedFields: TimeAndVenueField[];
  endsAt: string;
  venueAddress: string;
};

const otherRsvps = alias(rsvps, 'other_rsvps');

const selectNextSharedEvent = definePreparedQuery((database) =>
  database
    .select({ event: events })
    .from(rsvps)
    .innerJoin(otherRsvps, eq(otherRsvps.eventId, rsvps.eventId))
    .innerJoin(events, eq(events.id, rsvps.eventId))
    .where(
      and(
        eq(rsvps.userId, sql.placeholder('userId')),
        eq(otherRsvps.userId, sql.placeholder('otherUserId')),
        inArray(rsvps.state, ADMITTED_RSVP_STATES),
        inArray(otherRsvps.state, ADMITTED_RSVP_STATES),
        eq(events.publicationState, 'published'),
        gt(events.endsAt, sql.placeholder('now')),
      ),
    )
    .orderBy(events.startsAt, events.id),
);

export function createEventSummary(context: AppContext, event: EventRecord): EventSummary {
  return {
    id: event.id,
    title: event.title,
    venueName: event.venueName,
    neighborhoodLabel: getNeighborhoodLabel(context, event.geohash5, event.chosenLabel),
    startsAt: formatTimestamp(event.startsAt),
    timeZone: event.timeZone,
  };
}

export function findEventSummary(context: AppContext, eventId: string): EventSummary | undefined {
  const event = findEvent(context, eventId);
  return event && createEventSummary(context, event);
}

export function findEventChange(
  context: AppContext,
  eventId: string,
  changedFields: TimeAndVenueField[],
): EventChange | undefined {
  const event = findEvent(context, eventId);
  return (
    event && {
      changedFields,
      endsAt: formatTimestamp(event.endsAt),
      venueAddress: event.venueAddress,
    }
  );
}

/** Finds the next event to which both users are admitted. */
export function findNextSharedEvent(
  context: AppContext,
  userId: string,
  otherUserId: string,
): EventSummary | undefined {
  const row = selectNextSharedEvent(context.database).get({
    userId,
    otherUserId,
    now: context.clock.now(),
  });
  return row && createEventSummary(context, row.event);
}
