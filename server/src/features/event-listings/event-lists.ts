import { and, eq, gt, isNotNull, lte, or, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { eventTakedowns } from '../../database/schema/event-takedowns';
import { events } from '../../database/schema/events';
import { mapPage, type Page, type PageRequest, selectPage } from '../../lib/pagination';
import { REMINDER_LEAD_MS } from '../../shared/event-status';
import type { AppContext } from '../app-context';
import { type EventRecord, listHostedEvents, listJoinedEvents } from '../events/event-records';
import type { Viewer } from '../profiles/viewer';
import { createEventView, type EventView } from './event-view';

// Exceeds every timestamp, so adding a multiple of it sorts one group after another.
const SORT_GROUP_SPAN = 1e15;

const selectNearbyEvents = definePreparedQuery((database) => {
  const now = sql.placeholder('now');
  const origin = sql`${sql.placeholder('lat')}, ${sql.placeholder('lng')}`;
  const cursor = sql`${sql.placeholder('afterStartsAt')}, ${sql.placeholder('afterId')}`;
  return database
    .select()
    .from(events)
    .where(
      and(
        gt(events.endsAt, now),
        isNotNull(events.publishedAt),
        sql`${events.id} NOT IN (SELECT ${eventTakedowns.eventId} FROM ${eventTakedowns})`,
        or(eq(events.publicationState, 'published'), gt(events.startsAt, now)),
        sql`(${events.startsAt}, ${events.id}) > (${cursor})`,
        lte(sql`distance_km(${origin}, ${events.lat}, ${events.lng})`, sql.placeholder('radiusKm')),
      ),
    )
    .orderBy(events.startsAt, events.id)
    .limit(sql.placeholder('rowCount'));
});

/** Lists upcoming and live events within the viewer's radius, and cancelled ones until startsAt. */
export function listNearbyEvents(
  context: AppContext,
  viewer: Viewer,
  request: PageRequest,
): Page<EventView> {
  const nearbyEvents = selectNearbyEvents(context.database).all({
    now: context.clock.now(),
    afterStartsAt: request.cursor?.sortValue ?? Number.MIN_SAFE_INTEGER,
    afterId: request.cursor?.id ?? '',
    rowCount: request.limit + 1,
    ...viewer.searchArea,
  });
  const page = selectPage(nearbyEvents, request, (event) => ({
    sortValue: event.startsAt,
    id: event.id,
  }));
  return mapPage(page, (event) => createEventView(context, viewer, event));
}

/**
 * The app schedules reminders and finds a live event from the first page, so joined and imminent
 * events come first. Drafts follow, then later hosted events, then past events, latest first.
 */
function getOwnEventSortValue(event: EventRecord, viewerId: string, now: number): number {
  if (event.publicationState === 'draft') return SORT_GROUP_SPAN + event.startsAt;
  if (event.endsAt <= now) return Number.MAX_SAFE_INTEGER - event.startsAt;
  const isLaterHostedEvent = event.hostId === viewerId && event.startsAt > now + REMINDER_LEAD_MS;
  return isLaterHostedEvent ? 2 * SORT_GROUP_SPAN + event.startsAt : event.startsAt;
}

/** Lists joined and hosted events. */
export function listOwnEvents(
  context: AppContext,
  viewer: Viewer,
  request: PageRequest,
): Page<EventView> {
  const now = context.clock.now();
  const ownEvents = [
    ...listJoinedEvents(context, viewer.userId),
    ...listHostedEvents(context, viewer.userId),
  ];
  const page = selectPage(ownEvents, request, (event) => ({
    sortValue: getOwnEventSortValue(event, viewer.userId, now),
    id: event.id,
  }));
  return mapPage(page, (event) => createEventView(context, viewer, event));
}
