import { TEST_EMAILS } from '../../server/dev/test-logins';
import { expect, test } from '../support/browser/fixtures';
import { createMutualFollow } from '../support/browser/follows';

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('the three Connections segments', async ({ server, openApp, captureScreen }) => {
    const page = await openApp(await server.signInAs(TEST_EMAILS.seeker), '/connections');
    await expect(page.getByText('Suggested a meet-up')).toBeVisible();
    await captureScreen(page, 'connections-mutual');

    await page.getByRole('radio', { name: /Following/ }).click();
    await expect(page.getByText('Dana hasn’t followed back yet')).toBeVisible();
    await captureScreen(page, 'connections-following');

    await page.getByRole('radio', { name: /Followers/ }).click();
    await expect(page.getByRole('button', { name: 'Follow back Luis' })).toBeVisible();
    await captureScreen(page, 'connections-followers');
  });

  test('offline Connections with the longest text', async ({ server, openApp, captureScreen }) => {
    const viewer = await server.signInAs(TEST_EMAILS.seeker);
    await createMutualFollow(viewer, await server.signInAs('longest-text@example.com'));
    const page = await openApp(viewer, '/connections');
    await expect(page.getByRole('button', { name: /^Copy/ }).first()).toBeVisible();
    await page.context().setOffline(true);
    await expect(page.getByText(/Offline – last updated/)).toBeVisible();
    await captureScreen(page, 'connections-offline');
  });
});

test('Connections loading, failed and empty', async ({ captureScreen, captureLoadingAndError }) => {
  const page = await captureLoadingAndError('connections', {
    appPath: '/connections',
    apiPath: '/follows',
  });

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('You aren’t following anyone yet')).toBeVisible();
  await captureScreen(page, 'connections-empty');
});

test('contact text invitation and reminder', async ({ server, openApp, captureScreen }) => {
  const viewer = await server.createUser();
  await createMutualFollow(viewer, await server.createUser({ firstName: 'Priya' }));
  const page = await openApp(viewer, '/connections');
  await expect(page.getByText('You have a mutual follow')).toBeVisible();
  await captureScreen(page, 'connections-invitation');

  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Share your contact details')).toBeVisible();
  await captureScreen(page, 'connections-no-contact-text');
});

test('Followers after changes by other users', async ({ server, openApp, captureScreen }) => {
  const viewer = await server.createUser();
  const [luis, priya, noah] = await Promise.all(
    ['Luis', 'Priya', 'Noah'].map((firstName) => server.createUser({ firstName })),
  );
  for (const { api } of [viewer, priya]) await api.put('/me/privacy', { contactText: '555-0142' });
  await luis.api.post('/follows', { followeeId: viewer.userId });
  await createMutualFollow(viewer, priya);
  const page = await openApp(viewer, '/connections');
  await page.getByRole('radio', { name: 'Followers 2' }).click();
  const followButton = page.getByRole('button', { name: 'Follow back Luis' });
  const expectedBox = await followButton.boundingBox();
  await expect(page.getByText('555-0142')).toBeVisible();

  await priya.api.post('/blocks', { targetId: viewer.userId });
  await noah.api.post('/follows', { followeeId: viewer.userId });

  await expect(page.getByText('555-0142')).toHaveCount(0);
  await expect(page.getByRole('button', { name: '1 new connection' })).toBeVisible();
  expect((await followButton.boundingBox()).y).toBeCloseTo(expectedBox.y, 0);
  await captureScreen(page, 'connections-changed');
});
