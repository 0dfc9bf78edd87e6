import { useQuery, useQueryClient } from '@tanstack/react-query';

import { TRANSIENT_QUERY_OPTIONS } from '@/hooks/app/query-options';
import { useAdapters } from '@/hooks/app/use-adapters';
import type { PushPermission } from '@/services/notifications/PushGateway';

const PUSH_PERMISSION_KEY = ['push-permission'];

/** Rereads the permission when the app returns to the foreground, as it does from Settings. */
export function usePushPermission(): PushPermission | undefined {
  const { pushGateway } = useAdapters();
  return useQuery({
    queryKey: PUSH_PERMISSION_KEY,
    queryFn: () => pushGateway.getPermission(),
    refetchOnWindowFocus: 'always',
    ...TRANSIENT_QUERY_OPTIONS,
  }).data;
}

/** Shows the system prompt unless the user has decided. Call it after an RSVP, follow or message. */
export function useRequestPushPermission(): () => void {
  const { pushGateway } = useAdapters();
  const queryClient = useQueryClient();

  async function requestPermission() {
    await pushGateway.register();
    await queryClient.invalidateQueries({ queryKey: PUSH_PERMISSION_KEY });
  }
  return () => void requestPermission();
}

export function useOpenPushSettings(): () => void {
  const { openSystemSettings } = useAdapters();
  const queryClient = useQueryClient();

  async function openSettings() {
    await openSystemSettings();
    await queryClient.invalidateQueries({ queryKey: PUSH_PERMISSION_KEY });
  }
  return () => void openSettings();
}
