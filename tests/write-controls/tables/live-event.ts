import { MINUTE_MS } from '../../../server/src/shared/durations';
import { getButton, pressButton } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';
import { createOpenEvent, setAttendance, startRound } from '../../support/browser/live-events';

function getPickSwitch({ page }) {
  return page.getByRole('switch', { name: 'Talk again with Priya' });
}

async function arrangeDoor({ server, openApp }) {
  const { event } = await createOpenEvent(server, []);
  await server.advanceClock(15 * MINUTE_MS);
  const user = await server.createUser();
  return { page: await openApp(user, `${event.path}/live`), event, user };
}

async function expectRsvpState({ event, user }, expectedState) {
  expect((await user.api.get(event.path)).rsvp.state).toBe(expectedState);
}

function createPickRow(name, isPicked) {
  const expectSwitch = (scenario) =>
    expect(getPickSwitch(scenario)).toBeChecked({ checked: isPicked });
  return {
    name,
    request: `${isPicked ? 'PUT' : 'DELETE'} /events/{id}/picks/{userId}`,
    async arrange({ server, openApp }) {
      const { event, attendees } = await createOpenEvent(server, ['Maya', 'Priya']);
      const [user, partner] = attendees;
      await setAttendance(event, attendees, 'checkedIn');
      await startRound(event, 1);
      if (!isPicked) await user.api.put(`${event.path}/picks/${partner.userId}`, {});
      const page = await openApp(user, `${event.path}/live`);
      await expect(getPickSwitch({ page })).toBeChecked({ checked: !isPicked });
      return { page, event, user, partner };
    },
    getControl: getPickSwitch,
    async expectServer({ event, user, partner }) {
      const { pendingUserIds } = await user.api.get(`${event.path}/picks`);
      expect(pendingUserIds).toEqual(isPicked ? [partner.userId] : []);
    },
    expectUnconfirmed: expectSwitch,
    expectScreen: expectSwitch,
  };
}

export const WRITE_CONTROLS = [
  createPickRow('Talk again on', true),
  createPickRow('Talk again off', false),
  {
    name: 'Ask to join',
    request: 'POST /events/{id}/rsvp',
    arrange: arrangeDoor,
    getControl: ({ page }) => getButton(page, 'Ask to join'),
    expectServer: (scenario) => expectRsvpState(scenario, 'waitlisted'),
    expectScreen: ({ page }) =>
      expect(page.getByRole('heading', { name: 'At the door' })).toBeVisible(),
  },
  {
    name: 'Withdraw my request',
    request: 'DELETE /events/{id}/rsvp',
    async arrange(fixtures) {
      const scenario = await arrangeDoor(fixtures);
      for (const name of ['Ask to join', 'Withdraw']) await pressButton(scenario.page, name);
      return scenario;
    },
    getControl: ({ page }) => getButton(page, 'Withdraw my request'),
    expectServer: (scenario) => expectRsvpState(scenario, 'cancelled'),
    expectScreen: ({ page }) => expect(getButton(page, 'Ask to join')).toBeVisible(),
  },
];
