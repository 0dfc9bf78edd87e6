import { expect, test } from 'vitest';

import { banUser, openDatabaseConsole } from '../support/database-console';
import { fetchProfile, fetchUserIds, sendProfile } from '../support/profile-requests';
import { signIn } from '../support/sign-in';
import { createAttendees, createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import {
  createMutualFollow,
  createTestUser,
  createTestUsers,
  fetchJson,
  fetchNotificationTypes,
} from '../support/test-users';

function markDeleted(server, { userId }) {
  openDatabaseConsole(server).prepare('UPDATE users SET deleted = 1 WHERE id = ?').run(userId);
}

function deleteProfileRow(server, { userId }) {
  openDatabaseConsole(server).prepare('DELETE FROM profiles WHERE user_id = ?').run(userId);
}

test('promotes from the waitlist when a confirmed user is marked deleted', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server, { capacity: 4 });
  const attendees = await createAttendees(server, event, 6);

  markDeleted(server, attendees[0]);
  await server.runJobs();

  expect(await fetchNotificationTypes(attendees[4])).toEqual(['promoted']);
  expect((await fetchJson(attendees[5], event.path)).rsvp.waitlistPos).toBe(1);
});

test('cancels the events of a host who is marked deleted', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server);
  const [attendee] = await createAttendees(server, event, 1);

  markDeleted(server, event.host);
  await server.runJobs();

  expect(await fetchNotificationTypes(attendee)).toEqual(['eventCancelled']);
});

test('gives the address of a user who is marked deleted a new account at once', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  markDeleted(server, user);

  const { body: session } = await signIn(server, user.email);

  expect(session.userId).not.toBe(user.userId);
  await server.api.get('/me').auth(session.token, { type: 'bearer' }).expect(200);
});

test('keeps the ban of a banned user who is marked deleted', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  banUser(server, user);

  markDeleted(server, user);
  await server.runJobs();

  expect((await signIn(server, user.email)).body.code).toBe('ACCOUNT_BANNED');
});

test('falls back to the default label when a label row is deleted', async () => {
  const server = await startTestServer();
  const [viewer, user] = createTestUsers(server, 2);
  const expectedProfile = await fetchProfile(viewer, user);

  openDatabaseConsole(server).exec('DELETE FROM neighborhood_labels');

  expect(await fetchProfile(viewer, user)).toEqual(expectedProfile);
});

test('omits a connection whose profile row is deleted', async () => {
  const server = await startTestServer();
  const [viewer, user] = createTestUsers(server, 2);
  await createMutualFollow(viewer, user);

  deleteProfileRow(server, user);

  expect(await fetchUserIds(viewer, '/follows?relationshipType=mutual')).toEqual([]);
});

test('lets a user whose profile row is deleted save a new profile', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);

  deleteProfileRow(server, user);

  expect((await sendProfile(user)).status).toBe(200);
});

test('refuses DELETE FROM users, which would orphan rows, and names the alternative', async () => {
  const server = await startTestServer();
  createTestUser(server);

  expect(() => openDatabaseConsole(server).exec('DELETE FROM users')).toThrow('deleted = 1');
});
