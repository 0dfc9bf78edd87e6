import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import {
  createEvent,
  createOwnProfile,
  createProfile,
  SAMPLE_SESSION,
} from '@/tests/in-memory-api/sample-records';
import { advanceTime, readStoredText, renderApp } from '@/tests/support/render-app';

const WRITE_NOTICE = /^Your last change may not have been saved/;
const UPLOAD_NOTICE = /^A photo of your room may not have been added/;

async function restartApp({ api, unmount }, path = '/me') {
  await advanceTime(0);
  unmount();
  api.isReachable = true;
  const app = await renderApp({ path, api });
  await advanceTime(100);
  return app;
}

function openWithMutualFollow(path) {
  const profiles = [createProfile({ isFollowing: true, isFollower: true, isMutual: true })];
  return renderApp({ path, api: createInMemoryApi({ profiles }) });
}

afterEach(() => onlineManager.setOnline(true));

test.each([
  ['viewing suggestion', [/^Suggest a/], 'Address', 'Send suggestion'],
  ['report', ['More options', /^Report/], 'What happened?', 'Send report'],
])('keeps a %s across a restart until it is sent', async (_name, buttons, label, submitLabel) => {
  const path = '/conversations/user-priya';
  const firstApp = await openWithMutualFollow(path);
  for (const name of buttons) await firstApp.pressButton(name);
  await firstApp.enterText(label, '218 Sterling Pl');

  const app = await restartApp(firstApp, path);
  for (const name of buttons) await app.pressButton(name);
  expect(screen.getByLabelText(label)).toHaveDisplayValue('218 Sterling Pl');

  app.api.setHandler('post', '/conversations/{userId}/viewings', ({ body }) => ({
    id: 'viewing-1',
    state: 'suggested',
    suggesterId: SAMPLE_SESSION.userId,
    videoUrl: null,
    isMeetUp: false,
    ...body,
  }));
  await app.pressButton(submitLabel);
  expect(await readStoredText()).not.toContain('218 Sterling Pl');
});

test('reports once that a restart abandoned an unconfirmed write', async () => {
  const api = createInMemoryApi({ events: [createEvent()] });
  const firstApp = await renderApp({ path: '/events/event-1', api });
  api.setHandler('post', '/events/{id}/rsvp', () => Promise.reject(new Error('reset')));
  await firstApp.pressButton('RSVP');
  await screen.findByText('Not confirmed yet');

  const secondApp = await restartApp(firstApp);
  expect(screen.getByText(WRITE_NOTICE)).toBeVisible();

  await restartApp(secondApp);
  expect(screen.queryByText(WRITE_NOTICE)).toBeNull();
});

test.each([
  ['an unfinished', () => new Promise(() => {}), 1],
  ['a finished', () => ({ photoUrl: '/room-photos/1', roomPhotoUrls: ['/room-photos/1'] }), 0],
])('the notice after a restart matches %s upload', async (_name, addPhoto, expectedCount) => {
  const ownProfile = createOwnProfile({
    role: 'holder',
    roomRent: 1000,
    roomAvailable: '2099-02-01',
  });
  const api = createInMemoryApi({ ownProfile });
  api.setHandler('post', '/me/room-photos', addPhoto);
  const photos = [{ uri: 'file:///1.jpg', formData: new FormData(), deleteFile: jest.fn() }];
  const pickRoomPhotos = async () => ({ photos, hasUnreadablePhoto: false });
  const app = await renderApp({ path: '/settings/room', api, adapters: { pickRoomPhotos } });
  await app.pressButton('Add a photo');

  await restartApp(app);

  expect(screen.queryAllByText(UPLOAD_NOTICE)).toHaveLength(expectedCount);
});
