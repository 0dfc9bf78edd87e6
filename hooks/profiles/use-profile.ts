import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import { findCachedProfile, removeCachedProfile } from '@/hooks/profiles/profile-cache';
import { queryKeys } from '@/hooks/query-keys';
import { isResourceUnavailable } from '@/services/api/ApiErrors';

/** Starts from the copy in any cached list, so the profile opens at once and offline. */
export function useProfileQuery(userId: string) {
  const api = useApi();
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: queryKeys.profile(userId),
    queryFn: () =>
      api.get('/profiles/{userId}', { path: { userId } }).catch((error: unknown) => {
        if (isResourceUnavailable(error)) removeCachedProfile(queryClient, userId);
        throw error;
      }),
    initialData: () => findCachedProfile(queryClient, userId)?.record,
    initialDataUpdatedAt: () => findCachedProfile(queryClient, userId)?.updatedAt,
    refetchOnMount: 'always',
  });
}
