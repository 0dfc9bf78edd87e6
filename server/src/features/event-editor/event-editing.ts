import findTimeZone from '@photostructure/tz-lookup';
import { eq } from 'drizzle-orm';

import { events } from '../../database/schema/events';
import { ApiError, assertNoFieldErrors } from '../../lib/api-error';
import { encodeGeohash } from '../../lib/geohash';
import type { Coordinates } from '../../shared/distance';
import { getEventStatus, isCheckInOpen } from '../../shared/event-status';
import { validateEventCapacity, validateEventSchedule } from '../../shared/event-validation';
import type { FieldErrors } from '../../shared/field-errors';
import type { AppContext } from '../app-context';
import { assertNotCancelled, assertNotEnded, type EventRecord } from '../events/event-records';
import { resetAttendance } from '../live-events/attendance';
import { deleteRounds, findCurrentRound } from '../live-events/round-records';
import { storeNeighborhoodLabel } from '../neighborhoods/neighborhood-labels';
import { assertHasProfile } from '../profiles/profile-records';
import { broadcastEventUpdate, notifyAttendees } from '../rsvps/event-updates';
import { promoteWaitlistedRsvps } from '../rsvps/rsvp-changes';
import { getOccupancy } from '../rsvps/rsvp-records';

/** A change to one of these fields sends eventChanged. */
const TIME_AND_VENUE_FIELDS = [
  'startsAt',
  'endsAt',
  'venueName',
  'venueAddress',
  'lat',
  'lng',
] as const;

export type EventInput = Pick<
  EventRecord,
  | (typeof TIME_AND_VENUE_FIELDS)[number]
  | 'title'
  | 'description'
  | 'capacity'
  | 'roundMinutes'
  | 'roundCount'
>;

export function locateVenue(venue: Coordinates): { geohash5: string; timeZone: string } {
  return { geohash5: encodeGeohash(venue, 5), timeZone: findTimeZone(venue.lat, venue.lng) };
}

export function createEvent(
  context: AppContext,
  input: EventInput & { id: string; hostId: string },
): EventRecord {
  const now = context.clock.now();
  assertHasProfile(context, input.hostId);
  assertNoFieldErrors(validateEventSchedule(input, now));

  const location = locateVenue(input);
  storeNeighborhoodLabel(context, location.geohash5);
  return context.database
    .insert(events)
    .values({ ...input, ...location, publicationState: 'draft', createdAt: now })
    .returning()
    .get();
}

function validateUpdate(
  context: AppContext,
  savedEvent: EventRecord,
  event: EventRecord,
): FieldErrors {
  const now = context.clock.now();
  const fieldErrors = {
    ...validateEventSchedule(event, now, savedEvent),
    ...validateEventCapacity(event.capacity, getOccupancy(context, savedEvent).confirmedCount),
  };
  if (getEventStatus(savedEvent, now) === 'live' && event.startsAt !== savedEvent.startsAt) {
    fieldErrors.startsAt = 'This event has started, so its start time can’t change.';
  }
  const currentRoundNumber = findCurrentRound(context, event.id)?.roundNumber ?? 0;
  if (event.roundCount < currentRoundNumber) {
    fieldErrors.roundCount = `Round ${currentRoundNumber} has already started.`;
  }
  return fieldErrors;
}

export function updateEvent(
  context: AppContext,
  savedEvent: EventRecord,
  changes: Partial<EventInput>,
): void {
  assertNotCancelled(savedEvent);
  assertNotEnded(context, savedEvent);
  const editedEvent = { ...savedEvent, ...changes };
  const location = locateVenue(editedEvent);
  const event = { ...editedEvent, ...location };
  assertNoFieldErrors(validateUpdate(context, savedEvent, event));

  storeNeighborhoodLabel(context, location.geohash5);
  context.database
    .update(events)
    .set({ ...changes, ...location })
    .where(eq(events.id, event.id))
    .run();
  if (event.publicationState === 'draft') return;

  // Postponing an event after check-in opened discards the check-ins and rounds made so far.
  if (!isCheckInOpen(event, context.clock.now())) {
    resetAttendance(context, event.id);
    deleteRounds(context, event.id);
  }
  if (TIME_AND_VENUE_FIELDS.some((field) => event[field] !== savedEvent[field])) {
    notifyAttendees(context, event, 'eventChanged');
  }
  promoteWaitlistedRsvps(context, event);
  broadcastEventUpdate(context, event);
}

export function deleteDraft({ database }: AppContext, event: EventRecord): void {
  if (event.publishedAt !== null) {
    throw new ApiError(
      409,
      'EVENT_PUBLISHED',
      'A published event can be cancelled, but not deleted.',
    );
  }
  database.delete(events).where(eq(events.id, event.id)).run();
}
