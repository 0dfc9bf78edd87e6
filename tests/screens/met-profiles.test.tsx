import { screen } from '@testing-library/react-native';

import { createPage } from '@/tests/in-memory-api/in-memory-api';
import { createProfile } from '@/tests/in-memory-api/sample-records';
import { createLiveEventApi, EVENT_ID, EVENT_PATH } from '@/tests/support/live-event-api';
import { advanceTime, renderApp } from '@/tests/support/render-app';

const WEB_GUEST = {
  userId: 'user-sam',
  firstName: 'Sam',
  role: 'holder',
  isWalkIn: false,
  roundNumber: 2,
};

async function openMetProfiles(guests = []) {
  const api = createLiveEventApi();
  const { state } = api;
  state.profiles = [createProfile(), createProfile({ userId: 'user-theo', firstName: 'Theo' })];
  state.notesByUserId = { 'user-priya': 'Sunny room' };
  api.setHandler('get', '/events/{id}/met-profiles', () => ({
    guests,
    ...createPage(
      state.profiles.map((profile, index) => ({
        ...profile,
        roundNumber: index === 0 ? 5 : null,
        note: state.notesByUserId[profile.userId] ?? '',
      })),
    ),
  }));
  const app = await renderApp({ path: `${EVENT_PATH}/people`, api });
  await screen.findByText('Priya');
  return app;
}

async function replaceNote({ user }, text) {
  await user.press(screen.getByRole('button', { name: 'Private note about Priya: Sunny room' }));
  await user.paste(screen.getByDisplayValue('Sunny room'), text);
  await user.press(screen.getByRole('button', { name: 'Done' }));
  await advanceTime(0);
}

test('counts partners only, and lists the other attendees separately', async () => {
  await openMetProfiles();

  expect(screen.getByText('You met 1 person. Only you see your notes and picks.')).toBeVisible();
  expect(screen.getByText(/^100% match\W+Round 5$/)).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Also there' })).toBeVisible();
});

test('shows a guest without a profile, with no Follow button', async () => {
  await openMetProfiles([WEB_GUEST]);

  expect(screen.getByText(/^You met 2 people/)).toBeVisible();
  expect(screen.getByText('No profile yet · Round 2')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Report or block Sam' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Follow Sam' })).toBeNull();
});

test('saves a pick of a guest without a profile', async () => {
  const { api, user } = await openMetProfiles([WEB_GUEST]);

  await user.press(await screen.findByRole('switch', { name: 'Talk again with Sam' }));
  await advanceTime(0);

  expect(api.picks.pendingUserIds).toEqual([WEB_GUEST.userId]);
});

test('sends sourceEventId with a follow', async () => {
  const { api, user } = await openMetProfiles();

  await user.press(screen.getByRole('button', { name: 'Follow Theo' }));
  await advanceTime(0);

  expect(api.listRequests('post', '/follows')[0].body).toEqual({
    followeeId: 'user-theo',
    sourceEventId: EVENT_ID,
  });
});

test('shows an edited note after the server has saved it', async () => {
  const app = await openMetProfiles();

  await replaceNote(app, 'Cat is Miso');

  expect(app.api.state.notesByUserId).toEqual({ 'user-priya': 'Cat is Miso' });
  expect(screen.getByText('Cat is Miso')).toBeVisible();
});

test('edits the cached note while offline', async () => {
  const app = await openMetProfiles();
  await app.setConnected(false);

  await replaceNote(app, 'Cat is Miso');

  expect(screen.getByText('Cat is Miso')).toBeVisible();
  expect(screen.getByText('Saved on this phone for now')).toBeVisible();
});

test('reports that a note over 500 code points is not sent', async () => {
  const app = await openMetProfiles();

  await replaceNote(app, 'a'.repeat(501));

  expect(screen.getByText('Only on this phone until you shorten it')).toBeVisible();
});
