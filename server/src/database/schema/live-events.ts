import { sql } from 'drizzle-orm';
import { foreignKey, index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { PROFILE_ROLES } from '../../shared/profile-fields';
import { createBooleanColumn, createUserIdColumn } from './accounts';
import { createEventIdColumn, events } from './events';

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
    /** Not a foreign key: a round outlasts its plan. */
    planId: text(),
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

export const pairingPlans = sqliteTable(
  'pairing_plans',
  {
    id: text().primaryKey(),
    eventId: createEventIdColumn(),
    /** Identifies the present attendees, their blocks and roundCount. Null once superseded. */
    inputHmac: text(),
    /** A superseded plan is kept only if a host's phone can still run it. */
    isSentToHost: createBooleanColumn(false),
  },
  (table) => [index('pairing_plans_event').on(table.eventId)],
);

export const plannedAssignments = sqliteTable(
  'planned_assignments',
  {
    planId: text()
      .notNull()
      .references(() => pairingPlans.id, { onDelete: 'cascade' }),
    roundNumber: integer().notNull(),
    userId: createUserIdColumn(),
    /** Null for an attendee who is unpaired in this round. */
    tableNumber: integer(),
  },
  (table) => [
    index('planned_assignments_table').on(table.planId, table.roundNumber, table.tableNumber),
    index('planned_assignments_user').on(table.userId),
  ],
);

/** The first name and role of a user who attends without a profile. */
export const guests = sqliteTable(
  'guests',
  {
    userId: createUserIdColumn().primaryKey(),
    /** Null once a walk-in has been anonymized. */
    firstName: text(),
    role: text({ enum: PROFILE_ROLES }).notNull(),
    /** The event whose host added this guest. Null for a guest who has an email address. */
    walkInEventId: text().references(() => events.id, { onDelete: 'cascade' }),
  },
  (table) => [
    index('guests_walk_in_event').on(table.walkInEventId),
    index('guests_named_walk_in')
      .on(table.walkInEventId)
      .where(sql`first_name IS NOT NULL AND walk_in_event_id IS NOT NULL`),
  ],
);
