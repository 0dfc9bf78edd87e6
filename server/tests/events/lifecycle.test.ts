import { expect, test } from 'vitest';

import { cancelEvent, setUpConfirmedRsvp, setUpFullEvent } from '../support/event-scenarios';
import { createDraftEvent, createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchJson, fetchNotificationTypes } from '../support/test-users';

test.each([
  ['published', 'startsAt', -1],
  ['live', 'startsAt', 0],
  ['live', 'endsAt', -1],
  ['ended', 'endsAt', 0],
])('returns status %s at %s plus %i ms', async (expectedStatus, field, offsetMs) => {
  const { server, event, attendee } = await setUpConfirmedRsvp();

  server.clock.setTime(event[field], offsetMs);

  expect((await fetchJson(attendee, event.path)).status).toBe(expectedStatus);
});

test.each([
  ['live', 'startsAt'],
  ['ended', 'endsAt'],
])(
  'returns status %s and sends no reminder after downtime across %s',
  async (expectedStatus, field) => {
    const { server, event, attendee } = await setUpConfirmedRsvp();
    await server.stop();
    server.clock.setTime(event[field]);

    const restartedServer = await server.restart();
    await restartedServer.runJobs();

    expect((await fetchJson(attendee, event.path)).status).toBe(expectedStatus);
    expect(await fetchNotificationTypes(attendee)).toEqual([]);
  },
);

test('returns 422 when a draft is published at startsAt', async () => {
  const server = await startTestServer();
  const draft = await createDraftEvent(server);
  server.clock.setTime(draft.startsAt);

  const { body } = await draft.host.api.post(`${draft.path}/publish`).expect(422);

  expect(Object.keys(body.fieldErrors)).toEqual(['startsAt']);
});

test('notifies nobody when publish is repeated', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  const event = await createPublishedEvent(server);

  await event.host.api.post(`${event.path}/publish`).expect(200);
  await server.runJobs();

  expect(await fetchNotificationTypes(user)).toEqual(['newEvent']);
});

test('returns 409 when a cancelled event is published', async () => {
  const { event } = await setUpConfirmedRsvp();
  await cancelEvent(event).expect(200);

  const { body } = await event.host.api.post(`${event.path}/publish`).expect(409);

  expect(body.code).toBe('EVENT_CANCELLED');
});

test('sends eventCancelled to confirmed and waitlisted users', async () => {
  const { event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();

  await cancelEvent(event).expect(200);

  for (const user of [...confirmedUsers, ...waitlistedUsers]) {
    expect(await fetchNotificationTypes(user)).toEqual(['eventCancelled']);
  }
});

test('sends no eventCancelled to a user whose RSVP is cancelled', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();
  await attendee.api.delete(`${event.path}/rsvp`).expect(200);

  await cancelEvent(event).expect(200);

  expect(await fetchNotificationTypes(attendee)).toEqual([]);
});

test('notifies nobody when cancel is repeated', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();
  await cancelEvent(event).expect(200);

  await cancelEvent(event).expect(200);

  expect(await fetchNotificationTypes(attendee)).toEqual(['eventCancelled']);
});

test('cancels a live event', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  server.clock.setTime(event.endsAt, -1);

  const { body } = await cancelEvent(event).expect(200);

  expect(body.status).toBe('cancelled');
});

test('returns 409 when an ended event is cancelled', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  server.clock.setTime(event.endsAt);

  const { body } = await cancelEvent(event).expect(409);

  expect(body.code).toBe('EVENT_ENDED');
});

test('keeps status cancelled and marks no RSVP noShow after endsAt', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  await cancelEvent(event).expect(200);

  server.clock.setTime(event.endsAt);

  expect(await fetchJson(attendee, event.path)).toMatchObject({
    status: 'cancelled',
    rsvp: { state: 'confirmed' },
  });
});
