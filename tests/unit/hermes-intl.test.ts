const NodeDateTimeFormat = Intl.DateTimeFormat;
const CLOCK = { timeZone: 'UTC', uses24HourClock: true };

/** Loads the formatters with an Intl.DateTimeFormat that applies transformOptions first. */
function loadFormatters(transformOptions) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new NodeDateTimeFormat(locale, transformOptions(options)),
    );
  jest.resetModules();
  return {
    ...jest.requireActual('@/utils/time/format-time'),
    ...jest.requireActual('@/utils/time/zoned-time'),
  };
}

function rejectTimeZone(unknownTimeZone) {
  return ({ timeZone = CLOCK.timeZone, ...options }) => {
    if (timeZone === unknownTimeZone)
      throw new RangeError('Incorrect timeZone information provided');
    return { ...options, timeZone };
  };
}

afterEach(() => jest.restoreAllMocks());

test('uses the alias of a time zone that the system does not list', () => {
  const { toZonedDateTime } = loadFormatters(rejectTimeZone('Asia/Kolkata'));

  expect(toZonedDateTime('2027-01-15T13:30:00Z', 'Asia/Kolkata')).toBe('2027-01-15T19:00');
});

test('uses and names the system time zone for an unlisted zone without an alias', () => {
  const { formatTime } = loadFormatters(rejectTimeZone('Etc/GMT+5'));

  expect(formatTime('2027-01-15T13:30:00Z', CLOCK, 'Etc/GMT+5')).toBe('13:30 UTC');
});

test('formatTime writes 00 when the engine writes midnight as 24', () => {
  const { formatTime } = loadFormatters((options) => ({ ...options, hourCycle: 'h24' }));

  expect(formatTime('2027-01-15T00:05:00Z', CLOCK)).toBe('00:05');
});

test.each([
  ['h24', '2027-01-15T00:05'],
  ['h12', '2027-01-15T00:05'],
  ['h12', '2027-01-15T12:05'],
  ['h12', '2027-01-15T19:05'],
])('toZonedDateTime reads the %s output for %s', (hourCycle, expectedDateTime) => {
  const { toZonedDateTime } = loadFormatters((options) => ({ ...options, hourCycle }));

  expect(toZonedDateTime(`${expectedDateTime}:00Z`, 'UTC')).toBe(expectedDateTime);
});
