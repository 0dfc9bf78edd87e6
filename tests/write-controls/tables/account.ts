import { getButton, pressButton } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';

function expectWelcome({ page }) {
  return expect(getButton(page, 'Sign in with email')).toBeVisible();
}

export const WRITE_CONTROLS = [
  {
    name: 'Delete my account',
    request: 'DELETE /me',
    async arrange({ server, openApp }) {
      const user = await server.createUser();
      const viewer = await server.createUser();
      const page = await openApp(user, '/me');
      await pressButton(page, /^Delete account/);
      await page.getByLabel('Type DELETE to confirm').fill('DELETE');
      return { page, user, viewer };
    },
    getControl: ({ page }) => getButton(page, 'Delete my account'),
    expectServer: ({ user, viewer }) =>
      expect(viewer.api.get(`/profiles/${user.userId}`)).rejects.toThrow('returned 404'),
    // An open stream reports the end of the session before the request is resent.
    expectUnconfirmed: ({ page }) =>
      expect(page.getByText(/^Not confirmed yet|^We couldn’t confirm the deletion/)).toBeVisible(),
    async expectScreen({ page }) {
      await expectWelcome({ page });
      await expect(page.getByText('Your account has been deleted.')).toBeVisible();
    },
    async expectReconnected({ page }) {
      await expectWelcome({ page });
      await expect(page.getByText('We couldn’t confirm the deletion')).toBeVisible();
    },
  },
  {
    name: 'Yes, sign out',
    request: 'DELETE /auth/session',
    async arrange({ server, openApp }) {
      const user = await server.createUser();
      const page = await openApp(user, '/me');
      await pressButton(page, 'Sign out');
      return { page, user };
    },
    getControl: ({ page }) => getButton(page, 'Yes, sign out'),
    expectServer: ({ user }) => expect(user.api.get('/me')).rejects.toThrow('returned 401'),
    expectUnconfirmed: expectWelcome,
    async expectScreen({ page }) {
      await expectWelcome({ page });
      await expect(page.getByText('You’ve been signed out')).toHaveCount(0);
    },
  },
];
