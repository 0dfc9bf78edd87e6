import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { AppContext } from '../features/app-context';
import {
  findDueFollowUp,
  postponeFollowUp,
  processFollowUp,
} from '../features/follow-ups/follow-up-queue';
import { listRecentlyEndedEvents, scheduleDueRecaps } from '../features/follow-ups/recap-schedule';
import { ROW_RETRY_DELAY_MS, runRowTransaction } from './row-transaction';

export async function queueDueFollowUps(context: AppContext, signal?: AbortSignal): Promise<void> {
  // Read first, so that a follow-up which waits for a recap is never due before that is scheduled.
  const maxDueAt = context.clock.now();
  for (const event of listRecentlyEndedEvents(context)) {
    runRowTransaction(context, () => scheduleDueRecaps(context, event));
    await yieldToEventLoop();
  }
  while (!signal?.aborted) {
    const cause = findDueFollowUp(context, maxDueAt);
    if (!cause) return;
    if (!runRowTransaction(context, () => processFollowUp(context, cause))) {
      postponeFollowUp(context, cause, maxDueAt + ROW_RETRY_DELAY_MS);
    }
    await yieldToEventLoop();
  }
}
