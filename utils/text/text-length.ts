import { TEXT_LENGTHS } from '@/server/src/shared/limits';
import {
  countCodePoints,
  getTextLengthError,
  normalizeMultilineText,
} from '@/server/src/shared/text';

/** Measures text as the server does. */
export function measureText(text: string): number {
  return countCodePoints(normalizeMultilineText(text));
}

/** "42/500" */
export function formatTextLength(text: string, maxLength: number): string {
  return `${measureText(text)}/${maxLength}`;
}

export function getNoteError(text: string): string | undefined {
  return getTextLengthError(normalizeMultilineText(text), TEXT_LENGTHS.note);
}
