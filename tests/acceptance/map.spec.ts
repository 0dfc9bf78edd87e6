import { expect, test } from '../support/browser/fixtures';

async function getPinPosition(page, name) {
  const { x, y, width, height } = await page.getByRole('img', { name }).boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const getCenterPosition = (page) => getPinPosition(page, 'The center of your search area');

async function measureCircleRadius(page) {
  const center = await getCenterPosition(page);
  const label = await getPinPosition(page, 'Your radius');
  return Math.hypot(label.x - center.x, label.y - center.y);
}

test('check 8: a user who turns off showOnMap has no pin and stays in Discover', async ({
  server,
  openApp,
}) => {
  const owner = await server.createUser({ firstName: 'Priya' });
  const viewer = await server.createUser();
  const earlierPage = await openApp(viewer, '/map');
  await expect(earlierPage.getByRole('button', { name: '1 person near' })).toBeVisible();

  const ownerPage = await openApp(owner, '/me');
  await ownerPage.getByRole('button', { name: 'Privacy' }).click();
  await ownerPage.getByRole('switch', { name: 'Show me on the map' }).click();
  await expect.poll(() => owner.api.get('/me/privacy')).toMatchObject({ showOnMap: false });

  const page = await openApp(viewer, '/map');
  await expect(page.getByText('0 people')).toBeVisible();
  await expect(page.getByRole('button', { name: '1 person near' })).toHaveCount(0);
  await page.getByRole('tab', { name: 'Discover' }).click();
  await expect(page.getByText('Priya')).toBeVisible();
});

test('a drag pans the map, and the recenter button restores it', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/map');
  await expect(page.getByText('0 people')).toBeVisible();
  const { x, y } = await getCenterPosition(page);

  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 80, y, { steps: 4 });
  await page.mouse.up();
  await expect.poll(async () => (await getCenterPosition(page)).x).toBeCloseTo(x + 80, 0);

  await page.getByRole('button', { name: 'Back to my search area' }).click();
  await expect.poll(async () => (await getCenterPosition(page)).x).toBeCloseTo(x, 0);
});

test('a double tap zooms in, and the wheel zooms out', async ({ server, openApp }) => {
  const page = await openApp(await server.createUser(), '/map');
  await expect(page.getByText('0 people')).toBeVisible();
  const { x, y } = await getCenterPosition(page);
  const initialRadius = await measureCircleRadius(page);

  await page.mouse.dblclick(x, y);
  await expect.poll(() => measureCircleRadius(page)).toBeCloseTo(2 * initialRadius, 0);

  await page.mouse.wheel(0, 240);
  await expect.poll(() => measureCircleRadius(page)).toBeLessThan(1.9 * initialRadius);
});

test('a downward drag closes the preview sheet', async ({ server, openApp }) => {
  await server.createUser({ firstName: 'Priya' });
  const page = await openApp(await server.createUser(), '/map');
  await page.getByRole('button', { name: '1 person near' }).click();
  const scoreRing = page.getByRole('img', { name: '100% match' });
  await scoreRing.hover();
  const { x, y } = await scoreRing.boundingBox();

  await page.mouse.down();
  await page.mouse.move(x, y + 160, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('region', { name: 'Preview' })).toHaveCount(0);
});
