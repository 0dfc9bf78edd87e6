import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../src/shared/durations';
import { banUser } from './database-console';
import { blockUser } from './profile-requests';
import { startTestServer } from './test-server';
import { createMutualFollow, createTestUser, fetchJson } from './test-users';

const HOLDER_FIELDS = { role: 'holder', roomRent: 1350, roomAvailable: '2027-02-01' };

/** The ways in which priya becomes unavailable to maya. */
export const ENDING_CAUSES = {
  block: ({ maya, priya }) => blockUser(priya, maya),
  async ban({ server, priya }) {
    banUser(server, priya);
    await server.runJobs();
  },
  deletion: ({ priya }) => priya.api.delete('/me').expect(204),
  async purge({ server, priya }) {
    await priya.api.delete('/me').expect(204);
    await server.runJobs();
  },
};

/** Creates maya, a seeker, and priya, by default a holder. They follow each other. */
export async function createMutualPair(existingServer?, priyaFields = HOLDER_FIELDS) {
  const server = existingServer ?? (await startTestServer());
  const maya = createTestUser(server, { firstName: 'Maya', email: 'maya@example.com' });
  const priya = createTestUser(server, { firstName: 'Priya', ...priyaFields });
  await createMutualFollow(maya, priya);
  return { server, maya, priya };
}

export function unfollowUser(follower, { userId }) {
  return follower.api.delete(`/follows/${userId}`).expect(200);
}

export function sendMessage(sender, { userId }, text = 'Hello', id = randomUUID()) {
  return sender.api.post(`/conversations/${userId}/messages`).send({ id, text });
}

export async function fetchMessages(user, { userId }) {
  return (await fetchJson(user, `/conversations/${userId}/messages?limit=100`)).items;
}

export async function fetchConversation(user) {
  return (await fetchJson(user, '/conversations')).conversations[0];
}

export function markRead(user, { userId }, sequence) {
  return user.api.post(`/conversations/${userId}/read`).send({ sequence }).expect(204);
}

export function suggestViewing({ server, maya, priya }, fields = {}) {
  return priya.api.post(`/conversations/${maya.userId}/viewings`).send({
    startsAt: new Date(server.clock.now() + 3 * DAY_MS).toISOString(),
    timeZone: 'America/New_York',
    address: '218 Sterling Pl',
    ...fields,
  });
}

export function setViewingState(user, { id }, state) {
  return user.api.patch(`/viewings/${id}`).send({ state });
}

/** Adds the viewing that priya has suggested to the result of createMutualPair. */
export async function createSuggestedViewing(existingServer?) {
  const pair = await createMutualPair(existingServer);
  return { ...pair, viewing: (await suggestViewing(pair).expect(200)).body };
}

export async function createAcceptedViewing(existingServer?) {
  const scenario = await createSuggestedViewing(existingServer);
  await setViewingState(scenario.maya, scenario.viewing, 'accepted').expect(200);
  return scenario;
}

/** Runs the jobs, and returns every mail so far to user whose subject matches subjectPattern. */
export async function deliverMails(server, user, subjectPattern) {
  await server.runJobs();
  return server.mailer
    .listMessagesTo(user.email)
    .filter(({ subject }) => subjectPattern.test(subject));
}
