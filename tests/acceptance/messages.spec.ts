import { getButton, pickDateTime, pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import {
  createMutualPair,
  getConversationPath,
  getMessageList,
  sendMessage,
  submitMessage,
} from '../support/browser/messages';

const LONG_HISTORY_LENGTH = 2000;
const MAX_MOUNTED_ROW_COUNT = 200;

test('two users go from a mutual follow to an accepted viewing', async ({ server, openApp }) => {
  const { maya, priya } = await createMutualPair(server);
  const mayaPage = await openApp(maya, '/notifications');
  const priyaPage = await openApp(priya, '/connections');
  await expect(getButton(priyaPage, 'Say hello, Maya')).toBeVisible();

  await pressButton(mayaPage, 'Message, Priya');
  await submitMessage(mayaPage, 'Could I see the room? 🏠');
  await expect(priyaPage.getByRole('tab', { name: 'Connections, 1 unread' })).toBeVisible();
  await pressButton(priyaPage, /^Conversation with Maya, 1 unread\. Could I see the room\? 🏠/);
  await submitMessage(priyaPage, 'Of course!');
  await expect(getMessageList(mayaPage).getByText('Of course!')).toBeVisible();

  await pressButton(priyaPage, 'Suggest a viewing');
  await pickDateTime(priyaPage, 'Time', '11:30');
  await priyaPage.getByRole('textbox', { name: 'Address' }).fill('218 Sterling Pl');
  await pressButton(priyaPage, 'Send suggestion');
  await pressButton(mayaPage, 'Accept');

  for (const page of [mayaPage, priyaPage]) {
    await expect(page.getByText('Viewing confirmed')).toBeVisible();
    await expect(getMessageList(page).getByText(/· 11:30/)).toBeVisible();
    await expect(getButton(page, 'Add to calendar')).toBeVisible();
  }
  const mail = await server.waitForMail(maya.email, /^Confirmed: your viewing with Priya/);
  expect(mail.attachments).toMatchObject([{ filename: 'invite.ics' }]);
  await pressButton(priyaPage, 'Back');
  await expect(priyaPage.getByRole('tab', { name: 'Connections', exact: true })).toBeVisible();
});

test('a long history keeps its position and mounts a bounded number of rows', async ({
  server,
  openApp,
}) => {
  const { maya, priya } = await createMutualPair(server);
  await server.api.post('/test/messages', {
    senderId: priya.userId,
    recipientId: maya.userId,
    messageCount: LONG_HISTORY_LENGTH,
  });
  const page = await openApp(maya, getConversationPath(priya));
  const list = getMessageList(page);
  const getMessage = (sequence) => list.getByText(`Sample message ${sequence}`, { exact: true });

  async function scrollToMessage(sequence) {
    await list.evaluate(async (element, text) => {
      while (!element.querySelector(`[aria-label*="${text},"]`)) {
        element.scrollTop += 600;
        await new Promise(requestAnimationFrame);
      }
    }, `Sample message ${sequence}`);
    await getMessage(sequence).scrollIntoViewIfNeeded();
    return (await getMessage(sequence).boundingBox()).y;
  }

  const olderRoutes = [];
  await page.route(/cursor=1951/, (route) => olderRoutes.push(route));
  const expectedY = await scrollToMessage(1951);
  await expect.poll(() => olderRoutes.length).toBe(1);
  await olderRoutes[0].continue();
  await expect(getMessage(1950)).toBeAttached();
  await sendMessage(priya, maya, 'Still there?');
  await expect(getButton(page, '1 new message')).toBeVisible();
  expect((await getMessage(1951).boundingBox()).y).toBeCloseTo(expectedY, 0);

  await scrollToMessage(1);
  expect(await list.getByRole('button').count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
  await pressButton(page, '1 new message');
  await expect(list.getByText('Still there?')).toBeInViewport();
});
