import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

test('mails, and unsubscribing from one', async ({ server, openApp, captureScreen }) => {
  const event = await server.createEvent({ title: 'W'.repeat(60), venueName: 'M'.repeat(60) });
  const [user] = await server.createAttendees(event, ['Maya']);
  const page = await openApp(user, null);

  async function captureMail(subjectPattern, screenshotName) {
    const mail = await server.waitForMail(user.email, subjectPattern);
    await page.setContent(mail.html);
    await captureScreen(page, screenshotName);
    const brokenImageUrls = await page.evaluate(() =>
      [...document.images].filter((image) => image.naturalWidth === 0).map((image) => image.src),
    );
    expect(brokenImageUrls).toEqual([]);
    return mail;
  }

  await server.api.post('/auth/code', { email: user.email });
  await event.host.api.post(`${event.path}/cancel`);
  await server.api.post(`/test/sample-mails/${user.userId}`);
  await captureMail(/code$/, 'mail-sign-in');
  await captureMail(/^Cancelled/, 'mail-cancelled-long-text');
  const { links } = await captureMail(/^Sample/, 'mail-layout');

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
