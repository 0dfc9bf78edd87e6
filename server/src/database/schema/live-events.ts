import { foreignKey, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { createBooleanColumn, createUserIdColumn } from './accounts';
import { createEventIdColumn } from './events';

export const rounds = sqliteTable(
  'rounds',
  {
    eventId: createEventIdColumn(),
    roundNumber: integer().notNull(),
    durationMs: integer().notNull(),
    endsAt: integer().notNull(),
    pausedAt: integer(),
    /** True when the host ended the rounds with this one. */
    isFinished: createBooleanColumn(false),
  },
  (table) => [primaryKey({ columns: [table.eventId, table.roundNumber] })],
);

export const tableAssignments = sqliteTable(
  'table_assignments',
  {
    eventId: text().notNull(),
    roundNumber: integer().notNull(),
    userId: createUserIdColumn(),
    /** Null for an attendee who is unpaired in this round. */
    tableNumber: integer(),
  },
  (table) => [
    primaryKey({ columns: [table.eventId, table.roundNumber, table.userId] }),
    foreignKey({
      columns: [table.eventId, table.roundNumber],
      foreignColumns: [rounds.eventId, rounds.roundNumber],
    }).onDelete('cascade'),
    index('table_assignments_user').on(table.userId),
  ],
);
