import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import { queryKeys } from '@/hooks/query-keys';
import type { Account, OwnProfile, ProfileInput } from '@/services/api/generated/ApiSchema';

export function useOwnProfileQuery({ enabled = true, refetchOnMount = true } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.ownProfile,
    queryFn: () => api.get('/me/profile'),
    enabled,
    refetchOnMount,
    meta: { persistence: 'required' },
  });
}

/** RootNavigator shows no screen past onboarding before the profile has loaded. */
export function useOwnProfile(): OwnProfile {
  const { data } = useOwnProfileQuery({ refetchOnMount: false });
  if (!data) throw new Error('useOwnProfile was called before the profile loaded');
  return data;
}

export function useSaveProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (profile: ProfileInput) => api.put('/me/profile', { body: profile }),
    onSuccess(savedProfile) {
      queryClient.setQueryData(queryKeys.ownProfile, savedProfile);
      queryClient.setQueryData<Account>(
        queryKeys.account,
        (account) => account && { ...account, hasProfile: true },
      );
      // Rankings, distances and counts all depend on the profile.
      void queryClient.invalidateQueries();
    },
  });
}
