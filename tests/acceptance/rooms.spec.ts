import { pressButton } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';
import { completeHolderOnboarding } from '../support/browser/onboarding';
import {
  createRoomPhotoFile,
  fetchRoomPhotoUrls,
  pickRoomPhotos,
  UNREADABLE_PHOTO,
  uploadRoomPhoto,
} from '../support/browser/rooms';

const DESCRIPTION = 'Sunny back room, five minutes to the train.';

test('a holder lists a room, a seeker with dealbreakers views it, and it is taken', async ({
  server,
  openApp,
  consoleErrors,
}) => {
  consoleErrors.allowPattern(/status of 422/);
  const holder = await server.createUser({ hasProfile: false });
  const holderPage = await openApp(holder);
  await completeHolderOnboarding(holderPage);

  await pressButton(holderPage, 'Add photos');
  await holderPage.getByRole('textbox', { name: 'Description' }).fill(DESCRIPTION);
  await holderPage.getByRole('textbox', { name: 'Bills' }).fill('0');
  await pickRoomPhotos(holderPage, [
    await createRoomPhotoFile(3),
    UNREADABLE_PHOTO,
    await createRoomPhotoFile(0),
  ]);
  await expect(holderPage.getByText('We couldn’t read that photo.')).toBeVisible();
  await pressButton(holderPage, 'Discard');
  await pressButton(holderPage, 'Photo 2');
  await pressButton(holderPage, 'Make cover');
  await pressButton(holderPage, 'Save room');
  await expect(holderPage.getByText('Room saved.')).toBeVisible();
  const [coverUrl] = await fetchRoomPhotoUrls(holder);

  await server.createUser({ firstName: 'Jonas', role: 'holder', smoking: 'outside' });
  const seekerPage = await openApp(await server.createUser(), '/me');
  const requestedUrls = new Set();
  seekerPage.on('request', (request) => {
    if (request.url().includes('/room-photos/')) requestedUrls.add(request.url());
  });
  await pressButton(seekerPage, /^Dealbreakers/);
  await seekerPage.getByRole('switch', { name: 'No smokers, even outside' }).click();
  await pressButton(seekerPage, 'Save dealbreakers');
  await seekerPage.getByRole('tab', { name: 'Discover' }).click();
  const roomCard = seekerPage.getByRole('button', { name: /Zoë/ });
  await expect(roomCard.locator('img')).toBeVisible();
  await expect(seekerPage.getByText('Jonas')).toBeHidden();
  expect([...requestedUrls]).toEqual([`${server.url}${coverUrl}?size=small`]);

  await roomCard.click();
  await expect(seekerPage.getByText(DESCRIPTION)).toBeVisible();
  await expect(seekerPage.getByText('Included')).toBeVisible();
  await pressButton(seekerPage, 'Room photo 1 of 2');
  await pressButton(seekerPage, 'Next photo');
  await expect(seekerPage.getByText('2 of 2')).toBeVisible();
  await pressButton(seekerPage, 'Close');
  await pressButton(seekerPage, 'Follow Zoë');

  await holderPage.getByRole('tab', { name: 'Me', exact: true }).click();
  await pressButton(holderPage, 'I found someone');
  await pressButton(holderPage, 'Finish my search');
  await expect(seekerPage.getByText('Room taken').filter({ visible: true })).toBeVisible();
});

test('scrolling through 200 room cards keeps at most 30 mounted', async ({ server, openApp }) => {
  const viewer = await server.createUser();
  await uploadRoomPhoto(server, await server.createUser({ role: 'holder' }), 0);
  const profilePage = await viewer.api.get('/profiles');
  const items = Array.from({ length: 200 }, (_value, index) => ({
    ...profilePage.items[0],
    userId: `user-${index}`,
    firstName: `Holder ${index + 1}`,
  }));
  const page = await openApp(viewer, null);
  await page.route(
    (url) => url.origin === server.url && url.pathname === '/profiles',
    (route) => route.fulfill({ json: { ...profilePage, items } }),
  );
  await page.goto('/');
  const names = page.getByText(/^Holder \d+$/);
  const mountedCounts = [];

  await expect(async () => {
    await names.last().evaluate((element) => element.scrollIntoView());
    mountedCounts.push(await names.count());
    expect(await names.last().textContent()).toBe('Holder 200');
  }).toPass({ intervals: [50] });

  expect(Math.max(...mountedCounts)).toBeLessThanOrEqual(30);
});
