import { vacuumRequests } from '../../database/schema/account-deletions';
import { MINUTE_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';

// secure_delete zeroes a deleted row, but not the copies that earlier B-tree rebalancing left in
// the unused part of other pages. Only VACUUM removes those. It blocks every request while it
// rewrites the file, so the purges within this delay share one run.
const VACUUM_DELAY_MS = 45 * MINUTE_MS;

function findVacuumRequest({ database }: AppContext): { dueAt: number } | undefined {
  return database.select().from(vacuumRequests).get();
}

/** Call it in the transaction that deletes the rows, so that a crash cannot lose the request. */
export function scheduleVacuum(context: AppContext): void {
  if (findVacuumRequest(context)) return;
  const dueAt = context.clock.now() + VACUUM_DELAY_MS;
  context.database.insert(vacuumRequests).values({ dueAt }).run();
}

export function runDueVacuum(context: AppContext): void {
  const { database, clock } = context;
  const request = findVacuumRequest(context);
  if (!request || clock.now() < request.dueAt) return;
  database.$client.exec('VACUUM');
  database.delete(vacuumRequests).run();
}
