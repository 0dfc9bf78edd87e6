import { readFileSync } from 'node:fs';

import { getButton, pressButton } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';
import { pickPhoto, SAMPLE_PHOTO_PATH } from '../../support/browser/onboarding';

// Chromium omits a file on disk from the body of an intercepted request.
const SAMPLE_PHOTO = {
  name: 'photo.png',
  mimeType: 'image/png',
  buffer: readFileSync(SAMPLE_PHOTO_PATH),
};

async function openEditor({ server, openApp }, buttonName) {
  const user = await server.createUser();
  const page = await openApp(user, '/me');
  await pressButton(page, buttonName);
  return { page, user };
}

async function expectProfile(user, expectedFields) {
  expect(await user.api.get('/me/profile')).toMatchObject(expectedFields);
}

export const WRITE_CONTROLS = [
  {
    name: 'Save in Edit profile',
    request: 'PATCH /me/profile',
    async arrange(fixtures) {
      const scenario = await openEditor(fixtures, 'Edit profile');
      await scenario.page.getByRole('textbox', { name: 'Birth year' }).fill('1990');
      return scenario;
    },
    getControl: ({ page }) => getButton(page, 'Save'),
    expectServer: ({ user }) => expectProfile(user, { birthYear: 1990 }),
    async expectScreen({ page }) {
      await expect(page).toHaveURL('/me');
      await expect(page.getByText('Born 1990')).toBeVisible();
    },
  },
  {
    name: 'Save in Location and radius',
    request: 'PATCH /me/profile',
    async arrange(fixtures) {
      const { page, user } = await openEditor(fixtures, /^Location and radius/);
      await page.getByRole('slider', { name: 'Search radius' }).click();
      const radiusText = await page.getByText(/^\d\d km$/).textContent();
      return { page, user, radiusKm: parseInt(radiusText) };
    },
    getControl: ({ page }) => getButton(page, 'Save'),
    expectServer: ({ user, radiusKm }) => expectProfile(user, { searchArea: { radiusKm } }),
    async expectScreen({ page, radiusKm }) {
      await expect(page).toHaveURL('/me');
      await expect(getButton(page, /^Location and radius/)).toContainText(`${radiusKm} km`);
    },
  },
  {
    name: 'Add a photo',
    request: 'PUT /me/photo',
    async arrange(fixtures) {
      const scenario = await openEditor(fixtures, 'Edit profile');
      scenario.page.on('filechooser', (fileChooser) => fileChooser.setFiles(SAMPLE_PHOTO));
      return scenario;
    },
    getControl: ({ page }) => getButton(page, 'Add a photo'),
    expectServer: ({ user }) => expectProfile(user, { photoUrl: expect.any(String) }),
    expectScreen: ({ page }) => expect(getButton(page, 'Remove photo')).toBeVisible(),
  },
  {
    name: 'Remove photo',
    request: 'DELETE /me/photo',
    async arrange(fixtures) {
      const scenario = await openEditor(fixtures, 'Edit profile');
      await pickPhoto(scenario.page, SAMPLE_PHOTO);
      await getButton(scenario.page, 'Remove photo').waitFor();
      return scenario;
    },
    getControl: ({ page }) => getButton(page, 'Remove photo'),
    expectServer: ({ user }) => expectProfile(user, { photoUrl: null }),
    expectScreen: ({ page }) => expect(getButton(page, 'Add a photo')).toBeEnabled(),
  },
];
