import { expect, test } from 'vitest';

import { setUpConfirmedRsvp, setUpFullEvent } from '../support/event-scenarios';
import { createAttendees } from '../support/test-events';
import { createMutualFollow, createTestUser, fetchJson } from '../support/test-users';

test.each([
  [null, 2],
  [3, 3],
])(
  'returns strongMatchCount %s for %i strong matches other than the viewer',
  async (expectedCount, matchCount) => {
    const { server, event, attendee } = await setUpConfirmedRsvp();
    await createAttendees(server, event, matchCount);

    expect((await fetchJson(attendee, event.path)).strongMatchCount).toBe(expectedCount);
  },
);

test('excludes conflicts and scores below 80 from strongMatchCount', async () => {
  const { server, event, attendee } = await setUpConfirmedRsvp({ capacity: 10 });
  await createAttendees(server, event, 3);
  await createAttendees(server, event, 1, { smoking: 'yes' });
  await createAttendees(server, event, 1, { cleanliness: 1, budgetMin: 2000, budgetMax: 3000 });

  expect((await fetchJson(attendee, event.path)).strongMatchCount).toBe(3);
});

test('calculates strongMatchCount from visible fields only', async () => {
  const { server, event, confirmedUsers } = await setUpFullEvent();
  const fieldVisibility = { sleep: 'hidden', cleanliness: 'hidden', budget: 'mutual' };
  await confirmedUsers[0].api.put('/me/privacy').send({ fieldVisibility }).expect(200);

  expect((await fetchJson(createTestUser(server), event.path)).strongMatchCount).toBe(3);
});

test('includes mutual fields in the strongMatchCount of a mutual follow', async () => {
  const { server, event, confirmedUsers } = await setUpFullEvent();
  const viewer = createTestUser(server);
  const fieldVisibility = { sleep: 'hidden', cleanliness: 'hidden', budget: 'mutual' };
  await confirmedUsers[0].api.put('/me/privacy').send({ fieldVisibility }).expect(200);
  await createMutualFollow(viewer, confirmedUsers[0]);

  expect((await fetchJson(viewer, event.path)).strongMatchCount).toBe(4);
});

test('includes a paused attendee in strongMatchCount', async () => {
  const { server, event, confirmedUsers } = await setUpFullEvent();
  await confirmedUsers[0].api.put('/me/privacy').send({ isPaused: true }).expect(200);

  expect((await fetchJson(createTestUser(server), event.path)).strongMatchCount).toBe(4);
});

test('returns the same event after an attendee blocks the viewer, so attendance stays private', async () => {
  const { server, event, confirmedUsers } = await setUpFullEvent();
  const viewer = createTestUser(server);
  const eventBeforeBlock = await fetchJson(viewer, event.path);

  await confirmedUsers[0].api.post('/blocks').send({ targetId: viewer.userId }).expect(204);

  expect(await fetchJson(viewer, event.path)).toEqual(eventBeforeBlock);
});

test('lists only confirmed mutual follows in mutualAttendees', async () => {
  const { server, event, confirmedUsers, waitlistedUsers } = await setUpFullEvent();
  const viewer = createTestUser(server);
  await createMutualFollow(viewer, confirmedUsers[0]);
  await createMutualFollow(viewer, waitlistedUsers[0]);
  await viewer.api.post('/follows').send({ followeeId: confirmedUsers[1].userId }).expect(200);

  const { mutualAttendees } = await fetchJson(viewer, event.path);

  expect(mutualAttendees).toEqual([
    { userId: confirmedUsers[0].userId, firstName: 'Maya', photoUrl: null },
  ]);
});

test('returns 403 when a confirmed user requests the attendee list', async () => {
  const { event, attendee } = await setUpConfirmedRsvp();

  const response = await attendee.api.get(`${event.path}/attendees`);

  expect(response.status).toBe(403);
});
