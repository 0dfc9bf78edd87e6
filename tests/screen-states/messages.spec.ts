import { TEST_EMAILS } from '../../server/dev/test-logins';
import { getButton, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  createMutualPair,
  getComposer,
  getConversationPath,
  sendMessage,
  suggestViewing,
} from '../support/browser/messages';

test.describe('with sample data', () => {
  test.use({ hasSampleData: true });

  test('conversations with viewings', async ({ server, openApp, captureScreen }) => {
    const page = await openApp(await server.signInAs(TEST_EMAILS.seeker), '/connections');
    await expect(page.getByRole('tab', { name: 'Connections, 2 unread' })).toBeVisible();
    await page.getByText('This conversation has ended').scrollIntoViewIfNeeded();
    await captureScreen(page, 'connections-ended-conversation');

    await pressButton(page, /^Conversation with Priya/);
    await expect(page.getByText('Viewing confirmed')).toBeVisible();
    await captureScreen(page, 'conversation');

    await pressButton(page, 'Back');
    await pressButton(page, /^Conversation with Sofia/);
    await expect(getButton(page, 'Accept')).toBeVisible();
    await captureScreen(page, 'conversation-suggestion');

    await pressButton(page, 'Suggest a meet-up');
    await expect(getButton(page, 'Send suggestion')).toBeVisible();
    await captureScreen(page, 'viewing-sheet');
  });
});

test('a conversation from loading to ended', async ({
  server,
  captureScreen,
  captureLoadingAndError,
}) => {
  const { maya, priya } = await createMutualPair(server);
  const appPath = getConversationPath(priya);
  const page = await captureLoadingAndError('conversation', {
    user: maya,
    appPath,
    apiPath: `${appPath}/messages`,
  });
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await expect(page.getByText('Always see the room before you pay anything.')).toBeVisible();
  await captureScreen(page, 'conversation-empty');

  const viewing = await suggestViewing(priya, maya, { videoUrl: 'https://meet.example.com/priya' });
  await maya.api.patch(`/viewings/${viewing.id}`, { state: 'accepted' });
  await sendMessage(priya, maya, 'שלום! נתראה מחר\nتصبح على خير');
  await expect(page.getByText(/שלום/)).toBeVisible();
  await page.context().setOffline(true);
  await getComposer(page).fill('Perfect, see you then!');
  await pressButton(page, 'Send');
  await getComposer(page).fill('Two more questions:\nIs there laundry?\nAnd room for a bike?');
  await expect(page.getByText('Sends when you’re online')).toBeVisible();
  await captureScreen(page, 'conversation-offline');

  await priya.api.delete(`/follows/${maya.userId}`);
  await page.context().setOffline(false);
  await expect(page.getByText('Not sent. Tap to retry')).toBeVisible();
  await expect(page.getByText('Viewing cancelled')).toBeVisible();
  await expect(page.getByText('You can message only while you follow each other.')).toBeVisible();
  await captureScreen(page, 'conversation-not-sent');

  await priya.api.post('/blocks', { targetId: maya.userId });
  await expect(page.getByText('This conversation has ended')).toBeVisible();
  await captureScreen(page, 'conversation-ended');
});
