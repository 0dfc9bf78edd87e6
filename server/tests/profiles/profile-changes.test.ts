import { expect, test } from 'vitest';

import { EMPTY_ROOM } from '../../src/shared/profile-fields';
import { patchProfile, ROOM_FIELDS, sendProfile } from '../support/profile-requests';
import { BROOKLYN_CENTER } from '../support/test-inputs';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchJson } from '../support/test-users';

const OPTIONAL_FIELDS = {
  gender: 'woman',
  acceptedGenders: ['woman', 'nonbinary'],
  requiresNonSmoker: true,
  roomDescription: 'Sunny back room.',
  roomBills: 0,
  roomDeposit: 1100,
  roomMinStayMonths: 6,
  roomHousemateCount: 2,
  isRoomFurnished: false,
  roomAreaLabel: 'Bushwick',
};

async function createHolder() {
  const fields = { ...ROOM_FIELDS, ...OPTIONAL_FIELDS, bio: 'Night nurse.' };
  return createTestUser(await startTestServer(), fields);
}

test('PATCH changes only the fields that it names', async () => {
  const user = await createHolder();
  const savedProfile = await fetchJson(user, '/me/profile');

  const response = await patchProfile(user, { budgetMax: 1400, gender: null });

  expect(response.body).toEqual({ ...savedProfile, budgetMax: 1400, gender: null });
});

test('PATCH without fields changes nothing', async () => {
  const user = await createHolder();
  const savedProfile = await fetchJson(user, '/me/profile');

  expect((await patchProfile(user, {})).body).toEqual(savedProfile);
});

test.each([
  [{ radiusKm: 9 }, { ...BROOKLYN_CENTER, radiusKm: 9 }],
  [
    { lat: 52.4968, lng: 13.4052 },
    { lat: 52.4968, radiusKm: 5, geohash5: 'u33d9' },
  ],
])('PATCH merges searchArea %j', async (searchArea, expectedArea) => {
  const response = await patchProfile(await createHolder(), { searchArea });

  expect(response.body.searchArea).toMatchObject(expectedArea);
});

test('PATCH responds 404 before the first save', async () => {
  const user = createTestUser(await startTestServer(), { hasProfile: false });

  expect((await patchProfile(user, { bio: 'Hi' })).body.code).toBe('PROFILE_REQUIRED');
});

test.each([
  ['budgetMin', { budgetMax: 799 }],
  ['moveInTo', { moveInFrom: '2099-03-16' }],
  ['roomRent', { roomRent: null }],
  ['firstName', { firstName: null }],
  ['searchArea', { searchArea: { lat: 52.5 } }],
  ['gender', { gender: 'female' }],
  ['acceptedGenders', { acceptedGenders: 'woman' }],
  ['roomDescription', { roomDescription: 'x'.repeat(501) }],
  ['roomBills', { roomBills: -1 }],
  ['roomDeposit', { roomDeposit: 1.5 }],
  ['roomMinStayMonths', { roomMinStayMonths: 37 }],
  ['roomHousemateCount', { roomHousemateCount: 0 }],
  ['roomAreaLabel', { roomAreaLabel: 'x'.repeat(101) }],
])('PATCH reports an invalid %s and saves nothing', async (expectedField, changes) => {
  const user = await createHolder();

  const response = await patchProfile(user, { ...changes, bio: 'Edited.' }).expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual([expectedField]);
  expect((await fetchJson(user, '/me/profile')).bio).toBe('Night nurse.');
});

test.each([
  ['acceptedGenders', ['man', 'woman', 'man'], ['woman', 'man']],
  ['roomDescription', ' Line one\r\nLine two ', 'Line one\nLine two'],
  ['roomAreaLabel', ' ', null],
  ['isRoomFurnished', null, null],
])('PATCH saves %s %j as %j', async (field, typedValue, expectedValue) => {
  const response = await patchProfile(await createHolder(), { [field]: typedValue });

  expect(response.body[field]).toEqual(expectedValue);
});

test('a PUT from release 1.0.0 keeps the fields that it does not know', async () => {
  const response = await sendProfile(await createHolder(), ROOM_FIELDS);

  expect(response.body).toMatchObject(OPTIONAL_FIELDS);
});

test('a new profile has no gender, requirement or room detail', async () => {
  const response = await sendProfile(
    createTestUser(await startTestServer(), { hasProfile: false }),
  );

  expect(response.body).toMatchObject({
    ...EMPTY_ROOM,
    gender: null,
    acceptedGenders: [],
    requiresNonSmoker: false,
  });
});

test.each([
  ['PUT', sendProfile],
  ['PATCH', patchProfile],
])('becoming a seeker by %s clears the room', async (_method, sendRequest) => {
  const response = await sendRequest(await createHolder(), { role: 'seeker' });

  expect(response.body).toMatchObject(EMPTY_ROOM);
});

test('the export holds the gender, requirements and room', async () => {
  const { profile } = await fetchJson(await createHolder(), '/me/export');

  expect(profile).toMatchObject(OPTIONAL_FIELDS);
});
