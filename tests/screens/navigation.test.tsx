import { fireEvent, screen } from '@testing-library/react-native';
import { clearInitialURL } from 'expo-linking';

import { STACK_ROUTES } from '@/app/stack-routes';
import { UserStorage } from '@/services/storage/UserStorage';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import {
  createEvent,
  createProfile,
  SAMPLE_SESSION,
  SAMPLE_SIGN_IN_CODE,
} from '@/tests/in-memory-api/sample-records';
import { createFormValues } from '@/tests/support/profile-form';
import { advanceTime, PERSISTENCE_DELAY_MS, renderApp } from '@/tests/support/render-app';

const GUARDED_PATHS = Object.values(STACK_ROUTES)
  .filter(({ path }) => !/^(welcome|sign-in\/|\*)/.test(path))
  .map(({ path }) => `/${path.replaceAll(':', '')}`);

function createEventApi(state = {}) {
  const events = [createEvent(), createEvent({ id: 'event-2', title: 'Spare Room Social' })];
  return createInMemoryApi({ events, ...state });
}

async function signIn(app) {
  await app.pressButton('Sign in with email');
  await app.enterText('Email', 'maya@example.com');
  await app.pressButton('Send code');
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), SAMPLE_SIGN_IN_CODE);
}

test.each(GUARDED_PATHS)('shows Welcome for %s without a session', async (path) => {
  await renderApp({ path, session: null });

  expect(await screen.findByRole('button', { name: 'Sign in with email' })).toBeVisible();
});

test('opens the link that launched the app after sign-in', async () => {
  const app = await renderApp({ path: '/events/event-2', api: createEventApi(), session: null });

  await signIn(app);

  expect(await screen.findByRole('heading', { name: 'Spare Room Social' })).toBeVisible();
});

test('opens a link that arrived on Welcome after sign-in', async () => {
  const app = await renderApp({ api: createEventApi(), session: null });
  await screen.findByRole('button', { name: 'Sign in with email' });
  await app.openLink('/events/event-2');

  await signIn(app);

  expect(await screen.findByRole('heading', { name: 'Spare Room Social' })).toBeVisible();
});

test('opens a link after onboarding', async () => {
  const draft = { section: 'location', values: createFormValues() };
  await new UserStorage(SAMPLE_SESSION.userId).setJson('onboarding-draft', draft);
  const app = await renderApp({
    path: '/events/event-2',
    api: createEventApi({ ownProfile: null }),
  });

  await app.pressButton('Save and see my matches');

  expect(await screen.findByRole('heading', { name: 'Spare Room Social' })).toBeVisible();
});

test('opens Discover after a sign-in that follows a sign-out on a linked screen', async () => {
  const app = await renderApp({ path: '/me' });
  await app.pressButton('Sign out');
  await app.pressButton('Yes, sign out');

  await signIn(app);

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('clears each received URL, so that a new activity does not open it again', async () => {
  jest.mocked(clearInitialURL).mockClear();
  const app = await renderApp({ path: '/events/event-1', api: createEventApi() });
  expect(clearInitialURL).toHaveBeenCalledTimes(1);

  await app.openLink('/events/event-2');

  expect(clearInitialURL).toHaveBeenCalledTimes(2);
});

test('opens Discover for a link that only a host may open', async () => {
  await renderApp({ path: '/events/new' });

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('returns to the first event after a link opened a second one', async () => {
  const app = await renderApp({ path: '/events/event-1', api: createEventApi() });
  await screen.findByRole('heading', { name: 'Bed-Stuy Roommate Night' });
  await app.openLink('/events/event-2');
  await screen.findByRole('heading', { name: 'Spare Room Social' });

  await app.pressButton('Back');

  expect(app.getPathname()).toBe('/events/event-1');
});

test('leads from an unknown path back to Discover', async () => {
  const { user } = await renderApp({ path: '/unknown' });

  await user.press(await screen.findByRole('button', { name: 'Back to Housewarm' }));

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('recovers from a render error that a malformed response caused', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const api = createInMemoryApi({ profiles: [createProfile({ firstName: null })] });
  api.isNewerServer = true;
  const { user } = await renderApp({ api });
  await screen.findByRole('heading', { name: 'Something went wrong' });
  await advanceTime(PERSISTENCE_DELAY_MS);

  api.state.profiles = [createProfile()];
  await user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Priya')).toBeVisible();
  consoleError.mockRestore();
});
