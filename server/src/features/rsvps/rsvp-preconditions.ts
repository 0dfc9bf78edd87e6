import { ApiError } from '../../lib/api-error';
import {
  formatChangedFields,
  listTimeAndVenueChanges,
  type TimeAndVenueField,
} from '../../shared/event-changes';
import { MAX_FUTURE_RSVP_COUNT } from '../../shared/event-limits';
import { getEventStatus } from '../../shared/event-status';
import { findUser } from '../accounts/users';
import type { AppContext } from '../app-context';
import { assertNotCancelled, type EventRecord, listJoinedEvents } from '../events/event-records';
import { findRsvp } from './rsvp-records';

export type TimeAndVenue = Pick<EventRecord, TimeAndVenueField>;

export function assertRsvpsOpen({ clock }: AppContext, event: EventRecord): void {
  assertNotCancelled(event);
  if (clock.now() >= event.startsAt) {
    throw new ApiError(409, 'RSVP_CLOSED', 'RSVPs closed when this event started.');
  }
}

export function assertNotRemoved(context: AppContext, event: EventRecord, userId: string): void {
  if (typeof findRsvp(context, event.id, userId)?.removedAt === 'number') {
    const message = 'The host removed your RSVP, so you can’t join this event.';
    throw new ApiError(409, 'RSVP_REMOVED', message);
  }
}

/** Covers the seconds between a revocation and the job that cancels the host's events. */
export function assertEventHasHost(context: AppContext, event: EventRecord): void {
  if (!findUser(context, event.hostId)?.isHost) {
    throw new ApiError(409, 'RSVP_CLOSED', 'This event no longer has a host, so RSVPs are closed.');
  }
}

export function assertTimeAndVenueUnchanged(event: EventRecord, expected: TimeAndVenue): void {
  const changedFields = listTimeAndVenueChanges(expected, event);
  if (changedFields.length > 0) {
    throw new ApiError(
      409,
      'EVENT_CHANGED',
      `The host changed the ${formatChangedFields(changedFields)}. Check the new details, then RSVP again.`,
    );
  }
}

export function isBelowRsvpLimit(context: AppContext, userId: string): boolean {
  const now = context.clock.now();
  const futureEvents = listJoinedEvents(context, userId).filter(
    (event) => getEventStatus(event, now) === 'published',
  );
  return futureEvents.length < MAX_FUTURE_RSVP_COUNT;
}

export function assertBelowRsvpLimit(context: AppContext, userId: string): void {
  if (!isBelowRsvpLimit(context, userId)) {
    throw new ApiError(
      409,
      'RSVP_LIMIT_REACHED',
      `You can have ${MAX_FUTURE_RSVP_COUNT} upcoming RSVPs, waitlists included. Cancel one in My events first.`,
    );
  }
}
