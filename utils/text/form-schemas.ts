import { z } from 'zod';

import type { FieldErrors } from '@/server/src/shared/field-errors';
import type { Range } from '@/server/src/shared/limits';
import { normalizeMultilineText, normalizeSingleLineText } from '@/server/src/shared/text';
import { applyTextRules } from '@/server/src/shared/text-rules';

/** Normalizes and measures text as the server does. allowedLength is one of TEXT_LENGTHS. */
export function createSingleLineSchema(allowedLength: Range, emptyMessage?: string) {
  return applyTextRules(z.string(), {
    normalizeText: normalizeSingleLineText,
    allowedLength,
    emptyMessage,
  });
}

export function createMultilineSchema(allowedLength: Range) {
  return applyTextRules(z.string(), { normalizeText: normalizeMultilineText, allowedLength });
}

/** Reports the result of a shared validator from superRefine or transform. */
export function addFieldIssues(context: z.RefinementCtx, fieldErrors: FieldErrors): void {
  for (const [fieldPath, message] of Object.entries(fieldErrors))
    context.addIssue({ code: 'custom', path: fieldPath.split('.'), message });
}
