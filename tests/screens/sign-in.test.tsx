import { fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/services/api/ApiErrors';
import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { SAMPLE_SESSION, SAMPLE_SIGN_IN_CODE } from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp } from '@/tests/support/render-app';

const CODE_PATH = '/sign-in/code?email=maya@example.com';
const LINK_PATH = '/sign-in/link?email=maya%2Brooms%40example.com&token=abc';

/** Returns an in-memory API that refuses POST path with the error code. */
function createRefusingApi(path, status, code, fieldErrors?) {
  const api = createInMemoryApi();
  api.setHandler('post', path, () => {
    throw new ApiError(status, { code, message: 'Refused.', fieldErrors });
  });
  return api;
}

async function submitEmail(email, api?) {
  const app = await renderApp({ api, session: null });
  await app.pressButton('Sign in with email');
  await app.user.paste(await screen.findByLabelText('Email'), email);
  await app.pressButton('Send code');
  return app;
}

async function submitCode(code, api?) {
  const app = await renderApp({ api, path: CODE_PATH, session: null });
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
  return app;
}

test.each([
  ['  Maya+Rooms@Example.com ', 'maya+rooms@example.com'],
  ['Sam Lee <sam@Müller.example>', 'sam@müller.example'],
])('requests a code for %j as %s', async (typedEmail, email) => {
  const { api } = await submitEmail(typedEmail);

  expect(await screen.findByText(email)).toBeVisible();
  expect(api.listRequests('post', '/auth/code')[0].body).toEqual({ email });
});

test('shows the server’s error for the address at the field', async () => {
  const fieldErrors = { email: 'That address can’t receive email.' };

  await submitEmail(
    'maya@example.com',
    createRefusingApi('/auth/code', 422, 'VALIDATION_FAILED', fieldErrors),
  );

  expect(await screen.findByText(fieldErrors.email)).toBeVisible();
});

test('keeps the typed text when the email is invalid', async () => {
  await submitEmail('maya@example');

  expect(await screen.findByText(/Enter an email address/)).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('maya@example');
});

test('signs in with a code pasted from the mail subject', async () => {
  const { adapters } = await submitCode(`${SAMPLE_SIGN_IN_CODE} is your Housewarm code`);

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeVisible();
  expect(await adapters.tokenStore.readSession()).toEqual(SAMPLE_SESSION);
});

test('empties the input after an incorrect code, and shows the server message', async () => {
  await submitCode(
    '000 000',
    createRefusingApi('/auth/verify', 422, 'CODE_INCORRECT', { code: 'Refused.' }),
  );

  expect(await screen.findByText('Refused.')).toBeVisible();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('enables the resend button at once when the code no longer works', async () => {
  await submitCode(
    '000000',
    createRefusingApi('/auth/verify', 422, 'CODE_EXPIRED', { code: 'Refused.' }),
  );

  expect(await screen.findByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('uses no attempt for pasted text without a code', async () => {
  const { api } = await submitCode('Jan 9, 2027 at 9:41');

  expect(await screen.findByText('Enter the 6-digit code from your email.')).toBeVisible();
  expect(api.listRequests('post', '/auth/verify')).toEqual([]);
});

test.each([
  ['/auth/code', 'TOO_MANY_UNUSED_CODES', (api) => submitEmail('maya@example.com', api)],
  ['/auth/verify', 'TOO_MANY_SIGN_IN_FAILURES', (api) => submitCode('000000', api)],
])('offers a link when %s responds %s', async (path, errorCode, submitForm) => {
  await submitForm(createRefusingApi(path, 429, errorCode));

  expect(await screen.findByRole('button', { name: 'Email me a link' })).toBeVisible();
});

test('signs in with a link that arrives while the app is open, after a tap', async () => {
  const { api, openLink, pressButton } = await renderApp({ session: null });
  api.setHandler('post', '/auth/link/verify', () => ({ ...SAMPLE_SESSION, hasProfile: true }));

  await openLink(LINK_PATH);
  await pressButton('Sign in');

  expect(await screen.findByRole('heading', { name: 'Discover' })).toBeVisible();
  expect(api.listRequests('post', '/auth/link/verify')).toMatchObject([
    { body: { email: 'maya+rooms@example.com', token: 'abc' } },
  ]);
});

test('leads from another user’s link to the email screen', async () => {
  const { pressButton } = await renderApp({ path: LINK_PATH, session: null });

  await pressButton('Use a different email');

  expect(await screen.findByLabelText('Email')).toBeVisible();
});

test('leads from an expired link to the email screen', async () => {
  const api = createRefusingApi('/auth/link/verify', 422, 'LINK_EXPIRED');
  const { pressButton } = await renderApp({ api, path: LINK_PATH, session: null });

  await pressButton('Sign in');
  await pressButton('Start again');

  expect(await screen.findByLabelText('Email')).toBeVisible();
});

test('enables the resend button after 60 seconds', async () => {
  await renderApp({ path: CODE_PATH, session: null });
  expect(await screen.findByRole('button', { name: /Send a new code/ })).toBeDisabled();

  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
