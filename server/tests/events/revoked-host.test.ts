import { expect, test } from 'vitest';

import { openDatabaseConsole } from '../support/database-console';
import { setUpConfirmedRsvp } from '../support/event-scenarios';
import { createPublishedEvent } from '../support/test-events';
import { createTestUser, fetchJson, fetchNotificationTypes } from '../support/test-users';

async function setUpRevokedHost() {
  const scenario = await setUpConfirmedRsvp();
  openDatabaseConsole(scenario.server).exec('UPDATE users SET is_host = 0');
  return scenario;
}

test('returns 409 for an RSVP before any job has run', async () => {
  const { server, event } = await setUpRevokedHost();

  const { body } = await createTestUser(server).api.post(`${event.path}/rsvp`).expect(409);

  expect(body.code).toBe('RSVP_CLOSED');
});

test('cancels the event with one eventCancelled', async () => {
  const { server, event, attendee } = await setUpRevokedHost();

  await server.runJobs();
  await server.runJobs();

  expect((await fetchJson(attendee, event.path)).status).toBe('cancelled');
  expect(await fetchNotificationTypes(attendee)).toEqual(['eventCancelled']);
});

test('keeps an ended event', async () => {
  const { server, event, attendee } = await setUpRevokedHost();
  server.clock.setTime(event.endsAt);

  await server.runJobs();

  expect((await fetchJson(attendee, event.path)).status).toBe('ended');
});

test('keeps the event of another host', async () => {
  const { server, attendee } = await setUpRevokedHost();
  const otherEvent = await createPublishedEvent(server);

  await server.runJobs();

  expect((await fetchJson(attendee, otherEvent.path)).status).toBe('published');
});
