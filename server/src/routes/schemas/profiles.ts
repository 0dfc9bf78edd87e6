import { z } from 'zod';

import { NUMBER_RANGES, TEXT_LENGTHS } from '../../shared/limits';
import {
  DEALBREAKER_FIELDS,
  GENDERS,
  PROFILE_ROLES,
  SLEEP_SCHEDULES,
  SMOKING_HABITS,
} from '../../shared/profile-fields';
import { MISSING_ANSWER_MESSAGES } from '../../shared/profile-messages';
import { VISIBILITY_KEYS, VISIBILITY_LEVELS, type VisibilityKey } from '../../shared/redaction';
import { SEARCH_STATUSES } from '../../shared/search-status';
import {
  coordinatesSchema,
  createIntegerSchema,
  createMultilineSchema,
  createSingleLineSchema,
  dateSchema,
  distanceBandSchema,
  eventSummarySchema,
  timestampSchema,
} from './common';

const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));

const scaleSchema = createIntegerSchema(NUMBER_RANGES.scale);
const amountSchema = createIntegerSchema(NUMBER_RANGES.amount);
const yesNoSchema = z.boolean('Choose yes or no.');
const genderSchema = z.enum(GENDERS, 'Choose woman, man or non-binary.');

export const roleSchema = z.enum(PROFILE_ROLES, MISSING_ANSWER_MESSAGES.role);

export const searchStatusSchema = z.enum(SEARCH_STATUSES, 'Choose active, paused or found.');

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

/** The fields that may be unanswered, and have the same schema in requests and responses. */
const optionalAnswersSchema = z.object({
  gender: genderSchema.nullable(),
  requiresNonSmoker: yesNoSchema,
  roomRent: amountSchema.nullable(),
  roomAvailable: dateSchema.nullable(),
  roomBills: amountSchema.nullable().describe('Monthly. 0 means that the rent includes them.'),
  roomDeposit: amountSchema.nullable(),
  roomMinStayMonths: createIntegerSchema(NUMBER_RANGES.roomMinStayMonths).nullable(),
  roomHousemateCount: createIntegerSchema(NUMBER_RANGES.roomHousemateCount)
    .nullable()
    .describe('Includes the holder.'),
  isRoomFurnished: yesNoSchema.nullable(),
});

const optionalLabelSchema = createSingleLineSchema(TEXT_LENGTHS.neighborhoodLabel)
  .transform((label) => label || null)
  .nullable()
  .optional();

export const chosenLabelSchema = optionalLabelSchema.describe(
  'One of nearbyLabels from GET /neighborhood. Any other value selects the nearest.',
);

const searchAreaInputSchema = coordinatesSchema.extend({
  radiusKm: createIntegerSchema(NUMBER_RANGES.radiusKm),
  neighborhoodLabel: chosenLabelSchema,
});

const inputFields = {
  firstName: createSingleLineSchema(TEXT_LENGTHS.firstName),
  bio: createMultilineSchema(TEXT_LENGTHS.bio),
  ...answerFields,
  currency: z
    .string('Choose a currency.')
    .trim()
    .toUpperCase()
    .refine((code) => CURRENCY_CODES.has(code), 'Choose a currency, like USD.'),
  ...optionalAnswersSchema.partial().shape,
  acceptedGenders: z
    .array(genderSchema, 'Choose who you’d live with.')
    .max(GENDERS.length)
    .transform((genders) => GENDERS.filter((gender) => genders.includes(gender)))
    .optional()
    .describe('Empty means anyone.'),
  roomDescription: createMultilineSchema(TEXT_LENGTHS.roomDescription).optional(),
  roomAreaLabel: optionalLabelSchema.describe('One of the nearbyLabels of searchArea.'),
};

export const profileInputSchema = z
  .object({
    ...inputFields,
    bio: inputFields.bio.default(''),
    roomRent: inputFields.roomRent.default(null),
    roomAvailable: inputFields.roomAvailable.default(null),
    searchArea: searchAreaInputSchema,
    acceptsTerms: yesNoSchema.optional().describe('Must be true on the first save.'),
    showOnMap: yesNoSchema.optional().describe('Read on the first save only. Defaults to false.'),
  })
  .meta({ id: 'ProfileInput', description: 'An omitted field without a default keeps its value.' });

export const profileChangesSchema = z
  .object({
    ...inputFields,
    searchArea: searchAreaInputSchema
      .partial()
      .refine(
        ({ lat, lng }) => (lat === undefined) === (lng === undefined),
        'Pick a point on the map.',
      )
      .describe('lat and lng change together.'),
  })
  .partial()
  .meta({ id: 'ProfileChanges', description: 'An omitted field keeps its value.' });

const profileFieldsSchema = z.object({
  firstName: z.string(),
  bio: z.string(),
  photoUrl: z.string().nullable(),
  ...answerFields,
  currency: z.string(),
  ...optionalAnswersSchema.shape,
  acceptedGenders: z.array(genderSchema).describe('Empty means anyone.'),
  roomDescription: z.string(),
  roomAreaLabel: z.string().nullable(),
  roomPhotoUrls: z.array(z.string()).describe('The first is the cover. Lists add ?size=small.'),
  restrictedFields: z
    .array(z.enum(DEALBREAKER_FIELDS))
    .describe(
      'Fields that are present here but not visible to everyone. No dealbreaker reads them.',
    ),
});

export const ownProfileSchema = z
  .object({
    userId: z.string(),
    ...profileFieldsSchema.shape,
    searchStatus: searchStatusSchema,
    isAutoPaused: z
      .boolean()
      .describe('Paused because moveInTo passed. A new moveInTo resumes it.'),
    autoPauseAt: timestampSchema
      .nullable()
      .describe('When an active profile whose moveInTo has passed will be paused.'),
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
    searchStatus: searchStatusSchema.optional().describe('Present only when it is found.'),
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
