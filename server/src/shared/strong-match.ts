import { calculateCompatibilityScore } from './compatibility-score';
import { type Conflict, findConflicts } from './conflicts';
import type { OwnProfileFields } from './profile-fields';

const MIN_STRONG_MATCH_SCORE = 80;

// Each has an exact threshold, so a viewer who moved a date by one day, or a budget by 1, could
// read from strongMatchCount whether one person is going.
const IGNORED_CONFLICTS: Conflict[] = ['moveInMismatch', 'budgetMismatch', 'rentAboveBudget'];

export function isStrongMatch(
  first: Partial<OwnProfileFields>,
  second: Partial<OwnProfileFields>,
): boolean {
  return (
    calculateCompatibilityScore(first, second) >= MIN_STRONG_MATCH_SCORE &&
    findConflicts(first, second).every((conflict) => IGNORED_CONFLICTS.includes(conflict))
  );
}
