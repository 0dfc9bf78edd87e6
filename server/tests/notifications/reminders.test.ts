import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '../../src/shared/durations';
import {
  cancelEvent,
  rescheduleEvent,
  setUpConfirmedRsvp,
  setUpFullEvent,
} from '../support/event-scenarios';
import { fetchNotificationTypes } from '../support/test-users';

function runJobsBeforeStart(server, event, timeBeforeStartMs) {
  server.clock.setTime(event.startsAt, -timeBeforeStartMs);
  return server.runJobs();
}

test.each([
  [DAY_MS + 1, []],
  [DAY_MS, ['eventReminder']],
  [1, ['eventReminder']],
  [0, []],
])(
  'when jobs first run %i ms before startsAt, creates %j',
  async (timeBeforeStartMs, expectedTypes) => {
    const { server, event, attendee } = await setUpConfirmedRsvp();

    await runJobsBeforeStart(server, event, timeBeforeStartMs);

    expect(await fetchNotificationTypes(attendee)).toEqual(expectedTypes);
  },
);

test('sends no second reminder after a restart', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  await runJobsBeforeStart(server, event, DAY_MS);

  await runJobsBeforeStart(await server.restart(), event, HOUR_MS);

  expect(await fetchNotificationTypes(attendee)).toEqual(['eventReminder']);
});

test('sends no second reminder to a user who cancels and rejoins', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  await runJobsBeforeStart(server, event, DAY_MS);
  await attendee.api.delete(`${event.path}/rsvp`).expect(200);
  await attendee.api.post(`${event.path}/rsvp`).expect(200);

  await server.runJobs();

  expect(await fetchNotificationTypes(attendee)).toEqual(['eventReminder']);
});

test('sends another reminder for a new startsAt', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  await runJobsBeforeStart(server, event, DAY_MS);
  const { body: rescheduledEvent } = await rescheduleEvent(event, 7 * DAY_MS).expect(200);

  await runJobsBeforeStart(server, rescheduledEvent, DAY_MS);

  const expectedTypes = ['eventReminder', 'eventChanged', 'eventReminder'];
  expect(await fetchNotificationTypes(attendee)).toEqual(expectedTypes);
});

test('sends no reminder to a waitlisted user', async () => {
  const { server, event, waitlistedUsers } = await setUpFullEvent();

  await runJobsBeforeStart(server, event, DAY_MS);

  expect(await fetchNotificationTypes(waitlistedUsers[0])).toEqual([]);
});

test('sends no reminder for a cancelled event', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  await cancelEvent(event).expect(200);

  await runJobsBeforeStart(server, event, DAY_MS);

  expect(await fetchNotificationTypes(attendee)).toEqual(['eventCancelled']);
});
