import { useMutation } from '@tanstack/react-query';

import { useApi, useSession } from '@/hooks/app/use-session';

export function useRequestSignInCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/code', { body: { email } }),
  });
}

export function useVerifySignInCode() {
  const { api, startSession } = useSession();
  return useMutation({
    async mutationFn(credentials: { email: string; code: string }) {
      const { token, userId } = await api.post('/auth/verify', { body: credentials });
      await startSession({ token, userId });
    },
  });
}
