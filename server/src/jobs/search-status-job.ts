import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { AppContext } from '../features/app-context';
import {
  processExpiredProfileBatch,
  type ProfileCursor,
} from '../features/search-status/move-in-expiry';

export async function expireMoveInWindows(
  context: AppContext,
  signal?: AbortSignal,
): Promise<void> {
  let cursor: ProfileCursor | undefined;
  while (!signal?.aborted) {
    cursor = context.transactions.run(() => processExpiredProfileBatch(context, cursor));
    if (!cursor) return;
    await yieldToEventLoop();
  }
}
