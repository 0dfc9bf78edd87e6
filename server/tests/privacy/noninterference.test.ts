import fc from 'fast-check';
import ngeohash from 'ngeohash';
import { expect, test } from 'vitest';

import {
  fieldVisibilityArbitrary,
  listHiddenFields,
  profileArbitrary,
  PROPERTY_SEED,
  replaceFields,
  requirementsArbitrary,
} from '../support/profile-arbitraries';
import { patchProfile, ROOM_FIELDS, sendProfile, updatePrivacy } from '../support/profile-requests';
import {
  createSocialScenario,
  fetchAllResponses,
  listPathsShowingSubject,
} from '../support/social-scenario';
import { BROOKLYN_CENTER, createProfileInput } from '../support/test-inputs';
import { uploadPhoto, uploadRoomPhoto } from '../support/test-photos';
import { startTestServer } from '../support/test-server';

const [MIN_LAT, MIN_LNG, MAX_LAT, MAX_LNG] = ngeohash.decode_bbox(
  ngeohash.encode(BROOKLYN_CENTER.lat, BROOKLYN_CENTER.lng, 6),
);

const fractionArbitrary = fc.integer({ min: 1, max: 999 }).map((step) => step / 1000);
const sameCellAreaArbitrary = fc.record({
  lat: fractionArbitrary.map((fraction) => MIN_LAT + fraction * (MAX_LAT - MIN_LAT)),
  lng: fractionArbitrary.map((fraction) => MIN_LNG + fraction * (MAX_LNG - MIN_LNG)),
  radiusKm: fc.constant(5),
});

const editArbitrary = fc.record({
  // The constant profile is a strong match for every viewer, so it counts in strongMatchCount.
  profile: fc.oneof(profileArbitrary, fc.constant(createProfileInput())),
  source: profileArbitrary,
  fieldVisibility: fieldVisibilityArbitrary,
  hasNewPhoto: fc.boolean(),
});

const VIEWER_NAMES = ['followee', 'mutualUser', 'host'];

function assertScenarioProperty(arbitrary, numRuns, checkScenario) {
  const property = fc.asyncProperty(arbitrary, async (value) => {
    const server = await startTestServer();
    await checkScenario(await createSocialScenario(server), value);
    await server.stop();
  });
  return fc.assert(property, { seed: PROPERTY_SEED, numRuns, endOnFailure: true });
}

test('the scenario shows its subject in profiles, follows, rounds and notifications', async () => {
  const scenario = await createSocialScenario(await startTestServer());
  const { followee, mutualUser, host, liveEvent, upcomingEvent } = scenario;

  expect(await listPathsShowingSubject(followee, scenario)).toEqual(
    expect.arrayContaining([
      '/profiles?hasBudgetOverlap=true',
      '/profiles?isViable=true',
      '/follows?relationshipType=followers',
      '/notifications',
      `${liveEvent.path}/rounds/current`,
      `${liveEvent.path}/met-profiles`,
    ]),
  );
  expect(await listPathsShowingSubject(mutualUser, scenario)).toContain(upcomingEvent.path);
  expect(await listPathsShowingSubject(host, scenario)).toContain(`${liveEvent.path}/attendees`);
});

test.each(VIEWER_NAMES)(
  'editing hidden fields changes no GET response of %s',
  async (viewerName) => {
    await assertScenarioProperty(editArbitrary, 8, async (scenario, edit) => {
      const { subject, [viewerName]: viewer } = scenario;
      const { profile, source, fieldVisibility, hasNewPhoto } = edit;
      const isMutual = viewer === scenario.mutualUser;
      await sendProfile(subject, profile).expect(200);
      await updatePrivacy(subject, { fieldVisibility });
      const expectedResponses = await fetchAllResponses(viewer, scenario);

      const hiddenFields = listHiddenFields(profile, fieldVisibility, isMutual);
      await sendProfile(subject, replaceFields(profile, hiddenFields, source)).expect(200);
      if (!isMutual) await updatePrivacy(subject, { contactText: '@new_handle' });
      if (hiddenFields.includes('photoUrl')) {
        await (hasNewPhoto ? uploadPhoto(subject) : subject.api.delete('/me/photo').expect(200));
      }

      expect(await fetchAllResponses(viewer, scenario)).toEqual(expectedResponses);
    });
  },
);

test.each([
  [{ acceptedGenders: ['woman'] }, 'gender', 'woman', 'man'],
  [{ requiresNonSmoker: true }, 'smoking', 'no', 'yes'],
])('a viewer with %j learns nothing of a hidden %s', async (requirements, field, ...values) => {
  const scenario = await createSocialScenario(await startTestServer(), { [field]: values[0] });
  const { subject, followee: viewer } = scenario;
  await patchProfile(viewer, requirements).expect(200);
  await updatePrivacy(subject, { fieldVisibility: { [field]: 'mutual' } });
  const expectedResponses = await fetchAllResponses(viewer, scenario);

  await patchProfile(subject, { [field]: values[1] }).expect(200);

  expect(await fetchAllResponses(viewer, scenario)).toEqual(expectedResponses);
});

test.each([
  ['followee', 'mutual'],
  ['mutualUser', 'hidden'],
  ['host', 'mutual'],
])(
  'editing room photos changes no GET response of %s at visibility %s',
  async (viewerName, level) => {
    const scenario = await createSocialScenario(await startTestServer(), ROOM_FIELDS);
    const { subject, [viewerName]: viewer } = scenario;
    const roomPhotoUrls = [await uploadRoomPhoto(subject), await uploadRoomPhoto(subject)];
    await updatePrivacy(subject, { fieldVisibility: { room: level } });
    const expectedResponses = await fetchAllResponses(viewer, { ...scenario, roomPhotoUrls });

    await subject.api.put(`/me${await uploadRoomPhoto(subject)}/cover`).expect(200);
    for (const photoUrl of roomPhotoUrls) await subject.api.delete(`/me${photoUrl}`).expect(200);

    expect(await fetchAllResponses(viewer, { ...scenario, roomPhotoUrls })).toEqual(
      expectedResponses,
    );
  },
);

// A requirement decides who is in Discover and on the map, whether or not it is displayed.
test.each(VIEWER_NAMES)(
  'editing hidden requirements changes no GET response of %s but Discover and the map',
  async (viewerName) => {
    await assertScenarioProperty(requirementsArbitrary, 3, async (scenario, requirements) => {
      const { subject, [viewerName]: viewer } = scenario;
      async function fetchOtherResponses() {
        const responses = Object.entries(await fetchAllResponses(viewer, scenario));
        return responses.filter(([path]) => !/^\/(profiles\?|map)/.test(path));
      }
      await patchProfile(viewer, { gender: 'man', smoking: 'outside' }).expect(200);
      await updatePrivacy(subject, { fieldVisibility: { gender: 'hidden', smoking: 'hidden' } });
      const expectedResponses = await fetchOtherResponses();

      await patchProfile(subject, requirements).expect(200);

      expect(await fetchOtherResponses()).toEqual(expectedResponses);
    });
  },
);

test.each(VIEWER_NAMES)(
  'moving within a geohash6 cell changes no GET response of %s',
  async (viewerName) => {
    const moveArbitrary = fc.tuple(sameCellAreaArbitrary, sameCellAreaArbitrary);
    await assertScenarioProperty(moveArbitrary, 5, async (scenario, [firstArea, secondArea]) => {
      const { subject, [viewerName]: viewer } = scenario;
      await sendProfile(subject, { searchArea: firstArea }).expect(200);
      const expectedResponses = await fetchAllResponses(viewer, scenario);

      await sendProfile(subject, { searchArea: secondArea }).expect(200);

      expect(await fetchAllResponses(viewer, scenario)).toEqual(expectedResponses);
    });
  },
);

test.each(VIEWER_NAMES)(
  'no GET response of %s holds another user’s email or search area',
  async (viewerName) => {
    const searchArea = { lat: 40.687654, lng: -73.941234, radiusKm: 37 };
    const scenario = await createSocialScenario(await startTestServer(), { searchArea });
    const geohash6 = ngeohash.encode(searchArea.lat, searchArea.lng, 6);
    const viewer = scenario[viewerName];
    await sendProfile(viewer, { searchArea: { lat: 40.7, lng: -73.95, radiusKm: 5 } }).expect(200);

    const responseText = Object.values(await fetchAllResponses(viewer, scenario)).join();

    const privateValues = [
      scenario.subject.email,
      searchArea.lat,
      searchArea.lng,
      geohash6,
      '"radiusKm":37',
    ];
    expect(privateValues.filter((value) => responseText.includes(value))).toEqual([]);
  },
);
