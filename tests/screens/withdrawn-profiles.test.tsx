import { act, screen } from '@testing-library/react-native';

import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createPrivacy, createProfile } from '@/tests/in-memory-api/sample-records';
import { advanceTime, readStoredText, renderApp, SERVER_ERROR } from '@/tests/support/render-app';

const WITHDRAWN_TEXT = /555-0142|For mutuals only/;
const UPDATE_MESSAGE = { type: 'profileUpdated', userId: 'user-priya' };
const UNFOLLOWED_PROFILE = createProfile({ isFollowing: true, bio: undefined });

/** Caches a mutual follow in Discover, Profile Detail and Connections, and stays on Connections. */
async function cacheMutualFollow() {
  const profile = createProfile({
    isFollowing: true,
    isFollower: true,
    isMutual: true,
    contactText: '555-0142',
    bio: 'For mutuals only',
  });
  const privacy = createPrivacy({ contactText: '555-0118' });
  const app = await renderApp({ api: createInMemoryApi({ profiles: [profile], privacy }) });
  await app.user.press(await screen.findByText('Priya'));
  await app.pressButton('Back');
  await app.openTab(/Connections/);
  await screen.findByText('555-0142');
  return app;
}

async function emitMessage({ adapters }, message) {
  await act(async () => adapters.stream.emitMessage(message));
  await advanceTime(100);
}

describe.each([
  ['a profileUpdated message', UPDATE_MESSAGE],
  ['a stream reconnection', { type: 'ready' }],
])('after %s', (_description, message) => {
  test.each([
    ['an unfollow', [UNFOLLOWED_PROFILE]],
    ['a block', []],
  ])('%s removes the mutual-only fields from every copy', async (_cause, profiles) => {
    const app = await cacheMutualFollow();
    app.api.state.profiles.splice(0, 1, ...profiles);

    await emitMessage(app, message);

    expect(screen.getByText('No mutual follows yet')).toBeVisible();
    expect(await readStoredText()).not.toMatch(WITHDRAWN_TEXT);
  });
});

test('drops the restrictable fields when the refetch after an update fails', async () => {
  const app = await cacheMutualFollow();
  for (const path of ['/follows', '/profiles/{userId}'])
    app.api.setHandler('get', path, () => Promise.reject(SERVER_ERROR));

  await emitMessage(app, UPDATE_MESSAGE);

  expect(await readStoredText()).not.toMatch(WITHDRAWN_TEXT);
});

test('does not refetch Discover for an update or a reconnection', async () => {
  const app = await cacheMutualFollow();

  await emitMessage(app, UPDATE_MESSAGE);
  await emitMessage(app, { type: 'ready' });

  expect(app.api.listRequests('get', '/profiles')).toHaveLength(1);
});

test('keeps a typed report when its target becomes unavailable', async () => {
  const app = await cacheMutualFollow();
  await app.openLink('/profiles/user-priya');
  await app.pressButton('More options');
  await app.pressButton(/^Report/);
  await app.enterText('What happened?', 'Sent threats.');
  app.api.state.profiles.pop();
  await emitMessage(app, UPDATE_MESSAGE);

  await app.pressButton('Send report');

  expect(await screen.findByText('Also block Priya?')).toBeVisible();
  expect(app.api.listRequests('post', '/reports')).toMatchObject([
    { body: { targetId: 'user-priya', reason: 'Sent threats.' } },
  ]);
});
