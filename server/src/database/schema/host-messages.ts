import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createUserIdColumn } from './accounts';
import { createEventIdColumn } from './events';

export const hostMessages = sqliteTable(
  'host_messages',
  {
    id: text().primaryKey(),
    eventId: createEventIdColumn(),
    /** Counts up from 1 within the event. */
    sequence: integer().notNull(),
    senderId: createUserIdColumn(),
    text: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('host_messages_event').on(table.eventId, table.sequence),
    index('host_messages_sender').on(table.senderId),
  ],
);
