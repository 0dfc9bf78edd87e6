import { formatDate, formatTime, formatUpdateTime } from '@/utils/time/format-time';

const CLOCK = { timeZone: 'America/New_York', uses24HourClock: true };
/** 19:00 on January 14 in New York. */
const TIMESTAMP = Date.parse('2027-01-15T00:00:00Z');

jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00:00Z') });

test.each([
  ['2028-01-01T04:59:00Z', 'day', 'Dec 31'],
  ['2028-01-01T05:00:00Z', 'day', 'Jan 1, 2028'],
  ['2026-12-31T12:00:00Z', 'long', 'Thursday, Dec 31, 2026'],
  ['2026-12-31T12:00:00Z', 'weekday', 'Thursday'],
])('formatDate formats %s in style %s as "%s" during 2027', (timestamp, style, expectedText) => {
  expect(formatDate(timestamp, CLOCK.timeZone, style)).toBe(expectedText);
});

test('formatDate uses the date in the given time zone', () => {
  expect(formatDate(TIMESTAMP, CLOCK.timeZone, 'short')).toBe('Thu, Jan 14');
});

test('formatTime follows the 12-hour setting, with a no-break space', () => {
  expect(formatTime(TIMESTAMP, { ...CLOCK, uses24HourClock: false })).toBe('7:00\u00a0PM');
});

test('formatTime writes the first hour of a 24-hour day as 00', () => {
  expect(formatTime('2027-01-15T05:05:00Z', CLOCK)).toBe('00:05');
});

test('formatTime names a time zone that differs from that of the clock', () => {
  expect(formatTime(TIMESTAMP, CLOCK, 'America/Los_Angeles')).toBe('16:00 PST');
});

test.each([
  ['2027-01-15T04:59:00Z', '19:00'],
  ['2027-01-15T05:00:00Z', 'Jan 14, 19:00'],
])('formatUpdateTime at %s returns "%s"', (now, expectedText) => {
  expect(formatUpdateTime(TIMESTAMP, Date.parse(now), CLOCK)).toBe(expectedText);
});
