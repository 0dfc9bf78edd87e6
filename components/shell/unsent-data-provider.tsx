import { useIsRestoring } from '@tanstack/react-query';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { useRecordCache } from '@/hooks/app/use-record-cache';
import { type SessionScope, useSession } from '@/hooks/app/use-session';
import { WriteQueueContext } from '@/hooks/app/use-write-queue';
import { migrateNoteDrafts } from '@/hooks/notes/note-write';
import { WRITE_KINDS } from '@/hooks/shell/write-kinds';
import { WriteQueue } from '@/services/write-queue/WriteQueue';

async function loadUnsentData({ storage, draftStore }: SessionScope, writeQueue: WriteQueue) {
  await writeQueue.loadWrites();
  await Promise.all([draftStore.loadDrafts(), migrateNoteDrafts(storage, writeQueue)]);
}

/** Loads the user's drafts and write queue before any screen renders, and runs the queue. */
export function UnsentDataProvider({ children }: PropsWithChildren) {
  const scope = useSession();
  const recordCache = useRecordCache();
  const isRestoringCache = useIsRestoring();
  const [isLoaded, setIsLoaded] = useState(false);
  const [writeQueue] = useState(
    () =>
      new WriteQueue({
        kinds: WRITE_KINDS,
        storage: scope.storage,
        recordCache,
        createApi: scope.createBackgroundApi,
        getTime: () => scope.serverClock.getTime(),
      }),
  );

  useEffect(() => {
    void loadUnsentData(scope, writeQueue).finally(() => setIsLoaded(true));
  }, [scope, writeQueue]);

  useEffect(() => {
    // An accepted write updates the cache and stores it, so the cache must be restored first.
    if (isLoaded && !isRestoringCache) return writeQueue.startSending();
  }, [writeQueue, isLoaded, isRestoringCache]);

  return isLoaded && <WriteQueueContext value={writeQueue}>{children}</WriteQueueContext>;
}
