import { useMutation, useQueryClient } from '@tanstack/react-query';

import { OWN_PROFILE_KEY } from '@/hooks/account/use-own-profile';
import { cacheWriteResult } from '@/hooks/app/query-cache';
import { usePendingChanges } from '@/hooks/app/use-pending-changes';
import { useApi } from '@/hooks/app/use-session';
import { useWriteQueue } from '@/hooks/app/use-write-queue';
import { invalidateEvents } from '@/hooks/events/event-cache';
import { discardQueuedPicks } from '@/hooks/picks/pick-write';
import { PICKS_KEY } from '@/hooks/picks/use-picks';
import { PRIVACY_KEY } from '@/hooks/privacy/use-privacy';
import type { SearchStatus } from '@/server/src/shared/search-status';
import type { OwnProfile, SearchStatusInput } from '@/types/api.generated';

const SEARCH_STATUS_MUTATION_KEY = ['search-status'];

export function useSetSearchStatus() {
  const api = useApi();
  const queryClient = useQueryClient();
  const writeQueue = useWriteQueue();
  return useMutation({
    mutationKey: SEARCH_STATUS_MUTATION_KEY,
    mutationFn: (body: SearchStatusInput) => api.put('/me/search-status', { body }),
    async onSuccess({ searchStatus }, { cancelledRsvpEventIds }) {
      if (searchStatus === 'found') discardQueuedPicks(writeQueue);
      await cacheWriteResult<OwnProfile>(
        queryClient,
        OWN_PROFILE_KEY,
        (profile) => profile && { ...profile, searchStatus, isAutoPaused: false },
      );
      // The server derives autoPauseAt, isPaused and the pending picks from the status.
      for (const queryKey of [OWN_PROFILE_KEY, PRIVACY_KEY, PICKS_KEY])
        void queryClient.invalidateQueries({ queryKey });
      if (cancelledRsvpEventIds?.length) invalidateEvents(queryClient);
    },
  });
}

/** The status that was sent and is not confirmed yet. */
export function usePendingSearchStatus(): SearchStatus | undefined {
  return usePendingChanges<SearchStatusInput>(SEARCH_STATUS_MUTATION_KEY).at(-1)?.searchStatus;
}
