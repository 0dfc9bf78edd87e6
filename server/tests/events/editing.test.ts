import { expect, test } from 'vitest';

import { HOUR_MS, MINUTE_MS } from '../../src/shared/durations';
import {
  cancelEvent,
  fetchRsvp,
  rescheduleEvent,
  setUpConfirmedRsvp,
  setUpFullEvent,
  shiftTimestamp,
  updateEvent,
} from '../support/event-scenarios';
import { createAttendees } from '../support/test-events';
import { fetchJson, fetchNotificationTypes } from '../support/test-users';

test.each([
  { startsAt: '2027-01-11T17:00:00Z' },
  { endsAt: '2027-01-11T21:00:00Z' },
  { venueName: 'The Attic' },
  { venueAddress: '9 Halsey St' },
  { lat: 40.7 },
])('keeps RSVPs and sends one eventChanged for %j', async (changes) => {
  const { event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();

  await updateEvent(event, changes).expect(200);

  expect(await fetchRsvp(confirmedUsers[0], event)).toMatchObject({ state: 'confirmed' });
  expect(await fetchRsvp(waitlistedUsers[0], event)).toMatchObject({ waitlistPos: 1 });
  expect(await fetchNotificationTypes(confirmedUsers[0])).toEqual(['eventChanged']);
  expect(await fetchNotificationTypes(waitlistedUsers[0])).toEqual(['eventChanged']);
});

test('sends no eventChanged when the time and venue keep their values', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();
  const { startsAt, venueName, lat } = event;

  await updateEvent(event, { title: 'New title', startsAt, venueName, lat }).expect(200);

  expect(await fetchNotificationTypes(attendee)).toEqual([]);
});

test('keeps the fields that the request omits', async () => {
  const { event } = await setUpConfirmedRsvp({ roundCount: 7 });
  const savedEvent = await fetchJson(event.host, event.path);

  const { body } = await updateEvent(event, { title: 'New title' }).expect(200);

  expect(body).toEqual({ ...savedEvent, title: 'New title' });
});

test('ignores read-only fields in the request', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();

  const { body } = await updateEvent(event, { hostId: attendee.userId, status: 'draft' });

  expect(body).toMatchObject({ hostId: event.hostId, status: 'published' });
});

test('updates timeZone when the venue moves', async () => {
  const { event } = await setUpConfirmedRsvp();

  const { body } = await updateEvent(event, { lat: 41.88, lng: -87.63 }).expect(200);

  expect(body.timeZone).toBe('America/Chicago');
});

test('returns 422 and saves nothing when capacity is below confirmedCount', async () => {
  const { server, event } = await setUpConfirmedRsvp({ capacity: 8 });
  await createAttendees(server, event, 4);

  const { body } = await updateEvent(event, { capacity: 4, title: 'New title' }).expect(422);

  expect(Object.keys(body.fieldErrors)).toEqual(['capacity']);
  expect(await fetchJson(event.host, event.path)).toMatchObject({
    capacity: 8,
    title: event.title,
  });
});

test('lowers capacity to confirmedCount', async () => {
  const { server, event } = await setUpConfirmedRsvp({ capacity: 8 });
  await createAttendees(server, event, 4);

  const { body } = await updateEvent(event, { capacity: 5 }).expect(200);

  expect(body).toMatchObject({ capacity: 5, confirmedCount: 5 });
});

test('returns 422 when startsAt moves to the saved endsAt', async () => {
  const { event } = await setUpConfirmedRsvp();

  const { body } = await updateEvent(event, { startsAt: event.endsAt }).expect(422);

  expect(Object.keys(body.fieldErrors)).toEqual(['endsAt']);
});

test('accepts an unchanged startsAt in the past when a live event is extended', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  server.clock.setTime(event.startsAt, MINUTE_MS);
  const schedule = { startsAt: event.startsAt, endsAt: shiftTimestamp(event.endsAt, HOUR_MS) };

  const { body } = await updateEvent(event, schedule).expect(200);

  expect(body).toMatchObject(schedule);
});

test('returns 422 when startsAt of a live event changes', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  server.clock.setTime(event.startsAt);

  const { body } = await rescheduleEvent(event, HOUR_MS).expect(422);

  expect(Object.keys(body.fieldErrors)).toEqual(['startsAt']);
});

test('returns 409 when an ended event is edited', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  server.clock.setTime(event.endsAt);

  const { body } = await updateEvent(event, { title: 'New title' }).expect(409);

  expect(body.code).toBe('EVENT_ENDED');
});

test('returns 409 when a cancelled event is edited', async () => {
  const { event } = await setUpConfirmedRsvp();
  await cancelEvent(event).expect(200);

  const { body } = await updateEvent(event, { title: 'New title' }).expect(409);

  expect(body.code).toBe('EVENT_CANCELLED');
});
