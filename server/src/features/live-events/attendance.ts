import { eq } from 'drizzle-orm';

import { events } from '../../database/schema/events';
import { ApiError } from '../../lib/api-error';
import { type Attendance, getStateAfterAttendance, hasArrived } from '../../shared/attendance';
import { NUMBER_RANGES } from '../../shared/limits';
import type { AppContext } from '../app-context';
import type { EventRecord } from '../events/event-records';
import { setAttendanceState, wasAdmittedFromWaitlist } from '../rsvps/door-records';
import { sendEventUpdate } from '../rsvps/event-updates';
import { findRsvp, getOccupancy, listAdmittedRsvps, type RsvpRecord } from '../rsvps/rsvp-records';
import { resolveActionTime } from './action-time';
import { listRoundTables, listUserTables } from './round-records';

export type AdmissionOptions = { occurredAt?: number; confirmsCapacityIncrease?: boolean };

export function createAttendeeNotFoundError(): ApiError {
  return new ApiError(404, 'ATTENDEE_NOT_FOUND', 'This person is no longer on the list.');
}

/** At a full event, raises capacity by one if confirmsCapacityIncrease is true, or else throws. */
export function ensureRemainingCapacity(
  context: AppContext,
  event: EventRecord,
  confirmsCapacityIncrease = false,
): void {
  if (getOccupancy(context, event).confirmedCount < event.capacity) return;
  if (!confirmsCapacityIncrease || event.capacity >= NUMBER_RANGES.capacity.max) {
    throw new ApiError(409, 'EVENT_FULL', 'There’s no free seat.');
  }
  const capacity = event.capacity + 1;
  context.database.update(events).set({ capacity }).where(eq(events.id, event.id)).run();
}

/** A stored time in the future precedes a step of the clock, and orders nothing. */
function assertNotSuperseded({ clock }: AppContext, rsvp: RsvpRecord, actionTime: number): void {
  const changedAt = rsvp.attendanceChangedAt;
  if (changedAt !== null && actionTime < changedAt && changedAt <= clock.now()) {
    throw new ApiError(409, 'ATTENDANCE_SUPERSEDED', 'A later change from another phone stands.');
  }
}

export function setAttendance(
  context: AppContext,
  event: EventRecord,
  userId: string,
  attendance: Attendance,
  { occurredAt, confirmsCapacityIncrease }: AdmissionOptions = {},
): void {
  const actionTime = resolveActionTime(context, event, occurredAt);
  const rsvp = findRsvp(context, event.id, userId);
  if (!rsvp || rsvp.state === 'cancelled') throw createAttendeeNotFoundError();

  const lastTable = listUserTables(listRoundTables(context, event.id), userId).at(-1);
  const state = getStateAfterAttendance(
    {
      state: rsvp.state,
      hasHadTable: lastTable !== undefined,
      wasWaitlisted: wasAdmittedFromWaitlist(rsvp),
    },
    attendance,
  );
  if (state === rsvp.state) return;
  assertNotSuperseded(context, rsvp, actionTime);
  if (rsvp.state === 'waitlisted') {
    ensureRemainingCapacity(context, event, confirmsCapacityIncrease);
  }

  setAttendanceState(context, rsvp, state, actionTime);
  sendEventUpdate(context, event.id, [event.hostId, ...(lastTable?.userIds ?? [userId])]);
}

export function listArrivedRsvps(context: AppContext, eventId: string): RsvpRecord[] {
  return listAdmittedRsvps(context, eventId).filter((rsvp) => hasArrived(rsvp.state));
}

/** True for the host and for every attendee who checked in. */
export function hasAttended(context: AppContext, event: EventRecord, userId: string): boolean {
  return (
    event.hostId === userId || hasArrived(findRsvp(context, event.id, userId)?.state ?? 'cancelled')
  );
}
