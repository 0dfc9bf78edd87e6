import { eq } from 'drizzle-orm';

import { events } from '../../database/schema/events';
import { ApiError, assertNoFieldErrors } from '../../lib/api-error';
import { encodeGeohash } from '../../lib/geohash';
import { validatePublicTexts } from '../../lib/text-filter';
import { getTimeZone } from '../../lib/time-zones';
import type { Coordinates } from '../../shared/distance';
import { listTimeAndVenueChanges, type TimeAndVenueField } from '../../shared/event-changes';
import { getEventStatus } from '../../shared/event-status';
import { validateEventCapacity, validateEventSchedule } from '../../shared/event-validation';
import type { FieldErrors } from '../../shared/field-errors';
import type { AppContext } from '../app-context';
import { createPublicCode } from '../events/event-links';
import {
  assertNotCancelled,
  assertNotEnded,
  type EventRecord,
  findEvent,
} from '../events/event-records';
import { findCurrentRound } from '../live-events/round-records';
import { chooseNearbyLabel } from '../neighborhoods/nearby-labels';
import { storeNeighborhoodLabel } from '../neighborhoods/neighborhood-labels';
import { assertHasProfile } from '../profiles/profile-records';
import { broadcastEventUpdate, notifyAttendees } from '../rsvps/event-updates';
import { promoteWaitlistedRsvps } from '../rsvps/rsvp-changes';
import { getOccupancy } from '../rsvps/rsvp-records';
import { resetOutdatedCheckIns } from './event-postponement';
import { assertCanCreateDraft } from './hosting-limits';

export type EventInput = Pick<
  EventRecord,
  TimeAndVenueField | 'title' | 'description' | 'capacity' | 'roundMinutes' | 'roundCount'
> & { neighborhoodLabel?: string | null };

type DraftInput = EventInput & { id: string; hostId: string };

export function locateVenue(venue: Coordinates): { geohash5: string; timeZone: string } {
  return { geohash5: encodeGeohash(venue, 5), timeZone: getTimeZone(venue) };
}

/** Returns the host's event with input.id unchanged if there is one, so a retry creates nothing. */
export function createEvent(context: AppContext, input: DraftInput): EventRecord {
  const existingEvent = findEvent(context, input.id);
  if (existingEvent?.hostId === input.hostId) return existingEvent;
  if (existingEvent) {
    throw new ApiError(409, 'EVENT_ID_TAKEN', 'This event now has another host. Start a new one.');
  }

  assertHasProfile(context, input.hostId);
  assertNoFieldErrors({
    ...validatePublicTexts(input),
    ...validateEventSchedule(input, context.clock.now()),
  });
  assertCanCreateDraft(context, input);
  return insertDraft(context, input);
}

export function insertDraft(
  context: AppContext,
  { neighborhoodLabel: requestedLabel, ...input }: DraftInput,
): EventRecord {
  const chosenLabel = chooseNearbyLabel(context, input, { requestedLabel, hasMoved: true });
  const location = { ...locateVenue(input), chosenLabel };
  storeNeighborhoodLabel(context, location.geohash5);
  return context.database
    .insert(events)
    .values({
      ...input,
      ...location,
      publicCode: createPublicCode(),
      publicationState: 'draft',
      createdAt: context.clock.now(),
    })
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
    ...validatePublicTexts(event, savedEvent),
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
  {
    confirmsCheckInReset = false,
    neighborhoodLabel: requestedLabel,
    ...changes
  }: Partial<EventInput & { confirmsCheckInReset: boolean }>,
): void {
  assertNotCancelled(savedEvent);
  assertNotEnded(context, savedEvent);
  const editedEvent = { ...savedEvent, ...changes };
  const changedFields = listTimeAndVenueChanges(savedEvent, editedEvent);
  // The host entered the times in the stored timeZone, so it changes only with the coordinates.
  const isPinMoved = changedFields.includes('lat') || changedFields.includes('lng');
  const { geohash5, timeZone } = isPinMoved ? locateVenue(editedEvent) : savedEvent;
  const location = { geohash5, timeZone };
  const event = { ...editedEvent, ...location };
  assertNoFieldErrors(validateUpdate(context, savedEvent, event));

  storeNeighborhoodLabel(context, location.geohash5);
  const chosenLabel = chooseNearbyLabel(context, event, { requestedLabel, hasMoved: isPinMoved });
  context.database
    .update(events)
    .set({ ...changes, ...location, chosenLabel })
    .where(eq(events.id, event.id))
    .run();
  if (event.publicationState === 'draft') return;

  resetOutdatedCheckIns(context, event.id, {
    shiftMs: event.startsAt - savedEvent.startsAt,
    isConfirmed: confirmsCheckInReset,
  });
  if (changedFields.length > 0) notifyAttendees(context, event, 'eventChanged', changedFields);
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
