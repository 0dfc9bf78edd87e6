import { randomUUID } from 'node:crypto';

import supertest from 'supertest';

import { findOrCreateUser } from '../../src/features/accounts/users';
import { createSession } from '../../src/features/auth/sessions';
import { saveProfile } from '../../src/features/profiles/own-profile';
import { reuseConnection } from './keep-alive';
import { createProfileInput } from './test-inputs';

/** Creates a signed-in user. Options other than email, isHost and hasProfile are profile fields. */
export function createTestUser({ context, url }, options = {}) {
  const {
    email = `${randomUUID()}@example.com`,
    isHost = false,
    hasProfile = true,
    ...profileFields
  } = options;
  return context.transactions.run(() => {
    const userId = findOrCreateUser(context, email).id;
    if (hasProfile) saveProfile(context, userId, createProfileInput(profileFields));
    if (isHost) {
      context.database.$client.prepare('UPDATE users SET is_host = 1 WHERE id = ?').run(userId);
    }
    const token = createSession(context, userId);
    const api = supertest.agent(url).auth(token, { type: 'bearer' }).use(reuseConnection);
    return { userId, email, token, api };
  });
}

export function createTestUsers(server, userCount, options = {}) {
  return server.context.transactions.run(() =>
    Array.from({ length: userCount }, () => createTestUser(server, options)),
  );
}

export async function createMutualFollow(firstUser, secondUser) {
  await firstUser.api.post('/follows').send({ followeeId: secondUser.userId }).expect(200);
  await secondUser.api.post('/follows').send({ followeeId: firstUser.userId }).expect(200);
}

/** Returns the response body, and fails unless the status is 200. */
export async function fetchJson(user, requestPath) {
  const response = await user.api.get(requestPath).expect(200);
  return response.body;
}

/** Returns the types of the user's notifications, latest first. */
export async function fetchNotificationTypes(user) {
  const { items } = await fetchJson(user, '/notifications?limit=100');
  return items.map((notification) => notification.type);
}
