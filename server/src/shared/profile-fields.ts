export const PROFILE_ROLES = ['seeker', 'holder'] as const;
export const SLEEP_SCHEDULES = ['early', 'normal', 'late'] as const;
export const SMOKING_HABITS = ['no', 'outside', 'yes'] as const;

export type ProfileRole = (typeof PROFILE_ROLES)[number];
export type SleepSchedule = (typeof SLEEP_SCHEDULES)[number];
export type SmokingHabit = (typeof SMOKING_HABITS)[number];

/** Dates are YYYY-MM-DD strings, which sort chronologically. */
export type ProfileFields = {
  firstName: string;
  role: ProfileRole;
  birthYear: number;
  photoUrl: string | null;
  bio: string;
  sleep: SleepSchedule;
  cleanliness: number;
  social: number;
  smoking: SmokingHabit;
  guests: number;
  noise: number;
  budgetMin: number;
  budgetMax: number;
  currency: string;
  moveInFrom: string;
  moveInTo: string;
  hasPet: boolean;
  acceptsPets: boolean;
  roomRent: number | null;
  roomAvailable: string | null;
};

/** A profile after redaction: a field that the viewer may not see is undefined. */
export type VisibleProfileFields = Pick<ProfileFields, 'firstName' | 'role'> &
  Partial<ProfileFields>;
