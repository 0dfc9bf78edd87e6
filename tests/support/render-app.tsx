import { act, userEvent } from '@testing-library/react-native';
import { addNetworkStateListener } from 'expo-network';
import { renderRouter } from 'expo-router/testing-library';

import { createFakeAdapters, createFakeTokenStore } from '@/dev/fakes/fake-adapters';
import { createInMemoryApi } from '@/dev/in-memory-api/in-memory-api';
import { SAMPLE_SESSION } from '@/dev/in-memory-api/sample-records';
import { AdaptersContext } from '@/hooks/app/use-adapters';

/** Advances jest's fake timers and renders the updates that follow. */
export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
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

  return {
    api,
    adapters,
    user: userEvent.setup(),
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
