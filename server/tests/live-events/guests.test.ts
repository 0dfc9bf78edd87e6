import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { guests } from '../../src/database/schema/live-events';
import { setRsvpState } from '../../src/features/rsvps/rsvp-records';
import { getWalkInUserId } from '../../src/shared/attendance';
import { DAY_MS } from '../../src/shared/durations';
import { openDatabaseConsole } from '../support/database-console';
import {
  cancelEvent,
  fetchCurrentRound,
  setUpLiveEvent,
  startRound,
} from '../support/event-scenarios';
import { addWalkIn, fetchAttendees } from '../support/live-event-requests';
import { createTestUser, fetchJson } from '../support/test-users';

/** One member and the walk-in Kofi share the table of round 1. */
async function setUpWalkInTable() {
  const { server, event, attendees } = await setUpLiveEvent({ attendeeCount: 1 });
  const { body: walkIn } = await addWalkIn(event).expect(200);
  await startRound(event, 1).expect(200);
  return { server, event, member: attendees[0], walkIn };
}

test('adds a checked-in walk-in whose userId follows from the client id', async () => {
  const { event } = await setUpLiveEvent({ attendeeCount: 0 });
  const id = randomUUID();

  const { body } = await addWalkIn(event, { id, firstName: '  Kofi ' }).expect(200);

  expect(body).toMatchObject({
    userId: getWalkInUserId(id),
    firstName: 'Kofi',
    state: 'checkedIn',
    hasProfile: false,
    isWalkIn: true,
  });
});

test('adds one walk-in for a repeated id', async () => {
  const { event } = await setUpLiveEvent({ attendeeCount: 0 });
  const id = randomUUID();

  await addWalkIn(event, { id }).expect(200);
  await addWalkIn(event, { id }).expect(200);

  expect(await fetchAttendees(event)).toHaveLength(1);
});

test.each([{ isAdult: false }, { firstName: ' ' }, { role: 'host' }, { id: 'Kofi' }])(
  'returns 422 for a walk-in with %j',
  async (fields) => {
    const { event } = await setUpLiveEvent({ attendeeCount: 0 });

    const { body } = await addWalkIn(event, fields).expect(422);

    expect(Object.keys(body.fieldErrors)).toEqual(Object.keys(fields));
  },
);

test('counts a walk-in toward capacity', async () => {
  const { event } = await setUpLiveEvent({ attendeeCount: 3, capacity: 4 });
  await addWalkIn(event).expect(200);

  const { body } = await addWalkIn(event).expect(409);

  expect(body.code).toBe('EVENT_FULL');
});

test('returns a walk-in as guestPartner, never as partner', async () => {
  const { event, member, walkIn } = await setUpWalkInTable();

  const { partner, guestPartner } = await fetchCurrentRound(member, event);

  expect({ partner, guestPartner }).toEqual({
    guestPartner: { userId: walkIn.userId, firstName: 'Kofi', role: 'seeker', isWalkIn: true },
  });
});

test.each([
  ['Kofi', 7 * DAY_MS - 1],
  ['Guest', 7 * DAY_MS],
])('lists the walk-in in guests as %s at endsAt plus %i ms', async (firstName, offsetMs) => {
  const { server, event, member } = await setUpWalkInTable();
  server.clock.setTime(event.endsAt, offsetMs);

  await server.runJobs();

  expect(await fetchJson(member, `${event.path}/met-profiles`)).toMatchObject({
    items: [],
    guests: [{ firstName, roundNumber: 1 }],
  });
});

test('returns 404 for a follow of a walk-in', async () => {
  const { member, walkIn } = await setUpWalkInTable();

  const response = await member.api.post('/follows').send({ followeeId: walkIn.userId });

  expect(response.status).toBe(404);
});

test('names a reported walk-in in open_reports', async () => {
  const { server, member, walkIn } = await setUpWalkInTable();

  await member.api.post('/reports').send({ targetId: walkIn.userId, reason: 'Rude' });

  expect(openDatabaseConsole(server).prepare('SELECT * FROM open_reports').all()).toMatchObject([
    { target_first_name: 'Kofi', target_email: null },
  ]);
});

test('sends no mail for a walk-in when the event is cancelled', async () => {
  const { server, event, member } = await setUpWalkInTable();
  await cancelEvent(event).expect(200);

  await server.runJobs();

  expect(new Set(server.mailer.sentMessages.map((mail) => mail.to))).toEqual(
    new Set([member.email]),
  );
});

test.each([
  [false, 'Webguest'],
  [true, 'Maya'],
])('lists a guest account whose hasProfile is %s as %s', async (hasProfile, firstName) => {
  const { server, event } = await setUpLiveEvent({ attendeeCount: 0 });
  const { userId } = createTestUser(server, { hasProfile, firstName: 'Maya' });
  const guest = { userId, firstName: 'Webguest', role: 'seeker' };
  server.context.database.insert(guests).values(guest).run();
  setRsvpState(server.context, event.id, userId, 'confirmed');

  expect(await fetchAttendees(event)).toMatchObject([{ firstName, hasProfile, isWalkIn: false }]);
});
