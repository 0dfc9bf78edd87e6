import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

test('a write whose response was lost', async ({ server, openApp, captureScreen }) => {
  const event = await server.createEvent();
  const [attendee] = await server.createAttendees(event, ['Maya']);
  const page = await openApp(attendee, event.path);
  await pressButton(page, 'Cancel RSVP');
  await page.route(`${server.url}/**`, (route) => route.abort());

  await pressButton(page, 'Give up my seat');
  await expect(page.getByRole('dialog').getByText('Not confirmed yet')).toBeVisible();
  await captureScreen(page, 'unconfirmed-write-dialog');

  await pressButton(page, 'Close');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(page, 'unconfirmed-write');
});

test('Welcome after an expired session', async ({ server, openApp, captureScreen }) => {
  const user = await server.createUser();
  await user.api.delete('/auth/session');

  const page = await openApp(user);

  await expect(page.getByText('You’ve been signed out')).toBeVisible();
  await captureScreen(page, 'welcome-session-expired');
});

test('a queued write that the server refuses', async ({ server, openApp, captureScreen }) => {
  const subject = await server.createUser({ firstName: 'Priya' });
  const page = await openApp(await server.createUser(), `/profiles/${subject.userId}`);
  await pressButton(page, 'Add a private note about Priya');
  await page.getByRole('textbox', { name: 'Private note' }).fill('Has a cat');
  await subject.api.delete('/me');

  await page.goto('/');

  await expect(page.getByText(/^Your note wasn’t saved/)).toBeVisible();
  await captureScreen(page, 'refused-write');
  await pressButton(page, 'Dismiss');
  await expect(page.getByText(/^Your note wasn’t saved/)).toHaveCount(0);
});
