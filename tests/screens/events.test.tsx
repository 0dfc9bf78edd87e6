import { fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/server/src/shared/durations';
import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createEvent, createProfile, SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp } from '@/tests/support/render-app';

function createEvents(...overridesList) {
  return overridesList.map((overrides, index) =>
    createEvent({ id: `event-${index}`, title: `Event ${index}`, ...overrides }),
  );
}

function renderEvents(state) {
  return renderApp({ path: '/events', api: createInMemoryApi(state) });
}

test('shows the remaining capacity, Waitlist, Cancelled or Live on each card', async () => {
  await renderEvents({
    events: createEvents(
      { status: 'live' },
      { confirmedCount: 23 },
      { confirmedCount: 24 },
      { status: 'cancelled' },
    ),
  });

  expect(await screen.findByRole('button', { name: /Event 0/ })).toHaveTextContent(/Live/);
  expect(screen.getByRole('button', { name: /Event 1/ })).toHaveTextContent(/1 seat left/);
  expect(screen.getByRole('button', { name: /Event 2/ })).toHaveTextContent(/Waitlist/);
  expect(screen.getByRole('button', { name: /Event 3/ })).toHaveTextContent(/Cancelled/);
});

test('names mutual follows and counts strong matches', async () => {
  await renderEvents({
    events: createEvents({ strongMatchCount: 6, mutualAttendees: [createProfile()] }),
  });

  expect(await screen.findByText('Priya is going')).toBeVisible();
  expect(screen.getByText('6 strong matches going')).toBeVisible();
});

test('an RSVP from the featured card appears in My events', async () => {
  const { user } = await renderEvents({ events: createEvents({}, {}) });

  await user.press(await screen.findByRole('button', { name: 'RSVP' }));
  await screen.findByText('You’re going');
  await user.press(screen.getByRole('radio', { name: 'My events' }));

  expect(await screen.findByRole('button', { name: /Event 0/ })).toHaveTextContent(/You’re going/);
  expect(screen.queryByText('Event 1')).toBeNull();
});

test('shows a refused RSVP under the featured card', async () => {
  const { api, user } = await renderEvents({ events: createEvents({}) });
  api.setHandler('post', '/events/{id}/rsvp', () => {
    throw new ApiError(409, {
      code: 'RSVP_CLOSED',
      message: 'RSVPs closed when this event started.',
    });
  });

  await user.press(await screen.findByRole('button', { name: 'RSVP' }));

  expect(await screen.findByText('RSVPs closed when this event started.')).toBeVisible();
});

test('groups My events by status, hostId and RSVP state', async () => {
  const hostId = SAMPLE_SESSION.userId;
  const { user } = await renderEvents({
    isHost: true,
    events: createEvents(
      { status: 'ended', hostId },
      { status: 'cancelled', hostId },
      { rsvp: { state: 'waitlisted', waitlistPos: 2 }, confirmedCount: 24 },
      { status: 'draft', hostId },
      { hostId },
    ),
  });

  await user.press(await screen.findByRole('radio', { name: 'My events' }));
  await screen.findByText('You’re #2 in line');

  const headings = screen.getAllByRole('heading').map(({ props }) => props.children);
  expect(headings).toEqual(['Events', 'Drafts', 'Hosting', 'Waitlisted', 'Cancelled', 'Past']);
});

test('loads the next page at the end of the list', async () => {
  const [firstEvent, secondEvent] = [
    createEvent(),
    createEvent({ id: 'event-2', title: 'Pet People Mixer' }),
  ];
  const api = createInMemoryApi();
  api.setHandler('get', '/events', ({ query }) =>
    query?.cursor
      ? { items: [secondEvent], nextCursor: null }
      : { items: [firstEvent], nextCursor: 'page-2' },
  );
  await renderApp({ path: '/events', api });

  fireEvent(await screen.findByText(firstEvent.title), 'endReached');

  expect(await screen.findByText(secondEvent.title)).toBeVisible();
});

test.each([true, false])('offers New event only to hosts (isHost: %s)', async (isHost) => {
  await renderEvents({ isHost });
  await screen.findByText('No events nearby yet');

  expect(screen.queryAllByRole('button', { name: 'New event' })).toHaveLength(Number(isHost));
});

test('Host an event opens the editor for a host', async () => {
  const app = await renderEvents({ isHost: true });

  await app.pressButton('Host an event');

  expect(app.getPathname()).toBe('/events/new');
});

test.each([
  ['/events', 'Host an event'],
  ['/me', 'Become a host'],
])('%s explains how to request the host role', async (path, label) => {
  const app = await renderApp({ path });

  await app.pressButton(label);

  expect(await screen.findByText(/Write to us from \S+@/)).toBeOnTheScreen();
});

test('offers New event on the next visit after the host role is granted', async () => {
  const app = await renderEvents({ isHost: false });
  await app.openTab('Discover');
  await advanceTime(MINUTE_MS);
  app.api.state.isHost = true;

  await app.openTab('Events');

  expect(await screen.findByRole('button', { name: 'New event' })).toBeVisible();
});

test('lists events offline although the tab was never opened online', async () => {
  const { user, setConnected } = await renderApp({
    api: createInMemoryApi({ events: createEvents({}) }),
  });
  await screen.findByText('No one in your area yet.');

  await setConnected(false);
  await user.press(screen.getByRole('tab', { name: 'Events' }));

  expect(await screen.findByText('Event 0')).toBeVisible();
});

test('opens Event Detail from the cached list while offline', async () => {
  const { user, setConnected } = await renderEvents({ events: createEvents({}) });
  const card = await screen.findByRole('button', { name: /Event 0/ });

  await setConnected(false);
  await user.press(card);

  expect(await screen.findByText('The Parlor Room')).toBeVisible();
  expect(screen.getByText(/Offline – last updated/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'RSVP' })).toBeDisabled();
});

test('removes an event from the list when its detail responds 404', async () => {
  const { api, user } = await renderEvents({ events: createEvents({}) });
  const card = await screen.findByRole('button', { name: /Event 0/ });
  api.state.events = [];

  await user.press(card);
  await screen.findByText('Nothing to see here');
  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('No events nearby yet')).toBeVisible();
});

test('Find another event leads from an event in My events to Nearby', async () => {
  const rsvp = { state: 'confirmed', waitlistPos: null };
  const app = await renderEvents({ events: createEvents({ status: 'cancelled', rsvp }) });
  await app.selectOption('My events');
  await app.pressButton(/Event 0/);

  await app.pressButton('Find another event');

  expect(await screen.findByRole('radio', { name: 'Nearby' })).toBeChecked();
});

test('keeps My events selected across a tab switch', async () => {
  const app = await renderEvents();
  await app.selectOption('My events');

  await app.openTab('Discover');
  await app.openTab('Events');

  expect(await screen.findByRole('radio', { name: 'My events' })).toBeChecked();
});
