import { getButton, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { lockEmail, readSignInLink, submitEmail } from '../support/browser/sign-in';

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

test('a locked address signs in with a link', async ({ server, openApp, captureScreen }) => {
  const { email } = await server.createUser({ email: 'maya+rooms@example.com' });
  await lockEmail(server, email);
  const page = await openApp(undefined, '/sign-in/email');
  await submitEmail(page, email);
  await expect(getButton(page, 'Email me a link')).toBeVisible();
  await captureScreen(page, 'sign-in-locked');

  await pressButton(page, 'Email me a link');
  await expect(page.getByText('We sent a sign-in link')).toBeVisible();
  await captureScreen(page, 'sign-in-link-sent');

  const { href: linkUrl } = await readSignInLink(server, email);
  await page.goto(linkUrl);
  await captureScreen(page, 'page-sign-in-link');

  const appUrl = await page.getByRole('link', { name: 'Open in the app' }).getAttribute('href');
  await page.goto(appUrl.replace('housewarm://', '/'));
  await expect(page.getByText(email)).toBeVisible();
  await captureScreen(page, 'sign-in-link');

  await pressButton(page, 'Sign in');
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
  expect((await page.goto(linkUrl)).status()).toBe(410);
  await captureScreen(page, 'page-sign-in-link-expired');
});

test('not-found screen', async ({ openApp, captureScreen }) => {
  const page = await openApp(undefined, '/unknown-route');
  await expect(page.getByText('Nobody’s home')).toBeVisible();
  await captureScreen(page, 'not-found');

  await page.getByRole('button', { name: 'Back to Housewarm' }).click();
  await expect(page.getByRole('button', { name: 'Sign in with email' })).toBeVisible();
});
