import { parseZonedDateTime, toZonedDateTime } from '@/utils/time/zoned-time';

test.each([
  ['America/New_York', '2027-01-14T19:00', '-05:00'],
  ['America/New_York', '2027-03-14T01:59', '-05:00'],
  ['America/New_York', '2027-03-14T03:00', '-04:00'],
  ['America/New_York', '2027-11-07T02:00', '-05:00'],
  ['Europe/London', '2027-07-01T00:00', '+01:00'],
  ['Asia/Kathmandu', '2027-01-01T00:15', '+05:45'],
  ['Pacific/Auckland', '2027-09-26T03:00', '+13:00'],
  ['Pacific/Kiritimati', '2027-12-31T23:59', '+14:00'],
])('converts %s %s in both directions', (timeZone, dateTime, offset) => {
  const timestamp = Date.parse(dateTime + offset);

  expect(parseZonedDateTime(dateTime, timeZone)).toBe(timestamp);
  expect(toZonedDateTime(timestamp, timeZone)).toBe(dateTime);
});

test.each([
  ['America/New_York', '2027-03-14T02:30'],
  ['Australia/Lord_Howe', '2027-10-03T02:15'],
])('returns NaN for the skipped time %s %s', (timeZone, dateTime) => {
  expect(parseZonedDateTime(dateTime, timeZone)).toBeNaN();
});

test('returns the first occurrence of a repeated time', () => {
  expect(parseZonedDateTime('2027-11-07T01:30', 'America/New_York')).toBe(
    Date.parse('2027-11-07T01:30-04:00'),
  );
});
