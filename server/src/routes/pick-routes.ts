import { z } from 'zod';

import { resolvePicks } from '../features/connections/pick-resolution';
import { createPick, deletePick, getOwnPicksView } from '../features/connections/picks';
import { getVisibleEvent } from '../features/events/event-records';
import { defineRoute } from './define-route';
import { idParams, userIdParams } from './schemas/common';
import { timestampInputSchema } from './schemas/events';
import { profileSchema } from './schemas/profiles';

const pickParams = idParams.extend(userIdParams.shape);

const pickInputSchema = z.object({
  occurredAt: timestampInputSchema
    .optional()
    .describe('When a queued pick was made. A later report or unfollow discards it.'),
});

const ownPicksSchema = z
  .object({
    areRoundsFinished: z.boolean().describe('No pick is matched until this is true.'),
    pendingUserIds: z.array(z.string()),
    matches: z.array(profileSchema).describe('isMutual is false if either has unfollowed since.'),
  })
  .meta({ id: 'OwnPicks' });

export const pickRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{id}/picks',
    operationId: 'getOwnPicks',
    summary: 'Read my Talk again picks, and those that were matched',
    access: 'user',
    params: idParams,
    response: ownPicksSchema,
    handle({ context, session, getViewer, params }) {
      const event = getVisibleEvent(context, session.userId, params.id);
      resolvePicks(context, event);
      return getOwnPicksView(context, getViewer(), event);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/events/{id}/picks/{userId}',
    operationId: 'createPick',
    summary: 'Privately pick an attendee; two picks of each other become a mutual follow',
    access: 'user',
    params: pickParams,
    body: pickInputSchema.optional(),
    handle({ context, session, params, body, writeOnce }) {
      const event = getVisibleEvent(context, session.userId, params.id);
      const pick = { pickerId: session.userId, targetId: params.userId };
      writeOnce(() => createPick(context, event, pick, body?.occurredAt));
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/events/{id}/picks/{userId}',
    operationId: 'deletePick',
    summary: 'Undo a pick that has not been matched',
    access: 'user',
    params: pickParams,
    handle({ context, session, params, writeOnce }) {
      const event = getVisibleEvent(context, session.userId, params.id);
      const pick = { eventId: event.id, pickerId: session.userId, targetId: params.userId };
      writeOnce(() => deletePick(context, pick));
    },
  }),
];
