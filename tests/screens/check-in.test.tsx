import { screen } from '@testing-library/react-native';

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

test('applies a toggle before the response and rolls it back on failure', async () => {
  const { api, user } = await openCheckIn();
  api.setHandler('put', '/events/{id}/attendees/{userId}', async () => {
    await new Promise((resolve) => setTimeout(resolve, 2 * SECOND_MS));
    throw new ApiError(500, { message: 'Try again.' });
  });

  await user.press(getSwitch('Ben'));
  expect(await screen.findByRole('heading', { name: '2 of 4 here' })).toBeVisible();
  expect(getSwitch('Ben')).toBeChecked();

  await advanceTime(3 * SECOND_MS);
  expect(getSwitch('Ben')).not.toBeChecked();
  expect(screen.getByText('Ben wasn’t updated. Try again.')).toBeOnTheScreen();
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

test('searches outside the selected segment, ignoring case and accents', async () => {
  const { user } = await openCheckIn();
  await user.press(screen.getByRole('radio', { name: 'Here 1' }));
  expect(screen.getByRole('switch')).toHaveAccessibleName(/^Ana, Checked in 7:01/);

  await user.paste(screen.getByRole('searchbox'), ' ZOE ');
  await advanceTime(SECOND_MS);

  expect(screen.getByRole('switch')).toHaveAccessibleName('Zoë, Not here yet');
});

test('admits a waitlisted attendee when capacity remains', async () => {
  const { api, user } = await openCheckIn();

  await user.press(screen.getByRole('button', { name: 'Admit Wren' }));

  expect(await screen.findByRole('heading', { name: '2 of 5 here' })).toBeVisible();
  expect(api.listRequests('patch', EVENT_PATH)).toEqual([]);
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

    expect(api.listRequests('patch', EVENT_PATH)).toEqual([]);
    expect(listAttendanceValues(api, 'user-wren')).toEqual([]);
  });

  test('raises capacity by one before it sends the admission', async () => {
    const { api, pressButton } = await pressAdmit();
    const capacitiesAtAdmission = [];
    api.setHandler('patch', '/events/{id}', async ({ body }) => {
      await new Promise((resolve) => setTimeout(resolve, SECOND_MS));
      return Object.assign(api.state.events[0], body);
    });
    api.setHandler('put', '/events/{id}/attendees/{userId}', () => {
      capacitiesAtAdmission.push(api.state.events[0].capacity);
    });

    await pressButton('Add a seat and admit');
    await advanceTime(2 * SECOND_MS);

    expect(capacitiesAtAdmission).toEqual([5]);
  });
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

  await user.press(screen.getByRole('button', { name: 'Start round 1 · 5 min' }));

  expect(await screen.findByRole('heading', { name: 'Round 1 of 10' })).toBeVisible();
});
