import { z } from 'zod';

import { REPORTED_MESSAGE_COUNT, TEXT_LENGTHS } from '@/server/src/shared/limits';
import {
  countCodePoints,
  getTextLengthError,
  normalizeMultilineText,
} from '@/server/src/shared/text';
import {
  getTargetName,
  getTargetTitle,
  type ModerationTarget,
} from '@/utils/moderation/moderation-target';

const OTHER_REASON = 'Something else';
const REASON_SEPARATOR = ': ';

export const PROFILE_PRESET_REASONS = [
  'Fake profile',
  'Scam or spam',
  'Harassment',
  'Offensive content',
  'Unsafe in person',
  'Child safety',
  OTHER_REASON,
];

export const EVENT_PRESET_REASONS = [
  'Fake event',
  'Scam or spam',
  'Discrimination',
  'Offensive content',
  'Unsafe in person',
  'Child safety',
  OTHER_REASON,
];

export function describeReport(target: ModerationTarget) {
  if (target.eventId)
    return {
      title: 'Report this event',
      presetReasons: EVENT_PRESET_REASONS,
      privacyNote: 'The host won’t be told who reported it.',
    };
  return {
    title: `Report ${getTargetName(target)}`,
    presetReasons: PROFILE_PRESET_REASONS,
    privacyNote: `${getTargetTitle(target)} won’t be told about your report. If you’ve messaged each other, we’ll see the last ${REPORTED_MESSAGE_COUNT} messages.`,
  };
}

export function requiresDetails(presetReason: string): boolean {
  return presetReason === '' || presetReason === OTHER_REASON;
}

/** presetReason and the details are sent as one text, so they share its length limit. */
export function getMaxDetailsLength(presetReason: string): number {
  const prefix = requiresDetails(presetReason) ? '' : presetReason + REASON_SEPARATOR;
  return TEXT_LENGTHS.reason.max - countCodePoints(prefix);
}

function getDetailsError(presetReason: string, details: string): string | undefined {
  if (details === '' && requiresDetails(presetReason))
    return presetReason ? 'Tell us what happened.' : 'Choose a reason, or tell us what happened.';
  return getTextLengthError(details, { min: 0, max: getMaxDetailsLength(presetReason) });
}

export const reportFormSchema = z
  .object({ presetReason: z.string(), details: z.string().overwrite(normalizeMultilineText) })
  .superRefine(({ presetReason, details }, context) => {
    const message = getDetailsError(presetReason, details);
    if (message) context.addIssue({ code: 'custom', path: ['details'], message });
  })
  .transform(({ presetReason, details }) => {
    if (requiresDetails(presetReason)) return { reason: details };
    return { reason: details ? presetReason + REASON_SEPARATOR + details : presetReason };
  });
