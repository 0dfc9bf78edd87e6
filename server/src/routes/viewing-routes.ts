import { z } from 'zod';

import { createViewingView } from '../features/messages/message-records';
import { changeViewingState, suggestViewing } from '../features/viewings/viewing-changes';
import { getOwnViewing } from '../features/viewings/viewing-records';
import { defineRoute } from './define-route';
import { idParams, userIdParams } from './schemas/common';
import { viewingInputSchema, viewingSchema } from './schemas/messages';

export const viewingRoutes = [
  defineRoute({
    method: 'post',
    path: '/conversations/{userId}/viewings',
    operationId: 'suggestViewing',
    summary: 'Suggest a viewing to a mutual follow, in place of any unanswered one',
    access: 'user',
    rateLimit: 'viewing',
    params: userIdParams,
    body: viewingInputSchema,
    response: viewingSchema,
    handle({ context, session, getViewer, params, body, createOnce }) {
      const viewingId = createOnce(() => suggestViewing(context, getViewer(), params.userId, body));
      return createViewingView(getOwnViewing(context, session.userId, viewingId));
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/viewings/{id}',
    operationId: 'changeViewingState',
    summary: 'Accept, decline or cancel a viewing',
    access: 'user',
    params: idParams,
    body: z.object({
      state: z.enum(['accepted', 'declined', 'cancelled'], 'Choose accept, decline or cancel.'),
    }),
    response: viewingSchema,
    handle({ context, session, params, body, writeOnce }) {
      writeOnce(() => changeViewingState(context, session.userId, params.id, body.state));
      return createViewingView(getOwnViewing(context, session.userId, params.id));
    },
  }),
];
