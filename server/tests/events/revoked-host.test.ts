import { expect, test } from 'vitest';

import { openDatabaseConsole } from '../support/database-console';
import { setUpConfirmedRsvp } from '../support/event-scenarios';
import {
  createUserSession,
  startRestoredServer,
  startServerWithBackups,
} from '../support/test-backups';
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

test('a restore keeps an event that was transferred before the revocation', async () => {
  const server = await startServerWithBackups();
  const event = await createPublishedEvent(server);
  const newHost = createTestUser(server, { isHost: true });
  const backupPath = await server.createBackup();
  const connection = openDatabaseConsole(server);
  connection.prepare('UPDATE events SET host_id = ?').run(newHost.userId);
  connection.prepare('UPDATE users SET is_host = 0 WHERE id = ?').run(event.hostId);
  await server.createLaterBackup();

  const restored = await startRestoredServer(server, backupPath);
  await restored.runJobs();

  expect(await fetchJson(createUserSession(restored, newHost), event.path)).toMatchObject({
    status: 'published',
    hostId: newHost.userId,
  });
});
