import { and, desc, eq, gt, lte, or, sql } from 'drizzle-orm';

import { events } from '../../database/schema/events';
import { getEventStatus } from '../../shared/event-status';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { getNotificationSettings } from '../notifications/notification-settings';
import { findProfileRecord } from '../profiles/profile-records';
import { getSearchStatus } from '../profiles/search-status';
import { loadBlockedIds } from '../relationships/relationships';
import { findRsvp } from '../rsvps/rsvp-records';

// A guest without a profile has no search area, so this radius applies around the last venue.
const GUEST_RADIUS_KM = 10;
const MAX_CANDIDATE_COUNT = 20;

/** False also after a cancelled RSVP, which shows that the user knows of the event. */
export function canSuggestEvent(context: AppContext, userId: string, event: EventRecord): boolean {
  const profile = findProfileRecord(context, userId);
  return (
    getEventStatus(event, context.clock.now()) === 'published' &&
    getNotificationSettings(context, userId).newEvent &&
    !(profile && getSearchStatus(profile) === 'found') &&
    event.hostId !== userId &&
    !loadBlockedIds(context, userId).has(event.hostId) &&
    !findRsvp(context, event.id, userId)
  );
}

/** Finds the next event by the host of attendedEvent, or else the next one nearby. */
export function findSuggestedEvent(
  context: AppContext,
  userId: string,
  attendedEvent: EventRecord,
): EventRecord | undefined {
  const { lat, lng, radiusKm } = findProfileRecord(context, userId)?.searchArea ?? {
    ...attendedEvent,
    radiusKm: GUEST_RADIUS_KM,
  };
  const hasSameHost = eq(events.hostId, attendedEvent.hostId);
  const isNearby = lte(sql`distance_km(${lat}, ${lng}, ${events.lat}, ${events.lng})`, radiusKm);
  return context.database
    .select()
    .from(events)
    .where(
      and(
        gt(events.endsAt, context.clock.now()),
        eq(events.publicationState, 'published'),
        or(hasSameHost, isNearby),
      ),
    )
    .orderBy(desc(hasSameHost), events.startsAt, events.id)
    .limit(MAX_CANDIDATE_COUNT)
    .all()
    .find((event) => canSuggestEvent(context, userId, event));
}
