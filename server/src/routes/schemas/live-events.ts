import { z } from 'zod';

import { createPageSchema, profileSummarySchema, timestampSchema } from './common';
import { rsvpSchema } from './events';
import { profileSchema } from './profiles';

const attendeeSchema = z
  .object({
    ...profileSummarySchema.shape,
    ...rsvpSchema.shape,
    checkedInAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Attendee' });

const metProfileSchema = z
  .object({
    ...profileSchema.shape,
    roundNumber: z
      .int()
      .nullable()
      .describe('Null when the viewer shared no table with this attendee.'),
    note: z.string(),
  })
  .meta({ id: 'MetProfile' });

export const attendeePageSchema = createPageSchema(attendeeSchema).meta({ id: 'AttendeePage' });
export const metProfilePageSchema = createPageSchema(metProfileSchema).meta({
  id: 'MetProfilePage',
});

export const roundSchema = z
  .object({
    roundNumber: z.int().describe('0 before the first round.'),
    roundCount: z.int(),
    serverTime: timestampSchema,
    endsAt: timestampSchema.nullable(),
    durationMs: z.int(),
    remainingMs: z.int().describe('At serverTime. It stays constant while isPaused is true.'),
    isPaused: z.boolean(),
    isFinished: z.boolean(),
    pairs: z.array(z.object({ tableNumber: z.int(), userIds: z.array(z.string()) })),
    unpairedUserIds: z.array(z.string()),
    partner: profileSchema.optional(),
    hasRemainingPairs: z.boolean().optional().describe('For the host only.'),
  })
  .meta({ id: 'Round' });

export const hostSummarySchema = z
  .object({
    attendedCount: z.int(),
    noShowCount: z.int(),
    roundCount: z.int(),
    mutualFollowCount: z.int(),
  })
  .meta({ id: 'HostSummary' });
