import { expect, test } from 'vitest';

import { HOUR_MS } from '../../src/shared/durations';
import { cancelEvent, setUpConfirmedRsvp } from '../support/event-scenarios';
import { startTestServer } from '../support/test-server';
import {
  createMutualFollow,
  createTestUser,
  createTestUsers,
  fetchJson,
} from '../support/test-users';

function updateSettings(user, changes) {
  return user.api.put('/me/notification-settings').send(changes);
}

test('keeps the value of an omitted toggle, which defaults to true', async () => {
  const user = createTestUser(await startTestServer());

  await updateSettings(user, { newEvent: false }).expect(200);
  await updateSettings(user, { newFollower: false }).expect(200);

  const expectedSettings = {
    newEvent: false,
    eventReminder: true,
    newFollower: false,
    newMessage: true,
    isEmailEnabled: true,
  };
  expect(await fetchJson(user, '/me/notification-settings')).toEqual(expectedSettings);
});

test('returns 422 for an unknown toggle', async () => {
  const user = createTestUser(await startTestServer());

  expect((await updateSettings(user, { newEvents: false })).status).toBe(422);
});

test('stores eventReminder with shouldAlert false when its toggle is off', async () => {
  const { server, attendee } = await setUpConfirmedRsvp({ startsInMs: 5 * HOUR_MS });
  await updateSettings(attendee, { eventReminder: false }).expect(200);

  await server.runJobs();

  const { items } = await fetchJson(attendee, '/notifications');
  expect(items).toMatchObject([{ type: 'eventReminder', shouldAlert: false }]);
});

test('stores newFollower and mutual with shouldAlert false when the newFollower toggle is off', async () => {
  const [user, follower] = createTestUsers(await startTestServer(), 2);
  await updateSettings(user, { newFollower: false }).expect(200);

  await createMutualFollow(follower, user);

  expect((await fetchJson(user, '/notifications')).items).toMatchObject([
    { type: 'mutual', shouldAlert: false },
    { type: 'newFollower', shouldAlert: false },
  ]);
});

test('stores eventCancelled with shouldAlert true when every toggle is off', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();
  const settings = { newEvent: false, eventReminder: false, newFollower: false };
  await updateSettings(attendee, settings).expect(200);

  await cancelEvent(event).expect(200);

  const { items } = await fetchJson(attendee, '/notifications');
  expect(items).toMatchObject([{ type: 'eventCancelled', shouldAlert: true }]);
});

test('assigns a push token to the latest account that registers it', async () => {
  const [previousUser, latestUser] = createTestUsers(await startTestServer(), 2);
  const pushToken = 'installation-token';

  await previousUser.api.put('/me/push-token').send({ pushToken }).expect(204);
  await latestUser.api.put('/me/push-token').send({ pushToken }).expect(204);

  expect(JSON.stringify(await fetchJson(previousUser, '/me/export'))).not.toContain(pushToken);
  expect(JSON.stringify(await fetchJson(latestUser, '/me/export'))).toContain(pushToken);
});
