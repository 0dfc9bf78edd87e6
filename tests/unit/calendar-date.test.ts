import {
  formatCalendarDate,
  formatCalendarMonth,
  formatCalendarRange,
  parseLocalDateTime,
  toCalendarDate,
  toLocalDateTime,
} from '@/utils/time/calendar-date';

jest.useFakeTimers({ now: Date.parse('2027-01-08T12:00:00Z') });

test.each([0, 23])('toCalendarDate returns the local date at hour %i', (hour) => {
  expect(toCalendarDate(new Date(2027, 0, 5, hour, 30))).toBe('2027-01-05');
});

test('parseLocalDateTime reads a date without a time as local noon', () => {
  expect(parseLocalDateTime('2027-03-14')).toEqual(new Date(2027, 2, 14, 12));
});

test.each(['2027-12-31T23:59', '2028-02-29T00:05'])('toLocalDateTime restores %s', (text) => {
  expect(toLocalDateTime(parseLocalDateTime(text))).toBe(text);
});

test('formatCalendarDate omits the leading zero of the day', () => {
  expect(formatCalendarDate('2027-12-01')).toBe('Dec 1, 2027');
});

test.each([
  ['2027-02-01', 'Feb'],
  ['2028-02-01', 'Feb 2028'],
])('formatCalendarMonth formats %s as "%s"', (date, expectedText) => {
  expect(formatCalendarMonth(date)).toBe(expectedText);
});

test.each([
  ['2027-02-01', '2027-03-15', 'Feb 1 – Mar 15'],
  ['2027-02-01', '2027-02-01', 'Feb 1'],
  ['2026-02-01', '2026-02-01', 'Feb 1, 2026'],
  ['2028-02-01', '2028-03-15', 'Feb 1 – Mar 15, 2028'],
  ['2027-02-01', '2028-02-01', 'Feb 1, 2027 – Feb 1, 2028'],
])('formatCalendarRange formats %s to %s as "%s"', (from, to, expectedText) => {
  expect(formatCalendarRange(from, to)).toBe(expectedText);
});
