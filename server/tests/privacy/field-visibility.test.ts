import { expect, test } from 'vitest';

import { FIELDS_BY_VISIBILITY_KEY } from '../support/profile-arbitraries';
import {
  fetchProfile,
  followUser,
  ROOM_FIELDS,
  unfollowUser,
  updatePrivacy,
} from '../support/profile-requests';
import { startTestServer } from '../support/test-server';
import {
  createMutualFollow,
  createTestUser,
  createTestUsers,
  fetchJson,
} from '../support/test-users';

function createUniformVisibility(level) {
  return Object.fromEntries(Object.keys(FIELDS_BY_VISIBILITY_KEY).map((key) => [key, level]));
}

test('defaults every visibility key to everyone', async () => {
  const user = createTestUser(await startTestServer());

  const { fieldVisibility } = await fetchJson(user, '/me/privacy');

  expect(fieldVisibility).toEqual(createUniformVisibility('everyone'));
});

test.each(Object.entries(FIELDS_BY_VISIBILITY_KEY))(
  'hiding %s removes exactly %j',
  async (key, expectedFields) => {
    const [viewer, user] = createTestUsers(await startTestServer(), 2, ROOM_FIELDS);
    const allFields = Object.keys(await fetchProfile(viewer, user));

    await updatePrivacy(user, { fieldVisibility: { [key]: 'hidden' } });

    const profile = await fetchProfile(viewer, user);
    const removedFields = allFields.filter((field) => !(field in profile));
    expect(new Set(removedFields)).toEqual(new Set(expectedFields));
  },
);

test('shows a mutual follow only the name and role of a fully hidden profile', async () => {
  const [viewer, user] = createTestUsers(await startTestServer(), 2, { showOnMap: false });
  await createMutualFollow(viewer, user);

  await updatePrivacy(user, { fieldVisibility: createUniformVisibility('hidden') });

  expect(await fetchProfile(viewer, user)).toEqual({
    userId: user.userId,
    firstName: 'Maya',
    role: 'seeker',
    distanceBand: '<2',
    isFollowing: true,
    isFollower: true,
    isMutual: true,
    contactText: '',
  });
});

test('shows mutual fields and contactText only while both users follow', async () => {
  const [viewer, user] = createTestUsers(await startTestServer(), 2);
  await updatePrivacy(user, { contactText: '@maya', fieldVisibility: { birthYear: 'mutual' } });
  async function fetchMutualValues() {
    const { contactText, birthYear } = await fetchProfile(viewer, user);
    return { contactText, birthYear };
  }

  await followUser(viewer, user);
  expect(await fetchMutualValues()).toEqual({});

  await followUser(user, viewer);
  expect(await fetchMutualValues()).toEqual({ contactText: '@maya', birthYear: 1998 });

  await unfollowUser(viewer, user);
  expect(await fetchMutualValues()).toEqual({});
});

test('keeps the settings that a partial update omits', async () => {
  const user = createTestUser(await startTestServer());
  await updatePrivacy(user, { showOnMap: false, fieldVisibility: { budget: 'hidden' } });

  const { body } = await updatePrivacy(user, { fieldVisibility: { bio: 'mutual' } });

  expect(body).toMatchObject({
    showOnMap: false,
    fieldVisibility: { budget: 'hidden', bio: 'mutual' },
  });
});

test('lists a restricted field only to those who see its value', async () => {
  const [user, mutualUser, unrelatedUser] = createTestUsers(await startTestServer(), 3);
  await createMutualFollow(mutualUser, user);

  await updatePrivacy(user, { fieldVisibility: { gender: 'mutual', smoking: 'hidden' } });

  expect((await fetchJson(user, '/me/profile')).restrictedFields).toEqual(['gender', 'smoking']);
  expect((await fetchProfile(mutualUser, user)).restrictedFields).toEqual(['gender']);
  expect((await fetchProfile(unrelatedUser, user)).restrictedFields).toBeUndefined();
});
