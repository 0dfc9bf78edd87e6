export type Range = { readonly min: number; readonly max: number };

/** Allowed lengths of user text, in Unicode code points. */
export const TEXT_LENGTHS = {
  firstName: { min: 1, max: 30 },
  bio: { min: 0, max: 300 },
  roomDescription: { min: 0, max: 500 },
  neighborhoodLabel: { min: 0, max: 100 },
  contactText: { min: 0, max: 100 },
  searchText: { min: 0, max: 100 },
  title: { min: 3, max: 80 },
  description: { min: 0, max: 1000 },
  venueName: { min: 1, max: 80 },
  venueAddress: { min: 1, max: 200 },
  hostMessage: { min: 1, max: 500 },
  reason: { min: 1, max: 300 },
  note: { min: 0, max: 500 },
  message: { min: 1, max: 2000 },
  viewingAddress: { min: 1, max: 200 },
  videoUrl: { min: 1, max: 500 },
} as const satisfies Record<string, Range>;

export const NUMBER_RANGES = {
  scale: { min: 1, max: 5 },
  // Monthly rents reach eight digits in currencies such as VND and IDR.
  amount: { min: 0, max: 999_999_999 },
  roomMinStayMonths: { min: 1, max: 36 },
  roomHousemateCount: { min: 1, max: 20 },
  radiusKm: { min: 1, max: 50 },
  capacity: { min: 4, max: 60 },
  roundMinutes: { min: 3, max: 10 },
  roundCount: { min: 1, max: 30 },
} as const satisfies Record<string, Range>;

export const MIN_AGE_YEARS = 18;
export const MIN_BIRTH_YEAR = 1900;
export const MAX_EMAIL_LENGTH = 254;
export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;
export const SIGN_IN_CODE_RESEND_SECONDS = 60;
export const DEFAULT_ROUND_COUNT = 10;
export const DEFAULT_PAGE_SIZE = 20;
export const MAX_PAGE_SIZE = 100;
export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_MEGAPIXELS = 50;
export const REPORTED_MESSAGE_COUNT = 50;
export const ENDED_CONVERSATION_DAYS = 14;
