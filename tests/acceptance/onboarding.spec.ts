import { DAY_MS } from '../../server/src/shared/durations';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  completeOnboarding,
  fillBasics,
  fillHousing,
  openHousingStep,
  pickPhoto,
  SAMPLE_PHOTO_PATH,
} from '../support/browser/onboarding';
import { signInWithEmail } from '../support/browser/sign-in';

const NEW_EMAIL = 'zoe@example.com';

test('check 1: onboarding opens Discover, and Me shows the saved values', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signInWithEmail(page, server, NEW_EMAIL);

  await completeOnboarding(page);

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  for (const expectedText of ['Zoë', '$800–1,200', 'Early bird', 'Looking for a room']) {
    await expect(page.getByText(expectedText, { exact: true })).toBeVisible();
  }
});

test('check 3: a minimum of 1500 and a maximum of 1000 block the step', async ({
  server,
  openApp,
}) => {
  const user = await server.createUser({ hasProfile: false });
  const page = await openApp(user);
  await openHousingStep(page);

  await fillHousing(page, '1500', '1000');

  await expect(page.getByRole('alert')).toContainText('Your minimum is above your maximum.');
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  expect(await user.api.get('/me')).toMatchObject({ hasProfile: false });
});

test('a new address gets from Welcome to a confirmed RSVP, with a photo', async ({
  server,
  openApp,
}) => {
  const event = await server.createEvent();
  const page = await openApp();

  await signInWithEmail(page, server, NEW_EMAIL);
  await pickPhoto(page, SAMPLE_PHOTO_PATH);
  await expect(page.getByRole('button', { name: 'Remove photo' })).toBeVisible();
  await completeOnboarding(page);
  await page.getByRole('tab', { name: 'Events' }).click();
  await page.getByRole('button', { name: event.title }).click();
  await pressButton(page, 'RSVP');

  await expect(page.getByRole('button', { name: 'Cancel RSVP' })).toBeVisible();
  const user = await server.signInAs(NEW_EMAIL);
  expect((await user.api.get(event.path)).rsvp.state).toBe('confirmed');
  expect((await user.api.get('/me/profile')).photoUrl).toMatch(/^\/photos\//);
  expect((await user.api.get('/me/privacy')).showOnMap).toBe(false);
});

test('shows the server’s reason for refusing a file that is not a photo', async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.createUser({ hasProfile: false }));

  await pickPhoto(page, { name: 'photo.png', mimeType: 'image/png', buffer: Buffer.from('text') });

  await expect(page.getByRole('alert')).toContainText('We couldn’t read that photo.');
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('scrolls up to the first error', async ({ server, openApp }) => {
    const page = await openApp(await server.createUser({ hasProfile: false }));
    await fillBasics(page);
    await page.getByRole('textbox', { name: 'First name' }).clear();
    await page.getByRole('link', { name: 'Read the terms' }).scrollIntoViewIfNeeded();
    await expect(page.getByRole('textbox', { name: 'First name' })).not.toBeInViewport();

    await pressButton(page, 'Continue');

    await expect(page.getByText('Enter your first name.')).toBeInViewport();
  });

  test('returns to Housing and scrolls to a date that the server refuses', async ({
    server,
    openApp,
  }) => {
    const page = await openApp(await server.createUser({ hasProfile: false }));
    await server.advanceClock(28 * DAY_MS);

    await completeOnboarding(page);

    await expect(page.getByText('Choose today or a later date.')).toBeInViewport();
    await expect(page.getByRole('textbox', { name: 'Maximum' })).toHaveValue('1,200');
  });
});
