import { createEvent } from '@/tests/in-memory-api/sample-records';
import {
  countExcessRoundMinutes,
  createEventFormSchema,
  getChangedFields,
} from '@/utils/event-editor/event-form-schema';
import {
  copyEventFormValues,
  createEmptyEventValues,
  suggestEndsAt,
  toEventFormValues,
} from '@/utils/event-editor/event-form-values';

const NOW = Date.parse('2027-01-08T12:00Z');
const SAVED_EVENT = createEvent({ startsAt: '2027-03-04T19:00-05:00' });
const SAVED_VALUES = toEventFormValues(SAVED_EVENT);

function getFieldErrors(values, schema = createEventFormSchema(NOW)) {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message]));
}

function getChanges(event, editedValues) {
  return getChangedFields(
    event,
    createEventFormSchema(NOW, event).parse({ ...toEventFormValues(event), ...editedValues }),
  );
}

test('reports every required field of an empty form at once', () => {
  const fieldErrors = getFieldErrors(createEmptyEventValues(SAVED_EVENT, 'America/New_York'));

  expect(Object.keys(fieldErrors)).toEqual([
    'title',
    'pin',
    'venueName',
    'venueAddress',
    'startsAt',
    'endsAt',
  ]);
});

test('rejects a start that daylight saving skips', () => {
  const values = { ...SAVED_VALUES, startsAt: '2027-03-14T02:30', endsAt: '2027-03-14T05:00' };

  expect(getFieldErrors(values)).toEqual({
    startsAt: 'The clocks go forward then, so that time doesn’t exist.',
  });
});

test('rejects an end before the start', () => {
  expect(getFieldErrors({ ...SAVED_VALUES, endsAt: '2027-03-04T18:00' })).toEqual({
    endsAt: 'The event has to end after it starts.',
  });
});

test('rejects a capacity below confirmedCount', () => {
  const fieldErrors = getFieldErrors(
    { ...SAVED_VALUES, capacity: 9 },
    createEventFormSchema(NOW, SAVED_EVENT, 10),
  );

  expect(fieldErrors).toEqual({ capacity: expect.stringContaining('10 people') });
});

test('keeps an unchanged start that has seconds and lies in a repeated hour', () => {
  const event = createEvent({ startsAt: '2027-11-07T06:30:45.000Z' });

  expect(getChanges(event, { title: '  Late   Night ' })).toEqual({ title: 'Late Night' });
});

test('accepts an unchanged start in the past', () => {
  const liveEvent = createEvent({ startsAt: '2027-01-08T11:30:00.000Z' });

  expect(getChanges(liveEvent, { roundCount: 12 })).toEqual({ roundCount: 12 });
});

test('keeps the local times when the pin moves to another zone', () => {
  const pin = { lat: 41.88, lng: -87.63, timeZone: 'America/Chicago', isPicked: true };

  expect(getChanges(SAVED_EVENT, { pin })).toEqual({
    lat: 41.88,
    lng: -87.63,
    startsAt: '2027-03-05T01:00:00.000Z',
    endsAt: '2027-03-05T03:00:00.000Z',
  });
});

test.each([
  ['2027-03-01T12:00Z', '2027-03-11'],
  ['2027-03-18T18:59-04:00', '2027-03-18'],
  ['2027-03-18T19:00-04:00', '2027-03-25'],
])('a copy made at %s keeps its weekday and local times on %s', (now, expectedDate) => {
  expect(copyEventFormValues(SAVED_EVENT, Date.parse(now))).toEqual({
    ...SAVED_VALUES,
    startsAt: `${expectedDate}T19:00`,
    endsAt: `${expectedDate}T21:00`,
  });
});

test('suggestEndsAt keeps the duration across midnight', () => {
  const schedule = { startsAt: '2027-03-04T19:00', endsAt: '2027-03-04T22:30' };

  expect(suggestEndsAt(schedule, '2027-03-31T22:00')).toBe('2027-04-01T01:30');
});

describe('a venue zone that the phone lacks', () => {
  const event = { ...SAVED_EVENT, timeZone: 'America/Unlisted' };

  test.each([
    [{ endsAt: '2027-03-05T12:00' }, ['pin']],
    [{ title: 'Another title' }, []],
  ])('gives the edit %j the errors %j', (editedValues, expectedFields) => {
    const values = { ...toEventFormValues(event), ...editedValues };

    const fieldErrors = getFieldErrors(values, createEventFormSchema(NOW, event));

    expect(Object.keys(fieldErrors)).toEqual(expectedFields);
  });
});

test.each([
  [{ roundCount: 24 }, 0],
  [{ roundCount: 25 }, 5],
  [{ roundCount: 25, endsAt: '' }, 0],
])('5-minute rounds with %j outlast a 2-hour event by %i minutes', (values, expectedMinutes) => {
  expect(countExcessRoundMinutes({ ...SAVED_VALUES, ...values })).toBe(expectedMinutes);
});
