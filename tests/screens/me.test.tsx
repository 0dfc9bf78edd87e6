import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import {
  createOwnProfile,
  createPrivacy,
  SAMPLE_SESSION,
} from '@/tests/in-memory-api/sample-records';
import { renderApp } from '@/tests/support/render-app';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

async function renderMe(state = {}, adapters = {}) {
  const app = await renderApp({ path: '/me', api: createInMemoryApi(state), adapters });
  await screen.findByText('Signed in as maya@example.com');
  return app;
}

test('shows the saved profile and search area', async () => {
  await renderMe();

  for (const text of [
    '$800–1,200',
    'Feb 1 – Mar 15, 2099',
    'Born 1998',
    'Early bird',
    'Tidy',
    'Pets OK',
    'Bed-Stuy · 5 km',
  ])
    expect(screen.getByText(text)).toBeVisible();
});

test('shows the bio and the date of the room', async () => {
  const roomFields = { role: 'holder', roomRent: 1100, roomAvailable: '2099-02-10' };

  await renderMe({ ownProfile: createOwnProfile({ ...roomFields, bio: 'Night nurse.' }) });

  expect(screen.getByText('Born 1998 · Night nurse.')).toBeVisible();
  expect(screen.getByText('From Feb 10, 2099')).toBeVisible();
});

test('deletes the picked photos on signing out', async () => {
  const deletePickedPhotos = jest.fn();
  const { pressButton } = await renderMe({}, { deletePickedPhotos });

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  await screen.findByRole('button', { name: 'Sign in with email' });
  expect(deletePickedPhotos).toHaveBeenCalledTimes(1);
});

test('summarizes the privacy settings', async () => {
  const privacy = createPrivacy({ showOnMap: false });
  Object.assign(privacy.fieldVisibility, { budget: 'mutual', guests: 'hidden' });

  await renderMe({ privacy });

  expect(await screen.findByText('Off the map · 2 fields limited')).toBeVisible();
});

test('shares the account export as a JSON file', async () => {
  const shareJsonFile = jest.fn();
  const accountExport = { exportedAt: '2027-01-08T12:00:00.000Z', firstName: 'Zoë' };
  const { api, user } = await renderMe({}, { shareJsonFile });
  api.setHandler('get', '/me/export', () => accountExport);

  await user.press(screen.getByRole('button', { name: 'Download my data' }));

  const [fileName, json] = shareJsonFile.mock.lastCall;
  expect([fileName, JSON.parse(json)]).toEqual(['housewarm-data.json', accountExport]);
});

test('shows the server message when the export fails', async () => {
  const { api, user } = await renderMe();
  api.setHandler('get', '/me/export', () =>
    Promise.reject(new ApiError(429, { message: 'Try later.' })),
  );

  await user.press(screen.getByRole('button', { name: 'Download my data' }));

  expect(await screen.findByText('Try later.')).toBeOnTheScreen();
});

test.each([
  ['Privacy policy', 'https://api.example.com/privacy'],
  ['Terms of use', 'https://api.example.com/terms'],
])('opens "%s" at %s', async (name, expectedUrl) => {
  const { user } = await renderMe();

  await user.press(screen.getByRole('link', { name }));

  expect(openBrowserAsync).toHaveBeenLastCalledWith(expectedUrl);
});

test('revokes the session after sign-out is confirmed', async () => {
  const { api, user, adapters } = await renderMe();

  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await user.press(screen.getByRole('button', { name: 'Yes, sign out' }));

  expect(await screen.findByRole('button', { name: 'Sign in with email' })).toBeVisible();
  expect(api.listRequests('delete', '/auth/session')).toHaveLength(1);
  expect(await adapters.tokenStore.readSession()).toBeNull();
});

test('keeps the session when sign-out is cancelled', async () => {
  const { user, adapters } = await renderMe();

  await user.press(screen.getByRole('button', { name: 'Sign out' }));
  await user.press(screen.getByRole('button', { name: 'Stay signed in' }));

  expect(await adapters.tokenStore.readSession()).toEqual(SAMPLE_SESSION);
});

test('warns that sign-out deletes unsent notes', async () => {
  const drafts = { 'user-priya': { text: 'Has a cat', shouldAppend: false } };
  await AsyncStorage.setItem('housewarm/users/user-maya/note-drafts', JSON.stringify(drafts));
  const api = createInMemoryApi();
  api.setHandler('put', '/notes/{userId}', () => new Promise(() => {}));
  const { user } = await renderApp({ path: '/me', api });

  await user.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(screen.getByText(/Some changes are only on this phone/)).toBeOnTheScreen();
});
