import type { IconLabel } from '@/constants/icons';
import type { ProfileFields } from '@/server/src/shared/profile-fields';
import { CATEGORY_LABELS, SLEEP_LABELS } from '@/utils/profiles/profile-labels';
import { SCALE_VALUE_LABELS } from '@/utils/profiles/scale-value-labels';

const SCALE_CATEGORIES = ['cleanliness', 'noise', 'social', 'guests'] as const;
// "In between" is clear only beside the other two options.
const SLEEP_TRAITS = {
  ...SLEEP_LABELS,
  normal: { ...SLEEP_LABELS.normal, label: 'Regular hours' },
};

function describePets({ hasPet, acceptsPets }: ProfileFields): string {
  if (hasPet) return acceptsPets ? 'Has a pet' : 'Has a pet, no others';
  return acceptsPets ? 'Pets OK' : 'No pets';
}

/** Describes each lifestyle answer in a word or two. */
export function listProfileTraits(profile: ProfileFields): IconLabel[] {
  return [
    SLEEP_TRAITS[profile.sleep],
    ...SCALE_CATEGORIES.map((category) => ({
      label: SCALE_VALUE_LABELS[category][profile[category] - 1] ?? '',
      icon: CATEGORY_LABELS[category].icon,
    })),
    { label: describePets(profile), icon: CATEGORY_LABELS.pets.icon },
  ];
}
