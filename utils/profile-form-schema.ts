import { z } from 'zod';

import { MIN_AGE_YEARS, TEXT_LENGTHS } from '@/server/src/shared/limits';
import type { ProfileFields } from '@/server/src/shared/profile-fields';
import { validateProfile } from '@/server/src/shared/profile-validation';
import {
  addFieldIssues,
  createMultilineSchema,
  createSingleLineSchema,
} from '@/utils/form-schemas';
import { parseAmount, parseBirthYear, type ParsedNumber } from '@/utils/number-input';
import {
  formValuesSchema,
  type ProfileFormValues,
  type SavedProfile,
} from '@/utils/profile-form-values';

/** savedProfile is undefined during onboarding. */
type ValidationContext = { today: string; savedProfile?: SavedProfile };

const fieldSchemas = formValuesSchema.shape;

function requireAnswer<Value>(schema: z.ZodType<Value | null, Value | null>, message: string) {
  return schema.refine((value): value is Value => value !== null, message);
}

const scaleSchema = requireAnswer(z.number().nullable(), 'Choose a number from 1 to 5.');

const independentFieldsSchema = z.object({
  firstName: createSingleLineSchema(TEXT_LENGTHS.firstName, 'Enter your first name.'),
  role: requireAnswer(fieldSchemas.role, 'Choose whether you need or have a room.'),
  bio: createMultilineSchema(TEXT_LENGTHS.bio),
  sleep: requireAnswer(fieldSchemas.sleep, 'Choose your sleep schedule.'),
  cleanliness: scaleSchema,
  social: scaleSchema,
  guests: scaleSchema,
  noise: scaleSchema,
  smoking: requireAnswer(fieldSchemas.smoking, 'Choose whether you smoke.'),
  currency: z.string(),
  hasPet: z.boolean(),
  acceptsPets: z.boolean(),
});

const consentSchema = z
  .object({
    isAdult: z.boolean().refine(Boolean, `Confirm that you’re ${MIN_AGE_YEARS} or older.`),
    acceptsTerms: z.boolean().refine(Boolean, 'Accept the terms to continue.'),
    showOnMap: z.boolean(),
  })
  .transform(({ acceptsTerms, showOnMap }) => ({ acceptsTerms, showOnMap }));

const searchAreaSchema = z
  .object({
    searchCenter: requireAnswer(
      fieldSchemas.searchCenter,
      'Tap the map or use your location to pick a spot.',
    ),
    radiusKm: z.number(),
  })
  .transform(({ searchCenter, radiusKm }) => ({ searchArea: { ...searchCenter, radiusKm } }));

const noRoomSchema = formValuesSchema.transform(() => ({ roomRent: null, roomAvailable: null }));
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

  function checkSharedRules(fields: Partial<ProfileFields>, context: z.RefinementCtx) {
    addFieldIssues(context, validateProfile(fields, validationContext));
  }

  const ageSchema = z.object({
    birthYear: createNumberSchema((text) => parseBirthYear(text, currentYear)),
  });
  const budgetSchema = z.object({ budgetMin: amountSchema, budgetMax: amountSchema });
  const moveInSchema = z.object({
    moveInFrom: requireAnswer(fieldSchemas.moveInFrom, 'Choose the earliest date.'),
    moveInTo: requireAnswer(fieldSchemas.moveInTo, 'Choose the latest date.'),
  });
  const roomSchema = z.object({
    roomRent: amountSchema,
    roomAvailable: requireAnswer(
      fieldSchemas.roomAvailable,
      'Choose the date your room is available.',
    ),
  });

  return independentFieldsSchema
    .and(ageSchema.superRefine(checkSharedRules))
    .and(budgetSchema.superRefine(checkSharedRules))
    .and(moveInSchema.superRefine(checkSharedRules))
    .and(role === 'holder' ? roomSchema.superRefine(checkSharedRules) : noRoomSchema)
    .and(searchAreaSchema)
    .and(validationContext.savedProfile ? noConsentSchema : consentSchema);
}
