import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/shared/durations';
import { cancelEvent } from '../support/event-scenarios';
import {
  createWebGuest,
  disableSetting,
  listOptionalMails,
  listOptionalSubjects,
  RECAP_TIME,
  runDuringSmtpOutage,
  runJobsAfter,
  runRounds,
  setUpAttendedEvent,
  setUpUpcomingEvent,
} from '../support/follow-up-scenario';
import { blockUser } from '../support/profile-requests';
import { createPublishedEvent } from '../support/test-events';

test('goes to those who came, with the invitation link and no street address', async () => {
  const { server, host, event, attendees } = await setUpUpcomingEvent();
  const [noShow, ...members] = attendees;
  const guest = createWebGuest(server, event);
  await runRounds({ server, event, attendees: [guest, ...members] });
  server.clock.setTime(RECAP_TIME, DAY_MS);

  await createPublishedEvent(server, { title: 'Another Host’s Night' });
  await createPublishedEvent(server, { host, title: 'Second Night' });
  await server.runJobs();

  const [{ text, html }] = listOptionalMails(server, guest);
  expect(text).toContain('https://housewarm.example/e/');
  expect(text + html).not.toContain('Tompkins');
  expect(listOptionalSubjects(server, members[0])).toEqual(['Dana is hosting again: Second Night']);
  expect(listOptionalMails(server, noShow)).toEqual([]);
});

test('a publication on each of ten days makes two mails, a week apart', async () => {
  const { server, host, attendees } = await setUpAttendedEvent();
  server.clock.setTime(RECAP_TIME, DAY_MS);
  const mailCounts = [];

  for (let dayIndex = 0; dayIndex < 10; dayIndex++) {
    await createPublishedEvent(server, { host });
    await server.runJobs();
    mailCounts.push(listOptionalMails(server, attendees[0]).length);
    await runJobsAfter(server, DAY_MS);
  }

  expect(mailCounts).toEqual([1, 1, 1, 1, 1, 1, 1, 2, 2, 2]);
});

test.each([
  ['an RSVP', (event, user) => user.api.post(`${event.path}/rsvp`).expect(200)],
  ['a cancellation', (event) => cancelEvent(event).expect(200)],
  ['a block by the host', (event, user) => blockUser(event.host, user)],
  ['turning the toggle off', (_event, user) => disableSetting(user, 'newEvent')],
  [
    'the search status found',
    (_event, user) => user.api.put('/me/search-status').send({ searchStatus: 'found' }).expect(200),
  ],
])('%s during an SMTP outage discards it', async (_name, applyChange) => {
  const { server, host, attendees } = await setUpAttendedEvent();
  server.clock.setTime(RECAP_TIME, DAY_MS);
  const nextEvent = await createPublishedEvent(server, { host });

  await runDuringSmtpOutage(server, () => applyChange(nextEvent, attendees[0]));

  expect(listOptionalMails(server, attendees[0])).toEqual([]);
});
