import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { createEventQueryKey } from '@/hooks/app/query-keys';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useClockValue } from '@/hooks/app/use-clock-value';
import { SECOND_MS } from '@/server/src/shared/durations';
import { getRoundPhase, type RoundPhase } from '@/server/src/shared/round-timer';
import type { Event, Round } from '@/types/api.generated';
import {
  type CheckInPhase,
  findRoundTimer,
  getCheckInPhase,
} from '@/utils/live-event/round-timing';

const FALLBACK_REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export type LiveEvent = {
  event: Event;
  round: Round;
  roundPhase: RoundPhase;
  checkInPhase: CheckInPhase;
};

/** Follows the server's clock, and re-renders only when a phase changes. */
export function useLiveEvent(event: Event, round: Round): LiveEvent {
  const schedule = {
    endsAt: Date.parse(event.endsAt),
    roundCount: round.roundCount,
    isCancelled: event.status === 'cancelled',
  };
  const roundPhase = useClockValue((now) => getRoundPhase(schedule, findRoundTimer(round), now));
  const checkInPhase = useClockValue((now) => getCheckInPhase(event, now));
  return { event, round, roundPhase, checkInPhase };
}

/** Refetches one resource of the event, or by default all, in case the stream dropped a message. */
export function useFallbackRefetch(eventId: string, resource?: string): void {
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const queryKey = createEventQueryKey(resource ? { eventId, resource } : { eventId });
    const timer = setInterval(
      () => void queryClient.invalidateQueries({ queryKey }),
      FALLBACK_REFETCH_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [queryClient, eventId, resource, isFocused]);
}

/** Keeps the display on while the screen is focused and a round can still start or run. */
export function useWakeLock({ roundPhase, checkInPhase }: LiveEvent): void {
  const { keepScreenAwake } = useAdapters();
  const isEnabled = useIsFocused() && checkInPhase === 'open' && roundPhase !== 'finished';

  useEffect(() => {
    if (isEnabled) return keepScreenAwake();
  }, [keepScreenAwake, isEnabled]);
}
