import { screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { applyRsvp } from '@/tests/in-memory-api/rsvp-changes';
import { createEvent } from '@/tests/in-memory-api/sample-records';
import { renderApp } from '@/tests/support/render-app';

const UNCONFIRMED_TITLE = 'Not confirmed yet';

async function cancelRsvpWithoutResponse() {
  const event = createEvent();
  applyRsvp(event);
  const api = createInMemoryApi({ events: [event] });
  const app = await renderApp({ path: `/events/${event.id}`, api });
  await app.pressButton('Cancel RSVP');
  api.isReachable = false;
  await app.pressButton('Give up my seat');
  await screen.findAllByText(UNCONFIRMED_TITLE);
  return app;
}

test('a dialog offers Close instead of its cancel label while the outcome is unknown', async () => {
  await cancelRsvpWithoutResponse();

  expect(screen.queryByRole('button', { name: 'Keep my seat' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Close' })).toBeEnabled();
});

test('the notice stays on other screens', async () => {
  const app = await cancelRsvpWithoutResponse();

  await app.pressButton('Close');
  await app.openLink('/me');

  expect(screen.getByText(UNCONFIRMED_TITLE)).toBeVisible();
});

test('a toast reports a refusal that arrives after the dialog has closed', async () => {
  const app = await cancelRsvpWithoutResponse();
  await app.pressButton('Close');
  const refusal = new ApiError(409, { code: 'EVENT_STARTED', message: 'It has started.' });
  app.api.setHandler('delete', '/events/{id}/rsvp', () => Promise.reject(refusal));

  await app.setConnected(true);

  const toast = await screen.findByText('Your last change didn’t go through. It has started.');
  expect(toast).toBeOnTheScreen();
  expect(screen.queryByText(UNCONFIRMED_TITLE)).toBeNull();
});
