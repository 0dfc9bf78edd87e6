import { expect, test } from 'vitest';

import { getRecapTime } from '../../src/features/follow-ups/recap-time';
import { getMailStatus } from '../../src/features/mail/mail-status';
import { DAY_MS, HOUR_MS } from '../../src/shared/durations';
import { banUser } from '../support/database-console';
import { cancelEvent, setAttendance } from '../support/event-scenarios';
import {
  createWebGuest,
  disableSetting,
  listOptionalMails,
  RECAP_TIME,
  runDuringSmtpOutage,
  runJobsAt,
  runRounds,
  setUpAttendedEvent,
  setUpUpcomingEvent,
} from '../support/follow-up-scenario';
import { addWalkIn } from '../support/live-event-requests';
import { blockUser } from '../support/profile-requests';
import { createAttendees, createPublishedEvent } from '../support/test-events';
import { createMutualFollow } from '../support/test-users';

test.each([
  ['America/New_York', '2027-01-14T21:00-05:00', '2027-01-15T09:00-05:00'],
  ['America/New_York', '2027-01-15T01:10-05:00', '2027-01-15T09:00-05:00'],
  ['America/New_York', '2027-01-15T08:00-05:00', '2027-01-16T09:00-05:00'],
  ['America/New_York', '2027-03-13T21:00-05:00', '2027-03-14T09:00-04:00'],
  ['Europe/Berlin', '2027-10-30T22:00+02:00', '2027-10-31T09:00+01:00'],
  ['Asia/Kathmandu', '2027-01-14T21:07+05:45', '2027-01-15T09:00+05:45'],
])('in %s, an end at %s has its recap at %s', (timeZone, endTime, expectedTime) => {
  expect(getRecapTime({ timeZone, endsAt: Date.parse(endTime) })).toBe(Date.parse(expectedTime));
});

test.each([
  [-1, 0],
  [0, 1],
  [12 * HOUR_MS - 1, 1],
  [12 * HOUR_MS, 0],
])(
  'when jobs first run %i ms after the recap time, %i are sent',
  async (offsetMs, expectedCount) => {
    const { server, attendees } = await setUpAttendedEvent();

    await runJobsAt(server, RECAP_TIME, offsetMs);

    expect(listOptionalMails(server, attendees[0])).toHaveLength(expectedCount);
  },
);

test('goes to a web guest, and not to a no-show, a walk-in or the host', async () => {
  const { server, event, attendees } = await setUpUpcomingEvent();
  const guest = createWebGuest(server, event);
  const arrivedUsers = [guest, ...attendees.slice(1)];
  await runRounds({ server, event, attendees: arrivedUsers });
  await addWalkIn(event).expect(200);

  await runJobsAt(server, RECAP_TIME);

  const recaps = server.mailer.sentMessages.filter(({ subject }) =>
    subject.startsWith('You met 3'),
  );
  expect(recaps.map(({ to }) => to).sort()).toEqual(arrivedUsers.map(({ email }) => email).sort());
  expect(listOptionalMails(server, attendees[0])).toEqual([]);
  expect(listOptionalMails(server, guest)[0].text).toContain('Finish my profile');
  expect(getMailStatus(server.context).queuedCount).toBe(0);
});

test('follows a check-in that the host reports after the recap time', async () => {
  const scenario = await setUpUpcomingEvent();
  const { server, event } = scenario;
  const [lateAttendee] = await createAttendees(server, event, 1);
  await runRounds(scenario);
  await runJobsAt(server, RECAP_TIME);

  await setAttendance(event, lateAttendee, 'checkedIn').expect(204);
  await server.runJobs();

  expect(listOptionalMails(server, lateAttendee)).toHaveLength(1);
});

test('is not sent for a cancelled event', async () => {
  const { server, event, attendees } = await setUpAttendedEvent();
  await cancelEvent(event).expect(200);

  await runJobsAt(server, RECAP_TIME);

  expect(listOptionalMails(server, attendees[0])).toEqual([]);
});

test('lists no mutual follow from before the event as a match', async () => {
  const scenario = await setUpUpcomingEvent();
  const [ana, ben, cho] = scenario.attendees;
  await createMutualFollow(ana, ben);
  await runRounds(scenario);
  await createMutualFollow(ana, cho);

  await runJobsAt(scenario.server, RECAP_TIME);

  expect(listOptionalMails(scenario.server, ana).at(-1).text).toContain('You matched with Cho\n');
});

test.each([
  ['block', (_server, user, recipient) => blockUser(user, recipient)],
  ['ban', (server, user) => banUser(server, user)],
  ['deletion', (_server, user) => user.api.delete('/me').expect(204)],
])('a %s during an SMTP outage removes only that user from it', async (_name, hideUser) => {
  const { server, attendees } = await setUpAttendedEvent();
  const [ana, ben, cho] = attendees;
  await createMutualFollow(ana, ben);
  await createMutualFollow(ana, cho);
  server.clock.setTime(RECAP_TIME);

  await runDuringSmtpOutage(server, () => hideUser(server, ben, ana));

  expect(listOptionalMails(server, ana)).toMatchObject([
    {
      subject: 'You met 2 people at Roommate Night',
      text: expect.stringContaining('You matched with Cho\n'),
    },
  ]);
});

test('suggests the host’s next event, else a nearby one, and none with the toggle off', async () => {
  const { server, host, attendees } = await setUpAttendedEvent();
  const [ana, ben, cho] = attendees;
  await createPublishedEvent(server, { title: 'Nearby Night' });
  await createPublishedEvent(server, { title: 'Distant Night', lat: 34, startsInMs: 2 * DAY_MS });
  const nextEvent = await createPublishedEvent(server, {
    host,
    title: 'Second Night',
    startsInMs: 7 * DAY_MS,
  });
  await ben.api.post(`${nextEvent.path}/rsvp`).expect(200);
  await disableSetting(cho, 'newEvent');

  await runJobsAt(server, RECAP_TIME);

  const suggestedTitles = [ana, ben, cho].map(
    (user) => /Next up: (.*) on /.exec(listOptionalMails(server, user)[0].text)?.[1],
  );
  expect(suggestedTitles).toEqual(['Second Night', 'Nearby Night', undefined]);
});
