import { focusManager, onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAdapters } from '@/hooks/app/use-adapters';
import { SECOND_MS } from '@/server/src/shared/durations';
import { createApiClient } from '@/services/api/ApiClient';
import type { Adapters } from '@/services/device/Adapters';

const RECONNECTION_PROBE_INTERVAL_MS = 5 * SECOND_MS;

/** True after a request got no response or the phone lost its network, until the API responds. */
export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}

/** The API client reports the outcome to onlineManager, which refetches on reconnection. */
async function probeConnection({ apiUrl, httpAdapter }: Adapters): Promise<void> {
  const api = createApiClient({
    apiUrl,
    httpAdapter,
    onReachabilityChange: (isReachable) => onlineManager.setOnline(isReachable),
  });
  await api.get('/health').catch(() => undefined);
}

/**
 * Feeds the phone's network and foreground state to TanStack Query. It must outlive each session:
 * on iOS, expo-network never emits again once its last listener has been removed.
 */
export function useConnectivityMonitor(): void {
  const adapters = useAdapters();
  const isOffline = useIsOffline();

  useEffect(() => {
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected) void probeConnection(adapters);
      else onlineManager.setOnline(false);
    });
    return () => subscription.remove();
  }, [adapters]);

  useEffect(() => {
    if (!isOffline) return;
    const timer = setInterval(() => void probeConnection(adapters), RECONNECTION_PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [adapters, isOffline]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      // A request that the system suspended times out on resumption, even with a working network.
      if (state === 'active') void probeConnection(adapters);
    });
    return () => subscription.remove();
  }, [adapters]);
}
