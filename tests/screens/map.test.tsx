import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createEvent, createProfile } from '@/tests/in-memory-api/sample-records';
import { renderApp, SERVER_ERROR } from '@/tests/support/render-app';

const CELL = {
  geohash5: 'dr5rm',
  lat: 40.6714,
  lng: -73.938,
  neighborhoodLabel: 'Bed-Stuy',
  profileCount: 1,
};

function createMapApi({ cells = [], events = [], profiles = [createProfile()] } = {}) {
  const api = createInMemoryApi({
    events,
    profiles: profiles.map((profile) => ({ ...profile, geohash5: CELL.geohash5 })),
  });
  api.setHandler('get', '/map', () => ({ cells, events }));
  return api;
}

function renderMap(api) {
  return renderApp({ path: '/map', api });
}

async function pressPin(name, api) {
  const app = await renderMap(api);
  await app.user.press(await screen.findByRole('button', { name }));
  return app;
}

async function openProfilePreview() {
  const app = await pressPin('1 person near Bed-Stuy', createMapApi({ cells: [CELL] }));
  await screen.findByText('Priya');
  return app;
}

test('shows the counts and the radius', async () => {
  await renderMap(
    createMapApi({ cells: [{ ...CELL, profileCount: 25 }], events: [createEvent()] }),
  );

  expect(await screen.findByText('25 people')).toBeVisible();
  expect(screen.getByText('1 event')).toBeVisible();
  expect(screen.getByLabelText('Your radius, 5 km')).toBeVisible();
});

test('previews the budget and move-in month of the only profile in a cell', async () => {
  await openProfilePreview();

  expect(screen.getByText('$800–1,200 · from Feb 2099')).toBeVisible();
});

test('leads from the pin of one profile to Profile Detail', async () => {
  const { user, getPathname } = await openProfilePreview();

  await user.press(screen.getByRole('button', { name: 'View profile' }));

  expect(getPathname()).toBe('/profiles/user-priya');
});

test('lists the profiles of the pressed cell with their scores', async () => {
  const profiles = [createProfile(), createProfile({ userId: 'user-noah', cleanliness: 2 })];
  const api = createMapApi({ cells: [{ ...CELL, profileCount: 2 }], profiles });

  await pressPin('2 people near Bed-Stuy', api);

  const scoreRings = await screen.findAllByLabelText(/% match$/);
  expect(scoreRings.map(({ props }) => props['aria-label'])).toEqual(['100% match', '90% match']);
  expect(api.listRequests('get', '/profiles')).toMatchObject([{ query: { geohash5: 'dr5rm' } }]);
});

test('splits a cluster of cells when it is pressed', async () => {
  const neighbor = { ...CELL, geohash5: 'dr5rk', lng: -73.982, neighborhoodLabel: 'Park Slope' };
  const api = createMapApi({ cells: [CELL, neighbor] });
  api.state.ownProfile.searchArea.radiusKm = 50;

  await pressPin('2 people in 2 areas', api);

  expect(screen.getByRole('button', { name: '1 person near Bed-Stuy' })).toBeVisible();
  expect(screen.getByRole('button', { name: '1 person near Park Slope' })).toBeVisible();
});

test('leads from the pin of one event to Event Detail', async () => {
  const api = createMapApi({ events: [createEvent()] });
  const { user, getPathname } = await pressPin('Bed-Stuy Roommate Night', api);

  await user.press(screen.getByRole('button', { name: 'View event' }));

  expect(getPathname()).toBe('/events/event-1');
});

test('leads from the pin of several events at one venue to the chosen one', async () => {
  const events = [createEvent(), createEvent({ id: 'event-2', title: 'Pet People Mixer' })];
  const { user, getPathname } = await pressPin(
    '2 events at The Parlor Room',
    createMapApi({ events }),
  );

  await user.press(screen.getByText('Pet People Mixer'));

  expect(getPathname()).toBe('/events/event-2');
});

test.each(['Map of people and events', 'Close preview'])(
  'closes the preview on a press of "%s"',
  async (label) => {
    await openProfilePreview();

    fireEvent.press(screen.getByLabelText(label));

    expect(screen.queryByText('Priya')).toBeNull();
  },
);

if (Platform.OS === 'android') {
  test('closes the preview on Android back and stays on the map', async () => {
    const { getPathname } = await openProfilePreview();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.queryByText('Priya')).toBeNull();
    expect(getPathname()).toBe('/map');
  });
}

test('offers a wider radius when there are no pins', async () => {
  await renderMap(createMapApi());

  expect(await screen.findByRole('button', { name: 'Widen radius' })).toBeVisible();
});

test('loads the pins on Retry after a 500', async () => {
  const api = createMapApi();
  api.setHandler('get', '/map', () => Promise.reject(SERVER_ERROR));
  const { user } = await renderMap(api);
  await screen.findByText(SERVER_ERROR.message);
  api.setHandler('get', '/map', () => ({ cells: [CELL], events: [] }));

  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: '1 person near Bed-Stuy' })).toBeVisible();
});

test('shows the error of a failed cell request in the preview', async () => {
  const api = createMapApi({ cells: [CELL] });
  api.setHandler('get', '/profiles', () => Promise.reject(SERVER_ERROR));

  await pressPin('1 person near Bed-Stuy', api);

  expect(await screen.findByText(SERVER_ERROR.message)).toBeVisible();
});

test('keeps the pins under the offline banner', async () => {
  const { setConnected } = await renderMap(createMapApi({ cells: [CELL] }));
  await screen.findByText('1 person');

  await setConnected(false);

  expect(screen.getByText(/Offline – last updated/)).toBeVisible();
  expect(screen.getByRole('button', { name: '1 person near Bed-Stuy' })).toBeVisible();
});

test('keeps the offline banner while a preview is open', async () => {
  const { setConnected } = await openProfilePreview();

  await setConnected(false);

  expect(screen.getByText(/Offline – last updated/)).toBeVisible();
});

test('drops a profile from the preview once Profile Detail shows it off the map', async () => {
  const app = await openProfilePreview();
  app.api.state.profiles[0].geohash5 = undefined;
  app.api.setHandler('get', '/profiles', () => new Promise(() => {}));

  await app.pressButton('View profile');
  await app.pressButton('Back');

  expect(await screen.findByText('No one is here anymore. Try another pin.')).toBeVisible();
});

test('widens a 1 km radius until the nearest cell is in view', async () => {
  const api = createMapApi({ cells: [CELL] });
  Object.assign(api.state.ownProfile.searchArea, { lat: CELL.lat, lng: -73.9, radiusKm: 1 });

  await renderMap(api);

  expect(await screen.findByRole('button', { name: '1 person near Bed-Stuy' })).toBeVisible();
});
