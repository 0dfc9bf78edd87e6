import type { FieldErrors } from '../shared/field-errors';
import { findObsceneWord } from './obscene-words';

// First names, contact text, notes, messages and report reasons are not filtered.
const FILTERED_FIELD_LABELS = {
  bio: 'your bio',
  roomDescription: 'the room’s description',
  title: 'the title',
  description: 'the description',
  venueName: 'the venue name',
  venueAddress: 'the address',
};

type FilteredField = keyof typeof FILTERED_FIELD_LABELS;
type FilteredTexts = Partial<Record<FilteredField, string | null>>;

/** Checks the public texts of a profile or an event, except those that equal savedTexts. */
export function validatePublicTexts(texts: FilteredTexts, savedTexts?: FilteredTexts): FieldErrors {
  const fieldErrors: FieldErrors = {};
  for (const field of Object.keys(FILTERED_FIELD_LABELS) as FilteredField[]) {
    const text = texts[field];
    const word = text && text !== savedTexts?.[field] && findObsceneWord(text);
    if (word) fieldErrors[field] = `Please take “${word}” out of ${FILTERED_FIELD_LABELS[field]}.`;
  }
  return fieldErrors;
}
