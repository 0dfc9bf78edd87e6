import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import {
  fetchCurrentRound,
  fetchRsvp,
  rescheduleEvent,
  setAttendance,
  setUpFullEvent,
  startRound,
} from '../support/event-scenarios';
import { fetchJson } from '../support/test-users';

/** Two users have had a table, a third checked in afterwards, and a fourth is absent. */
async function setUpEarlyRound() {
  const { server, event, confirmedUsers } = await setUpFullEvent();
  server.clock.setTime(event.startsAt, -20 * MINUTE_MS);
  await setAttendance(event, confirmedUsers[0], 'checkedIn').expect(204);
  await setAttendance(event, confirmedUsers[1], 'checkedIn').expect(204);
  await startRound(event, 1).expect(200);
  await setAttendance(event, confirmedUsers[2], 'checkedIn').expect(204);

  function fetchStates() {
    return Promise.all(confirmedUsers.map(async (user) => (await fetchRsvp(user, event)).state));
  }
  return { event, fetchStates };
}

test.each([15 * MINUTE_MS, 3 * HOUR_MS])('keeps check-ins for a move of %i ms', async (shiftMs) => {
  const { event, fetchStates } = await setUpEarlyRound();

  await rescheduleEvent(event, shiftMs).expect(200);

  expect(await fetchStates()).toEqual(['checkedIn', 'checkedIn', 'checkedIn', 'confirmed']);
});

test.each([15 * MINUTE_MS, DAY_MS])('keeps the rounds for a move of %i ms', async (shiftMs) => {
  const { event } = await setUpEarlyRound();

  await rescheduleEvent(event, shiftMs).send({ confirmsCheckInReset: true }).expect(200);

  expect(await fetchCurrentRound(event.host, event)).toMatchObject({
    roundNumber: 1,
    pairs: [{ tableNumber: 1 }],
  });
});

test('returns 409 and saves nothing for an unconfirmed move of over 3 hours', async () => {
  const { event, fetchStates } = await setUpEarlyRound();

  const { body } = await rescheduleEvent(event, 3 * HOUR_MS + MINUTE_MS).expect(409);

  expect(body.code).toBe('CHECK_IN_RESET_UNCONFIRMED');
  expect((await fetchJson(event.host, event.path)).startsAt).toBe(event.startsAt);
  expect(await fetchStates()).toEqual(['checkedIn', 'checkedIn', 'checkedIn', 'confirmed']);
});

test('a confirmed move marks paired users departed, and resets the other check-ins', async () => {
  const { event, fetchStates } = await setUpEarlyRound();

  await rescheduleEvent(event, DAY_MS).send({ confirmsCheckInReset: true }).expect(200);

  expect(await fetchStates()).toEqual(['departed', 'departed', 'confirmed', 'confirmed']);
});
