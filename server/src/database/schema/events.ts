import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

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
    /** One of the names nearest the venue. Null stands for the geohash5 cell's label. */
    chosenLabel: text(),
    timeZone: text().notNull(),
    startsAt: integer().notNull(),
    endsAt: integer().notNull(),
    capacity: integer().notNull(),
    roundMinutes: integer().notNull(),
    roundCount: integer().notNull(),
    publicationState: text({ enum: PUBLICATION_STATES }).notNull(),
    publishedAt: integer(),
    /** The last segment of the invitation page's path. */
    publicCode: text().notNull().default('').unique('events_public_code_unique'),
    /** False for an event that was published before Publish said that the name becomes public. */
    isHostNamePublic: createBooleanColumn(false),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('events_host').on(table.hostId),
    index('events_ends').on(table.endsAt, table.lat, table.lng),
  ],
);

export function createEventIdColumn() {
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
    /** For an attendee whom the host admitted from the waitlist, when they had joined it. */
    waitlistedAt: integer(),
    doorRequestedAt: integer(),
    checkedInAt: integer(),
    /** When the host last changed the attendance, which can precede the request that reports it. */
    attendanceChangedAt: integer(),
    /** Set when the host removed the RSVP. */
    removedAt: integer(),
    /** Set while the user's own latest change has not been mailed. */
    mailDueAt: integer(),
    /** Delays the next such mail, after many changes. */
    earliestMailAt: integer(),
    mailCount: integer().notNull().default(0),
    /** True from the cancellation of a confirmed RSVP until the next such mail. */
    hasStaleCalendarEntry: createBooleanColumn(false),
    updatedAt: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.eventId] }),
    index('rsvps_event').on(table.eventId, table.state, table.waitlistPos, table.userId),
    index('rsvps_mail_due')
      .on(table.mailDueAt)
      .where(sql`mail_due_at IS NOT NULL`),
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
