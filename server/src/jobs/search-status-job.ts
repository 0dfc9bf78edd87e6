import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { AppContext } from '../features/app-context';
import { processExpiredProfileBatch } from '../features/search-status/move-in-expiry';

export async function expireMoveInWindows(
  context: AppContext,
  signal?: AbortSignal,
): Promise<void> {
  while (!signal?.aborted) {
    const profileCount = context.transactions.run(() => processExpiredProfileBatch(context));
    if (profileCount === 0) return;
    await yieldToEventLoop();
  }
}
