import { calculateCompatibilityScore } from './compatibility-score';
import { findConflicts } from './conflicts';
import type { ProfileFields } from './profile-fields';

const MIN_STRONG_MATCH_SCORE = 80;

export function isStrongMatch(
  first: Partial<ProfileFields>,
  second: Partial<ProfileFields>,
): boolean {
  return (
    calculateCompatibilityScore(first, second) >= MIN_STRONG_MATCH_SCORE &&
    findConflicts(first, second).length === 0
  );
}
