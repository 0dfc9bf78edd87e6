import { getButton, pressButton } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';
import { createOpenEvent, setAttendance, startRound } from '../../support/browser/live-events';

/** Ana, Ben and Cy are checked in, Di is not here yet, and Wren is waitlisted for the full event. */
function createArrangement(path, { hasRound = false, prepare } = {}) {
  return async ({ server, openApp }) => {
    const { event, attendees } = await createOpenEvent(server, ['Ana', 'Ben', 'Cy', 'Di', 'Wren']);
    await setAttendance(event, attendees.slice(0, 3), 'checkedIn');
    if (hasRound) await startRound(event, 1);
    const scenario = { event, attendees, page: await openApp(event.host, `${event.path}/${path}`) };
    await prepare?.(scenario);
    return scenario;
  };
}

function createRoundAssertion(expectedFields) {
  return async ({ event }) =>
    expect(await event.host.api.get(`${event.path}/rounds/current`)).toMatchObject(expectedFields);
}

function createAttendeeAssertion(firstName, state) {
  return async ({ event }) => {
    const { items } = await event.host.api.get(`${event.path}/attendees`);
    expect(items).toContainEqual(expect.objectContaining({ firstName, state }));
  };
}

function createRoleAssertion(role, name) {
  return ({ page }) => expect(page.getByRole(role, { name })).toBeVisible();
}

async function expectOneAddedSeat({ event }) {
  expect(await event.host.api.get(event.path)).toMatchObject({ capacity: 5, confirmedCount: 5 });
}

function expectOneQueuedAction({ page }) {
  return expect(page.getByText('1 change to send').last()).toBeVisible();
}

const QUEUED_CONTROLS = [
  {
    name: 'check-in switch',
    request: 'PUT /events/{id}/attendees/{userId}',
    arrange: createArrangement('check-in'),
    getControl: ({ page }) => page.getByRole('switch', { name: /^Di/ }),
    expectServer: createAttendeeAssertion('Di', 'checkedIn'),
    expectScreen: createRoleAssertion('heading', '4 of 4 here'),
  },
  {
    name: 'Left early',
    request: 'PUT /events/{id}/attendees/{userId}',
    arrange: createArrangement('check-in', {
      prepare: ({ page }) => pressButton(page, 'More for Ana'),
    }),
    getControl: ({ page }) => page.getByRole('radio', { name: 'Left early' }),
    expectServer: createAttendeeAssertion('Ana', 'departed'),
    expectScreen: createRoleAssertion('switch', 'Ana, Left early'),
  },
  {
    name: 'Admit',
    request: 'PUT /events/{id}/attendees/{userId}',
    arrange: createArrangement('check-in', {
      async prepare({ event, attendees, page }) {
        await event.host.api.patch(event.path, { capacity: 5 });
        await setAttendance(event, [attendees[3]], 'checkedIn');
        await expect(page.getByRole('heading', { name: '4 of 4 here' })).toBeVisible();
      },
    }),
    getControl: ({ page }) => getButton(page, 'Admit Wren'),
    expectServer: createAttendeeAssertion('Wren', 'checkedIn'),
    expectScreen: createRoleAssertion('heading', '5 of 5 here'),
  },
  {
    name: 'Add a seat and admit',
    request: 'PUT /events/{id}/attendees/{userId}',
    arrange: createArrangement('check-in', {
      prepare: ({ page }) => pressButton(page, 'Admit Wren'),
    }),
    getControl: ({ page }) => getButton(page, 'Add a seat and admit'),
    expectServer: expectOneAddedSeat,
    expectScreen: createRoleAssertion('heading', '4 of 5 here'),
  },
  {
    name: 'Start round 1',
    request: 'POST /events/{id}/rounds',
    arrange: createArrangement('check-in'),
    getControl: ({ page }) => getButton(page, /^Start round 1/),
    expectServer: createRoundAssertion({ roundNumber: 1, isPaused: false }),
    expectScreen: createRoleAssertion('heading', 'Round 1 of 10'),
  },
  {
    name: 'Next round',
    request: 'POST /events/{id}/rounds',
    arrange: createArrangement('rounds', { hasRound: true }),
    getControl: ({ page }) => getButton(page, 'Next round'),
    expectServer: createRoundAssertion({ roundNumber: 2 }),
    expectScreen: createRoleAssertion('heading', 'Round 2 of 10'),
  },
  {
    name: 'Pause',
    request: 'PATCH /events/{id}/rounds/current',
    arrange: createArrangement('rounds', { hasRound: true }),
    getControl: ({ page }) => getButton(page, 'Pause'),
    expectServer: createRoundAssertion({ roundNumber: 1, isPaused: true }),
    expectScreen: createRoleAssertion('button', 'Resume'),
  },
  {
    name: 'Resume',
    request: 'PATCH /events/{id}/rounds/current',
    arrange: createArrangement('rounds', {
      hasRound: true,
      prepare: ({ event }) =>
        event.host.api.patch(`${event.path}/rounds/current`, { isPaused: true }),
    }),
    getControl: ({ page }) => getButton(page, 'Resume'),
    expectServer: createRoundAssertion({ roundNumber: 1, isPaused: false }),
    expectScreen: createRoleAssertion('button', 'Pause'),
  },
  {
    name: 'Add a walk-in',
    request: 'POST /events/{id}/walk-ins',
    arrange: createArrangement('check-in', {
      async prepare({ page }) {
        await pressButton(page, 'Add a walk-in');
        await page.getByRole('textbox', { name: 'First name' }).fill('Kofi');
        await page.getByRole('switch', { name: 'They’re 18 or older' }).click();
      },
    }),
    getControl: ({ page }) => getButton(page, 'Add a seat for Kofi'),
    expectServer: expectOneAddedSeat,
    expectScreen: createRoleAssertion('heading', '4 of 5 here'),
  },
  {
    name: 'Remove',
    request: 'DELETE /events/{id}/attendees/{userId}',
    arrange: createArrangement('check-in', {
      async prepare({ page }) {
        await pressButton(page, 'More for Di');
        await pressButton(page, 'Remove from the event');
      },
    }),
    getControl: ({ page }) => getButton(page, 'Remove'),
    expectServer: async ({ event }) =>
      expect(await event.host.api.get(event.path)).toMatchObject({ confirmedCount: 3 }),
    expectScreen: createRoleAssertion('heading', '3 of 3 here'),
  },
  {
    name: 'Undo of an admission',
    request: 'PUT /events/{id}/attendees/{userId}',
    async arrange({ server, openApp }) {
      const { event } = await createOpenEvent(server, ['Ana']);
      await server.setClock(event.startsAt);
      await setAttendance(event, await server.createAttendees(event, ['Sofia']), 'checkedIn');
      return { event, page: await openApp(event.host, `${event.path}/check-in`) };
    },
    getControl: ({ page }) => getButton(page, 'Undo admitting Sofia'),
    expectServer: createAttendeeAssertion('Sofia', 'waitlisted'),
    expectScreen: createRoleAssertion('button', 'Admit Sofia'),
  },
  {
    name: 'Finish now',
    request: 'POST /events/{id}/rounds/finish',
    arrange: createArrangement('rounds', {
      hasRound: true,
      prepare: ({ page }) => pressButton(page, /^Finish early/),
    }),
    getControl: ({ page }) => getButton(page, 'Finish now'),
    expectServer: createRoundAssertion({ roundNumber: 1, isFinished: true }),
    expectScreen: createRoleAssertion('button', 'Summary'),
  },
];

export const WRITE_CONTROLS = [
  ...QUEUED_CONTROLS.map((row) => ({ ...row, expectUnconfirmed: expectOneQueuedAction })),
  {
    name: 'Save of the round settings',
    request: 'PATCH /events/{id}',
    arrange: createArrangement('rounds', {
      hasRound: true,
      async prepare({ page }) {
        await pressButton(page, 'Change the rounds');
        await pressButton(page, 'Increase rounds');
      },
    }),
    getControl: ({ page }) => getButton(page, 'Save'),
    expectServer: createRoundAssertion({ roundNumber: 1, roundCount: 11, isPaused: false }),
    expectScreen: createRoleAssertion('heading', 'Round 1 of 11'),
  },
];
