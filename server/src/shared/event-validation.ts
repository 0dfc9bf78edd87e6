import type { EventSchedule } from './event-status';
import type { FieldErrors } from './field-errors';

/** A time that equals its value in savedSchedule may lie in the past. */
export function validateEventSchedule(
  schedule: EventSchedule,
  now: number,
  savedSchedule?: EventSchedule,
): FieldErrors {
  const fieldErrors: FieldErrors = {};
  if (schedule.startsAt <= now && schedule.startsAt !== savedSchedule?.startsAt) {
    fieldErrors.startsAt = 'Choose a start time in the future.';
  }
  if (schedule.endsAt <= now && schedule.endsAt !== savedSchedule?.endsAt) {
    fieldErrors.endsAt = 'Choose an end time in the future.';
  }
  if (schedule.endsAt <= schedule.startsAt) {
    fieldErrors.endsAt = 'The event has to end after it starts.';
  }
  return fieldErrors;
}

export function validateEventCapacity(capacity: number, confirmedCount: number): FieldErrors {
  return capacity < confirmedCount
    ? { capacity: `${confirmedCount} people already have a seat, so capacity can’t be lower.` }
    : {};
}
