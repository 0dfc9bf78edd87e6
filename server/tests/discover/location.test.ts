import ngeohash from 'ngeohash';
import { expect, test } from 'vitest';

import { KM_PER_LATITUDE_DEGREE } from '../../src/shared/distance';
import { fetchUserIds, updatePrivacy } from '../support/profile-requests';
import { createPublishedEvent } from '../support/test-events';
import { BROOKLYN_CENTER } from '../support/test-inputs';
import { startTestServer } from '../support/test-server';
import {
  createMutualFollow,
  createTestUser,
  createTestUsers,
  fetchJson,
} from '../support/test-users';

function getBrooklynCellCenter(precision) {
  const geohash = ngeohash.encode(BROOKLYN_CENTER.lat, BROOKLYN_CENTER.lng, precision);
  const { latitude, longitude } = ngeohash.decode(geohash);
  return { lat: latitude, lng: longitude };
}

test.each([
  [1.99, ['<2']],
  [2.01, ['2–5']],
  [5.01, ['5–10']],
  [11.99, ['10+']],
  [12.01, []],
])(
  'with radii 5 and 7, %f km from the geohash6 center lists bands %j',
  async (distanceKm, expectedBands) => {
    const server = await startTestServer();
    createTestUser(server, { searchArea: { ...BROOKLYN_CENTER, radiusKm: 7 } });
    const { lat, lng } = getBrooklynCellCenter(6);
    const near = `${lat + distanceKm / KM_PER_LATITUDE_DEGREE},${lng}`;

    const { items } = await fetchJson(createTestUser(server), `/profiles?near=${near}`);

    expect(items.map((profile) => profile.distanceBand)).toEqual(expectedBands);
  },
);

test('finds a profile across the 180th meridian', async () => {
  const server = await startTestServer();
  const [viewer, user] = [179.99, -179.99].map((lng) =>
    createTestUser(server, { searchArea: { lat: -16.8, lng, radiusKm: 5 } }),
  );

  expect(await fetchUserIds(viewer)).toEqual([user.userId]);
});

test('accepts a longitude that JavaScript prints with an exponent', async () => {
  const user = createTestUser(await startTestServer(), { hasProfile: false });

  const neighborhood = await fetchJson(user, `/neighborhood?near=51.48,${-0.0000005}`);

  expect(neighborhood.timeZone).toBe('Europe/London');
});

test('labels a cell with the locality nearest its center', async () => {
  const user = createTestUser(await startTestServer());

  const neighborhood = await fetchJson(user, '/neighborhood?near=78.2232,15.6469');

  expect(neighborhood.neighborhoodLabel).toBe('Longyearbyen');
});

test('merges the profiles of a geohash5 cell into one count at its center', async () => {
  const [viewer] = createTestUsers(await startTestServer(), 3);

  const { cells } = await fetchJson(viewer, '/map');

  expect(cells).toMatchObject([
    { geohash5: 'dr5rm', ...getBrooklynCellCenter(5), profileCount: 2 },
  ]);
});

test('lists a user with showOnMap off in Discover, without a pin, cell or label', async () => {
  const [viewer, user] = createTestUsers(await startTestServer(), 2);

  await updatePrivacy(user, { showOnMap: false });

  const [profile] = (await fetchJson(viewer, '/profiles')).items;
  expect(profile.userId).toBe(user.userId);
  expect(profile).not.toHaveProperty('geohash5');
  expect(profile).not.toHaveProperty('neighborhoodLabel');
  expect((await fetchJson(viewer, '/map')).cells).toEqual([]);
});

test('removes a paused profile from Discover and the map, even for a mutual follow', async () => {
  const [user, mutualUser, otherUser] = createTestUsers(await startTestServer(), 3);
  await createMutualFollow(user, mutualUser);

  await updatePrivacy(user, { isPaused: true });

  for (const viewer of [mutualUser, otherUser]) {
    expect(await fetchUserIds(viewer)).not.toContain(user.userId);
    expect((await fetchJson(viewer, '/map')).cells).toMatchObject([{ profileCount: 1 }]);
  }
});

test('keeps the connections and RSVPs of a paused profile', async () => {
  const server = await startTestServer();
  const [user, mutualUser] = createTestUsers(server, 2);
  const event = await createPublishedEvent(server);
  await createMutualFollow(user, mutualUser);
  await user.api.post(`${event.path}/rsvp`).expect(200);

  await updatePrivacy(user, { isPaused: true });

  expect(await fetchUserIds(mutualUser, '/follows?relationshipType=mutual')).toEqual([user.userId]);
  expect((await fetchJson(user, event.path)).rsvp.state).toBe('confirmed');
});
