import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import {
  createProfile,
  SAMPLE_SESSION,
  SAMPLE_SIGN_IN_CODE,
} from '@/tests/in-memory-api/sample-records';
import { advanceTime, readStoredText, renderApp, SERVER_ERROR } from '@/tests/support/render-app';

const UNAUTHORIZED_ERROR = new ApiError(401, { code: 'UNAUTHORIZED', message: 'Sign in again.' });
const NOTE_TEXT = 'Has a cat named Miso';
const EXPIRY_TITLE = 'You’ve been signed out';

/** Writes a note whose request the server answers with error. */
async function writeUnsentNote(error) {
  const profile = createProfile({ contactText: '555-0142' });
  const api = createInMemoryApi({ profiles: [profile] });
  api.setHandler('put', '/notes/{userId}', () => Promise.reject(error));
  const app = await renderApp({ path: `/profiles/${profile.userId}`, api });
  await app.pressButton('Add a private note about Priya');
  await app.enterText('Private note', NOTE_TEXT);
  expect(await readStoredText()).toContain('555-0142');
  await app.pressButton('Done');
  await advanceTime(100);
  return app;
}

/** Returns the mock that receives the notes of the new session. */
async function signIn(app, userId) {
  const saveNote = jest.fn(({ body }) => body);
  app.api.setHandler('put', '/notes/{userId}', saveNote);
  app.api.setHandler('post', '/auth/verify', () => ({ token: 'next', userId, hasProfile: true }));
  await screen.findByText(EXPIRY_TITLE);
  await app.openLink('/sign-in/code?email=maya@example.com');
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), SAMPLE_SIGN_IN_CODE);
  await advanceTime(100);
  await advanceTime(100);
  return saveNote;
}

test('an expired session keeps an unsent note and removes cached profiles', async () => {
  await writeUnsentNote(UNAUTHORIZED_ERROR);

  expect(await screen.findByText(EXPIRY_TITLE)).toBeVisible();
  const storedText = await readStoredText();
  expect(storedText).toContain(NOTE_TEXT);
  expect(storedText).not.toContain('555-0142');
});

test('sends the note when the same user signs in again', async () => {
  const app = await writeUnsentNote(UNAUTHORIZED_ERROR);

  const saveNote = await signIn(app, SAMPLE_SESSION.userId);

  expect(saveNote.mock.calls).toMatchObject([[{ body: { text: NOTE_TEXT } }]]);
});

test('removes the note without sending it when another user signs in', async () => {
  const app = await writeUnsentNote(UNAUTHORIZED_ERROR);

  const saveNote = await signIn(app, 'user-noah');

  expect(await readStoredText()).not.toContain(NOTE_TEXT);
  expect(saveNote).not.toHaveBeenCalled();
});

test('signing out removes an unsent note', async () => {
  const app = await writeUnsentNote(SERVER_ERROR);
  await app.openLink('/me');

  await app.pressButton('Sign out');
  await app.pressButton('Yes, sign out');

  await screen.findByRole('button', { name: 'Sign in with email' });
  expect(await readStoredText()).not.toContain(NOTE_TEXT);
});

test('restores the onboarding draft when the same user signs in after an expired session', async () => {
  const api = createInMemoryApi({ ownProfile: null });
  const app = await renderApp({ api });
  await app.enterText('First name', 'Zoë');
  const account = { id: SAMPLE_SESSION.userId, email: 'maya@example.com', roles: [] };
  const getAccount = jest.fn(() => ({ ...account, hasProfile: false, photoUrl: null }));
  api.setHandler('get', '/me', getAccount.mockRejectedValueOnce(UNAUTHORIZED_ERROR));
  await app.setConnected(false);
  await app.setConnected(true);

  await signIn(app, SAMPLE_SESSION.userId);

  expect(await screen.findByLabelText('First name')).toHaveDisplayValue('Zoë');
});
