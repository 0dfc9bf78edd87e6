// A calendar date is a YYYY-MM-DD string. It has no time zone and never passes through UTC.

const MONTH_NAMES = [
  'Jan',
  'Feb',
  'Mar',
  'Apr',
  'May',
  'Jun',
  'Jul',
  'Aug',
  'Sep',
  'Oct',
  'Nov',
  'Dec',
];

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Reads the local fields of date. */
export function toCalendarDate(date: Date): string {
  return `${date.getFullYear()}-${padTwoDigits(date.getMonth() + 1)}-${padTwoDigits(date.getDate())}`;
}

/** Reads the local fields of date as YYYY-MM-DDTHH:mm. */
export function toLocalDateTime(date: Date): string {
  return `${toCalendarDate(date)}T${padTwoDigits(date.getHours())}:${padTwoDigits(date.getMinutes())}`;
}

/** Parses YYYY-MM-DDTHH:mm as local time, and YYYY-MM-DD as local noon. */
export function parseLocalDateTime(text: string): Date {
  const [year = NaN, month = NaN, day = NaN, hours = 12, minutes = 0] = text
    .split(/\D/)
    .map(Number);
  return new Date(year, month - 1, day, hours, minutes);
}

/** "Feb" */
export function formatCalendarMonth(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

/** "Feb 1" */
export function formatCalendarDay(date: string): string {
  return `${formatCalendarMonth(date)} ${Number(date.slice(8, 10))}`;
}

/** "Feb 1, 2027" */
export function formatCalendarDate(date: string): string {
  return `${formatCalendarDay(date)}, ${date.slice(0, 4)}`;
}

/** "Feb 1 – Mar 15" */
export function formatCalendarRange(from: string, to: string): string {
  return from === to
    ? formatCalendarDay(from)
    : `${formatCalendarDay(from)} – ${formatCalendarDay(to)}`;
}
