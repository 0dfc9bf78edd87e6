import { expect, test } from 'vitest';

import { fetchUserIds, ROOM_FIELDS, updatePrivacy } from '../support/profile-requests';
import { startTestServer } from '../support/test-server';
import { createTestUser, createTestUsers, fetchJson } from '../support/test-users';

test.each([
  ['role=holder', ROOM_FIELDS, {}],
  ['hasBudgetOverlap=true', { budgetMin: 1200 }, { budgetMin: 1201, budgetMax: 1500 }],
  ['hasBudgetOverlap=true', {}, { currency: 'EUR' }],
  ['isPetCompatible=true', {}, { acceptsPets: false }],
  ['isPetCompatible=true', {}, { hasPet: true }],
  ['searchText=ZOE', { firstName: 'Zoë' }, {}],
  ['searchText=liam', { firstName: 'Liam' }, { bio: 'I love Williamsburg.' }],
  ['searchText=cafe+bread', { bio: 'I bake bread at a café.' }, { bio: 'I eat bread.' }],
  ['geohash5=dr5rm', {}, { showOnMap: false }],
])('%s keeps %j and omits %j', async (query, matchingFields, otherFields) => {
  const server = await startTestServer();
  const viewer = createTestUser(server, { hasPet: true, acceptsPets: false });
  const matchingUser = createTestUser(server, matchingFields);
  createTestUser(server, otherFields);

  expect(await fetchUserIds(viewer, `/profiles?${query}`)).toEqual([matchingUser.userId]);
});

test.each([
  ['budget', 'hasBudgetOverlap=true'],
  ['pets', 'isPetCompatible=true'],
  ['bio', 'searchText=bread'],
])('omits a profile with hidden %s from %s', async (visibilityKey, query) => {
  const [viewer, user] = createTestUsers(await startTestServer(), 2, { bio: 'I bake bread.' });

  await updatePrivacy(user, { fieldVisibility: { [visibilityKey]: 'hidden' } });

  expect(await fetchUserIds(viewer, `/profiles?${query}`)).toEqual([]);
});

test('applies no filter for the value false or blank searchText', async () => {
  const server = await startTestServer();
  const user = createTestUser(server, { currency: 'EUR' });
  const query = 'hasBudgetOverlap=false&searchText=+';

  expect(await fetchUserIds(createTestUser(server), `/profiles?${query}`)).toEqual([user.userId]);
});

test('searches the neighborhood label only of users who are on the map', async () => {
  const server = await startTestServer();
  const [viewer, mappedUser] = createTestUsers(server, 2);
  createTestUser(server, { showOnMap: false });
  const { neighborhoodLabel } = (await fetchJson(viewer, '/me/profile')).searchArea;

  const userIds = await fetchUserIds(
    viewer,
    `/profiles?searchText=${encodeURIComponent(neighborhoodLabel)}`,
  );

  expect(userIds).toEqual([mappedUser.userId]);
});
