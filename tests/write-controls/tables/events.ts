import { HOUR_MS } from '../../../server/src/shared/durations';
import { getButton, pressButton } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';

const OTHER_NAMES = ['Ana', 'Ben', 'Cho', 'Dev'];

/** The user RSVPs after otherNames if hasRsvp is true. prepare runs on the open page. */
function createRsvpRow({
  label,
  name = label,
  otherNames = [],
  hasRsvp = false,
  hasLateCancellation = false,
  path,
  prepare,
  expectedState,
  expectedText,
}) {
  return {
    name,
    request: `${expectedState === 'cancelled' ? 'DELETE' : 'POST'} /events/{id}/rsvp`,
    async arrange({ server, openApp }) {
      const event = await server.createEvent(hasLateCancellation ? { startsInMs: HOUR_MS } : {});
      const [firstAttendee] = await server.createAttendees(event, otherNames);
      const user = await server.createUser();
      if (hasRsvp) await user.api.post(`${event.path}/rsvp`);
      if (hasLateCancellation) await firstAttendee.api.delete(`${event.path}/rsvp`);
      const page = await openApp(user, path ?? event.path);
      await prepare?.(page, event);
      return { page, event, user };
    },
    getControl: ({ page }) => getButton(page, label),
    async expectServer({ event, user }) {
      expect((await user.api.get(event.path)).rsvp.state).toBe(expectedState);
    },
    expectScreen: ({ page }) => expect(page.getByText(expectedText)).toBeVisible(),
  };
}

export const WRITE_CONTROLS = [
  { label: 'RSVP', expectedState: 'confirmed', expectedText: 'You’re going' },
  {
    name: 'RSVP on the featured card',
    label: 'RSVP',
    path: '/events',
    expectedState: 'confirmed',
    expectedText: 'You’re going',
  },
  {
    label: 'Yes, RSVP',
    async prepare(page, event) {
      await getButton(page, 'RSVP').waitFor();
      await page.waitForLoadState('networkidle');
      await event.host.api.patch(event.path, { venueName: 'The Attic' });
      await pressButton(page, 'RSVP');
      await getButton(page, 'Yes, RSVP').waitFor();
    },
    expectedState: 'confirmed',
    expectedText: 'You’re going',
  },
  {
    label: 'Join waitlist',
    otherNames: OTHER_NAMES,
    expectedState: 'waitlisted',
    expectedText: 'You’re #1 on the waitlist',
  },
  {
    label: 'Take the seat',
    otherNames: OTHER_NAMES,
    hasRsvp: true,
    hasLateCancellation: true,
    expectedState: 'confirmed',
    expectedText: 'You’re going',
  },
  {
    label: 'Give up my seat',
    hasRsvp: true,
    prepare: (page) => pressButton(page, 'Cancel RSVP'),
    expectedState: 'cancelled',
    expectedText: 'No RSVP yet',
  },
  {
    label: 'Give up my place',
    otherNames: OTHER_NAMES,
    hasRsvp: true,
    prepare: (page) => pressButton(page, 'Leave waitlist'),
    expectedState: 'cancelled',
    expectedText: 'This event is full',
  },
].map(createRsvpRow);
