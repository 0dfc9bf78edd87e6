import type { FieldErrors } from './field-errors';
import { MIN_AGE_YEARS, MIN_BIRTH_YEAR } from './limits';
import type { ProfileFields } from './profile-fields';
import { MISSING_ANSWER_MESSAGES } from './profile-messages';

type ValidationContext = {
  /** YYYY-MM-DD. */
  today: string;
  /** A date that equals its saved value may lie in the past. */
  savedProfile?: Pick<ProfileFields, 'moveInFrom' | 'moveInTo' | 'roomAvailable'>;
};

const SEEKER_DATE_FIELDS = ['moveInFrom', 'moveInTo'] as const;
const ALL_DATE_FIELDS = [...SEEKER_DATE_FIELDS, 'roomAvailable'] as const;

/**
 * Checks the rules that depend on the date or on several fields. It skips undefined fields, so a
 * form can validate one step at a time.
 */
export function validateProfile(
  profile: Partial<ProfileFields>,
  { today, savedProfile }: ValidationContext,
): FieldErrors {
  const { birthYear, budgetMin, budgetMax, moveInFrom, moveInTo } = profile;
  const currentYear = Number(today.slice(0, 4));
  const fieldErrors: FieldErrors = {};

  if (birthYear !== undefined && birthYear < MIN_BIRTH_YEAR) {
    fieldErrors.birthYear = MISSING_ANSWER_MESSAGES.birthYear;
  }
  if (birthYear !== undefined && birthYear > currentYear - MIN_AGE_YEARS) {
    fieldErrors.birthYear = `You need to be ${MIN_AGE_YEARS} or older to use Housewarm.`;
  }
  if (budgetMin !== undefined && budgetMax !== undefined && budgetMin > budgetMax) {
    fieldErrors.budgetMin = 'Your minimum is above your maximum.';
  }
  for (const field of profile.role === 'seeker' ? SEEKER_DATE_FIELDS : ALL_DATE_FIELDS) {
    const date = profile[field];
    if (date && date < today && date !== savedProfile?.[field]) {
      fieldErrors[field] = 'Choose today or a later date.';
    }
  }
  if (moveInFrom && moveInTo && moveInFrom > moveInTo) {
    fieldErrors.moveInTo = 'Your move-in window ends before it starts.';
  }
  if (profile.role === 'holder' && profile.roomRent === null) {
    fieldErrors.roomRent = MISSING_ANSWER_MESSAGES.roomRent;
  }
  if (profile.role === 'holder' && profile.roomAvailable === null) {
    fieldErrors.roomAvailable = MISSING_ANSWER_MESSAGES.roomAvailable;
  }
  return fieldErrors;
}
