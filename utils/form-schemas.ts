import { z } from 'zod';

import type { FieldErrors } from '@/server/src/shared/field-errors';
import type { Range } from '@/server/src/shared/limits';
import {
  getTextLengthError,
  normalizeMultilineText,
  normalizeSingleLineText,
} from '@/server/src/shared/text';

function createTextSchema(
  normalizeText: (text: string) => string,
  allowedLength: Range,
  emptyMessage?: string,
) {
  return z
    .string()
    .overwrite(normalizeText)
    .superRefine((text, context) => {
      const lengthError = getTextLengthError(text, allowedLength);
      if (!lengthError) return;
      const message = text === '' && emptyMessage ? emptyMessage : lengthError;
      context.addIssue({ code: 'custom', message });
    });
}

/** Normalizes and measures text as the server does. allowedLength is one of TEXT_LENGTHS. */
export function createSingleLineSchema(allowedLength: Range, emptyMessage?: string) {
  return createTextSchema(normalizeSingleLineText, allowedLength, emptyMessage);
}

export function createMultilineSchema(allowedLength: Range) {
  return createTextSchema(normalizeMultilineText, allowedLength);
}

/** Reports the result of a shared validator from superRefine or transform. */
export function addFieldIssues(context: z.RefinementCtx, fieldErrors: FieldErrors): void {
  for (const [fieldPath, message] of Object.entries(fieldErrors))
    context.addIssue({ code: 'custom', path: fieldPath.split('.'), message });
}
