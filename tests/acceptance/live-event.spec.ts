import { MINUTE_MS, SECOND_MS } from '../../server/src/shared/durations';
import { getButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { createOpenEvent, setAttendance, startRound } from '../support/browser/live-events';

const COUNTDOWN_TOLERANCE_MS = 5 * SECOND_MS;

async function writeNote(page, text) {
  await getButton(page, /^Add a private note/).click();
  await page.getByRole('textbox', { name: 'Private note' }).fill(text);
  await getButton(page, 'Done').click();
}

async function createRunningRound(server) {
  const { event, attendees } = await createOpenEvent(server, ['Ana', 'Ben', 'Cy', 'Di'], {
    roundMinutes: 10,
  });
  await setAttendance(event, attendees, 'checkedIn');
  await startRound(event, 1);
  await server.advanceClock(MINUTE_MS);
  return { event, attendee: attendees[0] };
}

async function expectCountdownToMatchServer(page, event) {
  await expect(async () => {
    const [minutes, seconds] = (await page.getByRole('timer').innerText()).split(':');
    const { remainingMs } = await event.host.api.get(`${event.path}/rounds/current`);
    const errorMs = minutes * MINUTE_MS + seconds * SECOND_MS - remainingMs;
    expect(Math.abs(errorMs)).toBeLessThan(COUNTDOWN_TOLERANCE_MS);
  }).toPass({ timeout: MINUTE_MS });
}

test('runs a live event from check-in to a mutual follow', async ({ server, openApp }) => {
  const { event, attendees } = await createOpenEvent(server, ['Ana', 'Ben']);
  const [ana, ben] = attendees;
  await ana.api.put('/me/privacy', { contactText: 'ana@chat.example' });
  await ben.api.put('/me/privacy', { contactText: 'ben@chat.example' });
  const hostPage = await openApp(event.host);
  const anaPage = await openApp(ana);
  const benPage = await openApp(ben);

  await test.step('check in', async () => {
    for (const page of [hostPage, anaPage, benPage]) await getButton(page, /Live now/).click();
    await expect(anaPage.getByText('Show this screen to check in')).toBeVisible();
    await getButton(hostPage, 'Check people in').click();
    await hostPage.getByRole('switch', { name: 'Ana' }).click();
    await hostPage.getByRole('switch', { name: 'Ben' }).click();
    await expect(anaPage.getByRole('heading', { name: 'You’re checked in' })).toBeVisible();
  });

  await test.step('run a round', async () => {
    await getButton(hostPage, 'Start round 1 · 5 min').click();
    await expect(hostPage.getByText(/Ana & Ben|Ben & Ana/)).toBeVisible();
    await expect(anaPage.getByRole('heading', { name: 'Table 1' })).toBeVisible();
    await expect(getButton(benPage, /You’re talking with Ana/)).toBeVisible();
    await writeNote(anaPage, 'Cooks on Sundays');
    await getButton(hostPage, 'Pause').click();
    await expect(benPage.getByText('The host paused the clock')).toBeVisible();
    await getButton(hostPage, 'Finish').click();
    await getButton(hostPage, 'Finish now').click();
  });

  await test.step('follow each other', async () => {
    await getButton(anaPage, 'People I met').click();
    await expect(getButton(anaPage, 'Private note about Ben: Cooks on Sundays')).toBeVisible();
    await getButton(anaPage, 'Follow Ben').click();
    await getButton(benPage, 'People I met').click();
    await getButton(benPage, 'Follow back Ana').click();
    await expect(benPage.getByText('Cooks on Sundays')).toHaveCount(0);
    await getButton(anaPage, /^Ben 100% match/).click();
    await expect(getButton(anaPage, 'Copy ben@chat.example')).toBeVisible();
    await expect(getButton(anaPage, 'Private note about Ben: Cooks on Sundays')).toBeVisible();
  });

  await test.step('read the summary', async () => {
    await getButton(hostPage, 'Summary').click();
    await expect(hostPage.getByRole('heading', { name: '2 of 2 came' })).toBeVisible();
    await expect(hostPage.getByLabel('Mutual follows: 1')).toBeVisible();
    await getButton(hostPage, 'Host again').click();
    await expect(hostPage.getByRole('textbox', { name: 'Title' })).toHaveValue(event.title);
  });
});

test('starts one round for a double tap on Next round', async ({ server, openApp }) => {
  const { event } = await createRunningRound(server);
  const page = await openApp(event.host, `${event.path}/rounds`);

  await getButton(page, 'Next round').dblclick({ delay: 100 });

  await expect(page.getByRole('heading', { name: 'Round 2 of 10' })).toBeVisible();
  await expect(getButton(page, 'Next round')).toBeEnabled();
  expect((await event.host.api.get(`${event.path}/rounds/current`)).roundNumber).toBe(2);
});

test('keeps the countdown and the stream across a server restart', async ({ server, openApp }) => {
  const { event, attendee } = await createRunningRound(server);
  const page = await openApp(attendee, `${event.path}/live`);
  await expectCountdownToMatchServer(page, event);

  await server.restart();
  await page.waitForResponse(`${server.url}${event.path}/rounds/current`, { timeout: MINUTE_MS });
  await expectCountdownToMatchServer(page, event);

  await startRound(event, 2);
  await expect(page.getByRole('heading', { name: 'Round 2 of 10' })).toBeVisible();
});

for (const offsetMinutes of [-5, 5]) {
  test(`keeps the countdown with a phone clock offset of ${offsetMinutes} minutes`, async ({
    server,
    openApp,
  }) => {
    const { event, attendee } = await createRunningRound(server);
    const page = await openApp(attendee, null);
    await page.clock.setSystemTime(server.getTime() + offsetMinutes * MINUTE_MS);

    await page.goto(`${event.path}/live`);

    await expectCountdownToMatchServer(page, event);
  });
}

test('sends an offline note after a restart and a reconnection', async ({ server, openApp }) => {
  const { event, attendee } = await createRunningRound(server);
  const { partner } = await attendee.api.get(`${event.path}/rounds/current`);
  const page = await openApp(attendee, `${event.path}/live`);
  await expect(page.getByRole('timer')).toBeVisible();
  await page.route(`${server.url}/**`, (route) => route.abort());
  await writeNote(page, 'Has a cat 🐈');

  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await page.unrouteAll();

  await expect
    .poll(() => attendee.api.get(`/notes/${partner.userId}`))
    .toEqual({ text: 'Has a cat 🐈' });
});
