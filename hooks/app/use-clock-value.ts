import { useEffect, useEffectEvent, useState } from 'react';

const POLL_INTERVAL_MS = 250;

/** Returns selectValue of the phone's time. The component re-renders only when that changes. */
export function useClockValue<Value extends string | number | boolean>(
  selectValue: (now: number) => Value,
): Value {
  const [renderTime, setRenderTime] = useState(Date.now);
  const value = selectValue(renderTime);

  const pollClock = useEffectEvent(() => {
    const now = Date.now();
    if (selectValue(now) !== value) setRenderTime(now);
  });

  useEffect(() => {
    const timer = setInterval(() => pollClock(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return value;
}
