import { setTimeout as sleep } from 'node:timers/promises';

import { isDatabaseLockedError } from '../lib/storage-errors';
import type { Database } from './connection';

const POLL_INTERVAL_MS = 25;
// One second in all, which outlasts a console statement but not an open transaction.
const MAX_POLL_COUNT = 40;

function isWriteLocked({ $client }: Database): boolean {
  try {
    $client.exec('BEGIN IMMEDIATE; ROLLBACK');
    return false;
  } catch (error) {
    if (isDatabaseLockedError(error)) return true;
    throw error;
  }
}

/**
 * Runs operation again if another process held the write lock and releases it within a second.
 * Unlike SQLite's busy_timeout, the wait does not block the event loop.
 */
export async function retryWhileLocked<Result>(
  database: Database,
  operation: () => Result | Promise<Result>,
): Promise<Result> {
  let pollCount = 0;
  while (true) {
    try {
      return await operation();
    } catch (error) {
      if (!isDatabaseLockedError(error)) throw error;
      do {
        if (++pollCount > MAX_POLL_COUNT) throw error;
        await sleep(POLL_INTERVAL_MS);
      } while (isWriteLocked(database));
    }
  }
}
