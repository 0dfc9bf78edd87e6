import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable } from 'drizzle-orm/sqlite-core';

import { createEventIdColumn } from './events';

/** An admin inserts the eventId in the console, and a job sets enforcedAt. */
export const eventTakedowns = sqliteTable(
  'event_takedowns',
  {
    eventId: createEventIdColumn().primaryKey(),
    enforcedAt: integer(),
  },
  (table) => [
    index('event_takedowns_pending')
      .on(table.eventId)
      .where(sql`enforced_at IS NULL`),
  ],
);
