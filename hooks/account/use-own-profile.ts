import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { ACCOUNT_KEY } from '@/hooks/account/use-account';
import { useApi } from '@/hooks/app/use-session';
import type { Account, OwnProfile, ProfileInput } from '@/types/api.generated';

export const OWN_PROFILE_KEY = ['me', 'profile'];

export function useOwnProfileQuery({ enabled = true, refetchOnMount = true } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: OWN_PROFILE_KEY,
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
      queryClient.setQueryData(OWN_PROFILE_KEY, savedProfile);
      queryClient.setQueryData<Account>(
        ACCOUNT_KEY,
        (account) => account && { ...account, hasProfile: true },
      );
      // Rankings, distances and counts all depend on the profile.
      void queryClient.invalidateQueries();
    },
  });
}
