import { describe, expect, test } from 'vitest';

import { guests } from '../../src/database/schema/live-events';
import { setRsvpState } from '../../src/features/rsvps/rsvp-records';
import { MINUTE_MS } from '../../src/shared/durations';
import { PICK_WINDOW_MS } from '../../src/shared/picks';
import { banUser } from '../support/database-console';
import {
  addAbsentAttendee,
  cancelEvent,
  setAttendance,
  startRound,
} from '../support/event-scenarios';
import { addWalkIn } from '../support/live-event-requests';
import {
  createPick,
  createReciprocalPicks,
  deletePick,
  fetchPicks,
  finishRounds,
  setUpRunningRound,
} from '../support/pick-requests';
import { blockUser, reportUser } from '../support/profile-requests';
import { createProfileInput } from '../support/test-inputs';
import {
  createMutualFollow,
  createTestUser,
  fetchJson,
  fetchNotificationTypes,
} from '../support/test-users';

async function fetchIsMutual(user, { userId }) {
  return (await fetchJson(user, `/profiles/${userId}`)).isMutual;
}

async function fetchFollowNotificationTypes(user) {
  const types = await fetchNotificationTypes(user);
  return types.filter((type) => type === 'mutual' || type === 'newFollower');
}

function unfollowUser(user, { userId }) {
  return user.api.delete(`/follows/${userId}`).expect(200);
}

function setSearchStatus(user, searchStatus) {
  return user.api.put('/me/search-status').send({ searchStatus }).expect(200);
}

describe('matching', () => {
  test.each([
    ['the host finishes', ({ event }) => finishRounds(event)],
    [
      'the last round expires',
      ({ server, event }) => server.clock.setTime(event.startsAt, 10 * MINUTE_MS),
    ],
    ['the event is cancelled', ({ event }) => cancelEvent(event)],
    [
      'the event ends during a pause',
      async ({ server, event }) => {
        await event.host.api.patch(`${event.path}/rounds/current`).send({ isPaused: true });
        server.clock.setTime(event.endsAt);
      },
    ],
  ])('creates one mutual follow and one notification each when %s', async (_name, finish) => {
    const scenario = await setUpRunningRound({ roundCount: 1 });
    const { server, event, first, second } = scenario;
    await createReciprocalPicks(event, first, second);
    await server.runJobs();
    expect(await fetchIsMutual(first, second)).toBe(false);

    await finish(scenario);
    await server.runJobs();
    await server.runJobs();

    for (const user of [first, second]) {
      expect(await fetchFollowNotificationTypes(user)).toEqual(['mutual']);
      const { follows } = await fetchJson(user, '/me/export');
      expect(follows).toMatchObject([{ sourceEventId: event.id }]);
    }
  });

  test('shows a match with its contactText on the first read, before the job has run', async () => {
    const { server, event, first, second, third } = await setUpRunningRound();
    await second.api.put('/me/privacy').send({ contactText: '@second' }).expect(200);
    await createReciprocalPicks(event, first, second);
    await createPick(event, first, third).expect(204);
    server.clock.setTime(event.endsAt);

    expect(await fetchPicks(first, event)).toMatchObject({
      areRoundsFinished: true,
      pendingUserIds: [third.userId],
      matches: [{ userId: second.userId, isMutual: true, contactText: '@second' }],
    });
  });

  test('matches a pick at once until 7 days after endsAt', async () => {
    const { server, event, first, second } = await setUpRunningRound();
    await createPick(event, first, second).expect(204);
    server.clock.setTime(event.endsAt, PICK_WINDOW_MS - 1);
    await server.runJobs();

    await createPick(event, second, first).expect(204);

    expect(await fetchIsMutual(first, second)).toBe(true);
  });

  test('leaves a later unfollow standing after a repeated pick and a second finish', async () => {
    const { server, event, first, second } = await setUpRunningRound();
    await createReciprocalPicks(event, first, second);
    await finishRounds(event);
    await unfollowUser(first, second);

    await startRound(event, 2).expect(200);
    await createReciprocalPicks(event, first, second);
    await finishRounds(event);
    await server.runJobs();

    expect(await fetchIsMutual(first, second)).toBe(false);
  });

  test('sends no further notification when a match unfollows and follows again', async () => {
    const { event, first, second } = await setUpRunningRound();
    await createReciprocalPicks(event, first, second);
    await finishRounds(event);

    await unfollowUser(first, second);
    await createMutualFollow(first, second);

    expect(await fetchFollowNotificationTypes(second)).toEqual(['mutual']);
  });

  test('notifies nobody about a pair that is already mutual', async () => {
    const { event, first, second } = await setUpRunningRound();
    await createMutualFollow(first, second);
    const expectedTypes = await fetchFollowNotificationTypes(first);
    await createReciprocalPicks(event, first, second);

    await finishRounds(event);

    expect(await fetchFollowNotificationTypes(first)).toEqual(expectedTypes);
  });

  test('waits for the profile of a web guest', async () => {
    const { server, event, first } = await setUpRunningRound();
    const { context } = server;
    const webGuest = createTestUser(server, { hasProfile: false });
    const { userId } = webGuest;
    context.database.insert(guests).values({ userId, firstName: 'Ben', role: 'seeker' }).run();
    setRsvpState(context, event.id, userId, 'checkedIn');
    await createReciprocalPicks(event, first, webGuest);
    await finishRounds(event);
    expect(await fetchPicks(first, event)).toMatchObject({ pendingUserIds: [userId], matches: [] });

    await webGuest.api.put('/me/profile').send(createProfileInput()).expect(200);
    await server.runJobs();

    expect(await fetchIsMutual(first, webGuest)).toBe(true);
  });
});

describe('revocation', () => {
  test.each([
    ['an undo', ({ event, first, second }) => deletePick(event, first, second).expect(204)],
    ['a report', ({ first, second }) => reportUser(first, second)],
    ['an unfollow', ({ first, second }) => unfollowUser(first, second)],
    [
      'a block that was lifted',
      async ({ first, second }) => {
        await blockUser(second, first);
        await second.api.delete(`/blocks/${first.userId}`).expect(204);
      },
    ],
    ...['first', 'second'].map((name) => [
      `a finished and resumed search of the ${name} user`,
      async (scenario) => {
        await setSearchStatus(scenario[name], 'found');
        await setSearchStatus(scenario[name], 'active');
      },
    ]),
  ])('deletes a pending pick on %s', async (_name, revokePick) => {
    const scenario = await setUpRunningRound();
    const { event, first, second } = scenario;
    await createReciprocalPicks(event, first, second);

    await revokePick(scenario);
    await finishRounds(event);

    expect(await fetchPicks(first, event)).toMatchObject({ pendingUserIds: [], matches: [] });
    expect(await fetchIsMutual(first, second)).toBe(false);
  });

  test.each([
    ['report', reportUser],
    ['unfollow', unfollowUser],
    [
      'reverted unfollow',
      async (first, second) => {
        await unfollowUser(first, second);
        await first.api.post('/follows').send({ followeeId: second.userId }).expect(200);
      },
    ],
  ])('discards a queued pick that predates a %s, and keeps a later one', async (_name, revoke) => {
    const { server, event, first, second } = await setUpRunningRound();
    await first.api.post('/follows').send({ followeeId: second.userId }).expect(200);
    server.clock.setTime(event.startsAt, MINUTE_MS);
    await revoke(first, second);

    await createPick(event, first, second).send({ occurredAt: event.startsAt }).expect(204);
    expect((await fetchPicks(first, event)).pendingUserIds).toEqual([]);

    await createPick(event, first, second).expect(204);
    expect((await fetchPicks(first, event)).pendingUserIds).toEqual([second.userId]);
  });

  test('does not match a banned user', async () => {
    const { server, event, first, second } = await setUpRunningRound();
    await createReciprocalPicks(event, first, second);
    banUser(server, second);

    await finishRounds(event);

    expect(await fetchPicks(first, event)).toMatchObject({ pendingUserIds: [], matches: [] });
    expect((await fetchJson(event.host, `${event.path}/summary`)).mutualFollowCount).toBe(0);
  });

  test('does not match a user whose check-in was undone', async () => {
    const { server, event, first } = await setUpRunningRound();
    const lateUser = await addAbsentAttendee(server, event);
    await setAttendance(event, lateUser, 'checkedIn').expect(204);
    await createReciprocalPicks(event, first, lateUser);
    await setAttendance(event, lateUser, 'absent').expect(204);

    await finishRounds(event);

    expect(await fetchIsMutual(first, lateUser)).toBe(false);
  });

  test('refuses an undo once the pick is matched', async () => {
    const { event, first, second } = await setUpRunningRound();
    await createReciprocalPicks(event, first, second);
    await finishRounds(event);

    const { body } = await deletePick(event, first, second).expect(409);

    expect(body.code).toBe('PICK_MATCHED');
  });

  test('exports a pick until 7 days after endsAt, and then deletes it', async () => {
    const { server, event, first, second } = await setUpRunningRound();
    await createPick(event, first, second).expect(204);
    expect((await fetchJson(first, '/me/export')).picks).toMatchObject([
      { targetId: second.userId },
    ]);

    server.clock.setTime(event.endsAt, PICK_WINDOW_MS);
    await server.runJobs();

    expect((await fetchJson(first, '/me/export')).picks).toEqual([]);
  });
});

test.each([
  ['by the host', 'NOT_CHECKED_IN', ({ event }) => ({ picker: event.host })],
  [
    'by an absent user',
    'NOT_CHECKED_IN',
    async ({ server, event }) => ({ picker: await addAbsentAttendee(server, event) }),
  ],
  [
    'by a user who found someone',
    'SEARCH_FINISHED',
    ({ first }) => setSearchStatus(first, 'found'),
  ],
  [
    'of a user who found someone',
    'SEARCH_FINISHED',
    ({ second }) => setSearchStatus(second, 'found'),
  ],
  [
    'of an absent user',
    'PROFILE_NOT_FOUND',
    async ({ server, event }) => ({ target: await addAbsentAttendee(server, event) }),
  ],
  ['of an unknown user', 'PROFILE_NOT_FOUND', () => ({ target: { userId: 'unknown' } })],
  ['of a blocker', 'PROFILE_NOT_FOUND', ({ first, second }) => blockUser(second, first)],
  [
    'of a walk-in',
    'TARGET_IS_WALK_IN',
    async ({ event }) => ({ target: (await addWalkIn(event)).body }),
  ],
  ['of the picker', 'VALIDATION_FAILED', ({ first }) => ({ target: first })],
  [
    '7 days after endsAt',
    'PICKS_CLOSED',
    ({ server, event }) => server.clock.setTime(event.endsAt, PICK_WINDOW_MS),
  ],
])('refuses a pick %s with %s', async (_name, expectedCode, arrange) => {
  const scenario = await setUpRunningRound();
  const { picker = scenario.first, target = scenario.second } = (await arrange(scenario)) ?? {};

  const { body } = await createPick(scenario.event, picker, target);

  expect(body.code).toBe(expectedCode);
});
