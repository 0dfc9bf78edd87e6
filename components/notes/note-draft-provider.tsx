import { type PropsWithChildren, useEffect, useState } from 'react';

import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useRecordCache } from '@/hooks/app/use-record-cache';
import { useSession } from '@/hooks/app/use-session';
import { cacheSavedNote } from '@/hooks/notes/use-note';
import { NoteDraftStoreContext } from '@/hooks/notes/use-note-draft';
import { SECOND_MS } from '@/server/src/shared/durations';
import { NoteDraftStore } from '@/services/notes/NoteDraftStore';

const RETRY_INTERVAL_MS = 30 * SECOND_MS;

/** Holds the session's note drafts, and sends them at launch, on reconnection and periodically. */
export function NoteDraftProvider({ children }: PropsWithChildren) {
  const { api, storage } = useSession();
  const recordCache = useRecordCache();
  const isOffline = useIsOffline();
  const [store] = useState(
    () =>
      new NoteDraftStore({
        api,
        storage,
        onSaved: (userId, note) => cacheSavedNote(recordCache, userId, note),
      }),
  );

  useEffect(() => {
    void store.loadDrafts().then(() => store.sendDrafts());
  }, [store]);

  useEffect(() => {
    if (isOffline) return;
    void store.sendDrafts();
    const timer = setInterval(() => void store.sendDrafts(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [store, isOffline]);

  return <NoteDraftStoreContext value={store}>{children}</NoteDraftStoreContext>;
}
