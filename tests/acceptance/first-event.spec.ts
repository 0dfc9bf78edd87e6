import { readFile } from 'node:fs/promises';

import { getNewYorkDate } from '../../server/dev/seed/new-york-time';
import { getButton, pickDateTime, pressButton, pressMap } from '../support/browser/controls';
import { runStatement } from '../support/browser/database';
import { expect, test } from '../support/browser/fixtures';
import { getMessageList, submitMessage } from '../support/browser/messages';
import { completeHolderOnboarding, completeOnboarding } from '../support/browser/onboarding';
import { createRoomPhotoFile, pickRoomPhotos } from '../support/browser/rooms';
import { signInWithEmail } from '../support/browser/sign-in';
import { followLink, submitRsvpCode, submitRsvpForm } from '../support/browser/web-rsvp';

const HOST_EMAIL = 'dana@example.com';
const SEEKER_EMAIL = 'maya@example.com';
const HOLDER_EMAIL = 'priya@example.com';

function openTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

test('an empty city goes from its first event to two finished searches', async ({
  server,
  openApp,
}) => {
  test.slow();

  await test.step('an organizer signs up and is granted the host role', async () => {
    const page = await openApp();
    await signInWithEmail(page, server, HOST_EMAIL);
    await completeOnboarding(page, 'Dana');
    await pressButton(page, 'Join an event');
    await pressButton(page, 'Host an event');
    await expect(getButton(page, 'Contact us')).toBeVisible();
    await page.close();
    runStatement(server, 'UPDATE users SET is_host = 1 WHERE email = ? RETURNING id', HOST_EMAIL);
  });

  const hostPage = await openApp(undefined, '/events');

  const invitationUrl = await test.step('the host publishes and shares an event', async () => {
    await signInWithEmail(hostPage, server, HOST_EMAIL);
    await pressButton(hostPage, 'New event');
    await hostPage.getByLabel('Title').fill('Roommate Night');
    await pressButton(hostPage, 'Drop pin');
    await pressMap(hostPage, 'Map for picking the venue', { x: 120, y: 160 });
    await pressButton(hostPage, 'Use this spot');
    await hostPage.getByLabel('Venue name').fill('The Parlor Room');
    await hostPage.getByLabel('Address').fill('412 Tompkins Ave');
    await pickDateTime(hostPage, 'Starts', `${getNewYorkDate(Date.now(), 3)}T19:00`);
    await pressButton(hostPage, 'Publish');
    await pressButton(hostPage, 'Publish now');
    const download = hostPage.waitForEvent('download');
    await pressButton(hostPage, 'Share invitation');
    const sharedText = await readFile(await (await download).path(), 'utf8');
    return new URL(sharedText.match(/http\S+/)[0]);
  });

  const seekerPage = await openApp(undefined, invitationUrl.href);

  await test.step('a seeker RSVPs on the web and finishes a profile in the app', async () => {
    await followLink(seekerPage, 'Save my seat');
    await submitRsvpForm(seekerPage, SEEKER_EMAIL);
    await submitRsvpCode(seekerPage, server, SEEKER_EMAIL);
    await followLink(seekerPage, 'Finish my profile');
    await expect(seekerPage.getByRole('link', { name: 'Open in the app' })).toBeVisible();
    await seekerPage.goto(invitationUrl.pathname);
    await signInWithEmail(seekerPage, server, SEEKER_EMAIL);
    await completeOnboarding(seekerPage, 'Maya');
    await expect(getButton(seekerPage, 'Cancel RSVP')).toBeVisible();
  });

  const holderPage = await openApp(undefined, invitationUrl.pathname);

  await test.step('a holder opens the link in the app, RSVPs and lists a room', async () => {
    await signInWithEmail(holderPage, server, HOLDER_EMAIL);
    await completeHolderOnboarding(holderPage, 'Priya');
    await pressButton(holderPage, 'RSVP');
    await expect(getButton(holderPage, 'Cancel RSVP')).toBeVisible();
    await pressButton(holderPage, 'Back');
    await pressButton(holderPage, 'Add photos');
    await holderPage.getByRole('textbox', { name: 'Description' }).fill('Sunny back room.');
    await pickRoomPhotos(holderPage, [await createRoomPhotoFile(0)]);
    await expect(getButton(holderPage, 'Cover photo')).toBeVisible();
    await pressButton(holderPage, 'Save room');
    await expect(holderPage.getByText('Room saved.')).toBeVisible();
  });

  await test.step('the host runs a round, and the two guests pick each other', async () => {
    const [[startsAt]] = runStatement(server, 'SELECT starts_at FROM events');
    await server.setClock(startsAt);
    for (const page of [hostPage, seekerPage, holderPage]) {
      await page.goto('/');
      await pressButton(page, /Live now/);
    }
    await pressButton(hostPage, 'Check people in');
    for (const firstName of ['Maya', 'Priya'])
      await hostPage.getByRole('switch', { name: `${firstName}, Not here yet` }).click();
    await pressButton(hostPage, /^Start round 1/);
    await seekerPage.getByRole('switch', { name: 'Talk again with Priya' }).click();
    await holderPage.getByRole('switch', { name: 'Talk again with Maya' }).click();
    await pressButton(hostPage, 'Finish');
    await pressButton(hostPage, 'Finish now');
  });

  await test.step('the guests exchange messages and confirm a viewing', async () => {
    await pressButton(seekerPage, 'Message Priya');
    await submitMessage(seekerPage, 'Could I see the room?');
    await pressButton(holderPage, 'Message Maya');
    await expect(getMessageList(holderPage)).toContainText('Could I see the room?');
    await pressButton(holderPage, 'Suggest a viewing');
    await holderPage.getByRole('textbox', { name: 'Address' }).fill('218 Sterling Pl');
    await pressButton(holderPage, 'Send suggestion');
    await pressButton(seekerPage, 'Accept');
    await expect(holderPage.getByText('Viewing confirmed')).toBeVisible();
  });

  await test.step('both guests finish their search', async () => {
    for (const page of [seekerPage, holderPage]) {
      await pressButton(page, 'Back');
      await pressButton(page, /^(Back|Close)$/);
      await openTab(page, 'Me');
      await pressButton(page, 'I found someone');
      await pressButton(page, 'Finish my search');
      await expect(getButton(page, 'Start looking again')).toBeVisible();
    }
    await openTab(seekerPage, /^Connections/);
    await expect(getButton(seekerPage, /^Priya Room taken/)).toBeVisible();
  });
});
