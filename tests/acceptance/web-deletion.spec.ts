import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

test('deletes an account from the privacy policy without JavaScript', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ email: 'sam@xn--mller-kva.example' });
  const page = await openApp(undefined, `${server.url}/privacy`, { javaScriptEnabled: false });

  await page.getByRole('link', { name: 'delete it on the web' }).click();
  await page.getByLabel('Email').fill('Sam Lee <sam@müller.example>');
  await pressButton(page, 'Send my code');
  const code = await server.readSignInCode('sam@müller.example');
  await page.getByLabel('6-digit code').fill(`9:41 AM ${code} is your code`);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Delete my account');

  await expect(page.getByRole('heading', { name: 'That’s done' })).toBeVisible();
  await expect(user.api.get('/me')).rejects.toThrow('returned 401');
});
