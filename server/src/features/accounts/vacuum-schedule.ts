import { and, eq, gt, lte } from 'drizzle-orm';

import { vacuumRequests } from '../../database/schema/account-deletions';
import { events } from '../../database/schema/events';
import { HOUR_MS, MINUTE_MS } from '../../shared/durations';
import { CHECK_IN_LEAD_MS } from '../../shared/event-status';
import type { AppContext } from '../app-context';

// secure_delete zeroes a deleted row, but not the copies that earlier B-tree rebalancing left in
// the unused part of other pages. Only VACUUM removes those. It blocks every request while it
// rewrites the file, so the purges within this delay share one run.
const VACUUM_DELAY_MS = 45 * MINUTE_MS;
// With the delay, this stays below the six hours that the privacy policy promises.
const MAX_DEFERRAL_MS = 5 * HOUR_MS;

function findVacuumRequest({ database }: AppContext): { dueAt: number } | undefined {
  return database.select().from(vacuumRequests).get();
}

/** Call it in the transaction that deletes the rows, so that a crash cannot lose the request. */
export function scheduleVacuum(context: AppContext): void {
  if (findVacuumRequest(context)) return;
  const dueAt = context.clock.now() + VACUUM_DELAY_MS;
  context.database.insert(vacuumRequests).values({ dueAt }).run();
}

/** True from the opening of any event's check-in until that event ends. */
function isAnyEventInProgress({ database, clock }: AppContext): boolean {
  const isInProgress = and(
    eq(events.publicationState, 'published'),
    lte(events.startsAt, clock.now() + CHECK_IN_LEAD_MS),
    gt(events.endsAt, clock.now()),
  );
  return database.select({ id: events.id }).from(events).where(isInProgress).get() !== undefined;
}

export function runDueVacuum(context: AppContext): void {
  const { database, clock } = context;
  const request = findVacuumRequest(context);
  if (!request || clock.now() < request.dueAt) return;
  if (clock.now() < request.dueAt + MAX_DEFERRAL_MS && isAnyEventInProgress(context)) return;
  database.$client.exec('VACUUM');
  database.delete(vacuumRequests).run();
}
