import { matchQuery, type QueryClient } from '@tanstack/react-query';

import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import { getNoteKey } from '@/hooks/notes/use-note';
import { NOTIFICATIONS_KEY } from '@/hooks/notifications/use-notifications';
import type { FollowTarget, RecordCache } from '@/services/api/RecordCache';
import type { FollowState, Profile } from '@/types/api.generated';

type PublicField = 'userId' | 'firstName' | 'role' | 'searchStatus' | keyof FollowState;
type LocationField = 'distanceBand' | 'geohash5' | 'neighborhoodLabel';

/** Every field that its owner can limit to mutual follows. */
export const REDACTED_FIELDS: Record<
  Exclude<keyof Profile, PublicField | LocationField>,
  undefined
> = {
  birthYear: undefined,
  photoUrl: undefined,
  bio: undefined,
  sleep: undefined,
  cleanliness: undefined,
  social: undefined,
  smoking: undefined,
  guests: undefined,
  noise: undefined,
  budgetMin: undefined,
  budgetMax: undefined,
  currency: undefined,
  moveInFrom: undefined,
  moveInTo: undefined,
  hasPet: undefined,
  acceptsPets: undefined,
  roomRent: undefined,
  roomAvailable: undefined,
  roomDescription: undefined,
  roomBills: undefined,
  roomDeposit: undefined,
  roomMinStayMonths: undefined,
  roomHousemateCount: undefined,
  isRoomFurnished: undefined,
  roomAreaLabel: undefined,
  roomPhotoUrls: undefined,
  gender: undefined,
  acceptedGenders: undefined,
  requiresNonSmoker: undefined,
  restrictedFields: undefined,
  contactText: undefined,
  sharedEvent: undefined,
};

export function removeMutualAttendee(recordCache: RecordCache, userId: string): void {
  recordCache.mapEvents((event) => ({
    ...event,
    mutualAttendees: event.mutualAttendees.filter((attendee) => attendee.userId !== userId),
  }));
}

/** Writes the follow state of target to every copy, with the fields that only mutuals receive. */
export function setCachedFollowState(
  recordCache: RecordCache,
  previous: FollowTarget,
  target: FollowTarget,
): void {
  const { userId, isFollowing, isFollower, isMutual } = target;
  const { contactText, sharedEvent }: Partial<Profile> = isMutual ? target : {};
  const fields = { isFollowing, isFollower, isMutual, contactText, sharedEvent };
  recordCache.updateProfile({ userId, fields, previous });
  if (!isMutual) removeMutualAttendee(recordCache, userId);
}

/** Leaves only publicFields in every copy, unless the user has been followed again since. */
export function redactCachedProfile(
  recordCache: RecordCache,
  userId: string,
  publicFields: Partial<Profile>,
): void {
  if (recordCache.findProfile(userId)?.record.isFollowing) return;
  recordCache.updateProfile({ userId, fields: { ...REDACTED_FIELDS, ...publicFields } });
}

/** A ranked list can hold hundreds of profiles, so its copies are updated from other responses. */
export function invalidateUnrankedProfiles(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    queryKey: queryKeyPrefixes.profiles,
    predicate: (query) => !matchQuery({ queryKey: queryKeyPrefixes.rankedProfiles }, query),
  });
}

/** Refetches the responses that depend on whom the user follows or blocks. */
export function invalidateRelationships(queryClient: QueryClient): void {
  invalidateUnrankedProfiles(queryClient);
  for (const queryKey of [queryKeyPrefixes.events, NOTIFICATIONS_KEY])
    void queryClient.invalidateQueries({ queryKey });
}

/** Removes a blocked or deleted user from every cached response. */
export function removeCachedProfile(recordCache: RecordCache, userId: string): void {
  recordCache.updateProfile({
    userId,
    fields: null,
    previous: recordCache.findProfile(userId)?.record,
  });
  removeMutualAttendee(recordCache, userId);
  recordCache.queryClient.removeQueries({ queryKey: getNoteKey(userId) });
}
