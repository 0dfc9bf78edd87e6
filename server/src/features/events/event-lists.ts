import { and, between, gt, isNotNull, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { events } from '../../database/schema/events';
import { mapPage, type Page, type PageRequest, selectPage } from '../../lib/pagination';
import { calculateDistanceKm, KM_PER_LATITUDE_DEGREE } from '../../shared/distance';
import type { AppContext } from '../app-context';
import type { Viewer } from '../profiles/viewer';
import { listHostedEvents, listJoinedEvents } from './event-records';
import { createEventView, type EventView } from './event-view';

const selectEventsInLatitudeBand = definePreparedQuery((database) =>
  database
    .select()
    .from(events)
    .where(
      and(
        gt(events.endsAt, sql.placeholder('now')),
        between(events.lat, sql.placeholder('minLat'), sql.placeholder('maxLat')),
        isNotNull(events.publishedAt),
      ),
    ),
);

/** Lists upcoming and live events within the viewer's radius, and cancelled ones until startsAt. */
export function listNearbyEvents(
  context: AppContext,
  viewer: Viewer,
  request: PageRequest,
): Page<EventView> {
  const { searchArea } = viewer;
  const now = context.clock.now();
  const radiusDegrees = searchArea.radiusKm / KM_PER_LATITUDE_DEGREE;
  const nearbyEvents = selectEventsInLatitudeBand(context.database)
    .all({ now, minLat: searchArea.lat - radiusDegrees, maxLat: searchArea.lat + radiusDegrees })
    .filter((event) => calculateDistanceKm(searchArea, event) <= searchArea.radiusKm)
    .filter((event) => event.publicationState === 'published' || event.startsAt > now);

  const page = selectPage(nearbyEvents, request, (event) => ({
    sortValue: event.startsAt,
    id: event.id,
  }));
  return mapPage(page, (event) => createEventView(context, viewer, event));
}

/** Lists joined and hosted events: future ones soonest first, then past ones latest first. */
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
    sortValue: event.endsAt > now ? event.startsAt : Number.MAX_SAFE_INTEGER - event.startsAt,
    id: event.id,
  }));
  return mapPage(page, (event) => createEventView(context, viewer, event));
}
