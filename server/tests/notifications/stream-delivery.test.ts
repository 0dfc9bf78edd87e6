import { expect, test } from 'vitest';

import { openDatabaseConsole } from '../support/database-console';
import {
  fetchRsvp,
  setAttendance,
  setUpConfirmedRsvp,
  setUpFullEvent,
  setUpLiveEvent,
  startRound,
} from '../support/event-scenarios';
import { connectStream } from '../support/stream-client';
import { createAttendees, createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchJson } from '../support/test-users';
import { getVenuePoint } from '../support/venue-points';

function createUpdateMessage(event) {
  return { type: 'eventUpdated', eventId: event.id };
}

test('pushes the stored newEvent record for a venue 3 km from a user with radiusKm 5', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  const stream = await connectStream(server, user);

  const event = await createPublishedEvent(server, getVenuePoint(3));

  const [notification] = (await fetchJson(user, '/notifications')).items;
  expect(notification).toMatchObject({ type: 'newEvent', refId: event.id, shouldAlert: true });
  expect(await stream.drainMessages()).toEqual([{ type: 'notification', notification }]);
});

test('pushes promoted to every socket of the promoted user', async () => {
  const { server, event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();
  const firstStream = await connectStream(server, waitlistedUsers[0]);
  const secondStream = await connectStream(server, waitlistedUsers[0]);

  await confirmedUsers[0].api.delete(`${event.path}/rsvp`).expect(200);

  for (const stream of [firstStream, secondStream]) {
    expect(await stream.drainMessages()).toMatchObject([{ notification: { type: 'promoted' } }]);
  }
});

test('pushes nothing when the transaction of a promotion rolls back', async () => {
  const { server, event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();
  const stream = await connectStream(server, waitlistedUsers[0]);
  // The mail_outbox insert follows the notifications insert in the same transaction.
  openDatabaseConsole(server).exec(`
    CREATE TRIGGER reject_mail BEFORE INSERT ON mail_outbox
    BEGIN SELECT RAISE(ABORT, 'injected failure'); END`);

  await confirmedUsers[0].api.delete(`${event.path}/rsvp`).expect(500);
  await createAttendees(server, event, 1);

  expect(await stream.drainMessages()).toEqual([]);
  expect((await fetchRsvp(confirmedUsers[0], event)).state).toBe('confirmed');
});

test('sends eventUpdated to the host once for a repeated RSVP', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  const stream = await connectStream(server, event.host);

  const [attendee] = await createAttendees(server, event, 1);
  await attendee.api.post(`${event.path}/rsvp`).expect(200);

  expect(await stream.drainMessages()).toEqual([createUpdateMessage(event)]);
});

test('sends eventUpdated to an attendee on check-in', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  server.clock.setTime(event.startsAt);
  const stream = await connectStream(server, attendee);

  await setAttendance(event, attendee, 'checkedIn').expect(204);

  expect(await stream.drainMessages()).toEqual([createUpdateMessage(event)]);
});

test.each([
  ['post', '/rounds', { roundNumber: 2 }],
  ['patch', '/rounds/current', { isPaused: true }],
  ['post', '/rounds/finish', undefined],
])(
  'sends eventUpdated to the host and attendees only for %s /events/{id}%s',
  async (method, suffix, body) => {
    const { server, event, attendees } = await setUpLiveEvent();
    await startRound(event, 1).expect(200);
    const hostStream = await connectStream(server, event.host);
    const attendeeStream = await connectStream(server, attendees[0]);
    const otherUserStream = await connectStream(server, createTestUser(server));

    await event.host.api[method](`${event.path}${suffix}`).send(body).expect(200);

    expect(await hostStream.drainMessages()).toEqual([createUpdateMessage(event)]);
    expect(await attendeeStream.drainMessages()).toMatchObject([createUpdateMessage(event)]);
    expect(await otherUserStream.drainMessages()).toEqual([]);
  },
);
