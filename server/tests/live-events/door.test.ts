import { describe, expect, test } from 'vitest';

import { MINUTE_MS } from '../../src/shared/durations';
import {
  fetchRsvp,
  setAttendance,
  setUpConfirmedRsvp,
  setUpFullEvent,
  setUpLiveEvent,
  shiftTimestamp,
  startRound,
  updateEvent,
} from '../support/event-scenarios';
import { addWalkIn, fetchAttendees } from '../support/live-event-requests';
import { createTestUser, fetchNotificationTypes } from '../support/test-users';

function sendRsvp(user, event) {
  return user.api.post(`${event.path}/rsvp`);
}

describe('a door request', () => {
  async function setUpDoorRequest() {
    const { server, event } = await setUpLiveEvent({ attendeeCount: 0 });
    const user = createTestUser(server);
    server.clock.advanceBy(5 * MINUTE_MS);
    const { body: rsvp } = await sendRsvp(user, event).expect(200);
    return { server, event, user, rsvp };
  }

  test('is waitlisted with its time although capacity remains', async () => {
    const { event, user } = await setUpDoorRequest();

    const doorRequestedAt = shiftTimestamp(event.startsAt, 5 * MINUTE_MS);
    expect(await fetchAttendees(event)).toMatchObject([
      { userId: user.userId, role: 'seeker', state: 'waitlisted', doorRequestedAt },
    ]);
  });

  test('keeps its time when repeated', async () => {
    const { server, event, user, rsvp } = await setUpDoorRequest();
    server.clock.advanceBy(MINUTE_MS);

    expect((await sendRsvp(user, event)).body).toEqual(rsvp);
  });

  test('can be withdrawn', async () => {
    const { event, user } = await setUpDoorRequest();

    await user.api.delete(`${event.path}/rsvp`).expect(200);

    expect(await fetchAttendees(event)).toEqual([]);
  });

  test('changes nothing once the host has admitted the user', async () => {
    const { event, user } = await setUpDoorRequest();
    await setAttendance(event, user, 'checkedIn').expect(204);

    expect((await sendRsvp(user, event)).body).toEqual({ state: 'checkedIn', waitlistPos: null });
  });

  test('returns when the admission is undone', async () => {
    const { server, event, user, rsvp } = await setUpDoorRequest();
    server.clock.advanceBy(MINUTE_MS);
    await setAttendance(event, user, 'checkedIn').expect(204);

    await setAttendance(event, user, 'absent').expect(204);

    expect(await fetchRsvp(user, event)).toEqual(rsvp);
  });

  test('keeps the position of a waitlisted user', async () => {
    const { server, event, waitlistedUsers } = await setUpFullEvent();
    server.clock.setTime(event.startsAt);

    const { body } = await sendRsvp(waitlistedUsers[0], event).expect(200);

    expect(body).toEqual({ state: 'waitlisted', waitlistPos: 1, doorRequestedAt: event.startsAt });
  });
});

test.each([[[1]], [[1, 0]], [[0, 2]], [[3, 1, 2]]])(
  'restores the waitlist when the admissions at indexes %j are undone',
  async (indexes) => {
    const { server, event, waitlistedUsers } = await setUpFullEvent({ waitlistCount: 4 });
    const expectedAttendees = await fetchAttendees(event);
    server.clock.setTime(event.startsAt);
    await updateEvent(event, { capacity: 8 }).expect(200);

    for (const attendance of ['checkedIn', 'absent']) {
      for (const index of indexes) {
        await setAttendance(event, waitlistedUsers[index], attendance).expect(204);
      }
    }

    expect(await fetchAttendees(event)).toEqual(expectedAttendees);
  },
);

describe('confirmsCapacityIncrease', () => {
  async function fetchCapacity(event) {
    return (await event.host.api.get(event.path)).body.capacity;
  }

  test('raises the capacity of a full event by one for an admission', async () => {
    const { server, event, waitlistedUsers } = await setUpFullEvent();
    server.clock.setTime(event.startsAt);

    await event.host.api
      .put(`${event.path}/attendees/${waitlistedUsers[1].userId}`)
      .send({ attendance: 'checkedIn', confirmsCapacityIncrease: true })
      .expect(204);

    expect(await fetchCapacity(event)).toBe(5);
  });

  test.each([
    [4, 5],
    [3, 4],
  ])(
    'with %i of 4 seats taken, leaves capacity at %i after a walk-in',
    async (attendeeCount, expectedCapacity) => {
      const { event } = await setUpLiveEvent({ attendeeCount, capacity: 4 });

      await addWalkIn(event, { confirmsCapacityIncrease: true }).expect(200);

      expect(await fetchCapacity(event)).toBe(expectedCapacity);
    },
  );

  test('is refused at the maximum capacity', async () => {
    const { event } = await setUpLiveEvent({ attendeeCount: 0, capacity: 60 });
    for (let index = 0; index < 60; index++) await addWalkIn(event).expect(200);

    const { body } = await addWalkIn(event, { confirmsCapacityIncrease: true }).expect(409);

    expect(body.code).toBe('EVENT_FULL');
  });
});

describe('the removal of an RSVP', () => {
  function removeAttendee(event, user) {
    return event.host.api.delete(`${event.path}/attendees/${user.userId}`);
  }

  test('promotes the first waitlisted user', async () => {
    const { event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();

    await removeAttendee(event, confirmedUsers[0]).expect(204);

    expect((await fetchRsvp(waitlistedUsers[0], event)).state).toBe('confirmed');
  });

  test('sets isRemoved in the event of the user', async () => {
    const { event, attendee } = await setUpConfirmedRsvp();

    await removeAttendee(event, attendee).expect(204);

    expect(await fetchRsvp(attendee, event)).toMatchObject({ state: 'cancelled', isRemoved: true });
  });

  test('notifies the user once when repeated', async () => {
    const { event, attendee } = await setUpConfirmedRsvp();

    await removeAttendee(event, attendee).expect(204);
    await removeAttendee(event, attendee).expect(204);

    expect(await fetchNotificationTypes(attendee)).toEqual(['rsvpRemoved']);
  });

  test('mails the user', async () => {
    const { server, event, attendee } = await setUpConfirmedRsvp();
    await removeAttendee(event, attendee).expect(204);

    await server.runJobs();

    expect(server.mailer.sentMessages.at(-1)).toMatchObject({
      to: attendee.email,
      subject: `RSVP removed: ${event.title}`,
    });
  });

  test.each([-MINUTE_MS, MINUTE_MS])('refuses an RSVP at startsAt plus %i ms', async (offsetMs) => {
    const { server, event, attendee } = await setUpConfirmedRsvp();
    await removeAttendee(event, attendee).expect(204);
    server.clock.setTime(event.startsAt, offsetMs);

    const { body } = await sendRsvp(attendee, event).expect(409);

    expect(body.code).toBe('RSVP_REMOVED');
  });

  test.each([
    [-MINUTE_MS, 204],
    [0, 409],
  ])('answers an occurredAt of endsAt plus %i ms with %i', async (offsetMs, expectedStatus) => {
    const { server, event, attendee } = await setUpConfirmedRsvp();
    server.clock.setTime(event.endsAt, MINUTE_MS);

    const { status } = await removeAttendee(event, attendee).query({
      occurredAt: shiftTimestamp(event.endsAt, offsetMs),
    });

    expect(status).toBe(expectedStatus);
  });

  test('is refused for an attendee who has had a table', async () => {
    const { event, attendees } = await setUpLiveEvent();
    await startRound(event, 1).expect(200);

    const { body } = await removeAttendee(event, attendees[0]).expect(409);

    expect(body.code).toBe('ATTENDEE_HAS_HAD_TABLE');
  });
});
