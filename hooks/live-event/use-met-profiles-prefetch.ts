import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { flattenPages } from '@/hooks/app/query-options';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useServerTime } from '@/hooks/app/use-current-time';
import { useApi } from '@/hooks/app/use-session';
import { useOwnEventsQuery } from '@/hooks/events/use-own-events';
import { createMetProfilesQueryOptions } from '@/hooks/live-event/use-met-profiles';
import { createPicksQueryOptions } from '@/hooks/picks/use-picks';
import { MINUTE_MS } from '@/server/src/shared/durations';
import { arePicksOpen } from '@/server/src/shared/picks';
import { getSchedule, hasAttended, isEventEndedOrCancelled } from '@/utils/events/event-state';

/** Loads People I met for the user's latest event once it opens, so that it also opens offline. */
export function useMetProfilesPrefetch(): void {
  const api = useApi();
  const queryClient = useQueryClient();
  const isOffline = useIsOffline();
  const now = useServerTime(MINUTE_MS);
  const eventId = flattenPages(useOwnEventsQuery().data).find(
    (event) =>
      hasAttended(event) &&
      (event.areRoundsFinished || isEventEndedOrCancelled(event)) &&
      arePicksOpen(getSchedule(event), now),
  )?.id;

  useEffect(() => {
    if (!eventId || isOffline) return;
    void queryClient.prefetchQuery({ ...createPicksQueryOptions(api, eventId), staleTime: 0 });
    void queryClient.prefetchInfiniteQuery({
      ...createMetProfilesQueryOptions(api, eventId),
      staleTime: 0,
    });
  }, [api, queryClient, eventId, isOffline]);
}
