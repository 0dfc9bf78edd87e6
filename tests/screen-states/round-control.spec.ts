import { TEST_EMAILS } from '../../server/dev/test-logins';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../server/src/shared/durations';
import { expect, test } from '../support/browser/fixtures';
import { createOpenEvent, findOwnEventPath, setAttendance } from '../support/browser/live-events';

const FIRST_NAMES = ['Alex', 'Alex', 'Maximiliana Wolfeschlegelstein', 'Zoë', 'Wren'];

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('round control, check-in and summary', async ({ server, openApp, captureScreen }) => {
    const host = await server.signInAs(TEST_EMAILS.host);
    const eventPath = await findOwnEventPath(host, 'Tompkins Ave Table Swap');
    await host.api.post(`${eventPath}/rounds`, { roundNumber: 4 });
    await server.advanceClock(MINUTE_MS);
    const page = await openApp(host, `${eventPath}/rounds`);
    await expect(page.getByText('At the tables')).toBeVisible();
    await captureScreen(page, 'rounds');

    await page.context().setOffline(true);
    await page.getByRole('button', { name: 'Next round' }).click();
    await page.getByRole('radio', { name: 'By name' }).click();
    await expect(page.getByRole('button', { name: 'Pause' })).toBeEnabled();
    await captureScreen(page, 'rounds-by-name-offline');

    await page.context().setOffline(false);
    await expect(page.getByText('All changes sent')).toBeVisible();
    await page.getByRole('checkbox', { name: 'Show next' }).click();
    await page.getByRole('button', { name: 'Pause' }).click();
    await expect(page.getByRole('button', { name: 'Resume' })).toBeEnabled();
    await captureScreen(page, 'rounds-paused');

    await page.getByRole('button', { name: 'Change the rounds' }).click();
    await captureScreen(page, 'rounds-settings');

    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Check people in' }).click();
    await expect(page.getByRole('switch').first()).toBeVisible();
    await captureScreen(page, 'check-in');

    await page.getByRole('button', { name: 'More for Amara' }).click();
    await captureScreen(page, 'check-in-attendance-sheet');

    await page.goto(`${await findOwnEventPath(host, 'Brownstone Roommate Night')}/summary`);
    await expect(page.getByText('How it went')).toBeVisible();
    await captureScreen(page, 'host-summary');
  });
});

test('check-in in each phase', async ({ server, openApp, captureScreen }) => {
  const { event, attendees } = await createOpenEvent(server, FIRST_NAMES, { startsInMs: HOUR_MS });
  const page = await openApp(event.host, `${event.path}/check-in`);
  await expect(page.getByText('Check-in isn’t open yet')).toBeVisible();
  await captureScreen(page, 'check-in-not-open');

  await server.advanceClock(HOUR_MS);
  await setAttendance(event, [attendees[0]], 'checkedIn');
  await setAttendance(event, [attendees[3]], 'departed');
  await expect(page.getByRole('switch', { name: 'Zoë, Left early' })).toBeVisible();
  await captureScreen(page, 'check-in-waitlist');

  await page.getByRole('button', { name: 'Admit Wren' }).click();
  await captureScreen(page, 'check-in-capacity-dialog');

  await page.getByRole('button', { name: 'Not now' }).click();
  await page.getByRole('searchbox').fill('Nobody');
  await expect(page.getByText('No one by that name')).toBeVisible();
  await captureScreen(page, 'check-in-no-results');

  await server.advanceClock(3 * HOUR_MS);
  await page.reload();
  await expect(page.getByText('You can correct attendance')).toBeVisible();
  await captureScreen(page, 'check-in-correctable');

  await server.advanceClock(DAY_MS);
  await page.reload();
  await expect(page.getByText('Attendance can no longer be changed.')).toBeVisible();
  await captureScreen(page, 'check-in-closed');
});

test('the door', async ({ server, openApp, captureScreen }) => {
  const { event, attendees } = await createOpenEvent(server, ['Ana', 'Ben', 'Cy'], { capacity: 5 });
  await server.advanceClock(20 * MINUTE_MS);
  await setAttendance(event, attendees.slice(0, 2), 'checkedIn');
  await event.host.api.post(`${event.path}/walk-ins`, {
    firstName: 'Abe',
    role: 'holder',
    isAdult: true,
  });
  await server.createAttendees(event, ['Sofia', 'Luis']);
  const page = await openApp(event.host, `${event.path}/check-in`);
  await page.getByRole('button', { name: 'Add a walk-in' }).click();
  await page.getByRole('textbox', { name: 'First name' }).fill('Kofi');
  await captureScreen(page, 'check-in-walk-in');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Admit Sofia' }).click();
  await captureScreen(page, 'check-in-door');

  await page.getByRole('button', { name: 'More for Luis' }).click();
  await page.getByRole('button', { name: 'Remove from the event' }).click();
  await expect(page.getByRole('heading', { name: 'Remove Luis?' })).toBeVisible();
  await captureScreen(page, 'check-in-removal-dialog');

  await page.getByRole('button', { name: 'Keep on the list' }).click();
  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Add a walk-in' }).click();
  await page.getByRole('button', { name: 'Add a seat for Kofi' }).click();
  await expect(page.getByText('Confirm that they’re 18 or older.')).toBeVisible();
  await captureScreen(page, 'check-in-walk-in-full-offline');
});

test('round control in each phase', async ({ server, openApp, captureScreen }) => {
  const { event, attendees } = await createOpenEvent(server, FIRST_NAMES);
  await setAttendance(event, attendees.slice(1, 3), 'checkedIn');
  const page = await openApp(event.host, `${event.path}/rounds`);
  await expect(page.getByText('Before round 1')).toBeVisible();
  await captureScreen(page, 'rounds-not-started');

  await page.getByRole('button', { name: /Start round 1/ }).click();
  await expect(page.getByRole('button', { name: 'Finish', exact: true })).toBeEnabled();
  await captureScreen(page, 'rounds-no-pairs');

  await server.advanceClock(100 * MINUTE_MS);
  await setAttendance(event, [attendees[3]], 'checkedIn');
  await expect(page.getByText('Zoë joins the next round')).toBeVisible();
  await captureScreen(page, 'rounds-expired');

  await page.context().setOffline(true);
  await page.getByRole('button', { name: 'Check people in' }).click();
  await page.getByRole('switch', { name: 'Not here yet' }).click();
  await page.getByRole('switch', { name: /^Maximiliana/ }).click();
  await captureScreen(page, 'check-in-offline');

  await page.getByRole('button', { name: 'Go to round 1' }).click();
  await expect(page.getByText('Their partners sit out')).toBeVisible();
  await captureScreen(page, 'rounds-offline');

  await page.context().setOffline(false);
  await page.getByRole('button', { name: /Finish early/ }).click();
  await captureScreen(page, 'rounds-finish-dialog');

  await page.getByRole('button', { name: 'Finish now' }).click();
  await expect(page.getByRole('button', { name: 'Summary' })).toBeVisible();
  await captureScreen(page, 'rounds-finished');
});

test('check-in loading', async ({ server, openApp, captureScreen, suspendRequests }) => {
  const event = await server.createEvent();
  const page = await openApp(event.host, null);
  await suspendRequests(page, `${event.path}/attendees`);
  await page.goto(`${event.path}/check-in`);
  await expect(page.getByRole('heading', { name: 'Check-in' })).toBeVisible();
  await captureScreen(page, 'check-in-loading');
});
