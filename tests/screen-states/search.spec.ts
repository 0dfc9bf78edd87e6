import { getNewYorkDate } from '../../server/dev/seed/new-york-time';
import { TEST_EMAILS } from '../../server/dev/test-logins';
import { DAY_MS } from '../../server/src/shared/durations';
import { getButton, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { fillBasics, fillLifestyle } from '../support/browser/onboarding';

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('Could work, Dealbreakers and I found someone', async ({
    server,
    openApp,
    captureScreen,
  }) => {
    const page = await openApp(await server.signInAs(TEST_EMAILS.seeker));
    await page.getByRole('checkbox', { name: 'Could work' }).click();
    await expect(page.getByText(/^\d+ hidden: /)).toBeVisible();
    await captureScreen(page, 'discover-could-work');

    await page.getByRole('tab', { name: 'Me', exact: true }).click();
    await expect(page.getByText('People see you in Discover and on the map.')).toBeVisible();
    await captureScreen(page, 'search-active');

    await pressButton(page, 'I found someone');
    await expect(page.getByRole('switch', { name: 'Give up my seat' })).toBeVisible();
    await captureScreen(page, 'search-finish-sheet');

    await pressButton(page, 'Finish my search');
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await captureScreen(page, 'search-found');

    await page.getByRole('tab', { name: 'Discover' }).click();
    await expect(page.getByText('You finished your search.')).toBeVisible();
    await captureScreen(page, 'discover-unlisted');

    await pressButton(page, 'Change');
    await pressButton(page, /^Dealbreakers/);
    await page.getByRole('checkbox', { name: 'Women' }).click();
    await captureScreen(page, 'dealbreakers');
  });
});

test('everyone hidden, and the notices of restricted fields', async ({
  server,
  openApp,
  captureScreen,
}) => {
  await server.createUser({ smoking: 'yes' });
  await server.createUser({ role: 'holder', roomRent: 2400 });
  const user = await server.createUser();
  await user.api.put('/me/privacy', { fieldVisibility: { gender: 'mutual', smoking: 'hidden' } });
  const page = await openApp(user);
  await page.getByRole('checkbox', { name: 'Could work' }).click();
  await expect(getButton(page, 'Show them anyway')).toBeVisible();
  await captureScreen(page, 'discover-all-hidden');

  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await pressButton(page, /^Dealbreakers/);
  await page.getByText('someone could notice').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dealbreakers-notices');

  await pressButton(page, 'Back');
  await pressButton(page, /^Privacy,/);
  await page.getByText('Birth year').evaluate((element) => element.scrollIntoView());
  await captureScreen(page, 'privacy-dealbreaker-notice');
});

test('gender and dealbreakers in onboarding', async ({ server, openApp, captureScreen }) => {
  const page = await openApp(await server.createUser({ hasProfile: false }));
  await fillBasics(page);
  await page.getByRole('radio', { name: 'Woman' }).click();
  await captureScreen(page, 'onboarding-gender');

  await pressButton(page, 'Continue');
  await fillLifestyle(page);
  await expect(page.getByRole('switch', { name: 'No smokers' })).toBeInViewport();
  await page.getByRole('checkbox', { name: 'Women' }).click();
  await page.getByRole('switch', { name: 'No smokers' }).click();
  await captureScreen(page, 'onboarding-dealbreakers');
});

test('Still looking, and the automatic pause', async ({ server, openApp, captureScreen }) => {
  const tomorrow = getNewYorkDate(server.getTime(), 1);
  const user = await server.createUser({ moveInFrom: tomorrow, moveInTo: tomorrow });
  await server.advanceClock(3 * DAY_MS);
  const page = await openApp(user, '/notifications');
  await expect(getButton(page, /Still looking/)).toBeVisible();
  await captureScreen(page, 'notifications-still-looking');

  await pressButton(page, /Still looking/);
  await expect(page.getByText('we’ll pause your profile on')).toBeVisible();
  await captureScreen(page, 'search-still-looking');

  await server.advanceClock(7 * DAY_MS);
  await page.clock.setSystemTime(server.getTime());
  await page.reload();
  await expect(page.getByText('New dates bring you back.')).toBeVisible();
  await captureScreen(page, 'search-auto-paused');
});
