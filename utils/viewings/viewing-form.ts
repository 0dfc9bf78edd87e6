import { z } from 'zod';

import { DAY_MS } from '@/server/src/shared/durations';
import { TEXT_LENGTHS } from '@/server/src/shared/limits';
import { getTextLengthError, normalizeSingleLineText } from '@/server/src/shared/text';
import { validateViewing } from '@/server/src/shared/viewings';
import type { Viewing, ViewingInput } from '@/types/api.generated';
import { addFieldIssues } from '@/utils/text/form-schemas';
import { parseZonedDateTime, toZonedDate } from '@/utils/time/zoned-time';

const DEFAULT_TIME = '18:00';
const LOCATION_RULES = {
  address: { allowedLength: TEXT_LENGTHS.viewingAddress, emptyMessage: 'Add the address.' },
  videoUrl: { allowedLength: TEXT_LENGTHS.videoUrl, emptyMessage: 'Add the link to your call.' },
};

const valuesSchema = z.object({
  /** YYYY-MM-DDTHH:mm in the phone's time zone. */
  startsAt: z.string(),
  locationField: z.enum(['address', 'videoUrl']),
  address: z.string(),
  videoUrl: z.string(),
});

type ViewingFormValues = z.input<typeof valuesSchema>;

/** Takes the link out of a pasted invitation, and adds the scheme to one typed without it. */
function normalizeVideoUrl(text: string): string {
  const line = normalizeSingleLineText(text);
  const [, rest] = /https:\/\/(\S*[^\s.,)>])/i.exec(line) ?? [];
  if (rest) return `https://${rest}`;
  return line === '' || line.includes('://') ? line : `https://${line}`;
}

/** Proposes tomorrow evening, at the location of latestViewing. */
export function createViewingFormValues(
  now: number,
  timeZone: string,
  latestViewing?: Viewing,
): ViewingFormValues {
  return {
    startsAt: `${toZonedDate(now + DAY_MS, timeZone)}T${DEFAULT_TIME}`,
    locationField: latestViewing?.videoUrl ? 'videoUrl' : 'address',
    address: latestViewing?.address ?? '',
    videoUrl: latestViewing?.videoUrl ?? '',
  };
}

export function createViewingFormSchema(timeZone: string, getTime: () => number) {
  return valuesSchema.transform((values, context): ViewingInput => {
    const { locationField } = values;
    const startsAt = parseZonedDateTime(values.startsAt, timeZone);
    const location =
      locationField === 'address'
        ? normalizeSingleLineText(values.address)
        : normalizeVideoUrl(values.videoUrl);
    const { allowedLength, emptyMessage } = LOCATION_RULES[locationField];
    const lengthError = location ? getTextLengthError(location, allowedLength) : emptyMessage;

    const fieldErrors = validateViewing({ startsAt, [locationField]: location }, getTime());
    // The form selects one location, so emptyMessage replaces the error for having neither.
    delete fieldErrors.address;
    if (lengthError) fieldErrors[locationField] = lengthError;
    if (Number.isNaN(startsAt)) fieldErrors.startsAt = 'The clocks skip that time. Choose another.';
    addFieldIssues(context, fieldErrors);
    if (fieldErrors.startsAt) return z.NEVER;
    return { startsAt: new Date(startsAt).toISOString(), timeZone, [locationField]: location };
  });
}
