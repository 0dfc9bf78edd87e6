import { expect, test } from 'vitest';

import { ROOM_FIELDS, sendProfile, updatePrivacy } from '../support/profile-requests';
import { createProfileInput } from '../support/test-inputs';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchJson } from '../support/test-users';

async function createNewUser() {
  return createTestUser(await startTestServer(), { hasProfile: false });
}

test('returns the values of the first save', async () => {
  const user = await createNewUser();

  await sendProfile(user, ROOM_FIELDS).expect(200);

  const profile = await fetchJson(user, '/me/profile');
  expect({ ...profile, acceptsTerms: true, showOnMap: true }).toMatchObject(
    createProfileInput(ROOM_FIELDS),
  );
  expect(await fetchJson(user, '/me')).toMatchObject({ hasProfile: true, roles: ['holder'] });
});

test('responds 404 PROFILE_REQUIRED to Discover before the first save', async () => {
  const user = await createNewUser();

  const response = await user.api.get('/profiles').expect(404);

  expect(response.body.code).toBe('PROFILE_REQUIRED');
});

test('requires acceptsTerms on the first save only', async () => {
  const user = await createNewUser();

  const response = await sendProfile(user, { acceptsTerms: undefined }).expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['acceptsTerms']);
  await sendProfile(user).expect(200);
  await sendProfile(user, { acceptsTerms: undefined }).expect(200);
});

test('defaults showOnMap to false', async () => {
  const user = await createNewUser();

  await sendProfile(user, { showOnMap: undefined }).expect(200);

  expect((await fetchJson(user, '/me/privacy')).showOnMap).toBe(false);
});

test('keeps the privacy settings on a later save', async () => {
  const user = createTestUser(await startTestServer());
  const changes = { showOnMap: false, fieldVisibility: { bio: 'hidden' } };
  const { body: expectedPrivacy } = await updatePrivacy(user, changes);

  await sendProfile(user, { showOnMap: true }).expect(200);

  expect(await fetchJson(user, '/me/privacy')).toEqual(expectedPrivacy);
});

test('discards the room fields of a seeker without validating their date', async () => {
  const user = await createNewUser();

  const response = await sendProfile(user, { roomRent: 900, roomAvailable: '2020-01-01' });

  expect(response.body).toMatchObject({ roomRent: null, roomAvailable: null });
});

test('ignores body fields that are not part of a profile', async () => {
  const user = await createNewUser();

  await sendProfile(user, { userId: 'other', isHost: true, photoUrl: '/photos/other' }).expect(200);

  expect(await fetchJson(user, '/me')).toMatchObject({
    id: user.userId,
    roles: ['seeker'],
    photoUrl: null,
  });
});

test.each([
  ['firstName', '  Zoe\u0308\u00a0Anne ', 'Zoë Anne'],
  ['firstName', '𠮷'.repeat(30), '𠮷'.repeat(30)],
  ['bio', 'Line one\r\nLine two\r\n', 'Line one\nLine two'],
  ['bio', `<b>100%</b> "tidy"; it's true --`, `<b>100%</b> "tidy"; it's true --`],
  ['bio', undefined, ''],
  ['currency', ' eur ', 'EUR'],
])('saves %s %j as %j', async (field, typedValue, expectedValue) => {
  const response = await sendProfile(await createNewUser(), { [field]: typedValue });

  expect(response.body[field]).toBe(expectedValue);
});
