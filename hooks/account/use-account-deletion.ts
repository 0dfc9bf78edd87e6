import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccountQuery } from '@/hooks/account/use-account';
import { useSession } from '@/hooks/app/use-session';
import { isOutcomeUnknown, isUnauthorized } from '@/services/api/ApiErrors';
import type { UserStorage } from '@/services/storage/UserStorage';

const DELETION_REQUEST_KEY = 'deletion-request';

/** True while a deletion has been sent and its outcome is unknown, even across a restart. */
export async function isDeletionRequested(storage: UserStorage): Promise<boolean> {
  return (await storage.getJson(DELETION_REQUEST_KEY)) === true;
}

export function useDeleteAccount() {
  const { api, storage, endSession } = useSession();
  return useMutation({
    async mutationFn() {
      // A session that had already expired ends here, before its 401 could count as the deletion.
      await api.get('/me');
      await storage.setJson(DELETION_REQUEST_KEY, true);
      await api.delete('/me');
      await endSession('deleted');
    },
    async onError(error) {
      if (!isOutcomeUnknown(error) && !isUnauthorized(error))
        await storage.removeItem(DELETION_REQUEST_KEY);
    },
  });
}

/** Forgets a deletion request from before this launch once the account proves to exist. */
export function useDeletionRequestCleanup(): void {
  const { storage } = useSession();
  const { isSuccess, isFetchedAfterMount } = useAccountQuery();
  useEffect(() => {
    if (isSuccess && isFetchedAfterMount) void storage.removeItem(DELETION_REQUEST_KEY);
  }, [storage, isSuccess, isFetchedAfterMount]);
}
