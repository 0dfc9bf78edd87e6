import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../src/shared/durations';
import { fetchUserIds } from '../support/profile-requests';
import { startTestServer } from '../support/test-server';
import { createTestUsers } from '../support/test-users';

async function exhaustQuota() {
  const server = await startTestServer();
  const [viewer, otherUser] = createTestUsers(server, 101);
  for (let pageIndex = 0; pageIndex < 15; pageIndex++) {
    expect(await fetchUserIds(viewer, '/profiles?limit=100')).toHaveLength(100);
  }
  return { server, viewer, otherUser };
}

test('responds 429 with Retry-After after 1,500 listed profiles', async () => {
  const { server, viewer } = await exhaustQuota();
  server.clock.advanceBy(20 * SECOND_MS);

  const { body, headers } = await viewer.api.get('/profiles?limit=1').expect(429);

  expect([body.code, headers['retry-after']]).toEqual(['RATE_LIMITED', '40']);
});

test('limits neither another user nor a single profile', async () => {
  const { viewer, otherUser } = await exhaustQuota();

  expect(await fetchUserIds(otherUser)).toHaveLength(20);
  await viewer.api.get(`/profiles/${otherUser.userId}`).expect(200);
});

test.each([MINUTE_MS, -HOUR_MS])('lists again after a clock change of %i ms', async (offsetMs) => {
  const { server, viewer } = await exhaustQuota();

  server.clock.advanceBy(offsetMs);

  expect(await fetchUserIds(viewer)).toHaveLength(20);
});

test('counts the listed profiles, not the requested limit', async () => {
  const [viewer] = createTestUsers(await startTestServer(), 2);

  for (let requestIndex = 0; requestIndex < 16; requestIndex++) {
    expect(await fetchUserIds(viewer, '/profiles?limit=100')).toHaveLength(1);
  }
});
