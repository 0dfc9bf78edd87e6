import { SECOND_MS } from '../../shared/durations';
import type { TimeAndVenueField } from '../../shared/event-changes';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { createMailedNotifications } from '../notifications/notification-delivery';
import { listActiveRsvps, listWaitlistedRsvps } from './rsvp-records';

// Each eventUpdated costs its recipient several requests, so these bound what other users can cause.
const HOST_UPDATE_INTERVAL_MS = 3 * SECOND_MS;
const AVAILABILITY_UPDATE_INTERVAL_MS = 30 * SECOND_MS;

/** Notifies every admitted and waitlisted user. */
export function notifyAttendees(
  context: AppContext,
  event: EventRecord,
  type: 'eventChanged' | 'eventCancelled',
  changedFields?: TimeAndVenueField[],
): void {
  const attendeeIds = listActiveRsvps(context, event.id).map((rsvp) => rsvp.userId);
  createMailedNotifications(context, attendeeIds, type, event, changedFields);
}

/** Tells the open apps of userIds to refetch the event, its attendees and its round. */
export function sendEventUpdate(
  { transactions, sockets }: AppContext,
  eventId: string,
  userIds: string[],
): void {
  transactions.runAfterCommit(() => {
    for (const userId of userIds) sockets.sendToUser(userId, { type: 'eventUpdated', eventId });
  });
}

function sendCoalescedUpdate(
  { transactions, sockets }: AppContext,
  eventId: string,
  userIds: string[],
  intervalMs: number,
): void {
  transactions.runAfterCommit(() => {
    for (const userId of userIds) {
      sockets.sendCoalesced(userId, { type: 'eventUpdated', eventId }, intervalMs);
    }
  });
}

/** Tells the host that an RSVP was created or cancelled. */
export function sendHostUpdate(context: AppContext, event: EventRecord): void {
  sendCoalescedUpdate(context, event.id, [event.hostId], HOST_UPDATE_INTERVAL_MS);
}

/** Tells the waitlist that the remaining capacity left or reached zero. */
export function sendAvailabilityUpdate(context: AppContext, eventId: string): void {
  const waitlistedIds = listWaitlistedRsvps(context, eventId).map((rsvp) => rsvp.userId);
  sendCoalescedUpdate(context, eventId, waitlistedIds, AVAILABILITY_UPDATE_INTERVAL_MS);
}

/** Sends each user from minWaitlistPos on their own waitlistPos, so that no app has to refetch. */
export function sendWaitlistPositions(
  context: AppContext,
  eventId: string,
  minWaitlistPos: number,
): void {
  const waitlist = listWaitlistedRsvps(context, eventId);
  context.transactions.runAfterCommit(() => {
    for (const [index, { userId }] of waitlist.slice(minWaitlistPos - 1).entries()) {
      context.sockets.sendToUser(userId, {
        type: 'waitlistMoved',
        eventId,
        waitlistPos: minWaitlistPos + index,
        waitlistCount: waitlist.length,
      });
    }
  });
}

export function broadcastEventUpdate(context: AppContext, event: EventRecord): void {
  const attendeeIds = listActiveRsvps(context, event.id).map((rsvp) => rsvp.userId);
  sendEventUpdate(context, event.id, [event.hostId, ...attendeeIds]);
}
