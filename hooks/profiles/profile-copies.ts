import { replaceEqualDeep } from '@tanstack/react-query';

import { REDACTED_FIELDS, removeMutualAttendee } from '@/hooks/profiles/profile-cache';
import type { RecordCache } from '@/services/api/RecordCache';
import type { Profile } from '@/types/api.generated';

const PROFILE_FIELD_NAMES = [
  ...(Object.keys(REDACTED_FIELDS) as (keyof Profile)[]),
  ...(['firstName', 'role', 'distanceBand', 'geohash5', 'neighborhoodLabel'] as const),
  ...(['searchStatus', 'isFollowing', 'isFollower', 'isMutual'] as const),
];

/** Omits the fields that a list adds to Profile, and sets each withheld field to undefined. */
function selectProfileFields(profile: Profile): Partial<Profile> {
  return Object.fromEntries(PROFILE_FIELD_NAMES.map((name) => [name, profile[name]]));
}

/** Overwrites each cached copy that differs from its counterpart in fetchedProfiles. */
export function replaceProfileCopies(recordCache: RecordCache, fetchedProfiles: Profile[]): void {
  const fieldsByUserId = new Map(
    fetchedProfiles.map((profile) => [profile.userId, selectProfileFields(profile)]),
  );
  for (const copy of recordCache.listProfiles()) {
    const { userId } = copy;
    const fields = fieldsByUserId.get(userId);
    if (!fields || replaceEqualDeep(fields, selectProfileFields(copy)) === fields) continue;
    recordCache.updateProfile({ userId, fields });
    if (!fields.isMutual) removeMutualAttendee(recordCache, userId);
    fieldsByUserId.delete(userId);
  }
}
