import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { createFakeAdapters } from '@/dev/fakes/fake-adapters';
import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { SAMPLE_SESSION } from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp } from '@/tests/support/render-app';

const PATH = '/settings/delete-account';
const UNAUTHORIZED_ERROR = new ApiError(401, { code: 'UNAUTHORIZED', message: 'Sign in again.' });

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

describe('after a lost response', () => {
  async function restartAfterLostResponse(getAccountError?) {
    const app = await submitConfirmation('DELETE', () => Promise.reject(new Error('reset')));
    await screen.findByText('Not confirmed yet');
    app.unmount();
    onlineManager.setOnline(true);
    const api = createInMemoryApi();
    if (getAccountError) api.setHandler('get', '/me', () => Promise.reject(getAccountError));
    return renderApp({ api });
  }

  test('Welcome reports an unknown outcome when the next launch gets a 401', async () => {
    await restartAfterLostResponse(UNAUTHORIZED_ERROR);
    await advanceTime(3000);

    expect(await screen.findByText('We couldn’t confirm the deletion')).toBeVisible();
  });

  test('a 401 is not reported as a deletion once the account has loaded again', async () => {
    const app = await restartAfterLostResponse();
    await advanceTime(1000);
    app.api.setHandler('get', '/me', () => Promise.reject(UNAUTHORIZED_ERROR));

    await app.setConnected(false);
    await app.setConnected(true);

    expect(await screen.findByText('You’ve been signed out')).toBeVisible();
  });
});

test('reports the deletion when the stream reports the revoked session first', async () => {
  const stream = createFakeAdapters().stream;
  const connect = jest.spyOn(stream, 'connect');
  const app = await renderApp({ path: PATH, adapters: { stream } });
  app.api.setHandler('delete', '/me', () => {
    const [, onUnauthorized] = connect.mock.lastCall;
    onUnauthorized();
    return new Promise((resolve) => setTimeout(resolve, 500));
  });
  await app.enterText('Type DELETE to confirm', 'DELETE');

  await app.pressButton('Delete my account');
  await advanceTime(3000);

  expect(await screen.findByText('Your account has been deleted.')).toBeVisible();
});

test('does not report a deletion when the session had already expired', async () => {
  const app = await renderApp({ path: PATH });
  await app.enterText('Type DELETE to confirm', 'DELETE');
  for (const method of ['get', 'delete'])
    app.api.setHandler(method, '/me', () => Promise.reject(UNAUTHORIZED_ERROR));

  await app.pressButton('Delete my account');

  expect(await screen.findByText('You’ve been signed out')).toBeVisible();
});

test('tells a host that hosted events are cancelled', async () => {
  await renderApp({ path: PATH, api: createInMemoryApi({ isHost: true }) });

  expect(await screen.findByText(/Events you host are cancelled/)).toBeVisible();
});

test('leads from "Just need a break?" to Pause', async () => {
  const { pressButton } = await renderApp({ path: '/me' });
  await pressButton('Delete account');

  await pressButton(/^Just need a break/);

  expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
});
