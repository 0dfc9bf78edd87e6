import { describe, expect, test } from 'vitest';

import { DAY_MS } from '../../src/shared/durations';
import { cancelEvent, setUpConfirmedRsvp, setUpFullEvent } from '../support/event-scenarios';
import { createDraftEvent, createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import { createTestUser, fetchJson } from '../support/test-users';
import { getVenuePoint } from '../support/venue-points';

/** Follows nextCursor through pages of two events. */
async function fetchEventIds(user, requestPath, cursor) {
  const { body } = await user.api.get(requestPath).query({ limit: 2, cursor }).expect(200);
  const laterIds = body.nextCursor ? await fetchEventIds(user, requestPath, body.nextCursor) : [];
  return [...body.items.map((event) => event.id), ...laterIds];
}

/** Returns the event ids by the number of days until startsAt. */
async function createEventsOnDays(server, host, dayOffsets) {
  const eventIds = {};
  for (const dayOffset of dayOffsets) {
    const event = await createPublishedEvent(server, { host, startsInMs: dayOffset * DAY_MS });
    eventIds[dayOffset] = event.id;
  }
  return eventIds;
}

describe('GET /events', () => {
  test('sorts by startsAt across pages', async () => {
    const server = await startTestServer();
    const host = createTestUser(server, { isHost: true });
    const eventIds = await createEventsOnDays(server, host, [3, 1, 5, 2, 4]);

    const listedIds = await fetchEventIds(createTestUser(server), '/events');

    expect(listedIds).toEqual([1, 2, 3, 4, 5].map((dayOffset) => eventIds[dayOffset]));
  });

  test('lists only the events within radiusKm', async () => {
    const server = await startTestServer();
    const nearbyEvent = await createPublishedEvent(server, getVenuePoint(4.99));
    await createPublishedEvent(server, getVenuePoint(5.01));

    expect(await fetchEventIds(createTestUser(server), '/events')).toEqual([nearbyEvent.id]);
  });

  test('lists an event across the 180th meridian', async () => {
    const server = await startTestServer();
    const event = await createPublishedEvent(server, { lat: -16.8, lng: -179.99 });
    const user = createTestUser(server, { searchArea: { lat: -16.8, lng: 179.99, radiusKm: 5 } });

    expect(await fetchEventIds(user, '/events')).toEqual([event.id]);
  });

  test('omits drafts', async () => {
    const server = await startTestServer();
    await createDraftEvent(server);

    expect(await fetchEventIds(createTestUser(server), '/events')).toEqual([]);
  });

  test('lists a live event until endsAt', async () => {
    const { server, event, attendee } = await setUpConfirmedRsvp();

    server.clock.setTime(event.endsAt, -1);
    expect(await fetchEventIds(attendee, '/events')).toEqual([event.id]);
    server.clock.setTime(event.endsAt);
    expect(await fetchEventIds(attendee, '/events')).toEqual([]);
  });

  test('lists a cancelled event until startsAt', async () => {
    const { server, event, attendee } = await setUpConfirmedRsvp();
    await cancelEvent(event).expect(200);

    server.clock.setTime(event.startsAt, -1);
    expect((await fetchJson(attendee, '/events')).items).toMatchObject([{ status: 'cancelled' }]);
    server.clock.setTime(event.startsAt);
    expect(await fetchEventIds(attendee, '/events')).toEqual([]);
  });

  test('includes the occupancy and the RSVP of the viewer', async () => {
    const { waitlistedUsers } = await setUpFullEvent();

    const { items } = await fetchJson(waitlistedUsers[1], '/events');

    expect(items).toMatchObject([
      { confirmedCount: 4, waitlistCount: 2, rsvp: { state: 'waitlisted', waitlistPos: 2 } },
    ]);
  });
});

describe('GET /me/events', () => {
  test('sorts future events ascending, then past events descending', async () => {
    const server = await startTestServer();
    const host = createTestUser(server, { isHost: true });
    const eventIds = await createEventsOnDays(server, host, [1, 2, 3, 5, 6]);
    server.clock.advanceBy(4 * DAY_MS);

    const listedIds = await fetchEventIds(host, '/me/events');

    expect(listedIds).toEqual([5, 6, 3, 2, 1].map((dayOffset) => eventIds[dayOffset]));
  });

  test('sorts drafts, even past ones, between imminent and later hosted events', async () => {
    const server = await startTestServer();
    const host = createTestUser(server, { isHost: true });
    const eventIds = await createEventsOnDays(server, host, [2, 4, 6]);
    const pastDraft = await createDraftEvent(server, { host, startsInMs: DAY_MS });
    const futureDraft = await createDraftEvent(server, { host, startsInMs: 9 * DAY_MS });
    server.clock.advanceBy(3.5 * DAY_MS);

    const listedIds = await fetchEventIds(host, '/me/events');

    expect(listedIds).toEqual([
      eventIds[4],
      pastDraft.id,
      futureDraft.id,
      eventIds[6],
      eventIds[2],
    ]);
  });

  test('lists a joined event that is distant, cancelled and past', async () => {
    const { server, event, attendee } = await setUpConfirmedRsvp(getVenuePoint(300));
    await cancelEvent(event).expect(200);
    server.clock.setTime(event.endsAt, DAY_MS);

    expect(await fetchEventIds(attendee, '/me/events')).toEqual([event.id]);
  });

  test('lists an event with a waitlisted RSVP', async () => {
    const { event, waitlistedUsers } = await setUpFullEvent();

    expect(await fetchEventIds(waitlistedUsers[0], '/me/events')).toEqual([event.id]);
  });

  test('omits an event with a cancelled RSVP', async () => {
    const { event, attendee } = await setUpConfirmedRsvp();
    await attendee.api.delete(`${event.path}/rsvp`).expect(200);

    expect(await fetchEventIds(attendee, '/me/events')).toEqual([]);
  });
});
