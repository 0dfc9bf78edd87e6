import { TEST_EMAILS } from '../../server/dev/test-logins';
import { expect, test } from '../support/browser/fixtures';

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('Me, online and offline', async ({ server, openApp, captureScreen }) => {
    const page = await openApp(await server.signInAs(TEST_EMAILS.seeker), '/me');
    await expect(page.getByText(/^On the map · /)).toBeVisible();
    await captureScreen(page, 'me');

    await page.context().setOffline(true);
    await expect(page.getByText(/Offline – last updated/)).toBeVisible();
    await captureScreen(page, 'me-offline');
  });

  test('Me and Privacy with the longest text, paused', async ({
    server,
    openApp,
    captureScreen,
  }) => {
    const user = await server.signInAs('longest-text@example.com');
    await user.api.put('/me/privacy', { isPaused: true });
    const page = await openApp(user, '/me');
    await expect(page.getByText('Your profile is paused')).toBeVisible();
    await captureScreen(page, 'me-paused');

    await page.getByRole('button', { name: 'Privacy' }).click();
    await expect(page.getByText('You have no pin')).toBeVisible();
    await captureScreen(page, 'privacy-paused');
  });
});

test('the account section of Me', async ({ server, openApp, captureScreen }) => {
  const page = await openApp(await server.createUser({ email: 'maya@example.com' }), '/me');
  await page.getByText('Signed in as').scrollIntoViewIfNeeded();
  await captureScreen(page, 'me-account');
});

test('the sign-out dialog', async ({ server, openApp, captureScreen }) => {
  const page = await openApp(await server.createUser({ email: 'maya@example.com' }), '/me');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign out?' })).toBeVisible();
  await captureScreen(page, 'me-sign-out');
});

test('the longest amounts, with dates in another year', async ({
  server,
  openApp,
  captureScreen,
}) => {
  const fields = {
    currency: 'IDR',
    budgetMin: 888_888_888,
    budgetMax: 999_999_998,
    moveInFrom: '2098-12-20',
    moveInTo: '2099-03-28',
  };
  const roomFields = { role: 'holder', roomRent: 999_999_999, roomAvailable: '2099-05-28' };
  const holder = await server.createUser({ ...fields, ...roomFields, firstName: 'Putri' });
  await server.createUser({ ...fields, ...roomFields, firstName: 'Wayan' });
  await server.createUser({ ...fields, firstName: 'Budi', cleanliness: 2 });
  const page = await openApp(holder, '/me');
  await expect(page.getByText('May 28, 2099')).toBeVisible();
  await captureScreen(page, 'me-long-amounts');

  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(page.getByText('Dates don’t line up')).toBeVisible();
  await captureScreen(page, 'discover-long-amounts');

  await page.getByText('Budi').click();
  await expect(page.getByText(/^Your room is free from/)).toBeVisible();
  await captureScreen(page, 'profile-long-amounts');
});

test('Privacy with a stalled change', async ({ server, openApp, captureScreen, failRequests }) => {
  const page = await openApp(await server.createUser(), '/settings/privacy');
  await expect(page.getByRole('img', { name: 'Your pin' })).toBeVisible();
  await failRequests(page, '/me/privacy');

  await page.getByRole('radio', { name: 'Birth year: Hidden' }).click();

  await expect(page.getByText('Not saved yet', { exact: true })).toBeVisible();
  await captureScreen(page, 'privacy-unsaved');
});

test('Privacy and its contact sheet', async ({ server, openApp, captureScreen }) => {
  const user = await server.createUser();
  await user.api.put('/me/privacy', {
    contactText: 'Text me: (347) 555-0118',
    fieldVisibility: { photo: 'mutual', bio: 'hidden', budget: 'mutual', pets: 'hidden' },
  });
  const page = await openApp(user, '/settings/privacy');
  await expect(page.getByRole('img', { name: 'Your pin' })).toBeVisible();
  await captureScreen(page, 'privacy');

  await page.getByRole('button', { name: 'Contact for mutuals' }).click();
  await expect(page.getByLabel('How to reach you')).toBeVisible();
  await captureScreen(page, 'privacy-contact');

  await page.getByLabel('How to reach you').fill('@maya');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('You haven’t saved this yet.')).toBeVisible();
  await captureScreen(page, 'privacy-contact-unsaved');

  await page.getByRole('button', { name: 'Discard' }).click();
  await page.context().setOffline(true);
  await expect(page.getByText(/Offline – last updated/)).toBeVisible();
  await page.getByText('Your email never does.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'privacy-fields-offline');
});

test('Privacy loading and failed', async ({ captureLoadingAndError }) => {
  await captureLoadingAndError('privacy', { appPath: '/settings/privacy', apiPath: '/me/privacy' });
});

test('Delete account, and its confirmation error', async ({ server, openApp, captureScreen }) => {
  const user = await server.createUser({ email: 'dana@example.com', isHost: true });
  const page = await openApp(user, '/settings/delete-account');
  await expect(page.getByRole('heading', { name: 'Delete your account?' })).toBeVisible();
  await captureScreen(page, 'delete-account');

  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Type the word DELETE to continue.')).toBeVisible();
  await captureScreen(page, 'delete-account-unconfirmed');
});
