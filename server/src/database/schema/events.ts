import {
  foreignKey,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
} from 'drizzle-orm/sqlite-core';

import { PUBLICATION_STATES } from '../../shared/event-status';
import { STORED_RSVP_STATES } from '../../shared/rsvp-transitions';
import { createBooleanColumn, createUserIdColumn } from './accounts';

export const events = sqliteTable(
  'events',
  {
    id: text().primaryKey(),
    /** Not a foreign key: attendees keep their event history after the host is purged. */
    hostId: text().notNull(),
    title: text().notNull(),
    description: text().notNull(),
    venueName: text().notNull(),
    venueAddress: text().notNull(),
    lat: real().notNull(),
    lng: real().notNull(),
    geohash5: text().notNull(),
    timeZone: text().notNull(),
    startsAt: integer().notNull(),
    endsAt: integer().notNull(),
    capacity: integer().notNull(),
    roundMinutes: integer().notNull(),
    roundCount: integer().notNull(),
    publicationState: text({ enum: PUBLICATION_STATES }).notNull(),
    publishedAt: integer(),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('events_host').on(table.hostId),
    index('events_ends').on(table.endsAt, table.lat, table.lng),
  ],
);

function createEventIdColumn() {
  return text()
    .notNull()
    .references(() => events.id, { onDelete: 'cascade' });
}

export const rsvps = sqliteTable(
  'rsvps',
  {
    eventId: createEventIdColumn(),
    userId: createUserIdColumn(),
    state: text({ enum: STORED_RSVP_STATES }).notNull(),
    waitlistPos: integer(),
    checkedInAt: integer(),
    updatedAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.eventId] }),
    index('rsvps_event').on(table.eventId, table.state, table.waitlistPos, table.userId),
  ],
);

/** A published event whose newEvent notifications have been written up to lastUserId. */
export const pendingAnnouncements = sqliteTable('pending_announcements', {
  eventId: createEventIdColumn().primaryKey(),
  lastUserId: text().notNull(),
});

export const sentReminders = sqliteTable(
  'sent_reminders',
  { userId: createUserIdColumn(), eventId: createEventIdColumn(), startsAt: integer().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.eventId, table.startsAt] }),
    index('sent_reminders_event').on(table.eventId),
  ],
);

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
