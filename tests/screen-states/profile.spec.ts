import { TEST_EMAILS } from '../../server/dev/test-logins';
import { expect, test } from '../support/browser/fixtures';
import { createMutualFollow } from '../support/browser/follows';

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  const SAMPLE_EMAILS = {
    mutual: TEST_EMAILS.holder,
    photo: 'sample-0@example.com',
    private: 'all-private@example.com',
  };

  for (const [stateName, email] of Object.entries(SAMPLE_EMAILS)) {
    test(`Profile Detail: ${stateName}`, async ({ server, openApp, captureScreen }) => {
      const { userId } = await server.signInAs(email);
      const page = await openApp(await server.signInAs(TEST_EMAILS.seeker), `/profiles/${userId}`);
      await expect(page.getByText('How you match')).toBeVisible();
      await captureScreen(page, `profile-${stateName}`);
    });
  }

  test('Profile Detail with the longest text', async ({ server, openApp, captureScreen }) => {
    const viewer = await server.signInAs(TEST_EMAILS.seeker);
    const target = await server.signInAs('longest-text@example.com');
    await createMutualFollow(viewer, target);
    const page = await openApp(viewer, `/profiles/${target.userId}`);
    await expect(page.getByText('Follows you')).toBeVisible();
    await captureScreen(page, 'profile-longest-text');
  });
});

test('Profile Detail with conflicts', async ({ server, openApp, captureScreen }) => {
  const viewer = await server.createUser({ acceptsPets: false, sleep: 'early' });
  const { userId } = await server.createUser({
    firstName: 'Jonas',
    role: 'holder',
    hasPet: true,
    smoking: 'yes',
    sleep: 'late',
    guests: 5,
    currency: 'EUR',
  });
  const page = await openApp(viewer, `/profiles/${userId}`);
  await expect(page.getByText('Pet conflict')).toBeVisible();
  await captureScreen(page, 'profile-conflicts');

  await page.getByRole('button', { name: /private note/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-breakdown');
});

test('Profile Detail loading, failed and offline', async ({
  server,
  captureScreen,
  captureLoadingAndError,
}) => {
  const path = `/profiles/${(await server.createUser({ firstName: 'Priya' })).userId}`;
  const page = await captureLoadingAndError('profile', { appPath: path });

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('How you match')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText(/Offline – last updated/)).toBeVisible();
  await captureScreen(page, 'profile-offline');
});

test('unavailable Profile Detail', async ({ server, openApp, captureScreen }) => {
  const target = await server.createUser();
  await target.api.delete('/me');
  const page = await openApp(await server.createUser(), `/profiles/${target.userId}`);
  await expect(page.getByText('This profile isn’t available.')).toBeVisible();
  await captureScreen(page, 'profile-unavailable');
});

test('profile preview for both audiences', async ({ server, openApp, captureScreen }) => {
  const user = await server.createUser({
    bio: 'Teacher, runner, keeper of ferns.',
    cleanliness: 4,
  });
  await user.api.put('/me/privacy', {
    contactText: 'Text me: (347) 555-0118',
    fieldVisibility: { budget: 'mutual', social: 'mutual', guests: 'hidden' },
  });
  const page = await openApp(user, '/settings/preview');
  await expect(page.getByText('How you live')).toBeVisible();
  await captureScreen(page, 'profile-preview-everyone');

  await page.getByRole('radio', { name: 'Mutual follows' }).click();
  await expect(page.getByText('Text me: (347) 555-0118')).toBeVisible();
  await captureScreen(page, 'profile-preview-mutual');
});
