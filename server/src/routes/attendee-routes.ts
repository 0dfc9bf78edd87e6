import { z } from 'zod';

import { resolvePicks } from '../features/connections/pick-resolution';
import { getHostedEvent, getVisibleEvent, isEventHost } from '../features/events/event-records';
import { setAttendance } from '../features/live-events/attendance';
import {
  getAttendee,
  listAttendees,
  listMetProfiles,
} from '../features/live-events/attendee-lists';
import { removeAttendee } from '../features/live-events/attendee-removal';
import { getHostSummary } from '../features/live-events/host-summary';
import { addWalkIn } from '../features/live-events/walk-ins';
import { defineRoute } from './define-route';
import { idParams, pageQuery, userIdParams } from './schemas/common';
import {
  attendanceInputSchema,
  attendeePageSchema,
  attendeeSchema,
  hostSummarySchema,
  metProfilePageSchema,
  removalQuerySchema,
  walkInInputSchema,
} from './schemas/live-events';

export const attendeeRoutes = [
  defineRoute({
    method: 'get',
    path: '/events/{id}/attendees',
    operationId: 'listAttendees',
    summary: 'List the RSVPs for the host, or the met profiles for an attendee',
    access: 'user',
    params: idParams,
    query: pageQuery,
    response: z.union([attendeePageSchema, metProfilePageSchema]),
    handle({ context, session, getViewer, params, query }) {
      const event = getVisibleEvent(context, session.userId, params.id);
      return isEventHost(event, session)
        ? listAttendees(context, getViewer(), event, query)
        : listMetProfiles(context, getViewer(), event, query);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/events/{id}/attendees/{userId}',
    operationId: 'setAttendance',
    summary: 'Check an attendee in or out, or admit one from the waitlist',
    access: 'host',
    params: idParams.extend(userIdParams.shape),
    body: attendanceInputSchema,
    handle({ context, session, params, body, writeOnce }) {
      const event = getHostedEvent(context, session.userId, params.id);
      writeOnce(() => setAttendance(context, event, params.userId, body.attendance, body));
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/events/{id}/attendees/{userId}',
    operationId: 'removeAttendee',
    summary: 'Remove an RSVP, with notice; that user cannot rejoin',
    access: 'host',
    params: idParams.extend(userIdParams.shape),
    query: removalQuerySchema,
    handle({ context, session, params, query, writeOnce }) {
      const event = getHostedEvent(context, session.userId, params.id);
      writeOnce(() => removeAttendee(context, event, params.userId, query.occurredAt));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/events/{id}/walk-ins',
    operationId: 'addWalkIn',
    summary: 'Check in a guest who has no account',
    access: 'host',
    params: idParams,
    body: walkInInputSchema,
    response: attendeeSchema,
    handle({ context, session, getViewer, params, body, createOnce }) {
      const event = getHostedEvent(context, session.userId, params.id);
      const userId = createOnce(() => addWalkIn(context, event, body));
      return getAttendee(context, getViewer(), event, userId);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/events/{id}/met-profiles',
    operationId: 'listMetProfiles',
    summary: 'List my partners, then the other attendees, once the rounds are finished',
    access: 'user',
    params: idParams,
    query: pageQuery,
    response: metProfilePageSchema,
    handle({ context, session, getViewer, params, query }) {
      const event = getVisibleEvent(context, session.userId, params.id);
      resolvePicks(context, event);
      return listMetProfiles(context, getViewer(), event, query);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/events/{id}/summary',
    operationId: 'getHostSummary',
    summary: 'Read the totals of my event',
    access: 'host',
    params: idParams,
    response: hostSummarySchema,
    handle: ({ context, session, params }) =>
      getHostSummary(context, getHostedEvent(context, session.userId, params.id)),
  }),
];
