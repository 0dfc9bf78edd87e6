import { useClockValue } from '@/hooks/app/use-clock-value';
import { SECOND_MS } from '@/server/src/shared/durations';
import type { Round } from '@/types/api.generated';
import { getRemainingMs } from '@/utils/live-event/round-timing';

/** Returns milliseconds, rounded up to a second. It re-renders every second, so use it in a leaf. */
export function useRemainingTime(round: Round): number {
  return useClockValue((now) => Math.ceil(getRemainingMs(round, now) / SECOND_MS) * SECOND_MS);
}
