import { createContext, use, useSyncExternalStore } from 'react';

import type { QueuedWrite, WriteKind } from '@/services/write-queue/WriteKind';
import type { WriteQueue } from '@/services/write-queue/WriteQueue';

export const WriteQueueContext = createContext<WriteQueue | null>(null);

export function useWriteQueue(): WriteQueue {
  const writeQueue = use(WriteQueueContext);
  if (!writeQueue) throw new Error('useWriteQueue requires an UnsentDataProvider');
  return writeQueue;
}

/** Lists the unsent writes of kind, oldest first, for a screen to apply over the server's data. */
export function useQueuedWrites<Payload>(kind: WriteKind<Payload>): QueuedWrite<Payload>[] {
  const writeQueue = useWriteQueue();
  return useSyncExternalStore(writeQueue.subscribe, () => writeQueue.listWrites(kind));
}

export function useHasQueuedWrites(): boolean {
  const writeQueue = useWriteQueue();
  return useSyncExternalStore(writeQueue.subscribe, () => writeQueue.hasWrites());
}
