import { z } from 'zod';

import { EVENT_STATUSES } from '../../shared/event-status';
import { DEFAULT_ROUND_COUNT, NUMBER_RANGES, TEXT_LENGTHS } from '../../shared/limits';
import { RSVP_STATES } from '../../shared/rsvp-transitions';
import {
  coordinatesSchema,
  createIntegerSchema,
  createMultilineSchema,
  createPageSchema,
  createSingleLineSchema,
  distanceBandSchema,
  eventSummarySchema,
  profileSummarySchema,
  timestampSchema,
} from './common';
import { chosenLabelSchema } from './profiles';

export const timestampInputSchema = z.iso
  .datetime({ offset: true, error: 'Choose a date and time.' })
  .transform((timestamp) => Date.parse(timestamp));

const eventFieldsSchema = z.object({
  title: createSingleLineSchema(TEXT_LENGTHS.title),
  description: createMultilineSchema(TEXT_LENGTHS.description),
  venueName: createSingleLineSchema(TEXT_LENGTHS.venueName),
  venueAddress: createSingleLineSchema(TEXT_LENGTHS.venueAddress),
  ...coordinatesSchema.shape,
  neighborhoodLabel: chosenLabelSchema,
  startsAt: timestampInputSchema,
  endsAt: timestampInputSchema,
  capacity: createIntegerSchema(NUMBER_RANGES.capacity),
  roundMinutes: createIntegerSchema(NUMBER_RANGES.roundMinutes),
  roundCount: createIntegerSchema(NUMBER_RANGES.roundCount),
});

export const eventInputSchema = eventFieldsSchema
  .extend({
    id: z
      .uuid()
      .optional()
      .describe('Repeating an id returns that event as it is, and creates none.'),
    description: eventFieldsSchema.shape.description.default(''),
    roundCount: eventFieldsSchema.shape.roundCount.default(DEFAULT_ROUND_COUNT),
  })
  .meta({ id: 'EventInput' });

export const eventChangesSchema = eventFieldsSchema
  .extend({
    confirmsCheckInReset: z
      .boolean()
      .describe('Must be true for a move of startsAt that clears check-ins.'),
  })
  .partial()
  .meta({ id: 'EventChanges' });

export const rsvpInputSchema = z
  .object({
    expectedTimeAndVenue: z
      .object({
        startsAt: timestampInputSchema,
        endsAt: timestampInputSchema,
        venueName: z.string(),
        venueAddress: z.string(),
        ...coordinatesSchema.shape,
      })
      .optional()
      .describe('What the user saw. If the event differs, the response is 409 EVENT_CHANGED.'),
  })
  .meta({ id: 'RsvpInput' });

export const rsvpSchema = z
  .object({
    state: z.enum(RSVP_STATES),
    waitlistPos: z.int().nullable(),
    doorRequestedAt: timestampSchema
      .optional()
      .describe('When a waitlisted user asked for admission to the live event.'),
    isRemoved: z.boolean().optional().describe('The host removed the RSVP, which is final.'),
  })
  .meta({ id: 'Rsvp' });

export const hostMessageSchema = z
  .object({ id: z.string(), text: z.string(), createdAt: timestampSchema })
  .meta({ id: 'HostMessage' });

export const eventSchema = z
  .object({
    ...eventSummarySchema.shape,
    hostId: z.string(),
    hostFirstName: z
      .string()
      .nullable()
      .describe('Null if the host is banned, deleted or blocked by the viewer.'),
    publicUrl: z
      .string()
      .describe('The invitation page, which is 404 until the event is published.'),
    description: z.string(),
    venueAddress: z.string(),
    ...coordinatesSchema.shape,
    geohash5: z.string(),
    distanceBand: distanceBandSchema,
    endsAt: timestampSchema,
    capacity: z.int(),
    roundMinutes: z.int(),
    roundCount: z.int(),
    status: z.enum(EVENT_STATUSES),
    areRoundsFinished: z.boolean().optional().describe('From the opening of check-in to endsAt.'),
    confirmedCount: z.int(),
    waitlistCount: z.int(),
    createdAt: timestampSchema,
    strongMatchCount: z.int().nullable().describe('Null below 3.'),
    mutualAttendees: z.array(profileSummarySchema),
    rsvp: z.union([rsvpSchema, z.null()]),
    hostMessages: z
      .array(hostMessageSchema)
      .optional()
      .describe('Newest first. Present for the host and for users with a seat.'),
  })
  .meta({ id: 'Event' });

export const eventPageSchema = createPageSchema(eventSchema).meta({ id: 'EventPage' });
