import { readFile } from 'node:fs/promises';

import { expect, test } from '../support/browser/fixtures';
import { createMutualFollow } from '../support/browser/follows';
import { suspendFirstRequest } from '../write-controls/write-controls';

test('check 12: a deleted profile is absent from Discover, Map and Connections', async ({
  server,
  openApp,
}) => {
  const owner = await server.createUser({ firstName: 'Priya' });
  const remainingUser = await server.createUser({ firstName: 'Noah' });
  const viewer = await server.createUser();
  for (const user of [owner, remainingUser]) await createMutualFollow(user, viewer);
  expect((await viewer.api.get('/map')).cells).toMatchObject([{ profileCount: 2 }]);

  const ownerPage = await openApp(owner, '/me');
  await ownerPage.getByRole('button', { name: 'Delete account' }).click();
  await ownerPage.getByLabel('Type DELETE to confirm').fill('Delete ');
  await ownerPage.getByRole('button', { name: 'Delete my account' }).click();
  await expect(ownerPage.getByRole('button', { name: 'Sign in with email' })).toBeVisible();

  const page = await openApp(viewer, '/map');
  await expect(page.getByRole('button', { name: '1 person near' })).toBeVisible();
  for (const path of ['/', '/connections']) {
    await page.goto(path);
    await expect(page.getByText('Noah', { exact: true })).toBeVisible();
    await expect(page.getByText('Priya')).toHaveCount(0);
  }
});

test('Download my data saves the account as JSON', async ({ server, openApp }) => {
  const user = await server.createUser();
  const page = await openApp(user, '/me');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: 'Download my data' }).click();

  const json = await readFile(await (await download).path(), 'utf8');
  expect(JSON.parse(json)).toHaveProperty('exportedAt');
  expect(json).toContain(user.email);
});

test('a write whose response was lost has no second effect when resent', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser();
  const page = await openApp(user, '/settings/privacy');
  await page.getByRole('button', { name: 'Contact for mutuals' }).click();
  await page.getByLabel('How to reach you').fill('first value');
  const { routePromise } = await suspendFirstRequest(page, server, 'PUT /me/privacy');
  await page.getByRole('button', { name: 'Save' }).click();
  const route = await routePromise;
  await route.fetch();
  await user.api.put('/me/privacy', { contactText: 'second value' });

  await route.abort();

  await expect(page.getByLabel('How to reach you')).toHaveCount(0);
  expect(await user.api.get('/me/privacy')).toMatchObject({ contactText: 'second value' });
});
