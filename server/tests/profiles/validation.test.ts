import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/shared/durations';
import { ROOM_FIELDS, sendProfile } from '../support/profile-requests';
import { BROOKLYN_CENTER } from '../support/test-inputs';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchJson } from '../support/test-users';

const ZOD_DEFAULT_MESSAGE = /invalid|expected|too (big|small)/i;

test.each([
  ['firstName', { firstName: '  ' }],
  ['firstName', { firstName: '\u3164' }],
  ['firstName', { firstName: 'a'.repeat(31) }],
  ['firstName', { firstName: null }],
  ['bio', { bio: 'a'.repeat(301) }],
  ['birthYear', { birthYear: 2010 }],
  ['birthYear', { birthYear: 98 }],
  ['role', { role: 'host' }],
  ['sleep', { sleep: 'never' }],
  ['smoking', { smoking: true }],
  ['cleanliness', { cleanliness: 0 }],
  ['social', { social: 6 }],
  ['guests', { guests: 2.5 }],
  ['noise', { noise: undefined }],
  ['budgetMin', { budgetMin: 1500, budgetMax: 1000 }],
  ['budgetMin', { budgetMin: -1 }],
  ['budgetMax', { budgetMax: '1,200' }],
  ['budgetMax', { budgetMax: 1e21 }],
  ['currency', { currency: '$' }],
  ['moveInFrom', { moveInFrom: '2027-01-07' }],
  ['moveInFrom', { moveInFrom: '2099-02-30' }],
  ['moveInFrom', { moveInFrom: '01/02/2099' }],
  ['moveInTo', { moveInTo: '2099-01-31' }],
  ['hasPet', { hasPet: 'no' }],
  ['roomRent', { ...ROOM_FIELDS, roomRent: undefined }],
  ['roomAvailable', { ...ROOM_FIELDS, roomAvailable: null }],
  ['roomAvailable', { ...ROOM_FIELDS, roomAvailable: '2020-01-01' }],
  ['searchArea', { searchArea: undefined }],
  ['searchArea.lat', { searchArea: { lat: 91, lng: 0, radiusKm: 5 } }],
  ['searchArea.lng', { searchArea: { lat: 0, lng: -181, radiusKm: 5 } }],
  ['searchArea.radiusKm', { searchArea: { ...BROOKLYN_CENTER, radiusKm: 51 } }],
  ['acceptsTerms', { acceptsTerms: 'yes' }],
  ['showOnMap', { showOnMap: 'false' }],
])('responds 422 naming %s and saves nothing (case %#)', async (expectedField, overrides) => {
  const user = createTestUser(await startTestServer(), { firstName: 'Omar' });

  const { body } = await sendProfile(user, overrides).expect(422);

  expect(body.fieldErrors).toEqual({ [expectedField]: body.message });
  expect(body.message).not.toMatch(ZOD_DEFAULT_MESSAGE);
  expect((await fetchJson(user, '/me/profile')).firstName).toBe('Omar');
});

test.each([
  ['contactText', { contactText: 'a'.repeat(101) }],
  ['isPaused', { isPaused: 'yes' }],
  ['fieldVisibility.budget', { fieldVisibility: { budget: 'friends' } }],
  ['fieldVisibility', { fieldVisibility: { budgetMin: 'hidden' } }],
  ['body', { showOnmap: false }],
])('responds 422 naming %s for invalid privacy settings', async (expectedField, changes) => {
  const user = createTestUser(await startTestServer());

  const { body } = await user.api.put('/me/privacy').send(changes).expect(422);

  expect(body.fieldErrors).toEqual({ [expectedField]: body.message });
  expect(body.message).not.toMatch(ZOD_DEFAULT_MESSAGE);
});

test.each([
  ['near', '40.7'],
  ['near', '91,0'],
  ['limit', '0'],
  ['limit', '101'],
  ['limit', 'all'],
  ['cursor', 'page 2'],
  ['role', 'host'],
  ['hasBudgetOverlap', 'maybe'],
  ['geohash5', 'dr5rmm'],
])('responds 422 for the query parameter %s=%s', async (parameter, value) => {
  const user = createTestUser(await startTestServer());

  const { body } = await user.api
    .get('/profiles')
    .query({ [parameter]: value })
    .expect(422);

  expect(body.fieldErrors).toEqual({ [parameter]: body.message });
  expect(body.message).not.toMatch(ZOD_DEFAULT_MESSAGE);
});

test('accepts a birthYear 18 years before the current year', async () => {
  const user = createTestUser(await startTestServer());

  expect((await sendProfile(user, { birthYear: 2009 })).status).toBe(200);
});

test.each([
  [200, '2027-01-09T11:59:59Z'],
  [422, '2027-01-09T12:00:00Z'],
])('responds %i to moveInFrom 2027-01-08 at %s', async (expectedStatus, timestamp) => {
  const server = await startTestServer();
  const user = createTestUser(server);

  server.clock.setTime(timestamp);

  expect((await sendProfile(user, { moveInFrom: '2027-01-08' })).status).toBe(expectedStatus);
});

test('accepts past dates that are unchanged', async () => {
  const server = await startTestServer();
  const dates = { moveInFrom: '2027-01-09', moveInTo: '2027-01-10' };
  const user = createTestUser(server, dates);

  server.clock.advanceBy(10 * DAY_MS);

  expect((await sendProfile(user, { ...dates, bio: 'Still looking.' })).status).toBe(200);
});
