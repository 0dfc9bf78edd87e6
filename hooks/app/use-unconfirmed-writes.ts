import { useSyncExternalStore } from 'react';

import { useSession } from '@/hooks/app/use-session';

/** True from the moment a write's response is lost until its outcome is known. */
export function useHasUnconfirmedWrites(): boolean {
  const { unconfirmedWrites } = useSession();
  return useSyncExternalStore(unconfirmedWrites.subscribe, () => unconfirmedWrites.hasWrites());
}
