import type { CategoryScore, ScoreCategory } from '@/server/src/shared/compatibility-score';
import type { ProfileFields, VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { formatBudget, formatMoveInWindow } from '@/utils/profiles/format-profile';
import { describeAgreement } from '@/utils/profiles/match-reasons';
import { PRIVATE_LABEL, SLEEP_LABELS } from '@/utils/profiles/profile-labels';
import { SCALE_COMPARATIVES, SCALE_VALUE_LABELS } from '@/utils/profiles/scale-value-labels';
import { formatNumber } from '@/utils/text/format-number';

export const HALF_WEIGHT_PHRASE = 'Counts as half';
const SMOKING_PHRASES = { no: 'Doesn’t smoke', outside: 'Smokes outside', yes: 'Smokes' };

function describePets({ hasPet, acceptsPets }: VisibleProfileFields): string | undefined {
  if (hasPet === undefined) return undefined;
  if (hasPet) return acceptsPets ? 'Has a pet, accepts others' : 'Has a pet, wants no others';
  return acceptsPets ? 'Accepts pets' : 'Wants no pets';
}

/** Describes one profile's answer, or returns undefined when the answer is hidden. */
export function describeCategoryValue(
  category: ScoreCategory,
  profile: VisibleProfileFields,
): string | undefined {
  switch (category) {
    case 'sleep':
      return profile.sleep && SLEEP_LABELS[profile.sleep].label;
    case 'smoking':
      return profile.smoking && SMOKING_PHRASES[profile.smoking];
    case 'budget':
      return formatBudget(profile);
    case 'pets':
      return describePets(profile);
    case 'moveIn':
      return formatMoveInWindow(profile);
    default: {
      const value = profile[category];
      return value === undefined ? undefined : SCALE_VALUE_LABELS[category][value - 1];
    }
  }
}

/** Describes profile's answer relative to viewer's. */
export function describeComparison(
  { category, points, weight, isPrivate }: CategoryScore,
  viewer: ProfileFields,
  profile: VisibleProfileFields,
): string {
  const value = describeCategoryValue(category, profile);
  if (value === undefined) return HALF_WEIGHT_PHRASE;
  // A visible budget scores as private when the currencies differ.
  if (isPrivate) return `${value}\n${HALF_WEIGHT_PHRASE}`;
  if (category === 'budget' || category === 'moveIn') return value;
  if (category === 'pets') return points === weight ? 'No conflict' : 'Conflict';
  if (points === weight) return describeAgreement(category, viewer);
  if (category === 'sleep' || category === 'smoking') return value;

  const difference = Number(profile[category]) - viewer[category];
  const comparative = SCALE_COMPARATIVES[category][difference < 0 ? 'lower' : 'higher'];
  return `${Math.abs(difference) === 1 ? 'A bit' : 'Much'} ${comparative}`;
}

/** Gives both answers and the points in words, for a screen reader. */
export function describeCategoryScore(
  { category, points, weight, isPrivate }: CategoryScore,
  viewer: ProfileFields,
  profile: VisibleProfileFields,
): string {
  return [
    `${profile.firstName}: ${describeCategoryValue(category, profile) ?? PRIVATE_LABEL}.`,
    `You: ${describeCategoryValue(category, viewer)}.`,
    ...(isPrivate ? [`${HALF_WEIGHT_PHRASE}.`] : []),
    `${formatNumber(points)} of ${weight} points.`,
  ].join(' ');
}
