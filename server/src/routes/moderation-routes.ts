import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { blockUser, listBlockedProfiles, unblockUser } from '../features/connections/blocks';
import { createEventReport } from '../features/reports/event-reports';
import { createReport } from '../features/reports/reports';
import { TEXT_LENGTHS } from '../shared/limits';
import { defineRoute } from './define-route';
import {
  createMultilineSchema,
  createPageSchema,
  idParams,
  idSchema,
  pageQuery,
  profileSummarySchema,
  timestampSchema,
  userIdParams,
} from './schemas/common';

const blockedProfileSchema = z
  .object({
    ...profileSummarySchema.shape,
    firstName: z.string().describe('Empty when the profile is unavailable, whatever the cause.'),
    blockedAt: timestampSchema,
  })
  .meta({ id: 'BlockedProfile' });

export const moderationRoutes = [
  defineRoute({
    method: 'get',
    path: '/blocks',
    operationId: 'listBlockedProfiles',
    summary: 'List the users I have blocked',
    access: 'user',
    query: pageQuery,
    response: createPageSchema(blockedProfileSchema),
    handle: ({ context, session, query }) => listBlockedProfiles(context, session.userId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/blocks',
    operationId: 'blockUser',
    summary: 'Block a user, available or not',
    access: 'user',
    rateLimit: 'block',
    body: z.object({ targetId: idSchema }),
    handle({ context, session, body, writeOnce }) {
      writeOnce(() => blockUser(context, session.userId, body.targetId));
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/blocks/{userId}',
    operationId: 'unblockUser',
    summary: 'Unblock a user',
    access: 'user',
    params: userIdParams,
    handle({ context, session, params, writeOnce }) {
      writeOnce(() => unblockUser(context, session.userId, params.userId));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary:
      'Report a profile, available or not, or an ended conversation, with our latest messages',
    access: 'user',
    rateLimit: 'report',
    body: z.object({ targetId: idSchema, reason: createMultilineSchema(TEXT_LENGTHS.reason) }),
    handle({ context, session, body, writeOnce }) {
      writeOnce(() =>
        createReport(context, { ...body, id: randomUUID(), reporterId: session.userId }),
      );
    },
  }),
  defineRoute({
    method: 'post',
    path: '/events/{id}/reports',
    operationId: 'createEventReport',
    summary: 'Report an event or its host’s messages',
    access: 'user',
    rateLimit: 'report',
    params: idParams,
    body: z.object({ reason: createMultilineSchema(TEXT_LENGTHS.reason) }),
    handle({ context, session, params, body, writeOnce }) {
      writeOnce(() =>
        createEventReport(context, { ...body, eventId: params.id, reporterId: session.userId }),
      );
    },
  }),
];
