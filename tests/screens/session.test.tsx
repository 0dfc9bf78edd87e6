import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/services/api/ApiClient';
import { ApiError } from '@/services/api/ApiErrors';
import { MAX_CACHE_LENGTH } from '@/services/storage/QueryPersistence';
import { createInMemoryApi, createPage } from '@/tests/in-memory-api/in-memory-api';
import {
  createOwnProfile,
  createProfile,
  SAMPLE_SIGN_IN_CODE,
} from '@/tests/in-memory-api/sample-records';
import {
  advanceTime,
  PERSISTENCE_DELAY_MS,
  readStoredText,
  renderApp,
} from '@/tests/support/render-app';

const STALE_AFTER_MS = 20_000;
const OFFLINE_BANNER = /^Offline – last updated .*\d:\d\d/;
const SECOND_SESSION = { token: 'second-token', userId: 'user-noah' };
const UNAUTHORIZED_ERROR = new ApiError(401, { code: 'UNAUTHORIZED', message: 'Sign in again.' });

const createApi = () => createInMemoryApi({ profiles: [createProfile()] });

/** Renders Discover with one profile, and waits until its cache is stored and stale. */
async function renderCachedDiscover() {
  const app = await renderApp({ api: createApi() });
  await screen.findByText('Priya');
  await advanceTime(STALE_AFTER_MS);
  return app;
}

async function restartApp({ api, adapters, unmount }) {
  unmount();
  await advanceTime(PERSISTENCE_DELAY_MS);
  return renderApp({ api, adapters: { tokenStore: adapters.tokenStore } });
}

async function revisitDiscover(app) {
  await app.openTab('Me');
  await app.openTab('Discover');
}

async function switchToSecondUser(app) {
  await app.openTab('Me');
  await app.pressButton('Sign out');
  await app.pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Sign in with email' });

  app.api.state.ownProfile = createOwnProfile({ userId: SECOND_SESSION.userId, firstName: 'Noah' });
  app.api.setHandler('post', '/auth/verify', () => ({ ...SECOND_SESSION, hasProfile: true }));
  app.api.setHandler('get', '/profiles', () => new Promise(() => {}));
  await app.openLink('/sign-in/code?email=noah@example.com');
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), SAMPLE_SIGN_IN_CODE);
  await app.openTab('Discover');
}

/** Switches users while the first user's Discover request is unanswered. */
async function switchUserDuringRequest() {
  const api = createApi();
  const request = {};
  api.setHandler(
    'get',
    '/profiles',
    () => new Promise((resolve, reject) => Object.assign(request, { resolve, reject })),
  );
  const app = await renderApp({ api });
  await switchToSecondUser(app);
  return { ...app, request };
}

describe('changing users', () => {
  test('shows and stores nothing of the first user after a second signs in', async () => {
    const app = await renderCachedDiscover();
    expect(await readStoredText()).toMatch(/Priya/);

    await switchToSecondUser(app);
    await advanceTime(PERSISTENCE_DELAY_MS);

    expect(screen.queryByText('Priya')).toBeNull();
    expect(await readStoredText()).not.toMatch(/Priya|Maya|user-maya/);
  });

  test('drops a late response for the first user', async () => {
    const { request } = await switchUserDuringRequest();

    request.resolve(createPage([createProfile()]));
    await advanceTime(PERSISTENCE_DELAY_MS);

    expect(screen.queryByText('Priya')).toBeNull();
    expect(await readStoredText()).not.toMatch(/Priya/);
  });

  test('keeps the second session after a late 401 for the first', async () => {
    const { request, adapters } = await switchUserDuringRequest();

    request.reject(UNAUTHORIZED_ERROR);
    await advanceTime(PERSISTENCE_DELAY_MS);

    expect(await adapters.tokenStore.readSession()).toEqual(SECOND_SESSION);
  });

  test('returns to Welcome and clears the token and cache on a 401', async () => {
    const app = await renderCachedDiscover();
    app.api.setHandler('get', '/profiles', () => Promise.reject(UNAUTHORIZED_ERROR));

    await revisitDiscover(app);
    await advanceTime(PERSISTENCE_DELAY_MS);

    expect(await screen.findByRole('button', { name: 'Sign in with email' })).toBeVisible();
    expect(await app.adapters.tokenStore.readSession()).toBeNull();
    expect(await readStoredText()).not.toMatch(/Priya|Maya/);
  });
});

describe('connection failures', () => {
  test('counts a server that never responds as offline after 10 seconds', async () => {
    const app = await renderCachedDiscover();
    app.api.setHandler('get', '/profiles', () => new Promise(() => {}));
    await revisitDiscover(app);

    await advanceTime(REQUEST_TIMEOUT_MS - 1000);
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
    await advanceTime(1000);

    expect(screen.getByText(OFFLINE_BANNER)).toBeVisible();
  });

  test('shows the cached list on a cold start without a network', async () => {
    const app = await renderCachedDiscover();
    app.api.isReachable = false;

    await restartApp(app);

    expect(await screen.findByText(OFFLINE_BANNER)).toBeVisible();
    expect(screen.getByText('Priya')).toBeVisible();
  });

  test('refetches when the network returns', async () => {
    const { api, setConnected } = await renderCachedDiscover();
    await setConnected(false);
    api.state.profiles = [createProfile({ firstName: 'Amara' })];

    await setConnected(true);

    expect(await screen.findByText('Amara')).toBeVisible();
    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();
  });

  test('recovers from a failed start when the server returns', async () => {
    const api = createApi();
    api.isReachable = false;
    await renderApp({ api });
    await screen.findByText('You’re offline');

    api.isReachable = true;
    await advanceTime(5000);

    expect(await screen.findByText('Priya')).toBeVisible();
  });
});

describe('the stored cache', () => {
  test.each(['{"clientState":', 'null'])('treats the entry %s as a miss', async (storedText) => {
    await AsyncStorage.setItem('housewarm/users/user-maya/query-cache', storedText);

    await renderApp({ api: createApi() });

    expect(await screen.findByText('Priya')).toBeVisible();
  });

  test('omits a list longer than MAX_CACHE_LENGTH and keeps the own profile', async () => {
    const profiles = [createProfile({ bio: 'x'.repeat(MAX_CACHE_LENGTH) })];
    await renderApp({ api: createInMemoryApi({ profiles }) });
    await screen.findByText('Priya');
    await advanceTime(PERSISTENCE_DELAY_MS);

    const storedText = await readStoredText();

    expect(storedText.length).toBeLessThan(MAX_CACHE_LENGTH);
    expect(storedText).toMatch(/Maya/);
  });

  test.each([403, 404])('evicts a resource after a %i', async (status) => {
    const app = await renderCachedDiscover();
    const error = new ApiError(status, { message: 'This isn’t available.' });
    app.api.setHandler('get', '/profiles', () => Promise.reject(error));

    await revisitDiscover(app);
    await advanceTime(PERSISTENCE_DELAY_MS);

    expect(screen.getByText('This isn’t available.')).toBeVisible();
    expect(screen.queryByText('Priya')).toBeNull();
    expect(await readStoredText()).not.toMatch(/Priya/);
  });
});
