import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { MINUTE_MS } from '@/server/src/shared/durations';
import { toCalendarDate } from '@/utils/calendar-date';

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

/** Returns the phone's date as YYYY-MM-DD. */
export function useToday(): string {
  return toCalendarDate(new Date(useCurrentTime(MINUTE_MS)));
}
