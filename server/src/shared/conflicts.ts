import { findRejectedField } from './dealbreakers';
import { DAY_MS } from './durations';
import type { OwnProfileFields } from './profile-fields';

/** A field that the viewer may not see is undefined. */
type Profile = Partial<OwnProfileFields>;

const MAX_MOVE_IN_GAP_DAYS = 14;
const MAX_CACHED_DATE_COUNT = 10_000;

const timesByDate = new Map<string, number>();

/** Memoized, because Discover compares the same few hundred dates for every nearby profile. */
function parseDate(date: string): number {
  const cachedTime = timesByDate.get(date);
  if (cachedTime !== undefined) return cachedTime;
  if (timesByDate.size >= MAX_CACHED_DATE_COUNT) timesByDate.clear();
  const time = Date.parse(date);
  timesByDate.set(date, time);
  return time;
}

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

function exceedsMoveInGap(lastDate?: string, firstDate?: string | null): boolean {
  // Comparing the strings first spares most pairs the parsing.
  if (!lastDate || !firstDate || firstDate <= lastDate) return false;
  return parseDate(firstDate) - parseDate(lastDate) > MAX_MOVE_IN_GAP_DAYS * DAY_MS;
}

export function isRoomAvailableTooLate(holder: Profile, seeker: Profile): boolean {
  return seeker.role === 'seeker' && exceedsMoveInGap(seeker.moveInTo, holder.roomAvailable);
}

function hasMoveInMismatch(first: Profile, second: Profile): boolean {
  return (
    exceedsMoveInGap(first.moveInTo, second.moveInFrom) ||
    exceedsMoveInGap(second.moveInTo, first.moveInFrom) ||
    isRoomAvailableTooLate(first, second) ||
    isRoomAvailableTooLate(second, first)
  );
}

function isBudgetBelow({ budgetMax }: Profile, { budgetMin }: Profile): boolean {
  return budgetMax !== undefined && budgetMin !== undefined && budgetMax < budgetMin;
}

function hasBudgetMismatch(first: Profile, second: Profile): boolean {
  return (
    first.role === 'seeker' &&
    second.role === 'seeker' &&
    first.currency === second.currency &&
    (isBudgetBelow(first, second) || isBudgetBelow(second, first))
  );
}

export const CONFLICTS = [
  'dealbreaker',
  'pets',
  'smoking',
  'rentAboveBudget',
  'bothHaveRoom',
  'moveInMismatch',
  'budgetMismatch',
] as const;

export type Conflict = (typeof CONFLICTS)[number];

// Discover tests every nearby profile, and a table of functions is slower than this switch.
export function hasConflict(conflict: Conflict, first: Profile, second: Profile): boolean {
  switch (conflict) {
    case 'dealbreaker':
      return (findRejectedField(first, second) ?? findRejectedField(second, first)) !== undefined;
    case 'pets':
      return hasPetConflict(first, second);
    case 'smoking':
      return hasSmokingConflict(first, second);
    case 'rentAboveBudget':
      return isRentAboveBudget(first, second) || isRentAboveBudget(second, first);
    case 'bothHaveRoom':
      return first.role === 'holder' && second.role === 'holder';
    case 'moveInMismatch':
      return hasMoveInMismatch(first, second);
    case 'budgetMismatch':
      return hasBudgetMismatch(first, second);
  }
}

/** Lists the conflicts that the visible fields show. A hidden or missing value never conflicts. */
export function findConflicts(first: Profile, second: Profile): Conflict[] {
  return CONFLICTS.filter((conflict) => hasConflict(conflict, first, second));
}

export function isViable(first: Profile, second: Profile): boolean {
  return !CONFLICTS.some((conflict) => hasConflict(conflict, first, second));
}
