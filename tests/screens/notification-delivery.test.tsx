import { act, screen, waitFor } from '@testing-library/react-native';

import { FAKE_PUSH_TOKEN, FakePushGateway } from '@/dev/fakes/fake-push-gateway';
import { FakeServerStream } from '@/dev/fakes/fake-server-stream';
import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import {
  createEvent,
  createNotification,
  createProfile,
} from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp } from '@/tests/support/render-app';

/** Renders the app for a user who has a seat at one event and one unread notification. */
async function renderWithGateway(path, gatewayOptions = {}, adapters = {}) {
  const stream = new FakeServerStream();
  const pushGateway = new FakePushGateway({ stream, ...gatewayOptions });
  const api = createInMemoryApi({
    events: [createEvent({ rsvp: { state: 'confirmed', waitlistPos: null } })],
    profiles: [createProfile()],
    notifications: [createNotification()],
  });
  const app = await renderApp({ path, api, adapters: { stream, pushGateway, ...adapters } });
  await waitFor(() => expect(pushGateway.reminderEvents).toHaveLength(1));
  return { ...app, pushGateway };
}

describe('stream', () => {
  test('updates the bell and the app badge while permission is denied', async () => {
    const { api, pushGateway } = await renderWithGateway('/', { isDenied: () => true });
    const notification = createNotification({ type: 'promoted' });
    api.state.notifications.unshift(notification);

    await act(async () => pushGateway.emitNotification(notification));

    expect(await screen.findByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible();
    expect(pushGateway.badgeCount).toBe(2);
  });

  test.each([
    { type: 'ready' },
    { type: 'eventUpdated', eventId: 'event-1' },
    { type: 'notification', notification: createNotification({ type: 'eventChanged' }) },
  ])('updates the open event and its reminder on $type', async (message) => {
    const { api, adapters, pushGateway } = await renderWithGateway('/events/event-1');
    api.state.events[0].title = 'Spare Room Social';

    await act(async () => adapters.stream.emitMessage(message));

    expect(await screen.findByText('Spare Room Social')).toBeVisible();
    expect(pushGateway.reminderEvents).toMatchObject([{ title: 'Spare Room Social' }]);
  });

  test('refetches an event that changes during its first load', async () => {
    const api = createInMemoryApi();
    let resolveFirstLoad;
    api.setHandler(
      'get',
      '/events/{id}',
      () => new Promise((resolve) => (resolveFirstLoad = resolve)),
    );
    const { adapters } = await renderApp({ path: '/events/event-1', api });
    await waitFor(() => expect(resolveFirstLoad).toBeDefined());

    api.setHandler('get', '/events/{id}', () => createEvent({ title: 'Spare Room Social' }));
    await act(async () =>
      adapters.stream.emitMessage({ type: 'eventUpdated', eventId: 'event-1' }),
    );
    resolveFirstLoad(createEvent());

    expect(await screen.findByText('Spare Room Social')).toBeVisible();
  });

  test('updates the open profile on newFollower', async () => {
    const { api, pushGateway } = await renderWithGateway('/profiles/user-priya');
    api.state.profiles[0].isFollower = true;

    await act(async () =>
      pushGateway.emitNotification(createNotification({ type: 'newFollower' })),
    );

    expect(await screen.findByRole('button', { name: 'Follow back Priya' })).toBeVisible();
  });

  test('signs out, disconnects and clears the phone when the stream is unauthorized', async () => {
    const deleteSharedFiles = jest.fn();
    const { adapters, pushGateway } = await renderWithGateway('/', {}, { deleteSharedFiles });

    await act(async () => adapters.stream.emitUnauthorized());

    expect(await screen.findByRole('button', { name: 'Sign in with email' })).toBeVisible();
    expect(adapters.stream.isConnected()).toBe(false);
    expect(deleteSharedFiles).toHaveBeenCalledTimes(1);
    expect(pushGateway).toMatchObject({ badgeCount: 0, reminderEvents: [] });
  });
});

describe('tap on an alert', () => {
  test('opens the subject and marks the record read', async () => {
    const { api, pushGateway, getPathname } = await renderWithGateway('/');
    const [notification] = api.state.notifications;

    await act(async () => pushGateway.emitAlertTap(notification));

    await waitFor(() => expect(pushGateway.badgeCount).toBe(0));
    expect(getPathname()).toBe('/events/event-1');
    expect(notification.read).toBe(true);
  });

  test.each([
    ['viewingCancelled', '/connections'],
    ['stillLooking', '/me'],
  ])('of type %s opens the tab at %s', async (type, expectedPath) => {
    const { pushGateway, getPathname } = await renderWithGateway('/events/event-1');

    await act(async () => pushGateway.emitAlertTap({ type, refId: 'subject-1' }));

    await waitFor(() => expect(getPathname()).toBe(expectedPath));
  });

  test('opens a tab from a cold start', async () => {
    const launchTarget = { type: 'stillLooking', refId: 'subject-1' };

    const { getPathname } = await renderWithGateway('/', { launchTarget });

    await waitFor(() => expect(getPathname()).toBe('/me'));
  });

  test('keeps the open event beneath the event of the alert', async () => {
    const { api, user, pushGateway, getPathname } = await renderWithGateway('/events/event-1');
    api.state.events.push(createEvent({ id: 'event-2', title: 'Spare Room Social' }));
    await act(async () => pushGateway.emitAlertTap({ type: 'eventReminder', refId: 'event-2' }));
    await screen.findByText('Spare Room Social');

    await user.press(screen.getByRole('button', { name: 'Back' }));

    expect(getPathname()).toBe('/events/event-1');
  });

  test('opens the subject over the tabs from a cold start', async () => {
    const launchTarget = { type: 'mutual', refId: 'user-priya' };
    const { user, getPathname } = await renderWithGateway('/', { launchTarget });
    expect(getPathname()).toBe('/profiles/user-priya');

    await user.press(await screen.findByRole('button', { name: 'Back' }));

    expect(await screen.findByRole('heading', { name: 'Discover' })).toBeVisible();
  });
});

test('requests permission and schedules a reminder after an RSVP', async () => {
  const api = createInMemoryApi({ events: [createEvent()] });
  const { user, adapters } = await renderApp({ path: '/events/event-1', api });

  await user.press(await screen.findByRole('button', { name: 'RSVP' }));

  await waitFor(() =>
    expect(adapters.pushGateway).toMatchObject({
      hasRequestedPermission: true,
      reminderEvents: [{ id: 'event-1' }],
    }),
  );
});

describe('settings on Me', () => {
  test('requests no permission until Turn on is pressed, then registers the token', async () => {
    const { api, user, pushGateway } = await renderWithGateway('/me');
    expect(pushGateway.hasRequestedPermission).toBe(false);

    await user.press(screen.getByRole('button', { name: 'Turn on' }));

    await waitFor(() =>
      expect(api.listRequests('put', '/me/push-token')).toMatchObject([
        { body: { pushToken: FAKE_PUSH_TOKEN } },
      ]),
    );
    expect(screen.queryByRole('button', { name: 'Turn on' })).toBeNull();
  });

  test('shows a hint that opens the system settings when permission is denied', async () => {
    const openSystemSettings = jest.fn();
    const { user } = await renderWithGateway(
      '/me',
      { isDenied: () => true },
      {
        openSystemSettings,
      },
    );

    await user.press(screen.getByRole('button', { name: 'Settings' }));

    expect(screen.getByText('Alerts are off on this phone')).toBeVisible();
    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('turning off Event reminders saves it and cancels the reminders', async () => {
    const { api, user, pushGateway } = await renderWithGateway('/me');

    await user.press(screen.getByRole('switch', { name: 'Event reminders' }));

    await waitFor(() => expect(pushGateway.reminderEvents).toEqual([]));
    expect(api.state.notificationSettings).toEqual({
      newEvent: true,
      eventReminder: false,
      newFollower: true,
      newMessage: true,
      isEmailEnabled: true,
    });
  });

  test('turning off Email me saves it', async () => {
    const { api, user } = await renderWithGateway('/me');

    await user.press(screen.getByRole('switch', { name: /^Email me/ }));

    await waitFor(() => expect(api.state.notificationSettings.isEmailEnabled).toBe(false));
  });

  test('moves a toggle at once, and restores it when the save fails', async () => {
    const { api, user } = await renderWithGateway('/me');
    let rejectRequest;
    api.setHandler(
      'put',
      '/me/notification-settings',
      () => new Promise((_, reject) => (rejectRequest = reject)),
    );

    await user.press(screen.getByRole('switch', { name: 'New followers' }));
    await advanceTime(100);
    expect(screen.getByRole('switch', { name: 'New followers' })).not.toBeChecked();
    rejectRequest(new ApiError(500, { message: 'That didn’t save.' }));

    expect(await screen.findByText('That didn’t save.')).toBeOnTheScreen();
    expect(
      await screen.findByRole('switch', { name: 'New followers', checked: true }),
    ).toBeVisible();
  });
});
