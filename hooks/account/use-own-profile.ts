import { type QueryClient, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { ACCOUNT_KEY } from '@/hooks/account/use-account';
import { useApi } from '@/hooks/app/use-session';
import type { Account, OwnProfile, ProfileChanges, ProfileInput } from '@/types/api.generated';

export const OWN_PROFILE_KEY = ['me', 'profile'];

type OwnProfileQueryOptions = { enabled?: boolean; refetchOnMount?: boolean | 'always' };

export function useOwnProfileQuery({
  enabled = true,
  refetchOnMount = true,
}: OwnProfileQueryOptions = {}) {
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

function cacheSavedProfile(queryClient: QueryClient, savedProfile: OwnProfile): void {
  queryClient.setQueryData(OWN_PROFILE_KEY, savedProfile);
  queryClient.setQueryData<Account>(
    ACCOUNT_KEY,
    (account) => account && { ...account, hasProfile: true },
  );
  // Rankings, distances and counts all depend on the profile.
  void queryClient.invalidateQueries();
}

export function useCreateProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn(profile: ProfileInput) {
      const savedProfile = await api.put('/me/profile', { body: profile });
      // That request ignores showOnMap if an earlier attempt, or another phone, created the profile.
      await api.put('/me/privacy', { body: { showOnMap: profile.showOnMap } });
      return savedProfile;
    },
    onSuccess: (savedProfile) => cacheSavedProfile(queryClient, savedProfile),
  });
}

export function useUpdateProfile() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: OWN_PROFILE_KEY,
    mutationFn: (changes: ProfileChanges) => api.patch('/me/profile', { body: changes }),
    onSuccess: (savedProfile) => cacheSavedProfile(queryClient, savedProfile),
    // The changes may have been refused because of a value that another phone saved.
    onError: () => void queryClient.invalidateQueries({ queryKey: OWN_PROFILE_KEY }),
  });
}
