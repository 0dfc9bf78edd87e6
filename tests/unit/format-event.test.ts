import {
  formatEventStart,
  formatEventTimes,
  formatMutualAttendees,
} from '@/utils/events/format-event';

const NEW_YORK_CLOCK = { timeZone: 'America/New_York', uses24HourClock: false };
const LOS_ANGELES_CLOCK = { timeZone: 'America/Los_Angeles', uses24HourClock: false };
const BERLIN_CLOCK = { timeZone: 'Europe/Berlin', uses24HourClock: true };

function createTimes(startsAt, endsAt) {
  return { startsAt, endsAt, timeZone: 'America/New_York' };
}

/** ICU versions differ in the space before AM and PM. */
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

const EVENING = createTimes('2027-01-14T19:00-05:00', '2027-01-14T21:00-05:00');
const MIDDAY = createTimes('2027-01-14T11:30-05:00', '2027-01-14T13:00-05:00');
const OVERNIGHT = createTimes('2027-01-14T22:00-05:00', '2027-01-15T01:00-05:00');
const DST_START = createTimes('2027-03-14T01:00-05:00', '2027-03-14T04:00-04:00');
const DST_END = createTimes('2027-11-07T01:30-04:00', '2027-11-07T01:30-05:00');

// A date shows its year unless that is the current year.
jest.useFakeTimers({ now: Date.parse(EVENING.startsAt) });

test.each([
  ['an evening in the phone’s zone', EVENING, NEW_YORK_CLOCK, '7:00 – 9:00 PM'],
  [
    'an evening on a 24-hour clock',
    EVENING,
    { ...NEW_YORK_CLOCK, uses24HourClock: true },
    '19:00 – 21:00',
  ],
  ['an evening in another zone', EVENING, LOS_ANGELES_CLOCK, '7:00 – 9:00 PM EST'],
  ['an event that passes noon', MIDDAY, NEW_YORK_CLOCK, '11:30 AM – 1:00 PM'],
  ['an event that passes midnight', OVERNIGHT, NEW_YORK_CLOCK, '10:00 PM – Fri, Jan 15, 1:00 AM'],
  [
    'midnight at the venue only',
    OVERNIGHT,
    LOS_ANGELES_CLOCK,
    '10:00 PM EST – Fri, Jan 15, 1:00 AM EST',
  ],
  [
    'the start of daylight saving in another zone',
    DST_START,
    LOS_ANGELES_CLOCK,
    '1:00 AM EST – 4:00 AM EDT',
  ],
  ['the end of daylight saving in another zone', DST_END, BERLIN_CLOCK, '01:30 EDT – 01:30 EST'],
])('formatEventTimes formats %s', (_name, times, clock, expectedText) => {
  expect(normalizeSpaces(formatEventTimes(times, clock))).toBe(expectedText);
});

test.each([
  ['Thu, Jan 14 · 7 PM', EVENING, NEW_YORK_CLOCK],
  ['Thu, Jan 14 · 11:30 AM', MIDDAY, NEW_YORK_CLOCK],
  ['Thu, Jan 14 · 19:00 EST', EVENING, BERLIN_CLOCK],
])('formatEventStart returns %s', (expectedText, times, clock) => {
  expect(normalizeSpaces(formatEventStart(times, clock))).toBe(expectedText);
});

test.each([
  [[], undefined],
  [['Ana'], 'Ana is going'],
  [['Ana', 'Ben'], 'Ana and Ben are going'],
  [['Ana', 'Ben', 'Cy'], 'Ana and 2 others are going'],
])('formatMutualAttendees formats %j', (firstNames, expectedText) => {
  expect(formatMutualAttendees(firstNames.map((firstName) => ({ firstName })))).toBe(expectedText);
});
