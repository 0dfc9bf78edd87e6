import { getDateTimeFormat } from '@/utils/text/intl-formats';

/** An ISO 8601 string, or milliseconds since the Unix epoch. */
type Timestamp = string | number;

/** The phone's time zone and 12- or 24-hour setting. */
export type ClockSettings = { timeZone: string; uses24HourClock: boolean };

/** Converts a calendar of expo-localization. */
export function toClockSettings(calendar: {
  timeZone: string | null;
  uses24hourClock: boolean | null;
}): ClockSettings {
  return {
    timeZone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}

const DATE_STYLES = {
  /** "Jan 14" */
  day: { month: 'short', day: 'numeric' },
  /** "Thu, Jan 14" */
  short: { weekday: 'short', month: 'short', day: 'numeric' },
  /** "Thursday, Jan 14" */
  long: { weekday: 'long', month: 'short', day: 'numeric' },
  /** "Thursday" */
  weekday: { weekday: 'long' },
  /** "Jan 14, 2027" */
  year: { month: 'short', day: 'numeric', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

function isInCurrentYear(date: Date, timeZone: string): boolean {
  const year = getDateTimeFormat({ year: 'numeric', timeZone }).format(date);
  return Number(year) === new Date().getFullYear();
}

/** Every style with a month adds the year when it is not the phone's current year. */
export function formatDate(
  timestamp: Timestamp,
  timeZone: string,
  style: keyof typeof DATE_STYLES,
): string {
  const date = new Date(timestamp);
  const isYearNeeded = style !== 'weekday' && !isInCurrentYear(date, timeZone);
  return getDateTimeFormat({
    ...DATE_STYLES[style],
    ...(isYearNeeded && { year: 'numeric' }),
    timeZone,
  }).format(date);
}

export function isSameDay(first: Timestamp, second: Timestamp, timeZone: string): boolean {
  return formatDate(first, timeZone, 'year') === formatDate(second, timeZone, 'year');
}

/** "7:00 PM" or "19:00", followed by the zone's name when timeZone is not the phone's. */
export function formatTime(
  timestamp: Timestamp,
  clock: ClockSettings,
  timeZone = clock.timeZone,
): string {
  const text = getDateTimeFormat({
    hour: clock.uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: clock.uses24HourClock ? 'h23' : 'h12',
    timeZone,
    ...(timeZone !== clock.timeZone && { timeZoneName: 'short' }),
  }).format(new Date(timestamp));
  // Hermes on Android treats h23 as h24. The no-break space keeps AM or PM on the line of its time.
  return text.replace(/^24/, '00').replace(/\s([AP]M)\b/, '\u00a0$1');
}

/** "18:42" on the day of now, and "Jan 7, 18:42" on another day. */
export function formatUpdateTime(updatedAt: number, now: number, clock: ClockSettings): string {
  const time = formatTime(updatedAt, clock);
  return isSameDay(updatedAt, now, clock.timeZone)
    ? time
    : `${formatDate(updatedAt, clock.timeZone, 'day')}, ${time}`;
}
