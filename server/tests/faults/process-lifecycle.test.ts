import { once } from 'node:events';
import { Agent } from 'node:http';

import supertest from 'supertest';
import { expect, test, vi } from 'vitest';

import { installFakeTimers } from '../support/fake-timers';
import { startPartialRequest } from '../support/partial-request';
import { runEntryPoint, startFixtureServer, startServerProcess } from '../support/server-process';
import { connectStream } from '../support/stream-client';
import { createTemporaryDirectory, startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

const REQUEST_BODY = JSON.stringify({ contactText: '@maya' });

async function startProcessWithUser() {
  const fixture = await startFixtureServer();
  const user = createTestUser(fixture);
  await fixture.stop();
  return { user, serverProcess: await startServerProcess(fixture.dataDirectory) };
}

/** Resolves once the server has the headers of a keep-alive request and waits for its body. */
async function startInFlightRequest(server, user) {
  const partialRequest = startPartialRequest(`${server.url}/me/privacy`, user, {
    agent: new Agent({ keepAlive: true }),
    headers: { 'Content-Type': 'application/json', Expect: '100-continue' },
  });
  await once(partialRequest.request, 'continue');
  return partialRequest;
}

async function expectExitBeforeDrainTimeout(serverProcess) {
  expect(await serverProcess.waitForExit()).toEqual({ code: 0, signal: null });
  const messages = serverProcess.logEntries.map((entry) => entry.msg);
  expect(messages).toContain('server stopped');
  expect(messages).not.toContain('drain timed out');
}

test('completes a request in flight after a repeated SIGTERM, then exits', async () => {
  const { serverProcess, user } = await startProcessWithUser();
  const { request, responsePromise } = await startInFlightRequest(serverProcess, user);

  serverProcess.sendSignal('SIGTERM');
  await serverProcess.waitForLogEntry('server stopping');
  serverProcess.sendSignal('SIGTERM');
  request.end(REQUEST_BODY);

  expect(await responsePromise).toMatchObject({ status: 200, body: { contactText: '@maya' } });
  await expectExitBeforeDrainTimeout(serverProcess);
});

test('exits on SIGTERM with an idle keep-alive connection and an open WebSocket', async () => {
  const { serverProcess, user } = await startProcessWithUser();
  const agent = new Agent({ keepAlive: true });
  await supertest(serverProcess.url).get('/health').agent(agent).expect('Connection', 'keep-alive');
  await connectStream(serverProcess, user);

  serverProcess.sendSignal('SIGTERM');

  await expectExitBeforeDrainTimeout(serverProcess);
});

test('aborts a stalled request at the drain timeout', async () => {
  const server = await startTestServer();
  const { responsePromise } = await startInFlightRequest(server, createTestUser(server));
  installFakeTimers();

  const stopPromise = server.stop();
  vi.runOnlyPendingTimers();

  await expect(responsePromise).rejects.toMatchObject({ code: 'ECONNRESET' });
  await stopPromise;
});

test('exits with status 1 and names the variable when the configuration is invalid', async () => {
  const result = runEntryPoint(['src/index.ts'], {
    dataDirectory: createTemporaryDirectory(),
    variables: { HOUSEWARM_HMAC_SECRET: '' },
  });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: 'HOUSEWARM_HMAC_SECRET is required\n',
  });
});

test('exits with status 1 when the port is in use', async () => {
  const server = await startTestServer();

  const result = runEntryPoint(['src/index.ts'], {
    dataDirectory: createTemporaryDirectory(),
    variables: { HOUSEWARM_PORT: new URL(server.url).port },
  });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('EADDRINUSE'),
  });
});

test('refuses a second process on the data directory until the first is killed', async () => {
  const dataDirectory = createTemporaryDirectory();
  const firstProcess = await startServerProcess(dataDirectory);

  await expect(runEntryPoint(['src/index.ts'], { dataDirectory })).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`${dataDirectory} is in use`),
  });
  firstProcess.sendSignal('SIGKILL');
  await firstProcess.waitForExit();

  const nextProcess = await startServerProcess(dataDirectory);
  await supertest(nextProcess.url).get('/health').expect(200);
});
