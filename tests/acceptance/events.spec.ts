import { HOUR_MS } from '../../server/src/shared/durations';
import { expect, test } from '../support/browser/fixtures';

const OFFLINE_BANNER = /^Offline – last updated \d{1,2}:\d{2}/;

async function expectDisabledRsvp(page) {
  const rsvpButton = page.getByRole('button', { name: 'RSVP' });
  await expect(page.getByRole('alert').getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(rsvpButton).toBeDisabled();
  await rsvpButton.click({ force: true });
  await expect(page.getByText('You’re offline. Reconnect to RSVP.').last()).toBeVisible();
}

test('check 4: the fifth RSVP to an event of capacity 4 is waitlisted at position 1', async ({
  server,
  openApp,
}) => {
  const event = await server.createEvent({ capacity: 4 });
  await server.createAttendees(event, ['Ana', 'Ben', 'Cy', 'Di']);
  const user = await server.createUser();
  const page = await openApp(user, '/events');

  await page.getByRole('button', { name: /Waitlist.*Roommate Night/ }).click();
  await expect(page.getByText('4 of 4 going')).toBeVisible();
  await page.getByRole('button', { name: 'Join waitlist' }).click();

  await expect(page.getByText('You’re #1 on the waitlist')).toBeVisible();
  expect((await user.api.get(event.path)).rsvp).toEqual({ state: 'waitlisted', waitlistPos: 1 });
});

test('check 6: a cancellation 1 hour before the start promotes nobody', async ({
  server,
  openApp,
}) => {
  const event = await server.createEvent({ capacity: 4, startsInMs: 5 * HOUR_MS });
  const attendees = await server.createAttendees(event, ['Ana', 'Ben', 'Cy', 'Di', 'Maya']);
  await server.advanceClock(4 * HOUR_MS);

  const confirmedPage = await openApp(attendees[0], event.path);
  await confirmedPage.getByRole('button', { name: 'Cancel RSVP' }).click();
  await confirmedPage.getByRole('button', { name: 'Give up my seat' }).click();
  await expect(confirmedPage.getByText('3 of 4 going')).toBeVisible();
  expect((await attendees[4].api.get(event.path)).rsvp).toEqual({
    state: 'waitlisted',
    waitlistPos: 1,
  });

  const waitlistedPage = await openApp(attendees[4], event.path);
  await expect(waitlistedPage.getByText('3 of 4 going')).toBeVisible();
  await expect(waitlistedPage.getByText('You’re #1 on the waitlist')).toBeVisible();
  await waitlistedPage.getByRole('button', { name: 'Take the seat' }).click();
  await expect(waitlistedPage.getByText('You’re going')).toBeVisible();
  await expect(waitlistedPage.getByText('4 of 4 going')).toBeVisible();
});

test('check 11: offline, Events shows the cached list and disables RSVP until reconnection', async ({
  server,
  openApp,
}) => {
  const event = await server.createEvent();
  const page = await openApp(await server.createUser(), '/events');
  await expect(page.getByText(event.title)).toBeVisible();
  await page.getByRole('tab', { name: 'Discover' }).click();

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Events' }).click();
  await expect(page.getByText(event.title)).toBeVisible();
  await expectDisabledRsvp(page);

  await page.context().setOffline(false);
  await expect(page.getByText(OFFLINE_BANNER)).toHaveCount(0);
  await page.getByRole('button', { name: 'RSVP' }).click();
  await expect(page.getByText('You’re going')).toBeVisible();
});

test('check 11: after an offline cold start, the cached list and its details open', async ({
  server,
  openApp,
}) => {
  const event = await server.createEvent();
  const page = await openApp(await server.createUser(), '/events');
  await page.waitForFunction((eventId) => JSON.stringify(localStorage).includes(eventId), event.id);

  await page.route(`${server.url}/**`, (route) => route.abort());
  await page.reload();
  await expectDisabledRsvp(page);
  await page.getByText(event.title).click();
  await expect(page.getByText(event.venueName)).toBeVisible();
  await expectDisabledRsvp(page);

  await page.unrouteAll();
  await expect(page.getByText(OFFLINE_BANNER)).toHaveCount(0);
  await page.getByRole('button', { name: 'RSVP' }).click();
  await expect(page.getByText('1 of 4 going')).toBeVisible();
});
