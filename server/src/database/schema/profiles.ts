import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import {
  type Gender,
  GENDERS,
  PROFILE_ROLES,
  SLEEP_SCHEDULES,
  SMOKING_HABITS,
} from '../../shared/profile-fields';
import type { FieldVisibility } from '../../shared/redaction';
import { createBooleanColumn, createUserIdColumn } from './accounts';

export const profiles = sqliteTable(
  'profiles',
  {
    userId: createUserIdColumn().primaryKey(),
    firstName: text().notNull(),
    birthYear: integer().notNull(),
    role: text({ enum: PROFILE_ROLES }).notNull(),
    bio: text().notNull(),
    sleep: text({ enum: SLEEP_SCHEDULES }).notNull(),
    cleanliness: integer().notNull(),
    social: integer().notNull(),
    smoking: text({ enum: SMOKING_HABITS }).notNull(),
    guests: integer().notNull(),
    noise: integer().notNull(),
    budgetMin: integer().notNull(),
    budgetMax: integer().notNull(),
    currency: text().notNull(),
    moveInFrom: text().notNull(),
    moveInTo: text().notNull(),
    hasPet: createBooleanColumn(false),
    acceptsPets: createBooleanColumn(false),
    roomRent: integer(),
    roomAvailable: text(),
    roomDescription: text().notNull().default(''),
    roomBills: integer(),
    roomDeposit: integer(),
    roomMinStayMonths: integer(),
    roomHousemateCount: integer(),
    isRoomFurnished: integer({ mode: 'boolean' }),
    roomAreaLabel: text(),
    gender: text({ enum: GENDERS }),
    acceptedGenders: text({ mode: 'json' }).$type<Gender[]>().notNull().default([]),
    requiresNonSmoker: createBooleanColumn(false),
    termsAcceptedAt: integer().notNull(),
  },
  (table) => [index('profiles_move_in_to').on(table.moveInTo, table.userId)],
);

export const roomPhotos = sqliteTable(
  'room_photos',
  {
    id: text().primaryKey(),
    userId: createUserIdColumn(),
    /** Ascending. The photo with the lowest one is the cover. */
    sortOrder: integer().notNull(),
  },
  (table) => [index('room_photos_user').on(table.userId, table.sortOrder)],
);

export const searchAreas = sqliteTable(
  'search_areas',
  {
    userId: createUserIdColumn().primaryKey(),
    lat: real().notNull(),
    lng: real().notNull(),
    geohash5: text().notNull(),
    geohash6: text().notNull(),
    radiusKm: integer().notNull(),
    /** One of the names nearest the geohash6 center. Null stands for the geohash5 cell's label. */
    chosenLabel: text(),
  },
  (table) => [index('search_areas_geohash5').on(table.geohash5)],
);

export const privacySettings = sqliteTable('privacy_settings', {
  userId: createUserIdColumn().primaryKey(),
  showOnMap: createBooleanColumn(false),
  isPaused: createBooleanColumn(false),
  /** Read only while isPaused. Null for a pause that the user chose. */
  pauseReason: text({ enum: ['found', 'moveInExpired'] }),
  /** Set by the stillLooking notification, and cleared by a new moveInTo. */
  autoPauseAt: integer(),
  fieldVisibility: text({ mode: 'json' }).$type<FieldVisibility>().notNull().default({}),
  contactText: text().notNull().default(''),
});

export const neighborhoodLabels = sqliteTable('neighborhood_labels', {
  geohash5: text().primaryKey(),
  label: text().notNull(),
  /** A trigger sets it when an admin edits label. Null in a row that release 1.0.0 stored. */
  isCorrected: integer({ mode: 'boolean' }),
});

/** Written by triggers, so that the candidate index also follows edits made in the console. */
export const profileChanges = sqliteTable('profile_changes', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  userId: text().notNull(),
});
