import { createEvent } from '@/tests/in-memory-api/sample-records';
import { describeNotification } from '@/utils/notifications/format-notification';

const CLOCK = { timeZone: 'America/New_York', uses24HourClock: true };
const EVENT = createEvent({ startsAt: '2027-03-04T19:00-05:00' });

test.each([
  [['startsAt', 'endsAt'], /changed\. It now starts Thu, Mar 4.* at 19:00\. It ends at 21:00\.$/],
  [['endsAt'], /changed\. It now ends at 21:00\.$/],
  [['venueName'], /changed\. The venue is now The Parlor Room\.$/],
  [['venueAddress'], /changed\. The address is now 412 Tompkins Ave\.$/],
  [['lat', 'lng'], /changed\. Its pin on the map has moved\.$/],
])('eventChanged names only the change to %j', (changedFields, expectedPattern) => {
  const { endsAt, venueAddress, ...event } = EVENT;
  const eventChange = { changedFields, endsAt, venueAddress };

  const { suffix } = describeNotification({ type: 'eventChanged', event, eventChange }, 0, CLOCK);

  expect(suffix).toMatch(expectedPattern);
});
