import { z } from 'zod';

import {
  GENDERS,
  PROFILE_ROLES,
  SLEEP_SCHEDULES,
  SMOKING_HABITS,
} from '@/server/src/shared/profile-fields';
import type { OwnProfile } from '@/types/api.generated';
import { formatNumber } from '@/utils/text/format-number';

const DEFAULT_RADIUS_KM = 5;

/** What the form holds while it is filled in: text as typed, and null for no choice yet. */
export const formValuesSchema = z.object({
  firstName: z.string(),
  birthYear: z.string(),
  role: z.enum(PROFILE_ROLES).nullable(),
  bio: z.string(),
  isAdult: z.boolean(),
  acceptsTerms: z.boolean(),
  sleep: z.enum(SLEEP_SCHEDULES).nullable(),
  cleanliness: z.number().nullable(),
  social: z.number().nullable(),
  guests: z.number().nullable(),
  noise: z.number().nullable(),
  smoking: z.enum(SMOKING_HABITS).nullable(),
  gender: z.enum(GENDERS).nullable().default(null),
  acceptedGenders: z.array(z.enum(GENDERS)).default([]),
  requiresNonSmoker: z.boolean().default(false),
  currency: z.string(),
  roomRent: z.string(),
  roomAvailable: z.string().nullable(),
  roomDescription: z.string().default(''),
  roomBills: z.string().default(''),
  roomDeposit: z.string().default(''),
  roomMinStayMonths: z.number().nullable().default(null),
  roomHousemateCount: z.number().nullable().default(null),
  isRoomFurnished: z.boolean().nullable().default(null),
  roomAreaLabel: z.string().nullable().default(null),
  budgetMin: z.string(),
  budgetMax: z.string(),
  moveInFrom: z.string().nullable(),
  moveInTo: z.string().nullable(),
  hasPet: z.boolean(),
  acceptsPets: z.boolean(),
  searchCenter: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  /** Null stands for the name nearest searchCenter. */
  neighborhoodLabel: z.string().nullable().default(null),
  radiusKm: z.number(),
  showOnMap: z.boolean(),
});

export type ProfileFormValues = z.infer<typeof formValuesSchema>;
export type ProfileFieldName = keyof ProfileFormValues;

/** The pages of the form, in onboarding order. */
export const PROFILE_SECTIONS = ['basics', 'lifestyle', 'housing', 'location'] as const;
export type ProfileSection = (typeof PROFILE_SECTIONS)[number];

export const SECTION_FIELD_NAMES: Record<ProfileSection, ProfileFieldName[]> = {
  basics: ['firstName', 'birthYear', 'role', 'bio', 'gender', 'isAdult', 'acceptsTerms'],
  lifestyle: [
    'sleep',
    'cleanliness',
    'social',
    'guests',
    'noise',
    'smoking',
    'acceptedGenders',
    'requiresNonSmoker',
  ],
  housing: [
    'currency',
    'roomRent',
    'roomAvailable',
    'roomDescription',
    'roomBills',
    'roomDeposit',
    'roomMinStayMonths',
    'roomHousemateCount',
    'isRoomFurnished',
    'roomAreaLabel',
    'budgetMin',
    'budgetMax',
    'moveInFrom',
    'moveInTo',
    'hasPet',
    'acceptsPets',
  ],
  location: ['searchCenter', 'neighborhoodLabel', 'radiusKm', 'showOnMap'],
};

export const profileDraftSchema = z.object({
  section: z.enum(PROFILE_SECTIONS),
  values: formValuesSchema,
});
export type ProfileDraft = z.infer<typeof profileDraftSchema>;

export function createEmptyProfileValues(currency: string): ProfileFormValues {
  return {
    firstName: '',
    birthYear: '',
    role: null,
    bio: '',
    isAdult: false,
    acceptsTerms: false,
    sleep: null,
    cleanliness: null,
    social: null,
    guests: null,
    noise: null,
    smoking: null,
    gender: null,
    acceptedGenders: [],
    requiresNonSmoker: false,
    currency,
    roomRent: '',
    roomAvailable: null,
    roomDescription: '',
    roomBills: '',
    roomDeposit: '',
    roomMinStayMonths: null,
    roomHousemateCount: null,
    isRoomFurnished: null,
    roomAreaLabel: null,
    budgetMin: '',
    budgetMax: '',
    moveInFrom: null,
    moveInTo: null,
    hasPet: false,
    acceptsPets: false,
    searchCenter: null,
    neighborhoodLabel: null,
    radiusKm: DEFAULT_RADIUS_KM,
    showOnMap: false,
  };
}

function formatOptionalAmount(amount: number | null): string {
  return amount === null ? '' : formatNumber(amount);
}

export function toProfileFormValues(profile: OwnProfile): ProfileFormValues {
  // Parsing drops the profile's other fields, such as photoUrl.
  return formValuesSchema.parse({
    ...createEmptyProfileValues(profile.currency),
    ...profile,
    birthYear: String(profile.birthYear),
    roomRent: formatOptionalAmount(profile.roomRent),
    roomBills: formatOptionalAmount(profile.roomBills),
    roomDeposit: formatOptionalAmount(profile.roomDeposit),
    budgetMin: formatNumber(profile.budgetMin),
    budgetMax: formatNumber(profile.budgetMax),
    searchCenter: profile.searchArea,
    neighborhoodLabel: profile.searchArea.neighborhoodLabel,
    radiusKm: profile.searchArea.radiusKm,
  } satisfies ProfileFormValues);
}
