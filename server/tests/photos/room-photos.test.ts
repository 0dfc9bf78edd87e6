import { readdirSync } from 'node:fs';

import sharp from 'sharp';
import { expect, test } from 'vitest';

import {
  blockUser,
  fetchProfile,
  followUser,
  patchProfile,
  ROOM_FIELDS,
  sendProfile,
  updatePrivacy,
} from '../support/profile-requests';
import {
  createUserSession,
  startRestoredServer,
  startServerWithBackups,
} from '../support/test-backups';
import { createImage, downloadPhoto, sendRoomPhoto, uploadRoomPhoto } from '../support/test-photos';
import {
  createMutualFollow,
  createTestUser,
  createTestUsers,
  fetchJson,
} from '../support/test-users';

async function createRoom(photoCount = 1) {
  const server = await startServerWithBackups();
  const holder = createTestUser(server, ROOM_FIELDS);
  const photoUrls = [];
  for (let index = 0; index < photoCount; index++) photoUrls.push(await uploadRoomPhoto(holder));
  return { server, holder, photoUrls, photoUrl: photoUrls[0] };
}

function listPhotoFiles({ context }) {
  return readdirSync(context.photoDirectory, { recursive: true }).filter((name) =>
    name.endsWith('.jpg'),
  );
}

async function fetchOwnPhotoUrls(holder) {
  return (await fetchJson(holder, '/me/profile')).roomPhotoUrls;
}

test.each([
  ['', 1600],
  ['?size=small', 720],
])('serves the copy for "%s" at %i pixels, without metadata', async (query, expectedWidth) => {
  const { holder } = await createRoom(0);
  const upload = await createImage({ width: 2000, height: 1000 })
    .withExif({ IFD0: { Artist: 'Priya' } })
    .jpeg()
    .toBuffer();

  const { photoUrl } = (await sendRoomPhoto(holder, upload).expect(200)).body;

  const { width, exif } = await sharp(await downloadPhoto(holder, photoUrl + query)).metadata();
  expect({ width, exif }).toEqual({ width: expectedWidth, exif: undefined });
});

test('moves a new cover to the front and keeps the order of the rest', async () => {
  const { server, holder, photoUrls } = await createRoom(3);

  await holder.api.put(`/me${photoUrls[2]}/cover`).expect(200);
  const lastUrl = await uploadRoomPhoto(holder);

  const { roomPhotoUrls } = await fetchProfile(createTestUser(server), holder);
  expect(roomPhotoUrls).toEqual([photoUrls[2], photoUrls[0], photoUrls[1], lastUrl]);
});

test('accepts one of two concurrent uploads when five photos exist', async () => {
  const { server, holder } = await createRoom(5);
  const jpeg = await createImage().jpeg().toBuffer();

  const responses = await Promise.all([sendRoomPhoto(holder, jpeg), sendRoomPhoto(holder, jpeg)]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect(listPhotoFiles(server)).toHaveLength(12);
});

test('stores an upload once when it is repeated with its Idempotency-Key', async () => {
  const { holder } = await createRoom(0);
  const jpeg = await createImage().jpeg().toBuffer();
  const sendUpload = () => sendRoomPhoto(holder, jpeg).set('Idempotency-Key', 'key').expect(200);
  const { photoUrl } = (await sendUpload()).body;

  expect((await sendUpload()).body).toEqual({ photoUrl, roomPhotoUrls: [photoUrl] });
});

test('refuses a file that is not a photo, and keeps the others', async () => {
  const { holder, photoUrls } = await createRoom();

  const { body } = await sendRoomPhoto(holder, Buffer.from('text')).expect(422);

  expect(body.fieldErrors.photo).toContain('Choose a JPEG, PNG or WebP.');
  expect(await fetchOwnPhotoUrls(holder)).toEqual(photoUrls);
});

test('refuses an upload from a seeker', async () => {
  const { server } = await createRoom(0);

  const response = await sendRoomPhoto(
    createTestUser(server),
    await createImage().jpeg().toBuffer(),
  );

  expect(response.status).toBe(422);
});

test('lets no other user remove a photo or make it the cover', async () => {
  const { server, holder, photoUrls } = await createRoom(2);
  const otherHolder = createTestUser(server, ROOM_FIELDS);

  await otherHolder.api.put(`/me${photoUrls[1]}/cover`).expect(404);
  await otherHolder.api.delete(`/me${photoUrls[1]}`).expect(200, { roomPhotoUrls: [] });

  expect(await fetchOwnPhotoUrls(holder)).toEqual(photoUrls);
});

test.each([
  ['everyone', { holder: 200, mutualUser: 200, follower: 200, blockedUser: 404 }],
  ['mutual', { holder: 200, mutualUser: 200, follower: 404, blockedUser: 404 }],
  ['hidden', { holder: 200, mutualUser: 404, follower: 404, blockedUser: 404 }],
])('with room visibility %s, downloads respond %j', async (level, expectedStatuses) => {
  const { server, holder, photoUrl } = await createRoom();
  const [mutualUser, follower, blockedUser] = createTestUsers(server, 3);
  await createMutualFollow(holder, mutualUser);
  await followUser(follower, holder);
  await blockUser(holder, blockedUser);

  await updatePrivacy(holder, { fieldVisibility: { room: level } });

  for (const [name, viewer] of Object.entries({ holder, mutualUser, follower, blockedUser })) {
    for (const url of [photoUrl, `${photoUrl}?size=small`]) {
      expect((await viewer.api.get(url)).status, name).toBe(expectedStatuses[name]);
    }
  }
});

test.each([
  ['removing the photo', ({ holder, photoUrl }) => holder.api.delete(`/me${photoUrl}`)],
  ['becoming a seeker by PATCH', ({ holder }) => patchProfile(holder, { role: 'seeker' })],
  ['becoming a seeker by PUT', ({ holder }) => sendProfile(holder)],
])('%s erases both files', async (_description, sendRequest) => {
  const room = await createRoom();

  const { body } = await sendRequest(room).expect(200);

  expect(body.roomPhotoUrls).toEqual([]);
  expect(listPhotoFiles(room.server)).toEqual([]);
});

test('keeps the photos when a holder saves the whole profile', async () => {
  const { holder, photoUrls } = await createRoom();

  expect((await sendProfile(holder, ROOM_FIELDS).expect(200)).body.roomPhotoUrls).toEqual(
    photoUrls,
  );
});

test('exports the large copy', async () => {
  const { holder, photoUrl } = await createRoom();
  const expectedBase64 = (await downloadPhoto(holder, photoUrl)).toString('base64');

  expect((await fetchJson(holder, '/me/export')).roomPhotoJpegsBase64).toEqual([expectedBase64]);
});

test('erases the files of a purged holder', async () => {
  const { server, holder } = await createRoom();

  await holder.api.delete('/me').expect(204);
  await server.runJobs();

  expect(listPhotoFiles(server)).toEqual([]);
});

test('restores both copies from a backup', async () => {
  const { server, holder, photoUrls } = await createRoom();

  const restoredServer = await startRestoredServer(server, await server.createBackup());

  expect(listPhotoFiles(restoredServer)).toEqual(listPhotoFiles(server));
  expect(await fetchOwnPhotoUrls(createUserSession(restoredServer, holder))).toEqual(photoUrls);
});
