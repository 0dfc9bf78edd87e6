import { useAccount, useIsHost } from '@/hooks/account/use-account';
import { flattenPages } from '@/hooks/app/query-options';
import { useServerTime } from '@/hooks/app/use-current-time';
import { useOwnEventsQuery } from '@/hooks/events/use-own-events';
import { SECOND_MS } from '@/server/src/shared/durations';
import type { Event } from '@/types/api.generated';
import { getCheckInPhase } from '@/utils/live-event/round-timing';

const CLOCK_INTERVAL_MS = 10 * SECOND_MS;

/** Returns the event that the user hosts or attends now, from the opening of check-in to endsAt. */
export function useOwnLiveEvent(): Event | undefined {
  const account = useAccount();
  const isHost = useIsHost();
  const now = useServerTime(CLOCK_INTERVAL_MS);
  const openEvents = flattenPages(useOwnEventsQuery().data).filter(
    (event) => getCheckInPhase(event, now) === 'open',
  );

  return (
    openEvents.find(({ hostId }) => isHost && hostId === account.id) ??
    openEvents.find(({ rsvp }) => rsvp?.state === 'checkedIn') ??
    openEvents.find(({ rsvp }) => rsvp?.state === 'confirmed' || rsvp?.doorRequestedAt)
  );
}
