import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS } from '../../src/shared/durations';
import { cancelEvent, rescheduleEvent, updateEvent } from '../support/event-scenarios';
import {
  createWebGuest,
  disableSetting,
  listOptionalMails,
  listOptionalSubjects,
  REMINDER_TIME,
  runDuringSmtpOutage,
  runJobsAt,
  setUpUpcomingEvent,
} from '../support/follow-up-scenario';
import { createAttendees } from '../support/test-events';

test('has the address, the latest host message and a cancellation link', async () => {
  const { server, host, event, attendees } = await setUpUpcomingEvent();
  await host.api.post(`${event.path}/host-messages`).send({ text: 'Downstairs' }).expect(200);

  await runJobsAt(server, REMINDER_TIME);

  const [{ text }] = listOptionalMails(server, attendees[0]);
  expect(text).toMatch(
    /> Downstairs.*412 Tompkins Ave.*Can’t make it\?.*\/my-rsvp\/cancel\?token=/s,
  );
});

test('asks only a guest without a profile to finish it', async () => {
  const { server, event, attendees } = await setUpUpcomingEvent();
  const guest = createWebGuest(server, event);

  await runJobsAt(server, REMINDER_TIME);

  expect(listOptionalMails(server, guest)[0].text).toContain('Finish my profile');
  expect(listOptionalMails(server, attendees[0])[0].text).not.toContain('Finish my profile');
});

test('says "today" when it is sent after midnight at the venue', async () => {
  const { server, attendees } = await setUpUpcomingEvent();

  await runJobsAt(server, REMINDER_TIME, 5 * HOUR_MS);

  expect(listOptionalSubjects(server, attendees[0])).toEqual(['See you today: Roommate Night']);
});

test('is not sent for an RSVP made within the last day', async () => {
  const { server, event } = await setUpUpcomingEvent();
  server.clock.setTime(REMINDER_TIME, 1);
  const [lateAttendee] = await createAttendees(server, event, 1);

  await server.runJobs();

  expect(listOptionalMails(server, lateAttendee)).toEqual([]);
});

test.each([
  [HOUR_MS, 1],
  [7 * DAY_MS, 2],
])('a later move by %i ms makes %i reminders in all', async (offsetMs, expectedCount) => {
  const { server, event, attendees } = await setUpUpcomingEvent();
  await runJobsAt(server, REMINDER_TIME, 2 * HOUR_MS);

  await rescheduleEvent(event, offsetMs).expect(200);
  await runJobsAt(server, REMINDER_TIME, 2 * HOUR_MS + offsetMs);

  expect(listOptionalMails(server, attendees[0])).toHaveLength(expectedCount);
});

test.each([
  ['nothing changes', 1, () => {}],
  ['the RSVP is cancelled', 0, (event, user) => user.api.delete(`${event.path}/rsvp`).expect(200)],
  ['the event is cancelled', 0, (event) => cancelEvent(event).expect(200)],
  ['the event is postponed', 0, (event) => rescheduleEvent(event, DAY_MS).expect(200)],
  ['the venue changes', 0, (event) => updateEvent(event, { venueName: 'Annex' }).expect(200)],
  ['its toggle is turned off', 0, (_event, user) => disableSetting(user, 'eventReminder')],
])('when %s during an SMTP outage, %i are sent', async (_name, expectedCount, applyChange) => {
  const { server, event, attendees } = await setUpUpcomingEvent();
  server.clock.setTime(REMINDER_TIME, 1);

  await runDuringSmtpOutage(server, () => applyChange(event, attendees[0]));

  expect(listOptionalMails(server, attendees[0])).toHaveLength(expectedCount);
});
