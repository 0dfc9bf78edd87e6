import { expect, test } from 'vitest';

import { fetchRsvp, setUpConfirmedRsvp, updateEvent } from '../support/event-scenarios';
import { createTestUser } from '../support/test-users';

function sendRsvp(user, { path, startsAt, endsAt, venueName, venueAddress, lat, lng }) {
  return user.api
    .post(`${path}/rsvp`)
    .send({ expectedTimeAndVenue: { startsAt, endsAt, venueName, venueAddress, lat, lng } });
}

test.each([
  [{ startsAt: '2027-01-11T17:00:00Z' }, 'start time'],
  [{ endsAt: '2027-01-11T21:00:00Z' }, 'end time'],
  [
    { venueName: 'The Attic', venueAddress: '9 Halsey St', lat: 40.7, lng: -73.9 },
    'venue, address and map pin',
  ],
])('returns 409 and creates no RSVP after the unseen change %j', async (changes, expectedText) => {
  const { server, event } = await setUpConfirmedRsvp();
  const user = createTestUser(server);
  await updateEvent(event, changes).expect(200);

  const { body } = await sendRsvp(user, event).expect(409);

  expect(body).toMatchObject({
    code: 'EVENT_CHANGED',
    message: expect.stringContaining(`the ${expectedText}.`),
  });
  expect(await fetchRsvp(user, event)).toBeNull();
});

test('confirms the RSVP after a change to another field', async () => {
  const { server, event } = await setUpConfirmedRsvp();
  await updateEvent(event, { title: 'New title' }).expect(200);

  const { body } = await sendRsvp(createTestUser(server), event);

  expect(body.state).toBe('confirmed');
});

test('returns an existing RSVP despite the change', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();
  await updateEvent(event, { venueName: 'The Attic' }).expect(200);

  const { body } = await sendRsvp(attendee, event);

  expect(body.state).toBe('confirmed');
});
