import { TEST_EMAILS } from '../../server/dev/test-logins';
import { getButton, pressButton, selectOption } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { openHousingStep, pickDate } from '../support/browser/onboarding';
import { createRoomPhotoFile, pickRoomPhotos } from '../support/browser/rooms';

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('a room in Discover, on its profile and at full screen', async ({
    server,
    openApp,
    captureScreen,
  }) => {
    const page = await openApp(await server.signInAs(TEST_EMAILS.seeker));
    await expect(page.getByText('a month').first()).toBeInViewport();
    await captureScreen(page, 'room-discover');

    await page.getByRole('button', { name: /Priya/ }).first().click();
    await getButton(page, 'Room photo 1 of 4').locator('img').first().waitFor();
    await captureScreen(page, 'room-profile');

    await pressButton(page, 'Room photo 1 of 4');
    await pressButton(page, 'Next photo');
    await expect(page.getByText('2 of 4')).toBeVisible();
    await captureScreen(page, 'room-full-screen');
  });

  test('Your room', async ({ server, openApp, captureScreen, failRequests, suspendRequests }) => {
    const page = await openApp(await server.signInAs(TEST_EMAILS.holder), '/settings/room');
    await failRequests(page, '/me/room-photos');
    await pickRoomPhotos(page, [await createRoomPhotoFile(1)]);
    await getButton(page, 'Retry failed photo').waitFor();
    await suspendRequests(page, '/me/room-photos');
    await pickRoomPhotos(page, [await createRoomPhotoFile(2)]);
    await expect(page.getByText('Uploading…')).toBeVisible();
    await captureScreen(page, 'room-editor-uploads');

    await pressButton(page, 'Photo 2');
    await getButton(page, 'Make cover').waitFor();
    await captureScreen(page, 'room-editor-photo');

    await pressButton(page, 'Close');
    await pressButton(page, /^Area,/);
    await page.getByRole('radio', { name: 'Flatbush' }).waitFor();
    await captureScreen(page, 'room-editor-area');

    await page.goto('/settings/preview');
    await getButton(page, 'Room photo 1 of 4').locator('img').first().waitFor();
    await captureScreen(page, 'room-preview');

    await page.goto('/settings/profile?section=housing');
    await page.getByRole('textbox', { name: 'Deposit' }).waitFor();
    await captureScreen(page, 'room-housing');

    await selectOption(page, 'Profile section', 'Basics');
    await page.getByRole('radio', { name: 'I need a room' }).click();
    await pressButton(page, 'Save');
    await expect(page.getByText('Delete your room?')).toBeVisible();
    await captureScreen(page, 'room-delete');
  });
});

test('a new room without photos', async ({ server, openApp, captureScreen }) => {
  await server.createUser({ firstName: 'Jonas', role: 'holder' });
  const page = await openApp(await server.createUser({ hasProfile: false }));
  await openHousingStep(page, 'I have a room');
  await page.getByRole('textbox', { name: 'Monthly rent' }).fill('0');
  await pickDate(page, 'Available from', 30);
  await pickDate(page, 'From', 40);
  await getButton(page, 'Move it').scrollIntoViewIfNeeded();
  await captureScreen(page, 'room-questions');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Use my location');
  await selectOption(page, 'Neighborhood name', 'Brownsville');
  await expect(page.getByRole('heading', { name: 'Near Brownsville' })).toBeVisible();
  await captureScreen(page, 'room-neighborhood');

  await pressButton(page, 'Save and see my matches');
  await expect(page.getByText('Jonas')).toBeVisible();
  await captureScreen(page, 'room-invitation');

  await pressButton(page, 'Add photos');
  await expect(page.getByText('0 of 6')).toBeVisible();
  await captureScreen(page, 'room-editor-empty');
});
