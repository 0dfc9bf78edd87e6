import {
  formatCalendarDate,
  formatCalendarRange,
  parseLocalDateTime,
  toCalendarDate,
  toLocalDateTime,
} from '@/utils/time/calendar-date';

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
  ['2027-03-15', 'Feb 1 – Mar 15'],
  ['2027-02-01', 'Feb 1'],
])('formatCalendarRange formats 2027-02-01 to %s as "%s"', (to, expectedText) => {
  expect(formatCalendarRange('2027-02-01', to)).toBe(expectedText);
});
