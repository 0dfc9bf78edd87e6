import { pickDateTime, pressButton, pressMap } from '../support/browser/controls';
import { expect, test } from '../support/browser/fixtures';

const NEXT_YEAR = new Date().getFullYear() + 1;

test('a host in another time zone publishes an event in the venue’s time', async ({
  server,
  openApp,
}) => {
  const host = await server.createUser({ firstName: 'Dana', isHost: true });
  const attendee = await server.createUser();
  const page = await openApp(host, '/events', { timezoneId: 'America/Los_Angeles' });

  await page.getByRole('button', { name: 'New event' }).click();
  await page.getByLabel('Title').fill('Summer Table Swap');
  await page.getByRole('button', { name: 'Drop pin' }).click();
  await pressMap(page, 'Map for picking the venue', { x: 120, y: 160 });
  await page.getByRole('button', { name: 'Use this spot' }).click();
  await page.getByLabel('Venue name').fill('The Parlor Room');
  await page.getByLabel('Address').fill('412 Tompkins Ave');
  await pickDateTime(page, 'Starts', `${NEXT_YEAR}-07-14T19:00`);
  await pressButton(page, 'Publish');
  await pressButton(page, 'Publish now');

  await expect(page.getByText('7:00 – 9:00 PM EDT')).toBeVisible();
  const [event] = (await attendee.api.get('/events')).items;
  expect(event.startsAt).toBe(`${NEXT_YEAR}-07-14T23:00:00.000Z`);
});

test('the editor scrolls to the field that the server refused', async ({ server, openApp }) => {
  const event = await server.createEvent({ isPublished: false });
  const page = await openApp(event.host, `${event.path}/edit`, {
    viewport: { width: 320, height: 568 },
  });
  await page.getByLabel('Title').fill('A Later Evening');
  await pressButton(page, 'Publish');
  await server.setClock(event.startsAt);

  await pressButton(page, 'Publish now');

  await expect(page.getByText('Choose a start time in the future.')).toBeInViewport();
  await expect(page.getByLabel('Title')).not.toBeInViewport();
  await expect(page.getByLabel('Title')).toHaveValue('A Later Evening');
});
