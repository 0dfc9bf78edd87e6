import { expect, test } from 'vitest';

import { openDatabaseConsole } from '../support/database-console';
import { setUpConfirmedRsvp, updateEvent } from '../support/event-scenarios';
import {
  createUserSession,
  startRestoredServer,
  startServerWithBackups,
} from '../support/test-backups';
import { createDraftEvent, createPublishedEvent } from '../support/test-events';
import { createMutualFollow, fetchJson } from '../support/test-users';

const SCAM_TEXTS = { title: 'Scam', description: 'Scam', venueName: 'Scam', venueAddress: 'Scam' };

function reportEvent(user, event) {
  return user.api.post(`${event.path}/reports`).send({ reason: 'Fake event' });
}

function insertTakedown(server, event) {
  openDatabaseConsole(server)
    .prepare('INSERT INTO event_takedowns (event_id) VALUES (?)')
    .run(event.id);
}

test('a report mails support, and is about the host without sharing a conversation', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  await createMutualFollow(attendee, event.host);
  await attendee.api
    .post(`/conversations/${event.hostId}/messages`)
    .send({ id: crypto.randomUUID(), text: 'Private' })
    .expect(200);

  await reportEvent(attendee, event).expect(204);
  await server.runJobs();

  expect(openDatabaseConsole(server).prepare('SELECT * FROM reports').all()).toMatchObject([
    { target_id: event.hostId, event_id: event.id, reason: 'Fake event', messages: null },
  ]);
  expect(server.mailer.listMessagesTo('support@example.com')).toMatchObject([
    { subject: 'New event report' },
  ]);
});

test('the reporter’s export names the event', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();

  await reportEvent(attendee, event).expect(204);

  expect((await fetchJson(attendee, '/me/export')).reports).toMatchObject([{ eventId: event.id }]);
});

test('refuses a report about one’s own event or another host’s draft', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();

  await reportEvent(event.host, event).expect(422);
  await reportEvent(attendee, await createDraftEvent(server)).expect(404);
});

test('the invitation page has a link that reports the event by mail', async () => {
  const { server, event } = await setUpConfirmedRsvp();

  const { text } = await server.api.get(new URL(event.publicUrl).pathname).expect(200);

  expect(text).toContain(
    `mailto:support@example.com?subject=${encodeURIComponent(`Report: ${event.publicUrl}`)}`,
  );
});

test('a takedown cancels the event and leaves guests none of its text', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp(SCAM_TEXTS);
  await server.runJobs();
  server.mailer.sentMessages = [];
  await event.host.api.post(`${event.path}/host-messages`).send({ text: 'Scam' }).expect(200);

  insertTakedown(server, event);
  await server.runJobs();

  const mails = server.mailer.listMessagesTo(attendee.email);
  const responses = await Promise.all(
    [event.path, '/me/events', '/notifications'].map((path) => fetchJson(attendee, path)),
  );
  expect(mails).toMatchObject([{ subject: 'Cancelled: Roommate event' }]);
  expect(JSON.stringify([responses, mails])).not.toContain('Scam');
  expect((await fetchJson(attendee, '/events')).items).toEqual([]);
  await updateEvent(event, SCAM_TEXTS).expect(409);
});

test('a takedown tells the host once, and cancels no event that has ended', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp(SCAM_TEXTS);
  server.clock.setTime(event.endsAt);

  insertTakedown(server, event);
  await server.runJobs();
  await server.runJobs();

  expect(await fetchJson(attendee, event.path)).toMatchObject({
    status: 'ended',
    title: 'Roommate event',
  });
  expect(server.mailer.listMessagesTo(event.host.email)).toMatchObject([
    { subject: 'We removed your event', text: expect.not.stringContaining('cancelled') },
  ]);
});

test('a takedown of an upcoming event tells the host that it is cancelled', async () => {
  const { server, event } = await setUpConfirmedRsvp();

  insertTakedown(server, event);
  await server.runJobs();

  expect(server.mailer.listMessagesTo(event.host.email).at(-1).text).toContain(
    'we cancelled it and told its guests',
  );
});

test('a restore keeps a takedown from a later backup', async () => {
  const server = await startServerWithBackups();
  const event = await createPublishedEvent(server, SCAM_TEXTS);
  const backupPath = await server.createBackup();
  insertTakedown(server, event);
  await server.runJobs();
  await server.createLaterBackup();

  const restoredServer = await startRestoredServer(server, backupPath);

  expect(await fetchJson(createUserSession(restoredServer, event.host), event.path)).toMatchObject({
    status: 'cancelled',
    title: 'Roommate event',
  });
});
