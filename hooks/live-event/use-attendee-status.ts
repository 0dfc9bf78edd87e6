import { useClockValue } from '@/hooks/app/use-clock-value';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import {
  type AttendeeStatus,
  getAttendeeStatus,
  isRoundOutdated,
} from '@/utils/live-event/attendee-status';

export function useAttendeeStatus(liveEvent: LiveEvent): AttendeeStatus {
  const isOffline = useIsOffline();
  const isOutdated = useClockValue((now) => isRoundOutdated(liveEvent.round, now, isOffline));
  return getAttendeeStatus({ ...liveEvent, isOutdated });
}
