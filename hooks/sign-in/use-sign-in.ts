import { useMutation } from '@tanstack/react-query';

import { useApi, useSession } from '@/hooks/app/use-session';
import { SIGN_IN_ERROR_CODES } from '@/server/src/shared/sign-in';
import { ApiError } from '@/services/api/ApiErrors';

export function isSignInError(error: unknown, name: keyof typeof SIGN_IN_ERROR_CODES): boolean {
  return error instanceof ApiError && error.code === SIGN_IN_ERROR_CODES[name];
}

export function isCodeRefusal(error: unknown): boolean {
  return error instanceof ApiError && 'code' in error.fieldErrors;
}

/** Whether the server refuses codes for the address, which can then sign in only with a link. */
export function isLockedError(error: unknown): boolean {
  return isSignInError(error, 'incorrectCodeLimit') || isSignInError(error, 'unusedCodeLimit');
}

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

export function useRequestSignInLink() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/link', { body: { email } }),
  });
}

export function useVerifySignInLink() {
  const { api, startSession } = useSession();
  return useMutation({
    async mutationFn(link: { email: string; token: string }) {
      const { token, userId } = await api.post('/auth/link/verify', { body: link });
      await startSession({ token, userId });
    },
  });
}
