import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '../../src/shared/durations';
import { readDataFiles } from '../support/data-files';
import { banUser, openDatabaseConsole } from '../support/database-console';
import { setAttendance } from '../support/event-scenarios';
import { createReciprocalPicks, deletePick } from '../support/pick-requests';
import { blockUser, reportUser, updatePrivacy } from '../support/profile-requests';
import { signIn } from '../support/sign-in';
import {
  backUpAndRestore,
  createUserSession,
  startRestoredServer,
  startServerWithBackups,
} from '../support/test-backups';
import { createAttendees, createPublishedEvent } from '../support/test-events';
import {
  createMutualFollow,
  createTestUser,
  createTestUsers,
  fetchJson,
  fetchNotificationTypes,
} from '../support/test-users';

function selectRows(server, query) {
  return openDatabaseConsole(server).prepare(query).all();
}

test('adds a later block, which ends the mutual follow', async () => {
  const server = await startServerWithBackups();
  const [blocker, target] = createTestUsers(server, 2);
  await createMutualFollow(blocker, target);
  const backupPath = await server.createBackup();
  await blockUser(blocker, target);
  await blockUser(createTestUser(server), target);

  const restored = await backUpAndRestore(server, backupPath);

  expect(restored.result).toMatchObject({ counts: { blockCount: 1 }, damagedBackups: [] });
  await createUserSession(restored, target).api.get(`/profiles/${blocker.userId}`).expect(404);
  expect(selectRows(restored, 'SELECT * FROM follows')).toEqual([]);
});

test('adds later reports, also by a user who signed up after the backup', async () => {
  const server = await startServerWithBackups();
  const [reporter, target] = createTestUsers(server, 2);
  const backupPath = await server.createBackup();
  await reportUser(reporter, target);
  await server.createLaterBackup();
  await reportUser(createTestUser(server), target);

  const restored = await backUpAndRestore(server, backupPath);

  expect(restored.result.counts.reportCount).toBe(2);
  expect(selectRows(restored, 'SELECT * FROM open_reports')).toMatchObject([
    { reporter_email: reporter.email, target_email: target.email },
    { reporter_email: null, target_email: target.email },
  ]);
});

test.each([
  { isInBackup: true, isPurged: false },
  { isInBackup: true, isPurged: true },
  { isInBackup: false, isPurged: false },
  { isInBackup: false, isPurged: true },
])(
  'adds a later ban when isInBackup is $isInBackup and isPurged is $isPurged',
  async ({ isInBackup, isPurged }) => {
    const server = await startServerWithBackups();
    const earlierUser = createTestUser(server);
    const backupPath = await server.createBackup();
    const user = isInBackup ? earlierUser : createTestUser(server);
    banUser(server, user);
    await server.runJobs();
    await server.createLaterBackup();
    if (isPurged) server.clock.advanceBy(14 * DAY_MS);
    await server.runJobs();

    const restored = await backUpAndRestore(server, backupPath);

    expect(readDataFiles(restored).includes(user.email)).toBe(!isPurged);
    expect((await signIn(restored, user.email)).status).toBe(403);
  },
);

test('adds the ban of an address that signed up again after a deletion', async () => {
  const server = await startServerWithBackups();
  const { api, email } = createTestUser(server);
  const backupPath = await server.createBackup();
  await api.delete('/me').expect(204);
  banUser(server, createTestUser(server, { email }));

  const restored = await backUpAndRestore(server, backupPath);

  expect(selectRows(restored, 'SELECT * FROM users')).toMatchObject([{ email, is_banned: 1 }]);
  expect(selectRows(restored, 'SELECT * FROM profiles')).toEqual([]);
});

test('restarts the 14 days of a restored ban', async () => {
  const server = await startServerWithBackups();
  banUser(server, createTestUser(server));
  await server.runJobs();
  const backupPath = await server.createBackup();
  openDatabaseConsole(server).exec('UPDATE users SET is_banned = 0');
  server.clock.advanceBy(15 * DAY_MS);

  const restored = await backUpAndRestore(server, backupPath);
  await restored.runJobs();

  expect(restored.result.counts.restartedBanCount).toBe(1);
  expect(selectRows(restored, 'SELECT * FROM users')).toMatchObject([
    { is_banned: 1, banned_at: server.clock.now() },
  ]);
});

test('purges an account that the console deleted just before the last backup', async () => {
  const server = await startServerWithBackups();
  createTestUser(server);
  const backupPath = await server.createBackup();
  openDatabaseConsole(server).exec('UPDATE users SET deleted = 1');

  const restored = await backUpAndRestore(server, backupPath);

  expect(restored.result.counts.deletedAccountCount).toBe(1);
  expect(selectRows(restored, 'SELECT * FROM users')).toEqual([]);
});

test.each([
  { hasEnded: false, expectedTypes: ['eventCancelled'] },
  { hasEnded: true, expectedTypes: [] },
])(
  'cancels an event and sends no reminder when hasEnded is $hasEnded',
  async ({ hasEnded, expectedTypes }) => {
    const server = await startServerWithBackups();
    const event = await createPublishedEvent(server);
    await server.runJobs();
    const [attendee] = await createAttendees(server, event, 1);
    const backupPath = await server.createBackup();
    await event.host.api.post(`${event.path}/cancel`).expect(200);
    server.clock.setTime(event.startsAt, hasEnded ? DAY_MS : -2 * HOUR_MS);

    const restored = await backUpAndRestore(server, backupPath);
    await restored.runJobs();

    const restoredAttendee = createUserSession(restored, attendee);
    expect(restored.result.counts.cancelledEventCount).toBe(1);
    expect((await fetchJson(restoredAttendee, event.path)).status).toBe('cancelled');
    expect(await fetchNotificationTypes(restoredAttendee)).toEqual(expectedTypes);
  },
);

test('cancels an RSVP unless the user repeated it, and promotes from the waitlist', async () => {
  const server = await startServerWithBackups();
  const event = await createPublishedEvent(server, { capacity: 4 });
  const [leaver, returner] = await createAttendees(server, event, 5);
  const backupPath = await server.createBackup();
  for (const user of [leaver, returner]) await user.api.delete(`${event.path}/rsvp`).expect(200);
  await server.createLaterBackup();
  await returner.api.post(`${event.path}/rsvp`).expect(200);

  const restored = await backUpAndRestore(server, backupPath);

  expect(restored.result.counts.cancelledRsvpCount).toBe(1);
  expect(selectRows(restored, "SELECT * FROM rsvps WHERE state <> 'confirmed'")).toMatchObject([
    { user_id: leaver.userId, state: 'cancelled' },
  ]);
});

test('keeps the stricter value of each privacy setting', async () => {
  const server = await startServerWithBackups();
  const user = createTestUser(server);
  await updatePrivacy(user, {
    showOnMap: true,
    contactText: '555 0100',
    fieldVisibility: { bio: 'hidden', photo: 'mutual' },
  });
  const backupPath = await server.createBackup();
  const stricterSettings = { showOnMap: false, isPaused: true, contactText: '' };
  await updatePrivacy(user, {
    ...stricterSettings,
    fieldVisibility: { bio: 'everyone', photo: 'hidden', budget: 'mutual' },
  });

  const restored = await backUpAndRestore(server, backupPath);

  expect(restored.result.counts.privacyChangeCount).toBe(1);
  expect(await fetchJson(createUserSession(restored, user), '/me/privacy')).toMatchObject({
    ...stricterSettings,
    fieldVisibility: { bio: 'hidden', photo: 'hidden', budget: 'mutual', pets: 'everyone' },
  });
});

test.each([
  ['active', 'paused', 'paused'],
  ['active', 'found', 'found'],
  ['paused', 'found', 'found'],
  ['found', 'active', 'found'],
])(
  'restores searchStatus %s, later %s, as %s',
  async (searchStatus, laterStatus, expectedStatus) => {
    const server = await startServerWithBackups();
    const [user, viewer] = [createTestUser(server), createTestUser(server)];
    await user.api.put('/me/search-status').send({ searchStatus }).expect(200);
    const backupPath = await server.createBackup();
    await user.api.put('/me/search-status').send({ searchStatus: laterStatus }).expect(200);

    const restored = await backUpAndRestore(server, backupPath);

    const profile = await fetchJson(createUserSession(restored, user), '/me/profile');
    expect(profile.searchStatus).toBe(expectedStatus);
    expect((await fetchJson(createUserSession(restored, viewer), '/profiles')).items).toEqual([]);
  },
);

test.each([
  [
    {},
    { acceptedGenders: ['woman'], requiresNonSmoker: true },
    { acceptedGenders: ['woman'], requiresNonSmoker: true },
  ],
  [
    { acceptedGenders: ['woman'], requiresNonSmoker: true },
    { acceptedGenders: [], requiresNonSmoker: false },
    { acceptedGenders: ['woman'], requiresNonSmoker: true },
  ],
  [
    { acceptedGenders: ['woman', 'man'] },
    { acceptedGenders: ['woman', 'nonbinary'] },
    { acceptedGenders: ['woman'], searchStatus: 'active' },
  ],
  [{ acceptedGenders: ['man'] }, { acceptedGenders: ['woman'] }, { searchStatus: 'paused' }],
  [{ gender: 'man' }, { gender: 'woman' }, { gender: null }],
])('restores dealbreakers %j, later %j, as %j', async (fields, laterFields, expectedFields) => {
  const server = await startServerWithBackups();
  const user = createTestUser(server, fields);
  const backupPath = await server.createBackup();
  await user.api.patch('/me/profile').send(laterFields).expect(200);

  const restored = await backUpAndRestore(server, backupPath);

  expect(await fetchJson(createUserSession(restored, user), '/me/profile')).toMatchObject(
    expectedFields,
  );
});

test.each([
  ['is_host', 'revokedHostCount'],
  ['notify_by_email', 'unsubscribeCount'],
  ['notify_new_message', 'unsubscribeCount'],
])('keeps users.%s off', async (column, countName) => {
  const server = await startServerWithBackups();
  createTestUser(server, { isHost: true });
  const backupPath = await server.createBackup();
  openDatabaseConsole(server).exec(`UPDATE users SET ${column} = 0`);

  const restored = await backUpAndRestore(server, backupPath);

  expect(restored.result.counts[countName]).toBe(1);
  expect(selectRows(restored, 'SELECT * FROM users')).toMatchObject([{ [column]: 0 }]);
});

test('lifts no block, report or ban that the newest backup lacks', async () => {
  const server = await startServerWithBackups();
  const [user, target] = createTestUsers(server, 2);
  await blockUser(user, target);
  const backupPath = await server.createBackup();
  await reportUser(user, target);
  banUser(server, target);
  await server.createLaterBackup();
  openDatabaseConsole(server).exec(
    'DELETE FROM blocks; DELETE FROM reports; UPDATE users SET is_banned = 0',
  );

  const restored = await backUpAndRestore(server, backupPath);

  expect(selectRows(restored, 'SELECT * FROM blocks')).toHaveLength(1);
  expect(selectRows(restored, 'SELECT * FROM open_reports')).toMatchObject([
    { target_is_banned: 1 },
  ]);
});

test('ignores an earlier backup', async () => {
  const server = await startServerWithBackups();
  const [user, target] = createTestUsers(server, 2);
  await blockUser(user, target);
  await server.createBackup();
  await user.api.delete(`/blocks/${target.userId}`).expect(204);

  const restored = await startRestoredServer(server, await server.createLaterBackup());

  expect(selectRows(restored, 'SELECT * FROM blocks')).toEqual([]);
});

test('deletes a pick that was undone later, and keeps the other one', async () => {
  const server = await startServerWithBackups();
  const event = await createPublishedEvent(server);
  const [first, second] = await createAttendees(server, event, 2);
  server.clock.setTime(event.startsAt);
  for (const user of [first, second]) await setAttendance(event, user, 'checkedIn').expect(204);
  await createReciprocalPicks(event, first, second);
  const backupPath = await server.createBackup();
  await deletePick(event, first, second).expect(204);

  const restored = await backUpAndRestore(server, backupPath);

  expect(selectRows(restored, 'SELECT picker_id FROM picks')).toEqual([
    { picker_id: second.userId },
  ]);
});
