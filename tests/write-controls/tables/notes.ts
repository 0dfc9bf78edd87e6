import { getButton, pressButton } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';

const NOTE_TEXT = 'Has a cat named Miso';
const UNSENT_TEXT = 'Saved on this phone for now';

export const WRITE_CONTROLS = [
  {
    name: 'Done',
    request: 'PUT /notes/{userId}',
    async arrange({ server, openApp }) {
      const user = await server.createUser();
      const subject = await server.createUser({ firstName: 'Priya' });
      const page = await openApp(user, `/profiles/${subject.userId}`);
      await pressButton(page, 'Add a private note about Priya');
      await page.getByRole('textbox', { name: 'Private note' }).fill(NOTE_TEXT);
      return { page, user, subject };
    },
    getControl: ({ page }) => getButton(page, 'Done'),
    async expectServer({ user, subject }) {
      expect(await user.api.get(`/notes/${subject.userId}`)).toMatchObject({ text: NOTE_TEXT });
    },
    expectUnconfirmed: ({ page }) => expect(page.getByText(UNSENT_TEXT)).toBeVisible(),
    async expectScreen({ page }) {
      await expect(getButton(page, `Private note about Priya: ${NOTE_TEXT}`)).toBeVisible();
      await expect(page.getByText(UNSENT_TEXT)).toHaveCount(0);
    },
  },
];
