import { expect, test } from 'vitest';

import { setUpConfirmedRsvp } from '../support/event-scenarios';
import { blockUser } from '../support/profile-requests';
import { fetchJson } from '../support/test-users';

test('leaves an event unchanged for a user whom its host has blocked', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();
  const expectedEvent = await fetchJson(attendee, event.path);

  await blockUser(event.host, attendee);

  expect(await fetchJson(attendee, event.path)).toEqual(expectedEvent);
});
