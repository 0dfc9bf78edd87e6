import { screen } from '@testing-library/react-native';

import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createPrivacy, createProfile } from '@/tests/in-memory-api/sample-records';
import { advanceTime, readStoredText, renderApp, SERVER_ERROR } from '@/tests/support/render-app';

const FOLLOWING_STATE = { isFollowing: true, isFollower: false, isMutual: false };
const MUTUAL_FIELDS = {
  isFollowing: true,
  isFollower: true,
  isMutual: true,
  contactText: '555-0142',
  bio: 'For mutuals only',
};

/** Opens the profile from Discover, so that two queries hold it. */
async function openProfile(profileFields = {}) {
  const api = createInMemoryApi({
    profiles: [createProfile(profileFields)],
    privacy: createPrivacy({ contactText: '555-0118' }),
  });
  const app = await renderApp({ api, adapters: { playHaptic: jest.fn() } });
  await app.user.press(await screen.findByText('Priya'));
  await screen.findByText('How you match');
  return app;
}

async function toggleFollow(app, buttonName) {
  await app.pressButton(buttonName);
  await advanceTime(0);
}

/** Returns an array that receives the resolve and reject functions of each follow request. */
function deferFollowResponses(api) {
  const responses = [];
  const deferResponse = () => new Promise((resolve, reject) => responses.push({ resolve, reject }));
  api.setHandler('post', '/follows', deferResponse);
  api.setHandler('delete', '/follows/{userId}', deferResponse);
  return responses;
}

test('shows Following before the server responds', async () => {
  const app = await openProfile();
  deferFollowResponses(app.api);

  await toggleFollow(app, 'Follow Priya');

  expect(screen.getByRole('button', { name: 'Following Priya' })).toBeVisible();
  expect(app.adapters.playHaptic.mock.calls).toEqual([['lightImpact']]);
});

test('requests the push permission after a follow', async () => {
  const app = await openProfile();
  expect(app.adapters.pushGateway.hasRequestedPermission).toBe(false);

  await toggleFollow(app, 'Follow Priya');

  expect(app.adapters.pushGateway.hasRequestedPermission).toBe(true);
});

test('plays the success haptic when a follow becomes mutual', async () => {
  const app = await openProfile({ isFollower: true });

  await toggleFollow(app, 'Follow back Priya');

  expect(app.adapters.playHaptic).toHaveBeenLastCalledWith('success');
});

test('ignores a press while the follow request is pending', async () => {
  const app = await openProfile();
  const responses = deferFollowResponses(app.api);
  await toggleFollow(app, 'Follow Priya');
  await toggleFollow(app, 'Following Priya');

  responses[0].resolve(FOLLOWING_STATE);
  await advanceTime(10);

  expect(app.api.listRequests('delete', '/follows/user-priya')).toEqual([]);
});

test('shows a follow without a response as busy', async () => {
  const app = await openProfile();
  app.api.isReachable = false;

  await toggleFollow(app, 'Follow Priya');

  expect(await screen.findByRole('button', { name: 'Following Priya', busy: true })).toBeVisible();
});

test('rolls a refused follow back', async () => {
  const app = await openProfile();
  const responses = deferFollowResponses(app.api);
  app.api.setHandler('get', '/profiles/{userId}', () => new Promise(() => {}));
  await toggleFollow(app, 'Follow Priya');

  responses[0].reject(SERVER_ERROR);
  await advanceTime(10);

  expect(screen.getByRole('button', { name: 'Follow Priya' })).toBeVisible();
});

test('removes contactText before an unfollow is confirmed', async () => {
  const app = await openProfile(MUTUAL_FIELDS);
  expect(await readStoredText()).toContain('555-0142');
  deferFollowResponses(app.api);

  await toggleFollow(app, 'Following Priya');

  expect(screen.queryByText('555-0142')).toBeNull();
  expect(await readStoredText()).not.toContain('555-0142');
});

test('restores contactText and shows the error when an unfollow fails', async () => {
  const app = await openProfile(MUTUAL_FIELDS);
  app.api.setHandler('delete', '/follows/{userId}', () => Promise.reject(SERVER_ERROR));

  await toggleFollow(app, 'Following Priya');

  expect(await screen.findByText(SERVER_ERROR.message)).toBeOnTheScreen();
  expect(screen.getByText('555-0142')).toBeVisible();
});

test.each([
  ['omits them', async () => createProfile({ isFollower: true, bio: undefined })],
  ['fails', () => Promise.reject(SERVER_ERROR)],
])('drops mutual-only fields from a stale list when the refetch %s', async (_, handleRefetch) => {
  const app = await openProfile(MUTUAL_FIELDS);
  app.api.setHandler('get', '/profiles', () => Promise.reject(SERVER_ERROR));
  app.api.setHandler('get', '/profiles/{userId}', handleRefetch);

  await toggleFollow(app, 'Following Priya');

  const storedData = await readStoredText();
  expect(storedData).toContain('Priya');
  expect(storedData).not.toContain('For mutuals only');
});
