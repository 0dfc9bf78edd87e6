import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { updateRsvp } from './door-records';
import { sendHostUpdate } from './event-updates';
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
  updateRsvp(context, { eventId: event.id, userId }, { doorRequestedAt: context.clock.now() });
  sendHostUpdate(context, event);
}
