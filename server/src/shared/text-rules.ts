import type { Range } from './limits';
import { getTextLengthError } from './text';

type IssueContext = { addIssue(issue: { code: 'custom'; message: string }): void };

/** The part of a zod string schema that is used here. The app and the server each install zod. */
export type StringSchema<Schema> = {
  overwrite(transform: (text: string) => string): Schema;
  superRefine(check: (text: string, context: IssueContext) => void): Schema;
};

type TextRules = {
  normalizeText: (text: string) => string;
  /** In code points, where zod's own length checks count UTF-16 code units. */
  allowedLength: Range;
  /** Replaces the default message for a required text that is empty. */
  emptyMessage?: string;
};

export function applyTextRules<Schema extends StringSchema<Schema>>(
  schema: Schema,
  { normalizeText, allowedLength, emptyMessage }: TextRules,
): Schema {
  return schema.overwrite(normalizeText).superRefine((text, context) => {
    const lengthError = getTextLengthError(text, allowedLength);
    if (!lengthError) return;
    const message = text === '' && emptyMessage ? emptyMessage : lengthError;
    context.addIssue({ code: 'custom', message });
  });
}
