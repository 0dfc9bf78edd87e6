import { expect, test } from '../support/browser/fixtures';

test('Welcome, email and code entry', async ({ server, openApp, captureScreen }) => {
  const page = await openApp();
  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
  await captureScreen(page, 'welcome');

  await page.getByRole('button', { name: 'Sign in with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('maya@example');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-email-error');

  await page.getByRole('textbox', { name: 'Email' }).fill('maya@example.com');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Sign-in code').fill('4827');
  await captureScreen(page, 'sign-in-code');

  const code = await server.readSignInCode('maya@example.com');
  await page.getByLabel('Sign-in code').fill(code === '482700' ? '482701' : '482700');
  await expect(page.getByText('That code isn’t right.')).toBeVisible();
  await captureScreen(page, 'sign-in-code-error');
});

test('not-found screen', async ({ openApp, captureScreen }) => {
  const page = await openApp(undefined, '/unknown-route');
  await expect(page.getByText('Nobody’s home')).toBeVisible();
  await captureScreen(page, 'not-found');

  await page.getByRole('button', { name: 'Back to Housewarm' }).click();
  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
});
