import { screen } from '@testing-library/react-native';

import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { applyRsvp } from '@/tests/in-memory-api/rsvp-changes';
import {
  createEvent,
  createNotification,
  createOwnProfile,
  createPrivacy,
  createProfile,
  SAMPLE_SESSION,
} from '@/tests/in-memory-api/sample-records';
import { renderApp, SERVER_ERROR } from '@/tests/support/render-app';
import { toCalendarDate } from '@/utils/time/calendar-date';

const EXPIRED_DATES = { moveInFrom: '2020-01-01', moveInTo: '2020-02-01' };

function renderMe(profileFields = {}, state = {}) {
  const api = createInMemoryApi({ ownProfile: createOwnProfile(profileFields), ...state });
  return renderApp({ path: '/me', api });
}

function listSentBodies(api) {
  return api.listRequests('put', '/me/search-status').map(({ body }) => body);
}

function createJoinedEvent(id, startsAt, status = 'published') {
  const event = createEvent({ id, startsAt });
  applyRsvp(event);
  return { ...event, status };
}

test.each([
  ['paused', 'Your search is paused.'],
  ['found', 'You finished your search.'],
])('Discover links to Me while searchStatus is %s', async (searchStatus, expectedText) => {
  const app = await renderMe({ searchStatus });
  await app.openTab('Discover');
  expect(await screen.findByText(expectedText)).toBeVisible();

  await app.pressButton('Change');

  expect(app.getPathname()).toBe('/me');
});

test('does not mention the map to a user who is off it', async () => {
  await renderMe({}, { privacy: createPrivacy({ showOnMap: false }) });

  await screen.findByText(/^Off the map/);
  expect(screen.getByText('People see you in Discover.')).toBeVisible();
});

test.each([
  ['active', 'Pause', 'paused', 'Your profile is paused'],
  ['paused', 'Resume', 'active', 'You’re looking'],
  ['found', 'Start looking again', 'active', 'You’re looking'],
])('from %s, %s sets %s', async (initialStatus, label, searchStatus, expectedTitle) => {
  const { api, pressButton } = await renderMe({ searchStatus: initialStatus });

  await pressButton(label);

  expect(await screen.findByText(expectedTitle)).toBeVisible();
  expect(listSentBodies(api)).toEqual([{ searchStatus }]);
});

test('keeps the status and shows the error when a change fails', async () => {
  const { api, pressButton } = await renderMe();
  api.setHandler('put', '/me/search-status', () => Promise.reject(SERVER_ERROR));

  await pressButton('Pause');

  expect(await screen.findByText(SERVER_ERROR.message)).toBeVisible();
  expect(screen.getByText('You’re looking')).toBeVisible();
});

test.each([
  [true, ['first', 'second']],
  [false, []],
])('finishing with the RSVP switch at %s cancels %j', async (isOn, cancelledRsvpEventIds) => {
  const events = [
    createJoinedEvent('first', '2099-01-14T23:00:00Z'),
    createJoinedEvent('second', '2099-01-21T23:00:00Z'),
    createJoinedEvent('past', '2020-01-14T23:00:00Z', 'ended'),
    createEvent({ id: 'hosted', hostId: SAMPLE_SESSION.userId }),
  ];
  const { api, user, pressButton } = await renderMe({}, { events });
  await pressButton('I found someone');
  const rsvpSwitch = await screen.findByLabelText(
    'Give up my seat at 2 events, Jan 14, 2099 and Jan 21, 2099',
  );
  if (!isOn) await user.press(rsvpSwitch);

  await pressButton('Finish my search');

  expect(await screen.findByText(/your connections see “Found a home”/)).toBeVisible();
  expect(listSentBodies(api)).toEqual([{ searchStatus: 'found', cancelledRsvpEventIds }]);
});

test.each([
  [{}, /Choose new ones to stay in Discover/],
  [{ autoPauseAt: '2099-01-16T12:00:00.000Z' }, /we’ll pause your profile on Jan 16, 2099/],
  [{ searchStatus: 'paused', isAutoPaused: true }, /New dates bring you back/],
])('expired dates with %j lead to the editor', async (fields, expectedMessage) => {
  const { pressButton, getPathname } = await renderMe({ ...EXPIRED_DATES, ...fields });
  await screen.findByText(expectedMessage);

  await pressButton('New dates');

  expect(getPathname()).toBe('/settings/profile');
});

test('does not ask on the last day of the window', async () => {
  await renderMe({ moveInTo: toCalendarDate(new Date()) });

  expect(await screen.findByText('You’re looking')).toBeVisible();
});

test('the stillLooking notification opens Me', async () => {
  const notification = createNotification({
    type: 'stillLooking',
    refId: SAMPLE_SESSION.userId,
    profile: undefined,
    event: undefined,
  });
  const api = createInMemoryApi({ notifications: [notification] });
  const { pressButton, getPathname } = await renderApp({ path: '/notifications', api });

  await pressButton(/Still looking\?/);

  expect(getPathname()).toBe('/me');
});

test.each([
  ['holder', 'Room taken'],
  ['seeker', 'Found a home'],
])('a %s who found someone shows "%s" and cannot be followed', async (role, expectedLabel) => {
  const profile = createProfile({ role, searchStatus: 'found', isFollower: true });

  await renderApp({
    path: `/profiles/${profile.userId}`,
    api: createInMemoryApi({ profiles: [profile] }),
  });

  expect(await screen.findByRole('button', { name: 'Not looking Priya' })).toBeDisabled();
  expect(screen.getAllByText(new RegExp(expectedLabel))[0]).toBeVisible();
});
