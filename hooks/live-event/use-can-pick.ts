import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useServerTime } from '@/hooks/app/use-current-time';
import { MINUTE_MS } from '@/server/src/shared/durations';
import { arePicksOpen } from '@/server/src/shared/picks';
import type { Event } from '@/types/api.generated';
import { getSchedule, hasAttended } from '@/utils/events/event-state';

export function useCanPick(event: Event | undefined): boolean {
  const { searchStatus } = useOwnProfile();
  const now = useServerTime(MINUTE_MS);
  if (!event || searchStatus === 'found') return false;
  return hasAttended(event) && arePicksOpen(getSchedule(event), now);
}
