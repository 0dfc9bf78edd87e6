import type { RsvpState, StoredRsvpState } from './rsvp-transitions';

export const ATTENDANCE_VALUES = ['absent', 'checkedIn', 'departed'] as const;
export type Attendance = (typeof ATTENDANCE_VALUES)[number];

export const WALK_IN_RETENTION_DAYS = 7;

type AttendeeState = { state: RsvpState; hasHadTable: boolean; wasWaitlisted: boolean };

/** An attendee who has departed still counts as having come. */
export function hasArrived(state: RsvpState): boolean {
  return state === 'checkedIn' || state === 'departed';
}

/** 'absent' undoes a check-in or an admission, unless the attendee has had a table since. */
export function getStateAfterAttendance(
  { state, hasHadTable, wasWaitlisted }: AttendeeState,
  attendance: Attendance,
): StoredRsvpState {
  if (attendance !== 'absent') return attendance;
  if (hasHadTable && hasArrived(state)) return 'departed';
  return wasWaitlisted || state === 'waitlisted' ? 'waitlisted' : 'confirmed';
}

/** The prefix keeps an id that the host's phone chose apart from the id of every account. */
export function getWalkInUserId(walkInId: string): string {
  return `walk-in-${walkInId}`;
}
