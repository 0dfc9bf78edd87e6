import { guests } from '../../src/database/schema/live-events';
import { setRsvpState } from '../../src/features/rsvps/rsvp-records';
import { MINUTE_MS } from '../../src/shared/durations';
import { setAttendance, startRound } from './event-scenarios';
import { createAttendees, createPublishedEvent } from './test-events';
import { startTestServer } from './test-server';
import { createTestUser } from './test-users';

// The event runs from 7 to 9 PM in New York, and RECAP_TIME is 9 AM there.
const EVENT_TIMES = { startsAt: '2027-01-15T00:00:00Z', endsAt: '2027-01-15T02:00:00Z' };
export const REMINDER_TIME = '2027-01-14T00:00:00Z';
export const RECAP_TIME = '2027-01-15T14:00:00Z';

/** Publishes Dana's event, to which Ana, Ben, Cho and Dev have RSVPs. */
export async function setUpUpcomingEvent(existingServer?) {
  const server = existingServer ?? (await startTestServer());
  const host = createTestUser(server, { firstName: 'Dana', isHost: true });
  const event = await createPublishedEvent(server, { host, capacity: 10, ...EVENT_TIMES });
  const attendees = [];
  for (const firstName of ['Ana', 'Ben', 'Cho', 'Dev']) {
    attendees.push(...(await createAttendees(server, event, 1, { firstName })));
  }
  return { server, host, event, attendees };
}

/** Checks in attendees and runs three rounds. The clock stays before endsAt. */
export async function runRounds({ server, event, attendees }) {
  server.clock.setTime(event.startsAt);
  for (const attendee of attendees) await setAttendance(event, attendee, 'checkedIn').expect(204);
  for (const roundNumber of [1, 2, 3]) {
    await startRound(event, roundNumber).expect(200);
    server.clock.advanceBy(10 * MINUTE_MS);
  }
}

export async function setUpAttendedEvent(existingServer?) {
  const scenario = await setUpUpcomingEvent(existingServer);
  await runRounds(scenario);
  return scenario;
}

export function createWebGuest(server, event) {
  const guest = createTestUser(server, { hasProfile: false });
  const { userId } = guest;
  server.context.database.insert(guests).values({ userId, firstName: 'Wes', role: 'seeker' }).run();
  setRsvpState(server.context, event.id, userId, 'confirmed');
  return guest;
}

export function runJobsAt(server, timestamp, offsetMs = 0) {
  server.clock.setTime(timestamp, offsetMs);
  return server.runJobs();
}

export function runJobsAfter(server, durationMs) {
  server.clock.advanceBy(durationMs);
  return server.runJobs();
}

/** Runs the jobs without SMTP, then applyChange, and then the retry with SMTP. */
export async function runDuringSmtpOutage(server, applyChange) {
  server.mailer.isAvailable = false;
  await server.runJobs();
  await applyChange();
  server.mailer.isAvailable = true;
  await runJobsAfter(server, MINUTE_MS);
}

export function listOptionalMails({ mailer }, user) {
  return mailer.listMessagesTo(user.email).filter((message) => message.unsubscribeUrl);
}

export function listOptionalSubjects(server, user) {
  return listOptionalMails(server, user).map((message) => message.subject);
}

export function createFollow(follower, { userId }) {
  return follower.api.post('/follows').send({ followeeId: userId }).expect(200);
}

export function disableSetting(user, setting) {
  return user.api
    .put('/me/notification-settings')
    .send({ [setting]: false })
    .expect(200);
}
