import { MINUTE_MS } from '../../../server/src/shared/durations';

/** Creates an event whose check-in is open, with an RSVP for each first name. */
export async function createOpenEvent(server, firstNames, eventFields = {}) {
  const event = await server.createEvent({ startsInMs: 10 * MINUTE_MS, ...eventFields });
  return { event, attendees: await server.createAttendees(event, firstNames) };
}

export async function setAttendance(event, attendees, attendance) {
  for (const { userId } of attendees)
    await event.host.api.put(`${event.path}/attendees/${userId}`, { attendance });
}

export function startRound(event, roundNumber) {
  return event.host.api.post(`${event.path}/rounds`, { roundNumber });
}

export async function findOwnEventPath(user, title) {
  const { items } = await user.api.get('/me/events');
  return `/events/${items.find((event) => event.title === title).id}`;
}
