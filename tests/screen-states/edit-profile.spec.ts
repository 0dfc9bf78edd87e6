import { pressButton, pressMap, selectOption } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

test('Edit profile', async ({ server, openApp, captureScreen }) => {
  const user = await server.createUser({
    firstName: 'Maximiliana-Alexandrina Joséfa',
    bio: ''.padEnd(300, 'I cook on Saturdays and share. '),
  });
  const page = await openApp(user, '/settings/profile');
  await expect(page.getByText('300/300')).toBeVisible();
  await captureScreen(page, 'edit-profile-longest-text');

  await selectOption(page, 'Profile section', 'Housing');
  await page.getByRole('switch', { name: 'I have a pet' }).click();
  await captureScreen(page, 'edit-profile-housing');

  await pressButton(page, 'Back');
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreen(page, 'edit-profile-discard');
});

test('Location and radius', async ({ server, openApp, captureScreen }) => {
  const page = await openApp(await server.createUser(), '/settings/location');
  await expect(page.getByRole('heading', { name: /^Near / })).toBeVisible();
  await captureScreen(page, 'edit-location');

  await page.context().setOffline(true);
  await pressMap(page, 'Map for picking your search area', { x: 100, y: 150 });
  await expect(page.getByRole('heading', { name: 'Spot picked' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
  await captureScreen(page, 'edit-location-offline');
});
