import { useQuery } from '@tanstack/react-query';

import { useClockValue } from '@/hooks/app/use-clock-value';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useApi } from '@/hooks/app/use-session';
import { useQueuedWrites } from '@/hooks/app/use-write-queue';
import { createHostStateOptions } from '@/hooks/hosting/host-state-query';
import {
  applyHostWrites,
  type HostWrite,
  hostWrite,
  selectEventWrites,
} from '@/hooks/hosting/host-write';
import { SECOND_MS } from '@/server/src/shared/durations';
import { addDisplayNames } from '@/utils/hosting/attendee-list';
import type { NamedHostState } from '@/utils/hosting/host-state';

export const SLOW_CONNECTION_THRESHOLD_MS = 3 * SECOND_MS;

type ConnectionStatus = 'online' | 'slow' | 'offline';

export function useHostWrites(eventId: string): HostWrite[] {
  return selectEventWrites(useQueuedWrites(hostWrite), eventId);
}

/** The last state that the server sent, with every queued action applied. */
export function useHostStateQuery(eventId: string) {
  const api = useApi();
  const writes = useHostWrites(eventId);
  return useQuery({
    ...createHostStateOptions(api, eventId),
    // A plan that the server made before it had a queued round could repeat that round's pairs.
    enabled: writes.length === 0,
    select(serverState): NamedHostState {
      const state = applyHostWrites(serverState, writes);
      return { ...state, attendees: addDisplayNames(state.attendees) };
    },
  });
}

/** 'slow' means that an action has been queued for SLOW_CONNECTION_THRESHOLD_MS while online. */
export function useConnectionStatus(eventId: string): ConnectionStatus {
  const isOffline = useIsOffline();
  const [oldestWrite] = useHostWrites(eventId);
  const queuedAt = oldestWrite ? Date.parse(oldestWrite.occurredAt) : Infinity;
  const isSlow = useClockValue((now) => now - queuedAt >= SLOW_CONNECTION_THRESHOLD_MS);
  if (isOffline) return 'offline';
  return isSlow ? 'slow' : 'online';
}
