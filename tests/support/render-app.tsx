import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { renderRouter } from 'expo-router/testing-library';

import { createFakeAdapters, createFakeTokenStore } from '@/dev/fakes/fake-adapters';
import { createInMemoryApi } from '@/dev/in-memory-api/in-memory-api';
import { SAMPLE_SESSION } from '@/dev/in-memory-api/sample-records';
import { AdaptersContext } from '@/hooks/app/use-adapters';
import { ApiError } from '@/services/api/ApiErrors';

export const SERVER_ERROR = new ApiError(500, { message: 'Something went wrong on our side.' });
/** Longer than the interval at which the query cache is written to storage. */
export const PERSISTENCE_DELAY_MS = 3000;

/** Advances jest's fake timers and renders the updates that follow. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Waits for pending writes, and returns every key and value in AsyncStorage. */
export async function readStoredText() {
  await advanceTime(PERSISTENCE_DELAY_MS);
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).flat().join();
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
  const view = renderRouter('app', {
    initialUrl: path,
    wrapper: ({ children }) => <AdaptersContext value={adapters}>{children}</AdaptersContext>,
  });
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
    getPathname: view.getPathname,
    unmount: view.unmount,
    /** Turns airplane mode on or off. */
    async setConnected(isConnected) {
      api.isReachable = isConnected;
      const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall;
      await act(async () => listener({ isConnected }));
    },
  };
}
