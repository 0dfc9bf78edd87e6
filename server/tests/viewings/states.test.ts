import { expect, test } from 'vitest';

import {
  createAcceptedViewing,
  createMutualPair,
  createSuggestedViewing,
  fetchMessages,
  setViewingState,
  suggestViewing,
  unfollowUser,
} from '../support/conversations';
import {
  createUserSession,
  startRestoredServer,
  startServerWithBackups,
} from '../support/test-backups';
import { createTestUser, fetchJson } from '../support/test-users';

test.each(['accepted', 'declined', 'cancelled'])(
  'records %s once when it is sent twice',
  async (state) => {
    const { maya, priya, viewing } = await createSuggestedViewing();

    await setViewingState(maya, viewing, state).expect(200);
    await setViewingState(maya, viewing, state).expect(200, { ...viewing, state });

    expect(await fetchMessages(priya, maya)).toMatchObject([
      { viewingAction: state, senderId: maya.userId, viewing: { state } },
      { viewingAction: 'suggested', senderId: priya.userId },
    ]);
  },
);

test.each([
  ['startsAt', { startsAt: '2027-01-08T18:00:00Z' }],
  ['startsAt', { startsAt: '2028-02-01T18:00:00Z' }],
  ['timeZone', { timeZone: 'Brooklyn' }],
  ['address', { address: undefined }],
  ['address', { videoUrl: 'https://meet.example.com/a' }],
  ['videoUrl', { address: undefined, videoUrl: 'http://meet.example.com/a' }],
  ['videoUrl', { address: undefined, videoUrl: 'javascript:void(0)' }],
  ['videoUrl', { address: undefined, videoUrl: 'https://meet.example.com@other.example' }],
])('refuses %s in %j', async (expectedField, fields) => {
  const response = await suggestViewing(await createMutualPair(), fields).expect(422);

  expect(Object.keys(response.body.fieldErrors)).toEqual([expectedField]);
});

test('sets isMeetUp only between two seekers', async () => {
  expect((await suggestViewing(await createMutualPair(undefined, {}))).body.isMeetUp).toBe(true);
  expect((await createSuggestedViewing()).viewing.isMeetUp).toBe(false);
});

test('refuses a suggestion without a mutual follow', async () => {
  const pair = await createMutualPair();
  await unfollowUser(pair.maya, pair.priya);

  expect((await suggestViewing(pair)).status).toBe(403);
});

test('refuses an answer from the suggester and from a third user', async () => {
  const { server, priya, viewing } = await createSuggestedViewing();

  expect((await setViewingState(priya, viewing, 'accepted')).status).toBe(403);
  expect((await setViewingState(createTestUser(server), viewing, 'accepted')).status).toBe(404);
});

test.each([
  ['was replaced by the suggester', (scenario) => suggestViewing(scenario)],
  [
    'was replaced by the invitee',
    ({ server, maya, priya }) => suggestViewing({ server, maya: priya, priya: maya }),
  ],
  ['has passed', ({ server, viewing }) => server.clock.setTime(viewing.startsAt)],
  ['was declined', ({ maya, viewing }) => setViewingState(maya, viewing, 'declined')],
  ['was cancelled by an unfollow', ({ maya, priya }) => unfollowUser(priya, maya)],
])('returns 409 for accepting a viewing that %s', async (_name, applyChange) => {
  const scenario = await createSuggestedViewing();

  await applyChange(scenario);

  expect((await setViewingState(scenario.maya, scenario.viewing, 'accepted')).status).toBe(409);
});

test('keeps an accepted viewing after a new suggestion, and exports both', async () => {
  const scenario = await createAcceptedViewing();
  scenario.server.clock.advanceBy(1);

  await suggestViewing(scenario).expect(200);

  expect((await fetchJson(scenario.maya, '/me/export')).viewings).toMatchObject([
    { state: 'accepted' },
    { state: 'suggested' },
  ]);
});

test('keeps a viewing cancelled when an earlier backup is restored', async () => {
  const { server, maya, priya, viewing } = await createAcceptedViewing(
    await startServerWithBackups(),
  );
  const backupPath = await server.createBackup();
  await setViewingState(priya, viewing, 'cancelled').expect(200);
  await server.createLaterBackup();

  const restoredServer = await startRestoredServer(server, backupPath);

  const [message] = await fetchMessages(createUserSession(restoredServer, maya), priya);
  expect(message.viewing.state).toBe('cancelled');
});
