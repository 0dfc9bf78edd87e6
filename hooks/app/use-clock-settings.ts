import { createContext, use } from 'react';

import type { ClockSettings } from '@/utils/time/format-time';

export const ClockSettingsContext = createContext<ClockSettings>({
  timeZone: 'UTC',
  uses24HourClock: false,
});

export function useClockSettings(): ClockSettings {
  return use(ClockSettingsContext);
}
