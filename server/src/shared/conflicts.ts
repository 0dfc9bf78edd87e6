import type { ProfileFields } from './profile-fields';

export type Conflict = 'pets' | 'smoking' | 'rentAboveBudget' | 'bothHaveRoom';

type Profile = Partial<ProfileFields>;

export function hasPetConflict(first: Profile, second: Profile): boolean {
  return (
    (first.hasPet === true && second.acceptsPets === false) ||
    (second.hasPet === true && first.acceptsPets === false)
  );
}

function hasSmokingConflict(first: Profile, second: Profile): boolean {
  return (
    (first.smoking === 'no' && second.smoking === 'yes') ||
    (first.smoking === 'yes' && second.smoking === 'no')
  );
}

function isRentAboveBudget(holder: Profile, seeker: Profile): boolean {
  return (
    seeker.role === 'seeker' &&
    holder.currency === seeker.currency &&
    typeof holder.roomRent === 'number' &&
    seeker.budgetMax !== undefined &&
    holder.roomRent > seeker.budgetMax
  );
}

/** Lists the conflicts that the visible fields show. A hidden field never conflicts. */
export function findConflicts(first: Profile, second: Profile): Conflict[] {
  const conflicts: Conflict[] = [];
  if (hasPetConflict(first, second)) conflicts.push('pets');
  if (hasSmokingConflict(first, second)) conflicts.push('smoking');
  if (isRentAboveBudget(first, second) || isRentAboveBudget(second, first)) {
    conflicts.push('rentAboveBudget');
  }
  if (first.role === 'holder' && second.role === 'holder') conflicts.push('bothHaveRoom');
  return conflicts;
}
