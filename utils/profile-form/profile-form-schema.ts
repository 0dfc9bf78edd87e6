import { z } from 'zod';

import { MIN_AGE_YEARS, TEXT_LENGTHS } from '@/server/src/shared/limits';
import type { ProfileFields } from '@/server/src/shared/profile-fields';
import { MISSING_ANSWER_MESSAGES } from '@/server/src/shared/profile-messages';
import { validateProfile } from '@/server/src/shared/profile-validation';
import type { OwnProfile } from '@/types/api.generated';
import { parseAmount, parseBirthYear, type ParsedNumber } from '@/utils/profile-form/number-input';
import { formValuesSchema, type ProfileFormValues } from '@/utils/profile-form/profile-form-values';
import {
  addFieldIssues,
  createMultilineSchema,
  createSingleLineSchema,
} from '@/utils/text/form-schemas';

/** savedProfile is undefined during onboarding. */
type ValidationContext = { today: string; savedProfile?: OwnProfile };

const fieldSchemas = formValuesSchema.shape;

function createNonNullSchema<Value>(
  schema: z.ZodType<Value | null, Value | null>,
  message: string,
) {
  return schema.refine((value): value is Value => value !== null, message);
}

const scaleSchema = createNonNullSchema(z.number().nullable(), 'Choose a number from 1 to 5.');

const independentFieldsSchema = z.object({
  firstName: createSingleLineSchema(TEXT_LENGTHS.firstName, 'Enter your first name.'),
  role: createNonNullSchema(fieldSchemas.role, MISSING_ANSWER_MESSAGES.role),
  bio: createMultilineSchema(TEXT_LENGTHS.bio),
  sleep: createNonNullSchema(fieldSchemas.sleep, MISSING_ANSWER_MESSAGES.sleep),
  cleanliness: scaleSchema,
  social: scaleSchema,
  guests: scaleSchema,
  noise: scaleSchema,
  smoking: createNonNullSchema(fieldSchemas.smoking, MISSING_ANSWER_MESSAGES.smoking),
  gender: fieldSchemas.gender.unwrap(),
  acceptedGenders: fieldSchemas.acceptedGenders.unwrap(),
  requiresNonSmoker: z.boolean(),
  currency: z.string(),
  hasPet: z.boolean(),
  acceptsPets: z.boolean(),
});

const consentSchema = z
  .object({
    isAdult: z.boolean().refine(Boolean, `Confirm that you’re ${MIN_AGE_YEARS} or older.`),
    acceptsTerms: z.boolean().refine(Boolean, MISSING_ANSWER_MESSAGES.acceptsTerms),
    showOnMap: z.boolean(),
  })
  .transform(({ acceptsTerms, showOnMap }) => ({ acceptsTerms, showOnMap }));

const searchAreaSchema = z
  .object({
    searchCenter: createNonNullSchema(
      fieldSchemas.searchCenter,
      'Tap the map or use your location to pick a spot.',
    ),
    neighborhoodLabel: fieldSchemas.neighborhoodLabel.unwrap(),
    radiusKm: z.number(),
  })
  .transform(({ searchCenter, ...fields }) => ({ searchArea: { ...searchCenter, ...fields } }));

const noRoomSchema = formValuesSchema
  .required()
  .transform(() => ({ roomRent: null, roomAvailable: null }));
const noConsentSchema = formValuesSchema.transform(() => ({}));

function createNumberSchema(parseText: (text: string) => ParsedNumber) {
  return z.string().transform((text, context) => {
    const { value, error } = parseText(text);
    if (error === undefined) return value;
    context.addIssue({ code: 'custom', message: error });
    return z.NEVER;
  });
}

/**
 * Turns form values into the body of PUT /me/profile. zod skips an object's refinement while any of
 * its fields is invalid, so fields that share a rule form an object of their own.
 */
export function createProfileSchema(
  { currency, role }: ProfileFormValues,
  validationContext: ValidationContext,
) {
  const currentYear = Number(validationContext.today.slice(0, 4));
  const amountSchema = createNumberSchema((text) => parseAmount(text, currency));
  const optionalAmountSchema = z
    .string()
    .transform((text) => text.trim() || null)
    .pipe(amountSchema.nullable());

  function checkSharedRules(fields: Partial<ProfileFields>, context: z.RefinementCtx) {
    addFieldIssues(context, validateProfile(fields, validationContext));
  }

  const ageSchema = z.object({
    birthYear: createNumberSchema((text) => parseBirthYear(text, currentYear)),
  });
  const budgetSchema = z.object({ budgetMin: amountSchema, budgetMax: amountSchema });
  const moveInSchema = z.object({
    moveInFrom: createNonNullSchema(fieldSchemas.moveInFrom, 'Choose the earliest date.'),
    moveInTo: createNonNullSchema(fieldSchemas.moveInTo, 'Choose the latest date.'),
  });
  const roomSchema = z.object({
    roomRent: amountSchema,
    roomAvailable: createNonNullSchema(
      fieldSchemas.roomAvailable,
      MISSING_ANSWER_MESSAGES.roomAvailable,
    ),
    roomDescription: createMultilineSchema(TEXT_LENGTHS.roomDescription),
    roomBills: optionalAmountSchema,
    roomDeposit: optionalAmountSchema,
    roomMinStayMonths: fieldSchemas.roomMinStayMonths.unwrap(),
    roomHousemateCount: fieldSchemas.roomHousemateCount.unwrap(),
    isRoomFurnished: fieldSchemas.isRoomFurnished.unwrap(),
    roomAreaLabel: fieldSchemas.roomAreaLabel.unwrap(),
  });

  return independentFieldsSchema
    .and(ageSchema.superRefine(checkSharedRules))
    .and(budgetSchema.superRefine(checkSharedRules))
    .and(moveInSchema.superRefine(checkSharedRules))
    .and(role === 'holder' ? roomSchema.superRefine(checkSharedRules) : noRoomSchema)
    .and(searchAreaSchema)
    .and(validationContext.savedProfile ? noConsentSchema : consentSchema);
}
