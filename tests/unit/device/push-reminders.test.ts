import { DAY_MS, MINUTE_MS } from '@/server/src/shared/durations';
import { createEvent, createNotification } from '@/tests/in-memory-api/sample-records';
import {
  createConnectedGateway,
  listShownTitles,
  mockBackgroundTask,
} from '@/tests/support/device-gateway';
import { notificationCenter } from '@/tests/support/fake-expo-notifications';

const STARTS_AT = '2027-01-15T00:00:00Z';
const POSTPONED_STARTS_AT = '2027-01-22T00:00:00Z';
const REMINDER_TIME = Date.parse(STARTS_AT) - DAY_MS;

let device, event;

beforeEach(async () => {
  device = await createConnectedGateway();
  event = createEvent({ startsAt: STARTS_AT, rsvp: { state: 'confirmed', waitlistPos: null } });
  device.api.state.events.push(event);
  await mockBackgroundTask.runTask();
});

function listReminderTimes() {
  return [...notificationCenter.pendingRequests.values()].map(({ trigger }) => trigger.date);
}

function createServerReminder() {
  const createdAt = new Date(REMINDER_TIME).toISOString();
  return createNotification({ type: 'eventReminder', event, createdAt });
}

function showLocalReminder() {
  jest.setSystemTime(REMINDER_TIME);
  notificationCenter.showDueRequests();
}

test('shows a reminder 24 hours before a confirmed event without the server', () => {
  expect(listReminderTimes()).toEqual([REMINDER_TIME]);

  showLocalReminder();

  expect(notificationCenter.shownRequests[0].content).toMatchObject({
    body: expect.stringMatching(
      /^Bed-Stuy Roommate Night starts Thursday at 7:00\sPM, at The Parlor Room\.$/,
    ),
    data: { type: 'eventReminder', refId: event.id },
  });
});

test.each([
  ['the RSVP is cancelled', () => (event.rsvp.state = 'cancelled')],
  ['the user is waitlisted', () => (event.rsvp.state = 'waitlisted')],
  ['the event is cancelled', () => (event.status = 'cancelled')],
  ['the toggle is off', () => (device.api.state.notificationSettings.eventReminder = false)],
  ['the permission is denied', () => (notificationCenter.permission = 'denied')],
])('cancels the reminder when %s', async (_title, changeState) => {
  changeState();
  await mockBackgroundTask.runTask();

  expect(listReminderTimes()).toEqual([]);
});

test('schedules the reminder again after a second RSVP', async () => {
  event.rsvp.state = 'cancelled';
  await mockBackgroundTask.runTask();
  event.rsvp.state = 'confirmed';
  await mockBackgroundTask.runTask();

  expect(listReminderTimes()).toEqual([REMINDER_TIME]);
});

test('moves the reminder when startsAt changes', async () => {
  event.startsAt = POSTPONED_STARTS_AT;
  await mockBackgroundTask.runTask();

  expect(listReminderTimes()).toEqual([REMINDER_TIME + 7 * DAY_MS]);
});

test('updates the text when the venue changes', async () => {
  event.venueName = 'Lantern Hall';
  await mockBackgroundTask.runTask();
  showLocalReminder();

  expect(notificationCenter.shownRequests).toMatchObject([
    { content: { body: expect.stringContaining('Lantern Hall') } },
  ]);
});

test('does not alert for the server reminder after the local one, across a restart', async () => {
  showLocalReminder();
  await mockBackgroundTask.runTask();
  device.storeRecord(createServerReminder());

  await createConnectedGateway(device.api);

  expect(listShownTitles()).toEqual(['Coming up']);
});

test('alerts once when the phone clock is five minutes behind the server', async () => {
  jest.setSystemTime(REMINDER_TIME - 5 * MINUTE_MS);
  await device.sendRecord(createServerReminder());
  expect(listShownTitles()).toEqual(['Coming up']);

  await mockBackgroundTask.runTask();

  expect(listReminderTimes()).toEqual([]);
});

test('alerts for the server reminder after an RSVP within 24 hours of the start', async () => {
  event.rsvp.state = 'waitlisted';
  await mockBackgroundTask.runTask();
  jest.setSystemTime(REMINDER_TIME + MINUTE_MS);
  event.rsvp.state = 'confirmed';
  expect(await mockBackgroundTask.runTask()).toBe('success');

  await device.sendRecord(createServerReminder());

  expect(listShownTitles()).toEqual(['Coming up']);
});

test('keeps the next reminder when a backfill finds one for an earlier startsAt', async () => {
  showLocalReminder();
  event.startsAt = POSTPONED_STARTS_AT;
  device.storeRecord(createServerReminder());

  await mockBackgroundTask.runTask();

  expect(listShownTitles()).toEqual(['Coming up']);
  expect(listReminderTimes()).toEqual([REMINDER_TIME + 7 * DAY_MS]);
});
