import { expect, test } from '../support/browser/fixtures';

test('returns to Welcome and deletes the token after a 401', async ({ server, openApp }) => {
  await server.createUser({ firstName: 'Noah' });
  const user = await server.createUser();
  const page = await openApp(user);
  await expect(page.getByText('Noah')).toBeVisible();

  // The session is revoked while a request is in flight, so the server responds to it with 401.
  await page.route(
    (url) => url.searchParams.has('searchText'),
    async (route) => {
      await user.api.delete('/auth/session');
      await route.continue();
    },
    { times: 1 },
  );
  await page.getByRole('searchbox', { name: 'Name or neighborhood' }).fill('Noah');

  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(user.token);
});

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('signs in with one tap on a test login', async ({ openApp }) => {
    const page = await openApp(undefined, '/welcome?test-logins');

    await page.getByRole('button', { name: 'Seeker' }).click();

    await expect(page.getByText('Noah', { exact: true })).toBeVisible();
  });
});

test('shows the preview at phone width in a desktop window', async ({ openApp }) => {
  const page = await openApp(undefined, '/', { viewport: { width: 1440, height: 900 } });

  const signInButton = page.frameLocator('iframe').getByRole('button', { name: /^Sign in/ });

  expect((await signInButton.boundingBox()).width).toBeLessThan(390);
});
