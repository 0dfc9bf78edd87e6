import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

async function openProfileMenu(server, openApp) {
  const { userId } = await server.createUser({ firstName: 'Theo' });
  const page = await openApp(await server.createUser(), `/profiles/${userId}`);
  await page.getByRole('button', { name: 'More options' }).click();
  return page;
}

test('report form, its error and its confirmation', async ({ server, openApp, captureScreen }) => {
  const page = await openProfileMenu(server, openApp);
  await page.getByRole('button', { name: /^Report/ }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Choose a reason, or tell us what happened.')).toBeVisible();
  await captureScreen(page, 'report-error');

  await page.getByRole('radio', { name: 'Scam or spam' }).click();
  await page.getByLabel('What happened?').fill('Asked for a deposit before any viewing.');
  await captureScreen(page, 'report');

  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report sent')).toBeVisible();
  await captureScreen(page, 'report-sent');
});

test('profile menu and block', async ({ server, openApp, captureScreen }) => {
  const page = await openProfileMenu(server, openApp);
  await captureScreen(page, 'profile-menu');

  await page.getByRole('button', { name: /^Block/ }).click();
  await captureScreen(page, 'block-confirmation');

  await page.getByRole('button', { name: 'Block Theo' }).click();
  await expect(page.getByText('Theo is blocked')).toBeVisible();
  await captureScreen(page, 'block-done');
});

test('blocked people, listed and empty', async ({ server, openApp, captureScreen }) => {
  const firstNames = ['Theo', 'Maximiliana-Alexandrina Sophie'];
  const viewer = await server.createUser();
  for (const firstName of firstNames) {
    const { userId } = await server.createUser({ firstName });
    await viewer.api.post('/blocks', { targetId: userId });
  }
  const page = await openApp(viewer, '/profiles/unknown');
  await expect(page.getByText('This profile isn’t available.')).toBeVisible();
  await captureScreen(page, 'profile-unavailable-report');
  await pressButton(page, 'Report or block');
  await pressButton(page, /^Block/);
  await pressButton(page, 'Block this person');
  await expect(page.getByText('This person is blocked')).toBeVisible();

  await page.goto('/settings/blocked');
  await expect(page.getByText('Theo')).toBeVisible();
  await captureScreen(page, 'blocked-people');

  for (const name of [...firstNames, 'the person you blocked']) {
    await page.getByRole('button', { name: `Unblock ${name}` }).click();
    if (name === 'Theo') await captureScreen(page, 'unblock-confirmation');
    await pressButton(page, 'Yes, unblock');
  }
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await expect(page.getByText(/is unblocked/)).toHaveCount(0);
  await captureScreen(page, 'blocked-people-empty');
});
