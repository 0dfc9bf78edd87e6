import { getRecapTime } from '../../server/src/features/follow-ups/recap-time';
import { DAY_MS, MINUTE_MS } from '../../server/src/shared/durations';
import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { setAttendance, startRound } from '../support/browser/live-events';

function createMailCapture({ server, page, user, captureScreen }) {
  return async (subjectPattern, screenshotName) => {
    const mail = await server.waitForMail(user.email, subjectPattern);
    await page.setContent(mail.html);
    await captureScreen(page, screenshotName);
    const brokenImageUrls = await page.evaluate(() =>
      [...document.images].filter((image) => image.naturalWidth === 0).map((image) => image.src),
    );
    expect(brokenImageUrls).toEqual([]);
    for (const link of mail.links) expect((await fetch(link)).status, link).toBe(200);
    return mail;
  };
}

test('the mails of one event', async ({ server, openApp, captureScreen }) => {
  const event = await server.createEvent({ title: 'Bed-Stuy Roommate Night' });
  const attendees = await server.createAttendees(event, ['Maya', 'Priya', 'Theo', 'Amara']);
  const [user, priya, theo] = attendees;
  const page = await openApp(user, null);
  const captureMail = createMailCapture({ server, page, user, captureScreen });

  await event.host.api.post(`${event.path}/host-messages`, {
    text: 'We’re downstairs, past the bar.',
  });
  await server.setClock(Date.parse(event.startsAt) - DAY_MS);
  await captureMail(/^From your host/, 'mail-host-message');
  await captureMail(/^See you/, 'mail-reminder');

  await server.setClock(event.startsAt);
  await setAttendance(event, attendees, 'checkedIn');
  for (const roundNumber of [1, 2, 3]) {
    await startRound(event, roundNumber);
    await server.advanceClock(10 * MINUTE_MS);
  }
  for (const { api } of [priya, theo]) await api.post('/follows', { followeeId: user.userId });
  await user.api.post('/follows', { followeeId: priya.userId });
  await server.setClock(event.endsAt);
  await captureMail(/^It’s mutual/, 'mail-mutual');

  await server.createEvent({ title: 'Sunday Coffee Rounds' });
  await server.setClock(getRecapTime({ ...event, endsAt: Date.parse(event.endsAt) }));
  await captureMail(/^You met/, 'mail-recap');

  await server.createEvent({ host: event.host, title: 'February Roommate Night' });
  await server.advanceClock(0);
  await captureMail(/hosting again/, 'mail-new-event');
});

test('mails, and unsubscribing from one', async ({ server, openApp, captureScreen }) => {
  const event = await server.createEvent({ title: 'W'.repeat(60), venueName: 'M'.repeat(60) });
  const [user] = await server.createAttendees(event, ['Maya']);
  const page = await openApp(user, null);

  const captureMail = createMailCapture({ server, page, user, captureScreen });

  await server.api.post('/auth/code', { email: user.email });
  await event.host.api.post(`${event.path}/cancel`);
  const follower = await server.createUser({ firstName: 'Priya' });
  await follower.api.post('/follows', { followeeId: user.userId });
  await server.advanceClock(0);
  await captureMail(/code$/, 'mail-sign-in');
  await captureMail(/^Cancelled/, 'mail-cancelled-long-text');
  const { links } = await captureMail(/followed you$/, 'mail-new-follower');

  await page.goto(links.at(-1));
  await captureScreen(page, 'unsubscribe');
  await pressButton(page, 'Unsubscribe');
  await expect(page.getByRole('heading', { name: 'Unsubscribed' })).toBeVisible();
  await captureScreen(page, 'unsubscribed');

  await page.goto('/me');
  await expect(page.getByRole('switch', { name: 'New followers' })).toBeChecked();
  const emailSwitch = page.getByRole('switch', { name: /^Email me/ });
  await expect(emailSwitch).not.toBeChecked();
  await emailSwitch.scrollIntoViewIfNeeded();
  await captureScreen(page, 'me-email-off');
});
