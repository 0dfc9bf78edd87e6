import { useEffect } from 'react';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useSession } from '@/hooks/app/use-session';

/**
 * Removes what the last user left outside the app's storage. It runs whenever no user is signed in,
 * which also covers a sign-out that a crash interrupted.
 */
export function useSignedOutCleanup(): void {
  const { pushGateway, deleteSharedFiles, deletePickedPhotos } = useAdapters();
  const { session } = useSession();
  useEffect(() => {
    if (session) return;
    void pushGateway.clearUserState();
    void deleteSharedFiles();
    void deletePickedPhotos();
  }, [pushGateway, deleteSharedFiles, deletePickedPhotos, session]);
}
