import { useSyncExternalStore } from 'react';

import { useSession } from '@/hooks/app/use-session';

const POLL_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Returns selectValue of the server's time. The component re-renders only when that changes. */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (now: number) => Value,
): Value {
  const { serverClock } = useSession();
  return useSyncExternalStore(subscribeToTicks, () => selectValue(serverClock.getTime()));
}
