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
    await expect(page.getByText('Pairs by table')).toBeVisible();
    await captureScreen(page, 'rounds');

    await page.getByRole('button', { name: 'Pause' }).click();
    await expect(page.getByRole('button', { name: 'Resume' })).toBeEnabled();
    await captureScreen(page, 'rounds-paused');

    await page.getByRole('button', { name: 'Change the rounds' }).click();
    await captureScreen(page, 'rounds-settings');

    await page.getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Check people in' }).click();
    await expect(page.getByRole('switch').first()).toBeVisible();
    await captureScreen(page, 'check-in');

    await page
      .getByRole('button', { name: /More for/ })
      .first()
      .click();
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
  await expect(page.getByRole('button', { name: 'Next round' })).toBeDisabled();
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
