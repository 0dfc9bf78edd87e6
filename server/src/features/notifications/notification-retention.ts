import { lte } from 'drizzle-orm';

import { notifications } from '../../database/schema/notifications';
import { DAY_MS } from '../../shared/durations';
import type { AppContext } from '../app-context';

const NOTIFICATION_RETENTION_MS = 90 * DAY_MS;
// All the notifications of one announcement expire together, and a batch blocks the event loop.
const BATCH_SIZE = 200;

/** Returns the number of deleted rows. */
export function deleteExpiredNotificationBatch({ database, clock }: AppContext): number {
  return database
    .delete(notifications)
    .where(lte(notifications.createdAt, clock.now() - NOTIFICATION_RETENTION_MS))
    .limit(BATCH_SIZE)
    .run().changes;
}
