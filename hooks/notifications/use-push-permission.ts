import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/app/use-adapters';
import { queryKeys } from '@/hooks/query-keys';
import { TRANSIENT_QUERY_OPTIONS } from '@/hooks/query-options';
import type { PushPermission } from '@/services/notifications/PushGateway';

/** Rereads the permission when the app returns to the foreground, as it does from Settings. */
export function usePushPermission(): PushPermission | undefined {
  const { pushGateway } = useAdapters();
  return useQuery({
    queryKey: queryKeys.pushPermission,
    queryFn: () => pushGateway.getPermission(),
    refetchOnWindowFocus: 'always',
    ...TRANSIENT_QUERY_OPTIONS,
  }).data;
}

/** Shows the system prompt unless the user has decided. Call it after an RSVP or a follow. */
export function useRequestPushPermission(): () => void {
  const { pushGateway } = useAdapters();
  const queryClient = useQueryClient();

  async function requestPermission() {
    await pushGateway.register();
    await queryClient.invalidateQueries({ queryKey: queryKeys.pushPermission });
  }
  return () => void requestPermission();
}

export function useOpenPushSettings(): () => void {
  const { openSystemSettings } = useAdapters();
  const queryClient = useQueryClient();

  async function openSettings() {
    await openSystemSettings();
    await queryClient.invalidateQueries({ queryKey: queryKeys.pushPermission });
  }
  return () => void openSettings();
}
