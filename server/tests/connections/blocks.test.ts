import { expect, test } from 'vitest';

import { banUser } from '../support/database-console';
import { blockUser, fetchProfile, fetchUserIds } from '../support/profile-requests';
import { createSocialScenario, listPathsShowingSubject } from '../support/social-scenario';
import { startTestServer } from '../support/test-server';
import {
  createMutualFollow,
  createTestUser,
  createTestUsers,
  fetchJson,
  fetchNotificationTypes,
} from '../support/test-users';

/** Sends every request that names another user. */
async function sendRequestsAbout({ api }, userId) {
  const responses = [
    await api.get(`/profiles/${userId}`),
    await api.post('/follows').send({ followeeId: userId }),
    await api.delete(`/follows/${userId}`),
    await api.get(`/notes/${userId}`),
    await api.put(`/notes/${userId}`).send({ text: 'Note' }),
    await api.post('/reports').send({ targetId: userId, reason: 'Reason' }),
    await api.post('/blocks').send({ targetId: userId }),
    await api.delete(`/blocks/${userId}`),
  ];
  return responses.map(({ status, text }) => ({ status, text }));
}

test.each(['mutualUser', 'followee'])(
  'removes the blocker from every GET response of %s',
  async (viewerName) => {
    const scenario = await createSocialScenario(await startTestServer());
    const viewer = scenario[viewerName];

    await blockUser(scenario.subject, viewer);

    expect(await listPathsShowingSubject(viewer, scenario)).toEqual([]);
    await viewer.api.get(scenario.photoUrl).expect(404);
  },
);

test('shows the target to the blocker only in the block list and the export', async () => {
  const scenario = await createSocialScenario(await startTestServer());

  await blockUser(scenario.mutualUser, scenario.subject);

  const paths = await listPathsShowingSubject(scenario.mutualUser, scenario);
  expect(paths.sort()).toEqual(['/blocks', '/me/export']);
});

test('shows the blocker to a blocked host only in attendee lists and round pairs', async () => {
  const scenario = await createSocialScenario(await startTestServer());
  const { subject, host, liveEvent, upcomingEvent } = scenario;

  await blockUser(subject, host);

  expect(await listPathsShowingSubject(host, scenario)).toEqual([
    `${liveEvent.path}/attendees`,
    `${upcomingEvent.path}/attendees`,
    `${liveEvent.path}/plan`,
    `${liveEvent.path}/rounds/current`,
  ]);
});

test('removes each user from the map of the other', async () => {
  const [blocker, target] = createTestUsers(await startTestServer(), 2);

  await blockUser(blocker, target);

  expect((await fetchJson(blocker, '/map')).cells).toEqual([]);
  expect((await fetchJson(target, '/map')).cells).toEqual([]);
});

test('responds identically for a blocker and a deleted, banned or unknown user', async () => {
  const server = await startTestServer();
  const [viewer, blocker, deletedUser, bannedUser] = createTestUsers(server, 4);
  await blockUser(blocker, viewer);
  await deletedUser.api.delete('/me').expect(204);
  banUser(server, bannedUser);

  const expectedResponses = await sendRequestsAbout(viewer, 'unknown');

  expect(expectedResponses[0].status).toBe(404);
  for (const { userId } of [blocker, deletedUser, bannedUser]) {
    expect(await sendRequestsAbout(viewer, userId)).toEqual(expectedResponses);
  }
});

test('lets the target neither notify the blocker nor lift the block', async () => {
  const [blocker, target] = createTestUsers(await startTestServer(), 2);
  await blockUser(blocker, target);

  await sendRequestsAbout(target, blocker.userId);

  expect(await fetchNotificationTypes(blocker)).toEqual([]);
  expect(await fetchUserIds(blocker, '/blocks')).toEqual([target.userId]);
});

test('lists only the id, first name and blockedAt of a blocked user', async () => {
  const [blocker, target] = createTestUsers(await startTestServer(), 2);

  await blockUser(blocker, target);

  expect((await fetchJson(blocker, '/blocks')).items).toEqual([
    { userId: target.userId, firstName: 'Maya', blockedAt: expect.any(String) },
  ]);
});

test('restores the profile but not the follows on unblock', async () => {
  const [blocker, target] = createTestUsers(await startTestServer(), 2);
  await createMutualFollow(blocker, target);
  await blockUser(blocker, target);

  await blocker.api.delete(`/blocks/${target.userId}`).expect(204);

  expect(await fetchProfile(target, blocker)).toMatchObject({
    isFollowing: false,
    isFollower: false,
  });
});

test('refuses a block of oneself with 422', async () => {
  const user = createTestUser(await startTestServer());

  const response = await user.api.post('/blocks').send({ targetId: user.userId }).expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['targetId']);
});
