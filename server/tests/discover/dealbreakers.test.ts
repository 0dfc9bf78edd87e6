import { expect, test } from 'vitest';

import {
  fetchProfile,
  fetchUserIds,
  patchProfile,
  updatePrivacy,
} from '../support/profile-requests';
import { startTestServer } from '../support/test-server';
import { createMutualFollow, createTestUser, fetchJson } from '../support/test-users';

const WOMEN_ONLY = { gender: 'woman', acceptedGenders: ['woman'] };
const NO_SMOKERS = { requiresNonSmoker: true };

/** Returns the number of profiles in Discover, in a search and on the map. */
async function fetchProfileCounts(viewer) {
  const { cells } = await fetchJson(viewer, '/map');
  return [
    (await fetchUserIds(viewer)).length,
    (await fetchUserIds(viewer, '/profiles?searchText=maya')).length,
    cells.reduce((sum, cell) => sum + cell.profileCount, 0),
  ];
}

async function expectPairCount(users, expectedCount) {
  for (const user of users) {
    expect(await fetchProfileCounts(user)).toEqual([expectedCount, expectedCount, expectedCount]);
  }
}

async function createPair(ownerFields, otherFields) {
  const server = await startTestServer();
  return [createTestUser(server, ownerFields), createTestUser(server, otherFields)];
}

test.each([
  [WOMEN_ONLY, { gender: 'woman' }, 1],
  [WOMEN_ONLY, { gender: 'man' }, 0],
  [WOMEN_ONLY, { gender: null }, 0],
  [NO_SMOKERS, { smoking: 'no' }, 1],
  [NO_SMOKERS, { smoking: 'outside' }, 0],
])('%j and %j each list %i profiles', async (ownerFields, otherFields, expectedCount) => {
  await expectPairCount(await createPair(ownerFields, otherFields), expectedCount);
});

test.each([
  ['gender', WOMEN_ONLY],
  ['smoking', NO_SMOKERS],
])('a restricted %s fails the requirement of a mutual follow', async (field, ownerFields) => {
  const [owner, other] = await createPair(ownerFields, { gender: 'woman' });
  await createMutualFollow(owner, other);

  await updatePrivacy(other, { fieldVisibility: { [field]: 'mutual' } });

  await expectPairCount([owner, other], 0);
});

test('a requirement acts while it is hidden', async () => {
  const [owner, other] = await createPair(WOMEN_ONLY, { gender: 'man' });

  await updatePrivacy(owner, { fieldVisibility: { gender: 'hidden' } });

  await expectPairCount([owner, other], 0);
});

test('removing a requirement lists the pair again', async () => {
  const [owner, other] = await createPair(WOMEN_ONLY, { gender: 'man' });
  await expectPairCount([owner, other], 0);

  await patchProfile(owner, { acceptedGenders: [] }).expect(200);

  await expectPairCount([owner, other], 1);
});

test('a pair that fails keeps its follows and Profile Detail', async () => {
  const [owner, other] = await createPair({}, { gender: 'man' });
  await createMutualFollow(owner, other);

  await patchProfile(owner, WOMEN_ONLY).expect(200);

  expect(await fetchUserIds(owner, '/follows?relationshipType=mutual')).toEqual([other.userId]);
  expect(await fetchProfile(other, owner)).toMatchObject({ isMutual: true, ...WOMEN_ONLY });
});
