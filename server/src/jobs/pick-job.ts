import type { AppContext } from '../features/app-context';
import { listReciprocalPicks } from '../features/connections/pick-records';
import { resolvePicks } from '../features/connections/pick-resolution';
import { findEvent } from '../features/events/event-records';
import { runRowTransaction } from './row-transaction';

/** Covers the rounds that the clock finished, and a guest who has since created a profile. */
export function resolveDuePicks(context: AppContext): void {
  for (const eventId of new Set(listReciprocalPicks(context).map((pick) => pick.eventId))) {
    const event = findEvent(context, eventId);
    if (event) runRowTransaction(context, () => resolvePicks(context, event));
  }
}
