import { BROOKLYN_CENTER } from '../../server/tests/support/test-inputs';
import { pressButton, selectOption } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

test('editing the profile changes Me and the scores in Discover', async ({ server, openApp }) => {
  await server.createUser({ firstName: 'Noah' });
  const page = await openApp(await server.createUser());
  await expect(page.getByRole('button', { name: /Noah.*100/ })).toBeVisible();

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await pressButton(page, 'Edit profile');
  await selectOption(page, 'Profile section', 'Lifestyle');
  await selectOption(page, 'Cleanliness', '5');
  await pressButton(page, 'Save');

  await expect(page).toHaveURL('/me');
  await expect(page.getByText('Spotless')).toBeVisible();
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(page.getByRole('button', { name: /Noah.*90/ })).toBeVisible();
});

test('a wider radius adds a distant profile to Discover and shows on Me', async ({
  server,
  openApp,
}) => {
  const searchArea = { ...BROOKLYN_CENTER, lat: BROOKLYN_CENTER.lat + 0.3, radiusKm: 1 };
  await server.createUser({ firstName: 'Noah', searchArea });
  const page = await openApp(await server.createUser());
  await expect(page.getByText('No one in your area yet')).toBeVisible();

  await pressButton(page, /^Search area/);
  const slider = page.getByRole('slider', { name: 'Search radius' });
  await expect(slider).toBeVisible();
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width - 1, y: height / 2 } });
  await pressButton(page, 'Save');

  await expect(page.getByText('Noah', { exact: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(page.getByRole('button', { name: /^Location and radius.* 50 km$/ })).toBeVisible();
});
