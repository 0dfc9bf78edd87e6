import { getButton, pressButton } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';
import {
  createRoomPhotoFile,
  fetchRoomPhotoUrls,
  uploadRoomPhoto,
} from '../../support/browser/rooms';
import { suspendFirstRequest } from '../write-controls';

async function openRoom({ server, openApp }, photoCount = 0) {
  const user = await server.createUser({ role: 'holder' });
  const photoUrls = [];
  for (let index = 0; index < photoCount; index++)
    photoUrls.push(await uploadRoomPhoto(server, user, index));
  const page = await openApp(user, '/me');
  await pressButton(page, /^Your room,/);
  return { page, user, photoUrls };
}

async function openSecondPhoto(fixtures) {
  const scenario = await openRoom(fixtures, 2);
  await pressButton(scenario.page, 'Photo 2');
  return scenario;
}

const ADD_PHOTO_ROW = {
  name: 'Add a photo',
  request: 'POST /me/room-photos',
  async arrange(fixtures) {
    const [scenario, file] = await Promise.all([openRoom(fixtures), createRoomPhotoFile(0)]);
    scenario.page.on('filechooser', (fileChooser) => fileChooser.setFiles(file));
    return scenario;
  },
  getControl: ({ page }) => getButton(page, 'Add a photo'),
  expectServer: async ({ user }) => expect(await fetchRoomPhotoUrls(user)).toHaveLength(1),
  expectScreen: ({ page }) => expect(getButton(page, 'Cover photo')).toBeVisible(),
};

export const WRITE_CONTROLS = [
  {
    name: 'Save room',
    request: 'PATCH /me/profile',
    async arrange(fixtures) {
      const scenario = await openRoom(fixtures);
      await scenario.page.getByRole('textbox', { name: 'Deposit' }).fill('900');
      return scenario;
    },
    getControl: ({ page }) => getButton(page, 'Save room'),
    expectServer: async ({ user }) =>
      expect((await user.api.get('/me/profile')).roomDeposit).toBe(900),
    expectScreen: ({ page }) => expect(page).toHaveURL('/me'),
  },
  ADD_PHOTO_ROW,
  {
    ...ADD_PHOTO_ROW,
    name: 'Retry failed photo',
    async arrange(fixtures) {
      const scenario = await ADD_PHOTO_ROW.arrange(fixtures);
      const { page } = scenario;
      const suspension = await suspendFirstRequest(page, fixtures.server, ADD_PHOTO_ROW.request);
      await pressButton(page, 'Add a photo');
      await (await suspension.routePromise).fulfill({ status: 429, json: {} });
      return scenario;
    },
    getControl: ({ page }) => getButton(page, 'Retry failed photo'),
  },
  {
    name: 'Delete room and save',
    request: 'PATCH /me/profile',
    async arrange({ server, openApp }) {
      const user = await server.createUser({ role: 'holder' });
      const page = await openApp(user, '/me');
      await pressButton(page, 'Edit profile');
      await page.getByRole('radio', { name: 'I need a room' }).click();
      await pressButton(page, 'Save');
      return { page, user };
    },
    getControl: ({ page }) => getButton(page, 'Delete room and save'),
    expectServer: async ({ user }) =>
      expect((await user.api.get('/me/profile')).role).toBe('seeker'),
    expectScreen: ({ page }) => expect(page).toHaveURL('/me'),
  },
  {
    name: 'Make cover',
    request: 'PUT /me/room-photos/{id}/cover',
    arrange: openSecondPhoto,
    getControl: ({ page }) => getButton(page, 'Make cover'),
    expectServer: async ({ user, photoUrls }) =>
      expect(await fetchRoomPhotoUrls(user)).toEqual([photoUrls[1], photoUrls[0]]),
    expectScreen: ({ page }) => expect(getButton(page, 'Remove')).toBeHidden(),
  },
  {
    name: 'Remove',
    request: 'DELETE /me/room-photos/{id}',
    arrange: openSecondPhoto,
    getControl: ({ page }) => getButton(page, 'Remove'),
    expectServer: async ({ user, photoUrls }) =>
      expect(await fetchRoomPhotoUrls(user)).toEqual([photoUrls[0]]),
    expectScreen: ({ page }) => expect(page.getByText('1 of 6')).toBeVisible(),
  },
];
