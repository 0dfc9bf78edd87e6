import { screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createOwnProfile } from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp, SERVER_ERROR } from '@/tests/support/render-app';

const ROOM = { role: 'holder', roomRent: 1000, roomAvailable: '2099-02-01' };

async function openScreen(path, profile = {}) {
  const api = createInMemoryApi({ ownProfile: createOwnProfile({ ...ROOM, ...profile }) });
  const addPhoto = jest.fn(() => {
    api.state.ownProfile.roomPhotoUrls = ['/room-photos/1'];
    return { photoUrl: '/room-photos/1', roomPhotoUrls: ['/room-photos/1'] };
  });
  api.setHandler('post', '/me/room-photos', addPhoto);
  const photo = { uri: 'file:///1.jpg', formData: new FormData(), deleteFile: jest.fn() };
  const pickRoomPhotos = jest.fn(async () => ({ photos: [photo], hasUnreadablePhoto: false }));
  return { ...(await renderApp({ path, api, adapters: { pickRoomPhotos } })), addPhoto, photo };
}

function failOnce(handler, error) {
  handler.mockImplementationOnce(() => {
    throw error;
  });
}

test('saves the details of a room', async () => {
  const app = await openScreen('/settings/room');
  await app.enterText('Bills', '$80');
  await app.enterText('Deposit', ' ');
  await app.pressButton('Increase minimum stay');
  await app.selectOption('No');
  await app.pressButton('Area, Choose');
  await app.selectOption('Crown Heights');

  await app.pressButton('Save room');

  expect(await screen.findByText('Room saved.')).toBeOnTheScreen();
  expect(app.api.state.ownProfile).toMatchObject({
    roomBills: 80,
    roomDeposit: null,
    roomMinStayMonths: 1,
    roomHousemateCount: null,
    isRoomFurnished: false,
    roomAreaLabel: 'Crown Heights',
  });
});

test('keeps a failed photo for a retry after the screen has closed', async () => {
  const app = await openScreen('/me');
  failOnce(app.addPhoto, SERVER_ERROR);
  await app.pressButton(/^Your room,/);
  await app.pressButton('Add a photo');
  await app.pressButton('Back');
  await app.pressButton(/^Your room,/);

  await app.pressButton('Retry failed photo');

  expect(await screen.findByRole('button', { name: 'Cover photo' })).toBeOnTheScreen();
  expect(app.photo.deleteFile).toHaveBeenCalledTimes(1);
});

test('explains an oversized photo, offers no retry and keeps the typed text', async () => {
  const app = await openScreen('/settings/room');
  const message = 'Choose a photo of 10 MB or less.';
  failOnce(app.addPhoto, new ApiError(413, { code: 'PHOTO_TOO_LARGE', message }));
  await app.enterText('Description', 'Sunny.');

  await app.pressButton('Add a photo');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText('Retry')).toBeNull();
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Sunny.');
});

test('limits the picker to the number of photos that the room can still take', async () => {
  const app = await openScreen('/settings/room', {
    roomPhotoUrls: ['/room-photos/a', '/room-photos/b'],
  });

  await app.pressButton('Add a photo');
  await advanceTime(0);

  expect(app.adapters.pickRoomPhotos).toHaveBeenCalledWith(4);
});

test.each([
  ['follows the rent', { budgetMin: 1000, budgetMax: 1000 }, '1,350'],
  ['stays once the user has changed it', { budgetMin: 900, budgetMax: 1000 }, '1,000'],
])('a holder’s budget %s', async (_description, budget, expectedText) => {
  const app = await openScreen('/settings/profile?section=housing', budget);

  await app.enterText('Monthly rent', '1350');

  expect(screen.getByLabelText('Maximum')).toHaveDisplayValue(expectedText);
});

test('offers to move a window that misses the room’s date', async () => {
  const app = await openScreen('/settings/room', { roomAvailable: '2099-06-01' });

  await app.pressButton('Move it');
  await app.pressButton('Save room');

  await screen.findByText('Room saved.');
  expect(app.api.state.ownProfile).toMatchObject({
    moveInFrom: '2099-06-01',
    moveInTo: '2099-07-01',
  });
});

test('asks before a holder becomes a seeker', async () => {
  const app = await openScreen('/settings/profile');
  await app.selectOption('I need a room');

  await app.pressButton('Save');
  expect(app.api.state.ownProfile.role).toBe('holder');
  await app.pressButton('Delete room and save');

  await screen.findByText('Profile saved.');
  expect(app.api.state.ownProfile.role).toBe('seeker');
});

test('saves another of the nearby neighborhood names', async () => {
  const app = await openScreen('/settings/location');

  await app.selectOption('Crown Heights');
  await app.pressButton('Save');

  await screen.findByText('Location and radius saved.');
  expect(app.api.state.ownProfile.searchArea.neighborhoodLabel).toBe('Crown Heights');
});
