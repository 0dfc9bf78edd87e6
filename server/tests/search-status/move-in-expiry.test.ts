import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/shared/durations';
import {
  fetchUserIds,
  patchProfile,
  sendProfile,
  updatePrivacy,
} from '../support/profile-requests';
import { startTestServer } from '../support/test-server';
import {
  createTestUser,
  createTestUsers,
  fetchJson,
  fetchNotificationTypes,
} from '../support/test-users';

// The end of 2027-01-10 at UTC−12.
const EXPIRY_TIME = '2027-01-11T12:00:00.000Z';
const NEW_DATES = { moveInFrom: '2027-05-01', moveInTo: '2027-06-01' };

async function createScenario() {
  const server = await startTestServer();
  const user = createTestUser(server, { moveInFrom: '2027-01-09', moveInTo: '2027-01-10' });
  async function runJobsAt(...offsetsMs) {
    for (const offsetMs of offsetsMs) {
      server.clock.setTime(EXPIRY_TIME, offsetMs);
      await server.runJobs();
    }
  }
  async function expectOwnProfile(expectedFields) {
    expect(await fetchJson(user, '/me/profile')).toMatchObject(expectedFields);
  }
  return { server, user, runJobsAt, expectOwnProfile };
}

test('sends nothing until moveInTo has passed in every time zone', async () => {
  const { user, runJobsAt } = await createScenario();

  await runJobsAt(-1);

  expect(await fetchNotificationTypes(user)).toEqual([]);
});

test('sends one notification and one mail, even with isEmailEnabled off', async () => {
  const { server, user, runJobsAt, expectOwnProfile } = await createScenario();
  await user.api.put('/me/notification-settings').send({ isEmailEnabled: false }).expect(200);

  await runJobsAt(0, DAY_MS);

  expect(await fetchNotificationTypes(user)).toEqual(['stillLooking']);
  expect(server.mailer.listMessagesTo(user.email)).toMatchObject([{ subject: 'Still looking?' }]);
  await expectOwnProfile({ searchStatus: 'active', autoPauseAt: '2027-01-18T12:00:00.000Z' });
});

test('pauses seven days after the notification, however late that was sent', async () => {
  const { server, runJobsAt, expectOwnProfile } = await createScenario();
  await runJobsAt(10 * DAY_MS, 17 * DAY_MS - 1);
  await expectOwnProfile({ searchStatus: 'active' });

  await runJobsAt(17 * DAY_MS);

  await expectOwnProfile({ searchStatus: 'paused', isAutoPaused: true, autoPauseAt: null });
  expect(await fetchUserIds(createTestUser(server))).toEqual([]);
});

test('new dates cancel the scheduled pause, and their own expiry notifies again', async () => {
  const { user, runJobsAt, expectOwnProfile } = await createScenario();
  await runJobsAt(0);

  await patchProfile(user, { moveInTo: '2027-01-17' }).expect(200);
  await runJobsAt(8 * DAY_MS);

  await expectOwnProfile({ searchStatus: 'active' });
  expect(await fetchNotificationTypes(user)).toEqual(['stillLooking', 'stillLooking']);
});

test.each([
  ['PATCH', patchProfile],
  ['PUT', sendProfile],
])('new dates in a %s end the automatic pause', async (_method, sendChanges) => {
  const { server, user, runJobsAt } = await createScenario();
  await runJobsAt(0, 7 * DAY_MS);

  const { body } = await sendChanges(user, NEW_DATES).expect(200);

  expect(body).toMatchObject({ searchStatus: 'active', isAutoPaused: false, autoPauseAt: null });
  expect(await fetchUserIds(createTestUser(server))).toEqual([user.userId]);
});

test('another edit does not end the automatic pause', async () => {
  const { user, runJobsAt, expectOwnProfile } = await createScenario();
  await runJobsAt(0, 7 * DAY_MS);

  await patchProfile(user, { bio: 'Edited.' }).expect(200);

  await expectOwnProfile({ isAutoPaused: true });
});

test.each(['paused', 'found'])(
  '%s gets no notification, and outlasts new dates',
  async (searchStatus) => {
    const { user, runJobsAt, expectOwnProfile } = await createScenario();
    await user.api.put('/me/search-status').send({ searchStatus }).expect(200);
    await runJobsAt(0, 7 * DAY_MS);

    await patchProfile(user, NEW_DATES).expect(200);

    await expectOwnProfile({ searchStatus, isAutoPaused: false });
    expect(await fetchNotificationTypes(user)).toEqual([]);
  },
);

test('resuming without new dates gives seven more days and no second notification', async () => {
  const { user, runJobsAt, expectOwnProfile } = await createScenario();
  await runJobsAt(0, 7 * DAY_MS);

  await updatePrivacy(user, { isPaused: false });

  await runJobsAt(14 * DAY_MS - 1);
  await expectOwnProfile({ searchStatus: 'active' });
  await runJobsAt(14 * DAY_MS);
  await expectOwnProfile({ isAutoPaused: true });
  expect(await fetchNotificationTypes(user)).toEqual(['stillLooking']);
});

test('one run notifies every profile of several batches once', async () => {
  const { server, user, runJobsAt } = await createScenario();
  const otherUsers = ['2027-01-09', '2027-01-10'].flatMap((moveInTo) =>
    createTestUsers(server, 30, { moveInFrom: '2027-01-09', moveInTo }),
  );

  await runJobsAt(0);

  for (const { email } of [user, ...otherUsers]) {
    expect(server.mailer.listMessagesTo(email)).toHaveLength(1);
  }
});
