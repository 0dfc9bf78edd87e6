import { DAY_MS, HOUR_MS } from './durations';
import { MAX_EVENT_DURATION_HOURS, MAX_EVENT_LEAD_YEARS } from './event-limits';
import type { EventSchedule } from './event-status';
import type { FieldErrors } from './field-errors';

const MAX_LEAD_MS = Math.ceil(MAX_EVENT_LEAD_YEARS * 365.25) * DAY_MS;

/**
 * A time that equals its value in savedSchedule may lie in the past. It may also exceed the limits,
 * which release 1.0.0 did not apply.
 */
export function validateEventSchedule(
  schedule: EventSchedule,
  now: number,
  savedSchedule?: EventSchedule,
): FieldErrors {
  const fieldErrors: FieldErrors = {};
  const isStartChanged = schedule.startsAt !== savedSchedule?.startsAt;
  const isEndChanged = schedule.endsAt !== savedSchedule?.endsAt;
  const isEndLater = schedule.endsAt > (savedSchedule?.endsAt ?? -Infinity);
  const durationMs = schedule.endsAt - schedule.startsAt;
  if (isStartChanged && schedule.startsAt <= now) {
    fieldErrors.startsAt = 'Choose a start time in the future.';
  }
  if (isStartChanged && schedule.startsAt > now + MAX_LEAD_MS) {
    fieldErrors.startsAt = `Choose a start within the next ${MAX_EVENT_LEAD_YEARS} years.`;
  }
  const isTooLong = durationMs > MAX_EVENT_DURATION_HOURS * HOUR_MS;
  if (isTooLong && (isStartChanged || isEndLater) && !fieldErrors.startsAt) {
    fieldErrors.endsAt = `An event can last ${MAX_EVENT_DURATION_HOURS} hours at most.`;
  }
  if (isEndChanged && schedule.endsAt <= now) {
    fieldErrors.endsAt = 'Choose an end time in the future.';
  }
  if (durationMs <= 0) {
    fieldErrors.endsAt = 'The event has to end after it starts.';
  }
  return fieldErrors;
}

export function validateEventCapacity(capacity: number, confirmedCount: number): FieldErrors {
  return capacity < confirmedCount
    ? { capacity: `${confirmedCount} people already have a seat, so capacity can’t be lower.` }
    : {};
}
