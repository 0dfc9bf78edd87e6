import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import {
  createEvent,
  createNotification,
  createPrivacy,
  createProfile,
} from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp } from '@/tests/support/render-app';

function createApi(notifications) {
  return createInMemoryApi({
    notifications,
    events: [createEvent()],
    profiles: notifications.flatMap(({ profile }) => profile ?? []),
    privacy: createPrivacy({ contactText: 'maya@example.com' }),
  });
}

/** Serves one notification a page. */
function createPagedApi(notifications) {
  const api = createApi(notifications);
  api.setHandler('get', '/notifications', ({ query }) => {
    const index = Number(query.cursor ?? 0);
    return {
      items: [notifications[index]],
      nextCursor: index + 1 < notifications.length ? String(index + 1) : null,
      unreadCount: notifications.filter(({ read }) => !read).length,
    };
  });
  return api;
}

async function pressBell(app, name = /^Notifications/) {
  await app.user.press(await screen.findByRole('button', { name }));
  await screen.findByRole('heading', { name: 'Notifications' });
  await advanceTime(100);
}

async function openNotifications(api) {
  const app = await renderApp({ api });
  await pressBell(app);
  return app;
}

test('marks notifications read on open, and keeps them under New for that visit', async () => {
  const { api } = await openNotifications(
    createApi([createNotification({ type: 'promoted' }), createNotification({ read: true })]),
  );

  expect(api.listRequests('post', '/notifications/read')).toMatchObject([
    { body: { notificationIds: ['notification-promoted'] } },
  ]);
  expect(screen.getByRole('button', { name: /^New\. You’re in!/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /^New near you/ })).toBeVisible();
});

test('clears the bell, and lists the notifications under Earlier on the next visit', async () => {
  const app = await renderApp({ api: createApi([createNotification()]) });
  await pressBell(app, 'Notifications, 1 unread');
  await app.pressButton('Back');

  await pressBell(app, 'Notifications');

  expect(screen.getByRole('heading', { name: 'Earlier' })).toBeVisible();
  expect(screen.queryByRole('heading', { name: 'New' })).toBeNull();
});

test.each([
  ['promoted', /You’re in!/, '/events/event-1'],
  ['newFollower', /Priya followed you/, '/profiles/user-priya'],
])('opens the subject of a %s notification', async (type, name, expectedPath) => {
  const app = await openNotifications(createApi([createNotification({ type })]));

  await app.user.press(screen.getByRole('button', { name }));

  expect(app.getPathname()).toBe(expectedPath);
});

test('follows back from the row', async () => {
  const app = await openNotifications(createApi([createNotification({ type: 'newFollower' })]));

  await app.pressButton('Follow back Priya');
  await advanceTime(100);

  expect(screen.getByRole('button', { name: 'Following Priya' })).toBeVisible();
  expect(app.api.listRequests('post', '/follows')).toMatchObject([
    { body: { followeeId: 'user-priya' } },
  ]);
});

test('has no follow button for a user who is already followed', async () => {
  const profile = createProfile({ isFollowing: true, isFollower: true, isMutual: true });
  await openNotifications(createApi([createNotification({ type: 'newFollower', profile })]));

  expect(screen.getByText(/followed you/)).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Follow/ })).toBeNull();
});

test('loads the next page at the end of the list', async () => {
  await openNotifications(
    createPagedApi([
      createNotification({ read: true }),
      createNotification({ type: 'promoted', read: true }),
    ]),
  );
  expect(screen.queryByText('You’re in!')).toBeNull();

  fireEvent(screen.getByRole('heading', { name: 'Earlier' }), 'endReached');

  expect(await screen.findByText('You’re in!')).toBeVisible();
});

test('marks unread notifications on later pages read without scrolling', async () => {
  const notifications = ['first', 'second', 'third'].map((id) => createNotification({ id }));
  await openNotifications(createPagedApi(notifications));

  await waitFor(() => expect(notifications.map(({ read }) => read)).toEqual([true, true, true]));
});

test('leaves a notification unread while the app is in the background', async () => {
  const app = await openNotifications(createApi([]));
  const notification = createNotification();
  await act(async () => focusManager.setFocused(false));

  app.api.state.notifications.push(notification);
  await act(async () => app.adapters.pushGateway.emitNotification(notification));
  await screen.findByRole('heading', { name: 'New' });
  await advanceTime(100);
  const wasReadInBackground = notification.read;
  await act(async () => focusManager.setFocused(true));
  await advanceTime(100);

  expect([wasReadInBackground, notification.read]).toEqual([false, true]);
});

test('shows cached notifications offline, and marks them read on reconnection', async () => {
  const notification = createNotification();
  const app = await renderApp({ api: createApi([notification]) });
  await screen.findByRole('button', { name: 'Notifications, 1 unread' });
  await app.setConnected(false);
  await pressBell(app);
  expect(screen.getByText(/^Offline – last updated/)).toBeVisible();
  expect(screen.getByText(/^New near you/)).toBeVisible();

  await app.setConnected(true);

  await waitFor(() => expect(notification.read).toBe(true));
});

test('does not repeat a failed read request in a loop', async () => {
  const api = createApi([createNotification()]);
  api.setHandler('post', '/notifications/read', () => Promise.reject(new ApiError(500)));
  await openNotifications(api);

  await advanceTime(5000);

  expect(api.listRequests('post', '/notifications/read')).toHaveLength(1);
});

test('leads to Events from the empty state', async () => {
  const app = await openNotifications(createApi([]));

  await app.pressButton('Find an event');

  expect(app.getPathname()).toBe('/events');
});
