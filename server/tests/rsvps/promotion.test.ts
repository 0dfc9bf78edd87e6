import { describe, expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '../../src/shared/durations';
import { banUser } from '../support/database-console';
import {
  fetchRsvp,
  rescheduleEvent,
  setUpFullEvent,
  updateEvent,
} from '../support/event-scenarios';
import { createTestUser, fetchJson, fetchNotificationTypes } from '../support/test-users';

const CONFIRMED = { state: 'confirmed', waitlistPos: null };
const FIRST_WAITLISTED = { state: 'waitlisted', waitlistPos: 1 };

function fetchRsvps(users, event) {
  return Promise.all(users.map((user) => fetchRsvp(user, event)));
}

async function setUpCancellation(timeBeforeStartMs) {
  const scenario = await setUpFullEvent();
  const { server, event, confirmedUsers } = scenario;
  server.clock.setTime(event.startsAt, -timeBeforeStartMs);
  await confirmedUsers[0].api.delete(`${event.path}/rsvp`).expect(200);
  return scenario;
}

describe('before the cutoff', () => {
  test.each([5 * HOUR_MS, 2 * HOUR_MS + 1])(
    'promotes the first waitlisted user on a cancellation %i ms before startsAt',
    async (timeBeforeStartMs) => {
      const { event, waitlistedUsers } = await setUpCancellation(timeBeforeStartMs);

      expect(await fetchRsvps(waitlistedUsers, event)).toEqual([CONFIRMED, FIRST_WAITLISTED]);
    },
  );

  test('sends promoted to the promoted user only', async () => {
    const { waitlistedUsers } = await setUpCancellation(5 * HOUR_MS);

    expect(await fetchNotificationTypes(waitlistedUsers[0])).toEqual(['promoted']);
    expect(await fetchNotificationTypes(waitlistedUsers[1])).toEqual([]);
  });

  test('promotes one user for each unit of added capacity', async () => {
    const { event, waitlistedUsers } = await setUpFullEvent({ waitlistCount: 3 });

    await updateEvent(event, { capacity: 6 }).expect(200);

    expect(await fetchRsvps(waitlistedUsers, event)).toEqual([
      CONFIRMED,
      CONFIRMED,
      FIRST_WAITLISTED,
    ]);
  });

  test('promotes when a confirmed user deletes the account', async () => {
    const { event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();

    await confirmedUsers[0].api.delete('/me').expect(204);

    expect(await fetchRsvps(waitlistedUsers, event)).toEqual([CONFIRMED, FIRST_WAITLISTED]);
  });

  test('promotes on the next job run after a confirmed user is banned', async () => {
    const { server, event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();
    banUser(server, confirmedUsers[0]);

    await server.runJobs();

    expect(await fetchRsvps(waitlistedUsers, event)).toEqual([CONFIRMED, FIRST_WAITLISTED]);
  });

  test('promotes before the next RSVP after a confirmed user is banned', async () => {
    const { server, event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();
    banUser(server, confirmedUsers[0]);

    const { body } = await createTestUser(server).api.post(`${event.path}/rsvp`);

    expect(body).toEqual({ state: 'waitlisted', waitlistPos: 2 });
    expect(await fetchRsvps(waitlistedUsers, event)).toEqual([CONFIRMED, FIRST_WAITLISTED]);
  });

  test('skips a banned user at the head of the waitlist', async () => {
    const { server, event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();
    banUser(server, waitlistedUsers[0]);

    await confirmedUsers[0].api.delete(`${event.path}/rsvp`).expect(200);

    expect(await fetchRsvp(waitlistedUsers[1], event)).toEqual(CONFIRMED);
  });
});

describe('after the cutoff', () => {
  test.each([2 * HOUR_MS, HOUR_MS])(
    'promotes nobody on a cancellation %i ms before startsAt',
    async (timeBeforeStartMs) => {
      const { event, waitlistedUsers } = await setUpCancellation(timeBeforeStartMs);

      expect(await fetchJson(waitlistedUsers[0], event.path)).toMatchObject({
        confirmedCount: 3,
        rsvp: FIRST_WAITLISTED,
      });
    },
  );

  test('promotes nobody when capacity is raised', async () => {
    const { event } = await setUpCancellation(HOUR_MS);

    const { body } = await updateEvent(event, { capacity: 10 }).expect(200);

    expect(body).toMatchObject({ confirmedCount: 3, waitlistCount: 2 });
  });

  test('confirms the first waitlisted user who repeats the RSVP, whatever waitlistPos', async () => {
    const { event, waitlistedUsers } = await setUpCancellation(HOUR_MS);

    await waitlistedUsers[1].api.post(`${event.path}/rsvp`).expect(200);
    await waitlistedUsers[0].api.post(`${event.path}/rsvp`).expect(200);

    expect(await fetchRsvps(waitlistedUsers, event)).toEqual([FIRST_WAITLISTED, CONFIRMED]);
  });

  test('confirms a new RSVP ahead of the waitlist', async () => {
    const { server, event } = await setUpCancellation(HOUR_MS);

    const { body } = await createTestUser(server).api.post(`${event.path}/rsvp`);

    expect(body).toEqual(CONFIRMED);
  });

  test('promotes when a later startsAt moves the cutoff into the future', async () => {
    const { event, waitlistedUsers } = await setUpCancellation(HOUR_MS);

    await rescheduleEvent(event, DAY_MS).expect(200);

    expect(await fetchRsvps(waitlistedUsers, event)).toEqual([CONFIRMED, FIRST_WAITLISTED]);
  });

  test('closes the gap in waitlistPos when an account is purged after endsAt', async () => {
    const { server, event, waitlistedUsers } = await setUpFullEvent();
    server.clock.setTime(event.endsAt);

    await waitlistedUsers[0].api.delete('/me').expect(204);
    await server.runJobs();

    expect(await fetchRsvp(waitlistedUsers[1], event)).toEqual(FIRST_WAITLISTED);
  });
});
