import { z } from 'zod';

import type { AppContext } from '../features/app-context';
import { listNearbyEvents, listOwnEvents } from '../features/event-listings/event-lists';
import { createEventView, getEventView } from '../features/event-listings/event-view';
import { type EventRecord, getVisibleEvent } from '../features/events/event-records';
import { getEventByPublicCode } from '../features/invitations/invitation-view';
import { assertHasProfile } from '../features/profiles/profile-records';
import { cancelRsvp, createRsvp } from '../features/rsvps/rsvp-changes';
import { findRsvpView, type RsvpView } from '../features/rsvps/rsvp-records';
import { defineRoute } from './define-route';
import { idParams, pageQuery } from './schemas/common';
import { eventPageSchema, eventSchema, rsvpInputSchema, rsvpSchema } from './schemas/events';

function getRsvpResponse(context: AppContext, event: EventRecord, userId: string): RsvpView {
  return findRsvpView(context, event, userId) ?? { state: 'cancelled', waitlistPos: null };
}

export const eventRoutes = [
  defineRoute({
    method: 'get',
    path: '/events',
    operationId: 'listEvents',
    summary: 'List upcoming events within my radius by start time',
    access: 'user',
    query: pageQuery,
    response: eventPageSchema,
    handle: ({ context, getViewer, query }) => listNearbyEvents(context, getViewer(), query),
  }),
  defineRoute({
    method: 'get',
    path: '/me/events',
    operationId: 'listOwnEvents',
    summary: 'List the events I joined or host: future ones first, then past ones',
    access: 'user',
    query: pageQuery,
    response: eventPageSchema,
    handle: ({ context, getViewer, query }) => listOwnEvents(context, getViewer(), query),
  }),
  defineRoute({
    method: 'get',
    path: '/events/{id}',
    operationId: 'getEvent',
    summary: 'Read one event',
    access: 'user',
    params: idParams,
    response: eventSchema,
    handle: ({ context, getViewer, params }) => getEventView(context, getViewer(), params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/invitations/{code}',
    operationId: 'getEventByPublicCode',
    summary: 'Read the event of an invitation link',
    access: 'user',
    params: z.object({ code: z.string() }),
    response: eventSchema,
    handle: ({ context, getViewer, params }) =>
      createEventView(context, getViewer(), getEventByPublicCode(context, params.code)),
  }),
  defineRoute({
    method: 'post',
    path: '/events/{id}/rsvp',
    operationId: 'createRsvp',
    summary: 'Take a seat or join the waitlist; while the event is live, ask at the door',
    access: 'user',
    params: idParams,
    body: rsvpInputSchema.optional(),
    response: rsvpSchema,
    handle({ context, session, params, body, writeOnce }) {
      const event = getVisibleEvent(context, session.userId, params.id);
      assertHasProfile(context, session.userId);
      writeOnce(() => createRsvp(context, event, session.userId, body?.expectedTimeAndVenue));
      return getRsvpResponse(context, event, session.userId);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/events/{id}/rsvp',
    operationId: 'cancelRsvp',
    summary: 'Give up my seat, or leave the waitlist',
    access: 'user',
    params: idParams,
    response: rsvpSchema,
    handle({ context, session, params, writeOnce }) {
      const event = getVisibleEvent(context, session.userId, params.id);
      writeOnce(() => cancelRsvp(context, event, session.userId));
      return getRsvpResponse(context, event, session.userId);
    },
  }),
];
