import { act, screen } from '@testing-library/react-native';

import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createEvent, createNotification } from '@/tests/in-memory-api/sample-records';
import { renderApp } from '@/tests/support/render-app';

test('lists a notification of an unknown type with generic text', async () => {
  const notifications = [createNotification({ type: 'futureType' }), createNotification()];
  const api = Object.assign(createInMemoryApi({ notifications }), { isNewerServer: true });

  await renderApp({ path: '/notifications', api });

  expect(await screen.findByText(/Update Housewarm to see it/)).toBeVisible();
  expect(screen.getByText(/^New near you/)).toBeVisible();
});

test('handles the stream message that follows one of an unknown type', async () => {
  const api = createInMemoryApi({ events: [createEvent()] });
  const { adapters } = await renderApp({ path: '/events/event-1', api });
  await screen.findByText('Bed-Stuy Roommate Night');
  api.state.events[0].title = 'Spare Room Social';

  await act(async () => {
    adapters.stream.emitMessage({ type: 'futureType' });
    adapters.stream.emitMessage({ type: 'eventUpdated', eventId: 'event-1' });
  });

  expect(await screen.findByText('Spare Room Social')).toBeVisible();
});
