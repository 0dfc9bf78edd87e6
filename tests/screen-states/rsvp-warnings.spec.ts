import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

const LONG_ADDRESS = `https://maps.example/${'0123456789'.repeat(17)}`;

test('an overlap, then a change that the user has not seen', async ({
  server,
  openApp,
  captureScreen,
}) => {
  const joinedEvent = await server.createEvent({ title: 'Pet People Mixer' });
  const [user] = await server.createAttendees(joinedEvent, ['Maya']);
  const event = await server.createEvent();
  const page = await openApp(user, event.path);
  await expect(page.getByText('Overlaps one of your events')).toBeVisible();
  await captureScreen(page, 'event-detail-overlap');

  await event.host.api.patch(event.path, { venueAddress: LONG_ADDRESS });
  await pressButton(page, 'RSVP');
  await expect(page.getByText(`The address is now ${LONG_ADDRESS}.`)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'event-detail-changed-dialog');

  await pressButton(page, 'Yes, RSVP');
  await expect(page.getByText('You’re going')).toBeVisible();
  await captureScreen(page, 'event-detail-long-address');
});
