import { TEST_EMAILS } from '../../server/dev/test-logins';
import { HOUR_MS } from '../../server/src/shared/durations';
import { expect, test } from '../support/browser/fixtures';

async function captureEventDetails(page, captureScreen, details) {
  for (const [title, expectedText, name] of details) {
    await page.getByRole('button', { name: new RegExp(`·.*${title}.* km`) }).click();
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    await captureScreen(page, `event-detail-${name}`);
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
}

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('nearby events and their details', async ({ server, openApp, captureScreen }) => {
    const page = await openApp(await server.signInAs(TEST_EMAILS.seeker), '/events');
    await expect(page.getByText('Bed-Stuy Roommate Night')).toBeVisible();
    await captureScreen(page, 'events');

    await captureEventDetails(page, captureScreen, [
      ['Bed-Stuy Roommate Night', 'Add to calendar', 'going'],
      ['Spare Room Social', 'You’re #2 on the waitlist', 'waitlisted'],
      ['Pet People Mixer', 'No RSVP yet', 'open'],
      ['New to Brooklyn', 'This event was cancelled', 'cancelled'],
      ['Quiet Homes Tea Hour', 'This event is full', 'full'],
    ]);
    await page.getByText('New to Brooklyn').scrollIntoViewIfNeeded();
    await captureScreen(page, 'events-later');
  });

  test('an attendee’s own events', async ({ server, openApp, captureScreen }) => {
    const page = await openApp(await server.signInAs(TEST_EMAILS.seeker), '/events');
    await page.getByRole('radio', { name: 'My events' }).click();
    await expect(page.getByRole('heading', { name: 'Going' })).toBeVisible();
    await captureScreen(page, 'events-own');

    await captureEventDetails(page, captureScreen, [
      ['Tompkins Ave Table Swap', 'Open live round', 'live'],
      ['Brownstone Roommate Night', 'People I met', 'attended'],
    ]);
  });

  test('a host’s own events', async ({ server, openApp, captureScreen }) => {
    const page = await openApp(await server.signInAs(TEST_EMAILS.host), '/events');
    await page.getByRole('radio', { name: 'My events' }).click();
    await expect(page.getByRole('heading', { name: 'Hosting' })).toBeVisible();
    await captureScreen(page, 'events-hosting');

    await captureEventDetails(page, captureScreen, [
      ['Tompkins Ave Table Swap', 'Happening now', 'host-live'],
      ['Bed-Stuy Roommate Night', 'Guest list', 'host-published'],
      ['Grad Student Roommate Night', 'Delete draft', 'host-draft'],
      ['Brownstone Roommate Night', 'Thanks for hosting', 'host-ended'],
    ]);
  });
});

test('Events while loading, failed and empty', async ({
  captureScreen,
  captureLoadingAndError,
}) => {
  const page = await captureLoadingAndError('events', { appPath: '/events' });

  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('No events nearby yet')).toBeVisible();
  await captureScreen(page, 'events-empty');

  await page.getByRole('button', { name: 'Host an event' }).click();
  await expect(page.getByRole('heading', { name: 'Become a host' })).toBeVisible();
  await captureScreen(page, 'events-become-host');
  await page.getByRole('button', { name: 'Not now' }).click();

  await page.getByRole('radio', { name: 'My events' }).click();
  await expect(page.getByText('Nothing planned yet')).toBeVisible();
  await captureScreen(page, 'events-own-empty');
});

test('Events and Event Detail offline', async ({ server, openApp, captureScreen }) => {
  const event = await server.createEvent({ capacity: 12 });
  await server.createAttendees(event, ['Ana', 'Ben', 'Cy']);
  const page = await openApp(await server.createUser(), '/events');
  await expect(page.getByRole('button', { name: 'RSVP' })).toBeEnabled();
  await captureScreen(page, 'events-rsvp');

  await page.context().setOffline(true);
  await expect(page.getByText(/Offline – last updated/)).toBeVisible();
  await captureScreen(page, 'events-offline');

  await captureEventDetails(page, captureScreen, [[event.title, 'No RSVP yet', 'offline']]);
});

test('Event Detail while loading and when missing', async ({
  server,
  openApp,
  captureScreen,
  suspendRequests,
}) => {
  const draft = await server.createEvent({ isPublished: false });
  const page = await openApp(await server.createUser(), draft.path);
  await expect(page.getByText('This event isn’t available.')).toBeVisible();
  await captureScreen(page, 'event-detail-missing');

  await page.getByRole('button', { name: 'Go back' }).click();
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();

  await suspendRequests(page, draft.path);
  await page.goto(draft.path);
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await captureScreen(page, 'event-detail-loading');
});

test('a free seat after the cutoff, and leaving the waitlist', async ({
  server,
  openApp,
  captureScreen,
}) => {
  const event = await server.createEvent({ startsInMs: HOUR_MS });
  const attendees = await server.createAttendees(event, ['Ana', 'Ben', 'Cy', 'Di', 'Maya']);
  await attendees[0].api.delete(`${event.path}/rsvp`);
  const page = await openApp(attendees[4], event.path);
  await expect(page.getByRole('button', { name: 'Take the seat' })).toBeVisible();
  await captureScreen(page, 'event-detail-free-seat');

  await page.getByRole('button', { name: 'Leave waitlist' }).click();
  await expect(page.getByText('Leave the waitlist?')).toBeVisible();
  await captureScreen(page, 'event-detail-leave-dialog');
});

test('the event format, and cancelling an RSVP', async ({ server, openApp, captureScreen }) => {
  const event = await server.createEvent({ roundMinutes: 7 });
  const [attendee] = await server.createAttendees(event, ['Maya']);
  const page = await openApp(attendee, event.path);
  await expect(page.getByText('every 7 minutes')).toBeVisible();
  await page.getByText('Switch on Talk again').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-detail-format');

  await page.getByRole('button', { name: 'Cancel RSVP' }).click();
  await expect(page.getByText('Cancel your RSVP?')).toBeVisible();
  await captureScreen(page, 'event-detail-cancel-dialog');
});

test('deleting a draft', async ({ server, openApp, captureScreen }) => {
  const draft = await server.createEvent({ isPublished: false });
  const page = await openApp(draft.host, draft.path);
  await page.getByRole('button', { name: 'Delete draft' }).click();
  await expect(page.getByText('Delete this draft?')).toBeVisible();
  await captureScreen(page, 'event-detail-delete-dialog');
});

test('the longest texts, from another time zone', async ({ server, openApp, captureScreen }) => {
  const longestFields = {
    title: 'An Extraordinarily Neighborly Evening '.repeat(3).slice(0, 80),
    description: 'Swap tables and talk about dishes. '.repeat(29).slice(0, 1000),
    venueName: 'W'.repeat(80),
    venueAddress: 'Second floor, 412 Tompkins Avenue, '.repeat(6).slice(0, 200),
    capacity: 60,
  };
  const { host } = await server.createEvent(longestFields);
  await server.createEvent({ ...longestFields, host });
  const page = await openApp(await server.createUser(), '/events', { timezoneId: 'Europe/London' });
  await expect(page.getByText(/An Extraordinarily/)).toHaveCount(2);
  await captureScreen(page, 'events-longest-text');

  await page
    .getByText(/An Extraordinarily/)
    .first()
    .click();
  await expect(page.getByText('No RSVP yet')).toBeVisible();
  await captureScreen(page, 'event-detail-longest-text');

  await page.getByRole('group', { name: 'Map of the venue' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-detail-venue');
});
