import { getButton, pressButton, selectOption } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';

export const WRITE_CONTROLS = [
  {
    name: 'Send to guests',
    request: 'POST /events/{id}/host-messages',
    async arrange({ server, openApp }) {
      const event = await server.createEvent();
      const page = await openApp(event.host, event.path);
      await pressButton(page, 'Message guests');
      await page.getByLabel('Your message').fill('Downstairs');
      return { page, event };
    },
    getControl: ({ page }) => getButton(page, 'Send to guests'),
    async expectServer({ event }) {
      const { hostMessages } = await event.host.api.get(event.path);
      expect(hostMessages).toMatchObject([{ text: 'Downstairs' }]);
    },
    async expectScreen({ page }) {
      await expect(page.getByText('Sent to guests')).toBeVisible();
      await expect(page.getByLabel('Your message')).toBeHidden();
    },
  },
  {
    name: 'Send report on an event',
    request: 'POST /events/{id}/reports',
    async arrange({ server, openApp }) {
      const event = await server.createEvent();
      const user = await server.createUser();
      const page = await openApp(user, event.path);
      await pressButton(page, 'Report this event');
      await selectOption(page, 'Reason', 'Fake event');
      return { page, event, user };
    },
    getControl: ({ page }) => getButton(page, 'Send report'),
    async expectServer({ event, user }) {
      expect((await user.api.get('/me/export')).reports).toMatchObject([{ eventId: event.id }]);
    },
    expectScreen: ({ page }) => expect(page.getByText(/^Report sent/)).toBeVisible(),
  },
];
