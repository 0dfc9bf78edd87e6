import { DAY_MS } from '../../src/shared/durations';

const timeZone = 'America/New_York';
const DATE_FORMAT = new Intl.DateTimeFormat('en-CA', { timeZone });
const OFFSET_FORMAT = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });

/** Returns the New York date dayOffset days after now, as YYYY-MM-DD. */
export function getNewYorkDate(now: number, dayOffset: number): string {
  const utcMidnight = Date.parse(DATE_FORMAT.format(now)) + dayOffset * DAY_MS;
  return new Date(utcMidnight).toISOString().slice(0, 10);
}

/** Returns the epoch milliseconds of an hour from 12 to 23 on that date. */
export function getNewYorkTime(now: number, dayOffset: number, hour: number): number {
  const localTime = `${getNewYorkDate(now, dayOffset)}T${hour}:00:00`;
  const utcOffset = OFFSET_FORMAT.format(Date.parse(`${localTime}Z`)).split('GMT')[1];
  return Date.parse(`${localTime}${utcOffset}`);
}
