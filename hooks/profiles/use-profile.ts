import { useQuery } from '@tanstack/react-query';

import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useApi } from '@/hooks/app/use-session';
import { removeCachedProfile } from '@/hooks/profiles/profile-cache';
import { isResourceUnavailable } from '@/services/api/ApiErrors';
import { applyProfileChange, type QueryRecords } from '@/services/api/RecordCache';
import type { Profile } from '@/types/api.generated';

export const PROFILE_DETAIL_KEY = [...queryKeyPrefixes.profiles, 'detail'];

export const profileDetailRecords: QueryRecords<Profile> = {
  queryKey: PROFILE_DETAIL_KEY,
  listProfiles: (profile) => [profile],
  updateProfile: applyProfileChange,
};

/** Starts from the copy in any cached list, so the profile opens at once and offline. */
export function useProfileQuery(userId: string) {
  const api = useApi();
  const recordCache = useRecordCache();

  return useQuery({
    queryKey: [...PROFILE_DETAIL_KEY, userId],
    queryFn: () =>
      api.get('/profiles/{userId}', { path: { userId } }).catch((error: unknown) => {
        if (isResourceUnavailable(error)) removeCachedProfile(recordCache, userId);
        throw error;
      }),
    initialData: () => recordCache.findProfile(userId)?.record,
    initialDataUpdatedAt: () => recordCache.findProfile(userId)?.updatedAt,
    refetchOnMount: 'always',
  });
}
