import { expect, test } from 'vitest';

import { calendarSequence } from '../../src/database/schema/mail';
import { MINUTE_MS } from '../../src/shared/durations';
import {
  cancelEvent,
  setUpConfirmedRsvp,
  setUpFullEvent,
  updateEvent,
} from '../support/event-scenarios';
import { startSmtpServer } from '../support/smtp-server';

/** Returns each property's value by name, without its parameters. */
function parseCalendarFile({ content }) {
  const lines = String(content)
    .replaceAll('\r\n ', '')
    .matchAll(/^([A-Z]+)[^:\r\n]*:(.*)$/gm);
  return Object.fromEntries([...lines].map(([, name, value]) => [name, value]));
}

async function receiveCalendarFiles(server, user) {
  await server.runJobs();
  return server.mailer
    .listMessagesTo(user.email)
    .flatMap(({ attachments }) => attachments.map(parseCalendarFile));
}

test('delivers invite.ics over SMTP as an invitation to the recipient', async () => {
  const smtp = await startSmtpServer();
  const { server, event, attendee } = await setUpConfirmedRsvp({
    serverOptions: { mailer: smtp.createMailer() },
    title: 'Soirée; 合租 🏠',
    startsAt: '2027-03-15T00:00:00Z',
    endsAt: '2027-03-15T02:00:00Z',
  });
  await updateEvent(event, { venueName: 'The Attic', venueAddress: '1 Main St' }).expect(200);

  await server.runJobs();

  const [attachment] = smtp.receivedMails.at(-1).attachments;
  expect(attachment).toMatchObject({ filename: 'invite.ics', contentType: 'text/calendar' });
  expect(attachment.headers.get('content-type').params.method).toBe('REQUEST');
  expect(parseCalendarFile(attachment)).toMatchObject({
    SUMMARY: 'Soirée\\; 合租 🏠',
    DTSTART: '20270315T000000Z',
    DTEND: '20270315T020000Z',
    LOCATION: 'The Attic\\, 1 Main St',
    ATTENDEE: `MAILTO:${attendee.email}`,
  });
});

test('keeps UID and raises SEQUENCE from a promotion through a change to a cancellation', async () => {
  const { server, event, waitlistedUsers } = await setUpFullEvent();
  await updateEvent(event, { capacity: 5 }).expect(200);
  await updateEvent(event, { venueName: 'The Attic' }).expect(200);
  await cancelEvent(event).expect(200);

  const files = await receiveCalendarFiles(server, waitlistedUsers[0]);

  expect(files).toMatchObject([
    { UID: event.id, METHOD: 'REQUEST', STATUS: 'CONFIRMED' },
    { UID: event.id, METHOD: 'REQUEST', STATUS: 'CONFIRMED' },
    { UID: event.id, METHOD: 'CANCEL', STATUS: 'CANCELLED' },
  ]);
  const sequences = files.map(({ SEQUENCE }) => Number(SEQUENCE));
  expect(sequences[1]).toBeGreaterThan(sequences[0]);
  expect(sequences[2]).toBeGreaterThan(sequences[1]);
});

test('raises SEQUENCE after its stored value is lost, as in a restore', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  await updateEvent(event, { venueName: 'The Attic' }).expect(200);
  server.context.database.delete(calendarSequence).run();
  server.clock.advanceBy(MINUTE_MS);
  await updateEvent(event, { venueName: 'The Cellar' }).expect(200);

  const files = await receiveCalendarFiles(server, attendee);

  expect(Number(files.at(-1).SEQUENCE)).toBeGreaterThan(Number(files.at(-2).SEQUENCE));
});

test('attaches no calendar file for a waitlisted user', async () => {
  const { server, event, waitlistedUsers } = await setUpFullEvent();
  await updateEvent(event, { venueName: 'The Attic' }).expect(200);

  await server.runJobs();

  expect(server.mailer.listMessagesTo(waitlistedUsers[0].email).at(-1).attachments).toEqual([]);
});
