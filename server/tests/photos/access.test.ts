import { rmSync } from 'node:fs';

import { expect, test } from 'vitest';

import { readDataFiles } from '../support/data-files';
import { followUser, sendProfile, updatePrivacy } from '../support/profile-requests';
import { downloadPhoto, uploadPhoto } from '../support/test-photos';
import { startTestServer } from '../support/test-server';
import {
  createMutualFollow,
  createTestUser,
  createTestUsers,
  fetchJson,
} from '../support/test-users';

test.each([
  ['everyone', { owner: 200, mutualUser: 200, follower: 200 }],
  ['mutual', { owner: 200, mutualUser: 200, follower: 404 }],
  ['hidden', { owner: 200, mutualUser: 404, follower: 404 }],
])('with photo visibility %s, downloads respond %j', async (level, expectedStatuses) => {
  const [owner, mutualUser, follower] = createTestUsers(await startTestServer(), 3);
  await createMutualFollow(owner, mutualUser);
  await followUser(follower, owner);
  const photoUrl = await uploadPhoto(owner);

  await updatePrivacy(owner, { fieldVisibility: { photo: level } });

  for (const [name, viewer] of Object.entries({ owner, mutualUser, follower })) {
    expect((await viewer.api.get(photoUrl)).status, name).toBe(expectedStatuses[name]);
  }
});

test('withholds a photo from other users until its owner has a profile', async () => {
  const server = await startTestServer();
  const owner = createTestUser(server, { hasProfile: false });
  const viewer = createTestUser(server);
  const photoUrl = await uploadPhoto(owner);
  await viewer.api.get(photoUrl).expect(404);

  await sendProfile(owner).expect(200);

  expect((await viewer.api.get(photoUrl)).status).toBe(200);
});

test.each([
  ['replaced', (owner) => uploadPhoto(owner, { background: 'red' })],
  ['deleted', (owner) => owner.api.delete('/me/photo').expect(200, { photoUrl: null })],
])('erases a %s photo', async (_description, removePhoto) => {
  const server = await startTestServer();
  const owner = createTestUser(server);
  const photoUrl = await uploadPhoto(owner);
  const jpeg = await downloadPhoto(owner, photoUrl);

  await removePhoto(owner);

  await owner.api.get(photoUrl).expect(404);
  expect(readDataFiles(server).includes(jpeg)).toBe(false);
});

test('treats a missing photo file as no photo', async () => {
  const server = await startTestServer();
  const owner = createTestUser(server);
  const photoUrl = await uploadPhoto(owner);

  rmSync(server.context.photoDirectory, { recursive: true });

  await owner.api.get(photoUrl).expect(404);
  expect((await fetchJson(owner, '/me/export')).photoJpegBase64).toBeNull();
});
