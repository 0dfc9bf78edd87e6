import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createEvent, SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';
import { renderApp } from '@/tests/support/render-app';

const { publicUrl } = createEvent();

async function renderAsHost({ status = 'published', path = '/events/event-1', adapters } = {}) {
  const event = createEvent({ status, hostId: SAMPLE_SESSION.userId });
  const api = createInMemoryApi({ events: [event], isHost: true });
  const app = await renderApp({ path, api, adapters });
  await screen.findByText(event.venueName);
  return app;
}

test('an invitation link opens its event, which names the host', async () => {
  const { getPathname } = await renderApp({
    path: publicUrl,
    api: createInMemoryApi({ events: [createEvent()] }),
  });

  expect(await screen.findByText('Hosted by Dana')).toBeVisible();
  expect(getPathname()).toBe('/events/event-1');
});

test('an invitation link with an unknown code shows the 404 message', async () => {
  await renderApp({ path: 'https://housewarm.example/e/unknown' });

  expect(await screen.findByText('Nothing to see here')).toBeVisible();
});

test('offers to share publicUrl after Publish, once', async () => {
  const shareText = jest.fn().mockResolvedValue(undefined);
  const { pressButton } = await renderAsHost({ status: 'draft', adapters: { shareText } });
  await pressButton('Publish');
  await pressButton('Publish now');

  await pressButton('Share invitation');

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining(publicUrl));
  await waitFor(() => expect(screen.queryByText('Now fill the room')).toBeNull());
});

test('shows the door QR code offline', async () => {
  const { pressButton, setConnected } = await renderAsHost();
  await setConnected(false);

  await pressButton('Door QR code');

  expect(await screen.findByLabelText('QR code of the invitation')).toBeOnTheScreen();
  expect(screen.getByText('housewarm.example/e/k7m2qp9xw4')).toBeOnTheScreen();
});

test('opens the poster in the browser', async () => {
  jest.mocked(openURL).mockResolvedValue(true);
  const { pressButton } = await renderAsHost();

  await pressButton('Print a poster');

  expect(openURL).toHaveBeenCalledWith('https://housewarm.example/poster/k7m2qp9xw4');
});
