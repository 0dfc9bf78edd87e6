import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

const REQUEST_LIMIT = 600;

test('legal and error pages', async ({ server, openApp, captureScreen }) => {
  const page = await openApp(undefined, null);
  for (const name of ['privacy', 'terms', 'not-found']) {
    await page.goto(`${server.url}/${name}`);
    await captureScreen(page, `page-${name}`);
  }

  for (let index = 0; index < REQUEST_LIMIT; index++) {
    await fetch(`${server.url}/terms`, { method: 'HEAD' });
  }
  expect((await page.goto(`${server.url}/terms`)).status()).toBe(429);
  await captureScreen(page, 'page-rate-limited');
});

test('account deletion pages', async ({ server, openApp, captureScreen }) => {
  const page = await openApp(undefined, `${server.url}/delete-account/confirm`);
  async function captureStep(text, name) {
    await expect(page.getByText(text)).toBeVisible();
    await page.waitForLoadState();
    await captureScreen(page, `page-delete-account-${name}`);
  }
  await captureStep('This page has expired', 'expired');

  await page.getByRole('link', { name: 'Start again' }).click();
  await page.getByLabel('Email').fill('maya@example');
  await pressButton(page, 'Send my code');
  await captureStep('Enter an email address', 'email-error');

  await page.getByLabel('Email').fill('maya@example.com');
  await pressButton(page, 'Send my code');
  await page.getByLabel('6-digit code').fill(await server.readSignInCode('maya@example.com'));
  await captureStep('We sent a code', 'code');

  await pressButton(page, 'Continue');
  await captureStep('Your profile disappears', 'confirmation');

  await pressButton(page, 'Delete my account');
  await captureStep('That’s done', 'done');
});
