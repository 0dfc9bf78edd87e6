import { ApiError } from '../../lib/api-error';
import type { AppContext } from '../app-context';
import { assertNotCancelled, type EventRecord } from '../events/event-records';
import { createMailedNotifications } from '../notifications/notification-delivery';
import { updateRsvp } from '../rsvps/door-records';
import { sendEventUpdate } from '../rsvps/event-updates';
import { releaseRsvp } from '../rsvps/rsvp-changes';
import { findRsvp } from '../rsvps/rsvp-records';
import { resolveTimeBeforeEnd } from './action-time';
import { createAttendeeNotFoundError } from './attendance';
import { listRoundTables, listUserTables } from './round-records';

/** Cancels the RSVP with a notification, and bars the user from the event. */
export function removeAttendee(
  context: AppContext,
  event: EventRecord,
  userId: string,
  occurredAt?: number,
): void {
  const rsvp = findRsvp(context, event.id, userId);
  if (!rsvp) throw createAttendeeNotFoundError();
  if (rsvp.removedAt !== null) return;
  assertNotCancelled(event);
  // After endsAt, only a removal that was queued before it is accepted.
  if (context.clock.now() >= event.endsAt) resolveTimeBeforeEnd(context, event, occurredAt);
  // The partners must still find this user in their met profiles, where they can report them.
  if (listUserTables(listRoundTables(context, event.id), userId).length > 0) {
    throw new ApiError(
      409,
      'ATTENDEE_HAS_HAD_TABLE',
      'They’ve already had a table. Choose Left early to stop seating them.',
    );
  }

  createMailedNotifications(context, [userId], 'rsvpRemoved', event);
  releaseRsvp(context, event, userId);
  updateRsvp(context, rsvp, { removedAt: context.clock.now() });
  sendEventUpdate(context, event.id, [userId]);
}
