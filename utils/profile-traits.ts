import { CATEGORY_LABELS, type IconLabel, SLEEP_LABELS } from '@/constants/profile-labels';
import type { ProfileFields } from '@/server/src/shared/profile-fields';

const SCALE_CATEGORIES = ['cleanliness', 'noise', 'social', 'guests'] as const;

/** One label for each value from 1 to 5. */
const SCALE_TRAITS = {
  cleanliness: ['Very relaxed', 'Easygoing', 'Fairly tidy', 'Tidy', 'Spotless'],
  noise: ['Very quiet', 'Quiet', 'Some noise', 'Lively', 'Very lively'],
  social: ['Keeps to self', 'Likes space', 'Fairly social', 'Sociable', 'Very sociable'],
  guests: ['Rare guests', 'Few guests', 'Some guests', 'Often hosts', 'Loves hosting'],
};

function describePets({ hasPet, acceptsPets }: ProfileFields): string {
  if (hasPet) return acceptsPets ? 'Has a pet' : 'Has a pet, no others';
  return acceptsPets ? 'Pets OK' : 'No pets';
}

/** Describes each lifestyle answer in a word or two. */
export function listProfileTraits(profile: ProfileFields): IconLabel[] {
  return [
    SLEEP_LABELS[profile.sleep],
    ...SCALE_CATEGORIES.map((category) => ({
      label: SCALE_TRAITS[category][profile[category] - 1] ?? '',
      icon: CATEGORY_LABELS[category].icon,
    })),
    { label: describePets(profile), icon: CATEGORY_LABELS.pets.icon },
  ];
}
