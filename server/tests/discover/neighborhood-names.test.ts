import { expect, test } from 'vitest';

import { openDatabaseConsole } from '../support/database-console';
import { fetchProfile, patchProfile, ROOM_FIELDS, sendProfile } from '../support/profile-requests';
import { createEventInput } from '../support/test-inputs';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchJson } from '../support/test-users';

// The locality nearest the center of this point's geohash5 cell, dr5rt, is Williamsburg.
const BUSHWICK = { lat: 40.6957, lng: -73.9186 };
const BUSHWICK_AREA = { ...BUSHWICK, radiusKm: 5 };
const KREUZBERG = { lat: 52.4968, lng: 13.4052 };

async function createFixture(fields = {}) {
  const server = await startTestServer();
  return { server, user: createTestUser(server, { searchArea: BUSHWICK_AREA, ...fields }) };
}

function fetchNeighborhood(user, { lat, lng }, isApproximate = true) {
  return fetchJson(user, `/neighborhood?near=${lat},${lng}&isApproximate=${isApproximate}`);
}

async function saveSearchArea(user, searchArea) {
  return (await patchProfile(user, { searchArea }).expect(200)).body.searchArea.neighborhoodLabel;
}

test.each([
  ['Bushwick', BUSHWICK],
  ['Kreuzberg', KREUZBERG],
])('proposes %s first among five names', async (expectedLabel, point) => {
  const { user } = await createFixture();

  const { neighborhoodLabel, nearbyLabels } = await fetchNeighborhood(user, point);

  expect([neighborhoodLabel, nearbyLabels[0]]).toEqual([expectedLabel, expectedLabel]);
  expect(new Set(nearbyLabels).size).toBe(5);
});

test('offers a user the same names anywhere in a geohash6 cell, unlike a venue', async () => {
  const { user } = await createFixture();
  // Opposite corners of dr5rs3.
  const corners = [
    { lat: 40.699, lng: -73.9925 },
    { lat: 40.7042, lng: -73.9822 },
  ];
  const fetchBoth = (isApproximate) =>
    Promise.all(corners.map((point) => fetchNeighborhood(user, point, isApproximate)));

  const [userResponses, venueResponses] = [await fetchBoth(true), await fetchBoth(false)];

  expect(userResponses[0]).toEqual(userResponses[1]);
  expect(venueResponses[0].nearbyLabels).not.toEqual(venueResponses[1].nearbyLabels);
});

test.each([
  [{ neighborhoodLabel: 'Ridgewood' }, 'Ridgewood'],
  [{ neighborhoodLabel: '218 Sterling Place' }, 'Bushwick'],
  [{ ...KREUZBERG, neighborhoodLabel: 'Bushwick' }, 'Kreuzberg'],
  [KREUZBERG, 'Kreuzberg'],
])('names a search area changed by %j %s', async (changes, expectedLabel) => {
  const { user } = await createFixture();

  expect(await saveSearchArea(user, changes)).toBe(expectedLabel);
});

test('shows others a chosen name after a save that omits it', async () => {
  const { server, user } = await createFixture();
  await saveSearchArea(user, { neighborhoodLabel: 'Ridgewood' });

  await sendProfile(user, { searchArea: { ...BUSHWICK, radiusKm: 9 } }).expect(200);

  expect((await fetchProfile(createTestUser(server), user)).neighborhoodLabel).toBe('Ridgewood');
});

test('keeps the cell label of a profile from release 1.0.0 until a location is saved', async () => {
  const { server, user } = await createFixture();
  openDatabaseConsole(server).exec(
    'UPDATE search_areas SET chosen_label = NULL; UPDATE neighborhood_labels SET is_corrected = NULL',
  );

  expect(await saveSearchArea(user, { radiusKm: 9 })).toBe('Williamsburg');
  expect(await saveSearchArea(user, { ...BUSHWICK, neighborhoodLabel: null })).toBe('Bushwick');
});

test.each([
  ['now', ''],
  ['in release 1.0.0', 'UPDATE neighborhood_labels SET is_corrected = NULL'],
])('offers only a label that an admin corrected %s', async (_description, statement) => {
  const { server, user } = await createFixture();

  openDatabaseConsole(server).exec(
    `UPDATE neighborhood_labels SET label = 'Old Town'; ${statement}`,
  );

  expect((await fetchNeighborhood(user, BUSHWICK)).nearbyLabels).toEqual(['Old Town']);
  expect(await saveSearchArea(user, { neighborhoodLabel: 'Ridgewood' })).toBe('Old Town');
});

test.each([
  [{ title: 'A new title' }, 'Ridgewood'],
  [{ neighborhoodLabel: 'Glendale' }, 'Glendale'],
  [KREUZBERG, 'Kreuzberg'],
])('names a venue edited by %j %s', async (changes, expectedLabel) => {
  const { server, user } = await createFixture({ isHost: true });
  const input = createEventInput(server, { ...BUSHWICK, neighborhoodLabel: 'Ridgewood' });
  const { id } = (await user.api.post('/events').send(input).expect(200)).body;

  const { body } = await user.api.patch(`/events/${id}`).send(changes).expect(200);

  expect(body.neighborhoodLabel).toBe(expectedLabel);
});

test('refuses a room area that is not a nearby name', async () => {
  const { user } = await createFixture(ROOM_FIELDS);

  const { body } = await patchProfile(user, { roomAreaLabel: '218 Sterling Place' }).expect(422);

  expect(Object.keys(body.fieldErrors)).toEqual(['roomAreaLabel']);
});

test('keeps the room area when the search area moves', async () => {
  const { user } = await createFixture({ ...ROOM_FIELDS, roomAreaLabel: 'Ridgewood' });

  const { body } = await patchProfile(user, { searchArea: KREUZBERG }).expect(200);

  expect(body.roomAreaLabel).toBe('Ridgewood');
});
