import { fireEvent, screen } from '@testing-library/react-native';

import { SAMPLE_SESSION, SAMPLE_SIGN_IN_CODE } from '@/tests/in-memory-api/sample-records';
import { advanceTime, renderApp } from '@/tests/support/render-app';

const CODE_PATH = '/sign-in/code?email=maya@example.com';

async function submitEmail(email) {
  const app = await renderApp({ session: null });
  await app.pressButton('Sign in with email');
  await app.user.paste(await screen.findByLabelText('Email'), email);
  await app.pressButton('Send code');
  return app;
}

async function submitCode(code) {
  const app = await renderApp({ path: CODE_PATH, session: null });
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
  return app;
}

test('requests a code for the trimmed, lower-case email', async () => {
  const { api } = await submitEmail('  Maya+Rooms@Example.com ');

  expect(await screen.findByText('maya+rooms@example.com')).toBeVisible();
  expect(api.listRequests('post', '/auth/code')[0].body).toEqual({
    email: 'maya+rooms@example.com',
  });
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

test('shows the server message for an incorrect code', async () => {
  await submitCode('000 000');

  expect(await screen.findByText('That code isn’t right.')).toBeVisible();
});

test('enables the resend button after 60 seconds', async () => {
  await renderApp({ path: CODE_PATH, session: null });
  expect(await screen.findByRole('button', { name: /Send a new code/ })).toBeDisabled();

  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
