import { queryOptions, useQuery } from '@tanstack/react-query';

import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import { useApi } from '@/hooks/app/use-session';
import { SECOND_MS } from '@/server/src/shared/durations';
import type { ApiClient } from '@/services/api/ApiTypes';
import { applyProfileChange, type QueryRecords } from '@/services/api/RecordCache';
import type { OwnPicks } from '@/types/api.generated';

export const PICKS_KEY = [...queryKeyPrefixes.profiles, 'picks'];
const FINISH_POLL_INTERVAL_MS = 2 * SECOND_MS;

export const pickRecords: QueryRecords<OwnPicks> = {
  queryKey: PICKS_KEY,
  listProfiles: ({ matches }) => matches,
  updateProfile: (picks, change) => ({
    ...picks,
    matches: picks.matches.flatMap((profile) => applyProfileChange(profile, change) ?? []),
  }),
};

export function createPicksQueryOptions(api: ApiClient, eventId: string) {
  return queryOptions({
    queryKey: [...PICKS_KEY, eventId],
    queryFn: () => api.get('/events/{id}/picks', { path: { id: eventId } }),
  });
}

type PicksQueryOptions = {
  /** If false, the query only reads the cache. */
  enabled: boolean;
  /** By the phone's estimate of the time. The query then polls until the server agrees. */
  areRoundsFinished?: boolean;
};

export function usePicksQuery(eventId: string, { enabled, areRoundsFinished }: PicksQueryOptions) {
  return useQuery({
    ...createPicksQueryOptions(useApi(), eventId),
    enabled,
    refetchInterval: ({ state }) =>
      areRoundsFinished && !state.error && !state.data?.areRoundsFinished
        ? FINISH_POLL_INTERVAL_MS
        : false,
  });
}
