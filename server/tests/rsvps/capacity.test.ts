import { expect, test } from 'vitest';

import { createAttendees, createPublishedEvent } from '../support/test-events';
import { startTestServer } from '../support/test-server';
import { createTestUser, createTestUsers } from '../support/test-users';

test('returns waitlistPos 1 when confirmedCount equals capacity', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server, { capacity: 4 });
  await createAttendees(server, event, 4);

  const response = await createTestUser(server).api.post(`${event.path}/rsvp`);

  expect(response.body).toEqual({ state: 'waitlisted', waitlistPos: 1 });
});

test('confirms 4 and waitlists 46 of 50 simultaneous RSVPs for capacity 4', async () => {
  const server = await startTestServer();
  const event = await createPublishedEvent(server, { capacity: 4 });
  const users = createTestUsers(server, 50);

  const responses = await Promise.all(
    users.map((user) => user.api.post(`${event.path}/rsvp`).expect(200)),
  );

  const rsvps = responses.map((response) => response.body);
  const waitlistPositions = rsvps
    .flatMap((rsvp) => rsvp.waitlistPos ?? [])
    .sort((first, second) => first - second);
  expect(rsvps.filter((rsvp) => rsvp.state === 'confirmed')).toHaveLength(4);
  expect(waitlistPositions).toEqual(Array.from({ length: 46 }, (_, index) => index + 1));
});
