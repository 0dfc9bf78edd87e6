import { useSession } from '@/hooks/app/use-session';

export function useSignOut(): () => void {
  const { createBackgroundApi, endSession } = useSession();
  return () => {
    // Signing out works offline too. A session that the server did not revoke expires unused.
    createBackgroundApi()
      .delete('/auth/session')
      .catch(() => undefined);
    void endSession('signedOut');
  };
}
