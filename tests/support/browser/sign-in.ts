import { createIncorrectCode } from '../../../server/tests/support/sign-in';
import { pressButton } from './controls';

/** Enters the 10 incorrect codes after which the server refuses codes for the address. */
export async function lockEmail(server, email) {
  for (let index = 0; index < 10; index++) {
    await server.api.post('/auth/code', { email });
    const code = createIncorrectCode(await server.readSignInCode(email));
    await server.api.post('/auth/verify', { email, code }).catch(() => {});
  }
}

export async function readSignInLink(server, email) {
  const { links } = (await server.listMails(email)).at(-1);
  return new URL(links.find((link) => link.includes('/sign-in/link')));
}

export async function submitEmail(page, email) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
}

/** Starts at Welcome. */
export async function signInWithEmail(page, server, email) {
  await pressButton(page, 'Sign in with email');
  await submitEmail(page, email);
  const codeField = page.getByRole('textbox', { name: 'Sign-in code' });
  await codeField.waitFor();
  await codeField.fill(await server.readSignInCode(email));
}
