import type { Coordinates } from '@/server/src/shared/distance';
import { DAY_MS, HOUR_MS } from '@/server/src/shared/durations';
import { DEFAULT_ROUND_COUNT } from '@/server/src/shared/limits';
import type { Event, EventInput } from '@/types/api.generated';
import { type ClockSettings, formatDate, formatTime } from '@/utils/time/format-time';
import {
  parseUtcDateTime,
  shiftDateTime,
  toZonedDate,
  toZonedDateTime,
} from '@/utils/time/zoned-time';

export type VenuePoint = Coordinates & { neighborhoodLabel?: string };

/** The fields that a host edits, as the API has them. */
export type EventFields = Required<Omit<EventInput, 'id' | keyof VenuePoint>> & VenuePoint;

export type SavedEvent = Pick<Event, keyof EventFields | 'timeZone'>;

/** Until isPicked, the coordinates only center the map. */
export type VenuePin = VenuePoint & { timeZone: string; isPicked: boolean };

/** startsAt and endsAt are YYYY-MM-DDTHH:mm in pin.timeZone, or empty until they are chosen. */
export type EventFormValues = Omit<EventFields, keyof VenuePoint> & { pin: VenuePin };

const DEFAULT_CAPACITY = 24;
const DEFAULT_ROUND_MINUTES = 5;
const DEFAULT_DURATION_MS = 2 * HOUR_MS;
const SUGGESTED_START_TIME = '19:00';
const WEEK_MS = 7 * DAY_MS;

export function createEmptyEventValues(
  { lat, lng }: Coordinates,
  timeZone: string,
): EventFormValues {
  return {
    title: '',
    description: '',
    pin: { lat, lng, timeZone, isPicked: false },
    venueName: '',
    venueAddress: '',
    startsAt: '',
    endsAt: '',
    capacity: DEFAULT_CAPACITY,
    roundMinutes: DEFAULT_ROUND_MINUTES,
    roundCount: DEFAULT_ROUND_COUNT,
  };
}

export function toEventFormValues(event: SavedEvent): EventFormValues {
  const { lat, lng, neighborhoodLabel, timeZone } = event;
  return {
    title: event.title,
    description: event.description,
    pin: { lat, lng, neighborhoodLabel, timeZone, isPicked: true },
    venueName: event.venueName,
    venueAddress: event.venueAddress,
    startsAt: toZonedDateTime(event.startsAt, timeZone),
    endsAt: toZonedDateTime(event.endsAt, timeZone),
    capacity: event.capacity,
    roundMinutes: event.roundMinutes,
    roundCount: event.roundCount,
  };
}

/** Copies event to the first later week in which its weekday and local time are in the future. */
export function copyEventFormValues(event: SavedEvent, now: number): EventFormValues {
  const values = toEventFormValues(event);
  const elapsedMs =
    parseUtcDateTime(toZonedDateTime(now, event.timeZone)) - parseUtcDateTime(values.startsAt);
  const shiftMs = (Math.floor(Math.max(elapsedMs, 0) / WEEK_MS) + 1) * WEEK_MS;
  return {
    ...values,
    startsAt: shiftDateTime(values.startsAt, shiftMs),
    endsAt: shiftDateTime(values.endsAt, shiftMs),
  };
}

export function suggestStartsAt(now: number, timeZone: string): string {
  return `${toZonedDate(now + WEEK_MS, timeZone)}T${SUGGESTED_START_TIME}`;
}

/** Returns the end that keeps the duration of schedule when its start moves to nextStartsAt. */
export function suggestEndsAt(
  { startsAt, endsAt }: Pick<EventFormValues, 'startsAt' | 'endsAt'>,
  nextStartsAt: string,
): string {
  const hasDuration = startsAt !== '' && endsAt > startsAt;
  const durationMs = hasDuration
    ? parseUtcDateTime(endsAt) - parseUtcDateTime(startsAt)
    : DEFAULT_DURATION_MS;
  return shiftDateTime(nextStartsAt, durationMs);
}

/** "Jan 14, 7:00 PM", or undefined for an empty dateTime. */
export function formatFormDateTime(dateTime: string, clock: ClockSettings): string | undefined {
  if (dateTime === '') return undefined;
  const timestamp = parseUtcDateTime(dateTime);
  return `${formatDate(timestamp, 'UTC', 'day')}, ${formatTime(timestamp, { ...clock, timeZone: 'UTC' })}`;
}
