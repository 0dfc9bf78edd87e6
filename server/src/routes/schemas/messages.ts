import { z } from 'zod';

import { isTimeZoneName } from '../../lib/time-zones';
import { TEXT_LENGTHS } from '../../shared/limits';
import { VIEWING_ACTIONS, VIEWING_STATES } from '../../shared/viewings';
import { createSingleLineSchema, timestampSchema } from './common';
import { timestampInputSchema } from './events';

const TIME_ZONE_MESSAGE = 'Use a time zone such as America/New_York.';

export const viewingInputSchema = z
  .object({
    startsAt: timestampInputSchema,
    timeZone: z.string(TIME_ZONE_MESSAGE).max(64).refine(isTimeZoneName, TIME_ZONE_MESSAGE),
    address: createSingleLineSchema(TEXT_LENGTHS.viewingAddress).nullish(),
    videoUrl: createSingleLineSchema(TEXT_LENGTHS.videoUrl).nullish(),
  })
  .meta({ id: 'ViewingInput', description: 'Holds either address or an HTTPS videoUrl.' });

export const viewingSchema = z
  .object({
    id: z.string(),
    state: z.enum(VIEWING_STATES),
    suggesterId: z.string(),
    startsAt: timestampSchema,
    timeZone: z.string(),
    address: z.string().nullable(),
    videoUrl: z.string().nullable(),
    isMeetUp: z.boolean().describe('True between two seekers.'),
  })
  .meta({ id: 'Viewing' });

export const messageSchema = z
  .object({
    id: z.string(),
    sequence: z.int().describe('Counts up from 1 within the conversation, without gaps.'),
    senderId: z.string(),
    text: z.string().describe('Empty in a message that records a viewingAction.'),
    createdAt: timestampSchema,
    viewingAction: z.enum(VIEWING_ACTIONS).optional(),
    viewing: viewingSchema.optional(),
  })
  .meta({ id: 'Message' });

export const conversationSchema = z
  .object({
    userId: z.string().describe('The other user.'),
    firstName: z.string(),
    unreadCount: z.int().describe('0 unless the follow is mutual.'),
    lastMessage: messageSchema,
    alertMessage: messageSchema.optional(),
  })
  .meta({
    id: 'Conversation',
    description:
      'alertMessage is the latest unread message, while the newMessage toggle is on. Both texts are shortened.',
  });

export const conversationListSchema = z
  .object({
    conversations: z.array(conversationSchema),
    endedConversations: z.array(z.object({ id: z.string().describe('A targetId for a report.') })),
  })
  .meta({ id: 'ConversationList' });
