import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { hasProfile } from '../profiles/profile-records';
import { updateRsvp } from './door-records';
import { sendHostUpdate } from './event-updates';
import { scheduleRsvpMail } from './rsvp-mail-schedule';
import { findRsvp, setRsvpState } from './rsvp-records';

/** Asks the host for admission. A user who is already waitlisted keeps their waitlistPos. */
export function createDoorRequest(context: AppContext, event: EventRecord, userId: string): void {
  const rsvp = findRsvp(context, event.id, userId);
  const isNewRequest =
    !rsvp ||
    rsvp.state === 'cancelled' ||
    (rsvp.state === 'waitlisted' && rsvp.doorRequestedAt === null);
  if (!isNewRequest) return;

  setRsvpState(context, event.id, userId, 'waitlisted');
  const rsvpKey = { eventId: event.id, userId };
  updateRsvp(context, rsvpKey, { doorRequestedAt: context.clock.now() });
  // The mail is the only way back to the event for a user without the app.
  if (!hasProfile(context, userId)) scheduleRsvpMail(context, rsvpKey);
  sendHostUpdate(context, event);
}
