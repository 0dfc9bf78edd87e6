import fc from 'fast-check';
import ngeohash from 'ngeohash';
import { expect, test } from 'vitest';

import { calculateDistanceKm } from '../../src/shared/distance';
import {
  fieldVisibilityArbitrary,
  listHiddenFields,
  profileArbitrary,
  PROPERTY_SEED,
  replaceFields,
} from '../support/profile-arbitraries';
import { blockUser, followUser, updatePrivacy } from '../support/profile-requests';
import { calculateReferenceScore } from '../support/reference-score';
import { BROOKLYN_CENTER, createProfileInput } from '../support/test-inputs';
import { startTestServer } from '../support/test-server';
import {
  createMutualFollow,
  createTestUser,
  createTestUsers,
  fetchJson,
} from '../support/test-users';

const RELATIONSHIP_SETUPS = {
  following: followUser,
  mutual: createMutualFollow,
  blocked: blockUser,
  blockedBy: (viewer, user) => blockUser(user, viewer),
};

const REFERENCE_FILTERS = {
  '': () => true,
  'role=holder': (_viewer, other) => other.role === 'holder',
  'hasBudgetOverlap=true': (viewer, other) =>
    viewer.currency === other.currency &&
    ((other.role === 'holder' && other.roomRent <= viewer.budgetMax) ||
      (other.budgetMin <= viewer.budgetMax && viewer.budgetMin <= other.budgetMax)),
  'isPetCompatible=true': (viewer, other) =>
    other.hasPet !== undefined &&
    (!viewer.hasPet || other.acceptsPets) &&
    (!other.hasPet || viewer.acceptsPets),
  'searchText=bread': (_viewer, other) => other.bio?.includes('bread'),
};

const offsetArbitrary = fc.integer({ min: -100, max: 100 }).map((step) => step / 1000);
const searchAreaArbitrary = fc.record({
  lat: offsetArbitrary.map((offset) => BROOKLYN_CENTER.lat + offset),
  lng: offsetArbitrary.map((offset) => BROOKLYN_CENTER.lng + offset),
  radiusKm: fc.integer({ min: 1, max: 15 }),
});

const candidateArbitrary = fc.record({
  // The constant profile produces tied scores.
  profile: fc.oneof(profileArbitrary, fc.constant(createProfileInput())),
  searchArea: searchAreaArbitrary,
  fieldVisibility: fc.oneof(fieldVisibilityArbitrary, fc.constant({})),
  isPaused: fc.nat(9).map((value) => value === 5),
  relationship: fc.option(fc.constantFrom(...Object.keys(RELATIONSHIP_SETUPS)), { freq: 2 }),
});

const scenarioArbitrary = fc.record({
  profile: profileArbitrary,
  searchArea: searchAreaArbitrary,
  candidates: fc.array(candidateArbitrary, { minLength: 20, maxLength: 40 }),
  limit: fc.integer({ min: 1, max: 7 }),
});

function isDiscoverable(viewerArea, { searchArea, isPaused, relationship }) {
  const { latitude, longitude } = ngeohash.decode(
    ngeohash.encode(searchArea.lat, searchArea.lng, 6),
  );
  const distanceKm = calculateDistanceKm(viewerArea, { lat: latitude, lng: longitude });
  const isInRange = distanceKm <= viewerArea.radiusKm + searchArea.radiusKm;
  return isInRange && !isPaused && !relationship?.startsWith('blocked');
}

function rankByBruteForce(scenario, candidates, matchesFilter) {
  return candidates
    .filter((candidate) => isDiscoverable(scenario.searchArea, candidate))
    .map(({ userId, profile, fieldVisibility, relationship }) => {
      const hiddenFields = listHiddenFields(profile, fieldVisibility, relationship === 'mutual');
      const fields = replaceFields(profile, hiddenFields, {});
      return { userId, fields, score: calculateReferenceScore(scenario.profile, fields) };
    })
    .filter(({ fields }) => matchesFilter(scenario.profile, fields))
    .sort((first, second) => second.score - first.score || (first.userId < second.userId ? -1 : 1))
    .map(({ userId }) => userId);
}

/** roomAreaLabel must name a neighborhood near searchArea, and does not affect the ranking. */
function createLocatedUser(server, { profile, searchArea }) {
  return createTestUser(server, { ...profile, searchArea, roomAreaLabel: null });
}

async function createCandidate(server, viewer, candidate) {
  const { fieldVisibility, isPaused, relationship } = candidate;
  const user = createLocatedUser(server, candidate);
  await updatePrivacy(user, { fieldVisibility, isPaused });
  if (relationship) await RELATIONSHIP_SETUPS[relationship](viewer, user);
  return { ...candidate, userId: user.userId };
}

async function fetchRemainingUserIds(viewer, query, cursor) {
  const { body } = await viewer.api.get(`/profiles?${query}`).query({ cursor }).expect(200);
  const userIds = body.items.map((profile) => profile.userId);
  if (body.nextCursor === null) return userIds;
  return [...userIds, ...(await fetchRemainingUserIds(viewer, query, body.nextCursor))];
}

test('pages return each match once, in the order of a brute-force ranking', async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const server = await startTestServer();
    const viewer = createLocatedUser(server, scenario);
    const candidates = await Promise.all(
      scenario.candidates.map((candidate) => createCandidate(server, viewer, candidate)),
    );

    for (const [query, matchesFilter] of Object.entries(REFERENCE_FILTERS)) {
      const userIds = await fetchRemainingUserIds(viewer, `limit=${scenario.limit}&${query}`);
      expect(userIds, query).toEqual(rankByBruteForce(scenario, candidates, matchesFilter));
    }
    await server.stop();
  });

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 15, endOnFailure: true });
});

test('returns 20 profiles by default', async () => {
  const [viewer] = createTestUsers(await startTestServer(), 22);

  expect((await fetchJson(viewer, '/profiles')).items).toHaveLength(20);
});

test('skips no profile when the one at the cursor is deleted', async () => {
  const [viewer, ...users] = createTestUsers(await startTestServer(), 4);
  const [firstUserId, ...expectedUserIds] = users.map((user) => user.userId).sort();
  const { nextCursor } = await fetchJson(viewer, '/profiles?limit=1');

  await users
    .find((user) => user.userId === firstUserId)
    .api.delete('/me')
    .expect(204);

  expect(await fetchRemainingUserIds(viewer, 'limit=1', nextCursor)).toEqual(expectedUserIds);
});
