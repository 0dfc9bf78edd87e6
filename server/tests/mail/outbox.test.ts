import { expect, test, vi } from 'vitest';

import { MINUTE_MS, SECOND_MS } from '../../src/shared/durations';
import {
  cancelEvent,
  setUpConfirmedRsvp,
  setUpFullEvent,
  updateEvent,
} from '../support/event-scenarios';
import { createPublishedEvent } from '../support/test-events';
import { fetchNotificationTypes } from '../support/test-users';

const MAX_RETRY_DELAY_MS = 10 * MINUTE_MS;

function listSubjects({ mailer }, user) {
  return mailer.listMessagesTo(user.email).map(({ subject }) => subject);
}

/** Queues one eventChanged mail whose first attempt fails. SMTP is available afterwards. */
async function setUpFailedDelivery() {
  const scenario = await setUpConfirmedRsvp();
  const { server, event } = scenario;
  server.mailer.isAvailable = false;
  await updateEvent(event, { venueName: 'The Attic' }).expect(200);
  await server.runJobs();
  server.mailer.isAvailable = true;
  return scenario;
}

function runJobsAfter(server, delayMs) {
  server.clock.advanceBy(delayMs);
  return server.runJobs();
}

test('sends one mail each for promoted, eventChanged and eventCancelled', async () => {
  const { server, event, waitlistedUsers } = await setUpFullEvent();
  await updateEvent(event, { capacity: 5 }).expect(200);
  await updateEvent(event, { venueName: 'The Attic' }).expect(200);
  await cancelEvent(event).expect(200);

  await server.runJobs();
  await runJobsAfter(server, MAX_RETRY_DELAY_MS);

  expect(listSubjects(server, waitlistedUsers[0])).toEqual([
    'You’re in: Roommate Night',
    'New venue: Roommate Night',
    'Cancelled: Roommate Night',
  ]);
});

test('sends no mail for newEvent or eventReminder', async () => {
  const { server, attendee } = await setUpConfirmedRsvp({ startsInMs: 30 * MINUTE_MS });
  await createPublishedEvent(server);

  await server.runJobs();

  expect(await fetchNotificationTypes(attendee)).toEqual(['eventReminder', 'newEvent']);
  expect(server.mailer.sentMessages).toEqual([]);
});

test('promotes while SMTP is down and sends the mail after it recovers', async () => {
  const { server, event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();
  server.mailer.isAvailable = false;
  await confirmedUsers[0].api.delete(`${event.path}/rsvp`).expect(200);
  await server.runJobs();
  expect(await fetchNotificationTypes(waitlistedUsers[0])).toEqual(['promoted']);

  server.mailer.isAvailable = true;
  await runJobsAfter(server, MAX_RETRY_DELAY_MS);

  expect(listSubjects(server, waitlistedUsers[0])).toEqual(['You’re in: Roommate Night']);
});

test('sends queued mail after a restart', async () => {
  const { server, attendee } = await setUpFailedDelivery();

  await runJobsAfter(await server.restart(), MAX_RETRY_DELAY_MS);

  expect(listSubjects(server, attendee)).toEqual(['New venue: Roommate Night']);
});

test('doubles the retry delay from 15 seconds up to 10 minutes', async () => {
  const { server } = await setUpFailedDelivery();
  server.mailer.isAvailable = false;
  const sendMail = vi.spyOn(server.mailer, 'sendMail');

  for (const [retryIndex, delaySeconds] of [15, 30, 60, 120, 240, 480, 600, 600].entries()) {
    await runJobsAfter(server, delaySeconds * SECOND_MS - 1);
    expect(sendMail).toHaveBeenCalledTimes(retryIndex);
    await runJobsAfter(server, 1);
    expect(sendMail).toHaveBeenCalledTimes(retryIndex + 1);
  }
});

test('sends a mail that awaits its retry before a newer mail to the same recipient', async () => {
  const { server, event, attendee } = await setUpFailedDelivery();
  await cancelEvent(event).expect(200);

  await server.runJobs();
  await runJobsAfter(server, MAX_RETRY_DELAY_MS);

  expect(listSubjects(server, attendee)).toEqual([
    'New venue: Roommate Night',
    'Cancelled: Roommate Night',
  ]);
});

test('attempts only the oldest mail of a recipient while SMTP is down', async () => {
  const { server, event } = await setUpFailedDelivery();
  server.mailer.isAvailable = false;
  const sendMail = vi.spyOn(server.mailer, 'sendMail');
  await cancelEvent(event).expect(200);

  await runJobsAfter(server, MAX_RETRY_DELAY_MS);

  expect(sendMail.mock.calls).toMatchObject([[{ subject: 'New venue: Roommate Night' }]]);
});

test('sends to the other recipients when one delivery fails', async () => {
  const { server, event } = await setUpFullEvent({ waitlistCount: 0 });
  vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('550 mailbox unavailable'));
  await cancelEvent(event).expect(200);

  await server.runJobs();

  expect(server.mailer.sentMessages).toHaveLength(3);
});

test('drops mail that is unsent at endsAt', async () => {
  const { server, event } = await setUpFailedDelivery();
  server.clock.setTime(event.endsAt);

  await server.runJobs();

  expect(server.mailer.sentMessages).toEqual([]);
});

test('drops mail to a deleted account', async () => {
  const { server, attendee } = await setUpFailedDelivery();
  await attendee.api.delete('/me').expect(204);

  await runJobsAfter(server, MAX_RETRY_DELAY_MS);

  expect(server.mailer.sentMessages).toEqual([]);
});

test('sends queued mail after the clock steps back an hour', async () => {
  const { server, attendee } = await setUpFailedDelivery();

  await runJobsAfter(server, -60 * MINUTE_MS);

  expect(listSubjects(server, attendee)).toHaveLength(1);
});
