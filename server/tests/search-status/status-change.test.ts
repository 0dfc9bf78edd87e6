import { expect, test } from 'vitest';

import { HOUR_MS } from '../../src/shared/durations';
import { fetchProfile, fetchUserIds, followUser, updatePrivacy } from '../support/profile-requests';
import { createAttendees, createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import {
  createTestUser,
  createTestUsers,
  fetchJson,
  fetchNotificationTypes,
} from '../support/test-users';

function sendSearchStatus(user, searchStatus, fields = {}) {
  return user.api.put('/me/search-status').send({ searchStatus, ...fields });
}

async function fetchRsvpState(user, event) {
  return (await fetchJson(user, event.path)).rsvp.state;
}

test.each(['paused', 'found'])(
  '%s leaves Discover and the map until active',
  async (searchStatus) => {
    const [user, viewer] = createTestUsers(await startTestServer(), 2);

    await sendSearchStatus(user, searchStatus).expect(200, { searchStatus });

    expect(await fetchUserIds(viewer)).toEqual([]);
    expect((await fetchJson(viewer, '/map')).cells).toEqual([]);
    expect((await fetchJson(user, '/me/privacy')).isPaused).toBe(true);

    await sendSearchStatus(user, 'active').expect(200);

    expect(await fetchUserIds(viewer)).toEqual([user.userId]);
  },
);

test.each([
  ['active', { isPaused: true }, 'paused'],
  ['found', { isPaused: true }, 'found'],
  ['found', { showOnMap: false }, 'found'],
  ['found', { isPaused: false }, 'active'],
])('from %s, the privacy change %j gives %s', async (searchStatus, changes, expectedStatus) => {
  const user = createTestUser(await startTestServer());
  await sendSearchStatus(user, searchStatus).expect(200);

  await updatePrivacy(user, changes);

  expect((await fetchJson(user, '/me/profile')).searchStatus).toBe(expectedStatus);
});

test.each([
  ['found', 'found'],
  ['paused', undefined],
])('a follower sees %s as %s', async (searchStatus, expectedStatus) => {
  const [user, follower] = createTestUsers(await startTestServer(), 2);
  await followUser(follower, user);

  await sendSearchStatus(user, searchStatus).expect(200);

  const { items } = await fetchJson(follower, '/follows?relationshipType=following');
  expect(items[0].searchStatus).toBe(expectedStatus);
});

test('found refuses a new follower, and keeps an existing one', async () => {
  const [user, follower, unrelatedUser] = createTestUsers(await startTestServer(), 3);
  await followUser(follower, user);
  await sendSearchStatus(user, 'found').expect(200);

  const response = await unrelatedUser.api.post('/follows').send({ followeeId: user.userId });

  expect([response.status, response.body.code]).toEqual([409, 'SEARCH_FINISHED']);
  expect((await fetchProfile(unrelatedUser, user)).isFollowing).toBe(false);
  expect((await followUser(follower, user)).body.isFollowing).toBe(true);
});

test.each([
  ['found', []],
  ['paused', ['newEvent']],
])('a user who is %s gets %j for a new event', async (searchStatus, expectedTypes) => {
  const server = await startTestServer();
  const user = createTestUser(server);
  await sendSearchStatus(user, searchStatus).expect(200);

  await createPublishedEvent(server);

  expect(await fetchNotificationTypes(user)).toEqual(expectedTypes);
});

test('cancelledRsvpEventIds cancels only the listed events that have not started', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  const liveEvent = await createPublishedEvent(server, { startsInMs: HOUR_MS });
  const listedEvent = await createPublishedEvent(server, { capacity: 4 });
  const unlistedEvent = await createPublishedEvent(server);
  const events = [liveEvent, listedEvent, unlistedEvent];
  for (const event of events) await user.api.post(`${event.path}/rsvp`).expect(200);
  const waitlistedUser = (await createAttendees(server, listedEvent, 4)).at(-1);
  server.clock.setTime(liveEvent.startsAt);

  const cancelledRsvpEventIds = [liveEvent.id, listedEvent.id, 'unknown'];
  await sendSearchStatus(user, 'found', { cancelledRsvpEventIds }).expect(200);

  const states = await Promise.all(events.map((event) => fetchRsvpState(user, event)));
  expect(states).toEqual(['confirmed', 'cancelled', 'confirmed']);
  expect(await fetchRsvpState(waitlistedUser, listedEvent)).toBe('confirmed');
});

test('a replayed request does not undo a later change', async () => {
  const user = createTestUser(await startTestServer());
  await sendSearchStatus(user, 'active').set('Idempotency-Key', 'first').expect(200);
  await sendSearchStatus(user, 'found').expect(200);

  const response = await sendSearchStatus(user, 'active').set('Idempotency-Key', 'first');

  expect(response.body).toEqual({ searchStatus: 'found' });
});

test('refuses an unknown searchStatus', async () => {
  const { status, body } = await sendSearchStatus(createTestUser(await startTestServer()), 'done');

  expect([status, body.fieldErrors]).toEqual([
    422,
    { searchStatus: 'Choose active, paused or found.' },
  ]);
});

test('the export holds the status', async () => {
  const user = createTestUser(await startTestServer());
  await sendSearchStatus(user, 'found').expect(200);

  const { privacy } = await fetchJson(user, '/me/export');

  expect(privacy).toMatchObject({ isPaused: true, pauseReason: 'found' });
});
