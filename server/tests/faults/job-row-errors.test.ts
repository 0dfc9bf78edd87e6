import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/shared/durations';
import {
  createAcceptedViewing,
  deliverMails,
  setViewingState,
  suggestViewing,
} from '../support/conversations';
import { openDatabaseConsole } from '../support/database-console';
import { createErrorLog } from '../support/error-log';
import { createAttendees, createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import { createTestUsers } from '../support/test-users';

/** Rendering a mail about this row then throws a RangeError. */
function setUnknownTimeZone(server, table, { id }) {
  openDatabaseConsole(server)
    .prepare(`UPDATE ${table} SET time_zone = 'Unknown/Zone' WHERE id = ?`)
    .run(id);
}

async function setUpEvents() {
  const { logger, errorEntries } = createErrorLog();
  const server = await startTestServer({ logger });
  const invalidEvent = await createPublishedEvent(server);
  const validEvent = await createPublishedEvent(server);
  setUnknownTimeZone(server, 'events', invalidEvent);
  return { server, invalidEvent, validEvent, errorEntries };
}

test('confirms an RSVP behind a full batch that cannot be rendered, and logs each error', async () => {
  const { server, invalidEvent, validEvent, errorEntries } = await setUpEvents();
  const users = createTestUsers(server, 10);
  for (const user of users) await user.api.post(`${invalidEvent.path}/rsvp`).expect(200);
  server.clock.advanceBy(1);
  await users[0].api.post(`${validEvent.path}/rsvp`).expect(200);
  await server.runJobs();

  expect(await deliverMails(server, users[0], /^You’re going/)).toHaveLength(1);
  expect(errorEntries).toHaveLength(10);
});

test('sends a reminder while another cannot be rendered', async () => {
  const { server, invalidEvent, validEvent } = await setUpEvents();
  await createAttendees(server, invalidEvent, 1);
  const [attendee] = await createAttendees(server, validEvent, 1);

  server.clock.setTime(validEvent.startsAt, -DAY_MS);

  expect(await deliverMails(server, attendee, /^See you/)).toHaveLength(1);
});

test('delivers the mail behind a queued one that cannot be rendered', async () => {
  const { server, invalidEvent, validEvent } = await setUpEvents();
  await createAttendees(server, invalidEvent, 1);
  const [attendee] = await createAttendees(server, validEvent, 1);

  for (const { host, path } of [invalidEvent, validEvent]) {
    await host.api.post(`${path}/host-messages`).send({ text: 'We’re downstairs' }).expect(200);
  }

  expect(await deliverMails(server, attendee, /^From your host/)).toHaveLength(1);
});

test('sends a viewing reminder while another in its batch cannot be rendered', async () => {
  const scenario = await createAcceptedViewing();
  const { server, maya, viewing } = scenario;
  await setViewingState(maya, (await suggestViewing(scenario)).body, 'accepted').expect(200);
  setUnknownTimeZone(server, 'viewings', viewing);

  server.clock.setTime(viewing.startsAt, -DAY_MS);

  expect(await deliverMails(server, maya, /^Reminder/)).toHaveLength(1);
});

test('purges an account while the purge of another fails', async () => {
  const server = await startTestServer();
  const [firstId] = createTestUsers(server, 2)
    .map((user) => user.userId)
    .sort();
  const databaseConsole = openDatabaseConsole(server);
  databaseConsole.exec(`
    UPDATE users SET deleted = 1;
    CREATE TRIGGER fail_purge BEFORE DELETE ON users WHEN OLD.id = '${firstId}'
    BEGIN SELECT RAISE(ABORT, 'injected error'); END`);

  await server.runJobs();

  expect(databaseConsole.prepare('SELECT id FROM users').all()).toEqual([{ id: firstId }]);
});

function injectNotificationError(server, { userId }) {
  openDatabaseConsole(server).exec(`
    CREATE TRIGGER fail_notification BEFORE INSERT ON notifications WHEN NEW.user_id = '${userId}'
    BEGIN SELECT RAISE(ABORT, 'injected error'); END`);
}

function listNotifiedUserIds(server, type) {
  const query = 'SELECT user_id FROM notifications WHERE type = ?';
  return openDatabaseConsole(server).prepare(query).pluck().all(type);
}

test('announces an event while another notification in the batch fails', async () => {
  const server = await startTestServer();
  const [firstUser, secondUser] = createTestUsers(server, 2);
  injectNotificationError(server, firstUser);

  await createPublishedEvent(server);

  expect(listNotifiedUserIds(server, 'newEvent')).toEqual([secondUser.userId]);
});

test('creates an event reminder while another in the batch fails', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server);
  const [firstAttendee, secondAttendee] = await createAttendees(server, event, 2);
  injectNotificationError(server, firstAttendee);

  server.clock.setTime(event.startsAt, -DAY_MS);
  await server.runJobs();

  expect(listNotifiedUserIds(server, 'eventReminder')).toEqual([secondAttendee.userId]);
});

test('asks "Still looking?" while another notice in the batch fails', async () => {
  const server = await startTestServer();
  const [firstUser, secondUser] = createTestUsers(server, 2);
  injectNotificationError(server, firstUser);

  openDatabaseConsole(server).exec("UPDATE profiles SET move_in_to = '2020-01-01'");
  await server.runJobs();

  expect(listNotifiedUserIds(server, 'stillLooking')).toEqual([secondUser.userId]);
});
