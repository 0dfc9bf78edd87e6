import { useEffect } from 'react';

import { useAdapters } from '@/hooks/app/use-adapters';
import { useSession } from '@/hooks/app/use-session';
import { clearStoredQueries } from '@/services/storage/QueryPersistence';

/**
 * Removes the last user's alerts, files and cached responses. It runs whenever no user is signed in,
 * which also covers a sign-out that a crash interrupted.
 */
export function useSignedOutCleanup(): void {
  const { pushGateway, deleteSharedFiles, deletePickedPhotos } = useAdapters();
  const { session } = useSession();
  useEffect(() => {
    if (session) return;
    void pushGateway.clearUserState();
    void clearStoredQueries();
    void deleteSharedFiles();
    void deletePickedPhotos();
  }, [pushGateway, deleteSharedFiles, deletePickedPhotos, session]);
}
