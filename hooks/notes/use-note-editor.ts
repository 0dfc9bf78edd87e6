import { useEffect, useState, useSyncExternalStore } from 'react';

import { useWriteQueue } from '@/hooks/app/use-write-queue';
import { getNoteLane, noteWrite, queueNoteChange } from '@/hooks/notes/note-write';
import type { WriteQueue } from '@/services/write-queue/WriteQueue';

function findQueuedNote(writeQueue: WriteQueue, userId: string) {
  return writeQueue.listWrites(noteWrite).find(({ payload }) => payload.userId === userId);
}

/** Returns the unsent change to the note about userId. */
export function useQueuedNote(userId: string) {
  const writeQueue = useWriteQueue();
  return useSyncExternalStore(writeQueue.subscribe, () => findQueuedNote(writeQueue, userId));
}

/**
 * Stores each change in the write queue, which sends it on unmount. savedText is undefined until
 * the saved note loads. userId must stay constant while the component is mounted.
 */
export function useNoteEditor(userId: string, savedText: string | undefined) {
  const writeQueue = useWriteQueue();
  const [lastChange, setLastChange] = useState(() => findQueuedNote(writeQueue, userId)?.payload);
  const { text, shouldAppend } = lastChange ?? {
    text: savedText ?? '',
    shouldAppend: savedText === undefined,
  };

  useEffect(() => writeQueue.pauseLane(getNoteLane(userId)), [writeQueue, userId]);

  function setText(nextText: string) {
    const change = { userId, text: nextText, shouldAppend };
    setLastChange(change);
    queueNoteChange(writeQueue, change);
  }

  return { text, setText };
}
