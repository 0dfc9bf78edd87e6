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
    if (isLoaded) return writeQueue.startSending();
  }, [writeQueue, isLoaded]);

  return isLoaded && <WriteQueueContext value={writeQueue}>{children}</WriteQueueContext>;
}
