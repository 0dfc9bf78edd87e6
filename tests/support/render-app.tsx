import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPathFromState, useNavigationContainerRef } from '@react-navigation/native';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { addEventListener, getLinkingURL } from 'expo-linking';
import { addNetworkStateListener } from 'expo-network';

import { LINKING_CONFIG } from '@/app/linking';
import { AppRoot } from '@/app-root';
import { createFakeAdapters, createFakeTokenStore } from '@/dev/fakes/fake-adapters';
import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';

export const SERVER_ERROR = new ApiError(500, { message: 'Something went wrong on our side.' });
/** Longer than the interval at which the query cache is written to storage. */
export const PERSISTENCE_DELAY_MS = 3000;
const TEST_START_TIME = Date.parse('2027-01-11T15:00:00Z');

// Records that a test creates before renderApp, or at module level, also get the fixed time.
jest.useFakeTimers({ now: TEST_START_TIME });
beforeEach(() => void jest.useFakeTimers({ now: TEST_START_TIME }));

/** Advances jest's fake timers and renders the updates that follow. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for pending writes, and returns every key and value in AsyncStorage. */
export async function readStoredText() {
  await advanceTime(PERSISTENCE_DELAY_MS);
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join();
}

/** Keeps the current fake time when a test restarts the app. */
function installFakeTimers() {
  jest.useFakeTimers({ now: Date.now() });
}

function createLink(path) {
  return path.startsWith('/') ? `housewarm:/${path}` : path;
}

/** Delivers a link to the running app. path is an app path or a whole URL. */
async function openLink(path) {
  const [, listener] = jest.mocked(addEventListener).mock.lastCall;
  await act(async () => listener({ url: createLink(path) }));
}

function getPathname() {
  const navigationRef = jest.mocked(useNavigationContainerRef).mock.results.at(-1).value;
  return getPathFromState(navigationRef.getRootState(), LINKING_CONFIG).split('?')[0];
}

/** Renders the whole app at path against an in-memory API, under fake timers. */
export async function renderApp({
  path = '/',
  api = createInMemoryApi(),
  session = SAMPLE_SESSION,
  adapters: adapterOverrides = {},
} = {}) {
  const adapters = {
    ...createFakeAdapters(),
    httpAdapter: api.httpAdapter,
    tokenStore: createFakeTokenStore(session),
    ...adapterOverrides,
  };
  installFakeTimers();
  jest.mocked(getLinkingURL).mockReturnValue(createLink(path));
  const view = render(<AppRoot adapters={adapters} />);
  await advanceTime(0);
  const user = userEvent.setup();

  return {
    api,
    adapters,
    user,
    pressButton: async (name) =>
      user.press(await screen.findByRole('button', { name, disabled: false })),
    selectOption: async (name) => user.press(await screen.findByRole('radio', { name })),
    openTab: async (name) => user.press(await screen.findByRole('tab', { name })),
    enterText: async (label, text) => user.paste(await screen.findByLabelText(label), text),
    getPathname,
    openLink,
    unmount: view.unmount,
    /** Turns airplane mode on or off. */
    async setConnected(isConnected) {
      api.isReachable = isConnected;
      const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall;
      await act(async () => listener({ isConnected }));
    },
  };
}
