import { expect, test, vi } from 'vitest';

import { DAY_MS, SECOND_MS } from '../../src/shared/durations';
import { banUser } from '../support/database-console';
import { installFakeTimers } from '../support/fake-timers';
import {
  blockUser,
  followUser,
  sendProfile,
  unfollowUser,
  updatePrivacy,
} from '../support/profile-requests';
import { connectStream } from '../support/stream-client';
import { startTestServer } from '../support/test-server';
import { createMutualFollow, createTestUsers } from '../support/test-users';

const COALESCING_TIMEOUT_MS = 3 * SECOND_MS;

/** Returns the messages that viewer receives for applyChange, and the expected update. */
async function recordMessages(connectUsers, applyChange) {
  const server = await startTestServer();
  installFakeTimers();
  const [viewer, subject] = createTestUsers(server, 2);
  await updatePrivacy(subject, { contactText: '555-0142', fieldVisibility: { bio: 'hidden' } });
  await connectUsers(viewer, subject);
  vi.advanceTimersByTime(2 * COALESCING_TIMEOUT_MS);
  const client = await connectStream(server, viewer);

  await applyChange({ server, viewer, subject });

  vi.advanceTimersByTime(COALESCING_TIMEOUT_MS);
  const update = { type: 'profileUpdated', userId: subject.userId };
  return { messages: await client.drainMessages(), update };
}

const REMOVALS = [
  ['a block', ({ subject, viewer }) => blockUser(subject, viewer)],
  [
    'a deletion and its purge',
    async ({ server, subject }) => {
      await subject.api.delete('/me').expect(204);
      await server.runJobs();
    },
  ],
  [
    'a ban and its purge',
    async ({ server, subject }) => {
      banUser(server, subject);
      await server.runJobs();
      server.clock.advanceBy(15 * DAY_MS);
      await server.runJobs();
    },
  ],
];

test.each([
  ...REMOVALS,
  ['an unfollow', ({ subject, viewer }) => unfollowUser(subject, viewer)],
  ['an unfollow on another phone', ({ subject, viewer }) => unfollowUser(viewer, subject)],
  [
    'searchStatus found',
    ({ subject }) =>
      subject.api.put('/me/search-status').send({ searchStatus: 'found' }).expect(200),
  ],
  ['removed contactText', ({ subject }) => updatePrivacy(subject, { contactText: '' })],
  ['leaving the map', ({ subject }) => updatePrivacy(subject, { showOnMap: false })],
  ['a visible edit', ({ subject }) => sendProfile(subject, { firstName: 'Mia' }).expect(200)],
])('sends a mutual follow one update for %s', async (_description, applyChange) => {
  const { messages, update } = await recordMessages(createMutualFollow, applyChange);

  expect(messages).toEqual([update]);
});

test.each(REMOVALS)('sends an unrelated user nothing for %s', async (_description, applyChange) => {
  expect((await recordMessages(() => {}, applyChange)).messages).toEqual([]);
});

test('sends nothing for an edit of a hidden field', async () => {
  const { messages } = await recordMessages(createMutualFollow, ({ subject }) =>
    sendProfile(subject, { bio: 'A new secret' }).expect(200),
  );

  expect(messages).toEqual([]);
});

test('sends a one-way follower nothing for a change of contactText', async () => {
  const { messages } = await recordMessages(followUser, ({ subject }) =>
    updatePrivacy(subject, { contactText: '555-0199' }),
  );

  expect(messages).toEqual([]);
});

test('coalesces a burst of changes into a first and a last update', async () => {
  const { messages, update } = await recordMessages(createMutualFollow, async ({ subject }) => {
    for (const contactText of 'abcde') await updatePrivacy(subject, { contactText });
  });

  expect(messages).toEqual([update, update]);
});
