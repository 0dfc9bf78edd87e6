import { expect, test } from 'vitest';

import { HOUR_MS } from '../../src/shared/durations';
import { readDataFiles } from '../support/data-files';
import { banUser } from '../support/database-console';
import {
  cancelEvent,
  fetchRsvp,
  rescheduleEvent,
  setAttendance,
  setUpFullEvent,
  startRound,
  updateEvent,
} from '../support/event-scenarios';
import { createIncorrectCode, getLatestCode } from '../support/sign-in';
import { createAttendees, createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import { createTestUser, createTestUsers, fetchJson } from '../support/test-users';
import {
  createWebRsvp,
  GUEST_EMAIL,
  openLink,
  readHeading,
  submitAnswers,
  submitCode,
  submitForm,
} from '../support/web-rsvp';

async function setUpEvent(options = {}) {
  const server = await startTestServer();
  return { server, event: await createPublishedEvent(server, { capacity: 4, ...options }) };
}

async function fetchConfirmedCount(event) {
  return (await fetchJson(event.host, event.path)).confirmedCount;
}

function createEmails(count) {
  return Array.from({ length: count }, (_, index) => `guest${index}@example.com`);
}

test('stores no RSVP and no address before the code', async () => {
  const { server, event } = await setUpEvent();

  await submitAnswers(server, event);

  expect(await fetchConfirmedCount(event)).toBe(0);
  expect(readDataFiles(server).includes(GUEST_EMAIL)).toBe(false);
});

test('confirms the RSVP after the code, and shows venueAddress', async () => {
  const { server, event } = await setUpEvent();

  const page = await createWebRsvp(server, event);

  expect(readHeading(page)).toBe('You’re going');
  expect(page.text).toContain(event.venueAddress);
  expect(await fetchConfirmedCount(event)).toBe(1);
});

test('the code step is the same for an unknown, an attending and a banned address', async () => {
  const { server, event } = await setUpEvent();
  const fetchCodeStep = async () =>
    (await submitAnswers(server, event)).text.replace(/[\da-f-]{36}/, '');
  const expectedText = await fetchCodeStep();

  const [user] = await createAttendees(server, event, 1, { email: GUEST_EMAIL });
  expect(await fetchCodeStep()).toBe(expectedText);
  banUser(server, user);
  expect(await fetchCodeStep()).toBe(expectedText);
});

test('refuses a banned address after the code', async () => {
  const { server, event } = await setUpEvent();
  banUser(server, createTestUser(server, { email: GUEST_EMAIL }));

  const page = await createWebRsvp(server, event);

  expect(page.status).toBe(403);
  expect(await fetchConfirmedCount(event)).toBe(0);
});

test('tells the host why a host cannot RSVP', async () => {
  const { server, event } = await setUpEvent();

  const page = await createWebRsvp(server, event, { email: event.host.email });

  expect(page.text).toContain('You’re hosting this event');
});

test('leaves an existing profile unchanged', async () => {
  const { server, event } = await setUpEvent();
  const user = createTestUser(server, { email: GUEST_EMAIL });
  const profile = await fetchJson(user, '/me/profile');

  await createWebRsvp(server, event, { firstName: 'Other', role: 'holder' });

  expect(await fetchJson(user, '/me/profile')).toEqual(profile);
  expect((await fetchRsvp(user, event)).state).toBe('confirmed');
});

test('GET /me returns the answers and the next RSVP of a user without a profile', async () => {
  const { server, event } = await setUpEvent();
  await createWebRsvp(server, event, { firstName: '  Zoë ', role: 'holder' });

  const user = createTestUser(server, { email: GUEST_EMAIL, hasProfile: false });

  expect((await fetchJson(user, '/me')).webGuest).toEqual({
    firstName: 'Zoë',
    role: 'holder',
    nextRsvp: { eventTitle: event.title, isWaitlisted: false },
  });
});

test('a guest who creates a profile after the event gets the met profiles', async () => {
  const { server, event } = await setUpEvent();
  const [attendee] = await createAttendees(server, event, 1);
  await createWebRsvp(server, event);
  const guest = createTestUser(server, { email: GUEST_EMAIL, hasProfile: false });
  server.clock.setTime(event.startsAt);
  for (const user of [attendee, guest]) await setAttendance(event, user, 'checkedIn').expect(204);
  server.clock.setTime(event.endsAt);

  const response = await createTestUser(server, { email: GUEST_EMAIL }).api.get(
    `${event.path}/met-profiles`,
  );

  expect(response.text).toContain(attendee.userId);
});

test.each(['firstName', 'role', 'email', 'isAdult', 'acceptsTerms'])(
  'an empty %s gets an error beside its field, and no code',
  async (name) => {
    const { server, event } = await setUpEvent();

    const page = await submitAnswers(server, event, { [name]: '' });

    expect(page.text.match(/(?<= id=")\w+(?=-error")/g)).toEqual([name]);
    expect(server.mailer.sentMessages).toEqual([]);
  },
);

test('a double submit of each step sends one code and creates one RSVP', async () => {
  const { server, event } = await setUpEvent();
  const [codePage] = await Promise.all([
    submitAnswers(server, event),
    submitAnswers(server, event),
  ]);

  const pages = await Promise.all([submitCode(server, codePage), submitCode(server, codePage)]);

  expect(server.mailer.sentMessages).toHaveLength(1);
  expect(pages.map(readHeading)).toEqual(['You’re going', 'You’re going']);
  expect(await fetchConfirmedCount(event)).toBe(1);
});

test('repeating the whole form keeps waitlistPos', async () => {
  const { server, event } = await setUpFullEvent({ waitlistCount: 1 });
  await createWebRsvp(server, event);
  await createAttendees(server, event, 1);

  expect(readHeading(await createWebRsvp(server, event))).toBe('You’re #2 in line');
});

test('keeps the answers after an incorrect code', async () => {
  const { server, event } = await setUpEvent();
  const codePage = await submitAnswers(server, event);
  const code = createIncorrectCode(getLatestCode(server, GUEST_EMAIL));

  const errorPage = await submitForm(server, codePage, { code }).expect(422);

  expect((await submitCode(server, errorPage)).text).toContain(`${event.title}, Maya.`);
});

test('sends a new code from the page of an expired one', async () => {
  const { server, event } = await setUpEvent();
  const codePage = await submitAnswers(server, event);
  server.clock.advanceBy(HOUR_MS);
  const { text } = await submitCode(server, codePage).expect(422);

  const newCodePage = await submitForm(server, { text: text.slice(text.lastIndexOf('<form')) });

  expect(readHeading(await submitCode(server, newCodePage))).toBe('You’re going');
});

test('shows a change of time before the RSVP, and then accepts the same code', async () => {
  const { server, event } = await setUpEvent();
  const codePage = await submitAnswers(server, event);
  await rescheduleEvent(event, HOUR_MS).expect(200);

  const changePage = await submitCode(server, codePage);

  expect(changePage.text).toContain('The host has changed this event');
  expect(await fetchConfirmedCount(event)).toBe(0);
  expect(readHeading(await submitCode(server, changePage))).toBe('You’re going');
});

test('shows a cancellation that precedes the code', async () => {
  const { server, event } = await setUpEvent();
  const codePage = await submitAnswers(server, event);
  await cancelEvent(event).expect(200);

  expect((await submitCode(server, codePage)).text).toContain('This event was cancelled');
});

test('creates a door request while the event is live', async () => {
  const { server, event } = await setUpEvent();
  server.clock.setTime(event.startsAt);

  const page = await createWebRsvp(server, event);

  expect(readHeading(page)).toBe('Find the host');
  expect(await fetchConfirmedCount(event)).toBe(0);
  expect((await event.host.api.get(`${event.path}/attendees`)).text).toContain(
    '"firstName":"Maya"',
  );
});

test('shows a checked-in guest the current table, unless the partner is deleted', async () => {
  const { server, event } = await setUpEvent();
  const [partner] = await createAttendees(server, event, 1, { firstName: 'Priya' });
  const [statusUrl] = (await createWebRsvp(server, event)).redirects;
  const guest = createTestUser(server, { email: GUEST_EMAIL, hasProfile: false });
  server.clock.setTime(event.startsAt);
  for (const user of [partner, guest]) await setAttendance(event, user, 'checkedIn').expect(204);
  await startRound(event, 1).expect(200);

  expect((await openLink(server, statusUrl)).text).toMatch(/Round 1 of.*Table 1.*With Priya/);
  await partner.api.delete('/me').expect(204);
  expect((await openLink(server, statusUrl)).text).toContain('sitting this round out');
});

test('shows an earlier host message once the guest is confirmed', async () => {
  const { server, event } = await setUpFullEvent({ waitlistCount: 0 });
  await event.host.api.post(`${event.path}/host-messages`).send({ text: 'We’re downstairs.' });
  const page = await createWebRsvp(server, event);
  expect(page.text).not.toContain('We’re downstairs.');

  await updateEvent(event, { capacity: 5 }).expect(200);

  expect((await openLink(server, page.redirects[0])).text).toContain('We’re downstairs.');
});

test('confirms 60 guests behind one IP address', async () => {
  const { server, event } = await setUpEvent({ capacity: 60 });

  await Promise.all(
    createEmails(60).map(async (email) => {
      await openLink(server, event.publicUrl).expect(200);
      await createWebRsvp(server, event, { email });
    }),
  );

  expect(await fetchConfirmedCount(event)).toBe(60);
});

test('50 simultaneous web and app RSVPs for capacity 4 give waitlistPos 1 to 46', async () => {
  const { server, event } = await setUpEvent();
  const emails = createEmails(25);
  const appUsers = createTestUsers(server, 25);
  const codePages = await Promise.all(
    emails.map((email) => submitAnswers(server, event, { email })),
  );

  const reportedPositions = await Promise.all(
    appUsers.flatMap((user, index) => [
      submitCode(server, codePages[index], emails[index]).then((page) =>
        readHeading(page) === 'You’re going' ? null : Number(/#(\d+)/.exec(readHeading(page))[1]),
      ),
      user.api.post(`${event.path}/rsvp`).then(({ body }) => body.waitlistPos),
    ]),
  );

  expect(reportedPositions.toSorted((first, second) => first - second)).toEqual([
    ...Array(4).fill(null),
    ...Array.from({ length: 46 }, (_, index) => index + 1),
  ]);
  expect(await fetchJson(event.host, event.path)).toMatchObject({
    confirmedCount: 4,
    waitlistCount: 46,
  });
});
