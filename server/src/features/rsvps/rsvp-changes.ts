import { and, eq, inArray, isNull, sql } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/prepared-query';
import { users } from '../../database/schema/accounts';
import { rsvps } from '../../database/schema/events';
import { ApiError } from '../../lib/api-error';
import { getEventStatus } from '../../shared/event-status';
import { countDuePromotions, getStateAfterRsvp } from '../../shared/rsvp-transitions';
import { IS_BANNED_USER } from '../accounts/users';
import type { AppContext } from '../app-context';
import { type EventRecord, isEventActive, listJoinedEvents } from '../events/event-records';
import { createMailedNotifications } from '../notifications/notification-delivery';
import { updateRsvp } from './door-records';
import { createDoorRequest } from './door-requests';
import { sendAvailabilityUpdate, sendHostUpdate, sendWaitlistPositions } from './event-updates';
import { scheduleRsvpMail } from './rsvp-mail-schedule';
import {
  assertBelowRsvpLimit,
  assertEventHasHost,
  assertNotRemoved,
  assertRsvpsOpen,
  assertTimeAndVenueUnchanged,
  type TimeAndVenue,
} from './rsvp-preconditions';
import { findRsvp, getOccupancy, listWaitlistedRsvps, setRsvpState } from './rsvp-records';

const selectNewlyBannedAttendees = definePreparedQuery((database) => {
  const newlyBannedIds = database
    .select({ id: users.id })
    .from(users)
    .where(and(IS_BANNED_USER, isNull(users.bannedAt)));
  return database
    .select({ userId: rsvps.userId })
    .from(rsvps)
    .where(
      and(inArray(rsvps.userId, newlyBannedIds), eq(rsvps.eventId, sql.placeholder('eventId'))),
    );
});

function listBannedAttendees({ database }: AppContext, eventId: string): { userId: string }[] {
  return selectNewlyBannedAttendees(database).all({ eventId });
}

/** Cancels the RSVPs of banned users, then fills the remaining capacity from the waitlist. */
export function promoteWaitlistedRsvps(context: AppContext, event: EventRecord): void {
  for (const { userId } of listBannedAttendees(context, event.id)) {
    setRsvpState(context, event.id, userId, 'cancelled');
  }

  const promotionCount = countDuePromotions(getOccupancy(context, event), context.clock.now());
  if (promotionCount <= 0) return;
  const promotedIds = listWaitlistedRsvps(context, event.id)
    .slice(0, promotionCount)
    .map((rsvp) => rsvp.userId);
  for (const userId of promotedIds) setRsvpState(context, event.id, userId, 'confirmed');
  createMailedNotifications(context, promotedIds, 'promoted', event);
}

/** expectedTimeAndVenue is what the user saw. Release 1.0.0 does not send it. */
export function createRsvp(
  context: AppContext,
  event: EventRecord,
  userId: string,
  expectedTimeAndVenue: TimeAndVenue = event,
): void {
  if (event.hostId === userId) {
    throw new ApiError(
      409,
      'HOST_CANNOT_RSVP',
      'You’re hosting this event, so you don’t need a seat.',
    );
  }
  assertNotRemoved(context, event, userId);
  const isLive = getEventStatus(event, context.clock.now()) === 'live';
  if (!isLive) assertRsvpsOpen(context, event);
  assertEventHasHost(context, event);
  if (isLive) return createDoorRequest(context, event, userId);

  for (const attendee of listBannedAttendees(context, event.id)) {
    releaseRsvp(context, event, attendee.userId);
  }

  const occupancy = getOccupancy(context, event);
  const currentState = findRsvp(context, event.id, userId)?.state ?? 'cancelled';
  const nextState = getStateAfterRsvp(currentState, occupancy, context.clock.now());
  if (nextState === currentState) return;
  assertTimeAndVenueUnchanged(event, expectedTimeAndVenue);
  if (currentState === 'cancelled') assertBelowRsvpLimit(context, userId);
  setRsvpState(context, event.id, userId, nextState);
  scheduleRsvpMail(context, { eventId: event.id, userId });
  sendHostUpdate(context, event);
  if (nextState === 'confirmed' && occupancy.confirmedCount + 1 === event.capacity) {
    sendAvailabilityUpdate(context, event.id);
  }
}

/** Cancels the RSVP even after startsAt, and promotes from the waitlist. */
export function releaseRsvp(context: AppContext, event: EventRecord, userId: string): void {
  const waitlistPos = findRsvp(context, event.id, userId)?.waitlistPos;
  const previousOccupancy = getOccupancy(context, event);
  setRsvpState(context, event.id, userId, 'cancelled');
  promoteWaitlistedRsvps(context, event);

  const { confirmedCount, waitlistCount } = getOccupancy(context, event);
  sendHostUpdate(context, event);
  if (waitlistCount < previousOccupancy.waitlistCount) {
    sendWaitlistPositions(context, event.id, waitlistPos ?? 1);
  }
  if (previousOccupancy.confirmedCount === event.capacity && confirmedCount < event.capacity) {
    sendAvailabilityUpdate(context, event.id);
  }
}

/**
 * Cancels the user's RSVPs to active events. The user also leaves the waitlists of ended and
 * cancelled events, where purging the row would leave a gap in waitlistPos.
 */
export function releaseUserRsvps(context: AppContext, userId: string): void {
  for (const event of listJoinedEvents(context, userId)) {
    if (isEventActive(context, event)) {
      releaseRsvp(context, event, userId);
    } else if (findRsvp(context, event.id, userId)?.state === 'waitlisted') {
      setRsvpState(context, event.id, userId, 'cancelled');
    }
  }
}

export function cancelRsvp(context: AppContext, event: EventRecord, userId: string): void {
  const currentState = findRsvp(context, event.id, userId)?.state ?? 'cancelled';
  if (currentState === 'cancelled') return;
  const isDoorWithdrawal =
    currentState === 'waitlisted' && getEventStatus(event, context.clock.now()) === 'live';
  if (!isDoorWithdrawal) assertRsvpsOpen(context, event);
  releaseRsvp(context, event, userId);
  if (currentState === 'waitlisted') return;

  const rsvpKey = { eventId: event.id, userId };
  updateRsvp(context, rsvpKey, { hasStaleCalendarEntry: true });
  scheduleRsvpMail(context, rsvpKey);
}
