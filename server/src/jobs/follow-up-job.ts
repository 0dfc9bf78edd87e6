import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

import type { AppContext } from '../features/app-context';
import { findDueFollowUp, processFollowUp } from '../features/follow-ups/follow-up-queue';
import { listRecentlyEndedEvents, scheduleDueRecaps } from '../features/follow-ups/recap-schedule';

export async function queueDueFollowUps(context: AppContext, signal?: AbortSignal): Promise<void> {
  // Read first, so that a follow-up which waits for a recap is never due before that is scheduled.
  const maxDueAt = context.clock.now();
  for (const event of listRecentlyEndedEvents(context)) {
    context.transactions.run(() => scheduleDueRecaps(context, event));
    await yieldToEventLoop();
  }
  while (!signal?.aborted) {
    const cause = findDueFollowUp(context, maxDueAt);
    if (!cause) return;
    context.transactions.run(() => processFollowUp(context, cause));
    await yieldToEventLoop();
  }
}
