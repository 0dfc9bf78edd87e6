import { screen } from '@testing-library/react-native';

import { MINUTE_MS, SECOND_MS } from '@/server/src/shared/durations';
import { ApiError } from '@/services/api/ApiErrors';
import { createAttendee, createLiveEventApi, EVENT_PATH } from '@/tests/support/live-event-api';
import { advanceTime, renderApp } from '@/tests/support/render-app';

async function openRounds(roundFields = {}) {
  const api = createLiveEventApi({
    isHost: true,
    attendees: ['Ana', 'Ben', 'Cy', 'Di'].map((name) =>
      createAttendee(name, { state: 'checkedIn' }),
    ),
    round: {
      remainingMs: MINUTE_MS,
      pairs: [{ tableNumber: 1, userIds: ['user-ana', 'user-ben'] }],
      unpairedUserIds: ['user-cy'],
      ...roundFields,
    },
  });
  const app = await renderApp({ path: `${EVENT_PATH}/rounds`, api });
  await screen.findByText('At the tables');
  return app;
}

function getButton(name) {
  return screen.getByRole('button', { name });
}

test('names the pairs, the unpaired attendee and the late arrival', async () => {
  await openRounds();

  expect(screen.getByText('Ana & Ben')).toBeVisible();
  expect(screen.getByText('1 table · Cy sits out')).toBeVisible();
  expect(screen.getByText('Di joins the next round')).toBeVisible();
});

test('lists each attendee by name with a partner', async () => {
  const { selectOption } = await openRounds();

  await selectOption('By name');

  const subtitles = screen.getAllByText(/^(with|Sits)/).map(({ props }) => props.children);
  expect(subtitles).toEqual(['with Ben', 'with Ana', 'Sits this one out', 'Sits this one out']);
});

test('mounts only the first rows of 60 attendees', async () => {
  const attendees = Array.from({ length: 60 }, (_, index) =>
    createAttendee(`Guest${index}`, { state: 'checkedIn' }),
  );
  const api = createLiveEventApi({ isHost: true, attendees });
  const { selectOption } = await renderApp({ path: `${EVENT_PATH}/rounds`, api });
  await screen.findByText('At the tables');

  await selectOption('By name');

  expect(screen.getAllByText(/^Guest\d+$/).length).toBeLessThan(20);
});

test('shows the next round without starting it', async () => {
  const { user } = await openRounds();

  await user.press(screen.getByRole('checkbox', { name: 'Show next' }));

  expect(screen.getByText('Ana & Cy')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Round 1 of 10' })).toBeVisible();
});

test('starts one round when the response arrives between the taps of a double tap', async () => {
  const { api, user } = await openRounds();

  await user.press(getButton('Next round'));
  await screen.findByRole('heading', { name: 'Round 2 of 10' });
  await user.press(getButton('Next round'));
  await advanceTime(3 * SECOND_MS);

  expect(api.listRequests('post', `${EVENT_PATH}/rounds`)).toHaveLength(1);
  expect(getButton('Next round')).toBeEnabled();
});

test('does not re-render the pairs on a countdown tick', async () => {
  await openRounds();
  await advanceTime(SECOND_MS);
  const propsBeforeTicks = screen.getByText('Ana & Ben').props;

  await advanceTime(4 * SECOND_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('0:55');
  expect(screen.getByText('Ana & Ben').props).toBe(propsBeforeTicks);
});

test('holds the countdown after Pause', async () => {
  const { user } = await openRounds();

  await user.press(getButton('Pause'));
  await advanceTime(20 * SECOND_MS);

  expect(screen.getByRole('timer')).toHaveTextContent('1:00');
});

test('continues the countdown after Resume', async () => {
  const { user } = await openRounds({ isPaused: true });
  await advanceTime(20 * SECOND_MS);

  await user.press(getButton('Resume'));
  await advanceTime(5 * SECOND_MS);

  expect(await screen.findByText('0:55')).toBeVisible();
});

test('keeps a disabled Pause before Next round at 0:00', async () => {
  await openRounds({ remainingMs: SECOND_MS });

  await advanceTime(2 * SECOND_MS);

  const buttons = screen.getAllByRole('button', { name: /^(Pause|Next round)$/ });
  expect(buttons).toHaveLength(2);
  expect(buttons[0]).toBeDisabled();
  expect(buttons[1]).toHaveAccessibleName('Next round');
});

test('saves roundCount and roundMinutes', async () => {
  const { user } = await openRounds();

  await user.press(getButton('Change the rounds'));
  await user.press(getButton('Increase rounds'));
  await user.press(getButton('Decrease round length'));
  await user.press(getButton('Save'));

  expect(await screen.findByText('11 rounds of 4 min')).toBeVisible();
  expect(await screen.findByRole('heading', { name: 'Round 1 of 11' })).toBeVisible();
});

test('sends only the setting that changed', async () => {
  const { api, user } = await openRounds();

  await user.press(getButton('Change the rounds'));
  await user.press(getButton('Increase rounds'));
  await user.press(getButton('Save'));

  expect(api.listRequests('patch', EVENT_PATH)[0].body).toEqual({ roundCount: 11 });
});

test('offers Finish instead of Next round when no new pair remains', async () => {
  await openRounds({ hasNextRound: false, hasRemainingPairs: false });

  expect(screen.getByText('No new pairs left')).toBeVisible();
  expect(getButton('Finish')).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Next round' })).toBeNull();
});

test('shows the server message when a round is refused', async () => {
  const { api, user } = await openRounds();
  api.setHandler('post', '/events/{id}/rounds', () => {
    throw new ApiError(409, { code: 'ROUND_OUT_OF_ORDER', message: 'Round 3 comes next.' });
  });

  await user.press(getButton('Next round'));

  expect(
    await screen.findByText('This phone’s round 2 wasn’t saved. Round 3 comes next.'),
  ).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Round 1 of 10' })).toBeVisible();
});

test('leads to the summary after finishing early', async () => {
  const { api, user } = await openRounds();
  const summary = {
    attendedCount: 4,
    departedCount: 0,
    noShowCount: 0,
    roundCount: 1,
    mutualFollowCount: 3,
  };
  api.setHandler('get', '/events/{id}/summary', () => summary);

  await user.press(getButton(/^Finish early/));
  await user.press(getButton('Finish now'));
  await user.press(await screen.findByRole('button', { name: 'Summary' }));

  expect(await screen.findByRole('heading', { name: '4 of 4 came' })).toBeVisible();
  expect(await screen.findByLabelText('Mutual follows: 3')).toBeVisible();
});
