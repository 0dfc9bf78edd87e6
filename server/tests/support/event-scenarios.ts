import { HOUR_MS } from '../../src/shared/durations';
import { createAttendees, createPublishedEvent } from './test-events';
import { startTestServer } from './test-server';
import { fetchJson } from './test-users';

/** Starts a server with a published event of capacity 4, 4 confirmed users and a waitlist. */
export async function setUpFullEvent({ waitlistCount = 2, serverOptions, ...eventOptions } = {}) {
  const server = await startTestServer(serverOptions);
  const event = await createPublishedEvent(server, { capacity: 4, ...eventOptions });
  const confirmedUsers = await createAttendees(server, event, 4);
  const waitlistedUsers = await createAttendees(server, event, waitlistCount);
  return { server, event, confirmedUsers, waitlistedUsers };
}

/** Starts a server with a published event and one confirmed user. */
export async function setUpConfirmedRsvp({ serverOptions, ...eventOptions } = {}) {
  const server = await startTestServer(serverOptions);
  const event = await createPublishedEvent(server, eventOptions);
  const [attendee] = await createAttendees(server, event, 1);
  return { server, event, attendee };
}

/** Starts a server whose clock is at startsAt of an event with attendeeCount checked-in users. */
export async function setUpLiveEvent({ attendeeCount = 4, ...eventOptions } = {}) {
  const server = await startTestServer();
  const event = await createPublishedEvent(server, { capacity: 60, ...eventOptions });
  server.clock.setTime(event.startsAt);
  const attendees = [];
  for (let index = 0; index < attendeeCount; index++) {
    attendees.push(await addCheckedInAttendee(server, event));
  }
  return { server, event, attendees };
}

/** Creates a user whose RSVP precedes startsAt, and leaves the clock unchanged. */
export async function addAbsentAttendee(server, event, profileFields = {}) {
  const currentTimestamp = new Date(server.clock.now()).toISOString();
  server.clock.setTime(event.startsAt, -HOUR_MS);
  const [attendee] = await createAttendees(server, event, 1, profileFields);
  server.clock.setTime(currentTimestamp);
  return attendee;
}

export async function addCheckedInAttendee(server, event, profileFields = {}) {
  const attendee = await addAbsentAttendee(server, event, profileFields);
  await setAttendance(event, attendee, 'checkedIn').expect(204);
  return attendee;
}

export function setAttendance(event, user, attendance) {
  return event.host.api.put(`${event.path}/attendees/${user.userId}`).send({ attendance });
}

export function updateEvent(event, changes) {
  return event.host.api.patch(event.path).send(changes);
}

export function cancelEvent(event) {
  return event.host.api.post(`${event.path}/cancel`);
}

export function startRound(event, roundNumber) {
  return event.host.api.post(`${event.path}/rounds`).send({ roundNumber });
}

export function shiftTimestamp(timestamp, offsetMs) {
  return new Date(Date.parse(timestamp) + offsetMs).toISOString();
}

/** Moves startsAt and endsAt by offsetMs from their values in event. */
export function rescheduleEvent(event, offsetMs) {
  return updateEvent(event, {
    startsAt: shiftTimestamp(event.startsAt, offsetMs),
    endsAt: shiftTimestamp(event.endsAt, offsetMs),
  });
}

export async function fetchRsvp(user, event) {
  return (await fetchJson(user, event.path)).rsvp;
}

export function fetchCurrentRound(user, event) {
  return fetchJson(user, `${event.path}/rounds/current`);
}

export function findPartnerId(round, user) {
  const ownPair = round.pairs.find((pair) => pair.userIds.includes(user.userId));
  return ownPair?.userIds.find((userId) => userId !== user.userId);
}
