import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createConversation, createMessage } from '@/tests/in-memory-api/message-handlers';
import { createNotification } from '@/tests/in-memory-api/sample-records';
import {
  createConnectedGateway,
  listShownTitles,
  mockBackgroundTask,
} from '@/tests/support/device-gateway';
import { notificationCenter } from '@/tests/support/fake-expo-notifications';

function createUnreadConversation(sequence = 1) {
  const message = createMessage(sequence);
  return createConversation({ unreadCount: 1, lastMessage: message, alertMessage: message });
}

function sendConversation({ api, emitMessage }, conversation) {
  api.state.conversations = [conversation];
  return emitMessage({ type: 'conversationUpdated', conversation });
}

test('alerts once for a message that the stream and a backfill both deliver', async () => {
  const device = await createConnectedGateway();

  await sendConversation(device, createUnreadConversation());
  await mockBackgroundTask.runTask();

  expect(notificationCenter.shownRequests).toMatchObject([
    {
      content: {
        title: 'Priya',
        body: 'Message 1',
        data: { type: 'message', refId: 'user-priya' },
      },
    },
  ]);
});

test('alerts for a message that the background task finds', async () => {
  const { api } = await createConnectedGateway();
  api.state.conversations = [createUnreadConversation()];

  await mockBackgroundTask.runTask();

  expect(listShownTitles()).toEqual(['Priya']);
});

test('does not alert for a message that predates the sign-in', async () => {
  await createConnectedGateway(createInMemoryApi({ conversations: [createUnreadConversation()] }));

  await mockBackgroundTask.runTask();

  expect(listShownTitles()).toEqual([]);
});

test('does not alert while the conversation is open', async () => {
  const device = await createConnectedGateway();
  const closeConversation = device.gateway.silenceConversation('user-priya');
  await sendConversation(device, createUnreadConversation(1));

  closeConversation();
  await sendConversation(device, createUnreadConversation(2));

  expect(notificationCenter.shownRequests).toMatchObject([{ content: { body: 'Message 2' } }]);
});

test.each([
  ['is read on another phone', (device) => sendConversation(device, createConversation())],
  ['ends', ({ emitMessage }) => emitMessage({ type: 'conversationEnded', userId: 'user-priya' })],
])('dismisses the alert of a conversation that %s', async (_name, applyChange) => {
  const device = await createConnectedGateway();
  await sendConversation(device, createUnreadConversation());
  expect(notificationCenter.visibleRequests).toHaveLength(1);

  await applyChange(device);

  expect(notificationCenter.visibleRequests).toEqual([]);
});

test('dismissUserAlerts removes only the delivered alerts about userId', async () => {
  const device = await createConnectedGateway();
  await sendConversation(device, createUnreadConversation());
  for (const type of ['mutual', 'newEvent'])
    await device.emitMessage({ type: 'notification', notification: createNotification({ type }) });
  expect(notificationCenter.visibleRequests).toHaveLength(3);

  await device.gateway.dismissUserAlerts('user-priya');

  expect(notificationCenter.visibleRequests).toMatchObject([
    { content: { data: { type: 'newEvent' } } },
  ]);
});
