import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { createMailedNotification } from '../notifications/notification-delivery';
import { listActiveRsvps, listWaitlistedRsvps } from './rsvp-records';

/** Notifies every admitted and waitlisted user. */
export function notifyAttendees(
  context: AppContext,
  event: EventRecord,
  type: 'eventChanged' | 'eventCancelled',
): void {
  for (const { userId } of listActiveRsvps(context, event.id)) {
    createMailedNotification(context, userId, type, event);
  }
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

export function sendWaitlistUpdate(context: AppContext, eventId: string): void {
  const waitlistedIds = listWaitlistedRsvps(context, eventId).map((rsvp) => rsvp.userId);
  sendEventUpdate(context, eventId, waitlistedIds);
}

export function broadcastEventUpdate(context: AppContext, event: EventRecord): void {
  const attendeeIds = listActiveRsvps(context, event.id).map((rsvp) => rsvp.userId);
  sendEventUpdate(context, event.id, [event.hostId, ...attendeeIds]);
}
