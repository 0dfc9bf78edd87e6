import { z } from 'zod';

import type { StreamMessage } from '../../features/app-context';
import { TIME_AND_VENUE_FIELDS } from '../../shared/event-changes';
import { NOTIFICATION_TYPES } from '../../shared/notification-types';
import { eventSummarySchema, profileSummarySchema, timestampSchema } from './common';
import { hostMessageSchema } from './events';
import { roundSchema } from './live-events';
import { conversationSchema, messageSchema } from './messages';
import { followStateSchema } from './profiles';

export const notificationSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    type: z.enum(NOTIFICATION_TYPES),
    refId: z
      .string()
      .describe(
        'A user id for newFollower, mutual and stillLooking, a viewing id for the viewing types, and otherwise an event id.',
      ),
    createdAt: timestampSchema,
    read: z.boolean(),
    shouldAlert: z.boolean().describe('False when the user turned off alerts of this type.'),
    event: eventSummarySchema.optional(),
    hostMessage: hostMessageSchema.optional(),
    viewing: z.object({ startsAt: timestampSchema, timeZone: z.string() }).optional(),
    eventChange: z
      .object({
        changedFields: z.array(z.enum(TIME_AND_VENUE_FIELDS)),
        endsAt: timestampSchema,
        venueAddress: z.string(),
      })
      .optional()
      .describe('For eventChanged: what the edit changed, and the current end and address.'),
    profile: z
      .object({
        ...profileSummarySchema.shape,
        ...followStateSchema.shape,
        hasContactText: z.boolean().optional().describe('Present while the follow is mutual.'),
      })
      .optional(),
  })
  .meta({ id: 'NotificationRecord' });

export const notificationSettingsSchema = z
  .object({
    newEvent: z.boolean(),
    eventReminder: z.boolean(),
    newFollower: z.boolean(),
    newMessage: z.boolean(),
    isEmailEnabled: z.boolean().describe('The "Email me" toggle, on which optional mail depends.'),
  })
  .meta({ id: 'NotificationSettings' });

export const streamMessageSchema = z
  .union([
    z.object({ type: z.literal('ready') }),
    z.object({ type: z.literal('heartbeat') }),
    z.object({ type: z.literal('notification'), notification: notificationSchema }),
    z.object({ type: z.literal('profileUpdated'), userId: z.string() }),
    z.object({
      type: z.literal('conversationUpdated'),
      conversation: conversationSchema,
      message: messageSchema.optional().describe('The new message, in full.'),
    }),
    z.object({ type: z.literal('conversationEnded'), userId: z.string() }),
    z.object({
      type: z.literal('eventUpdated'),
      eventId: z.string(),
      round: roundSchema.optional().describe('For an attendee, when nothing else has changed.'),
    }),
    z.object({
      type: z.literal('waitlistMoved'),
      eventId: z.string(),
      waitlistPos: z.int(),
      waitlistCount: z.int(),
    }),
  ])
  .meta({ id: 'StreamMessage' }) satisfies z.ZodType<StreamMessage>;
