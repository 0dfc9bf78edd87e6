import { z } from 'zod';

import { resolvePicks } from '../features/connections/pick-resolution';
import { getHostedEvent, getVisibleEvent, isEventHost } from '../features/events/event-records';
import { finishRounds, setRoundPaused, startRound } from '../features/live-events/round-control';
import {
  getAttendeePlanView,
  getAttendeeRoundView,
  getHostPlanView,
  getHostRoundView,
} from '../features/live-events/round-view';
import { defineRoute } from './define-route';
import { idParams } from './schemas/common';
import {
  pairingPlanSchema,
  roundSchema,
  roundStartSchema,
  timerActionSchema,
} from './schemas/live-events';

export const roundRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{id}/plan',
    operationId: 'getPairingPlan',
    summary: 'Read the planned rounds; an attendee gets their own pairs only',
    access: 'user',
    params: idParams,
    response: pairingPlanSchema,
    handle({ context, session, getViewer, params }) {
      const event = getVisibleEvent(context, session.userId, params.id);
      return isEventHost(event, session)
        ? getHostPlanView(context, event)
        : getAttendeePlanView(context, getViewer(), event);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/events/{id}/rounds',
    operationId: 'startRound',
    summary: 'End the current round and start roundNumber, once',
    access: 'host',
    params: idParams,
    body: roundStartSchema,
    response: roundSchema,
    handle({ context, session, params, body, writeOnce }) {
      const event = getHostedEvent(context, session.userId, params.id);
      writeOnce(() => startRound(context, event, body));
      // startRound can raise roundCount.
      return getHostRoundView(context, getHostedEvent(context, session.userId, event.id));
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
    body: timerActionSchema.extend({ isPaused: z.boolean() }),
    response: roundSchema,
    handle({ context, session, params, body, writeOnce }) {
      const event = getHostedEvent(context, session.userId, params.id);
      writeOnce(() => setRoundPaused(context, event, body));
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
    body: timerActionSchema.optional(),
    response: roundSchema,
    handle({ context, session, params, body, writeOnce }) {
      const event = getHostedEvent(context, session.userId, params.id);
      writeOnce(() => {
        finishRounds(context, event, body);
        resolvePicks(context, event);
      });
      return getHostRoundView(context, event);
    },
  }),
];
