import { expect, test } from 'vitest';

import { createUnsubscribeUrl } from '../../src/features/notifications/optional-mail';
import { DAY_MS, MINUTE_MS } from '../../src/shared/durations';
import { cancelEvent, setUpFullEvent, updateEvent } from '../support/event-scenarios';
import { createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchJson } from '../support/test-users';
import { createWebRsvp, findLink, openLink, readHeading, receiveMails } from '../support/web-rsvp';

const CANCELLATION_PATH = '/my-rsvp/cancel';
// The start is too distant for a reminder.
const EVENT_OPTIONS = { startsInMs: 30 * DAY_MS };

async function setUpAppRsvp() {
  const server = await startTestServer();
  const event = await createPublishedEvent(server, EVENT_OPTIONS);
  const user = createTestUser(server);
  const rsvpPath = `${event.path}/rsvp`;
  await user.api.post(rsvpPath).expect(200);
  return { server, event, user, rsvpPath };
}

async function setUpCancellationLink() {
  const scenario = await setUpAppRsvp();
  const [mail] = await receiveMails(scenario.server, scenario.user.email);
  return { ...scenario, mail, url: findLink(mail, CANCELLATION_PATH) };
}

function submitCancellation({ api }, url) {
  return api.post(CANCELLATION_PATH + new URL(url).search).redirects(1);
}

function summarizeMail({ subject, attachments }) {
  return [
    subject.split(':')[0],
    ...attachments.map(({ content }) => /METHOD:(\w+)/.exec(content)[1]),
  ];
}

test('mails one confirmation for a repeated RSVP, across a restart', async () => {
  const { server, user, rsvpPath } = await setUpAppRsvp();
  const restartedServer = await server.restart();
  await restartedServer.runJobs();
  await user.api.post(rsvpPath).expect(200);

  const mails = await receiveMails(restartedServer, user.email);

  expect(mails.map(summarizeMail)).toEqual([['You’re going', 'REQUEST']]);
  expect(mails[0].text).not.toContain('Finish my profile');
});

test('links to a calendar file with the id and publicUrl of the event', async () => {
  const { server, event, mail } = await setUpCancellationLink();

  const { text, type } = await openLink(server, findLink(mail, '/my-rsvp/invite.ics'));

  expect(type).toBe('text/calendar');
  expect(text).toContain(`UID:${event.id}`);
  expect(text).toContain(`DESCRIPTION:${event.publicUrl}`);
});

test('the token of a calendar link neither opens nor cancels the RSVP', async () => {
  const { server, mail } = await setUpCancellationLink();
  const calendarUrl = findLink(mail, '/my-rsvp/invite.ics');

  await openLink(server, calendarUrl.replace('/invite.ics', '')).expect(400);
  await submitCancellation(server, calendarUrl).expect(400);
});

test('the calendar link of a cancelled RSVP redirects to the public page', async () => {
  const { server, event, mail, url } = await setUpCancellationLink();
  await submitCancellation(server, url);
  const { pathname, search } = new URL(findLink(mail, '/my-rsvp/invite.ics'));

  const { headers } = await server.api.get(pathname + search);

  expect(headers.location).toBe(new URL(event.publicUrl).pathname);
});

test('opening the cancellation link cancels nothing', async () => {
  const { server, event, user, url } = await setUpCancellationLink();

  expect(readHeading(await openLink(server, url))).toBe('Can’t make it?');
  expect((await fetchJson(user, event.path)).rsvp.state).toBe('confirmed');
});

test('submitting the cancellation twice mails one removal of the calendar entry', async () => {
  const { server, user, url } = await setUpCancellationLink();

  await submitCancellation(server, url);
  await server.runJobs();
  const page = await submitCancellation(server, url);

  expect(readHeading(page)).toBe('RSVP cancelled');
  expect((await receiveMails(server, user.email)).map(summarizeMail)).toEqual([
    ['You’re going', 'REQUEST'],
    ['RSVP cancelled', 'CANCEL'],
  ]);
});

test('explains that a confirmed RSVP cannot be cancelled after startsAt', async () => {
  const { server, event, url } = await setUpCancellationLink();
  server.clock.setTime(event.startsAt);

  expect(readHeading(await submitCancellation(server, url))).toBe('It has already started');
});

test('refuses a token for another purpose, and the token of a deleted user', async () => {
  const { server, user, url } = await setUpCancellationLink();

  await submitCancellation(server, createUnsubscribeUrl(server.context, user.userId)).expect(400);
  await user.api.delete('/me').expect(204);
  await openLink(server, url).expect(400);
});

test('sends no confirmation once the event is cancelled', async () => {
  const { server, event, user } = await setUpAppRsvp();

  await cancelEvent(event).expect(200);

  expect((await receiveMails(server, user.email)).map(summarizeMail)).toEqual([
    ['Cancelled', 'CANCEL'],
  ]);
});

test('30 changes in 30 minutes send 6 mails, the last with the final state', async () => {
  const { server, user, rsvpPath } = await setUpAppRsvp();
  for (let index = 1; index < 30; index++) {
    await server.runJobs();
    server.clock.advanceBy(MINUTE_MS);
    await user.api[index % 2 === 1 ? 'delete' : 'post'](rsvpPath).expect(200);
  }
  server.clock.advanceBy(DAY_MS);

  const mails = await receiveMails(server, user.email);

  expect(mails).toHaveLength(6);
  expect(summarizeMail(mails.at(-1))).toEqual(['RSVP cancelled', 'CANCEL']);
});

test('a guest without a profile can cancel from the waitlist, promotion and change mails', async () => {
  const { server, event } = await setUpFullEvent({ waitlistCount: 0, ...EVENT_OPTIONS });
  await createWebRsvp(server, event);
  await server.runJobs();
  await updateEvent(event, { capacity: 5 }).expect(200);
  await updateEvent(event, { venueAddress: '9 Other St' }).expect(200);

  const mails = await receiveMails(server);

  expect(mails.map(summarizeMail)).toEqual([
    ['You’re #1 in line'],
    ['You’re in', 'REQUEST'],
    ['New address', 'REQUEST'],
  ]);
  expect(mails[1].text).toContain('Finish my profile');
  for (const mail of mails) {
    expect((await openLink(server, findLink(mail, CANCELLATION_PATH))).text).toContain(
      'Give up my seat',
    );
  }
});
