import type { FollowState } from '@/types/api.generated';

/** The FollowState flag that puts a profile in each list of connections. */
export const RELATIONSHIP_FLAGS = {
  following: 'isFollowing',
  followers: 'isFollower',
  mutual: 'isMutual',
} as const satisfies Record<string, keyof FollowState>;

export type RelationshipType = keyof typeof RELATIONSHIP_FLAGS;
export const RELATIONSHIP_TYPES = Object.keys(RELATIONSHIP_FLAGS) as RelationshipType[];

export const UNCONNECTED_STATE = { isFollowing: false, isFollower: false, isMutual: false };

export function applyFollowing<Target extends FollowState>(
  target: Target,
  isFollowing: boolean,
): Target {
  return { ...target, isFollowing, isMutual: isFollowing && target.isFollower };
}

/** Returns counts after one profile's state changed from previous to next. */
export function adjustConnectionCounts(
  counts: Record<RelationshipType, number>,
  previous: FollowState,
  next: FollowState,
): Record<RelationshipType, number> {
  const adjustedCounts = { ...counts };
  for (const type of RELATIONSHIP_TYPES) {
    const flag = RELATIONSHIP_FLAGS[type];
    adjustedCounts[type] = Math.max(0, counts[type] + Number(next[flag]) - Number(previous[flag]));
  }
  return adjustedCounts;
}

/** Prefers mutual follows, then followers who await a follow back. */
export function selectInitialRelationshipType(
  counts: Record<RelationshipType, number>,
): RelationshipType {
  if (counts.mutual > 0) return 'mutual';
  return counts.followers > 0 ? 'followers' : 'following';
}
