import { z } from 'zod';

import { getHostedEvent, getVisibleEvent, isEventHost } from '../features/events/event-records';
import { finishRounds, setRoundPaused, startRound } from '../features/live-events/round-control';
import { getAttendeeRoundView, getHostRoundView } from '../features/live-events/round-view';
import { NUMBER_RANGES } from '../shared/limits';
import { defineRoute } from './define-route';
import { createIntegerSchema, idParams } from './schemas/common';
import { roundSchema } from './schemas/live-events';

export const roundRoutes = [
  defineRoute({
    method: 'post',
    path: '/events/{id}/rounds',
    operationId: 'startRound',
    summary: 'End the current round and start roundNumber, once',
    access: 'host',
    params: idParams,
    body: z.object({ roundNumber: createIntegerSchema(NUMBER_RANGES.roundCount) }),
    response: roundSchema,
    handle({ context, session, params, body, writeOnce }) {
      const event = getHostedEvent(context, session.userId, params.id);
      writeOnce(() => startRound(context, event, body.roundNumber));
      return getHostRoundView(context, event);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/events/{id}/rounds/current',
    operationId: 'getCurrentRound',
    summary: 'Read the current round; an attendee gets their own pair only',
    access: 'user',
    params: idParams,
    response: roundSchema,
    handle({ context, session, getViewer, params }) {
      const event = getVisibleEvent(context, session.userId, params.id);
      return isEventHost(event, session)
        ? getHostRoundView(context, event)
        : getAttendeeRoundView(context, getViewer(), event);
    },
  }),
  defineRoute({
    method: 'patch',
    path: '/events/{id}/rounds/current',
    operationId: 'setRoundPaused',
    summary: 'Pause or resume the current round',
    access: 'host',
    params: idParams,
    body: z.object({ isPaused: z.boolean() }),
    response: roundSchema,
    handle({ context, session, params, body, writeOnce }) {
      const event = getHostedEvent(context, session.userId, params.id);
      writeOnce(() => setRoundPaused(context, event, body.isPaused));
      return getHostRoundView(context, event);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/events/{id}/rounds/finish',
    operationId: 'finishRounds',
    summary: 'End the rounds with the current one',
    access: 'host',
    params: idParams,
    response: roundSchema,
    handle({ context, session, params, writeOnce }) {
      const event = getHostedEvent(context, session.userId, params.id);
      writeOnce(() => finishRounds(context, event));
      return getHostRoundView(context, event);
    },
  }),
];
