import { expect, test } from 'vitest';

import { blockUser, ROOM_FIELDS, updatePrivacy } from '../support/profile-requests';
import { startTestServer } from '../support/test-server';
import {
  createMutualFollow,
  createTestUser,
  createTestUsers,
  fetchJson,
} from '../support/test-users';

const LATE_DATES = { moveInFrom: '2099-06-01', moveInTo: '2099-07-01' };

async function fetchHiddenCount(viewer, query = '') {
  return (await fetchJson(viewer, `/profiles?isViable=true&${query}`)).hiddenProfiles.count;
}

test('isViable keeps viable profiles, and counts the others across all pages', async () => {
  const server = await startTestServer();
  const viewer = createTestUser(server, { acceptsPets: false });
  const viableUser = createTestUser(server, { cleanliness: 2 });
  createTestUser(server, { cleanliness: 1 });
  createTestUser(server, { hasPet: true });
  createTestUsers(server, 2, { ...ROOM_FIELDS, roomRent: 1201 });
  createTestUsers(server, 3, { ...LATE_DATES, cleanliness: 1, sleep: 'late' });

  expect(await fetchJson(viewer, '/profiles?isViable=true&limit=1')).toMatchObject({
    items: [{ userId: viableUser.userId }],
    hiddenProfiles: { count: 6, conflicts: ['moveInMismatch', 'rentAboveBudget', 'pets'] },
  });
});

test.each(['', 'isViable=false'])('"%s" hides nobody', async (query) => {
  const server = await startTestServer();
  createTestUser(server, LATE_DATES);

  const page = await fetchJson(createTestUser(server), `/profiles?${query}`);

  expect(page).toEqual({ items: [expect.anything()], nextCursor: null });
});

test('hiddenProfiles omits whom a block, a pause, a dealbreaker or another filter removes', async () => {
  const server = await startTestServer();
  const viewer = createTestUser(server);
  const [blocker, pausedUser] = createTestUsers(server, 3, LATE_DATES);
  await blockUser(blocker, viewer);
  await updatePrivacy(pausedUser, { isPaused: true });
  createTestUser(server, { ...LATE_DATES, acceptedGenders: ['man'] });
  createTestUser(server, { ...LATE_DATES, ...ROOM_FIELDS });

  expect(await fetchHiddenCount(viewer, 'role=seeker')).toBe(1);
});

test('dates that are limited to mutual follows conflict only for them', async () => {
  const server = await startTestServer();
  const [unrelatedUser, mutualUser] = createTestUsers(server, 2);
  const subject = createTestUser(server, LATE_DATES);
  await updatePrivacy(subject, { fieldVisibility: { moveIn: 'mutual' } });
  await createMutualFollow(subject, mutualUser);

  expect([await fetchHiddenCount(unrelatedUser), await fetchHiddenCount(mutualUser)]).toEqual([
    0, 1,
  ]);
});
