import type { IconLabel } from '@/constants/icons';
import type { ScoreCategory } from '@/server/src/shared/compatibility-score';
import type { Conflict } from '@/server/src/shared/conflicts';
import type {
  Gender,
  ProfileRole,
  SleepSchedule,
  SmokingHabit,
} from '@/server/src/shared/profile-fields';
import type { SearchStatus } from '@/server/src/shared/search-status';

export const PRIVATE_LABEL = 'Private';

export const ROLE_LABELS: Record<ProfileRole, string> = {
  seeker: 'Looking for a room',
  holder: 'Has a room',
};

const FOUND_LABELS: Record<ProfileRole, string> = { seeker: 'Found a home', holder: 'Room taken' };

export type RoleFields = { role: ProfileRole; searchStatus?: SearchStatus };

export function getRoleLabel({ role, searchStatus }: RoleFields): string {
  return searchStatus === 'found' ? FOUND_LABELS[role] : ROLE_LABELS[role];
}

export const GENDER_PLURALS: Record<Gender, string> = {
  woman: 'women',
  man: 'men',
  nonbinary: 'non-binary people',
};

export const SLEEP_LABELS: Record<SleepSchedule, IconLabel> = {
  early: { label: 'Early bird', icon: 'sunny' },
  normal: { label: 'In between', icon: 'partly-sunny' },
  late: { label: 'Night owl', icon: 'moon' },
};

export const SMOKING_LABELS: Record<SmokingHabit, string> = {
  no: 'No',
  outside: 'Outside only',
  yes: 'Yes',
};

export const CATEGORY_LABELS: Record<ScoreCategory, IconLabel> = {
  sleep: { label: 'Sleep', icon: 'moon' },
  cleanliness: { label: 'Cleanliness', icon: 'sparkles' },
  social: { label: 'Social', icon: 'chatbubbles' },
  guests: { label: 'Guests', icon: 'people' },
  noise: { label: 'Noise', icon: 'musical-notes' },
  smoking: { label: 'Smoking', icon: 'leaf' },
  budget: { label: 'Budget', icon: 'wallet' },
  pets: { label: 'Pets', icon: 'paw' },
  moveIn: { label: 'Move-in', icon: 'key' },
};

export const CONFLICT_LABELS: Record<Conflict, string> = {
  dealbreaker: 'Dealbreaker',
  pets: 'Pet conflict',
  smoking: 'Smoking conflict',
  rentAboveBudget: 'Rent above budget',
  bothHaveRoom: 'You both have a room',
  moveInMismatch: 'Dates don’t line up',
  budgetMismatch: 'Budgets don’t overlap',
};
