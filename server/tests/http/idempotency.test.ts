import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/shared/durations';
import { readDataFiles } from '../support/data-files';
import { openDatabaseConsole } from '../support/database-console';
import { blockUser, unfollowUser, updatePrivacy } from '../support/profile-requests';
import { requestCode, verifyCode } from '../support/sign-in';
import { createImage, sendPhoto } from '../support/test-photos';
import { startTestServer } from '../support/test-server';
import { createTestUser, createTestUsers } from '../support/test-users';

const KEY_HEADER = { 'Idempotency-Key': 'key-1' };

function sendKeyedFollow(follower, followee) {
  return follower.api.post('/follows').set(KEY_HEADER).send({ followeeId: followee.userId });
}

async function createRevertedFollow() {
  const server = await startTestServer();
  const [follower, followee] = createTestUsers(server, 2);
  await sendKeyedFollow(follower, followee).expect(200);
  await unfollowUser(follower, followee);
  return { server, replayFollow: () => sendKeyedFollow(follower, followee).expect(200) };
}

test('returns the current state for a replay and repeats no effect', async () => {
  const { replayFollow } = await createRevertedFollow();

  expect((await replayFollow()).body.isFollowing).toBe(false);
});

test('keeps a key across a restart', async () => {
  const { server, replayFollow } = await createRevertedFollow();

  await server.restart();

  expect((await replayFollow()).body.isFollowing).toBe(false);
});

test.each([
  ['keeps', 3 * DAY_MS - 1, false],
  ['deletes', 3 * DAY_MS, true],
])('%s a key that is %i ms old', async (_verb, ageMs, expectedIsFollowing) => {
  const { server, replayFollow } = await createRevertedFollow();

  server.clock.advanceBy(ageMs);
  await server.runJobs();

  expect((await replayFollow()).body.isFollowing).toBe(expectedIsFollowing);
});

test('creates one report for simultaneous requests with one key', async () => {
  const server = await startTestServer();
  const [reporter, target] = createTestUsers(server, 2);
  const report = { targetId: target.userId, reason: 'Spam' };

  await Promise.all(
    Array.from({ length: 5 }, () =>
      reporter.api.post('/reports').set(KEY_HEADER).send(report).expect(204),
    ),
  );

  expect(openDatabaseConsole(server).prepare('SELECT * FROM open_reports').all()).toHaveLength(1);
});

test('responds 409 to a key that is reused for another request', async () => {
  const [follower, firstFollowee, secondFollowee] = createTestUsers(await startTestServer(), 3);
  await sendKeyedFollow(follower, firstFollowee).expect(200);

  expect((await sendKeyedFollow(follower, secondFollowee)).status).toBe(409);
});

test('scopes a key to its user', async () => {
  const [firstUser, secondUser] = createTestUsers(await startTestServer(), 2);
  await sendKeyedFollow(firstUser, secondUser).expect(200);

  expect((await sendKeyedFollow(secondUser, firstUser)).body.isMutual).toBe(true);
});

test('does not record the key of a failed write', async () => {
  const [follower, followee] = createTestUsers(await startTestServer(), 2);
  await blockUser(follower, followee);
  await sendKeyedFollow(follower, followee).expect(404);

  await follower.api.delete(`/blocks/${followee.userId}`).expect(204);

  expect((await sendKeyedFollow(follower, followee)).body.isFollowing).toBe(true);
});

test('compares photo uploads by their bytes', async () => {
  const user = createTestUser(await startTestServer());
  const jpeg = await createImage().jpeg().toBuffer();
  const { body: expectedBody } = await sendPhoto(user, jpeg).set(KEY_HEADER).expect(200);

  expect((await sendPhoto(user, jpeg).set(KEY_HEADER)).body).toEqual(expectedBody);
  await sendPhoto(user, await createImage().png().toBuffer())
    .set(KEY_HEADER)
    .expect(409);
});

test('stores neither the request body nor the response body', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  await updatePrivacy(user, { contactText: '@first_handle' }).set(KEY_HEADER);

  await updatePrivacy(user, { contactText: '' });
  await server.runJobs();

  expect(readDataFiles(server).includes('@first_handle')).toBe(false);
});

test('does not replay a sign-in', async () => {
  const server = await startTestServer();
  const code = await requestCode(server);
  await verifyCode(server, code).set(KEY_HEADER).expect(200);

  expect((await verifyCode(server, code).set(KEY_HEADER)).status).toBe(422);
});

test('refuses a key above 128 characters with 422', async () => {
  const user = createTestUser(await startTestServer());

  const response = await user.api
    .delete('/me/photo')
    .set('Idempotency-Key', 'k'.repeat(129))
    .expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual(['Idempotency-Key']);
});
