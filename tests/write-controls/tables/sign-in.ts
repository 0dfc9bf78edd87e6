import { getButton, pressButton } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';
import { readSignInLink } from '../../support/browser/sign-in';

const EMAIL = 'maya@example.com';

/** A signed-out write is not resent, so the user presses the same button again. */
function createRow({ name, ...row }) {
  return {
    name,
    getControl: ({ page }) => getButton(page, name),
    expectUnconfirmed: ({ page }) => expect(page.getByText('We lost the connection')).toBeVisible(),
    async recover({ page }) {
      await expect(page.getByText(/^(You’re o|O)ffline/)).toHaveCount(0);
      await pressButton(page, name);
    },
    ...row,
  };
}

function expectMailCount(expectedCount) {
  return async ({ server }) => expect(await server.listMails(EMAIL)).toHaveLength(expectedCount);
}

function expectDiscover({ page }) {
  return expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
}

export const WRITE_CONTROLS = [
  {
    name: 'Send code',
    request: 'POST /auth/code',
    async arrange({ openApp }) {
      const page = await openApp(undefined, '/sign-in/email');
      await page.getByRole('textbox', { name: 'Email' }).fill(EMAIL);
      return { page };
    },
    expectServer: expectMailCount(1),
    expectScreen: ({ page }) => expect(page.getByLabel('Sign-in code')).toBeVisible(),
  },
  {
    name: 'Send a new code',
    request: 'POST /auth/code',
    async arrange({ openApp }) {
      const page = await openApp(undefined, `/sign-in/code?email=${EMAIL}`);
      // The refusal of an expired code enables the button.
      await page.getByLabel('Sign-in code').fill('000000');
      return { page };
    },
    expectServer: expectMailCount(1),
    expectScreen: ({ page }) => expect(getButton(page, /^Send a new code in/)).toBeDisabled(),
  },
  {
    name: 'Continue',
    request: 'POST /auth/verify',
    async arrange({ server, openApp }) {
      await server.createUser({ email: EMAIL });
      await server.api.post('/auth/code', { email: EMAIL });
      const body = { email: EMAIL, code: await server.readSignInCode(EMAIL) };
      const page = await openApp(undefined, `/sign-in/code?email=${EMAIL}`);
      // The sixth digit submits the code, so the button is needed only after a failure.
      const refusal = { status: 429, json: { code: 'RATE_LIMITED', message: 'Wait a little.' } };
      await page.route('**/auth/verify', (route) => route.fulfill(refusal), { times: 1 });
      await page.getByLabel('Sign-in code').fill(body.code);
      await expect(page.getByText(refusal.json.message)).toBeVisible();
      return { page, body };
    },
    expectServer: ({ server, body }) =>
      expect(server.api.post('/auth/verify', body)).rejects.toThrow('CODE_EXPIRED'),
    expectScreen: expectDiscover,
  },
  {
    name: 'Email me a link',
    request: 'POST /auth/link',
    arrange: async ({ openApp }) => ({
      page: await openApp(undefined, `/sign-in/locked?email=${EMAIL}`),
    }),
    expectServer: expectMailCount(1),
    expectScreen: ({ page }) => expect(page.getByText('We sent a sign-in link')).toBeVisible(),
  },
  {
    name: 'Sign in',
    request: 'POST /auth/link/verify',
    async arrange({ server, openApp }) {
      await server.createUser({ email: EMAIL });
      await server.api.post('/auth/link', { email: EMAIL });
      const link = await readSignInLink(server, EMAIL);
      return { page: await openApp(undefined, link.pathname + link.search), link };
    },
    expectServer: async ({ link }) => expect((await fetch(link)).status).toBe(410),
    expectScreen: expectDiscover,
  },
].map(createRow);
