import { TEST_EMAILS } from '../../server/dev/test-logins';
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
});

test('empty Discover', async ({ server, openApp, captureScreen }) => {
  const page = await openApp(await server.createUser());
  await expect(page.getByText('No one in your area yet.')).toBeVisible();
  await captureScreen(page, 'discover-empty');
});
