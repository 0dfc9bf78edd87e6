// DevicePushGateway against the real server. Only native modules are replaced: notifications,
// background tasks and storage by fakes, and React Native's networking by Node's.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { waitFor } from '@testing-library/react-native';
import nodeAxios from 'axios/dist/node/axios.cjs';
import NodeWebSocket from 'ws';

import { createFakeTokenStore } from '@/dev/fakes/fake-adapters';
import { DAY_MS } from '@/server/src/shared/durations';
import { createEventInput } from '@/server/tests/support/test-inputs';
import { createApiClient } from '@/services/api/ApiClient';
import { createProfileBody } from '@/tests/support/browser/profile-body';
import { startServerProcess } from '@/tests/support/browser/server-process';
import {
  createGatewayWithStream,
  listShownTitles,
  mockBackgroundTask,
} from '@/tests/support/device-gateway';
import { notificationCenter } from '@/tests/support/fake-expo-notifications';

const WAIT_OPTIONS = { timeout: 30_000 };
const httpAdapter = (config) => nodeAxios.getAdapter('http')({ ...config, proxy: false });

let dataDirectory;
let serverProcess;
let apiUrl;
let disconnectStream;

beforeAll(async () => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'housewarm-gateway-'));
  serverProcess = await startServerProcess({ dataDirectory });
  apiUrl = `http://127.0.0.1:${serverProcess.port}`;
  global.WebSocket = NodeWebSocket;
});
beforeEach(() => void jest.useRealTimers());
afterEach(() => disconnectStream?.());
afterAll(async () => {
  await serverProcess.kill();
  rmSync(dataDirectory, { recursive: true, force: true });
});

async function createUser({ isHost = false, ...fields } = {}) {
  const session = await createApiClient({ apiUrl, httpAdapter }).post('/test/sessions', {
    body: { email: `${randomUUID()}@example.com`, isHost },
  });
  const api = createApiClient({ apiUrl, httpAdapter, token: session.token });
  await api.put('/me/profile', { body: createProfileBody(Date.now(), fields) });
  return { session, api };
}

/** Signs a new user in, and runs the first backfill, which alerts for nothing. */
async function createDevice() {
  const { session, api } = await createUser();
  const tokenStore = createFakeTokenStore(session);
  const { gateway, stream } = createGatewayWithStream({ apiUrl, httpAdapter, tokenStore });
  await gateway.register();
  await mockBackgroundTask.runTask();
  gateway.startDelivery(session);

  return {
    api,
    connectStream() {
      disconnectStream = stream.connect(session.token, () => {});
      return new Promise((resolve) => stream.onMessage(resolve));
    },
    async addFollower(firstName) {
      const follower = await createUser({ firstName });
      await follower.api.post('/follows', { body: { followeeId: session.userId } });
    },
  };
}

function listShownBodies() {
  return notificationCenter.shownRequests.map(({ content }) => content.body);
}

test('alerts once for a follow that arrives on the stream and in a backfill', async () => {
  const device = await createDevice();
  await device.connectStream();

  await device.addFollower('Luis');
  await waitFor(() => expect(listShownTitles()).toHaveLength(1), WAIT_OPTIONS);
  await mockBackgroundTask.runTask();

  expect(listShownBodies()).toEqual(['Luis followed you.']);
});

test('backfills a missed follow and the badge when the stream connects', async () => {
  const device = await createDevice();
  await device.addFollower('Ana');

  await device.connectStream();

  await waitFor(() => expect(notificationCenter.badgeCount).toBe(1), WAIT_OPTIONS);
  expect(listShownBodies()).toEqual(['Ana followed you.']);
});

test('schedules a reminder in the background, and removes it after a cancellation', async () => {
  const device = await createDevice();
  const host = await createUser({ isHost: true });
  const body = createEventInput({ clock: Date }, { startsInMs: 3 * DAY_MS });
  const event = await host.api.post('/events', { body });
  await host.api.post(`/events/${event.id}/publish`);
  await device.api.post(`/events/${event.id}/rsvp`);

  await mockBackgroundTask.runTask();
  const [reminder] = notificationCenter.pendingRequests.values();
  expect(Number(reminder.trigger.date)).toBe(Date.parse(event.startsAt) - DAY_MS);

  await host.api.post(`/events/${event.id}/cancel`);
  await mockBackgroundTask.runTask();
  expect(notificationCenter.pendingRequests.size).toBe(0);
  expect(listShownBodies().at(-1)).toMatch(/was cancelled by the host/);
});

test('unregisters the background task once the server has revoked the session', async () => {
  const device = await createDevice();
  expect(mockBackgroundTask.isRegistered).toBe(true);
  await device.api.delete('/auth/session');

  await mockBackgroundTask.runTask();

  expect(mockBackgroundTask.isRegistered).toBe(false);
});
