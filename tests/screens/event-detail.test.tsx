import { act, screen, waitFor } from '@testing-library/react-native';

import { FakePushGateway } from '@/dev/fakes/fake-push-gateway';
import { MINUTE_MS } from '@/server/src/shared/durations';
import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { applyRsvp } from '@/tests/in-memory-api/rsvp-changes';
import { createEvent, SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp } from '@/tests/support/render-app';

const CONFIRMED = { rsvp: { state: 'confirmed', waitlistPos: null }, confirmedCount: 1 };
const OWN_DRAFT = { status: 'draft', hostId: SAMPLE_SESSION.userId };

async function renderDetail(overrides = {}, adapters = {}) {
  const event = createEvent(overrides);
  const api = createInMemoryApi({
    events: [event],
    isHost: event.hostId === SAMPLE_SESSION.userId,
  });
  const app = await renderApp({ path: `/events/${event.id}`, api, adapters });
  await screen.findByText(event.venueName);
  return { ...app, event };
}

test('shows a confirmed RSVP', async () => {
  const { pressButton } = await renderDetail();

  await pressButton('RSVP');

  expect(await screen.findByText('You’re going')).toBeVisible();
  expect(screen.getByText('1 of 24 going')).toBeVisible();
});

test('collapses a long description until "Read more" is pressed', async () => {
  const description = 'Swap tables. '.repeat(40).trim();
  const { pressButton } = await renderDetail({ description });
  expect(screen.getByText(description)).toHaveProp('numberOfLines', 4);

  await pressButton('Read more');

  expect(screen.getByText(description)).not.toHaveProp('numberOfLines');
});

test('an RSVP plays the success haptic', async () => {
  const playHaptic = jest.fn();
  const { pressButton } = await renderDetail({}, { playHaptic });

  await pressButton('RSVP');

  await waitFor(() => expect(playHaptic).toHaveBeenCalledWith('success'));
});

test('an RSVP requests push permission', async () => {
  const pushGateway = new FakePushGateway();
  const { pressButton } = await renderDetail({}, { pushGateway });

  await pressButton('RSVP');

  await waitFor(() => expect(pushGateway.hasRequestedPermission).toBe(true));
});

async function sendOutdatedRsvp() {
  const app = await renderDetail();
  app.event.venueName = 'The Attic';
  app.api.setHandler('post', '/events/{id}/rsvp', ({ body }) => {
    if (body.expectedTimeAndVenue.venueName === app.event.venueName) return applyRsvp(app.event);
    throw new ApiError(409, { code: 'EVENT_CHANGED', message: 'The host changed the venue.' });
  });
  await app.pressButton('RSVP');
  return app;
}

test('shows the change for which an RSVP was refused', async () => {
  await sendOutdatedRsvp();

  expect(await screen.findByText(/^The venue is now The Attic\./)).toBeOnTheScreen();
});

test('confirms the RSVP once the change is accepted', async () => {
  const { pressButton } = await sendOutdatedRsvp();

  await pressButton('Yes, RSVP');

  expect(await screen.findByText('You’re going')).toBeVisible();
});

test('warns of an overlap with a joined event', async () => {
  const joinedEvent = createEvent({ ...CONFIRMED, id: 'event-2', title: 'Pet People Mixer' });
  const api = createInMemoryApi({ events: [createEvent(), joinedEvent] });

  await renderApp({ path: '/events/event-1', api });

  expect(await screen.findByText(/^Pet People Mixer, /)).toBeVisible();
});

test('applies waitlistMoved without a request', async () => {
  const { adapters, api } = await renderDetail({
    rsvp: { state: 'waitlisted', waitlistPos: 3 },
    confirmedCount: 24,
    waitlistCount: 3,
  });
  const expectedRequestCount = api.listRequests('get', '/events/event-1').length;

  await act(async () =>
    adapters.stream.emitMessage({
      type: 'waitlistMoved',
      eventId: 'event-1',
      waitlistPos: 2,
      waitlistCount: 2,
    }),
  );

  expect(await screen.findByText('You’re #2 on the waitlist')).toBeVisible();
  expect(api.listRequests('get', '/events/event-1')).toHaveLength(expectedRequestCount);
});

test('explains a waitlisted result when the cached event had remaining capacity', async () => {
  const { event, pressButton } = await renderDetail({ confirmedCount: 23 });
  event.confirmedCount = 24;

  await pressButton('RSVP');

  expect(await screen.findByText('You’re #1 on the waitlist')).toBeVisible();
  expect(screen.getByText(/The last seat just went/)).toBeOnTheScreen();
});

test('keeps the RSVP when the confirmation is declined', async () => {
  const { event, pressButton } = await renderDetail(CONFIRMED);

  await pressButton('Cancel RSVP');
  await pressButton('Keep my seat');

  expect(screen.queryByText('Cancel your RSVP?')).toBeNull();
  expect(event.rsvp?.state).toBe('confirmed');
});

test('disables Keep my seat while the cancellation is pending', async () => {
  const { api, pressButton } = await renderDetail(CONFIRMED);
  api.setHandler('delete', '/events/{id}/rsvp', () => new Promise(() => {}));

  await pressButton('Cancel RSVP');
  await pressButton('Give up my seat');
  await advanceTime(100);

  expect(screen.getByRole('button', { name: 'Keep my seat' })).toBeDisabled();
});

test('leaves the waitlist after confirmation', async () => {
  const { pressButton } = await renderDetail({
    rsvp: { state: 'waitlisted', waitlistPos: 1 },
    confirmedCount: 24,
    waitlistCount: 1,
  });

  await pressButton('Leave waitlist');
  await pressButton('Give up my place');

  expect(await screen.findByRole('button', { name: 'Join waitlist' })).toBeVisible();
});

test('shows a 409 inline and refetches the event', async () => {
  const { api, event, pressButton } = await renderDetail();
  api.setHandler('post', '/events/{id}/rsvp', () => {
    event.status = 'cancelled';
    throw new ApiError(409, { code: 'EVENT_CANCELLED', message: 'This event was cancelled.' });
  });

  await pressButton('RSVP');

  expect(await screen.findByRole('button', { name: 'Find another event' })).toBeVisible();
  expect(screen.getByText('This event was cancelled.')).toBeVisible();
});

test('shows the confirmed state, and no error, after an RSVP whose response was lost', async () => {
  const { api, event, pressButton, setConnected } = await renderDetail();
  api.setHandler('post', '/events/{id}/rsvp', () => {
    if (event.rsvp) return event.rsvp;
    applyRsvp(event);
    api.isReachable = false;
    throw new Error('Connection reset');
  });

  await pressButton('RSVP');
  await screen.findByText(/Not confirmed yet/);
  await setConnected(true);

  expect(await screen.findByText('You’re going')).toBeVisible();
  await waitFor(() => expect(screen.queryByText(/Not confirmed yet/)).toBeNull());
});

test('closes RSVPs at startsAt while the screen is open', async () => {
  await renderDetail({ startsAt: new Date(Date.now() + MINUTE_MS).toISOString() });
  expect(screen.getByRole('button', { name: 'RSVP' })).toBeVisible();

  await advanceTime(2 * MINUTE_MS);

  expect(screen.getByText('The host can still let you in')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'RSVP' })).toBeNull();
});

test('offers RSVP until startsAt by the server clock when the phone clock is ahead', async () => {
  const event = createEvent({ startsAt: new Date(Date.now() - MINUTE_MS).toISOString() });
  const api = createInMemoryApi({ events: [event] });
  api.clockOffsetMs = -5 * MINUTE_MS;

  await renderApp({ path: `/events/${event.id}`, api });

  expect(await screen.findByRole('button', { name: 'RSVP' })).toBeVisible();
});

test('passes the venue, times and time zone to the calendar', async () => {
  const addCalendarEntry = jest.fn().mockResolvedValue(undefined);
  const { event, pressButton } = await renderDetail(CONFIRMED, { addCalendarEntry });

  await pressButton('Add to calendar');

  expect(addCalendarEntry).toHaveBeenCalledWith({
    title: event.title,
    location: 'The Parlor Room, 412 Tompkins Ave',
    notes: expect.stringContaining(event.description),
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
    timeZone: 'America/New_York',
  });
});

test('shows a toast when the calendar cannot open', async () => {
  const addCalendarEntry = jest.fn().mockRejectedValue(new Error('Permission denied'));
  const { pressButton } = await renderDetail(CONFIRMED, { addCalendarEntry });

  await pressButton('Add to calendar');

  expect(await screen.findByText(/Couldn’t open your calendar/)).toBeOnTheScreen();
});

test('shares the title, time, venue and link', async () => {
  const shareText = jest.fn().mockResolvedValue(undefined);
  const { pressButton } = await renderDetail(
    { startsAt: '2099-01-15T19:00:00-05:00' },
    { shareText },
  );

  await pressButton('Share');

  expect(shareText.mock.lastCall[0].split('\n')).toEqual([
    'Bed-Stuy Roommate Night',
    expect.stringMatching(/^Thursday, Jan 15, 2099, 7:00 – 9:00\sPM$/),
    expect.stringMatching(/^The Parlor Room · /),
    'RSVP on Housewarm: https://housewarm.example/e/k7m2qp9xw4',
  ]);
});

test('the host publishes a draft after confirmation', async () => {
  const { event, pressButton } = await renderDetail(OWN_DRAFT);

  await pressButton('Publish');
  await pressButton('Publish now');
  await pressButton('Later');

  expect(await screen.findByText('Open for RSVPs')).toBeVisible();
  expect(event.status).toBe('published');
});

test('the host deletes a draft after confirmation', async () => {
  const { api, pressButton } = await renderDetail(OWN_DRAFT);

  await pressButton('Delete draft');
  await pressButton('Delete');

  expect(await screen.findByRole('tab', { name: 'Events' })).toBeVisible();
  expect(api.state.events).toEqual([]);
});

test.each([
  ['Open live round', '/events/event-1/live', { ...CONFIRMED, status: 'live' }],
  [
    'People I met',
    '/events/event-1/people',
    { status: 'ended', rsvp: { state: 'checkedIn', waitlistPos: null } },
  ],
  ['Check-in', '/events/event-1/check-in', { ...OWN_DRAFT, status: 'live' }],
  ['Rounds', '/events/event-1/rounds', { ...OWN_DRAFT, status: 'live' }],
  ['Summary', '/events/event-1/summary', { ...OWN_DRAFT, status: 'ended' }],
])('%s opens %s', async (label, expectedPath, overrides) => {
  const { getPathname, pressButton } = await renderDetail(overrides);

  await pressButton(label);
  await advanceTime(0);

  expect(getPathname()).toBe(expectedPath);
});
