import { lte } from 'drizzle-orm';

import { vacuumRequests } from '../../database/schema/account-deletions';
import { MINUTE_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';

// secure_delete zeroes a deleted row, but not the copies that earlier B-tree rebalancing left in
// the unused part of other pages. Only VACUUM removes those. It blocks every request while it
// rewrites the file, so the purges within this delay share one run.
const VACUUM_DELAY_MS = 45 * MINUTE_MS;

/** Call it in the transaction that deletes the rows, so that a crash cannot lose the request. */
export function scheduleVacuum({ database, clock }: AppContext): void {
  database
    .insert(vacuumRequests)
    .values({ dueAt: clock.now() + VACUUM_DELAY_MS })
    .run();
}

export function runDueVacuum({ database, clock }: AppContext): void {
  const dueRequest = database
    .select()
    .from(vacuumRequests)
    .where(lte(vacuumRequests.dueAt, clock.now()))
    .get();
  if (!dueRequest) return;
  database.$client.exec('VACUUM');
  database.delete(vacuumRequests).run();
}
