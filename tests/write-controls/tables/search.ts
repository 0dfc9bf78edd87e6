import { getButton, pressButton } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';

async function expectProfile(user, expectedFields) {
  expect(await user.api.get('/me/profile')).toMatchObject(expectedFields);
}

function createStatusRow({ name, initialStatus, searchStatus, expectedTitle }) {
  return {
    name,
    request: 'PUT /me/search-status',
    async arrange({ server, openApp }) {
      const user = await server.createUser();
      await user.api.put('/me/search-status', { searchStatus: initialStatus });
      return { page: await openApp(user, '/me'), user };
    },
    getControl: ({ page }) => getButton(page, name),
    expectServer: ({ user }) => expectProfile(user, { searchStatus }),
    async expectScreen({ page }) {
      await expect(page.getByRole('heading', { name: expectedTitle })).toBeVisible();
      await expect(page.getByRole('dialog')).toHaveCount(0);
    },
  };
}

export const WRITE_CONTROLS = [
  createStatusRow({
    name: 'Pause',
    initialStatus: 'active',
    searchStatus: 'paused',
    expectedTitle: 'Your profile is paused',
  }),
  createStatusRow({
    name: 'Resume',
    initialStatus: 'paused',
    searchStatus: 'active',
    expectedTitle: 'You’re looking',
  }),
  createStatusRow({
    name: 'Start looking again',
    initialStatus: 'found',
    searchStatus: 'active',
    expectedTitle: 'You’re looking',
  }),
  {
    name: 'Finish my search',
    request: 'PUT /me/search-status',
    async arrange({ server, openApp }) {
      const event = await server.createEvent();
      const [user] = await server.createAttendees(event, ['Maya']);
      const page = await openApp(user, '/me');
      await pressButton(page, 'I found someone');
      await page.getByRole('switch', { name: 'Give up my seat at 1 event' }).waitFor();
      return { page, user, event };
    },
    getControl: ({ page }) => getButton(page, 'Finish my search'),
    async expectServer({ user, event }) {
      await expectProfile(user, { searchStatus: 'found' });
      expect((await user.api.get(event.path)).rsvp.state).toBe('cancelled');
    },
    async expectScreen({ page }) {
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(getButton(page, 'Start looking again')).toBeVisible();
    },
  },
  {
    name: 'Save dealbreakers',
    request: 'PATCH /me/profile',
    async arrange({ server, openApp }) {
      const user = await server.createUser();
      const page = await openApp(user, '/me');
      await pressButton(page, /^Dealbreakers/);
      await page.getByRole('checkbox', { name: 'Women' }).click();
      return { page, user };
    },
    getControl: ({ page }) => getButton(page, 'Save dealbreakers'),
    expectServer: ({ user }) => expectProfile(user, { acceptedGenders: ['woman'] }),
    async expectScreen({ page }) {
      await expect(page).toHaveURL('/me');
      await expect(getButton(page, 'Dealbreakers, Women only')).toBeVisible();
    },
  },
];
