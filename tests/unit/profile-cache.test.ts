import { QueryClient } from '@tanstack/react-query';

import {
  findCachedProfile,
  redactCachedProfile,
  removeCachedProfile,
  setCachedFollowState,
} from '@/hooks/profiles/profile-cache';
import { queryKeys } from '@/hooks/query-keys';
import { applyFollowing } from '@/utils/follow-state';

const UPDATED_AT = 1000;
const SUMMARY = { userId: 'priya', firstName: 'Priya' };
const MUTUAL_SUMMARY = { ...SUMMARY, isFollowing: true, isFollower: true, isMutual: true };
const PROFILE = { ...MUTUAL_SUMMARY, role: 'seeker', bio: 'Nurse', contactText: '555-0142' };

function createPages(items, pageFields = {}) {
  return { pages: [{ items, nextCursor: null, ...pageFields }], pageParams: [undefined] };
}

function createCache() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const counts = { following: 1, followers: 1, mutual: 1 };
  const entries = [
    [queryKeys.notifications, createPages([{ id: 'notification', profile: MUTUAL_SUMMARY }])],
    [queryKeys.rankedProfiles({}), createPages([PROFILE])],
    [queryKeys.connections('mutual'), createPages([PROFILE], { counts })],
    [queryKeys.metProfiles('event'), createPages([{ ...PROFILE, roundNumber: 5 }])],
    [queryKeys.currentRound('event'), { partner: PROFILE }],
    [queryKeys.event('event'), { mutualAttendees: [SUMMARY] }],
    [queryKeys.attendees('event'), createPages([{ ...SUMMARY, state: 'confirmed' }])],
  ];
  for (const [queryKey, data] of entries)
    queryClient.setQueryData(queryKey, data, { updatedAt: UPDATED_AT });
  return queryClient;
}

function listKeysContaining(queryClient, text) {
  return queryClient
    .getQueriesData({})
    .filter(([, data]) => JSON.stringify(data).includes(text))
    .map(([queryKey]) => queryKey);
}

function createCacheAfterUnfollow() {
  const queryClient = createCache();
  setCachedFollowState(queryClient, PROFILE, applyFollowing(PROFILE, false));
  return queryClient;
}

test('findCachedProfile returns the latest whole profile', () => {
  const queryClient = createCache();
  const profile = { ...PROFILE, bio: 'Baker' };
  queryClient.setQueryData(
    queryKeys.currentRound('event'),
    { partner: profile },
    { updatedAt: 2000 },
  );
  queryClient.setQueryData(queryKeys.notifications, (data) => data, { updatedAt: 3000 });

  expect(findCachedProfile(queryClient, 'priya')).toEqual({ record: profile, updatedAt: 2000 });
});

test('an unfollow updates the follow state in every response', () => {
  expect(listKeysContaining(createCacheAfterUnfollow(), '"isFollowing":true')).toEqual([]);
});

test('an unfollow removes contactText and event attendance', () => {
  const queryClient = createCacheAfterUnfollow();

  expect(listKeysContaining(queryClient, '555-0142')).toEqual([]);
  expect(queryClient.getQueryData(queryKeys.event('event'))).toEqual({ mutualAttendees: [] });
});

test('an update keeps dataUpdatedAt and pageParams', () => {
  const state = createCacheAfterUnfollow().getQueryState(queryKeys.connections('mutual'));

  expect(state.dataUpdatedAt).toBe(UPDATED_AT);
  expect(state.data.pageParams).toStrictEqual([undefined]);
});

test('redactCachedProfile keeps the fields that belong to the list', () => {
  const queryClient = createCacheAfterUnfollow();

  redactCachedProfile(queryClient, 'priya', {});

  const [metProfile] = queryClient.getQueryData(queryKeys.metProfiles('event')).pages[0].items;
  expect(metProfile).toMatchObject({ roundNumber: 5, bio: undefined });
});

test('redactCachedProfile ignores a user who was followed again', () => {
  const queryClient = createCache();

  redactCachedProfile(queryClient, 'priya', { isFollowing: false });

  expect(findCachedProfile(queryClient, 'priya').record).toEqual(PROFILE);
});

test('removeCachedProfile leaves the user only in the attendee list of a host', () => {
  const queryClient = createCache();

  removeCachedProfile(queryClient, 'priya');

  expect(listKeysContaining(queryClient, 'Priya')).toEqual([queryKeys.attendees('event')]);
});

test('removeCachedProfile decrements the connection counts', () => {
  const queryClient = createCache();

  removeCachedProfile(queryClient, 'priya');

  const [page] = queryClient.getQueryData(queryKeys.connections('mutual')).pages;
  expect(page.counts).toEqual({ following: 0, followers: 0, mutual: 0 });
});
