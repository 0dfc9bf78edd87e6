// A date-time is a YYYY-MM-DDTHH:mm string: the local time in a zone that the string does not name.
// Offsets are derived from formatted fields, because Hermes lacks Intl's longOffset zone name.

import { DAY_MS } from '@/server/src/shared/durations';
import { getDateTimeFormat } from '@/utils/text/intl-formats';

const DATE_TIME_LENGTH = 'YYYY-MM-DDTHH:mm'.length;
const DATE_LENGTH = 'YYYY-MM-DD'.length;

export function parseUtcDateTime(dateTime: string): number {
  return Date.parse(`${dateTime}:00Z`);
}

function toUtcDateTime(timestamp: number): string {
  return new Date(timestamp).toISOString().slice(0, DATE_TIME_LENGTH);
}

export function shiftDateTime(dateTime: string, durationMs: number): string {
  return toUtcDateTime(parseUtcDateTime(dateTime) + durationMs);
}

export function toZonedDateTime(timestamp: string | number, timeZone: string): string {
  const text = getDateTimeFormat({
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
    timeZone,
  }).format(new Date(timestamp));
  const [month = NaN, day, year = NaN, hours = NaN, minutes] = text.split(/\D+/).map(Number);
  // Despite hourCycle, Android can write midnight as 24, and iOS can apply its 12-hour setting.
  const hourOfDay = /[ap]m/i.test(text) ? (hours % 12) + (/pm/i.test(text) ? 12 : 0) : hours % 24;
  return toUtcDateTime(Date.UTC(year, month - 1, day, hourOfDay, minutes));
}

/** Returns YYYY-MM-DD. */
export function toZonedDate(timestamp: string | number, timeZone: string): string {
  return toZonedDateTime(timestamp, timeZone).slice(0, DATE_LENGTH);
}

/** Counts the midnights in timeZone between two timestamps. */
export function countCalendarDays(from: number, to: number, timeZone: string): number {
  return (Date.parse(toZonedDate(to, timeZone)) - Date.parse(toZonedDate(from, timeZone))) / DAY_MS;
}

/**
 * Returns NaN for a dateTime that a daylight-saving change skips, and the first occurrence of one
 * that it repeats.
 */
export function parseZonedDateTime(dateTime: string, timeZone: string): number {
  const utcTimestamp = parseUtcDateTime(dateTime);
  const candidates = [utcTimestamp - DAY_MS, utcTimestamp + DAY_MS].map((sampleTimestamp) => {
    const offsetMs = parseUtcDateTime(toZonedDateTime(sampleTimestamp, timeZone)) - sampleTimestamp;
    return utcTimestamp - offsetMs;
  });
  return candidates.find((candidate) => toZonedDateTime(candidate, timeZone) === dateTime) ?? NaN;
}

/** "New York" for America/New_York. */
export function formatZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
