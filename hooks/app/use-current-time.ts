import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';

import { useSession } from '@/hooks/app/use-session';
import { MINUTE_MS } from '@/server/src/shared/durations';
import { toCalendarDate } from '@/utils/time/calendar-date';

/** Returns the phone's time, updated every intervalMs and when the app returns to the foreground. */
export function useCurrentTime(intervalMs: number): number {
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setCurrentTime(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, [intervalMs]);

  return currentTime;
}

/** Like useCurrentTime, by the server's clock, which decides the status of an event. */
export function useServerTime(intervalMs: number): number {
  const { serverClock } = useSession();
  const offsetMs = useSyncExternalStore(serverClock.subscribe, () => serverClock.getOffsetMs());
  return useCurrentTime(intervalMs) + offsetMs;
}

/** Returns the phone's date as YYYY-MM-DD. */
export function useToday(): string {
  return toCalendarDate(new Date(useCurrentTime(MINUTE_MS)));
}
