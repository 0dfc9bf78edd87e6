import { z } from 'zod';

import { MINUTE_MS } from '@/server/src/shared/durations';
import type { EventSchedule } from '@/server/src/shared/event-status';
import { validateEventCapacity, validateEventSchedule } from '@/server/src/shared/event-validation';
import type { FieldErrors } from '@/server/src/shared/field-errors';
import { TEXT_LENGTHS } from '@/server/src/shared/limits';
import {
  type EventFields,
  type EventFormValues,
  type SavedEvent,
  toEventFormValues,
} from '@/utils/event-editor/event-form-values';
import { getSchedule } from '@/utils/events/event-state';
import {
  addFieldIssues,
  createMultilineSchema,
  createSingleLineSchema,
} from '@/utils/text/form-schemas';
import { isTimeZoneSupported } from '@/utils/text/intl-formats';
import { parseZonedDateTime } from '@/utils/time/zoned-time';

const SCHEDULE_FIELDS = ['startsAt', 'endsAt'] as const;
const MISSING_TIME_MESSAGE = 'Choose a date and time.';
const SKIPPED_TIME_MESSAGE = 'The clocks go forward then, so that time doesn’t exist.';
const UNKNOWN_ZONE_MESSAGE =
  'This phone doesn’t know the venue’s time zone. Update its system software to set the time.';

const pinSchema = z.object({
  lat: z.number(),
  lng: z.number(),
  neighborhoodLabel: z.string().optional(),
  timeZone: z.string(),
  isPicked: z.boolean(),
});

const formValuesSchema = z.object({
  title: z.string(),
  description: z.string(),
  pin: pinSchema,
  venueName: z.string(),
  venueAddress: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  capacity: z.int(),
  roundMinutes: z.int(),
  roundCount: z.int(),
});

export const unsentEventSchema = z.object({ id: z.string(), values: formValuesSchema });

/** A time that is empty or does not exist is NaN. */
function parseSchedule(values: EventFormValues, savedEvent?: SavedEvent): EventSchedule {
  function parseTime(field: keyof EventSchedule): number {
    const { timeZone } = values.pin;
    // The form holds neither seconds nor which occurrence of a repeated hour was saved.
    if (savedEvent?.timeZone === timeZone && toEventFormValues(savedEvent)[field] === values[field])
      return Date.parse(savedEvent[field]);
    return values[field] === '' ? NaN : parseZonedDateTime(values[field], timeZone);
  }

  return { startsAt: parseTime('startsAt'), endsAt: parseTime('endsAt') };
}

/** Returns by how many minutes the rounds outlast the event, or 0 while a time is missing. */
export function countExcessRoundMinutes(values: EventFormValues): number {
  const { startsAt, endsAt } = parseSchedule(values);
  const durationMinutes = (endsAt - startsAt) / MINUTE_MS;
  return durationMinutes > 0
    ? Math.max(values.roundCount * values.roundMinutes - durationMinutes, 0)
    : 0;
}

function validateSchedule(
  values: EventFormValues,
  now: number,
  savedEvent?: SavedEvent,
): FieldErrors {
  const schedule = parseSchedule(values, savedEvent);
  const savedSchedule = savedEvent && getSchedule(savedEvent);
  const fieldErrors = validateEventSchedule(schedule, now, savedSchedule);
  for (const field of SCHEDULE_FIELDS) {
    if (Number.isNaN(schedule[field]))
      fieldErrors[field] = values[field] === '' ? MISSING_TIME_MESSAGE : SKIPPED_TIME_MESSAGE;
  }

  // A time in an unsupported zone would be parsed in the phone's own zone.
  const { timeZone } = values.pin;
  const isScheduleChanged =
    timeZone !== savedEvent?.timeZone ||
    SCHEDULE_FIELDS.some((field) => schedule[field] !== savedSchedule?.[field]);
  if (isScheduleChanged && !isTimeZoneSupported(timeZone)) fieldErrors.pin = UNKNOWN_ZONE_MESSAGE;
  return fieldErrors;
}

function toEventFields(values: EventFormValues, savedEvent?: SavedEvent): EventFields {
  const { pin, ...fields } = values;
  const { startsAt, endsAt } = parseSchedule(values, savedEvent);
  return {
    ...fields,
    lat: pin.lat,
    lng: pin.lng,
    ...(pin.neighborhoodLabel && { neighborhoodLabel: pin.neighborhoodLabel }),
    startsAt: new Date(startsAt).toISOString(),
    endsAt: new Date(endsAt).toISOString(),
  };
}

/** The steppers keep the numbers within NUMBER_RANGES. */
export function createEventFormSchema(now: number, savedEvent?: SavedEvent, confirmedCount = 0) {
  return formValuesSchema
    .extend({
      title: createSingleLineSchema(TEXT_LENGTHS.title, 'Give your event a title.'),
      description: createMultilineSchema(TEXT_LENGTHS.description),
      pin: pinSchema.refine(({ isPicked }) => isPicked, 'Drop a pin on the venue.'),
      venueName: createSingleLineSchema(TEXT_LENGTHS.venueName, 'Enter the venue’s name.'),
      venueAddress: createSingleLineSchema(TEXT_LENGTHS.venueAddress, 'Enter the venue’s address.'),
    })
    .superRefine((values, context) =>
      addFieldIssues(context, {
        ...validateSchedule(values, now, savedEvent),
        ...validateEventCapacity(values.capacity, confirmedCount),
      }),
    )
    .transform((values) => toEventFields(values, savedEvent));
}

/** A field in unconfirmedFields counts as changed, because its value on the server is unknown. */
export function getChangedFields(
  savedFields: EventFields,
  fields: EventFields,
  unconfirmedFields: Partial<EventFields> = {},
): Partial<EventFields> {
  const changes = Object.fromEntries(
    Object.entries(fields).filter(
      ([name, value]) =>
        name in unconfirmedFields || value !== savedFields[name as keyof EventFields],
    ),
  );
  // The server gives a moved pin its nearest name, unless the request holds another.
  const isPinMoved = 'lat' in changes || 'lng' in changes;
  return isPinMoved ? { ...changes, neighborhoodLabel: fields.neighborhoodLabel } : changes;
}
