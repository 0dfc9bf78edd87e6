export const TEST_EMAIL = 'maya@example.com';

export function getLatestCode({ mailer }, email = TEST_EMAIL) {
  return /\d{6}/.exec(mailer.listMessagesTo(email).at(-1).subject)[0];
}

export function createIncorrectCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Requests a sign-in code, and returns the latest one that FakeMailer received for the email. */
export async function requestCode(server, email = TEST_EMAIL) {
  await server.api.post('/auth/code').send({ email }).expect(204);
  return getLatestCode(server, email);
}

export function verifyCode(server, code, email = TEST_EMAIL) {
  return server.api.post('/auth/verify').send({ email, code });
}

/** Returns the response of POST /auth/verify. */
export async function signIn(server, email = TEST_EMAIL) {
  return verifyCode(server, await requestCode(server, email), email);
}

/** Requests a sign-in link, and returns the latest one that FakeMailer received for the email. */
export async function requestLink(server, email = TEST_EMAIL) {
  await server.api.post('/auth/link').send({ email }).expect(204);
  const url = new URL(
    /\S+\/sign-in\/link\S+/.exec(server.mailer.listMessagesTo(email).at(-1).text),
  );
  return { url, path: url.pathname + url.search, ...Object.fromEntries(url.searchParams) };
}

export function verifyLink(server, { email, token }) {
  return server.api.post('/auth/link/verify').send({ email, token });
}
