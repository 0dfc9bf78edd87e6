import { addDisplayNames, groupAttendees, searchAttendees } from '@/utils/hosting/attendee-list';
import { getAttendeeCode } from '@/utils/live-event/attendee-code';

const ATTENDEES = [
  { userId: 'user-1', firstName: 'Zoë', state: 'checkedIn' },
  { userId: 'user-2', firstName: 'zoe', state: 'waitlisted' },
  { userId: 'user-3', firstName: 'Émile', state: 'departed' },
];

function listNames(attendees) {
  return attendees.map(({ firstName }) => firstName);
}

test('adds the code to names that differ only by case or accents', () => {
  expect(addDisplayNames(ATTENDEES).map(({ displayName }) => displayName)).toEqual([
    expect.stringMatching(/^Zoë #\d{4}$/),
    expect.stringMatching(/^zoe #\d{4}$/),
    'Émile',
  ]);
});

test('finds one of two attendees with the same name by the digits of the code', () => {
  const searchText = `Zoe ${getAttendeeCode('user-1').slice(1)}`;

  expect(listNames(searchAttendees(ATTENDEES, searchText))).toEqual(['Zoë']);
});

test.each([
  ['open', ['Zoë']],
  ['correctable', ['Émile', 'Zoë']],
])('lists the present attendees when checkInPhase is %s', (checkInPhase, expectedNames) => {
  expect(listNames(groupAttendees(ATTENDEES, checkInPhase).present)).toEqual(expectedNames);
});
