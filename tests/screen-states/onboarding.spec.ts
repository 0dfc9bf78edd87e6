import { pressButton, pressMap } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  fillBasics,
  fillBudget,
  fillHousing,
  fillLifestyle,
  openHousingStep,
  pickDate,
  pickPhoto,
  SAMPLE_PHOTO_PATH,
} from '../support/browser/onboarding';

function denyPermission(page, permission) {
  return page.evaluate(
    (name) => localStorage.setItem('housewarm.dev.deniedPermissions', name),
    permission,
  );
}

test('Basics and Lifestyle', async ({ server, openApp, captureScreen }) => {
  const page = await openApp(await server.createUser({ hasProfile: false }));
  await expect(page.getByText('Step 1 of 4')).toBeVisible();
  await captureScreen(page, 'onboarding-basics-empty');

  await page.getByRole('textbox', { name: 'Birth year' }).fill('27');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Enter your first name.')).toBeInViewport();
  await captureScreen(page, 'onboarding-basics-errors');

  await fillBasics(page);
  await pickPhoto(page, SAMPLE_PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await page.getByRole('heading').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'onboarding-basics');

  await pressButton(page, 'Continue');
  await expect(page.getByText('Step 2 of 4')).toBeVisible();
  await pressButton(page, 'Continue');
  await expect(page.getByText('Choose your sleep schedule.')).toBeInViewport();
  await captureScreen(page, 'onboarding-lifestyle-errors');

  await fillLifestyle(page);
  await captureScreen(page, 'onboarding-lifestyle');
});

test('photo failures and sign-out', async ({
  server,
  openApp,
  captureScreen,
  failRequests,
  suspendRequests,
}) => {
  const page = await openApp(await server.createUser({ hasProfile: false }));
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'onboarding-sign-out');
  await pressButton(page, 'Stay signed in');

  await denyPermission(page, 'photos');
  await pressButton(page, 'Add a photo');
  await expect(page.getByText('Photo access is off')).toBeVisible();
  await captureScreen(page, 'onboarding-photo-denied');
  await pressButton(page, 'Settings');

  await failRequests(page, '/me/photo');
  await pickPhoto(page, SAMPLE_PHOTO_PATH);
  await expect(page.getByText('Your photo change wasn’t saved')).toBeVisible();
  await captureScreen(page, 'onboarding-photo-error');

  await suspendRequests(page, '/me/photo');
  await pressButton(page, 'Retry');
  await expect(page.getByText('Uploading…')).toBeVisible();
  await captureScreen(page, 'onboarding-photo-uploading');
});

test('Housing and Location', async ({ server, openApp, captureScreen, failRequests }) => {
  const page = await openApp(await server.createUser({ hasProfile: false }));
  await openHousingStep(page);
  await expect(page.getByText('Step 3 of 4')).toBeVisible();
  await captureScreen(page, 'onboarding-housing-empty');

  await fillHousing(page, '1500', '1000');
  await expect(page.getByText('Fix your budget to continue')).toBeVisible();
  await captureScreen(page, 'onboarding-housing-budget-error');

  await fillBudget(page, '800', '1200');
  await pressButton(page, 'Continue');
  await expect(page.getByText('Step 4 of 4')).toBeVisible();
  await captureScreen(page, 'onboarding-location-empty');

  await denyPermission(page, 'location');
  await pressButton(page, 'Use my location');
  await expect(page.getByText('Location access is off')).toBeVisible();
  await captureScreen(page, 'onboarding-location-denied');

  await pressMap(page, 'Map for picking your search area', { x: 235, y: 170 });
  await expect(page.getByRole('heading', { name: /^Near / })).toBeVisible();
  await captureScreen(page, 'onboarding-location');

  await failRequests(page, '/me/profile');
  await pressButton(page, 'Save and see my matches');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'onboarding-save-error');
});

test('room block and currency picker', async ({ server, openApp, captureScreen }) => {
  const page = await openApp(await server.createUser({ hasProfile: false }));
  await openHousingStep(page, 'I have a room');
  await pressButton(page, 'Currency, USD');
  await expect(page.getByRole('radio', { name: 'US Dollar' })).toBeChecked();
  await captureScreen(page, 'onboarding-currency');

  await page.getByRole('searchbox').fill('doubloon');
  await expect(page.getByText('No currency matches that.')).toBeVisible();
  await captureScreen(page, 'onboarding-currency-empty');

  await page.getByRole('searchbox').fill('rupiah');
  await page.getByRole('radio', { name: 'Indonesian Rupiah' }).click();
  await page.getByRole('textbox', { name: 'Monthly rent' }).fill('Rp 12.500.000');
  await fillHousing(page, '10000000', '15000000');
  await pickDate(page, 'Available from', 24);
  await captureScreen(page, 'onboarding-housing-holder');
});
