import type { IconLabel } from '@/constants/icons';
import {
  calculateScoreBreakdown,
  type ScoreCategory,
} from '@/server/src/shared/compatibility-score';
import { type Conflict, findConflicts } from '@/server/src/shared/conflicts';
import type { ProfileFields, VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { CATEGORY_LABELS, SLEEP_LABELS } from '@/utils/profiles/profile-labels';

const SCALE_MIDPOINT = 3;

/** A conflict replaces whatever else would be said of its category. */
export const CONFLICT_CATEGORIES: Partial<Record<Conflict, ScoreCategory>> = {
  pets: 'pets',
  smoking: 'smoking',
  rentAboveBudget: 'budget',
  moveInMismatch: 'moveIn',
  budgetMismatch: 'budget',
};

const SLEEP_PHRASES = {
  early: 'Both early birds',
  normal: 'Same sleep hours',
  late: 'Both night owls',
};
const SMOKING_PHRASES = { no: 'Neither smokes', outside: 'Both smoke outside', yes: 'Both smoke' };
const SCALE_PHRASES = {
  cleanliness: { low: 'Both easygoing', middle: 'Equally tidy', high: 'Both tidy' },
  social: { low: 'Both like space', middle: 'Equally social', high: 'Both sociable' },
  guests: { low: 'Both host rarely', middle: 'Agree on guests', high: 'Both love hosting' },
  noise: { low: 'Both like it quiet', middle: 'Agree on noise', high: 'Both like it lively' },
};

/** Describes a category in which the other profile earns full points against viewer. */
export function describeAgreement(category: ScoreCategory, viewer: ProfileFields): string {
  switch (category) {
    case 'sleep':
      return SLEEP_PHRASES[viewer.sleep];
    case 'smoking':
      return SMOKING_PHRASES[viewer.smoking];
    case 'budget':
      return 'Budgets line up';
    case 'pets':
      return 'Agree on pets';
    case 'moveIn':
      return 'Dates line up';
    default: {
      const phrases = SCALE_PHRASES[category];
      if (viewer[category] === SCALE_MIDPOINT) return phrases.middle;
      return viewer[category] < SCALE_MIDPOINT ? phrases.low : phrases.high;
    }
  }
}

/** Lists the categories that earn full points and have no conflict, by descending weight. */
export function listMatchReasons(
  viewer: ProfileFields,
  profile: VisibleProfileFields,
): IconLabel[] {
  const conflictCategories = findConflicts(viewer, profile).map(
    (conflict) => CONFLICT_CATEGORIES[conflict],
  );
  return calculateScoreBreakdown(viewer, profile)
    .filter(
      ({ category, points, weight }) => points === weight && !conflictCategories.includes(category),
    )
    .sort((first, second) => second.weight - first.weight)
    .map(({ category }) => ({
      label: describeAgreement(category, viewer),
      icon: category === 'sleep' ? SLEEP_LABELS[viewer.sleep].icon : CATEGORY_LABELS[category].icon,
    }));
}
