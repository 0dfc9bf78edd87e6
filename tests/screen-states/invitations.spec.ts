import { getNewYorkDate } from '../../server/dev/seed/new-york-time';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { followLink, submitRsvpCode, submitRsvpForm } from '../support/browser/web-rsvp';

const EMAIL = 'maya@example.com';
const EVENT_DATE = getNewYorkDate(Date.now(), 6);
const EVENT_FIELDS = {
  title: 'Bed-Stuy Roommate Night',
  startsAt: `${EVENT_DATE}T00:00:00Z`,
  endsAt: `${EVENT_DATE}T02:00:00Z`,
  capacity: 24,
};

function createStateCapture(page, captureScreen) {
  return async (text, name) => {
    await expect(page.getByText(text).first()).toBeVisible();
    await page.waitForLoadState();
    await captureScreen(page, `invitation-${name}`);
  };
}

test('invitation page, web RSVP, mails and poster', async ({ server, openApp, captureScreen }) => {
  const event = await server.createEvent(EVENT_FIELDS);
  await server.createAttendees(event, Array(20).fill('Ana'));
  const page = await openApp(undefined, event.publicUrl.replace('/e/', '/poster/'));
  const captureState = createStateCapture(page, captureScreen);
  await captureState('Your poster', 'poster');
  await page.goto(event.publicUrl);
  await captureState('4 seats left', 'page');

  await followLink(page, 'Save my seat');
  await submitRsvpForm(page, 'maya@example');
  await captureState('Enter an email address', 'form-error');
  await submitRsvpForm(page, EMAIL);
  await page.getByLabel('6-digit code').waitFor();
  await event.host.api.patch(event.path, { venueName: 'The Attic' });
  await submitRsvpCode(page, server, EMAIL);
  await captureState('The host has changed', 'code-changed');
  await pressButton(page, 'Continue');
  await captureState('You’re going', 'confirmed');
  await followLink(page, 'Finish my profile');
  await captureState('Continue in the app', 'open-app');

  const mail = await server.waitForMail(EMAIL, /^You’re going/);
  await page.goto(mail.links.at(-1));
  await captureState('Can’t make it?', 'cancellation');
  await pressButton(page, 'Give up my seat');
  await captureState('RSVP cancelled', 'rsvp-cancelled');

  // The content security policy of a page would block the styles of a mail.
  const mailPage = await openApp(undefined, null);
  await mailPage.setContent(mail.html);
  await captureScreen(mailPage, 'invitation-mail-confirmed');
  await mailPage.setContent((await server.waitForMail(EMAIL, /^RSVP cancelled/)).html);
  await captureScreen(mailPage, 'invitation-mail-cancelled');
});

test('full, live, ended, cancelled and unknown invitations', async ({
  server,
  openApp,
  captureScreen,
}) => {
  const event = await server.createEvent({ ...EVENT_FIELDS, capacity: 4 });
  const [attendee] = await server.createAttendees(event, ['Ana', 'Ben', 'Cho', 'Dev', 'Eli']);
  const page = await openApp(undefined, event.publicUrl);
  const captureState = createStateCapture(page, captureScreen);
  await captureState('Join waitlist', 'full');

  const longEvent = await server.createEvent({
    title: 'W'.repeat(80),
    venueName: 'M'.repeat(80),
    capacity: 60,
  });
  await page.goto(longEvent.publicUrl.replace('/e/', '/poster/'));
  await captureState('Your poster', 'poster-long-text');
  await page.goto(longEvent.publicUrl);
  await captureState('60 seats left', 'long-text');
  await longEvent.host.api.post(`${longEvent.path}/cancel`);
  await page.reload();
  await captureState('This event was cancelled', 'cancelled');
  await page.goto(`${server.url}/e/unknown`);
  await captureState('Nobody’s home', 'not-found');

  await server.setClock(event.startsAt);
  await page.goto(event.publicUrl);
  await captureState('Happening now', 'live');
  await followLink(page, 'I’m at the door');
  await submitRsvpForm(page, EMAIL);
  await submitRsvpCode(page, server, EMAIL);
  await captureState('Find the host', 'door-request');
  await event.host.api.patch(event.path, { capacity: 5 });
  for (const { userId } of [attendee, await server.signInAs(EMAIL)]) {
    await event.host.api.put(`${event.path}/attendees/${userId}`, { attendance: 'checkedIn' });
  }
  await event.host.api.post(`${event.path}/rounds`, { roundNumber: 1 });
  await followLink(page, 'Check for my table');
  await captureState('With Ana', 'table');

  await server.setClock(event.endsAt);
  await page.goto(event.publicUrl);
  await captureState('This event has ended', 'ended');
});

test('sharing an invitation in the app', async ({ server, openApp, captureScreen }) => {
  const event = await server.createEvent({ ...EVENT_FIELDS, isPublished: false });
  const page = await openApp(event.host, event.path);
  const captureState = createStateCapture(page, captureScreen);
  await pressButton(page, 'Publish');
  await captureState('Publish this event?', 'publish-dialog');
  await pressButton(page, 'Publish now');
  const toast = page.getByText('We’re telling people nearby');
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
  await captureState('Now fill the room', 'share-offer');
  await pressButton(page, 'Later');
  await captureState('Print a poster', 'host-actions');
  await pressButton(page, 'Door QR code');
  await captureState('Guests scan this', 'door-code');

  await page.goto(event.publicUrl);
  await followLink(page, 'Save my seat');
  await submitRsvpForm(page, EMAIL);
  await submitRsvpCode(page, server, EMAIL);
  await page.waitForURL(/my-rsvp/);
  const guestPage = await openApp(await server.signInAs(EMAIL));
  await createStateCapture(guestPage, captureScreen)('Your seat is saved', 'onboarding');
});
