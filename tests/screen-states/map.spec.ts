import { TEST_EMAILS } from '../../server/dev/test-logins';
import { expect, test } from '../support/browser/fixtures';

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('Map with a cell, one event, several events and the offline banner', async ({
    server,
    openApp,
    captureScreen,
  }) => {
    const page = await openApp(await server.signInAs(TEST_EMAILS.seeker), '/map');
    const preview = page.getByRole('region', { name: 'Preview' });

    async function capturePreview(pinName, expectedContent, screenshotName) {
      await page.getByRole('button', { name: pinName }).first().click();
      await expect(preview.getByRole('button', { name: expectedContent }).first()).toBeVisible();
      await captureScreen(page, screenshotName);
      await page.getByRole('button', { name: 'Close preview' }).click();
      await page.getByRole('button', { name: 'Back to my search area' }).click();
    }

    await expect(page.getByText(/^\d+ people$/)).toBeVisible();
    await captureScreen(page, 'map');
    await capturePreview('people near Bed-Stuy', /% match/, 'map-cell');
    await capturePreview(/^(Pet People Mixer|Night Owls Meetup)$/, 'View event', 'map-event');
    await capturePreview(/^\d events at/, /Roommate Night/, 'map-events');

    await page.context().setOffline(true);
    await expect(page.getByText(/Offline – last updated/)).toBeVisible();
    await captureScreen(page, 'map-offline');
    await capturePreview('people near Williamsburg', 'Retry', 'map-cell-offline-no-cache');
  });
});

test('Map with one profile, loading and loaded', async ({
  server,
  openApp,
  captureScreen,
  suspendRequests,
}) => {
  await server.createUser({ firstName: 'Priya', role: 'holder', cleanliness: 5 });
  const page = await openApp(await server.createUser(), '/map');
  await suspendRequests(page, '/profiles');
  await page.getByRole('button', { name: '1 person near' }).click();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'map-cell-loading');

  await page.unrouteAll();
  await page.reload();
  await page.getByRole('button', { name: '1 person near' }).click();
  await expect(page.getByRole('button', { name: 'View profile' })).toBeVisible();
  await captureScreen(page, 'map-profile');
});

test('Map loading, failed, offline without a cache and empty', async ({
  captureScreen,
  captureLoadingAndError,
}) => {
  const page = await captureLoadingAndError('map', { appPath: '/map' });

  await page.unrouteAll();
  await page.context().setOffline(true);
  await expect(page.getByText('Offline')).toBeVisible();
  await captureScreen(page, 'map-offline-no-cache');

  await page.context().setOffline(false);
  await expect(page.getByText('No pins here yet')).toBeVisible();
  await captureScreen(page, 'map-empty');
});
