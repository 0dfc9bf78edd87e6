import { useQuery } from '@tanstack/react-query';

import { useSession } from '@/hooks/app/use-session';
import type { Account } from '@/types/api.generated';

export const ACCOUNT_KEY = ['me', 'account'];

export function useAccountQuery({ refetchOnMount = true } = {}) {
  const { api, session } = useSession();
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: () => api.get('/me'),
    enabled: session !== null,
    refetchOnMount,
    meta: { persistence: 'required' },
  });
}

/** RootNavigator shows no signed-in screen before the account has loaded. */
export function useAccount(): Account {
  const { data } = useAccountQuery({ refetchOnMount: false });
  if (!data) throw new Error('useAccount was called before the account loaded');
  return data;
}

export function useIsHost(): boolean {
  return useAccount().roles.includes('host');
}
