import { getButton, pressButton, selectOption } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

test('a host messages a guest, who reports the event', async ({
  server,
  openApp,
  captureScreen,
}) => {
  const text = 'We’re downstairs. Take the door on the left and follow the string lights.';
  const event = await server.createEvent({ title: 'Bed-Stuy Roommate Night' });
  const [guest] = await server.createAttendees(event, ['Maya']);
  for (const earlierText of [
    'Can’t wait!',
    'There’s a coat rack.',
    'Tea is on us.',
    'Bring a pen.',
  ])
    await event.host.api.post(`${event.path}/host-messages`, { text: earlierText });
  const guestPage = await openApp(guest, event.path);
  const hostPage = await openApp(event.host, event.path);

  await pressButton(hostPage, 'Message guests');
  await hostPage.getByLabel('Your message').fill(text);
  await captureScreen(hostPage, 'host-message-sheet');
  await pressButton(hostPage, 'Send to guests');
  await expect(guestPage.getByText(text, { exact: true })).toBeVisible();
  await captureScreen(guestPage, 'event-host-message');
  await pressButton(hostPage, 'Message guests');
  await expect(hostPage.getByText('You’ve sent all 5 messages')).toBeVisible();
  await captureScreen(hostPage, 'host-message-limit');

  await getButton(guestPage, 'Report this event').scrollIntoViewIfNeeded();
  await captureScreen(guestPage, 'event-report-row');
  await pressButton(guestPage, 'Report this event');
  await selectOption(guestPage, 'Reason', 'Fake event');
  await captureScreen(guestPage, 'event-report');
  const listPage = await openApp(guest, '/notifications');
  await expect(listPage.getByText('Bring a pen.')).toBeVisible();
  await captureScreen(listPage, 'notifications-host-message');

  await pressButton(guestPage, 'Send report');
  await pressButton(guestPage, 'Block Dana');
  await expect(guestPage.getByText(text, { exact: true })).toBeHidden();
});

test('a refused word', async ({ server, openApp, captureScreen }) => {
  const event = await server.createEvent();
  const page = await openApp(event.host, '/settings/profile');

  await page.getByLabel('Your bio').fill('Tidy, quiet, no bullshit.');
  await pressButton(page, /^Save/);
  await expect(page.getByText('Please take “bullshit” out of your bio.')).toBeVisible();
  await expect(page.getByLabel('Your bio')).toHaveValue('Tidy, quiet, no bullshit.');
  await captureScreen(page, 'edit-profile-refused-word');

  const editorPage = await openApp(event.host, `${event.path}/edit`);
  await editorPage.getByLabel('Title').fill('Rent Is Shit');
  await pressButton(editorPage, 'Save changes');
  await expect(editorPage.getByText('Please take “Shit” out of the title.')).toBeVisible();
  await expect(editorPage.getByLabel('Title')).toHaveValue('Rent Is Shit');
});
