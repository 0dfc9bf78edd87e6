import { expect, test } from 'vitest';

import {
  cancelEvent,
  fetchRsvp,
  setUpConfirmedRsvp,
  setUpFullEvent,
} from '../support/event-scenarios';
import { createTestUser } from '../support/test-users';

test('confirms an RSVP 1 ms before startsAt', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  server.clock.setTime(event.startsAt, -1);

  const { body } = await createTestUser(server).api.post(`${event.path}/rsvp`);

  expect(body).toEqual({ state: 'confirmed', waitlistPos: null });
});

test.each([
  ['post', 'endsAt'],
  ['delete', 'startsAt'],
])('returns 409 for %s /events/{id}/rsvp at %s', async (method, field) => {
  const { server, event, attendee } = await setUpConfirmedRsvp();
  server.clock.setTime(event[field]);
  const user = method === 'post' ? createTestUser(server) : attendee;

  const { body } = await user.api[method](`${event.path}/rsvp`).expect(409);

  expect(body.code).toBe('RSVP_CLOSED');
});

test('returns 409 for an RSVP by the host', async () => {
  const { event } = await setUpConfirmedRsvp();

  const { body } = await event.host.api.post(`${event.path}/rsvp`).expect(409);

  expect(body.code).toBe('HOST_CANNOT_RSVP');
});

test('returns 409 for an RSVP to a cancelled event', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  await cancelEvent(event).expect(200);

  const { body } = await createTestUser(server).api.post(`${event.path}/rsvp`).expect(409);

  expect(body.code).toBe('EVENT_CANCELLED');
});

test('rejects an RSVP by a user without a profile', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  const user = createTestUser(server, { hasProfile: false });

  const { body } = await user.api.post(`${event.path}/rsvp`);

  expect(body.code).toBe('PROFILE_REQUIRED');
});

test('keeps state confirmed when an RSVP to a full event is repeated', async () => {
  const { event, confirmedUsers } = await setUpFullEvent();

  const { body } = await confirmedUsers[0].api.post(`${event.path}/rsvp`);

  expect(body).toEqual({ state: 'confirmed', waitlistPos: null });
});

test('keeps waitlistPos when a waitlisted RSVP is repeated', async () => {
  const { event, waitlistedUsers } = await setUpFullEvent();

  const { body } = await waitlistedUsers[0].api.post(`${event.path}/rsvp`);

  expect(body).toEqual({ state: 'waitlisted', waitlistPos: 1 });
});

test('closes the gap in waitlistPos when a waitlisted user cancels', async () => {
  const { event, waitlistedUsers } = await setUpFullEvent({ waitlistCount: 3 });

  await waitlistedUsers[1].api.delete(`${event.path}/rsvp`).expect(200);

  const rsvps = await Promise.all(waitlistedUsers.map((user) => fetchRsvp(user, event)));
  expect(rsvps.map((rsvp) => rsvp.waitlistPos)).toEqual([1, null, 2]);
});

test('appends a user who cancels and rejoins to the end of the waitlist', async () => {
  const { event, confirmedUsers } = await setUpFullEvent({ waitlistCount: 3 });
  await confirmedUsers[0].api.delete(`${event.path}/rsvp`).expect(200);

  const { body } = await confirmedUsers[0].api.post(`${event.path}/rsvp`);

  expect(body).toEqual({ state: 'waitlisted', waitlistPos: 3 });
});

test('stores nothing when a user without an RSVP cancels', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  const user = createTestUser(server);

  await user.api.delete(`${event.path}/rsvp`).expect(200);

  expect(await fetchRsvp(user, event)).toBeNull();
});

test('returns the current state when an RSVP is replayed after a cancellation', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  const user = createTestUser(server);
  const sendRsvp = () => user.api.post(`${event.path}/rsvp`).set('Idempotency-Key', 'rsvp-1');
  await sendRsvp().expect(200);
  await user.api.delete(`${event.path}/rsvp`).expect(200);

  const { body } = await sendRsvp();

  expect(body).toEqual({ state: 'cancelled', waitlistPos: null });
});
