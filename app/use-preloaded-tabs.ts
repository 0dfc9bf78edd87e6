import { startTransition, useEffect, useState } from 'react';

import type { TabParams } from '@/app/route-params';
import { useAdapters } from '@/hooks/app/use-adapters';

/** Map is left out, because a native map holds memory and downloads tiles while it is mounted. */
const PRELOAD_ORDER: (keyof TabParams)[] = ['Discover', 'Connections', 'Events', 'Me'];

/** Lists the tabs to mount before their first use. Each idle period adds one. */
export function usePreloadedTabs(): (keyof TabParams)[] {
  const { scheduleIdleTask } = useAdapters();
  const [tabCount, setTabCount] = useState(0);
  useEffect(() => {
    if (tabCount === PRELOAD_ORDER.length) return;
    // A touch interrupts the render of a transition.
    return scheduleIdleTask(() => startTransition(() => setTabCount(tabCount + 1)));
  }, [scheduleIdleTask, tabCount]);
  return PRELOAD_ORDER.slice(0, tabCount);
}
