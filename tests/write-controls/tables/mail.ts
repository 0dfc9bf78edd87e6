import { expect } from '../../support/browser/fixtures';

function getEmailSwitch({ page }) {
  return page.getByRole('switch', { name: /^Email me/ });
}

export const WRITE_CONTROLS = [
  {
    name: 'Email me',
    request: 'PUT /me/notification-settings',
    async arrange({ server, openApp }) {
      const user = await server.createUser();
      const page = await openApp(user, '/me');
      await expect(getEmailSwitch({ page })).toBeChecked();
      return { page, user };
    },
    getControl: getEmailSwitch,
    async expectServer({ user }) {
      expect(await user.api.get('/me/notification-settings')).toMatchObject({
        isEmailEnabled: false,
      });
    },
    expectScreen: (scenario) => expect(getEmailSwitch(scenario)).not.toBeChecked(),
  },
];
