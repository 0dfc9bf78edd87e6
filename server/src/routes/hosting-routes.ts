import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { createEvent, deleteDraft, updateEvent } from '../features/event-editor/event-editing';
import { cancelEvent, publishEvent } from '../features/event-editor/event-lifecycle';
import { sendHostMessage } from '../features/event-editor/host-messages';
import { getEventView } from '../features/event-listings/event-view';
import { getHostedEvent } from '../features/events/event-records';
import { TEXT_LENGTHS } from '../shared/limits';
import { defineRoute } from './define-route';
import { createMultilineSchema, idParams } from './schemas/common';
import { eventChangesSchema, eventInputSchema, eventSchema } from './schemas/events';

export const hostingRoutes = [
  defineRoute({
    method: 'post',
    path: '/events',
    operationId: 'createEvent',
    summary: 'Create a draft',
    access: 'host',
    body: eventInputSchema,
    response: eventSchema,
    handle({ context, session, getViewer, body, createOnce }) {
      const eventId = createOnce(
        () =>
          createEvent(context, { ...body, id: body.id ?? randomUUID(), hostId: session.userId }).id,
      );
      return getEventView(context, getViewer(), eventId);
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/events/{id}',
    operationId: 'updateEvent',
    summary: 'Edit my event',
    access: 'host',
    rateLimit: 'eventUpdate',
    params: idParams,
    body: eventChangesSchema,
    response: eventSchema,
    handle({ context, session, getViewer, params, body, writeOnce }) {
      writeOnce(() =>
        updateEvent(context, getHostedEvent(context, session.userId, params.id), body),
      );
      return getEventView(context, getViewer(), params.id);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/events/{id}',
    operationId: 'deleteDraft',
    summary: 'Delete my draft',
    access: 'host',
    params: idParams,
    handle({ context, session, params, writeOnce }) {
      writeOnce(() => deleteDraft(context, getHostedEvent(context, session.userId, params.id)));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/events/{id}/publish',
    operationId: 'publishEvent',
    summary: 'Publish my draft and notify nearby users',
    access: 'host',
    params: idParams,
    response: eventSchema,
    handle({ context, session, getViewer, params, writeOnce }) {
      writeOnce(() => publishEvent(context, getHostedEvent(context, session.userId, params.id)));
      return getEventView(context, getViewer(), params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/events/{id}/cancel',
    operationId: 'cancelEvent',
    summary: 'Cancel my event and notify its RSVPs',
    access: 'host',
    params: idParams,
    response: eventSchema,
    handle({ context, session, getViewer, params, writeOnce }) {
      writeOnce(() => cancelEvent(context, getHostedEvent(context, session.userId, params.id)));
      return getEventView(context, getViewer(), params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/events/{id}/host-messages',
    operationId: 'sendHostMessage',
    summary: 'Notify and email everyone with a seat at my event',
    access: 'host',
    params: idParams,
    body: z.object({ text: createMultilineSchema(TEXT_LENGTHS.hostMessage) }),
    response: eventSchema,
    handle({ context, session, getViewer, params, body, writeOnce }) {
      writeOnce(() =>
        sendHostMessage(context, getHostedEvent(context, session.userId, params.id), body.text),
      );
      return getEventView(context, getViewer(), params.id);
    },
  }),
];
