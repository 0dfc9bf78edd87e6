import { MINUTE_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';

// secure_delete zeroes a deleted row, but not the copies that earlier B-tree rebalancing left in
// the unused part of other pages. Only VACUUM removes those. It blocks every request while it
// rewrites the file, so the purges within this delay share one run.
const VACUUM_DELAY_MS = 45 * MINUTE_MS;
const UNSCHEDULED = 0;

/** The header field user_version holds the due time, in minutes since the Unix epoch. */
function getDueMinute({ database }: AppContext): number {
  return database.$client.pragma('user_version', { simple: true }) as number;
}

function setDueMinute({ database }: AppContext, dueMinute: number): void {
  database.$client.pragma(`user_version = ${dueMinute}`);
}

/** Call it in the transaction that deletes the rows, so that a crash cannot lose the schedule. */
export function scheduleVacuum(context: AppContext): void {
  if (getDueMinute(context) !== UNSCHEDULED) return;
  setDueMinute(context, Math.floor((context.clock.now() + VACUUM_DELAY_MS) / MINUTE_MS));
}

export function runDueVacuum(context: AppContext): void {
  const dueMinute = getDueMinute(context);
  if (dueMinute === UNSCHEDULED || context.clock.now() < dueMinute * MINUTE_MS) return;
  context.database.$client.exec('VACUUM');
  setDueMinute(context, UNSCHEDULED);
}
