import { TEST_EMAILS } from '../../server/dev/test-logins';
import { expect, test } from '../support/browser/fixtures';

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('Notifications of every type, and offline', async ({ server, openApp, captureScreen }) => {
    const page = await openApp(await server.signInAs(TEST_EMAILS.seeker));
    await page.getByRole('button', { name: 'Notifications, 3 unread' }).click();
    await expect(page.getByRole('heading', { name: 'Earlier' })).toBeVisible();
    await captureScreen(page, 'notifications');

    await page.context().setOffline(true);
    await expect(page.getByText(/Offline – last updated/).last()).toBeVisible();
    await captureScreen(page, 'notifications-offline');
  });
});

test('Notifications with the longest text', async ({ server, openApp, captureScreen }) => {
  const user = await server.createUser();
  const follower = await server.createUser({ firstName: 'Maximiliana-Guadalupe Wolfgang' });
  await server.createEvent({
    title: 'The Very Big Brooklyn and Queens Roommate Evening for Early Birds and Night Owls',
  });
  await follower.api.post('/follows', { followeeId: user.userId });

  const page = await openApp(user, '/notifications');
  await expect(page.getByRole('button', { name: /^Follow back/ })).toBeVisible();
  await captureScreen(page, 'notifications-longest-text');

  await server.createEvent();
  await expect(page.getByRole('button', { name: '1 new notification' })).toBeVisible();
  await captureScreen(page, 'notifications-deferred');
});

test('Notifications loading, failed and empty', async ({
  captureScreen,
  captureLoadingAndError,
}) => {
  const page = await captureLoadingAndError('notifications', { appPath: '/notifications' });

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('All quiet for now')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
});

test('notification toggles with permission denied, then undetermined', async ({
  server,
  openApp,
  captureScreen,
}) => {
  const page = await openApp(await server.createUser(), null);
  await page.addInitScript(() =>
    localStorage.setItem('housewarm.dev.deniedPermissions', 'notifications'),
  );
  await page.goto('/me');
  await expect(page.getByText('Alerts are off on this phone')).toBeVisible();
  await page.getByText('Notify me about').evaluate((title) => title.scrollIntoView());
  await captureScreen(page, 'notification-settings-denied');

  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await expect(page.getByText('Get alerts on this phone')).toBeVisible();
  await captureScreen(page, 'notification-settings-undetermined');
});
