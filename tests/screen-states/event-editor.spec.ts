import { MINUTE_MS } from '../../server/src/shared/durations';
import { pressButton, pressMap } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

test('a new event, its errors and the venue picker', async ({ server, openApp, captureScreen }) => {
  const page = await openApp(await server.createUser({ isHost: true }), '/events/new');
  await expect(page.getByLabel('Title')).toBeVisible();
  await captureScreen(page, 'event-editor-new');

  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Give your event a title.')).toBeVisible();
  await captureScreen(page, 'event-editor-errors');

  await page.evaluate(() => localStorage.setItem('housewarm.dev.deniedPermissions', 'location'));
  await page.getByRole('button', { name: 'Drop pin' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await expect(page.getByText('Location access is off')).toBeVisible();
  await captureScreen(page, 'event-editor-location-denied');

  await pressMap(page, 'Map for picking the venue', { x: 120, y: 160 });
  await expect(page.getByRole('button', { name: 'Use this spot' })).toBeEnabled();
  await captureScreen(page, 'event-editor-venue-picker');
});

test('a draft, a failed publish and the discard dialog', async ({
  server,
  openApp,
  captureScreen,
  failRequests,
}) => {
  const draft = await server.createEvent({ isPublished: false, capacity: 24, roundCount: 30 });
  const page = await openApp(draft.host, draft.path);
  await page.getByRole('button', { name: 'Edit' }).click();
  await expect(page.getByLabel('Title')).toHaveValue(draft.title);
  await captureScreen(page, 'event-editor-draft');

  await page.getByText('The rounds run 30 min past the end').scrollIntoViewIfNeeded();
  await captureScreen(page, 'event-editor-round-warning');

  await failRequests(page, `${draft.path}/publish`);
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByText('Publish this event?')).toBeVisible();
  await captureScreen(page, 'event-editor-publish-dialog');

  await pressButton(page, 'Publish now');
  await expect(page.getByText(/Something went wrong/)).toBeVisible();
  await captureScreen(page, 'event-editor-failed');

  await page.getByLabel('Title').fill('Another title');
  await page.getByRole('button', { name: 'Close' }).click();
  await expect(page.getByText('Discard your changes?')).toBeVisible();
  await captureScreen(page, 'event-editor-discard-dialog');
});

test('a live event from another time zone, and its cancellation', async ({
  server,
  openApp,
  captureScreen,
}) => {
  const event = await server.createEvent({ startsInMs: MINUTE_MS });
  await server.createAttendees(event, ['Ana', 'Ben']);
  await server.advanceClock(2 * MINUTE_MS);
  const page = await openApp(event.host, `${event.path}/edit`, { timezoneId: 'Europe/London' });
  await expect(page.getByText('Started')).toBeVisible();
  await captureScreen(page, 'event-editor-live');

  await page.getByRole('button', { name: 'Cancel event' }).click();
  await expect(page.getByText(/We’ll tell the 2 people/)).toBeVisible();
  await captureScreen(page, 'event-editor-cancel-dialog');

  await page.getByRole('button', { name: 'Cancel and tell everyone' }).click();
  await expect(page.getByText('Edit event')).toBeHidden();
  const otherPage = await openApp(event.host, `${event.path}/edit`);
  await expect(otherPage.getByText('You can’t edit this event')).toBeVisible();
  await captureScreen(otherPage, 'event-editor-locked');
});
