import { fireEvent, screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/server/src/shared/durations';
import { ApiError } from '@/services/api/ApiErrors';
import { createAttendee, createLiveEventApi, EVENT_PATH } from '@/tests/support/live-event-api';
import { advanceTime, renderApp } from '@/tests/support/render-app';

function createAttendees() {
  return [
    createAttendee('Zoë', { userId: 'user-zoe' }),
    createAttendee('Ana', { state: 'checkedIn', checkedInAt: '2027-01-15T00:01:00Z' }),
    createAttendee('Ben'),
    createAttendee('Cy'),
    createAttendee('Wren', { state: 'waitlisted', waitlistPos: 1 }),
  ];
}

function createHostApi(apiOptions = {}) {
  return createLiveEventApi({
    isHost: true,
    attendees: createAttendees(),
    round: { roundNumber: 0 },
    ...apiOptions,
  });
}

async function openCheckIn(api = createHostApi()) {
  const app = await renderApp({ path: `${EVENT_PATH}/check-in`, api });
  await screen.findByText('Ben');
  return app;
}

function getSwitch(firstName) {
  return screen.getByRole('switch', { name: new RegExp(`^${firstName},`) });
}

function listAttendanceValues(api, userId) {
  return api
    .listRequests('put', `${EVENT_PATH}/attendees/${userId}`)
    .map(({ body }) => body.attendance);
}

test('applies a toggle before the response and rolls it back on a refusal', async () => {
  const { api, user } = await openCheckIn();
  api.setHandler('put', '/events/{id}/attendees/{userId}', async () => {
    await new Promise((resolve) => setTimeout(resolve, 2 * SECOND_MS));
    throw new ApiError(404, { code: 'ATTENDEE_NOT_FOUND', message: 'Not on the list.' });
  });

  await user.press(getSwitch('Ben'));
  expect(await screen.findByRole('heading', { name: '2 of 4 here' })).toBeVisible();
  expect(getSwitch('Ben')).toBeChecked();

  await advanceTime(3 * SECOND_MS);
  expect(getSwitch('Ben')).not.toBeChecked();
  expect(screen.getByText('Ben wasn’t checked in. Not on the list.')).toBeOnTheScreen();
});

test('marks an attendee as departed', async () => {
  const { api, user } = await openCheckIn();

  await user.press(screen.getByRole('button', { name: 'More for Ana' }));
  await user.press(screen.getByRole('radio', { name: 'Left early' }));

  expect(await screen.findByRole('switch', { name: 'Ana, Left early' })).not.toBeChecked();
  expect(listAttendanceValues(api, 'user-ana')).toEqual(['departed']);
});

test.each([
  ['Left early', { hasHadTable: true }],
  ['On the waitlist', { wasWaitlisted: true }],
])('shows "%s" at once when an attendee with %j is switched off', async (subtitle, fields) => {
  const attendees = [createAttendee('Ben', { state: 'checkedIn', ...fields })];
  const { api, user } = await openCheckIn(createHostApi({ attendees }));
  api.setHandler('put', '/events/{id}/attendees/{userId}', () => new Promise(() => {}));

  await user.press(getSwitch('Ben'));

  expect((await screen.findAllByText(subtitle)).at(-1)).toBeVisible();
});

test('searches outside the selected filter, ignoring case and accents', async () => {
  const { user } = await openCheckIn();
  await user.press(screen.getByRole('button', { name: 'Show: All 4' }));
  await user.press(screen.getByRole('radio', { name: 'Here 1' }));
  expect(screen.getByRole('switch')).toHaveAccessibleName(/^Ana, Checked in 7:01/);

  await user.paste(screen.getByRole('searchbox'), ' ZOE ');
  await advanceTime(SECOND_MS);

  expect(screen.getByRole('switch')).toHaveAccessibleName('Zoë, Not here yet');
});

test('hides the cards above the search field while its keyboard is open', async () => {
  await openCheckIn();

  jest.mocked(useKeyboardState).withImplementation(
    (selector) => selector({ isVisible: true }),
    () => void fireEvent(screen.getByRole('searchbox'), 'focus'),
  );
  expect(screen.queryByText('At the door')).toBeNull();

  fireEvent(screen.getByRole('searchbox'), 'blur');
  expect(screen.getByText('At the door')).toBeVisible();
});

test('admits a waitlisted attendee when capacity remains', async () => {
  const { api, user } = await openCheckIn();

  await user.press(screen.getByRole('button', { name: 'Admit Wren' }));

  expect(await screen.findByRole('heading', { name: '2 of 5 here' })).toBeVisible();
  const [{ body }] = api.listRequests('put', `${EVENT_PATH}/attendees/user-wren`);
  expect(body).not.toHaveProperty('confirmsCapacityIncrease');
});

describe('Admit at a full event', () => {
  async function pressAdmit() {
    const app = await openCheckIn(createHostApi({ event: { capacity: 4 } }));
    await app.pressButton('Admit Wren');
    return app;
  }

  test('writes nothing without the confirmation', async () => {
    const { api, pressButton } = await pressAdmit();

    await pressButton('Not now');
    await advanceTime(SECOND_MS);

    expect(listAttendanceValues(api, 'user-wren')).toEqual([]);
  });

  test('sends confirmsCapacityIncrease after the confirmation', async () => {
    const { api, pressButton } = await pressAdmit();

    await pressButton('Add a seat and admit');

    expect(api.listRequests('put', `${EVENT_PATH}/attendees/user-wren`)).toMatchObject([
      { body: { attendance: 'checkedIn', confirmsCapacityIncrease: true } },
    ]);
  });
});

test('returns a door request to the door when its admission is undone', async () => {
  const doorFields = {
    state: 'waitlisted',
    waitlistPos: 2,
    doorRequestedAt: '2027-01-15T00:21:00Z',
  };
  const attendees = [...createAttendees(), createAttendee('Sofia', doorFields)];
  const { api, pressButton } = await openCheckIn(createHostApi({ attendees }));

  await pressButton('Admit Sofia');
  await pressButton('Undo admitting Sofia');

  expect(await screen.findByText(/7:21.* · Needs a room/)).toBeVisible();
  expect(listAttendanceValues(api, 'user-sofia')).toEqual(['checkedIn', 'absent']);
});

describe('a walk-in', () => {
  async function enterWalkIn(apiOptions = {}) {
    const app = await openCheckIn(createHostApi(apiOptions));
    await app.pressButton('Add a walk-in');
    await app.enterText('First name', ' Kofi ');
    return app;
  }

  const getAgeSwitch = () => screen.getByRole('switch', { name: 'They’re 18 or older' });

  test('requires the age confirmation', async () => {
    const { api, pressButton } = await enterWalkIn();

    await pressButton('Add Kofi to the next round');

    expect(await screen.findByText('Confirm that they’re 18 or older.')).toBeVisible();
    expect(api.listRequests('post', `${EVENT_PATH}/walk-ins`)).toEqual([]);
  });

  test('is listed as checked in, with a badge', async () => {
    const { user, pressButton } = await enterWalkIn();

    await user.press(getAgeSwitch());
    await pressButton('Add Kofi to the next round');

    expect(await screen.findByRole('switch', { name: /^Kofi, Walk-in/ })).toBeChecked();
  });

  test('leaves the age confirmation off for the next one', async () => {
    const { user, pressButton } = await enterWalkIn();
    await user.press(getAgeSwitch());
    await pressButton('Add Kofi to the next round');
    await advanceTime(SECOND_MS);

    await pressButton('Add a walk-in');

    expect(getAgeSwitch()).not.toBeChecked();
  });

  test('adds a seat at a full event', async () => {
    const { api, user, pressButton, selectOption } = await enterWalkIn({ event: { capacity: 4 } });

    await selectOption('Has a room');
    await user.press(getAgeSwitch());
    await pressButton('Add a seat for Kofi');
    await advanceTime(SECOND_MS);

    expect(api.listRequests('post', `${EVENT_PATH}/walk-ins`)).toMatchObject([
      { body: { firstName: 'Kofi', role: 'holder', confirmsCapacityIncrease: true } },
    ]);
  });
});

test('removes an RSVP after the confirmation', async () => {
  const { api, pressButton } = await openCheckIn();

  await pressButton('More for Ben');
  await pressButton('Remove from the event');
  await pressButton('Remove');

  expect(await screen.findByRole('heading', { name: '1 of 3 here' })).toBeVisible();
  expect(api.listRequests('delete', `${EVENT_PATH}/attendees/user-ben`)).toHaveLength(1);
});

test('offers Report but no removal for a guest who has had a table', async () => {
  const attendees = [
    createAttendee('Ben', { state: 'checkedIn', hasProfile: false, hasHadTable: true }),
  ];
  const { pressButton } = await openCheckIn(createHostApi({ attendees }));

  await pressButton('More for Ben');
  expect(screen.queryByRole('button', { name: 'Remove from the event' })).toBeNull();
  await pressButton('Report');

  expect(await screen.findByRole('heading', { name: 'Report Ben' })).toBeVisible();
});

test('follows nextCursor to count every attendee', async () => {
  const api = createHostApi();
  api.setHandler('get', '/events/{id}/attendees', ({ query }) =>
    query.cursor
      ? { items: [createAttendee('Ben')], nextCursor: null }
      : { items: [createAttendee('Cy')], nextCursor: 'page-2' },
  );

  await openCheckIn(api);

  expect(screen.getByRole('heading', { name: '0 of 2 here' })).toBeVisible();
});

test('opens by the server clock when the phone clock is five minutes ahead', async () => {
  const serverOffsetMs = -5 * MINUTE_MS;
  const startsAt = new Date(Date.now() + serverOffsetMs + 32 * MINUTE_MS).toISOString();
  await openCheckIn(createHostApi({ serverOffsetMs, event: { status: 'published', startsAt } }));
  expect(screen.getByText('Check-in isn’t open yet')).toBeVisible();
  expect(screen.queryByRole('switch')).toBeNull();

  await advanceTime(3 * MINUTE_MS);

  expect(getSwitch('Ben')).toBeEnabled();
});

test('corrects attendance after the event has ended', async () => {
  const event = { status: 'ended', startsAt: new Date(Date.now() - 5 * HOUR_MS).toISOString() };
  const { api, user } = await openCheckIn(createHostApi({ event }));

  await user.press(screen.getByRole('switch', { name: 'Ben, No-show' }));

  expect(await screen.findByRole('heading', { name: '2 of 4 came' })).toBeVisible();
  expect(listAttendanceValues(api, 'user-ben')).toEqual(['checkedIn']);
});

test('starts round 1 and opens round control', async () => {
  const { user } = await openCheckIn();
  await user.press(getSwitch('Ben'));

  await user.press(screen.getByRole('button', { name: 'Start round 1 · 5 min' }));

  expect(await screen.findByRole('heading', { name: 'Round 1 of 10' })).toBeVisible();
});
