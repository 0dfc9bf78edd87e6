import { expect, test, vi } from 'vitest';

import { findAttendeeRecord } from '../../src/features/live-events/attendee-records';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import {
  cancelEvent,
  fetchRsvp,
  setAttendance,
  setUpConfirmedRsvp,
  setUpFullEvent,
  setUpLiveEvent,
  startRound,
} from '../support/event-scenarios';
import { fetchJson } from '../support/test-users';

vi.mock('../../src/features/live-events/attendee-records', { spy: true });

test.each([
  [409, 'startsAt', -30 * MINUTE_MS - 1],
  [204, 'startsAt', -30 * MINUTE_MS],
  [204, 'endsAt', DAY_MS - 1],
  [409, 'endsAt', DAY_MS],
])('returns %i for a check-in at %s plus %i ms', async (expectedStatus, field, offsetMs) => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  server.clock.setTime(event[field], offsetMs);

  const response = await setAttendance(event, attendee, 'checkedIn');

  expect(response.status).toBe(expectedStatus);
});

test('counts checkedIn and departed attendees in confirmedCount', async () => {
  const { server, event, confirmedUsers } = await setUpFullEvent();
  server.clock.setTime(event.startsAt);

  await setAttendance(event, confirmedUsers[0], 'checkedIn').expect(204);
  await setAttendance(event, confirmedUsers[1], 'departed').expect(204);

  expect((await fetchJson(event.host, event.path)).confirmedCount).toBe(4);
});

test('reverts a check-in when attendance is absent', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  server.clock.setTime(event.startsAt);
  await setAttendance(event, attendee, 'checkedIn').expect(204);

  await setAttendance(event, attendee, 'absent').expect(204);

  const { items } = await fetchJson(event.host, `${event.path}/attendees`);
  expect(items).toMatchObject([{ state: 'confirmed', checkedInAt: null }]);
});

test('stores departed when attendance is absent after a table', async () => {
  const { event, attendees } = await setUpLiveEvent({ attendeeCount: 2 });
  await startRound(event, 1).expect(200);

  await setAttendance(event, attendees[0], 'absent').expect(204);

  expect((await fetchRsvp(attendees[0], event)).state).toBe('departed');
});

test('loads only the profiles of the requested attendee page', async () => {
  const { event } = await setUpFullEvent({ waitlistCount: 6 });
  vi.mocked(findAttendeeRecord).mockClear();

  await fetchJson(event.host, `${event.path}/attendees?limit=3`);

  expect(findAttendeeRecord).toHaveBeenCalledTimes(3);
});

test('changes only confirmed RSVPs to noShow at endsAt', async () => {
  const { server, event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();
  server.clock.setTime(event.startsAt, -MINUTE_MS);
  await setAttendance(event, confirmedUsers[0], 'checkedIn').expect(204);
  await setAttendance(event, confirmedUsers[1], 'departed').expect(204);
  await confirmedUsers[2].api.delete(`${event.path}/rsvp`).expect(200);

  server.clock.setTime(event.endsAt);

  const users = [...confirmedUsers, waitlistedUsers[0]];
  const rsvps = await Promise.all(users.map((user) => fetchRsvp(user, event)));
  const expectedStates = ['checkedIn', 'departed', 'cancelled', 'noShow', 'waitlisted'];
  expect(rsvps.map((rsvp) => rsvp.state)).toEqual(expectedStates);
});

test('corrects noShow to checkedIn after endsAt', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  server.clock.setTime(event.endsAt, HOUR_MS);

  await setAttendance(event, attendee, 'checkedIn').expect(204);

  expect((await fetchRsvp(attendee, event)).state).toBe('checkedIn');
});

test('admits a waitlisted user when capacity remains', async () => {
  const { server, event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();
  server.clock.setTime(event.startsAt, -MINUTE_MS);
  await confirmedUsers[0].api.delete(`${event.path}/rsvp`).expect(200);

  await setAttendance(event, waitlistedUsers[0], 'checkedIn').expect(204);

  expect(await fetchRsvp(waitlistedUsers[0], event)).toEqual({
    state: 'checkedIn',
    waitlistPos: null,
  });
  expect((await fetchRsvp(waitlistedUsers[1], event)).waitlistPos).toBe(1);
});

test('returns 409 when a waitlisted user is admitted to a full event', async () => {
  const { server, event, waitlistedUsers } = await setUpFullEvent();
  server.clock.setTime(event.startsAt);

  const { body } = await setAttendance(event, waitlistedUsers[0], 'checkedIn').expect(409);

  expect(body.code).toBe('EVENT_FULL');
});

test('returns 404 for the check-in of a cancelled RSVP', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  await attendee.api.delete(`${event.path}/rsvp`).expect(200);
  server.clock.setTime(event.startsAt);

  const { body } = await setAttendance(event, attendee, 'checkedIn').expect(404);

  expect(body.code).toBe('ATTENDEE_NOT_FOUND');
});

test('returns 409 for a check-in at a cancelled event', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  await cancelEvent(event).expect(200);
  server.clock.setTime(event.startsAt);

  const { body } = await setAttendance(event, attendee, 'checkedIn').expect(409);

  expect(body.code).toBe('EVENT_CANCELLED');
});

test('lists the waitlist in order after the admitted users', async () => {
  const { event, waitlistedUsers } = await setUpFullEvent({ waitlistCount: 4 });

  const { items } = await fetchJson(event.host, `${event.path}/attendees`);

  expect(items.slice(4)).toMatchObject(waitlistedUsers.map(({ userId }) => ({ userId })));
});

test('keeps a user who blocked the host in the attendee list', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();
  await attendee.api.post('/blocks').send({ targetId: event.hostId }).expect(204);

  const { items } = await fetchJson(event.host, `${event.path}/attendees`);

  expect(items).toMatchObject([{ userId: attendee.userId }]);
});
