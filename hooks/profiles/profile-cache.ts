import type { QueryClient } from '@tanstack/react-query';

import { type FollowTarget, updateConnectionLists } from '@/hooks/connections/connection-cache';
import { findCachedRecord, updateCachedRecords } from '@/hooks/query-cache';
import { queryKeys } from '@/hooks/query-keys';
import type { FollowState, Profile, ProfileSummary } from '@/services/api/generated/ApiSchema';
import { UNCONNECTED_STATE } from '@/utils/follow-state';
import { isRecord, type JsonRecord } from '@/utils/json-records';

type PublicField = 'userId' | 'firstName' | 'role' | keyof FollowState;
type LocationField = 'distanceBand' | 'geohash5' | 'neighborhoodLabel';

/** Every field that its owner can limit to mutual follows. */
const REDACTED_FIELDS: Record<Exclude<keyof Profile, PublicField | LocationField>, undefined> = {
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
  contactText: undefined,
  sharedEvent: undefined,
};

/** A host's attendee list and the list of blocked users have no follow state, so never match. */
function isFollowTarget(value: unknown, userId: string): value is FollowTarget {
  return isRecord(value) && value.userId === userId && 'isFollowing' in value;
}

function omitMutualAttendee(record: JsonRecord, userId: string): JsonRecord {
  if (!Array.isArray(record.mutualAttendees)) return record;
  const mutualAttendees = record.mutualAttendees.filter(
    (attendee: ProfileSummary) => attendee.userId !== userId,
  );
  return { ...record, mutualAttendees };
}

/** Returns the most recently fetched copy of a whole profile. */
export function findCachedProfile(queryClient: QueryClient, userId: string) {
  return findCachedRecord(
    queryClient,
    (record): record is Profile => isFollowTarget(record, userId) && 'role' in record,
  );
}

/** Writes the follow state of target to every copy, with the fields that only mutuals receive. */
export function setCachedFollowState(
  queryClient: QueryClient,
  previous: FollowState,
  target: FollowTarget,
): void {
  const { userId, isFollowing, isFollower, isMutual } = target;
  const { contactText, sharedEvent }: Partial<Profile> = isMutual ? target : {};

  updateConnectionLists(queryClient, previous, target);
  updateCachedRecords(queryClient, (record) => {
    if (isFollowTarget(record, userId))
      return { ...record, isFollowing, isFollower, isMutual, contactText, sharedEvent };
    return isMutual ? record : omitMutualAttendee(record, userId);
  });
}

/** Leaves only publicFields in every copy, unless the user has been followed again since. */
export function redactCachedProfile(
  queryClient: QueryClient,
  userId: string,
  publicFields: Partial<Profile>,
): void {
  updateCachedRecords(queryClient, (record) =>
    isFollowTarget(record, userId) && !record.isFollowing
      ? { ...record, ...REDACTED_FIELDS, ...publicFields }
      : record,
  );
}

/** Refetches the responses that depend on whom the user follows or blocks. */
export function invalidateRelationships(queryClient: QueryClient): void {
  for (const queryKey of [queryKeys.profiles, queryKeys.events, queryKeys.notifications])
    void queryClient.invalidateQueries({ queryKey });
}

/** Removes a blocked or deleted user from every cached response. */
export function removeCachedProfile(queryClient: QueryClient, userId: string): void {
  const profile = findCachedProfile(queryClient, userId)?.record;
  if (profile) updateConnectionLists(queryClient, profile, { ...profile, ...UNCONNECTED_STATE });

  updateCachedRecords(queryClient, (record) => {
    const isNotificationAboutUser = isFollowTarget(record.profile, userId);
    if (isNotificationAboutUser || isFollowTarget(record, userId)) return undefined;
    return omitMutualAttendee(record, userId);
  });
  queryClient.removeQueries({ queryKey: queryKeys.note(userId) });
}
