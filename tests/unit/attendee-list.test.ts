import { listAbsenceCounts } from '@/utils/hosting/attendance-counts';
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
    expect.stringMatching(/^Zoë\s#\d{4}$/),
    expect.stringMatching(/^zoe\s#\d{4}$/),
    'Émile',
  ]);
});

test('finds one of two attendees with the same name by the digits of the code', () => {
  const searchText = `Zoe ${getAttendeeCode('user-1').slice(1)}`;

  expect(listNames(searchAttendees(ATTENDEES, searchText))).toEqual(['Zoë']);
});

test('counts a departed attendee as arrived', () => {
  expect(listNames(groupAttendees(ATTENDEES).arrived)).toEqual(['Émile', 'Zoë']);
});

test.each([
  [1, 'No-show'],
  [2, 'No-shows'],
])('labels a final absentCount of %i as %s', (absentCount, label) => {
  expect(
    listAbsenceCounts({ absent: ATTENDEES.slice(0, absentCount), departed: [] }, { isFinal: true }),
  ).toEqual([{ label, count: absentCount }]);
});
