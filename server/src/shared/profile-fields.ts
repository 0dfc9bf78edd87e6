export const PROFILE_ROLES = ['seeker', 'holder'] as const;
export const SLEEP_SCHEDULES = ['early', 'normal', 'late'] as const;
export const SMOKING_HABITS = ['no', 'outside', 'yes'] as const;
export const GENDERS = ['woman', 'man', 'nonbinary'] as const;
/** The fields that a dealbreaker tests. Each is also a visibility key. */
export const DEALBREAKER_FIELDS = ['gender', 'smoking'] as const;

export type ProfileRole = (typeof PROFILE_ROLES)[number];
export type SleepSchedule = (typeof SLEEP_SCHEDULES)[number];
export type SmokingHabit = (typeof SMOKING_HABITS)[number];
export type Gender = (typeof GENDERS)[number];
export type DealbreakerField = (typeof DEALBREAKER_FIELDS)[number];

/** Amounts are in the profile's currency. */
export type RoomFields = {
  roomRent: number | null;
  roomAvailable: string | null;
  roomDescription: string;
  /** Monthly. 0 means that the rent includes them. */
  roomBills: number | null;
  roomDeposit: number | null;
  roomMinStayMonths: number | null;
  /** Includes the holder. */
  roomHousemateCount: number | null;
  isRoomFurnished: boolean | null;
  roomAreaLabel: string | null;
  /** The first is the cover. */
  roomPhotoUrls: string[];
};

export const EMPTY_ROOM: RoomFields = {
  roomRent: null,
  roomAvailable: null,
  roomDescription: '',
  roomBills: null,
  roomDeposit: null,
  roomMinStayMonths: null,
  roomHousemateCount: null,
  isRoomFurnished: null,
  roomAreaLabel: null,
  roomPhotoUrls: [],
};

/** Dates are YYYY-MM-DD strings, which sort chronologically. */
export type ProfileFields = RoomFields & {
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
  gender: Gender | null;
  /** Empty means anyone. */
  acceptedGenders: Gender[];
  requiresNonSmoker: boolean;
};

/** A profile as its owner sees it. */
export type OwnProfileFields = ProfileFields & {
  /** Fields that are present here but not visible to everyone, which no dealbreaker may read. */
  restrictedFields: DealbreakerField[];
};

/** A profile after redaction: a field that the viewer may not see is undefined. */
export type VisibleProfileFields = Pick<ProfileFields, 'firstName' | 'role'> &
  Partial<OwnProfileFields>;
