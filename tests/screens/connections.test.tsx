import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';

import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createEvent, createPrivacy, createProfile } from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp, SERVER_ERROR } from '@/tests/support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const MUTUAL_STATE = { isFollowing: true, isFollower: true, isMutual: true };
const INVITATION_TITLE = 'You have a mutual follow';

async function renderConnections(profileFields, ownContactText = '555-0118') {
  const api = createInMemoryApi({
    profiles: [createProfile(profileFields)],
    privacy: createPrivacy({ contactText: ownContactText }),
  });
  const app = await renderApp({ path: '/connections', api });
  await screen.findByText(/^Mutual \d/);
  return app;
}

test('shows where a mutual follow was met', async () => {
  await renderConnections({
    ...MUTUAL_STATE,
    sourceEvent: createEvent({ startsAt: '2026-01-15T00:00:00Z' }),
  });

  expect(await screen.findByText('Met Jan 14, 2026 in Bed-Stuy')).toBeVisible();
});

test('does not say that a follower was found in Discover', async () => {
  await renderConnections(MUTUAL_STATE);

  expect(await screen.findByText('Priya')).toBeVisible();
  expect(screen.queryByText('Found in Discover')).toBeNull();
});

test('copies contactText to the clipboard', async () => {
  const { user } = await renderConnections({ ...MUTUAL_STATE, contactText: '555-0142' });

  await user.press(await screen.findByRole('button', { name: 'Copy 555-0142' }));

  expect(setStringAsync).toHaveBeenCalledWith('555-0142');
  expect(await screen.findByText('Contact details copied.')).toBeOnTheScreen();
});

test.each([
  ['Following 0', 'You aren’t following anyone yet'],
  ['Followers 0', 'No followers yet'],
  ['Mutual 0', 'No mutual follows yet'],
])('shows the empty state of "%s"', async (segmentName, expectedTitle) => {
  const { user } = await renderConnections({});

  await user.press(screen.getByRole('radio', { name: segmentName }));

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('lists a follow back under Mutual before the server responds', async () => {
  const { api, user } = await renderConnections({ isFollower: true });
  api.setHandler('post', '/follows', () => new Promise(() => {}));

  await user.press(await screen.findByRole('button', { name: 'Follow back Priya' }));
  await user.press(await screen.findByRole('radio', { name: 'Mutual 1' }));

  expect(screen.getByText('Priya')).toBeVisible();
});

test('restores the counts when a follow back fails', async () => {
  const { api, user } = await renderConnections({ isFollower: true });
  api.setHandler('post', '/follows', () => Promise.reject(SERVER_ERROR));
  api.setHandler('get', '/follows', () => new Promise(() => {}));

  await user.press(await screen.findByRole('button', { name: 'Follow back Priya' }));
  await screen.findByText(SERVER_ERROR.message);

  expect(screen.getByRole('radio', { name: 'Following 0' })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Mutual 0' })).toBeVisible();
});

describe('contact text invitation', () => {
  test('opens after the user follows back', async () => {
    const { user } = await renderConnections({ isFollower: true }, '');
    expect(screen.queryByText(INVITATION_TITLE)).toBeNull();

    await user.press(await screen.findByRole('button', { name: 'Follow back Priya' }));

    expect(await screen.findByText(INVITATION_TITLE)).toBeVisible();
  });

  test('opens when a mutual notification arrives', async () => {
    const { api, adapters } = await renderConnections({ isFollowing: true }, '');
    const profile = Object.assign(api.state.profiles[0], MUTUAL_STATE);

    await act(async () =>
      adapters.pushGateway.emitNotification({
        id: 'notification-1',
        type: 'mutual',
        refId: profile.userId,
        createdAt: new Date().toISOString(),
        profile,
      }),
    );

    expect(await screen.findByText(INVITATION_TITLE)).toBeVisible();
  });

  test('names the user whose profile is open', async () => {
    const noah = createProfile({ ...MUTUAL_STATE, userId: 'user-noah', firstName: 'Noah' });
    const api = createInMemoryApi({ profiles: [noah, createProfile(MUTUAL_STATE)] });

    await renderApp({ path: '/profiles/user-priya', api });

    expect(await screen.findByText(/^You and Priya follow each other/)).toBeVisible();
  });

  test('stays closed when the user has contactText', async () => {
    await renderConnections(MUTUAL_STATE);
    await advanceTime(1000);

    expect(screen.queryByText(INVITATION_TITLE)).toBeNull();
  });

  test('stays closed after a dismissal and a restart', async () => {
    const { api, user, unmount } = await renderConnections(MUTUAL_STATE, '');
    await user.press(await screen.findByRole('button', { name: 'Close' }));
    unmount();

    await renderApp({ path: '/connections', api });
    expect(await screen.findByText('Share your contact details')).toBeVisible();
    await advanceTime(1000);

    expect(screen.queryByText(INVITATION_TITLE)).toBeNull();
  });
});
