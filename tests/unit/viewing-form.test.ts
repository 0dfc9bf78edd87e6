import { createViewingFormSchema, createViewingFormValues } from '@/utils/viewings/viewing-form';

const NOW = Date.parse('2027-01-09T03:00:00Z');
const TIME_ZONE = 'America/New_York';

function parseForm(values) {
  return createViewingFormSchema(TIME_ZONE, () => NOW).safeParse({
    ...createViewingFormValues(NOW, TIME_ZONE),
    address: '218 Sterling Pl',
    ...values,
  });
}

test('proposes tomorrow evening in the phone’s time zone, and sends only the selected location', () => {
  expect(parseForm({ videoUrl: 'unused' }).data).toEqual({
    startsAt: '2027-01-09T23:00:00.000Z',
    timeZone: TIME_ZONE,
    address: '218 Sterling Pl',
  });
});

test.each([
  'meet.example.com/a-b',
  ' Https://meet.example.com/a-b\n',
  'Join my call: https://meet.example.com/a-b. See you!',
])('reads the video link in %j', (videoUrl) => {
  expect(parseForm({ locationField: 'videoUrl', videoUrl }).data.videoUrl).toBe(
    'https://meet.example.com/a-b',
  );
});

test.each([
  [{ startsAt: '2027-01-08T21:59' }, 'Choose a time in the future.'],
  [{ startsAt: '2027-03-14T02:30' }, 'The clocks skip that time. Choose another.'],
  [{ address: ' ' }, 'Add the address.'],
  [{ locationField: 'videoUrl' }, 'Add the link to your call.'],
  [
    { locationField: 'videoUrl', videoUrl: 'http://meet.example.com' },
    'Use a full link that starts with https://.',
  ],
])('refuses %j', (values, expectedMessage) => {
  expect(parseForm(values).error.issues).toMatchObject([{ message: expectedMessage }]);
});
