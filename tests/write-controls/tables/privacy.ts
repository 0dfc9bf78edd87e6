import { getButton, pressButton } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';

async function openPrivacy({ server, openApp }) {
  const user = await server.createUser();
  const page = await openApp(user, '/settings/privacy');
  await page.getByRole('img', { name: 'Your pin' }).waitFor();
  return { page, user };
}

async function expectPrivacy(user, expectedSettings) {
  expect(await user.api.get('/me/privacy')).toMatchObject(expectedSettings);
}

function createSettingRow({ role, name, isChecked, expectedSettings }) {
  const getControl = ({ page }) => page.getByRole(role, { name });
  return {
    name,
    request: 'PUT /me/privacy',
    arrange: openPrivacy,
    getControl,
    expectServer: ({ user }) => expectPrivacy(user, expectedSettings),
    expectUnconfirmed: ({ page }) => expect(page.getByText('Saving…')).toBeVisible(),
    async expectScreen({ page }) {
      await expect(page.getByText('Saving…')).toHaveCount(0);
      await expect(getControl({ page })).toBeChecked({ checked: isChecked });
    },
  };
}

export const WRITE_CONTROLS = [
  createSettingRow({
    role: 'switch',
    name: 'Show me on the map',
    isChecked: false,
    expectedSettings: { showOnMap: false },
  }),
  createSettingRow({
    role: 'radio',
    name: 'Birth year: Hidden',
    isChecked: true,
    expectedSettings: { fieldVisibility: { birthYear: 'hidden' } },
  }),
  {
    name: 'Save in Contact for mutuals',
    request: 'PUT /me/privacy',
    async arrange(fixtures) {
      const scenario = await openPrivacy(fixtures);
      await pressButton(scenario.page, /^Contact for mutuals/);
      await scenario.page.getByLabel('How to reach you').fill('@maya');
      return scenario;
    },
    getControl: ({ page }) => getButton(page, 'Save'),
    expectServer: ({ user }) => expectPrivacy(user, { contactText: '@maya' }),
    expectUnconfirmed: ({ page }) =>
      expect(page.getByRole('dialog').getByText('Not saved yet')).toBeVisible(),
    async expectScreen({ page }) {
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(getButton(page, 'Contact for mutuals, @maya')).toBeVisible();
    },
  },
];
