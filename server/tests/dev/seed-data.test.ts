import { expect, test } from 'vitest';

import { getNewYorkTime } from '../../dev/seed/new-york-time';
import { prepareSeedData, refreshSampleEvents } from '../../dev/seed/seed-data';
import { TEST_EMAILS } from '../../dev/test-logins';
import { DAY_MS, MINUTE_MS } from '../../src/shared/durations';
import { NOTIFICATION_TYPES } from '../../src/shared/notification-types';
import { fetchJson, fetchNotificationTypes } from '../support/test-users';
import { signInWithDevCode, startSeededDevServer } from './dev-server-fixture';

async function fetchEvents(user, status) {
  const { items } = await fetchJson(user, '/me/events?limit=100');
  return items.filter((event) => event.status === status);
}

async function expectRunningRound(user) {
  const liveEvents = await fetchEvents(user, 'live');
  expect(liveEvents).toHaveLength(1);
  const round = await fetchJson(user, `/events/${liveEvents[0].id}/rounds/current`);
  expect(round.remainingMs).toBeGreaterThan(0);
  expect(round.pairs).not.toHaveLength(0);
}

test('leaves the Newcomer without a profile', async () => {
  const newcomer = await signInWithDevCode(await startSeededDevServer(), TEST_EMAILS.newcomer);

  expect(newcomer.hasProfile).toBe(false);
});

test('gives the Seeker a notification of every type but rsvpRemoved and stillLooking', async () => {
  const seeker = await signInWithDevCode(await startSeededDevServer(), TEST_EMAILS.seeker);

  expect(new Set(await fetchNotificationTypes(seeker))).toEqual(
    new Set(NOTIFICATION_TYPES.filter((type) => type !== 'rsvpRemoved' && type !== 'stillLooking')),
  );
});

test('has a round running for the Seeker, the Room holder and the Host', async () => {
  const server = await startSeededDevServer();

  for (const email of [TEST_EMAILS.seeker, TEST_EMAILS.holder, TEST_EMAILS.host]) {
    await expectRunningRound(await signInWithDevCode(server, email));
  }
});

test('changes no event on a second start', async () => {
  const server = await startSeededDevServer();
  const host = await signInWithDevCode(server, TEST_EMAILS.host);
  const expectedEvents = await fetchJson(host, '/me/events');

  await prepareSeedData(server.context);

  expect(await fetchJson(host, '/me/events')).toEqual(expectedEvents);
});

test('keeps a round running past the last round without accumulating events', async () => {
  const server = await startSeededDevServer();
  const seeker = await signInWithDevCode(server, TEST_EMAILS.seeker);

  for (let index = 0; index < 15; index += 1) {
    server.clock.advanceBy(6 * MINUTE_MS);
    refreshSampleEvents(server.context);
    await expectRunningRound(seeker);
  }

  expect(await fetchEvents(seeker, 'ended')).toHaveLength(1);
});

test('leaves a round that the Host paused', async () => {
  const server = await startSeededDevServer();
  const host = await signInWithDevCode(server, TEST_EMAILS.host);
  const [liveEvent] = await fetchEvents(host, 'live');
  const roundPath = `/events/${liveEvent.id}/rounds/current`;
  await host.api.patch(roundPath).send({ isPaused: true }).expect(200);

  server.clock.advanceBy(20 * MINUTE_MS);
  refreshSampleEvents(server.context);

  expect(await fetchJson(host, roundPath)).toMatchObject({ roundNumber: 3, isPaused: true });
});

test('replaces the upcoming events after they have passed', async () => {
  const server = await startSeededDevServer();
  const host = await signInWithDevCode(server, TEST_EMAILS.host);
  const expectedTitles = (await fetchEvents(host, 'published')).map((event) => event.title);

  server.clock.advanceBy(25 * DAY_MS);
  await prepareSeedData(server.context);

  const titles = (await fetchEvents(host, 'published')).map((event) => event.title);
  expect(titles).toEqual(expectedTitles);
});

test('restores a deleted Host and the events at the next start', async () => {
  const server = await startSeededDevServer();
  const deletedHost = await signInWithDevCode(server, TEST_EMAILS.host);
  await deletedHost.api.delete('/me').expect(204);

  await prepareSeedData(server.context);

  const host = await signInWithDevCode(server, TEST_EMAILS.host);
  await expectRunningRound(host);
  expect(await fetchEvents(host, 'published')).toHaveLength(5);
});

test.each([
  ['2027-03-13T17:00:00Z', 0, '2027-03-14T00:00:00Z'],
  ['2027-03-13T17:00:00Z', 1, '2027-03-14T23:00:00Z'],
  ['2027-01-09T03:00:00Z', 1, '2027-01-10T00:00:00Z'],
])('getNewYorkTime(%s, %i, 19) returns %s', (now, dayOffset, expectedTime) => {
  expect(getNewYorkTime(Date.parse(now), dayOffset, 19)).toBe(Date.parse(expectedTime));
});
