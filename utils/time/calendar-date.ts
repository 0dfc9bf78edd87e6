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

function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

function getMonthName(date: string): string {
  return MONTH_NAMES[Number(date.slice(5, 7)) - 1] ?? '';
}

function formatMonthAndDay(date: string): string {
  return `${getMonthName(date)} ${Number(date.slice(8, 10))}`;
}

function isInCurrentYear(date: string): boolean {
  return getYear(date) === new Date().getFullYear();
}

/** "Feb", or "Feb 2028" in another year. */
export function formatCalendarMonth(date: string): string {
  return isInCurrentYear(date) ? getMonthName(date) : `${getMonthName(date)} ${getYear(date)}`;
}

/** "Feb 1, 2027" */
export function formatCalendarDate(date: string): string {
  return `${formatMonthAndDay(date)}, ${getYear(date)}`;
}

/** "Feb 1", or "Feb 1, 2028" in another year. */
export function formatCalendarDay(date: string): string {
  return isInCurrentYear(date) ? formatMonthAndDay(date) : formatCalendarDate(date);
}

/** "Feb 1 – Mar 15", "Feb 1 – Mar 15, 2028" or "Dec 1, 2027 – Jan 15, 2028". */
export function formatCalendarRange(from: string, to: string): string {
  if (from === to) return formatCalendarDay(from);
  return getYear(from) === getYear(to)
    ? `${formatMonthAndDay(from)} – ${formatCalendarDay(to)}`
    : `${formatCalendarDate(from)} – ${formatCalendarDate(to)}`;
}
