import { screen } from '@testing-library/react-native';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/server/src/shared/durations';
import { ApiError } from '@/services/api/ApiErrors';
import { createPage } from '@/tests/in-memory-api/in-memory-api';
import { createProfile } from '@/tests/in-memory-api/sample-records';
import {
  broadcastRoundChange,
  createLiveEventApi,
  createTableFields,
  EVENT_PATH,
} from '@/tests/support/live-event-api';
import { advanceTime, renderApp, SERVER_ERROR } from '@/tests/support/render-app';

const PRIYA = createProfile();
const MUTUAL_PRIYA = {
  ...PRIYA,
  isFollowing: true,
  isFollower: true,
  isMutual: true,
  contactText: '@priya',
};
const PICK_PATH = `${EVENT_PATH}/picks/${PRIYA.userId}`;
const PICK_ROUTE = '/events/{id}/picks/{userId}';

function createApi({ round, ...options } = {}) {
  const api = createLiveEventApi({
    round: { ...createTableFields(7, PRIYA), ...round },
    ...options,
  });
  api.state.profiles = [{ ...PRIYA }];
  api.setHandler('get', '/events/{id}/met-profiles', () => ({
    ...createPage(api.state.profiles.map((profile) => ({ ...profile, roundNumber: 1, note: '' }))),
    guests: [],
  }));
  return api;
}

function openLiveRound(api = createApi()) {
  return renderApp({ path: `${EVENT_PATH}/live`, api });
}

function findSwitch() {
  return screen.findByRole('switch', { name: /Talk again with Priya/ });
}

async function togglePick({ user }) {
  await user.press(await findSwitch());
  await advanceTime(0);
}

test('saves a pick and undoes it', async () => {
  const app = await openLiveRound();

  await togglePick(app);
  expect(app.api.picks.pendingUserIds).toEqual([PRIYA.userId]);
  expect(await findSwitch()).toBeChecked();

  await togglePick(app);
  expect(app.api.picks.pendingUserIds).toEqual([]);
  expect(await findSwitch()).not.toBeChecked();
});

test('sends an offline pick after a restart', async () => {
  const app = await openLiveRound();
  await findSwitch();
  await app.setConnected(false);
  await togglePick(app);
  expect(await findSwitch()).toBeChecked();
  app.unmount();

  const { api } = await renderApp({ api: createApi() });
  await advanceTime(0);

  expect(api.picks.pendingUserIds).toEqual([PRIYA.userId]);
});

test('never sends a pick that was undone while offline', async () => {
  const app = await openLiveRound();
  await findSwitch();
  await app.setConnected(false);
  await togglePick(app);
  await togglePick(app);

  await app.setConnected(true);
  await advanceTime(0);

  expect(app.api.listRequests('put', PICK_PATH)).toEqual([]);
});

test.each([
  [
    'report',
    async (app) => {
      await app.pressButton('More options');
      await app.pressButton(/^Report,/);
      await app.selectOption('Harassment');
      await app.pressButton('Send report');
    },
  ],
  [
    'block',
    async (app) => {
      for (const name of ['More options', /^Block,/, 'Block Priya']) await app.pressButton(name);
    },
  ],
  [
    'unfollow',
    async (app) => {
      await app.pressButton('Follow Priya');
      await advanceTime(0);
      await app.pressButton('Following Priya');
    },
  ],
  [
    'finished search',
    async (app) => {
      await app.openLink('/me');
      for (const name of [/^I found someone/, 'Finish my search']) await app.pressButton(name);
    },
  ],
])('discards a queued pick on a %s', async (_name, revokePick) => {
  const app = await openLiveRound();
  app.api.setHandler('put', PICK_ROUTE, () => Promise.reject(SERVER_ERROR));
  await togglePick(app);
  await app.pressButton(/You’re talking with/);

  await revokePick(app);
  await advanceTime(MINUTE_MS);

  expect(app.api.listRequests('put', PICK_PATH)).toHaveLength(1);
});

test('shows a refused pick as off, with the reason', async () => {
  const app = await openLiveRound();
  const refusal = new ApiError(409, { code: 'SEARCH_FINISHED', message: 'Priya found someone.' });
  app.api.setHandler('put', PICK_ROUTE, () => Promise.reject(refusal));

  await togglePick(app);

  expect(screen.getByText('Your pick of Priya wasn’t saved. Priya found someone.')).toBeVisible();
  expect(await findSwitch()).not.toBeChecked();
});

describe('finish', () => {
  test('leads from a match to the conversation', async () => {
    const app = await openLiveRound();
    await findSwitch();
    app.api.picks.matches = app.api.state.profiles = [MUTUAL_PRIYA];

    await broadcastRoundChange(app, { isFinished: true });
    await app.pressButton('Message Priya');

    expect(app.getPathname()).toBe(`/conversations/${PRIYA.userId}`);
  });

  test('reports no result until the server has finished the rounds', async () => {
    const app = await openLiveRound(
      createApi({ round: { roundNumber: 10, remainingMs: 2 * SECOND_MS } }),
    );
    await togglePick(app);
    await advanceTime(3 * SECOND_MS);
    expect(screen.getByText('Checking for matches…')).toBeVisible();

    app.api.updateRound({ isFinished: true });
    await advanceTime(3 * SECOND_MS);

    expect(screen.getByText(/^No matches yet, and there’s time/)).toBeVisible();
  });
});

describe('People I met', () => {
  test('opens offline for the first time, with the mutual follow and contactText', async () => {
    const app = await openLiveRound();
    await findSwitch();
    app.api.state.profiles = [MUTUAL_PRIYA];
    await broadcastRoundChange(app, { isFinished: true });
    await advanceTime(SECOND_MS);
    await app.setConnected(false);

    await app.pressButton('People I met');

    expect(await screen.findByText('Mutual')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Copy @priya' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Message, Priya' })).toBeVisible();
  });

  test('lists the cached tables when the phone has been offline since the finish', async () => {
    const partner = {
      userId: PRIYA.userId,
      firstName: 'Priya',
      role: 'seeker',
      isWalkIn: false,
      hasProfile: true,
    };
    const startedTables = [{ roundNumber: 10, tableNumber: 7, partner }];
    const round = { roundNumber: 10, remainingMs: 2 * SECOND_MS, startedTables };
    const app = await openLiveRound(createApi({ round }));
    await findSwitch();
    await app.setConnected(false);
    await advanceTime(3 * SECOND_MS);

    await app.pressButton('People I met');

    expect(await findSwitch()).toBeVisible();
  });

  test('leads back to the live round during a further round', async () => {
    const api = createApi();
    const refusal = new ApiError(403, { code: 'ROUNDS_NOT_FINISHED', message: 'Not yet.' });
    api.setHandler('get', '/events/{id}/met-profiles', () => Promise.reject(refusal));
    const app = await renderApp({ path: `${EVENT_PATH}/people`, api });

    await app.pressButton('Open live round');

    expect(await screen.findByRole('heading', { name: 'Table 7' })).toBeVisible();
  });

  test.each([
    [1, 6],
    [0, 8],
  ])('has %i switches %i days after the event', async (expectedCount, dayCount) => {
    const startsAt = new Date(Date.now() - dayCount * DAY_MS).toISOString();
    const api = createApi({ event: { status: 'ended', startsAt } });

    await renderApp({ path: `${EVENT_PATH}/people`, api });
    await screen.findByText('Priya');

    expect(screen.queryAllByRole('switch')).toHaveLength(expectedCount);
  });
});
