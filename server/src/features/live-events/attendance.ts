import { ApiError } from '../../lib/api-error';
import { isCheckInOpen } from '../../shared/event-status';
import type { AppContext } from '../app-context';
import { assertNotCancelled, type EventRecord } from '../events/event-records';
import { sendEventUpdate } from '../rsvps/event-updates';
import { findRsvp, getOccupancy, listAdmittedRsvps, setRsvpState } from '../rsvps/rsvp-records';

export const ATTENDANCE_VALUES = ['absent', 'checkedIn', 'departed'] as const;
type Attendance = (typeof ATTENDANCE_VALUES)[number];

export function assertCheckInOpen({ clock }: AppContext, event: EventRecord): void {
  assertNotCancelled(event);
  if (event.publicationState === 'draft') {
    throw new ApiError(409, 'EVENT_NOT_PUBLISHED', 'Publish this event first.');
  }
  if (isCheckInOpen(event, clock.now())) return;
  const message =
    clock.now() < event.startsAt
      ? 'Check-in opens 30 minutes before the start.'
      : 'Attendance can only be corrected for 24 hours after the end.';
  throw new ApiError(409, 'CHECK_IN_CLOSED', message);
}

export function setAttendance(
  context: AppContext,
  event: EventRecord,
  userId: string,
  attendance: Attendance,
): void {
  assertCheckInOpen(context, event);
  const rsvp = findRsvp(context, event.id, userId);
  if (!rsvp || rsvp.state === 'cancelled') {
    throw new ApiError(404, 'ATTENDEE_NOT_FOUND', 'This person is no longer on the list.');
  }
  if (rsvp.state === 'waitlisted') {
    if (attendance === 'absent') return;
    if (getOccupancy(context, event).confirmedCount >= event.capacity) {
      throw new ApiError(
        409,
        'EVENT_FULL',
        'There’s no free seat. Raise the capacity to admit more people.',
      );
    }
  }
  setRsvpState(context, event.id, userId, attendance === 'absent' ? 'confirmed' : attendance);
  sendEventUpdate(context, event.id, [event.hostId, userId]);
}

/** Lists the attendees who checked in, including those who have departed. */
export function listArrivedUserIds(context: AppContext, eventId: string): string[] {
  return listAdmittedRsvps(context, eventId)
    .filter((rsvp) => rsvp.checkedInAt !== null)
    .map((rsvp) => rsvp.userId);
}

/** True for the host and for every attendee who checked in. */
export function hasAttended(context: AppContext, event: EventRecord, userId: string): boolean {
  return (
    event.hostId === userId || typeof findRsvp(context, event.id, userId)?.checkedInAt === 'number'
  );
}
