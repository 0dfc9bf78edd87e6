import { z } from 'zod';

import { CURSOR_PATTERN, parseCursor } from '../../lib/pagination';
import { DISTANCE_BANDS } from '../../shared/distance';
import { DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, type Range } from '../../shared/limits';
import { normalizeMultilineText, normalizeSingleLineText } from '../../shared/text';
import { applyTextRules } from '../../shared/text-rules';

export const errorSchema = z
  .object({
    code: z.string(),
    message: z.string(),
    fieldErrors: z.record(z.string(), z.string()).optional(),
  })
  .meta({ id: 'ErrorResponse' });

export const idSchema = z.string('This is required.').min(1).max(64);
export const userIdParams = z.object({ userId: idSchema });
export const idParams = z.object({ id: idSchema });

export const timestampSchema = z.string().meta({ format: 'date-time' });
export const dateSchema = z.iso.date('Choose a date, like 2027-03-31.');
export const binarySchema = z
  .custom<Buffer>((value) => Buffer.isBuffer(value), 'Choose a photo.')
  .meta({ type: 'string', format: 'binary' });

export const distanceBandSchema = z.enum(DISTANCE_BANDS).meta({ id: 'DistanceBand' });

const POINT_MESSAGE = 'Pick a point on the map.';
export const coordinatesSchema = z.object(
  {
    lat: z.number(POINT_MESSAGE).min(-90).max(90),
    lng: z.number(POINT_MESSAGE).min(-180).max(180),
  },
  POINT_MESSAGE,
);

// JavaScript prints a number below 1e-6 with an exponent.
const NUMBER_PATTERN = String.raw`\s*-?\d+(\.\d+)?(e-\d+)?\s*`;

/** Parses the query value "lat,lng". */
export const nearSchema = z
  .string()
  .regex(new RegExp(`^${NUMBER_PATTERN},${NUMBER_PATTERN}$`), 'Use the form lat,lng.')
  .transform((text) => {
    const [lat = NaN, lng = NaN] = text.split(',').map(Number);
    return { lat, lng };
  })
  .refine((point) => coordinatesSchema.safeParse(point).success, POINT_MESSAGE);

export function createIntegerSchema({ min, max }: Range) {
  return z
    .int(`Enter a whole number from ${min} to ${max.toLocaleString('en-US')}.`)
    .min(min)
    .max(max);
}

export function createTextSchema(allowedLength: Range, normalizeText: (text: string) => string) {
  return applyTextRules(z.string('This is required.'), { allowedLength, normalizeText }).meta({
    minLength: allowedLength.min,
    maxLength: allowedLength.max,
  });
}

export function createSingleLineSchema(allowedLength: Range) {
  return createTextSchema(allowedLength, normalizeSingleLineText);
}

export function createMultilineSchema(allowedLength: Range) {
  return createTextSchema(allowedLength, normalizeMultilineText);
}

export const pageQuery = z.object({
  cursor: z
    .string()
    .regex(CURSOR_PATTERN, 'Refresh the list and try again.')
    .transform(parseCursor)
    .optional(),
  limit: z.coerce
    .number(`Ask for 1 to ${MAX_PAGE_SIZE} items at a time.`)
    .int()
    .min(1)
    .max(MAX_PAGE_SIZE)
    .default(DEFAULT_PAGE_SIZE),
});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}

export const profileSummarySchema = z
  .object({ userId: z.string(), firstName: z.string(), photoUrl: z.string().nullable().optional() })
  .meta({ id: 'ProfileSummary' });

export const eventSummarySchema = z
  .object({
    id: z.string(),
    title: z.string(),
    venueName: z.string(),
    neighborhoodLabel: z.string(),
    startsAt: timestampSchema,
    timeZone: z.string(),
  })
  .meta({ id: 'EventSummary' });
