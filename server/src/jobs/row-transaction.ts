import type { AppContext } from '../features/app-context';
import { isDatabaseUnavailableError, isDiskFullError } from '../lib/storage-errors';
import { MINUTE_MS } from '../shared/durations';

/** For a queue in which a failed row would otherwise stay first. */
export const ROW_RETRY_DELAY_MS = 10 * MINUTE_MS;

/**
 * Runs processRow in its own transaction, and returns whether it committed. An error is logged, so
 * that one row does not stall the job's others. A storage error affects every row, and is thrown.
 */
export function runRowTransaction(context: AppContext, processRow: () => void): boolean {
  try {
    context.transactions.run(processRow);
    return true;
  } catch (error) {
    if (isDiskFullError(error) || isDatabaseUnavailableError(error)) throw error;
    context.logger.error({ err: error }, 'job failed');
    return false;
  }
}
