import { useEffect, useRef } from 'react';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useClockValue } from '@/hooks/app/use-clock-value';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import { isRoundEnding } from '@/utils/live-event/round-timing';

/** Plays a warning near the end of a round, and an impact when a round starts or the last ends. */
export function useRoundHaptics({ round, roundPhase }: LiveEvent): void {
  const { playHaptic } = useAdapters();
  const isEnding = useClockValue((now) => isRoundEnding(round, now));
  const activeRoundNumber = roundPhase === 'finished' ? null : round.roundNumber;
  const previousRoundNumberRef = useRef(activeRoundNumber);
  useAnnouncement(isEnding ? 'This round is almost over' : undefined);

  useEffect(() => {
    if (isEnding) playHaptic('warning');
  }, [playHaptic, isEnding]);

  useEffect(() => {
    if (activeRoundNumber !== previousRoundNumberRef.current) playHaptic('heavyImpact');
    previousRoundNumberRef.current = activeRoundNumber;
  }, [playHaptic, activeRoundNumber]);
}
