import { getButton, pressButton } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';
import {
  createMutualPair,
  fetchMessages,
  getComposer,
  getConversationPath,
  sendMessage,
  suggestViewing,
} from '../../support/browser/messages';
import { suspendFirstRequest } from '../write-controls';

const SEND_REQUEST = 'POST /conversations/{userId}/messages';

/** Opens Maya's conversation with Priya, and then calls prepareScreen. */
function arrangeConversation(prepareScreen) {
  return async ({ server, openApp }) => {
    const { maya, priya } = await createMutualPair(server);
    const page = await openApp(maya, getConversationPath(priya));
    await prepareScreen({ server, page, maya, priya });
    return { page, maya, priya };
  };
}

/** Waits for the read mark too, which is a write of its own. */
async function receiveSuggestion({ page, maya, priya }) {
  await Promise.all([page.waitForResponse(/\/read$/), suggestViewing(priya, maya)]);
}

/** Priya unfollows while the request is in flight, and follows again after its refusal. */
async function sendRefusedMessage({ server, page, maya, priya }) {
  await getComposer(page).fill('Hello!');
  const { routePromise } = await suspendFirstRequest(page, server, SEND_REQUEST);
  await pressButton(page, 'Send');
  const route = await routePromise;
  await priya.api.delete(`/follows/${maya.userId}`);
  await route.fallback();
  await getButton(page, /Tap to retry/).waitFor();
  await getComposer(page).waitFor({ state: 'hidden' });
  await priya.api.post('/follows', { followeeId: maya.userId });
  await getComposer(page).waitFor();
}

function expectMessages(expectedMessages) {
  return async ({ maya, priya }) =>
    expect(await fetchMessages(maya, priya)).toMatchObject(expectedMessages);
}

function expectText(text) {
  return ({ page }) => expect(page.getByText(text)).toBeVisible();
}

function createStateChangeRow(name, viewingAction, expectedText, prepareScreen) {
  return {
    name,
    request: 'PATCH /viewings/{id}',
    arrange: arrangeConversation(prepareScreen),
    getControl: ({ page }) => getButton(page, name),
    expectServer: expectMessages([{ viewingAction }, { viewingAction: 'suggested' }]),
    expectScreen: expectText(expectedText),
  };
}

export const WRITE_CONTROLS = [
  {
    name: 'Send',
    request: SEND_REQUEST,
    arrange: arrangeConversation(({ page }) => getComposer(page).fill('Hello!')),
    getControl: ({ page }) => getButton(page, 'Send'),
    expectUnconfirmed: expectText('Hello!'),
    expectServer: expectMessages([{ text: 'Hello!' }]),
    expectScreen: expectText('Hello!'),
  },
  {
    name: 'Tap to retry',
    request: SEND_REQUEST,
    arrange: arrangeConversation(sendRefusedMessage),
    getControl: ({ page }) => getButton(page, /Tap to retry/),
    expectUnconfirmed: expectText('Hello!'),
    expectServer: expectMessages([{ text: 'Hello!' }]),
    expectScreen: ({ page }) => expect(getButton(page, /Tap to retry/)).toBeHidden(),
  },
  {
    name: 'Send suggestion',
    request: 'POST /conversations/{userId}/viewings',
    arrange: arrangeConversation(async ({ page }) => {
      await pressButton(page, 'Suggest a viewing');
      await page.getByRole('textbox', { name: 'Address' }).fill('218 Sterling Pl');
    }),
    getControl: ({ page }) => getButton(page, 'Send suggestion'),
    expectServer: expectMessages([{ viewingAction: 'suggested' }]),
    expectScreen: expectText('Waiting for Priya'),
  },
  createStateChangeRow('Accept', 'accepted', 'Viewing confirmed', receiveSuggestion),
  createStateChangeRow('Can’t make it', 'declined', 'You can’t make it', receiveSuggestion),
  createStateChangeRow(
    'Yes, cancel it',
    'cancelled',
    'Viewing cancelled',
    async ({ page, maya, priya }) => {
      await suggestViewing(maya, priya);
      await pressButton(page, 'Cancel viewing');
    },
  ),
  {
    name: 'Send report on an ended conversation',
    request: 'POST /reports',
    async arrange({ server, openApp }) {
      const { maya, priya } = await createMutualPair(server);
      await sendMessage(priya, maya, 'Wire the deposit');
      await priya.api.post('/blocks', { targetId: maya.userId });
      const page = await openApp(maya, '/connections');
      await pressButton(page, 'Report');
      await page.getByRole('radio', { name: 'Scam or spam' }).click();
      return { page, maya };
    },
    getControl: ({ page }) => getButton(page, 'Send report'),
    async expectServer({ maya }) {
      expect((await maya.api.get('/me/export')).reports).toMatchObject([
        { reason: 'Scam or spam' },
      ]);
    },
    expectScreen: expectText(/^Report sent/),
  },
];
