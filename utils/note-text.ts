import { TEXT_LENGTHS } from '@/server/src/shared/limits';
import {
  countCodePoints,
  getTextLengthError,
  normalizeMultilineText,
} from '@/server/src/shared/text';

export function getNoteError(text: string): string | undefined {
  return getTextLengthError(normalizeMultilineText(text), TEXT_LENGTHS.note);
}

/** "42/500" */
export function formatNoteLength(text: string): string {
  return `${countCodePoints(normalizeMultilineText(text))}/${TEXT_LENGTHS.note.max}`;
}
