import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/services/api/ApiErrors';
import {
  createEvent,
  createNotification,
  SAMPLE_SESSION,
} from '@/tests/in-memory-api/sample-records';
import {
  createConnectedGateway,
  createGateway,
  listShownTitles,
  mockBackgroundTask,
} from '@/tests/support/device-gateway';
import { notificationCenter } from '@/tests/support/fake-expo-notifications';

describe('permission', () => {
  beforeEach(() => {
    notificationCenter.permission = 'undetermined';
  });

  test('shows no prompt at launch', async () => {
    const { gateway } = await createConnectedGateway();

    expect(await gateway.getPermission()).toBe('undetermined');
    expect(notificationCenter.promptCount).toBe(0);
  });

  test('register returns a random token that survives a restart', async () => {
    const token = await createGateway().gateway.register();

    expect(token).toMatch(/^[\da-f-]{36}$/);
    expect(await createGateway().gateway.register()).toBe(token);
  });

  test('register starts the background task', async () => {
    await createGateway().gateway.register();

    expect(mockBackgroundTask.isRegistered).toBe(true);
  });

  test('register returns null after a denial, without a second prompt', async () => {
    notificationCenter.promptResult = 'denied';
    const { gateway } = createGateway();

    expect([await gateway.register(), await gateway.register()]).toEqual([null, null]);
    expect(await gateway.getPermission()).toBe('denied');
    expect(notificationCenter.promptCount).toBe(1);
  });

  test('passes a record to onReceive without an alert when denied', async () => {
    notificationCenter.permission = 'denied';
    const { gateway, sendRecord } = await createConnectedGateway();
    const handler = jest.fn();
    gateway.onReceive(handler);
    const notification = createNotification();

    await sendRecord(notification);

    expect(handler).toHaveBeenCalledWith(notification);
    expect(listShownTitles()).toEqual([]);
  });

  test('does not alert for earlier records once granted', async () => {
    const { gateway, sendRecord } = await createConnectedGateway();
    await sendRecord(createNotification());

    await gateway.register();
    await mockBackgroundTask.runTask();

    expect(listShownTitles()).toEqual([]);
  });
});

describe('onOpen', () => {
  const expectedTarget = { id: 'notification-promoted', type: 'promoted', refId: 'event-1' };
  let gateway, handler;

  beforeEach(async () => {
    const device = await createConnectedGateway();
    await device.sendRecord(createNotification({ type: 'promoted' }));
    gateway = device.gateway;
    handler = jest.fn();
  });

  test('reports a tap while the app runs', () => {
    gateway.onOpen(handler);
    notificationCenter.tapRequest(notificationCenter.shownRequests[0]);

    expect(handler.mock.calls).toEqual([[expectedTarget]]);
  });

  test('reports the tap that launched the app once', () => {
    notificationCenter.tapRequest(notificationCenter.shownRequests[0]);
    const unsubscribe = gateway.onOpen(handler);
    unsubscribe();
    gateway.onOpen(handler);

    expect(handler.mock.calls).toEqual([[expectedTarget]]);
  });

  test('ignores a notification without a target', () => {
    gateway.onOpen(handler);
    notificationCenter.tapRequest({ content: { data: null } });

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('end of the session', () => {
  async function createGatewayWithState() {
    const device = await createConnectedGateway();
    await device.gateway.register();
    await device.sendRecord(createNotification());
    await device.gateway.scheduleReminders(SAMPLE_SESSION, [createEvent()]);
    await device.gateway.setBadgeCount(1);
    notificationCenter.tapRequest(notificationCenter.shownRequests[0]);
    return device;
  }

  function expectNoUserState() {
    expect(notificationCenter).toMatchObject({
      visibleRequests: [],
      badgeCount: 0,
      lastResponse: null,
    });
    expect(notificationCenter.pendingRequests.size).toBe(0);
    expect(mockBackgroundTask.isRegistered).toBe(false);
  }

  test('sign-out removes the alerts, reminders, badge and background task', async () => {
    const { signOut } = await createGatewayWithState();

    await signOut();

    expectNoUserState();
  });

  test('a 401 in the background task removes the same state', async () => {
    const { api } = await createGatewayWithState();
    api.setHandler('get', '/notifications', () => Promise.reject(new ApiError(401)));

    await mockBackgroundTask.runTask();

    expectNoUserState();
  });

  test('drops a backfill response that arrives after sign-out', async () => {
    const { api, emitMessage, signOut } = await createConnectedGateway();
    api.setHandler('get', '/notifications', async () => {
      await signOut();
      return { items: [createNotification()], nextCursor: null, unreadCount: 1 };
    });

    await emitMessage({ type: 'ready' });

    expectNoUserState();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
