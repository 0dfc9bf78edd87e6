import { MINUTE_MS } from '../../server/src/shared/durations';
import { getButton, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { createOpenEvent, setAttendance, startRound } from '../support/browser/live-events';
import { followLink, submitRsvpCode, submitRsvpForm } from '../support/browser/web-rsvp';

const GUEST_EMAIL = 'maya@example.com';
const WALK_IN = { firstName: 'Kofi', role: 'seeker', isAdult: true };

test('Talk again, from a pick to the matches', async ({ server, openApp, captureScreen }) => {
  const { event, attendees } = await createOpenEvent(server, ['Maya', 'Noah', 'Cy']);
  const [maya, noah, cy] = attendees;
  const { moveInFrom } = await maya.api.get('/me/profile');
  const room = { role: 'holder', roomRent: 1350, roomAvailable: moveInFrom };
  const priya = await server.createUser({ firstName: 'Priya', social: 5, ...room });
  await priya.api.post(`${event.path}/rsvp`);
  await maya.api.put('/me/privacy', { contactText: 'maya@chat.example' });
  await priya.api.put('/me/privacy', { contactText: 'priya@chat.example' });
  await setAttendance(event, [maya, priya], 'checkedIn');
  await startRound(event, 1);
  await setAttendance(event, [noah, cy], 'checkedIn');
  const page = await openApp(maya, `${event.path}/live`);

  await page.getByRole('switch', { name: 'Talk again with Priya' }).click();
  await captureScreen(page, 'talk-again-picked');

  await pressButton(page, /You’re talking with/);
  await expect(getButton(page, 'More options')).toBeVisible();
  await setAttendance(event, [priya], 'departed');
  await expect(getButton(page, 'Open')).toBeVisible();
  await captureScreen(page, 'talk-again-alert');
  await pressButton(page, 'Open');
  await expect(page.getByText('Take a break for the rest')).toBeVisible();
  await captureScreen(page, 'talk-again-partner-left');

  await event.host.api.post(`${event.path}/rounds/finish`);
  await expect(page.getByText(/^No matches yet/)).toBeVisible();
  await captureScreen(page, 'talk-again-no-match');

  await maya.api.put(`${event.path}/picks/${noah.userId}`, {});
  for (const { api } of [priya, noah]) await api.put(`${event.path}/picks/${maya.userId}`, {});
  await expect(page.getByText('Also mutual')).toBeVisible();
  await captureScreen(page, 'talk-again-matches');

  await pressButton(page, 'People I met');
  await expect(getButton(page, 'Copy priya@chat.example')).toBeVisible();
  await captureScreen(page, 'talk-again-met-profiles');

  await startRound(event, 2);
  await page.reload();
  await expect(page.getByText('The rounds aren’t over yet')).toBeVisible();
  await captureScreen(page, 'talk-again-further-round');
});

test('the door, a walk-in partner and the offline tables', async ({
  server,
  openApp,
  captureScreen,
}) => {
  const { event, attendees } = await createOpenEvent(server, ['Noah', 'Cy'], { capacity: 6 });
  await server.advanceClock(15 * MINUTE_MS);
  const maya = await server.createUser({ firstName: 'Maya' });
  const page = await openApp(maya, event.path);
  await expect(getButton(page, 'Ask to join')).toBeVisible();
  await captureScreen(page, 'door-open');

  await pressButton(page, 'Ask to join');
  await expect(getButton(page, 'Withdraw')).toBeVisible();
  await captureScreen(page, 'door-requested');
  await pressButton(page, 'Show my code');
  await expect(page.getByRole('heading', { name: 'At the door' })).toBeVisible();
  await captureScreen(page, 'door-attendee-code');

  await event.host.api.post(`${event.path}/walk-ins`, WALK_IN);
  await setAttendance(event, [maya], 'checkedIn');
  await expect(getButton(page, 'Next: table 1 with Kofi')).toBeVisible();
  await captureScreen(page, 'door-admitted');

  await startRound(event, 1);
  await setAttendance(event, attendees, 'checkedIn');
  await event.host.api.get(`${event.path}/plan`);
  await expect(getButton(page, /^Next: table \d with (Noah|Cy)/)).toBeVisible();
  await captureScreen(page, 'door-walk-in-partner');

  await page.context().setOffline(true);
  await page.clock.setSystemTime(server.getTime() + 6 * MINUTE_MS);
  await expect(page.getByRole('heading', { name: 'Your planned tables' })).toBeVisible();
  await captureScreen(page, 'live-round-planned-tables');
});

test('a partner who RSVPed on the web', async ({ server, openApp, captureScreen }) => {
  const { event, attendees } = await createOpenEvent(server, ['Noah']);
  const guestPage = await openApp(undefined, event.publicUrl);
  await followLink(guestPage, 'Save my seat');
  await submitRsvpForm(guestPage, GUEST_EMAIL);
  await submitRsvpCode(guestPage, server, GUEST_EMAIL);
  await guestPage.getByRole('link', { name: 'Finish my profile' }).waitFor();
  const { items } = await event.host.api.get(`${event.path}/attendees`);
  await setAttendance(event, items, 'checkedIn');
  await startRound(event, 1);
  await event.host.api.post(`${event.path}/walk-ins`, WALK_IN);
  const page = await openApp(attendees[0], `${event.path}/live`);
  await page.getByRole('switch', { name: 'Talk again with Maya' }).click();
  await captureScreen(page, 'live-round-web-guest');

  await event.host.api.post(`${event.path}/rounds/finish`);
  await pressButton(page, 'People I met');
  await expect(page.getByText('No profile yet')).toBeVisible();
  await captureScreen(page, 'met-profiles-guests');
});

test('a removed RSVP', async ({ server, openApp, captureScreen }) => {
  const { event, attendees } = await createOpenEvent(server, ['Maya']);
  const page = await openApp(attendees[0], `${event.path}/live`);
  await expect(page.getByText('Show this screen to check in')).toBeVisible();

  await event.host.api.delete(`${event.path}/attendees/${attendees[0].userId}`);

  await expect(page.getByRole('heading', { name: 'The host removed your RSVP' })).toBeVisible();
  await captureScreen(page, 'door-removed');
});
