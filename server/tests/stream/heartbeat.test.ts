import { beforeEach, expect, test, vi } from 'vitest';

import { STREAM_HEARTBEAT_INTERVAL_MS } from '../../src/shared/stream-protocol';
import { installFakeTimers } from '../support/fake-timers';
import { connectStream } from '../support/stream-client';
import { startTestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

beforeEach(installFakeTimers);

test('sends one heartbeat per interval to a client that answers pings', async () => {
  const server = await startTestServer();
  const client = await connectStream(server, createTestUser(server));

  for (let intervalCount = 0; intervalCount < 3; intervalCount++) {
    vi.advanceTimersByTime(STREAM_HEARTBEAT_INTERVAL_MS);

    expect(await client.readMessage()).toEqual({ type: 'heartbeat' });
    // The round trip also ensures that the server has read the client's pong.
    expect(await client.drainMessages()).toEqual([]);
  }
});

test('terminates a client that leaves a ping unanswered for one interval', async () => {
  const server = await startTestServer();
  const client = await connectStream(server, createTestUser(server), { autoPong: false });
  vi.advanceTimersByTime(STREAM_HEARTBEAT_INTERVAL_MS);
  await client.readMessage();

  vi.advanceTimersByTime(STREAM_HEARTBEAT_INTERVAL_MS);

  await expect(client.readMessage()).rejects.toThrow('socket closed');
});
