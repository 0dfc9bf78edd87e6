import { expect, test } from 'vitest';

import { signIn } from '../support/sign-in';
import { createSocialScenario, listPathsShowingSubject } from '../support/social-scenario';
import { createAttendees, createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import {
  createTestUser,
  createTestUsers,
  fetchJson,
  fetchNotificationTypes,
} from '../support/test-users';

test('hides a deleted user at once', async () => {
  const scenario = await createSocialScenario(await startTestServer());
  const { subject, mutualUser, followee, host } = scenario;

  await subject.api.delete('/me').expect(204);

  for (const viewer of [mutualUser, followee, host]) {
    expect(await listPathsShowingSubject(viewer, scenario)).toEqual([]);
    await viewer.api.get(scenario.photoUrl).expect(404);
  }
});

test('removes a purged user from every GET response', async () => {
  const server = await startTestServer();
  const scenario = await createSocialScenario(server);

  await scenario.subject.api.delete('/me').expect(204);
  await server.runJobs();

  for (const viewer of [scenario.mutualUser, scenario.followee, scenario.host]) {
    expect(await listPathsShowingSubject(viewer, scenario)).toEqual([]);
  }
});

test('removes a deleted user from the map', async () => {
  const [viewer, user] = createTestUsers(await startTestServer(), 2);
  expect((await fetchJson(viewer, '/map')).cells).toHaveLength(1);

  await user.api.delete('/me').expect(204);

  expect((await fetchJson(viewer, '/map')).cells).toEqual([]);
});

test('ends every session of a deleted user', async () => {
  const server = await startTestServer();
  const firstSession = createTestUser(server);
  const secondSession = createTestUser(server, { email: firstSession.email });

  await firstSession.api.delete('/me').expect(204);

  expect((await secondSession.api.get('/me')).status).toBe(401);
});

test('promotes from the waitlist when a confirmed user is deleted', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server, { capacity: 4 });
  const attendees = await createAttendees(server, event, 5);

  await attendees[0].api.delete('/me').expect(204);

  expect((await fetchJson(attendees[4], event.path)).rsvp.state).toBe('confirmed');
});

test('cancels the events of a deleted host, with a notice that outlives the purge', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server);
  const [attendee] = await createAttendees(server, event, 1);

  await event.host.api.delete('/me').expect(204);
  await server.runJobs();

  expect((await fetchJson(attendee, event.path)).status).toBe('cancelled');
  expect(await fetchNotificationTypes(attendee)).toEqual(['eventCancelled']);
});

test('lets the address start a new account that the purge leaves alone', async () => {
  const server = await startTestServer();
  const user = createTestUser(server);
  await user.api.delete('/me').expect(204);

  const { body: session } = await signIn(server, user.email);
  await server.runJobs();

  expect(session.userId).not.toBe(user.userId);
  expect(session.hasProfile).toBe(false);
  await server.api.get('/me').auth(session.token, { type: 'bearer' }).expect(200);
});
