import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/server/src/shared/durations';
import { ApiError } from '@/services/api/ApiErrors';
import { createAttendee, createLiveEventApi, EVENT_PATH } from '@/tests/support/live-event-api';
import { advanceTime, PERSISTENCE_DELAY_MS, renderApp } from '@/tests/support/render-app';

/** Round 1 is running, and Eve is not checked in. The plan's round 2 pairs Ana with Cy. */
function createHostApi() {
  const attendees = ['Ana', 'Ben', 'Cy', 'Di'].map((name) =>
    createAttendee(name, { state: 'checkedIn' }),
  );
  const pairs = [
    { tableNumber: 1, userIds: ['user-ana', 'user-ben'] },
    { tableNumber: 2, userIds: ['user-cy', 'user-di'] },
  ];
  return createLiveEventApi({
    isHost: true,
    attendees: [...attendees, createAttendee('Eve')],
    round: { remainingMs: MINUTE_MS, pairs },
  });
}

async function openScreen(screenPath, api = createHostApi()) {
  const app = await renderApp({ path: `${EVENT_PATH}/${screenPath}`, api });
  await screen.findByText(/^At the (door|tables)$/);
  return app;
}

async function openOffline(screenPath, api?) {
  const app = await openScreen(screenPath, api);
  await app.setConnected(false);
  return app;
}

async function startNextRound({ pressButton }) {
  await pressButton('Next round');
  await advanceTime(5 * SECOND_MS);
}

function toggleAttendee({ user }, firstName) {
  return user.press(screen.getByRole('switch', { name: new RegExp(`^${firstName},`) }));
}

function listRoundStarts(api) {
  return api.listRequests('post', `${EVENT_PATH}/rounds`).map(({ body }) => body);
}

test('names the plan and counts the queued actions', async () => {
  const app = await openOffline('rounds');

  await startNextRound(app);
  await app.pressButton('Pause');

  expect(
    screen.getByText(/^No signal\. Running from the plan of .+ · 2 changes to send$/),
  ).toBeVisible();
});

test('runs from a plan that was stored before Rounds was ever opened', async () => {
  const api = createHostApi();
  const { unmount } = await renderApp({ api });
  await screen.findByText('Round 1 of 10');
  await advanceTime(PERSISTENCE_DELAY_MS);
  unmount();
  api.isReachable = false;

  await startNextRound(await openScreen('rounds', api));

  expect(screen.getByText('Ana & Cy')).toBeVisible();
});

test('sends each queued round once, in order, with its time, after a restart', async () => {
  const firstApp = await openOffline('rounds');
  await startNextRound(firstApp);
  await startNextRound(firstApp);
  const restartedAt = Date.now();
  firstApp.unmount();
  const { api, setConnected } = await openScreen('rounds', firstApp.api);
  expect(screen.getByRole('heading', { name: 'Round 3 of 10' })).toBeVisible();

  await setConnected(true);

  expect(await screen.findByText(/^Back online\..*All changes sent$/)).toBeVisible();
  expect(listRoundStarts(api)).toMatchObject([
    { roundNumber: 2, planId: 'plan-for-4' },
    { roundNumber: 3, planId: 'plan-for-4' },
  ]);
  expect(Date.parse(listRoundStarts(api)[1].startedAt)).toBeLessThan(restartedAt);
});

test('keeps an accepted round when the app is killed just after leaving the foreground', async () => {
  const { api, pressButton, unmount } = await openScreen('rounds');
  await advanceTime(PERSISTENCE_DELAY_MS);
  await pressButton('Next round');
  await screen.findByRole('heading', { name: 'Round 2 of 10' });

  await act(async () => focusManager.setFocused(false));
  unmount();
  jest.clearAllTimers();
  focusManager.setFocused(undefined);
  api.isReachable = false;
  await openOffline('rounds', api);

  expect(await screen.findByText(/^No signal\..*All changes sent$/)).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Round 2 of 10' })).toBeVisible();
});

test('keeps an accepted round when the app crashes before the next periodic save', async () => {
  const { api, pressButton, unmount } = await openScreen('rounds');
  await advanceTime(PERSISTENCE_DELAY_MS);
  await pressButton('Next round');
  await screen.findByRole('heading', { name: 'Round 2 of 10' });

  unmount();
  jest.clearAllTimers();
  api.isReachable = false;
  await openOffline('rounds', api);

  expect(await screen.findByText(/^No signal\..*All changes sent$/)).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Round 2 of 10' })).toBeVisible();
});

test('leaves the partner of a departed attendee unpaired', async () => {
  const app = await openOffline('check-in');
  await app.pressButton('More for Cy');
  await app.selectOption('Left early');
  await app.pressButton('Go to round 1');

  await startNextRound(app);

  expect(screen.getByText('1 table · Ana sits out')).toBeVisible();
  expect(screen.getByText('Their partners sit out until the next moment of signal.')).toBeVisible();
});

test('says that an arrival needs a connection', async () => {
  const app = await openOffline('check-in');

  await toggleAttendee(app, 'Eve');

  expect(screen.getByText('Eve gets a table after the next moment of signal')).toBeVisible();
});

test('disables round 1 when everyone was checked in offline', async () => {
  const attendees = [createAttendee('Ana'), createAttendee('Ben')];
  const api = createLiveEventApi({ isHost: true, attendees, round: { roundNumber: 0 } });
  const app = await openOffline('check-in', api);

  await toggleAttendee(app, 'Ana');
  await toggleAttendee(app, 'Ben');

  expect(screen.getByText('Find a moment of signal to plan the tables.')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Start round 1/ })).toBeDisabled();
});

test('explains a disabled Next round when departures leave it no table', async () => {
  const app = await openOffline('check-in');
  await toggleAttendee(app, 'Ana');
  await toggleAttendee(app, 'Di');

  await app.pressButton('Go to round 1');

  expect(await screen.findByText('Find a moment of signal to plan the tables.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Next round' })).toBeDisabled();
});

describe('Next round just after a check-in', () => {
  async function startAfterCheckIn(setUpApi) {
    const app = await openScreen('check-in');
    setUpApi(app.api);
    await toggleAttendee(app, 'Eve');
    await app.pressButton('Go to round 1');
    await startNextRound(app);
    return app;
  }

  test('waits for the new plan', async () => {
    const pairs = [{ tableNumber: 1, userIds: ['user-ana', 'user-eve'] }];
    const rounds = [{ roundNumber: 2, pairs, unpairedUserIds: ['user-ben', 'user-cy', 'user-di'] }];

    const { api } = await startAfterCheckIn((api) =>
      api.setHandler('get', '/events/{id}/plan', async () => {
        await new Promise((resolve) => setTimeout(resolve, 2 * SECOND_MS));
        return { planId: 'new-plan', serverTime: new Date().toISOString(), rounds };
      }),
    );

    expect(listRoundStarts(api)).toMatchObject([{ roundNumber: 2, planId: 'new-plan' }]);
  });

  test('runs the cached plan if the check-in gets no response', async () => {
    await startAfterCheckIn((api) =>
      api.setHandler('put', '/events/{id}/attendees/{userId}', () => new Promise(() => {})),
    );

    expect(screen.getByText('Ana & Cy')).toBeVisible();
    expect(screen.getByText(/^Still sending\..*2 changes to send$/)).toBeVisible();
  });
});

test('fetches no plan while a round is queued', async () => {
  const app = await openOffline('rounds');
  const countPlanRequests = () => app.api.listRequests('get', `${EVENT_PATH}/plan`).length;
  app.api.setHandler('post', '/events/{id}/rounds', () => new Promise(() => {}));
  await startNextRound(app);
  const expectedCount = countPlanRequests();

  await app.setConnected(true);
  await advanceTime(5 * SECOND_MS);

  expect(countPlanRequests()).toBe(expectedCount);
});

test('shows a refusal and sends the action after it', async () => {
  const app = await openOffline('check-in');
  app.api.setHandler('put', '/events/{id}/attendees/{userId}', () => {
    throw new ApiError(404, { code: 'ATTENDEE_NOT_FOUND', message: 'Not on the list.' });
  });
  await toggleAttendee(app, 'Eve');
  await app.pressButton('Go to round 1');
  await startNextRound(app);

  await app.setConnected(true);
  await advanceTime(SECOND_MS);

  expect(screen.getByText('Eve wasn’t checked in. Not on the list.')).toBeVisible();
  expect(listRoundStarts(app.api)).toMatchObject([{ roundNumber: 2 }]);
});

test('counts queued actions in the summary', async () => {
  const app = await openOffline('check-in');
  await toggleAttendee(app, 'Eve');
  await app.pressButton('Go to round 1');

  await app.pressButton(/^Finish early/);
  await app.pressButton('Finish now');
  await app.pressButton('Summary');

  expect(await screen.findByRole('heading', { name: '5 of 5 came' })).toBeVisible();
});

test('keeps the round settings disabled', async () => {
  const { pressButton } = await openOffline('rounds');

  await pressButton('Change the rounds');

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
