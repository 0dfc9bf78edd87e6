import { MINUTE_MS } from '../../../server/src/shared/durations';
import { getButton, pickDateTime, pressButton } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';

const TITLE = 'Edited Title';
const NEXT_YEAR = new Date().getFullYear() + 1;
const DRAFT = { isPublished: false };
const UNEDITED_EVENTS = [{ title: 'Roommate Night' }];

const getEditPath = (event) => `${event.path}/edit`;
const getCopyPath = (event) => `/events/new?copyFrom=${event.id}`;

async function editTitleAndPress(page, ...labels) {
  await page.getByLabel('Title').fill(TITLE);
  for (const label of labels) await pressButton(page, label);
}

/** expectedEvents is matched against all of the host's events, drafts first. */
function createHostRow({
  label,
  name = label,
  request,
  eventOptions,
  prepareServer,
  getPath = (event) => event.path,
  preparePage,
  expectedEvents,
  expectedText,
  expectedDialogCount = 0,
}) {
  return {
    name,
    request,
    async arrange({ server, openApp }) {
      const event = await server.createEvent(eventOptions);
      await prepareServer?.(server, event);
      const page = await openApp(event.host, getPath(event));
      await preparePage?.(page);
      return { page, event };
    },
    getControl: ({ page }) => getButton(page, label),
    async expectServer({ event }) {
      expect((await event.host.api.get('/me/events')).items).toMatchObject(expectedEvents);
    },
    async expectScreen({ page }) {
      await expect(page.getByRole('dialog')).toHaveCount(expectedDialogCount);
      await expect(page.getByText(expectedText, { exact: true }).last()).toBeVisible();
    },
  };
}

export const WRITE_CONTROLS = [
  {
    label: 'Save draft',
    request: 'POST /events',
    getPath: getCopyPath,
    expectedEvents: [{ status: 'draft' }, { status: 'published' }],
    expectedText: 'Publishing tells people nearby',
  },
  {
    name: 'Publish now in the editor',
    label: 'Publish now',
    request: 'POST /events/{id}/publish',
    getPath: getCopyPath,
    preparePage: (page) => pressButton(page, 'Publish'),
    expectedEvents: [{ status: 'published' }, { status: 'published' }],
    expectedText: 'Now fill the room',
    expectedDialogCount: 1,
  },
  {
    name: 'Publish now on a draft',
    label: 'Publish now',
    request: 'POST /events/{id}/publish',
    eventOptions: DRAFT,
    preparePage: (page) => pressButton(page, 'Publish'),
    expectedEvents: [{ status: 'published' }],
    expectedText: 'Now fill the room',
    expectedDialogCount: 1,
  },
  {
    label: 'Delete',
    request: 'DELETE /events/{id}',
    eventOptions: DRAFT,
    preparePage: (page) => pressButton(page, 'Delete draft'),
    expectedEvents: [],
    expectedText: 'Events',
  },
  {
    label: 'Save changes',
    request: 'PATCH /events/{id}',
    async preparePage(page) {
      await pressButton(page, 'Edit');
      await editTitleAndPress(page);
    },
    expectedEvents: [{ title: TITLE }],
    expectedText: 'Open for RSVPs',
  },
  {
    label: 'Move and clear',
    request: 'PATCH /events/{id}',
    eventOptions: { startsInMs: 20 * MINUTE_MS },
    async prepareServer(server, event) {
      const [{ userId }] = await server.createAttendees(event, ['Ana']);
      await event.host.api.put(`${event.path}/attendees/${userId}`, { attendance: 'checkedIn' });
    },
    async preparePage(page) {
      await pressButton(page, 'Edit');
      await pickDateTime(page, 'Starts', `${NEXT_YEAR}-07-14T19:00`);
      await pressButton(page, 'Save changes');
      await expect(page.getByText('Clear the check-ins?')).toBeVisible();
    },
    expectedEvents: [{ startsAt: `${NEXT_YEAR}-07-14T23:00:00.000Z` }],
    expectedText: 'Open for RSVPs',
  },
  {
    label: 'Cancel and tell everyone',
    request: 'POST /events/{id}/cancel',
    async preparePage(page) {
      await pressButton(page, 'Edit');
      await pressButton(page, 'Cancel event');
    },
    expectedEvents: [{ status: 'cancelled' }],
    expectedText: 'This event was cancelled',
  },
  {
    label: 'Host again',
    prepareServer: (_server, event) => event.host.api.post(`${event.path}/cancel`),
    expectedEvents: [{ status: 'cancelled' }],
    expectedText: 'Save draft',
  },
  {
    label: 'Done',
    getPath: getEditPath,
    preparePage: (page) => editTitleAndPress(page, /^Starts,/),
    expectedEvents: UNEDITED_EVENTS,
    expectedText: 'Save changes',
  },
  {
    label: 'Use this spot',
    getPath: getEditPath,
    async preparePage(page) {
      await editTitleAndPress(page, 'Move pin');
      await expect(getButton(page, 'Use this spot')).toBeEnabled();
    },
    expectedEvents: UNEDITED_EVENTS,
    expectedText: 'Save changes',
  },
].map(createHostRow);
