import { updateRsvp } from '../../src/features/rsvps/door-records';
import { createEventInput } from './test-inputs';
import { createTestUser, createTestUsers } from './test-users';

/** Returns the event's fields, plus its host and its request path. */
export async function createDraftEvent(server, options = {}) {
  const { host = createTestUser(server, { isHost: true }), ...eventOptions } = options;
  const { body } = await host.api
    .post('/events')
    .send(createEventInput(server, eventOptions))
    .expect(200);
  return { ...body, host, path: `/events/${body.id}` };
}

export async function createPublishedEvent(server, options = {}) {
  const draft = await createDraftEvent(server, options);
  const { body } = await draft.host.api.post(`${draft.path}/publish`).expect(200);
  return { ...draft, ...body };
}

/** Creates userCount users who RSVP to the event in order, and get no confirmation mail. */
export async function createAttendees(server, event, userCount, userOptions = {}) {
  const attendees = createTestUsers(server, userCount, userOptions);
  for (const { api, userId } of attendees) {
    await api.post(`${event.path}/rsvp`).expect(200);
    updateRsvp(server.context, { eventId: event.id, userId }, { mailDueAt: null });
  }
  return attendees;
}
