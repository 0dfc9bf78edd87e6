import { createFakeTokenStore } from '@/dev/fakes/fake-adapters';
import { DevicePushGateway } from '@/services/notifications/DevicePushGateway';
import { clearUserData } from '@/services/storage/UserStorage';
import { createServerStream } from '@/services/stream/ServerStream';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';
import { notificationCenter } from '@/tests/support/fake-expo-notifications';
import { installFakeWebSocket } from '@/tests/support/fake-web-socket';

jest.mock('expo-notifications', () => jest.requireActual('./fake-expo-notifications'));
jest.mock('expo-task-manager', () => ({
  defineTask: (_name, executor) => (mockBackgroundTask.runTask = executor),
}));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failed' },
  registerTaskAsync: async () => (mockBackgroundTask.isRegistered = true),
  unregisterTaskAsync: async () => (mockBackgroundTask.isRegistered = false),
}));

export const mockBackgroundTask = {};

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-01-11T17:00:00Z') });
  notificationCenter.resetState();
  mockBackgroundTask.isRegistered = false;
});

export function listShownTitles() {
  return notificationCenter.shownRequests.map(({ content }) => content.title);
}

export function createGatewayWithStream(options) {
  const stream = createServerStream(options.apiUrl);
  return { stream, gateway: new DevicePushGateway({ ...options, stream }) };
}

/** Creates the gateway of a signed-in phone. Call it again with the same api to restart the app. */
export function createGateway(api = createInMemoryApi()) {
  const sockets = installFakeWebSocket();
  const tokenStore = createFakeTokenStore(SAMPLE_SESSION);
  const { gateway, stream } = createGatewayWithStream({
    apiUrl: 'https://api.example.com',
    httpAdapter: api.httpAdapter,
    tokenStore,
  });

  async function emitMessage(message) {
    sockets.at(-1).emitMessage(message);
    await jest.advanceTimersByTimeAsync(1);
  }

  function storeRecord(record) {
    api.state.notifications.unshift(record);
  }

  return {
    api,
    gateway,
    stream,
    sockets,
    emitMessage,
    /** Adds record to the server's list without sending it on the stream. */
    storeRecord,
    async sendRecord(record) {
      storeRecord(record);
      await emitMessage({ type: 'notification', notification: record });
    },
    async signOut() {
      await tokenStore.deleteSession();
      await clearUserData();
      await gateway.clearUserState();
    },
  };
}

export async function createConnectedGateway(api) {
  const device = createGateway(api);
  device.gateway.startDelivery(SAMPLE_SESSION);
  device.stream.connect(SAMPLE_SESSION.token, jest.fn());
  await device.emitMessage({ type: 'ready' });
  return device;
}
