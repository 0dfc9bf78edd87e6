import { z } from 'zod';

import { listConnections, RELATIONSHIP_TYPES } from '../features/connections/connection-list';
import { followUser, unfollowUser } from '../features/connections/follows';
import { getNote, saveNote } from '../features/notes/notes';
import { getFollowState } from '../features/relationships/relationships';
import { TEXT_LENGTHS } from '../shared/limits';
import { defineRoute } from './define-route';
import {
  createMultilineSchema,
  createPageSchema,
  eventSummarySchema,
  idSchema,
  pageQuery,
  userIdParams,
} from './schemas/common';
import { followStateSchema, profileSchema } from './schemas/profiles';

const connectionSchema = z
  .object({ ...profileSchema.shape, sourceEvent: eventSummarySchema.optional() })
  .meta({ id: 'Connection' });

const noteSchema = z.object({ text: z.string() }).meta({ id: 'Note' });

export const connectionRoutes = [
  defineRoute({
    method: 'get',
    path: '/follows',
    operationId: 'listConnections',
    summary: 'List followees, followers or mutual follows, latest first',
    access: 'user',
    query: pageQuery.extend({ relationshipType: z.enum(RELATIONSHIP_TYPES) }),
    response: createPageSchema(connectionSchema)
      .extend({ counts: z.object({ following: z.int(), followers: z.int(), mutual: z.int() }) })
      .meta({ id: 'ConnectionPage' }),
    handle: ({ context, getViewer, query }) => listConnections(context, getViewer(), query),
  }),
  defineRoute({
    method: 'post',
    path: '/follows',
    operationId: 'followUser',
    summary: 'Follow a user',
    access: 'user',
    rateLimit: 'follow',
    body: z.object({
      followeeId: idSchema,
      sourceEventId: idSchema
        .nullish()
        .describe('Recorded only when both users attended that event.'),
    }),
    response: followStateSchema,
    handle({ context, getViewer, body, writeOnce }) {
      writeOnce(() => followUser(context, getViewer(), body));
      return getFollowState(getViewer(), body.followeeId);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/follows/{userId}',
    operationId: 'unfollowUser',
    summary: 'Unfollow a user',
    access: 'user',
    params: userIdParams,
    response: followStateSchema,
    handle({ context, session, getViewer, params, writeOnce }) {
      writeOnce(() => unfollowUser(context, session.userId, params.userId));
      return getFollowState(getViewer(), params.userId);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/notes/{userId}',
    operationId: 'getNote',
    summary: 'Read my private note about a user',
    access: 'user',
    params: userIdParams,
    response: noteSchema,
    handle: ({ context, getViewer, params }) => getNote(context, getViewer(), params.userId),
  }),
  defineRoute({
    method: 'put',
    path: '/notes/{userId}',
    operationId: 'saveNote',
    summary: 'Save my private note about a user; empty text deletes it',
    access: 'user',
    params: userIdParams,
    body: z.object({ text: createMultilineSchema(TEXT_LENGTHS.note) }),
    response: noteSchema,
    handle({ context, getViewer, params, body, writeOnce }) {
      const viewer = getViewer();
      writeOnce(() => saveNote(context, viewer, params.userId, body.text));
      return getNote(context, viewer, params.userId);
    },
  }),
];
