import { z } from 'zod';

import { listConversations } from '../features/messages/conversation-list';
import { sendMessage } from '../features/messages/message-delivery';
import { listMessages } from '../features/messages/message-history';
import { markMessagesRead } from '../features/messages/unread-messages';
import { TEXT_LENGTHS } from '../shared/limits';
import { normalizeMessageText } from '../shared/text';
import { defineRoute } from './define-route';
import {
  createPageSchema,
  createTextSchema,
  eventSummarySchema,
  pageQuery,
  userIdParams,
} from './schemas/common';
import { conversationListSchema, messageSchema } from './schemas/messages';

const SEQUENCE_MESSAGE = 'Open the conversation again and retry.';

export const messageRoutes = [
  defineRoute({
    method: 'get',
    path: '/conversations',
    operationId: 'listConversations',
    summary: 'List my conversations, latest first, and the ended ones that I can still report',
    access: 'user',
    response: conversationListSchema,
    handle: ({ context, session }) => listConversations(context, session.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/{userId}/messages',
    operationId: 'listMessages',
    summary: 'List the messages between me and a user, newest first',
    access: 'user',
    params: userIdParams,
    query: pageQuery.extend({
      cursor: z
        .string()
        .regex(/^\d{1,15}$/, SEQUENCE_MESSAGE)
        .transform(Number)
        .optional()
        .describe('A sequence number. The page holds the messages before it.'),
    }),
    response: createPageSchema(messageSchema)
      .extend({ sourceEvent: eventSummarySchema.optional() })
      .meta({ id: 'MessagePage' }),
    handle: ({ context, getViewer, params, query }) =>
      listMessages(context, getViewer(), params.userId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations/{userId}/messages',
    operationId: 'sendMessage',
    summary: 'Send a message to a mutual follow; a repeated id sends it once',
    access: 'user',
    rateLimit: 'message',
    params: userIdParams,
    body: z.object({
      id: z.guid('Use a UUID.'),
      text: createTextSchema(TEXT_LENGTHS.message, normalizeMessageText),
    }),
    response: messageSchema,
    // body.id takes the place of an Idempotency-Key, and never expires.
    handle: ({ context, getViewer, params, body }) =>
      context.transactions.run(() => sendMessage(context, getViewer(), params.userId, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations/{userId}/read',
    operationId: 'markMessagesRead',
    summary: 'Mark the messages up to a sequence number as read',
    access: 'user',
    params: userIdParams,
    body: z.object({ sequence: z.int(SEQUENCE_MESSAGE).min(1) }),
    handle({ context, getViewer, params, body, writeOnce }) {
      writeOnce(() => markMessagesRead(context, getViewer(), params.userId, body.sequence));
    },
  }),
];
