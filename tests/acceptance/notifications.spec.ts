import { KM_PER_LATITUDE_DEGREE } from '../../server/src/shared/distance';
import { HOUR_MS } from '../../server/src/shared/durations';
import { STREAM_PATH } from '../../server/src/shared/stream-protocol';
import { BROOKLYN_CENTER } from '../../server/tests/support/test-inputs';
import { expect, test } from '../support/browser/fixtures';

/** Returns once the stream is ready, with the array that collects the messages it receives. */
async function navigateAndConnect(page, path) {
  const messages = [];
  await page.routeWebSocket(`**${STREAM_PATH}`, (socket) => {
    socket.connectToServer().onMessage((message) => {
      messages.push(JSON.parse(message));
      socket.send(message);
    });
  });
  await page.goto(path);
  await expect.poll(() => messages).toContainEqual({ type: 'ready' });
  return messages;
}

async function openUnreadNotification(page) {
  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
}

test('check 5: a cancellation 5 hours before the start promotes and notifies the waitlisted user', async ({
  server,
  openApp,
}) => {
  const event = await server.createEvent({ capacity: 4, startsInMs: 5 * HOUR_MS });
  const attendees = await server.createAttendees(event, ['Ana', 'Ben', 'Cy', 'Di', 'Maya']);
  const page = await openApp(attendees[4], null);
  await navigateAndConnect(page, event.path);
  await expect(page.getByText('You’re #1 on the waitlist')).toBeVisible();

  await attendees[0].api.delete(`${event.path}/rsvp`);

  await expect(page.getByText('You’re going')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Notifications, \d unread/ }).click();
  await expect(page.getByText(/^You’re in! A seat opened up at Roommate Night/)).toBeVisible();
});

test('check 9: an event published 3 km away is pushed to a user with a 5 km radius', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ searchArea: { ...BROOKLYN_CENTER, radiusKm: 5 } });
  const page = await openApp(user, null);
  const messages = await navigateAndConnect(page, '/');

  const event = await server.createEvent({ lat: BROOKLYN_CENTER.lat + 3 / KM_PER_LATITUDE_DEGREE });

  await openUnreadNotification(page);
  expect(messages.filter(({ type }) => type === 'notification')).toMatchObject([
    { notification: { type: 'newEvent', refId: event.id, shouldAlert: true } },
  ]);
  await page.getByRole('button', { name: /New near you: Roommate Night/ }).click();
  await expect(page).toHaveURL(event.path);
  await expect(page.getByRole('button', { name: 'RSVP' })).toBeVisible();
  await expect.poll(() => user.api.get('/notifications')).toMatchObject({ unreadCount: 0 });
});

test('check 10: cancelling an event notifies every RSVP and lists it as cancelled', async ({
  server,
  openApp,
}) => {
  const event = await server.createEvent({ capacity: 4 });
  const attendees = await server.createAttendees(event, ['Ana', 'Ben', 'Cy', 'Di', 'Maya']);
  const confirmedPage = await openApp(attendees[0], null);
  const waitlistedPage = await openApp(attendees[4], null);
  const pages = [confirmedPage, waitlistedPage];
  for (const page of pages) await navigateAndConnect(page, '/events');

  await event.host.api.post(`${event.path}/cancel`);

  for (const page of pages) {
    await expect(page.getByRole('button', { name: /Roommate Night/ })).toContainText('Cancelled');
    await openUnreadNotification(page);
    await expect(page.getByText(/^Roommate Night on .+ was cancelled by the host/)).toBeVisible();
  }
  for (const attendee of attendees) {
    const { items } = await attendee.api.get('/notifications');
    expect(items).toMatchObject([{ type: 'eventCancelled', refId: event.id }]);
  }
});

test('receives notifications after a server restart, with permission denied', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const follower = await server.createUser({ firstName: 'Luis' });
  for (const { api } of [user, follower]) await api.put('/me/privacy', { contactText: '555-0142' });
  const page = await openApp(user, null);
  await page.addInitScript(() =>
    localStorage.setItem('housewarm.dev.deniedPermissions', 'notifications'),
  );
  await navigateAndConnect(page, '/me');
  await expect(page.getByText('Alerts are off on this phone')).toBeVisible();

  await server.restart();
  await follower.api.post('/follows', { followeeId: user.userId });

  await openUnreadNotification(page);
  await page.getByRole('button', { name: 'Follow back Luis' }).click();
  await page.getByRole('button', { name: '1 new notification' }).click();
  await expect(page.getByText(/Contact details are now open/)).toBeVisible();
});

test('returns to Welcome when the stream finds the session revoked', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp(user, null);
  await navigateAndConnect(page, '/');
  await page.waitForLoadState('networkidle');

  await user.api.delete('/auth/session');
  await server.createEvent();

  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
});
