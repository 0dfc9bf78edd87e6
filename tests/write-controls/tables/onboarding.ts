import { getButton, pressButton } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';
import { fillBasics, fillHousing, openHousingStep } from '../../support/browser/onboarding';

async function openOnboarding({ server, openApp }) {
  const user = await server.createUser({ hasProfile: false });
  return { page: await openApp(user), user };
}

export const WRITE_CONTROLS = [
  {
    name: 'Continue',
    async arrange(fixtures) {
      const scenario = await openOnboarding(fixtures);
      await fillBasics(scenario.page);
      return scenario;
    },
    getControl: ({ page }) => getButton(page, 'Continue'),
    expectServer: async ({ user }) => expect((await user.api.get('/me')).hasProfile).toBe(false),
    async expectScreen({ page }) {
      await expect(page.getByText('Step 2 of 4')).toBeVisible();
      await expect(page.getByText('Choose your sleep schedule.')).toHaveCount(0);
    },
  },
  {
    name: 'Save and see my matches',
    request: 'PUT /me/profile',
    async arrange(fixtures) {
      const { page, user } = await openOnboarding(fixtures);
      await openHousingStep(page);
      await fillHousing(page, '900', '1500');
      await pressButton(page, 'Continue');
      await pressButton(page, 'Use my location');
      await page.getByRole('heading', { name: /^Near / }).waitFor();
      return { page, user };
    },
    getControl: ({ page }) => getButton(page, 'Save and see my matches'),
    expectServer: async ({ user }) =>
      expect((await user.api.get('/me/profile')).budgetMax).toBe(1500),
    expectScreen: ({ page }) =>
      expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible(),
  },
];
