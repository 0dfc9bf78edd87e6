import { onlineManager, useMutation, useQueryClient } from '@tanstack/react-query';

import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useWriteQueue } from '@/hooks/app/use-write-queue';
import { getHostStateKey } from '@/hooks/hosting/host-state-query';
import { applyHostWrites, hostWrite, selectEventWrites } from '@/hooks/hosting/host-write';
import { SLOW_CONNECTION_THRESHOLD_MS } from '@/hooks/hosting/use-host-state';
import type { Attendance } from '@/server/src/shared/attendance';
import type { Attendee } from '@/types/api.generated';
import {
  findNextRound,
  type HostAction,
  type HostState,
  isPlanOutdated,
  requiresNewPlan,
} from '@/utils/hosting/host-state';

const POLL_INTERVAL_MS = 100;

export function useQueueHostAction(eventId: string) {
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();
  return (action: HostAction) => {
    // A fetch in flight would bring a plan that was made without this action.
    void queryClient.cancelQueries({ queryKey: getHostStateKey(eventId) });
    writeQueue.addWrite(hostWrite, { eventId, action });
  };
}

export function useSetAttendance(eventId: string) {
  const queueAction = useQueueHostAction(eventId);
  return (
    { userId, firstName }: Attendee,
    attendance: Attendance,
    options?: { confirmsCapacityIncrease: boolean },
  ) => queueAction({ type: 'setAttendance', userId, firstName, attendance, ...options });
}

async function waitUntil(predicate: () => boolean, timeoutMs: number): Promise<void> {
  for (let waitedMs = 0; waitedMs < timeoutMs && !predicate(); waitedMs += POLL_INTERVAL_MS)
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}

/**
 * Starts the round after shownState.round. After a change of attendance it first waits briefly for
 * the new plan, so that someone who was just checked in gets a table.
 */
export function useStartRound(shownState: HostState, onStarted?: () => void) {
  const eventId = shownState.event.id;
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();
  const queueAction = useQueueHostAction(eventId);
  const showToast = useShowToast();
  const isOffline = useIsOffline();

  function readState(): HostState {
    const cachedState = queryClient.getQueryData<HostState>(getHostStateKey(eventId));
    const writes = selectEventWrites(writeQueue.listWrites(hostWrite), eventId);
    return cachedState ? applyHostWrites(cachedState, writes) : shownState;
  }

  const { mutate, isPending } = useMutation({
    async mutationFn(roundNumber: number) {
      await waitUntil(
        () => !onlineManager.isOnline() || !isPlanOutdated(readState()),
        SLOW_CONNECTION_THRESHOLD_MS,
      );
      const state = readState();
      // Another phone or screen started the round during the wait.
      if (state.round.roundNumber >= roundNumber) return onStarted?.();
      const nextRound = findNextRound(state);
      if (!nextRound) return showToast('There are no new tables yet. Try again.', 'alert-circle');
      queueAction({ type: 'startRound', planId: state.plan.planId, ...nextRound });
      onStarted?.();
    },
  });
  return {
    canStart:
      findNextRound(shownState) !== undefined || (!isOffline && requiresNewPlan(shownState)),
    isStarting: isPending,
    startRound: () => mutate(shownState.round.roundNumber + 1),
  };
}
