import { expect, test } from 'vitest';

import { fetchUserIds, followUser, unfollowUser, updatePrivacy } from '../support/profile-requests';
import { createSocialScenario } from '../support/social-scenario';
import { startTestServer } from '../support/test-server';
import {
  createMutualFollow,
  createTestUser,
  createTestUsers,
  fetchJson,
  fetchNotificationTypes,
} from '../support/test-users';

test('refuses a follow of oneself with 422', async () => {
  const user = createTestUser(await startTestServer());

  const response = await user.api.post('/follows').send({ followeeId: user.userId }).expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['followeeId']);
});

test('stores and notifies a repeated follow once', async () => {
  const [follower, followee] = createTestUsers(await startTestServer(), 2);

  await Promise.all([followUser(follower, followee), followUser(follower, followee)]);

  expect(await fetchUserIds(followee, '/follows?relationshipType=followers')).toEqual([
    follower.userId,
  ]);
  expect(await fetchNotificationTypes(followee)).toEqual(['newFollower']);
});

test('sends newFollower to the followee and mutual to both on a follow back', async () => {
  const [firstUser, secondUser] = createTestUsers(await startTestServer(), 2);
  await followUser(firstUser, secondUser);

  const response = await followUser(secondUser, firstUser);

  expect(response.body).toEqual({ isFollowing: true, isFollower: true, isMutual: true });
  expect(await fetchNotificationTypes(firstUser)).toEqual(['mutual', 'newFollower']);
  expect(await fetchNotificationTypes(secondUser)).toEqual(['mutual', 'newFollower']);
});

test('sends nothing for a follow after an unfollow', async () => {
  const [firstUser, secondUser] = createTestUsers(await startTestServer(), 2);
  await createMutualFollow(firstUser, secondUser);

  await unfollowUser(firstUser, secondUser);
  await followUser(firstUser, secondUser);

  expect(await fetchNotificationTypes(firstUser)).toHaveLength(2);
  expect(await fetchNotificationTypes(secondUser)).toHaveLength(2);
});

test('sends mutual to both when a repeated follow makes the pair mutual for the first time', async () => {
  const [firstUser, secondUser] = createTestUsers(await startTestServer(), 2);
  await followUser(firstUser, secondUser);
  await unfollowUser(firstUser, secondUser);

  await createMutualFollow(secondUser, firstUser);

  expect(await fetchNotificationTypes(firstUser)).toEqual(['mutual', 'newFollower']);
  expect(await fetchNotificationTypes(secondUser)).toEqual(['mutual', 'newFollower']);
});

test('sets hasContactText on a notification only while the follow is mutual', async () => {
  const [viewer, follower] = createTestUsers(await startTestServer(), 2);
  const fetchFlag = async (user) =>
    (await fetchJson(user, '/notifications')).items[0].profile.hasContactText;
  await updatePrivacy(follower, { contactText: '555-0142' });
  await followUser(follower, viewer);
  expect(await fetchFlag(viewer)).toBeUndefined();

  await followUser(viewer, follower);

  expect([await fetchFlag(viewer), await fetchFlag(follower)]).toEqual([true, false]);
});

test('lists each relationshipType latest first, with all three counts', async () => {
  const server = await startTestServer();
  const [viewer, mutualUser, followee, follower] = createTestUsers(server, 4);
  await createMutualFollow(viewer, mutualUser);
  server.clock.advanceBy(1);
  await followUser(viewer, followee);
  await followUser(follower, viewer);
  const expectedLists = {
    following: [followee, mutualUser],
    followers: [follower, mutualUser],
    mutual: [mutualUser],
  };

  for (const [relationshipType, expectedUsers] of Object.entries(expectedLists)) {
    expect(await fetchJson(viewer, `/follows?relationshipType=${relationshipType}`)).toMatchObject({
      items: expectedUsers.map(({ userId }) => ({ userId })),
      counts: { following: 2, followers: 2, mutual: 1 },
    });
  }
});

test.each([
  ['records', 'liveEvent', true],
  ['ignores', 'upcomingEvent', false],
])('%s the sourceEventId of the %s (both checked in: %s)', async (_verb, eventName, isRecorded) => {
  const {
    subject,
    followee,
    [eventName]: event,
  } = await createSocialScenario(await startTestServer());

  await followee.api
    .post('/follows')
    .send({ followeeId: subject.userId, sourceEventId: event.id })
    .expect(200);

  const [connection] = (await fetchJson(followee, '/follows?relationshipType=following')).items;
  expect(connection.sourceEvent?.id).toBe(isRecorded ? event.id : undefined);
});
