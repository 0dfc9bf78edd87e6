import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createConversation, createMessage } from '@/tests/in-memory-api/message-handlers';
import { createPrivacy, createProfile } from '@/tests/in-memory-api/sample-records';
import {
  advanceTime,
  PERSISTENCE_DELAY_MS,
  readStoredText,
  renderApp,
} from '@/tests/support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const PATH = '/conversations/user-priya';
const MESSAGES_PATH = `${PATH}/messages`;

function createApi(lastMessage = createMessage(1)) {
  return createInMemoryApi({
    profiles: [createProfile({ isFollowing: true, isFollower: true, isMutual: true })],
    privacy: createPrivacy({ contactText: '555-0118' }),
    conversations: [createConversation({ unreadCount: 1, lastMessage })],
    messagesByUserId: { 'user-priya': [lastMessage] },
  });
}

async function renderConversation(api = createApi(), adapters = {}) {
  const app = await renderApp({ path: PATH, api, adapters });
  await screen.findByLabelText('Message');
  return app;
}

async function submitMessage({ enterText, pressButton }, text) {
  await enterText('Message', text);
  await pressButton('Send');
}

test('opens no contactText invitation once the user has a conversation', async () => {
  const api = createApi();
  api.state.privacy = createPrivacy({ contactText: '' });
  await renderApp({ path: '/connections', api });
  await advanceTime(PERSISTENCE_DELAY_MS);

  expect(await screen.findByText('Share your contact details')).toBeVisible();
  expect(screen.queryByText('You have a mutual follow')).toBeNull();
});

test('shows a message before the server responds', async () => {
  const app = await renderConversation();
  app.api.setHandler('post', '/conversations/{userId}/messages', () => new Promise(() => {}));

  await submitMessage(app, 'Hello');

  expect(screen.getByText('Hello')).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

test('requests the push permission after a message is sent', async () => {
  const app = await renderConversation();
  expect(app.adapters.pushGateway.hasRequestedPermission).toBe(false);

  await submitMessage(app, 'Hello');

  expect(app.adapters.pushGateway.hasRequestedPermission).toBe(true);
});

test('refuses a message that is too long, and keeps its text', async () => {
  const app = await renderConversation();
  const text = 'a'.repeat(2001);

  await submitMessage(app, text);

  expect(screen.getByText('Use 2000 characters or fewer. This has 2001.')).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
  expect(app.api.listRequests('post', MESSAGES_PATH)).toEqual([]);
});

test('renders neither the list nor a row on a keystroke', async () => {
  const { user } = await renderConversation();
  await advanceTime(1000);
  const elements = [screen.getByLabelText('Messages'), screen.getByText('Message 1')];
  const expectedProps = elements.map(({ props }) => props);

  await user.type(screen.getByLabelText('Message'), 'Hi');

  for (const [index, { props }] of elements.entries())
    expect(props === expectedProps[index]).toBe(true);
});

test('keeps the draft and the unsent messages across a restart, and sends them in order', async () => {
  const app = await renderConversation();
  await app.setConnected(false);
  for (const text of ['First', 'Second']) await submitMessage(app, text);
  await app.enterText('Message', 'Unfinished');
  app.unmount();

  const restartedApp = await renderApp({ path: PATH, api: app.api });
  await restartedApp.setConnected(true);
  await advanceTime(1000);

  expect(app.api.listRequests('post', MESSAGES_PATH)).toMatchObject([
    { body: { text: 'First' } },
    { body: { text: 'Second' } },
  ]);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Unfinished');
});

test('shows offline a conversation that was never opened', async () => {
  const { api, unmount } = await renderApp({ api: createApi() });
  await screen.findByRole('tab', { name: 'Connections, 1 unread' });
  await advanceTime(PERSISTENCE_DELAY_MS);
  unmount();
  api.isReachable = false;

  await renderApp({ path: PATH, api });

  expect(await screen.findByText('Message 1')).toBeVisible();
});

test('retries a refused message with the same id', async () => {
  const app = await renderConversation();
  app.api.setHandler('post', '/conversations/{userId}/messages', () =>
    Promise.reject(new ApiError(403, { code: 'NOT_MUTUAL' })),
  );
  await submitMessage(app, 'Hello');

  await app.pressButton(/Not sent/);

  const [firstRequest, secondRequest] = app.api.listRequests('post', MESSAGES_PATH);
  expect(secondRequest.body).toEqual(firstRequest.body);
});

test('backfills when the stream reconnects', async () => {
  const { api, adapters } = await renderConversation();
  api.state.messagesByUserId['user-priya'].unshift(createMessage(2));

  await act(async () => adapters.stream.emitMessage({ type: 'ready' }));

  expect(await screen.findByText('Message 2')).toBeVisible();
});

test('copies a message on a long press', async () => {
  const { user } = await renderConversation();

  await user.longPress(screen.getByText('Message 1'));

  expect(setStringAsync).toHaveBeenCalledWith('Message 1');
});

test('opens from an alert, silences it while open, and clears the badge', async () => {
  const { adapters, pressButton } = await renderApp({ api: createApi() });
  const { pushGateway } = adapters;
  await screen.findByRole('tab', { name: 'Connections, 1 unread' });

  await act(async () => pushGateway.emitAlertTap({ type: 'message', refId: 'user-priya' }));
  await screen.findByText('Message 1');
  expect([...pushGateway.silencedUserIds]).toEqual(['user-priya']);
  await pressButton('Back');

  expect(await screen.findByLabelText('Connections')).toBeVisible();
  expect([...pushGateway.silencedUserIds]).toEqual([]);
});

test('removes the messages and the draft from the phone when the conversation ends', async () => {
  const { api, adapters, enterText } = await renderConversation();
  await enterText('Message', 'Unfinished');
  expect(await readStoredText()).toContain('Message 1');
  Object.assign(api.state, { profiles: [], conversations: [] });

  await act(async () =>
    adapters.stream.emitMessage({ type: 'conversationEnded', userId: 'user-priya' }),
  );

  expect(await screen.findByText('This conversation has ended')).toBeVisible();
  expect(await readStoredText()).not.toMatch(/Message 1|Unfinished/);
});

test('removes the messages and the draft of a conversation that ended while the app was closed', async () => {
  const { api, enterText, unmount } = await renderConversation();
  await enterText('Message', 'Unfinished');
  expect(await readStoredText()).toContain('Message 1');
  unmount();
  Object.assign(api.state, { profiles: [], conversations: [] });

  const { adapters } = await renderApp({ api });
  await screen.findByRole('tab', { name: /^Connections/ });
  await act(async () => adapters.stream.emitMessage({ type: 'ready' }));
  await advanceTime(1000);

  expect(await readStoredText()).not.toMatch(/Message 1|Unfinished/);
});

test('blocks from the menu, and leaves the conversation', async () => {
  const { api, pressButton, getPathname } = await renderConversation();

  for (const name of ['More options', /^Block/, 'Block Priya']) await pressButton(name);

  expect(await screen.findByText('Priya is blocked.')).toBeOnTheScreen();
  expect(api.state.blockedProfiles).toMatchObject([{ userId: 'user-priya' }]);
  expect(getPathname()).not.toBe(PATH);
});

test('adds an accepted viewing to the calendar', async () => {
  const viewing = {
    id: 'viewing-1',
    state: 'accepted',
    suggesterId: 'user-priya',
    startsAt: '2099-01-16T16:00:00.000Z',
    timeZone: 'America/New_York',
    address: '218 Sterling Pl',
    videoUrl: null,
    isMeetUp: false,
  };
  const addCalendarEntry = jest.fn(async () => {});
  const api = createApi(createMessage(1, { text: '', viewing, viewingAction: 'accepted' }));
  const { pressButton } = await renderConversation(api, { addCalendarEntry });

  await pressButton('Add to calendar');

  expect(addCalendarEntry.mock.calls).toMatchObject([
    [
      {
        title: 'Housewarm viewing with Priya',
        location: viewing.address,
        startDate: new Date(viewing.startsAt),
      },
    ],
  ]);
});
