import { act, screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/server/src/shared/durations';
import { createProfile, SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';
import {
  broadcastRoundChange,
  createLiveEventApi,
  createTableFields,
  EVENT_ID,
  EVENT_PATH,
} from '@/tests/support/live-event-api';
import { advanceTime, renderApp } from '@/tests/support/render-app';
import { getAttendeeCode } from '@/utils/live-event/attendee-code';

const LIVE_PATH = `${EVENT_PATH}/live`;
const THEO = createProfile({ userId: 'user-theo', firstName: 'Theo', sleep: 'late', guests: 4 });
const THIRD_ROUND = { roundNumber: 3, remainingMs: 222 * SECOND_MS, ...createTableFields(7, THEO) };
const FOURTH_ROUND = {
  roundNumber: 4,
  remainingMs: 5 * MINUTE_MS,
  ...createTableFields(2, createProfile()),
};

async function openLiveRound(apiOptions = {}, adapters = {}) {
  const api = createLiveEventApi({ round: THIRD_ROUND, ...apiOptions });
  const app = await renderApp({ path: LIVE_PATH, api, adapters });
  await screen.findByRole('heading', { name: 'Table 7' });
  return app;
}

async function typeNote({ user }, text) {
  await user.press(screen.getByRole('button', { name: 'Add a private note about Theo' }));
  await user.type(screen.getByLabelText('Private note'), text);
}

/** Moves the clock without running the timers in between, as a locked phone does. */
async function suspendApp(durationMs) {
  jest.setSystemTime(Date.now() + durationMs - 10 * SECOND_MS);
  await advanceTime(10 * SECOND_MS);
}

test('shows the partner, the score and a prompt for each of the two largest differences', async () => {
  const { pressButton } = await openLiveRound();

  expect(screen.getByRole('heading', { name: 'Round 3 of 10' })).toBeVisible();
  expect(screen.getByLabelText('80% match')).toBeVisible();
  await pressButton(/You’re up early, Theo’s up late/);
  expect(screen.getByText('Theo has guests over more often')).toBeVisible();
});

test.each([-5, 5])(
  'counts down from remainingMs with a clock offset of %i minutes',
  async (offset) => {
    await openLiveRound({ serverOffsetMs: offset * MINUTE_MS });
    expect(screen.getByRole('timer')).toHaveTextContent('3:42');

    await advanceTime(12 * SECOND_MS);

    expect(screen.getByRole('timer')).toHaveTextContent('3:30');
  },
);

test('subtracts the time that the app spent suspended and offline', async () => {
  const app = await openLiveRound();
  await app.setConnected(false);

  await suspendApp(2 * MINUTE_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('1:42');
});

test('keeps the clock offset across an offline restart', async () => {
  const { api, unmount } = await openLiveRound({ serverOffsetMs: 2 * MINUTE_MS });
  const openedAt = Date.now();
  await advanceTime(2 * SECOND_MS);
  unmount();
  api.isReachable = false;

  await renderApp({ path: LIVE_PATH, api });
  await suspendApp(openedAt + MINUTE_MS + SECOND_MS / 2 - Date.now());

  expect(screen.getByRole('timer')).toHaveTextContent('2:42');
});

test('subtracts the delay of a response from the countdown', async () => {
  const app = await openLiveRound({ serverOffsetMs: 2 * MINUTE_MS });
  app.api.setHandler('get', '/events/{id}/rounds/current', async () => {
    const round = app.api.getRound();
    await new Promise((resolve) => setTimeout(resolve, 4 * SECOND_MS));
    return round;
  });

  app.api.updateRound(FOURTH_ROUND);
  await act(async () => app.adapters.stream.emitMessage({ type: 'ready' }));
  await advanceTime(5.5 * SECOND_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('4:55');
});

test('holds the countdown while the round is paused', async () => {
  await openLiveRound({ round: { ...THIRD_ROUND, isPaused: true } });

  await advanceTime(10 * SECOND_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('3:42');
  expect(screen.getByText('The host paused the clock')).toBeVisible();
});

test('plays one warning haptic at 30 seconds', async () => {
  const playHaptic = jest.fn();
  await openLiveRound({ round: { ...THIRD_ROUND, remainingMs: 32 * SECOND_MS } }, { playHaptic });
  expect(playHaptic).not.toHaveBeenCalled();

  await advanceTime(3 * SECOND_MS);
  await advanceTime(30 * SECOND_MS);

  expect(screen.getByText('Time’s up')).toBeVisible();
  expect(playHaptic.mock.calls).toEqual([['warning']]);
});

test('plays a heavy impact when the stream announces the next round', async () => {
  const playHaptic = jest.fn();
  const app = await openLiveRound({}, { playHaptic });

  await broadcastRoundChange(app, FOURTH_ROUND);

  expect(await screen.findByRole('heading', { name: 'Table 2' })).toBeVisible();
  expect(playHaptic.mock.calls).toEqual([['heavyImpact']]);
});

test('refetches within 30 seconds when the stream drops a message', async () => {
  const { api } = await openLiveRound();
  api.updateRound(FOURTH_ROUND);

  await advanceTime(30 * SECOND_MS);

  expect(await screen.findByRole('heading', { name: 'Table 2' })).toBeVisible();
});

test('releases the wake lock and offers People I met when the last round expires', async () => {
  const releaseLock = jest.fn();
  const round = { ...THIRD_ROUND, roundNumber: 10, remainingMs: 2 * SECOND_MS };
  await openLiveRound({ round }, { keepScreenAwake: () => releaseLock });
  expect(releaseLock).not.toHaveBeenCalled();

  await advanceTime(3 * SECOND_MS);

  expect(screen.getByRole('button', { name: 'People I met' })).toBeVisible();
  expect(releaseLock).toHaveBeenCalledTimes(1);
});

test('sends sourceEventId with a follow from the profile of the partner', async () => {
  const { api, user } = await openLiveRound();
  api.state.profiles = [{ ...THEO }];

  await user.press(screen.getByRole('button', { name: /You’re talking with/ }));
  await user.press(await screen.findByRole('button', { name: 'Follow Theo' }));
  await advanceTime(0);

  expect(api.listRequests('post', '/follows')[0].body.sourceEventId).toBe(EVENT_ID);
});

test('shows the attendee code before check-in', async () => {
  const api = createLiveEventApi({ event: { rsvp: { state: 'confirmed', waitlistPos: null } } });
  await renderApp({ path: LIVE_PATH, api });

  expect(await screen.findByText(getAttendeeCode(SAMPLE_SESSION.userId))).toBeVisible();
});

test('keeps the attendee code at a table', async () => {
  await openLiveRound();

  expect(screen.getByText(`Your code is ${getAttendeeCode(SAMPLE_SESSION.userId)}`)).toBeVisible();
});

test('sends no request for a round change', async () => {
  const api = createLiveEventApi({ round: THIRD_ROUND });
  const httpAdapter = jest.fn(api.httpAdapter);
  const app = await renderApp({ path: LIVE_PATH, api, adapters: { httpAdapter } });
  await advanceTime(20 * SECOND_MS);
  httpAdapter.mockClear();

  await broadcastRoundChange(app, FOURTH_ROUND);
  await advanceTime(5 * SECOND_MS);

  expect(screen.getByRole('heading', { name: 'Table 2' })).toBeVisible();
  expect(httpAdapter.mock.calls.map(([request]) => request.url)).toEqual([]);
});

test('promises no next round when hasNextRound is false', async () => {
  await openLiveRound({ round: { ...THIRD_ROUND, remainingMs: 0, hasNextRound: false } });

  expect(screen.getByText('The host will wrap up')).toBeVisible();
});

test('offers a report, and no score or pick, for a walk-in partner', async () => {
  const guestPartner = { userId: 'walk-in-1', firstName: 'Kofi', role: 'holder', isWalkIn: true };
  const app = await openLiveRound({ round: { ...THIRD_ROUND, partner: undefined, guestPartner } });
  expect(screen.queryByLabelText(/% match/)).toBeNull();
  expect(screen.queryByRole('switch')).toBeNull();

  await app.pressButton('Report or block Kofi');
  await app.pressButton(/^Report,/);
  await app.selectOption('Harassment');
  await app.pressButton('Send report');
  await advanceTime(0);

  expect(app.api.listRequests('post', '/reports')[0].body.targetId).toBe('walk-in-1');
});

test('replaces an expired round with the planned tables while offline', async () => {
  const partner = {
    userId: 'user-noah',
    firstName: 'Noah',
    role: 'seeker',
    isWalkIn: false,
    hasProfile: true,
  };
  const nextTables = [{ roundNumber: 4, tableNumber: 2, partner }];
  const app = await openLiveRound({ round: { ...THIRD_ROUND, nextTables } });
  expect(screen.getByRole('button', { name: 'Next: table 2 with Noah' })).toBeVisible();
  await app.setConnected(false);

  await suspendApp(4 * MINUTE_MS);

  expect(screen.getByText(/last updated \d+:\d\d/)).toBeVisible();
  expect(screen.getByRole('switch', { name: /Round 4.+2\. Talk again with Noah/ })).toBeVisible();
  expect(screen.queryByRole('heading', { name: /Table 7|Round 3/ })).toBeNull();
});

test.each([
  ['New round: table 2, with Priya', FOURTH_ROUND],
  ['Theo has left for the evening', { hasPartnerLeft: true }],
  ['That was the last round', { isFinished: true }],
])('shows "%s" above the profile of the partner', async (expectedText, changes) => {
  const playHaptic = jest.fn();
  const app = await openLiveRound({}, { playHaptic });
  app.api.state.profiles = [{ ...THEO }];
  await app.pressButton(/You’re talking with/);

  await broadcastRoundChange(app, changes);
  await advanceTime(0);
  expect(screen.getByText(expectedText)).toBeVisible();
  expect(playHaptic).toHaveBeenCalledTimes(1);

  await app.pressButton('Open');
  expect(app.getPathname()).toBe(LIVE_PATH);
  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('offers People I met on Event Detail until a further round starts', async () => {
  const app = await renderApp({
    path: EVENT_PATH,
    api: createLiveEventApi({ round: THIRD_ROUND }),
  });
  await screen.findByRole('button', { name: 'Open live round' });

  await broadcastRoundChange(app, { isFinished: true });
  expect(await screen.findByRole('button', { name: 'People I met' })).toBeVisible();

  await broadcastRoundChange(app, { ...FOURTH_ROUND, isFinished: false });
  expect(await screen.findByRole('button', { name: 'Open live round' })).toBeVisible();
});

describe('note', () => {
  test('keeps its subject when the round changes during typing', async () => {
    const app = await openLiveRound();
    await typeNote(app, 'Night');
    await broadcastRoundChange(app, FOURTH_ROUND);
    await screen.findByText('New round: table 2, with Priya');

    await app.user.type(screen.getByLabelText('Private note'), ' owl');
    await app.pressButton('Done');
    await advanceTime(0);

    expect(app.api.state.notesByUserId).toEqual({ 'user-theo': 'Night owl' });
    expect(screen.getByRole('button', { name: 'Add a private note about Priya' })).toBeVisible();
  });

  test('is sent on reconnection from another screen', async () => {
    const app = await openLiveRound();
    await app.setConnected(false);
    await typeNote(app, 'Cooks');
    await app.pressButton('Done');
    await app.pressButton('Close');
    expect(app.api.state.notesByUserId).toEqual({});

    await app.setConnected(true);
    await advanceTime(0);

    expect(app.api.state.notesByUserId).toEqual({ 'user-theo': 'Cooks' });
  });

  test('is sent at the next launch when the app exits during typing', async () => {
    const app = await openLiveRound();
    await app.setConnected(false);
    await typeNote(app, 'Cooks');
    app.unmount();

    const { api } = await renderApp();
    await advanceTime(0);

    expect(api.state.notesByUserId).toEqual({ 'user-theo': 'Cooks' });
  });
});

describe('banner', () => {
  test.each([
    { isHost: false, name: /Round 3 · Table 7/, expectedPath: LIVE_PATH },
    { isHost: true, name: /Round 3 of 10/, expectedPath: `${EVENT_PATH}/rounds` },
  ])('opens $expectedPath when isHost is $isHost', async ({ isHost, name, expectedPath }) => {
    const app = await renderApp({ api: createLiveEventApi({ isHost, round: THIRD_ROUND }) });

    await app.user.press(await screen.findByRole('button', { name }));

    expect(app.getPathname()).toBe(expectedPath);
  });

  test('appears by the server clock when the phone clock is behind', async () => {
    const event = {
      status: 'published',
      startsAt: new Date(Date.now() + 33 * MINUTE_MS).toISOString(),
    };
    const api = createLiveEventApi({
      event,
      round: { roundNumber: 0 },
      serverOffsetMs: 5 * MINUTE_MS,
    });

    await renderApp({ api });

    expect(await screen.findByText(/Live now/)).toBeVisible();
  });

  test('appears when check-in opens and disappears at endsAt', async () => {
    const event = { status: 'published', startsAt: new Date(Date.now() + HOUR_MS).toISOString() };
    await renderApp({ api: createLiveEventApi({ event, round: { roundNumber: 0 } }) });
    await screen.findByText('No one in your area yet.');
    expect(screen.queryByText(/Live now/)).toBeNull();

    await suspendApp(31 * MINUTE_MS);
    expect(screen.getByText(/Live now/)).toBeVisible();

    await suspendApp(150 * MINUTE_MS);
    expect(screen.queryByText(/Live now/)).toBeNull();
  });
});
