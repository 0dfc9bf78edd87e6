import { z } from 'zod';

import { NUMBER_RANGES, TEXT_LENGTHS } from '../../shared/limits';
import { PROFILE_ROLES, SLEEP_SCHEDULES, SMOKING_HABITS } from '../../shared/profile-fields';
import { MISSING_ANSWER_MESSAGES } from '../../shared/profile-messages';
import { VISIBILITY_KEYS, VISIBILITY_LEVELS, type VisibilityKey } from '../../shared/redaction';
import {
  coordinatesSchema,
  createIntegerSchema,
  createMultilineSchema,
  createSingleLineSchema,
  dateSchema,
  distanceBandSchema,
  eventSummarySchema,
} from './common';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

const scaleSchema = createIntegerSchema(NUMBER_RANGES.scale);
const amountSchema = createIntegerSchema(NUMBER_RANGES.amount);
const yesNoSchema = z.boolean('Choose yes or no.');

export const roleSchema = z.enum(PROFILE_ROLES, MISSING_ANSWER_MESSAGES.role);

/** The fields that have the same schema in requests and responses. */
const answerFields = {
  role: roleSchema,
  birthYear: z.int(MISSING_ANSWER_MESSAGES.birthYear),
  sleep: z.enum(SLEEP_SCHEDULES, MISSING_ANSWER_MESSAGES.sleep),
  cleanliness: scaleSchema,
  social: scaleSchema,
  smoking: z.enum(SMOKING_HABITS, MISSING_ANSWER_MESSAGES.smoking),
  guests: scaleSchema,
  noise: scaleSchema,
  budgetMin: amountSchema,
  budgetMax: amountSchema,
  moveInFrom: dateSchema,
  moveInTo: dateSchema,
  hasPet: yesNoSchema,
  acceptsPets: yesNoSchema,
};

export const profileInputSchema = z
  .object({
    firstName: createSingleLineSchema(TEXT_LENGTHS.firstName),
    bio: createMultilineSchema(TEXT_LENGTHS.bio).default(''),
    ...answerFields,
    currency: z
      .string('Choose a currency.')
      .trim()
      .toUpperCase()
      .refine((code) => CURRENCY_CODES.has(code), 'Choose a currency, like USD.'),
    roomRent: amountSchema.nullable().default(null),
    roomAvailable: dateSchema.nullable().default(null),
    searchArea: coordinatesSchema.extend({ radiusKm: createIntegerSchema(NUMBER_RANGES.radiusKm) }),
    acceptsTerms: yesNoSchema.optional().describe('Must be true on the first save.'),
    showOnMap: yesNoSchema.optional().describe('Read on the first save only. Defaults to false.'),
  })
  .meta({ id: 'ProfileInput' });

const profileFieldsSchema = z.object({
  firstName: z.string(),
  bio: z.string(),
  photoUrl: z.string().nullable(),
  ...answerFields,
  currency: z.string(),
  roomRent: amountSchema.nullable(),
  roomAvailable: dateSchema.nullable(),
});

export const ownProfileSchema = z
  .object({
    userId: z.string(),
    ...profileFieldsSchema.shape,
    searchArea: coordinatesSchema.extend({
      radiusKm: z.int(),
      geohash5: z.string(),
      neighborhoodLabel: z.string(),
    }),
  })
  .meta({ id: 'OwnProfile' });

export const followStateSchema = z
  .object({ isFollowing: z.boolean(), isFollower: z.boolean(), isMutual: z.boolean() })
  .meta({ id: 'FollowState' });

export const profileSchema = z
  .object({
    userId: z.string(),
    ...profileFieldsSchema.partial().shape,
    firstName: z.string(),
    role: roleSchema,
    distanceBand: distanceBandSchema,
    geohash5: z.string().optional(),
    neighborhoodLabel: z.string().optional(),
    ...followStateSchema.shape,
    contactText: z.string().optional().describe('Mutual follows only.'),
    sharedEvent: eventSummarySchema.optional(),
  })
  .meta({ id: 'Profile', description: 'A field that the viewer may not see is absent.' });

const visibilityLevelSchema = z
  .enum(VISIBILITY_LEVELS, 'Choose who can see this.')
  .meta({ id: 'VisibilityLevel' });

// Strict, so that a misspelled key is an error and not a field that stays visible.
const fieldVisibilitySchema = z.strictObject(
  Object.fromEntries(VISIBILITY_KEYS.map((key) => [key, visibilityLevelSchema])) as Record<
    VisibilityKey,
    typeof visibilityLevelSchema
  >,
);

export const privacySchema = z
  .object({
    showOnMap: z.boolean(),
    isPaused: z.boolean(),
    fieldVisibility: fieldVisibilitySchema,
    contactText: z.string(),
  })
  .meta({ id: 'Privacy' });

export const privacyInputSchema = z
  .strictObject({
    showOnMap: yesNoSchema,
    isPaused: yesNoSchema,
    fieldVisibility: fieldVisibilitySchema.partial(),
    contactText: createSingleLineSchema(TEXT_LENGTHS.contactText),
  })
  .partial()
  .meta({ id: 'PrivacyInput', description: 'An omitted setting keeps its value.' });
