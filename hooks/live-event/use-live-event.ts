import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createEventQueryKey } from '@/hooks/app/query-keys';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useClockValue } from '@/hooks/app/use-clock-value';
import type { ReceivedRound } from '@/hooks/live-event/use-round';
import { SECOND_MS } from '@/server/src/shared/durations';
import type { Event } from '@/types/api.generated';
import {
  type CheckInPhase,
  getCheckInPhase,
  getRoundPhase,
  getServerTime,
  type RoundPhase,
} from '@/utils/live-event/round-timing';

const FALLBACK_REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export type LiveEvent = {
  event: Event;
  round: ReceivedRound;
  roundPhase: RoundPhase;
  checkInPhase: CheckInPhase;
};

/** Follows the server's clock, and re-renders only when a phase changes. */
export function useLiveEvent(event: Event, round: ReceivedRound): LiveEvent {
  const roundPhase = useClockValue((now) => getRoundPhase(event, round, now));
  const checkInPhase = useClockValue((now) => getCheckInPhase(event, getServerTime(round, now)));
  return { event, round, roundPhase, checkInPhase };
}

/** Refetches the event, its round and its attendees, in case the stream has dropped a message. */
export function useFallbackRefetch(eventId: string): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const timer = setInterval(
      () => void queryClient.invalidateQueries({ queryKey: createEventQueryKey({ eventId }) }),
      FALLBACK_REFETCH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [queryClient, eventId, isFocused]);
}

/** Keeps the display on while the screen is focused and a round can still start or run. */
export function useWakeLock({ roundPhase, checkInPhase }: LiveEvent): void {
  const { keepScreenAwake } = useAdapters();
  const isEnabled = useIsFocused() && checkInPhase === 'open' && roundPhase !== 'finished';

  useEffect(() => {
    if (isEnabled) return keepScreenAwake();
  }, [keepScreenAwake, isEnabled]);
}
