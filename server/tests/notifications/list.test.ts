import { expect, test } from 'vitest';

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
