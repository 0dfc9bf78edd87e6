import { readdirSync, rmSync } from 'node:fs';

import { expect, test } from 'vitest';

import { savePhoto } from '../../src/features/photos/profile-photos';
import { addRoomPhoto } from '../../src/features/photos/room-photos';
import {
  createMutualPair,
  createSuggestedViewing,
  sendMessage,
  setViewingState,
  suggestViewing,
} from '../support/conversations';
import { openDatabaseConsole } from '../support/database-console';
import {
  blockUser,
  fetchProfile,
  followUser,
  patchProfile,
  ROOM_FIELDS,
  unfollowUser,
} from '../support/profile-requests';
import {
  backUpAndRestore,
  createUserSession,
  startRestoredServer,
  startServerWithBackups,
} from '../support/test-backups';
import { createPublishedEvent } from '../support/test-events';
import { createTestUser, fetchJson } from '../support/test-users';

const FOLLOW_ENDINGS = {
  unfollow: ({ maya, priya }) => unfollowUser(maya, priya),
  async 'lifted block'({ maya, priya }) {
    await blockUser(maya, priya);
    await maya.api.delete(`/blocks/${priya.userId}`).expect(204);
  },
};

test.each(Object.keys(FOLLOW_ENDINGS))(
  'withholds contact text and messaging after a later %s',
  async (cause) => {
    const pair = await createMutualPair(await startServerWithBackups());
    const backupPath = await pair.server.createBackup();
    await FOLLOW_ENDINGS[cause](pair);

    const priya = createUserSession(await backUpAndRestore(pair.server, backupPath), pair.priya);

    expect(await fetchProfile(priya, pair.maya)).not.toHaveProperty('contactText');
    await sendMessage(priya, pair.maya).expect(403);
  },
);

test('keeps a follow that was repeated after an unfollow, or that a later backup has lost', async () => {
  const { server, maya, priya } = await createMutualPair(await startServerWithBackups());
  const backupPath = await server.createBackup();
  await unfollowUser(maya, priya);
  await followUser(maya, priya);
  openDatabaseConsole(server)
    .prepare('DELETE FROM follows WHERE follower_id = ?')
    .run(priya.userId);

  const restored = await backUpAndRestore(server, backupPath);

  expect((await fetchProfile(createUserSession(restored, priya), maya)).isMutual).toBe(true);
});

async function backUpUserWithPhotos() {
  const server = await startServerWithBackups();
  const user = createTestUser(server, ROOM_FIELDS);
  const jpeg = Buffer.from('jpeg');
  server.context.transactions.run(() => {
    savePhoto(server.context, user.userId, 'portrait', jpeg);
    addRoomPhoto(server.context, user.userId, 'room', { large: jpeg, small: jpeg });
  });
  return { server, user, backupPath: await server.createBackup() };
}

test('erases the photos that were removed later', async () => {
  const { server, user, backupPath } = await backUpUserWithPhotos();
  await user.api.delete('/me/photo').expect(200);
  await patchProfile(user, { role: 'seeker' }).expect(200);

  const restored = await backUpAndRestore(server, backupPath);

  expect(await fetchJson(createUserSession(restored, user), '/me/profile')).toMatchObject({
    photoUrl: null,
    roomPhotoUrls: [],
  });
  expect(readdirSync(restored.context.photoDirectory, { recursive: true })).toEqual([user.userId]);
});

test('restores the photos whose files were lost later', async () => {
  const { server, user, backupPath } = await backUpUserWithPhotos();
  rmSync(server.context.photoDirectory, { recursive: true });
  await expect(server.createLaterBackup()).rejects.toThrow('lacks 3 of the photos');

  const restored = await startRestoredServer(server, backupPath);

  expect(await fetchJson(createUserSession(restored, user), '/me/profile')).toMatchObject({
    photoUrl: '/photos/portrait',
    roomPhotoUrls: ['/room-photos/room'],
  });
});

test.each([
  ['declined', ({ maya, viewing }) => setViewingState(maya, viewing, 'declined')],
  ['replaced', suggestViewing],
])('refuses to accept a suggestion that was %s later', async (_state, changeViewing) => {
  const scenario = await createSuggestedViewing(await startServerWithBackups());
  const backupPath = await scenario.server.createBackup();
  await changeViewing(scenario).expect(200);

  const restored = await backUpAndRestore(scenario.server, backupPath);

  const maya = createUserSession(restored, scenario.maya);
  expect((await setViewingState(maya, scenario.viewing, 'accepted')).status).toBe(409);
});

test.each([true, false])(
  'bars a removed attendee when isRsvpInBackup is %s',
  async (isInBackup) => {
    const server = await startServerWithBackups();
    const event = await createPublishedEvent(server);
    const user = createTestUser(server);
    if (isInBackup) await user.api.post(`${event.path}/rsvp`).expect(200);
    const backupPath = await server.createBackup();
    await user.api.post(`${event.path}/rsvp`).expect(200);
    await event.host.api.delete(`${event.path}/attendees/${user.userId}`).expect(204);

    const restored = await backUpAndRestore(server, backupPath);

    const response = await createUserSession(restored, user).api.post(`${event.path}/rsvp`);
    expect(response.body.code).toBe('RSVP_REMOVED');
  },
);
