import { screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';
import { renderApp } from '@/tests/support/render-app';

const PATH = '/settings/delete-account';

async function submitConfirmation(text, deleteAccount = () => {}) {
  const app = await renderApp({ path: PATH });
  app.api.setHandler('delete', '/me', deleteAccount);
  await app.user.paste(await screen.findByLabelText('Type DELETE to confirm'), text);
  await app.pressButton('Delete my account');
  return app;
}

test('deletes the account and ends the session for "delete "', async () => {
  const { api, adapters } = await submitConfirmation('delete ');

  expect(await screen.findByRole('button', { name: 'Sign in with email' })).toBeVisible();
  expect(screen.getByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(api.listRequests('delete', '/me')).toHaveLength(1);
  expect(await adapters.tokenStore.readSession()).toBeNull();
});

test('sends no request for another word', async () => {
  const { api } = await submitConfirmation('remove');

  expect(await screen.findByText('Type the word DELETE to continue.')).toBeVisible();
  expect(api.listRequests('delete', '/me')).toEqual([]);
});

test('keeps the session when the request fails', async () => {
  const error = new ApiError(500, { message: 'Something went wrong on our side.' });

  const { adapters } = await submitConfirmation('DELETE', () => Promise.reject(error));

  expect(await screen.findByText(error.message)).toBeVisible();
  expect(await adapters.tokenStore.readSession()).toEqual(SAMPLE_SESSION);
});

test('tells a host that hosted events are cancelled', async () => {
  await renderApp({ path: PATH, api: createInMemoryApi({ isHost: true }) });

  expect(await screen.findByText(/Events you host are cancelled/)).toBeVisible();
});
