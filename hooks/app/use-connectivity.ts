import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useApi } from '@/hooks/app/use-session';
import { SECOND_MS } from '@/server/src/shared/durations';
import type { ApiClient } from '@/services/api/ApiTypes';

const RECONNECTION_PROBE_INTERVAL_MS = 5 * SECOND_MS;

/** True after a request got no response or the phone lost its network, until the API responds. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}

/** The API client reports the outcome to onlineManager, which refetches on reconnection. */
async function probeConnection(api: ApiClient): Promise<void> {
  await api.get('/health').catch(() => undefined);
}

/** Feeds the phone's network and foreground state to TanStack Query. Mount it once. */
export function useConnectivityMonitor(): void {
  const api = useApi();
  const isOffline = useIsOffline();

  useEffect(() => {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) void probeConnection(api);
      else onlineManager.setOnline(false);
    });
    return () => subscription.remove();
  }, [api]);

  useEffect(() => {
    if (!isOffline) return;
    const timer = setInterval(() => void probeConnection(api), RECONNECTION_PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [api, isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
