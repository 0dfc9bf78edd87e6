import { TEST_EMAILS } from '../../server/dev/test-logins';
import { HOUR_MS, MINUTE_MS } from '../../server/src/shared/durations';
import { expect, test } from '../support/browser/fixtures';
import {
  createOpenEvent,
  findOwnEventPath,
  setAttendance,
  startRound,
} from '../support/browser/live-events';

const LONGEST_NAME = 'Maximiliana Wolfeschlegelstein';

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('banner, live round and note', async ({ server, openApp, captureScreen }) => {
    const host = await server.signInAs(TEST_EMAILS.host);
    const eventPath = await findOwnEventPath(host, 'Tompkins Ave Table Swap');
    await host.api.post(`${eventPath}/rounds`, { roundNumber: 4 });
    const page = await openApp(await server.signInAs(TEST_EMAILS.seeker));
    const banner = page.getByRole('button', { name: /Round 4 · Table/ });
    await expect(banner).toBeVisible();
    await captureScreen(page, 'live-banner');

    await banner.click();
    await expect(page.getByText('left in this round')).toBeVisible();
    await captureScreen(page, 'live-round');

    await page.getByRole('button', { name: /^Next: / }).click();
    await page.getByRole('switch', { name: /^Round 2 / }).click();
    await captureScreen(page, 'live-round-tables');
    await page.getByRole('button', { name: 'Close' }).last().click();

    await host.api.patch(`${eventPath}/rounds/current`, { isPaused: true });
    await expect(page.getByText('The host paused the clock')).toBeVisible();
    await captureScreen(page, 'live-round-paused');

    await page.getByRole('button', { name: /private note/i }).click();
    await page.getByRole('textbox').fill('Night owl, but lives in headphones.');
    await host.api.post(`${eventPath}/rounds`, { roundNumber: 5 });
    await expect(page.getByText(/New round: table/)).toBeVisible();
    await captureScreen(page, 'live-round-note-sheet');

    await page.getByRole('button', { name: 'Done' }).click();
    await page.context().setOffline(true);
    await page.getByRole('button', { name: /private note/i }).click();
    await page.getByRole('textbox').fill('Ask about laundry.');
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByText(/Saved on this phone/)).toBeVisible();
    await captureScreen(page, 'live-round-offline');
  });

  test('People I met', async ({ server, openApp, captureScreen }) => {
    const seeker = await server.signInAs(TEST_EMAILS.seeker);
    const eventPath = await findOwnEventPath(seeker, 'Brownstone Roommate Night');
    const page = await openApp(seeker, `${eventPath}/people`);
    await expect(page.getByText(/You met \d+ people/)).toBeVisible();
    await captureScreen(page, 'met-profiles');

    await page
      .getByRole('button', { name: /private note/i })
      .first()
      .click();
    await page.getByRole('textbox').fill('A very long note. '.repeat(29));
    await expect(page.getByText(/Use 500 characters or fewer/)).toBeVisible();
    await captureScreen(page, 'met-profiles-note-too-long');

    await page.getByRole('button', { name: 'Done' }).click();
    await page.context().setOffline(true);
    await expect(page.getByText(/Offline – last updated/).last()).toBeVisible();
    await captureScreen(page, 'met-profiles-offline');
  });
});

test('live round without a table', async ({ server, openApp, captureScreen }) => {
  const { event, attendees } = await createOpenEvent(server, ['Maya', 'Ben', 'Cy'], {
    startsInMs: HOUR_MS,
  });
  const [maya, ...others] = attendees;
  const page = await openApp(maya, `${event.path}/live`);

  async function captureState(expectedText, name) {
    await expect(page.getByText(expectedText).last()).toBeVisible();
    await captureScreen(page, `live-round-${name}`);
  }

  await captureState('You’re early', 'early');
  await server.advanceClock(45 * MINUTE_MS);
  await page.reload();
  await captureState('Show this screen to check in', 'not-checked-in');
  await setAttendance(event, attendees, 'checkedIn');
  await captureState('your first table', 'waiting');
  for (const { userId } of others) await maya.api.post('/blocks', { targetId: userId });
  await startRound(event, 1);
  await captureState('Grab a drink', 'unpaired');
  await setAttendance(event, [maya], 'departed');
  await captureState('Still here?', 'departed');
  await event.host.api.post(`${event.path}/rounds/finish`);
  await captureState('You can pick them until', 'finished');
  await event.host.api.post(`${event.path}/cancel`);
  await captureState('There won’t be any more rounds.', 'cancelled');

  await page.getByRole('button', { name: 'People I met' }).click();
  await expect(page.getByText('No one to show')).toBeVisible();
  await captureScreen(page, 'met-profiles-empty');
});

test('expired round with the longest name', async ({ server, openApp, captureScreen }) => {
  const { event, attendees } = await createOpenEvent(server, ['Maya', LONGEST_NAME], {
    roundCount: 30,
  });
  await setAttendance(event, attendees, 'checkedIn');
  await startRound(event, 1);
  await server.advanceClock(5 * MINUTE_MS);
  const page = await openApp(attendees[0], `${event.path}/live`);
  await expect(page.getByText('Time’s up')).toBeVisible();
  await captureScreen(page, 'live-round-expired');

  await event.host.api.post(`${event.path}/rounds/finish`);
  await page.getByRole('button', { name: 'People I met' }).click();
  await expect(page.getByText('You met 1 person.')).toBeVisible();
  await captureScreen(page, 'met-profiles-longest-name');
});

test('live round loading and error', async ({ server, captureLoadingAndError }) => {
  const { event, attendees } = await createOpenEvent(server, ['Maya']);
  await captureLoadingAndError('live-round', {
    user: attendees[0],
    appPath: `${event.path}/live`,
    apiPath: `${event.path}/rounds/current`,
  });
});
