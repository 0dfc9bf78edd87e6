import { createContext, use, useEffect, useState, useSyncExternalStore } from 'react';

import type { NoteDraft, NoteDraftStore } from '@/services/notes/NoteDraftStore';

export const NoteDraftStoreContext = createContext<NoteDraftStore | null>(null);

function useNoteDraftStore(): NoteDraftStore {
  const store = use(NoteDraftStoreContext);
  if (!store) throw new Error('useNoteDraftStore requires a NoteDraftProvider');
  return store;
}

export function useNoteDraft(userId: string): NoteDraft | undefined {
  const store = useNoteDraftStore();
  return useSyncExternalStore(store.subscribe, () => store.getDraft(userId));
}

/** Signing out deletes the drafts. */
export function useHasNoteDrafts(): boolean {
  const store = useNoteDraftStore();
  return useSyncExternalStore(store.subscribe, () => store.hasDrafts());
}

/**
 * Persists each change as a draft, which is sent on unmount. savedText is undefined until the
 * saved note loads. userId must stay constant while the component is mounted.
 */
export function useNoteEditor(userId: string, savedText: string | undefined) {
  const store = useNoteDraftStore();
  const [editedDraft, setEditedDraft] = useState(() => store.getDraft(userId));
  const draft = editedDraft ?? { text: savedText ?? '', shouldAppend: savedText === undefined };

  useEffect(() => store.lockDraft(userId), [store, userId]);

  function setText(text: string) {
    const nextDraft = { ...draft, text };
    setEditedDraft(nextDraft);
    store.setDraft(userId, nextDraft);
  }

  return { text: draft.text, setText };
}
