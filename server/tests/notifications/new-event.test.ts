import { expect, test } from 'vitest';

import { openDatabaseConsole } from '../support/database-console';
import { cancelEvent } from '../support/event-scenarios';
import { createDraftEvent, createPublishedEvent } from '../support/test-events';
import { BROOKLYN_CENTER } from '../support/test-inputs';
import { startTestServer } from '../support/test-server';
import { createTestUser, createTestUsers, fetchNotificationTypes } from '../support/test-users';
import { getVenuePoint } from '../support/venue-points';

const MULTIPLE_BATCH_USER_COUNT = 1100;

function listRecipientIds(server) {
  return openDatabaseConsole(server)
    .prepare('SELECT user_id FROM notifications ORDER BY 1')
    .pluck()
    .all();
}

test.each([
  [3, 5, ['newEvent']],
  [4.99, 5, ['newEvent']],
  [5.01, 5, []],
  [30, 50, ['newEvent']],
])(
  'for a venue at %f km and radiusKm %i, creates %j',
  async (distanceKm, radiusKm, expectedTypes) => {
    const server = await startTestServer();
    const user = createTestUser(server, { searchArea: { ...BROOKLYN_CENTER, radiusKm } });

    await createPublishedEvent(server, getVenuePoint(distanceKm));

    expect(await fetchNotificationTypes(user)).toEqual(expectedTypes);
  },
);

test('creates no record for a draft', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);

  await createDraftEvent(server);

  expect(await fetchNotificationTypes(user)).toEqual([]);
});

test('creates no record for the host', async () => {
  const event = await createPublishedEvent(await startTestServer());

  expect(await fetchNotificationTypes(event.host)).toEqual([]);
});

test('creates no record when the newEvent toggle is off', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  await user.api.put('/me/notification-settings').send({ newEvent: false }).expect(200);

  await createPublishedEvent(server);

  expect(await fetchNotificationTypes(user)).toEqual([]);
});

test('creates no record for a user who blocked the host', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  const host = createTestUser(server, { isHost: true });
  await user.api.post('/blocks').send({ targetId: host.userId }).expect(204);

  await createPublishedEvent(server, { host });

  expect(await fetchNotificationTypes(user)).toEqual([]);
});

test('notifies each user once when the server restarts between batches', async () => {
  const server = await startTestServer();
  const users = createTestUsers(server, MULTIPLE_BATCH_USER_COUNT);
  await createPublishedEvent(server);

  const restartedServer = await server.restart();
  await restartedServer.runJobs();

  expect(listRecipientIds(server)).toEqual(users.map(({ userId }) => userId).sort());
});

test('drops the remaining batches when the event is cancelled', async () => {
  const server = await startTestServer();
  createTestUsers(server, MULTIPLE_BATCH_USER_COUNT);
  await cancelEvent(await createPublishedEvent(server)).expect(200);

  await server.runJobs();

  expect(listRecipientIds(server).length).toBeLessThan(MULTIPLE_BATCH_USER_COUNT);
});
