import { QueryClient } from '@tanstack/react-query';

import { createEventQueryKey } from '@/hooks/app/query-keys';
import { getConnectionsKey } from '@/hooks/connections/connection-cache';
import { rankedProfileRecords } from '@/hooks/discover/use-ranked-profiles';
import { getEventKey } from '@/hooks/events/event-cache';
import { MET_PROFILES_KEY } from '@/hooks/live-event/use-met-profiles';
import { getRoundKey } from '@/hooks/live-event/use-round';
import { NOTIFICATIONS_KEY } from '@/hooks/notifications/use-notifications';
import {
  redactCachedProfile,
  removeCachedProfile,
  setCachedFollowState,
} from '@/hooks/profiles/profile-cache';
import { QUERY_RECORDS } from '@/hooks/shell/query-records';
import { RecordCache } from '@/services/api/RecordCache';
import { applyFollowing } from '@/utils/connections/follow-state';

const ATTENDEES_KEY = createEventQueryKey({ eventId: 'event', resource: 'attendees' });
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
    [NOTIFICATIONS_KEY, createPages([{ id: 'notification', profile: MUTUAL_SUMMARY }])],
    [rankedProfileRecords.queryKey, createPages([PROFILE])],
    [getConnectionsKey('mutual'), createPages([PROFILE], { counts })],
    [MET_PROFILES_KEY, createPages([{ ...PROFILE, roundNumber: 5 }], { guests: [SUMMARY] })],
    [getRoundKey('event'), { partner: PROFILE, startedTables: [{ partner: SUMMARY }] }],
    [getRoundKey('other'), { guestPartner: SUMMARY, nextTables: [{ partner: SUMMARY }] }],
    [getEventKey('event'), { mutualAttendees: [SUMMARY] }],
    [ATTENDEES_KEY, createPages([{ ...SUMMARY, state: 'confirmed' }])],
  ];
  for (const [queryKey, data] of entries)
    queryClient.setQueryData(queryKey, data, { updatedAt: UPDATED_AT });
  return new RecordCache(queryClient, QUERY_RECORDS);
}

function listKeysContaining(recordCache, text) {
  return recordCache.queryClient
    .getQueriesData({})
    .filter(([, data]) => JSON.stringify(data).includes(text))
    .map(([queryKey]) => queryKey);
}

function createCacheAfterUnfollow() {
  const recordCache = createCache();
  setCachedFollowState(recordCache, PROFILE, applyFollowing(PROFILE, false));
  return recordCache;
}

test('findProfile returns the latest whole profile', () => {
  const recordCache = createCache();
  const profile = { ...PROFILE, bio: 'Baker' };
  recordCache.queryClient.setQueryData(
    getRoundKey('event'),
    { partner: profile },
    { updatedAt: 2000 },
  );
  recordCache.queryClient.setQueryData(NOTIFICATIONS_KEY, (data) => data, { updatedAt: 3000 });

  expect(recordCache.findProfile('priya')).toEqual({ record: profile, updatedAt: 2000 });
});

test('an unfollow updates the follow state in every response', () => {
  expect(listKeysContaining(createCacheAfterUnfollow(), '"isFollowing":true')).toEqual([]);
});

test('an unfollow removes contactText and event attendance', () => {
  const recordCache = createCacheAfterUnfollow();

  expect(listKeysContaining(recordCache, '555-0142')).toEqual([]);
  expect(recordCache.queryClient.getQueryData(getEventKey('event'))).toEqual({
    mutualAttendees: [],
  });
});

test('an update keeps dataUpdatedAt and pageParams', () => {
  const state = createCacheAfterUnfollow().queryClient.getQueryState(getConnectionsKey('mutual'));

  expect(state.dataUpdatedAt).toBe(UPDATED_AT);
  expect(state.data.pageParams).toStrictEqual([undefined]);
});

test('redactCachedProfile keeps the fields that belong to the list', () => {
  const recordCache = createCacheAfterUnfollow();

  redactCachedProfile(recordCache, 'priya', {});

  const [metProfile] = recordCache.queryClient.getQueryData(MET_PROFILES_KEY).pages[0].items;
  expect(metProfile).toMatchObject({ roundNumber: 5, bio: undefined });
});

test('redactCachedProfile ignores a user who was followed again', () => {
  const recordCache = createCache();

  redactCachedProfile(recordCache, 'priya', { isFollowing: false });

  expect(recordCache.findProfile('priya').record).toEqual(PROFILE);
});

test('removeCachedProfile leaves the user only in the attendee list of a host', () => {
  const recordCache = createCache();

  removeCachedProfile(recordCache, 'priya');

  expect(listKeysContaining(recordCache, 'Priya')).toEqual([ATTENDEES_KEY]);
});

test('removeCachedProfile decrements the connection counts', () => {
  const recordCache = createCache();

  removeCachedProfile(recordCache, 'priya');

  const [page] = recordCache.queryClient.getQueryData(getConnectionsKey('mutual')).pages;
  expect(page.counts).toEqual({ following: 0, followers: 0, mutual: 0 });
});
