import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import {
  createNotification,
  createPrivacy,
  createProfile,
} from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp } from '@/tests/support/render-app';

function createFollower(firstName) {
  return createProfile({ userId: `user-${firstName}`, firstName, isFollower: true });
}

async function renderScreen(path, state) {
  const api = createInMemoryApi({ privacy: createPrivacy({ contactText: '555-0118' }), ...state });
  const app = await renderApp({ path, api });
  await advanceTime(1000);
  return app;
}

describe('Followers', () => {
  const renderFollowers = () =>
    renderScreen('/connections', { profiles: ['Ana', 'Ben', 'Cy'].map(createFollower) });

  function listRowTexts() {
    return screen
      .getAllByText(/^(Ana|Ben|Cy|Di|No longer in this list)$/)
      .map(({ children }) => children.join(''));
  }

  async function emitUpdate({ adapters }, userId) {
    await act(async () => adapters.stream.emitMessage({ type: 'profileUpdated', userId }));
    await advanceTime(100);
  }

  test('keeps its order when a follow back changes the order of the server', async () => {
    const app = await renderFollowers();
    app.api.state.profiles.reverse();

    await app.pressButton('Follow back Cy');
    await advanceTime(100);

    expect(listRowTexts()).toEqual(['Ana', 'Ben', 'Cy']);
  });

  test('keeps a nameless row for a removed follower until the next visit', async () => {
    const app = await renderFollowers();
    app.api.state.profiles.shift();

    await emitUpdate(app, 'user-Ana');
    expect(listRowTexts()).toEqual(['No longer in this list', 'Ben', 'Cy']);

    await app.openTab(/Events/);
    await app.openTab(/Connections/);
    expect(listRowTexts()).toEqual(['Ben', 'Cy']);
  });

  test.each([
    ['its button is pressed', (app) => app.pressButton('1 new connection')],
    [
      'a pull to refresh',
      () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh()),
    ],
  ])('defers a new follower until %s', async (_description, revealRows) => {
    const app = await renderFollowers();
    app.api.state.profiles.unshift(createFollower('Di'));
    await emitUpdate(app, 'user-Di');
    expect(listRowTexts()).toEqual(['Ana', 'Ben', 'Cy']);

    await revealRows(app);
    await advanceTime(100);

    expect(listRowTexts()).toEqual(['Di', 'Ana', 'Ben', 'Cy']);
  });
});

test('defers an arriving notification, unread, until its button is pressed', async () => {
  const app = await renderScreen('/notifications', {
    notifications: [createNotification({ type: 'newFollower' })],
  });
  const notification = createNotification({ type: 'promoted' });
  app.api.state.notifications.unshift(notification);
  await act(async () => app.adapters.pushGateway.emitNotification(notification));
  await advanceTime(100);
  expect([screen.queryByText('You’re in!'), notification.read]).toEqual([null, false]);

  await app.pressButton('1 new notification');
  await advanceTime(100);

  expect(screen.getByText('You’re in!')).toBeVisible();
  expect(notification.read).toBe(true);
});
