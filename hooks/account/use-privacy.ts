import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import { queryKeys } from '@/hooks/query-keys';
import type { PrivacyInput } from '@/services/api/generated/ApiSchema';

export function usePrivacyQuery() {
  const api = useApi();
  return useQuery({ queryKey: queryKeys.privacy, queryFn: () => api.get('/me/privacy') });
}

export function useUpdatePrivacy() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes: PrivacyInput) => api.put('/me/privacy', { body: changes }),
    onSuccess: (privacy) => queryClient.setQueryData(queryKeys.privacy, privacy),
  });
}
