import { z } from 'zod';

import { ATTENDANCE_VALUES } from '../../shared/attendance';
import { NUMBER_RANGES, TEXT_LENGTHS } from '../../shared/limits';
import {
  createIntegerSchema,
  createPageSchema,
  createSingleLineSchema,
  idSchema,
  profileSummarySchema,
  timestampSchema,
} from './common';
import { rsvpSchema, timestampInputSchema } from './events';
import { profileSchema, roleSchema } from './profiles';

const roundNumberSchema = createIntegerSchema(NUMBER_RANGES.roundCount);
const actionTimeSchema = timestampInputSchema
  .optional()
  .describe('When the host acted, for a request that was queued. Defaults to now.');

const capacityIncreaseSchema = z
  .boolean()
  .optional()
  .describe('Raises capacity by one if the admission finds the event full.');

export const removalQuerySchema = z.object({ occurredAt: actionTimeSchema });

export const attendanceInputSchema = z.object({
  attendance: z.enum(ATTENDANCE_VALUES),
  confirmsCapacityIncrease: capacityIncreaseSchema,
  occurredAt: actionTimeSchema,
});

export const walkInInputSchema = z
  .object({
    id: z.uuid().optional().describe('The userId is "walk-in-" and this id, which is used once.'),
    firstName: createSingleLineSchema(TEXT_LENGTHS.firstName),
    role: roleSchema,
    isAdult: z.literal(true, 'Confirm that they’re 18 or older.'),
    confirmsCapacityIncrease: capacityIncreaseSchema,
    occurredAt: actionTimeSchema,
  })
  .meta({ id: 'WalkInInput' });

export const roundStartSchema = z.object({
  roundNumber: roundNumberSchema,
  planId: idSchema.optional().describe('The plan that the host ran. Defaults to the current one.'),
  startedAt: actionTimeSchema,
});

export const timerActionSchema = z.object({
  roundNumber: roundNumberSchema.optional().describe('Nothing changes once a later round began.'),
  occurredAt: actionTimeSchema,
});

const guestSchema = z
  .object({ userId: z.string(), firstName: z.string(), role: roleSchema, isWalkIn: z.boolean() })
  .meta({ id: 'Guest', description: 'An attendee without a profile.' });

export const attendeeSchema = z
  .object({
    ...profileSummarySchema.shape,
    ...guestSchema.shape,
    ...rsvpSchema.shape,
    hasProfile: z.boolean(),
    checkedInAt: timestampSchema.nullable(),
    hasHadTable: z.boolean(),
    wasWaitlisted: z.boolean().describe('True once the host has admitted them from the waitlist.'),
  })
  .meta({ id: 'Attendee' });

const metRoundNumberSchema = z
  .int()
  .nullable()
  .describe('Null when the viewer shared no table with this attendee.');

const metProfileSchema = z
  .object({ ...profileSchema.shape, roundNumber: metRoundNumberSchema, note: z.string() })
  .meta({ id: 'MetProfile' });

const metGuestSchema = z
  .object({ ...guestSchema.shape, roundNumber: metRoundNumberSchema })
  .meta({ id: 'MetGuest' });

export const attendeePageSchema = createPageSchema(attendeeSchema).meta({ id: 'AttendeePage' });
export const metProfilePageSchema = createPageSchema(metProfileSchema)
  .extend({ guests: z.array(metGuestSchema).describe('The first page holds all of them.') })
  .meta({ id: 'MetProfilePage' });

const roundPairsSchema = z.object({
  pairs: z.array(z.object({ tableNumber: z.int(), userIds: z.array(z.string()) })),
  unpairedUserIds: z.array(z.string()),
});

const ownTableSchema = z
  .object({
    roundNumber: z.int(),
    tableNumber: z.int().nullable().describe('Null, as partner is, for an unpaired round.'),
    partner: z.object({ ...guestSchema.shape, hasProfile: z.boolean() }).nullable(),
  })
  .meta({ id: 'OwnTable' });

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
    ...roundPairsSchema.shape,
    hasNextRound: z.boolean().describe('The plan has a further round, even if isFinished is true.'),
    hasRemainingPairs: z.boolean().optional().describe('For the host. It ignores roundCount.'),
    rsvp: rsvpSchema.optional(),
    partner: profileSchema.optional(),
    partnerNote: z.string().optional().describe('The viewer’s private note about partner.'),
    guestPartner: guestSchema.optional(),
    hasPartnerLeft: z.boolean().optional().describe('Accompanies partner and guestPartner.'),
    startedTables: z
      .array(ownTableSchema)
      .optional()
      .describe('For an attendee, up to this round.'),
    nextTables: z.array(ownTableSchema).optional().describe('For an attendee.'),
  })
  .meta({ id: 'Round' });

export const pairingPlanSchema = z
  .object({
    planId: z.string().optional().describe('For the host, while a round can start.'),
    serverTime: timestampSchema,
    rounds: z
      .array(z.object({ roundNumber: z.int(), ...roundPairsSchema.shape }))
      .describe('The rounds that have not started. They end early if no new pair remains.'),
  })
  .meta({ id: 'PairingPlan' });

export const hostSummarySchema = z
  .object({
    attendedCount: z.int().describe('Includes departedCount.'),
    departedCount: z.int(),
    noShowCount: z.int(),
    roundCount: z.int(),
    mutualFollowCount: z.int(),
  })
  .meta({ id: 'HostSummary' });
