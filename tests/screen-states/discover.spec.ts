import { TEST_EMAILS } from '../../server/dev/test-logins';
import { BROOKLYN_CENTER } from '../../server/tests/support/test-inputs';
import { expect, test } from '../support/browser/fixtures';

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('Discover list, role sheet and offline banner', async ({
    server,
    openApp,
    captureScreen,
  }) => {
    const page = await openApp(await server.signInAs(TEST_EMAILS.seeker));
    await expect(page.getByText('Noah').first()).toBeVisible();
    await captureScreen(page, 'discover');

    await page.getByRole('button', { name: 'Any role' }).click();
    await captureScreen(page, 'discover-role-sheet');

    await page.getByRole('radio', { name: 'Has a room' }).click();
    await expect(page.getByText('Looking for a room')).toHaveCount(0);
    await page.context().setOffline(true);
    await expect(page.getByText(/Offline – last updated/)).toBeVisible();
    await captureScreen(page, 'discover-offline');
  });

  test('Discover with private fields, the longest text, a photo and no results', async ({
    server,
    openApp,
    captureScreen,
  }) => {
    const viewer = await server.createUser({ searchArea: { ...BROOKLYN_CENTER, radiusKm: 50 } });
    const page = await openApp(viewer);
    const emailsByScreenshotName = {
      'discover-all-private': 'all-private@example.com',
      'discover-longest-text': 'longest-text@example.com',
      'discover-photo': 'sample-0@example.com',
    };

    for (const [screenshotName, email] of Object.entries(emailsByScreenshotName)) {
      const { firstName } = await (await server.signInAs(email)).api.get('/me/profile');
      await page.getByRole('searchbox').fill(firstName);
      await expect(page.getByRole('button', { name: /% match/ }).first()).toContainText(firstName);
      await captureScreen(page, screenshotName);
    }

    await page.getByRole('searchbox').fill('Zanzibar');
    await expect(page.getByText('No one matches that')).toBeVisible();
    await captureScreen(page, 'discover-no-results');
  });
});

test('empty Discover', async ({ server, openApp, captureScreen }) => {
  const page = await openApp(await server.createUser());
  await expect(page.getByText('No one in your area yet.')).toBeVisible();
  await captureScreen(page, 'discover-empty');
});

test('Discover with conflicts', async ({ server, openApp, captureScreen }) => {
  await server.createUser({
    firstName: 'Theo',
    role: 'holder',
    roomRent: 2400,
    hasPet: true,
    smoking: 'yes',
  });
  const page = await openApp(await server.createUser({ acceptsPets: false }));
  await expect(page.getByText('Rent above budget')).toBeVisible();
  await captureScreen(page, 'discover-conflicts');
});

test('Discover loading, failed and offline without a cache', async ({
  captureScreen,
  captureLoadingAndError,
}) => {
  const page = await captureLoadingAndError('discover', { appPath: '/', apiPath: '/profiles' });

  await page.context().setOffline(true);
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
  await captureScreen(page, 'discover-offline-no-cache');
});

test('startup failure', async ({ server, openApp, captureScreen, failRequests }) => {
  const page = await openApp(await server.createUser(), null);
  await failRequests(page, '/me');
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await captureScreen(page, 'startup-error');
});
