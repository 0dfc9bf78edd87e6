import { z } from 'zod';

import { TEXT_LENGTHS } from '@/server/src/shared/limits';
import {
  countCodePoints,
  getTextLengthError,
  normalizeMultilineText,
} from '@/server/src/shared/text';

const OTHER_REASON = 'Something else';
const REASON_SEPARATOR = ': ';

export const QUICK_REASONS = [
  'Fake profile',
  'Scam or spam',
  'Harassment',
  'Offensive content',
  'Unsafe in person',
  OTHER_REASON,
];

export function requiresDetails(quickReason: string): boolean {
  return quickReason === '' || quickReason === OTHER_REASON;
}

/** quickReason and the details are sent as one text, so they share its length limit. */
export function getMaxDetailsLength(quickReason: string): number {
  const prefix = requiresDetails(quickReason) ? '' : quickReason + REASON_SEPARATOR;
  return TEXT_LENGTHS.reason.max - countCodePoints(prefix);
}

function getDetailsError(quickReason: string, details: string): string | undefined {
  if (details === '' && requiresDetails(quickReason))
    return quickReason ? 'Tell us what happened.' : 'Choose a reason, or tell us what happened.';
  return getTextLengthError(details, { min: 0, max: getMaxDetailsLength(quickReason) });
}

export const reportFormSchema = z
  .object({ quickReason: z.string(), details: z.string().overwrite(normalizeMultilineText) })
  .superRefine(({ quickReason, details }, context) => {
    const message = getDetailsError(quickReason, details);
    if (message) context.addIssue({ code: 'custom', path: ['details'], message });
  })
  .transform(({ quickReason, details }) => {
    if (requiresDetails(quickReason)) return { reason: details };
    return { reason: details ? quickReason + REASON_SEPARATOR + details : quickReason };
  });
