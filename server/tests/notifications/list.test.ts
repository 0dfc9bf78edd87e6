import { expect, test } from 'vitest';

import { DAY_MS } from '../../src/shared/durations';
import { createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchJson } from '../support/test-users';

async function setUpNotifications() {
  const server = await startTestServer();
  const user = createTestUser(server);
  for (const title of ['First', 'Second', 'Third']) await createPublishedEvent(server, { title });
  const { items } = await fetchJson(user, '/notifications');
  return { server, user, notificationIds: items.map(({ id }) => id) };
}

test('lists notifications latest first across pages', async () => {
  const { user } = await setUpNotifications();

  const firstPage = await fetchJson(user, '/notifications?limit=2');
  const lastPage = await fetchJson(user, `/notifications?limit=2&cursor=${firstPage.nextCursor}`);

  const titles = [...firstPage.items, ...lastPage.items].map(({ event }) => event.title);
  expect(titles).toEqual(['Third', 'Second', 'First']);
  expect(lastPage.nextCursor).toBeNull();
});

test('counts unread notifications beyond the page in unreadCount', async () => {
  const { user } = await setUpNotifications();

  expect((await fetchJson(user, '/notifications?limit=1')).unreadCount).toBe(3);
});

test('marks only notificationIds as read', async () => {
  const { user, notificationIds } = await setUpNotifications();

  const { body } = await user.api
    .post('/notifications/read')
    .send({ notificationIds: notificationIds.slice(1) });

  const { items } = await fetchJson(user, '/notifications');
  expect(body).toEqual({ unreadCount: 1 });
  expect(items.map(({ read }) => read)).toEqual([false, true, true]);
});

test('ignores notificationIds of another user', async () => {
  const { server, user, notificationIds } = await setUpNotifications();

  await createTestUser(server)
    .api.post('/notifications/read')
    .send({ notificationIds })
    .expect(200);

  expect((await fetchJson(user, '/notifications')).unreadCount).toBe(3);
});

test('deletes a notification 90 days after createdAt, and keeps a later one', async () => {
  const server = await startTestServer();
  const { email } = createTestUser(server);
  await createPublishedEvent(server, { title: 'Earlier' });
  server.clock.advanceBy(1);
  await createPublishedEvent(server, { title: 'Later' });

  server.clock.advanceBy(90 * DAY_MS - 1);
  await server.runJobs();

  const { items } = await fetchJson(createTestUser(server, { email }), '/notifications');
  expect(items.map(({ event }) => event.title)).toEqual(['Later']);
});
