import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { completeOnboarding } from '../support/browser/onboarding';
import { signInWithEmail } from '../support/browser/sign-in';
import { followLink, submitRsvpCode, submitRsvpForm } from '../support/browser/web-rsvp';

const EMAIL = 'maya@example.com';
const MAX_PAGE_BYTES = 200_000;

test('a guest RSVPs, cancels and RSVPs again without JavaScript, then finds the RSVP in the app', async ({
  server,
  openApp,
}) => {
  const event = await server.createEvent();
  const page = await openApp(undefined, event.publicUrl, { javaScriptEnabled: false });
  async function createRsvp() {
    await followLink(page, 'Save my seat');
    await submitRsvpForm(page, EMAIL);
    await submitRsvpCode(page, server, EMAIL);
    await expect(page.getByRole('heading', { name: 'You’re going' })).toBeVisible();
  }

  await createRsvp();
  await page.goBack();
  await expect(page.getByText('Already entered it?')).toBeVisible();
  const { links } = await server.waitForMail(EMAIL, /^You’re going/);
  await page.goto(links.at(-1));
  await pressButton(page, 'Give up my seat');
  await followLink(page, 'See the event');
  await expect(page.getByText('0 of 4 going')).toBeVisible();
  await createRsvp();

  const app = await openApp(undefined, new URL(event.publicUrl).pathname);
  await signInWithEmail(app, server, EMAIL);
  await expect(app.getByText('Your seat is saved')).toBeVisible();
  await expect(app.getByRole('textbox', { name: 'First name' })).toHaveValue('Maya');
  await expect(app.getByRole('radio', { name: 'I need a room' })).toBeChecked();
  await completeOnboarding(app);

  await expect(app.getByText('You’re going')).toBeVisible();
});

test('the invitation page is at most 200 kB uncompressed, and the poster is one sheet', async ({
  server,
  openApp,
}) => {
  const event = await server.createEvent({ capacity: 60, description: '合'.repeat(1000) });
  const page = await openApp(undefined, event.publicUrl);

  const byteCounts = await page.evaluate(async () => {
    await document.fonts.ready;
    return performance.getEntries().map((entry) => entry.decodedBodySize ?? 0);
  });
  expect(byteCounts.reduce((sum, byteCount) => sum + byteCount)).toBeLessThan(MAX_PAGE_BYTES);

  await page.goto(event.publicUrl.replace('/e/', '/poster/'));
  for (const format of ['Letter', 'A4']) {
    expect(String(await page.pdf({ format })).match(/\/Type \/Page\b/g)).toHaveLength(1);
  }
});
