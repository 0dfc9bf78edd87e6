// Two clients against the real server, over a network that loses and repeats requests.
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import nodeAxios from 'axios/dist/node/axios.cjs';
import * as fc from 'fast-check';

import { createApiClient } from '@/services/api/ApiClient';
import { createProfileBody } from '@/tests/support/browser/profile-body';
import { startServerProcess } from '@/tests/support/browser/server-process';
import { startMessageClient } from '@/tests/support/message-client';

const PROPERTY_OPTIONS = { seed: 14, numRuns: 12, endOnFailure: true };
const WAIT_OPTIONS = { timeout: 30_000 };
const TEST_TIMEOUT_MS = 240_000;

function createActionArbitrary(weight, type, fields = {}) {
  return {
    weight,
    arbitrary: fc.record({ type: fc.constant(type), clientIndex: fc.nat(1), ...fields }),
  };
}

const actionArbitrary = fc.oneof(
  createActionArbitrary(16, 'sendMessage'),
  createActionArbitrary(6, 'addFault', { fault: fc.constantFrom('lostRequest', 'lostResponse') }),
  createActionArbitrary(4, 'repeatRequest', { requestIndex: fc.nat() }),
  createActionArbitrary(5, 'retryWrites'),
  createActionArbitrary(3, 'closeStream'),
  createActionArbitrary(3, 'openStream'),
  createActionArbitrary(3, 'restartClient'),
  createActionArbitrary(1, 'restartServer'),
);

let dataDirectory;
let serverProcess;
let apiUrl;

beforeAll(async () => {
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'housewarm-messages-'));
  serverProcess = await startServerProcess({ dataDirectory });
  apiUrl = `http://127.0.0.1:${serverProcess.port}`;
});
afterAll(async () => {
  await serverProcess.kill();
  rmSync(dataDirectory, { recursive: true, force: true });
});

function sendRequest(config) {
  // A pooled connection would not survive a server restart.
  const headers = { ...config.headers, Connection: 'close' };
  return nodeAxios.getAdapter('http')({ ...config, headers, proxy: false });
}

async function createUser() {
  const options = { apiUrl, httpAdapter: sendRequest };
  const session = await createApiClient(options).post('/test/sessions', {
    body: { email: `${randomUUID()}@example.com` },
  });
  const api = createApiClient({ ...options, token: session.token });
  await api.put('/me/profile', { body: createProfileBody(Date.now(), {}) });
  return { ...session, api, sentTexts: [], isStreamOpen: true };
}

async function runActions(actions) {
  const users = [await createUser(), await createUser()];
  const faults = [];
  const sentRequests = [];

  async function sendWithFaults(config) {
    if (config.method === 'get') return sendRequest(config);
    sentRequests.push(config);
    const fault = faults.shift();
    const response = fault !== 'lostRequest' && (await sendRequest(config));
    if (fault) throw new Error(fault);
    return response;
  }

  for (const [index, user] of users.entries()) {
    const otherUserId = users[1 - index].userId;
    await user.api.post('/follows', { body: { followeeId: otherUserId } });
    user.client = await startMessageClient({
      ...user,
      otherUserId,
      apiUrl,
      httpAdapter: sendWithFaults,
    });
  }

  const handlers = {
    sendMessage(user) {
      user.sentTexts.unshift(String(user.sentTexts.length));
      user.client.sendMessage(user.sentTexts[0]);
    },
    addFault: (_user, { fault }) => faults.push(fault),
    repeatRequest(_user, { requestIndex }) {
      const config = sentRequests[requestIndex % sentRequests.length];
      if (config) sendRequest(config).catch(() => {});
    },
    retryWrites: () => [false, true].forEach((isOnline) => onlineManager.setOnline(isOnline)),
    closeStream(user) {
      user.client.closeStream();
      user.isStreamOpen = false;
    },
    openStream(user) {
      if (!user.isStreamOpen) user.client.openStream();
      user.isStreamOpen = true;
    },
    async restartClient(user) {
      Object.assign(user, { client: await user.client.restart(), isStreamOpen: true });
    },
    async restartServer() {
      await serverProcess.stop();
      serverProcess = await startServerProcess({ dataDirectory, port: serverProcess.port });
      users.forEach(handlers.closeStream);
    },
  };

  try {
    for (const action of actions) {
      await handlers[action.type](users[action.clientIndex], action);
      await sleep(2);
    }
    users.forEach(handlers.openStream);
    await waitFor(() => {
      handlers.retryWrites();
      expect(users.filter(({ client }) => client.hasQueuedMessages())).toHaveLength(0);
    }, WAIT_OPTIONS);

    const { items } = await users[0].api.get('/conversations/{userId}/messages', {
      path: { userId: users[1].userId },
      query: { limit: 100 },
    });
    for (const { userId, sentTexts, client } of users) {
      expect(items.filter(({ senderId }) => senderId === userId).map(({ text }) => text)).toEqual(
        sentTexts,
      );
      await waitFor(() => expect(client.listMessages()).toEqual(items), WAIT_OPTIONS);
    }
  } finally {
    for (const { client } of users) client.stop();
  }
}

test(
  'loses, repeats and reorders no message',
  () =>
    fc.assert(
      fc.asyncProperty(fc.array(actionArbitrary, { minLength: 40, maxLength: 60 }), runActions),
      PROPERTY_OPTIONS,
    ),
  TEST_TIMEOUT_MS,
);
