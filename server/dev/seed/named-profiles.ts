import type { ProfileInput } from '../../src/features/profiles/own-profile';
import type { Privacy } from '../../src/features/profiles/profile-records';
import { EMPTY_ROOM } from '../../src/shared/profile-fields';
import { VISIBILITY_KEYS } from '../../src/shared/redaction';
import { TEST_EMAILS } from '../test-logins';
import { getNewYorkDate } from './new-york-time';
import type { SampleProfile } from './profile-generator';

type NamedProfile = Partial<ProfileInput> & {
  email: string;
  firstName: string;
  privacy?: Partial<Privacy>;
};

const BED_STUY = { lat: 40.6872, lng: -73.9418, radiusKm: 5 };
const PARK_SLOPE = { lat: 40.6745, lng: -73.9765, radiusKm: 5 };
const WILLIAMSBURG = { lat: 40.7131, lng: -73.9502, radiusKm: 5 };
const FLATBUSH = { lat: 40.6365, lng: -73.9522, radiusKm: 8 };

/** The users whose follows, notes and RSVPs are scripted. Values override the Seeker's. */
export const NAMED_PROFILES = {
  seeker: {
    email: TEST_EMAILS.seeker,
    firstName: 'Maya',
    gender: 'woman',
    requiresNonSmoker: true,
    bio: 'Product designer, new to Brooklyn. Early runs, quiet evenings, dishes done before bed.',
    privacy: {
      contactText: 'Text me: (347) 555-0118',
      fieldVisibility: { budget: 'mutual', social: 'mutual', guests: 'hidden' },
    },
  },
  holder: {
    email: TEST_EMAILS.holder,
    firstName: 'Priya',
    gender: 'woman',
    acceptedGenders: ['woman'],
    requiresNonSmoker: true,
    birthYear: 1997,
    role: 'holder',
    bio: 'Nurse, Sunday baker, owner of one polite cat.',
    social: 4,
    budgetMin: 1100,
    budgetMax: 1500,
    hasPet: true,
    roomRent: 1350,
    roomBills: 80,
    roomDeposit: 1350,
    roomMinStayMonths: 6,
    roomHousemateCount: 1,
    isRoomFurnished: true,
    roomAreaLabel: 'Park Slope',
    roomDescription:
      'Sunny back room in a quiet brownstone. Laundry downstairs, five minutes to the train.',
    searchArea: PARK_SLOPE,
    privacy: { contactText: 'Text me: (718) 555-0142', fieldVisibility: { guests: 'hidden' } },
  },
  host: {
    email: TEST_EMAILS.host,
    firstName: 'Dana',
    gender: 'woman',
    birthYear: 1991,
    bio: 'I run roommate nights around Brooklyn, and met my own roommate at the first one.',
    sleep: 'late',
    social: 5,
    guests: 4,
    privacy: { contactText: 'dana@example.com' },
  },
  noah: {
    email: 'noah@example.com',
    firstName: 'Noah',
    gender: 'man',
    requiresNonSmoker: true,
    birthYear: 1998,
    bio: 'High school science teacher. Up at six, coffee made for two.',
    cleanliness: 5,
    social: 2,
    guests: 1,
    budgetMin: 1100,
    budgetMax: 1400,
    searchArea: { ...BED_STUY, lng: -73.933 },
    privacy: { contactText: 'noah.b@example.com' },
  },
  sofia: {
    email: 'sofia@example.com',
    firstName: 'Sofia',
    gender: 'woman',
    acceptedGenders: ['woman', 'nonbinary'],
    birthYear: 1996,
    bio: 'Book editor. I host one long dinner a month and do all the dishes.',
    sleep: 'normal',
    cleanliness: 3,
    social: 4,
    guests: 3,
    searchArea: WILLIAMSBURG,
  },
  amara: {
    email: 'amara@example.com',
    firstName: 'Amara',
    gender: 'woman',
    birthYear: 2000,
    bio: 'Law student who would love company on the apartment hunt.',
    sleep: 'normal',
    social: 4,
    noise: 3,
    budgetMin: 900,
    budgetMax: 1400,
    searchArea: FLATBUSH,
    privacy: { contactText: 'amara.o@example.com' },
  },
  theo: {
    email: 'theo@example.com',
    firstName: 'Theo',
    gender: 'man',
    birthYear: 1995,
    bio: 'I mix records late, always in headphones.',
    sleep: 'late',
    cleanliness: 3,
    social: 2,
    guests: 1,
    searchArea: WILLIAMSBURG,
  },
  luis: {
    email: 'luis@example.com',
    firstName: 'Luis',
    gender: 'man',
    birthYear: 1994,
    bio: 'Paramedic. Calm at work, calmer at home. I make a very good arroz con pollo.',
    sleep: 'normal',
    smoking: 'outside',
    cleanliness: 3,
    guests: 3,
    privacy: { contactText: 'Text me: (646) 555-0177' },
  },
  imani: {
    email: 'imani@example.com',
    firstName: 'Imani',
    gender: 'woman',
    birthYear: 1995,
    role: 'holder',
    bio: 'Ceramicist with a spare room and too many mugs.',
    roomRent: 1250,
  },
  longestText: {
    email: 'longest-text@example.com',
    firstName: 'María de los Ángeles Guadalupe',
    gender: 'woman',
    birthYear: 1993,
    role: 'holder',
    bio: 'Conservator of old maps, with a bright back room on the top floor of a brownstone. It has two windows, a deep closet and a radiator that sings in January. I cook on Sundays, call my mother on Mondays and am asleep by eleven. Looking for someone who will water the ferns while I travel for work trips.',
    sleep: 'normal',
    cleanliness: 2,
    social: 1,
    noise: 1,
    roomRent: 1475,
    searchArea: PARK_SLOPE,
    privacy: {
      contactText:
        'Email maria.de.los.angeles.guadalupe@example.com, or text (718) 555-0163 on weekdays after 6 please.',
    },
  },
  allPrivate: {
    email: 'all-private@example.com',
    firstName: 'Robin',
    gender: 'nonbinary',
    bio: 'I prefer to introduce myself in person.',
    privacy: {
      showOnMap: false,
      fieldVisibility: Object.fromEntries(VISIBILITY_KEYS.map((key) => [key, 'hidden'])),
    },
  },
} satisfies Record<string, NamedProfile>;

export type ProfileName = keyof typeof NAMED_PROFILES;
export const PROFILE_NAMES = Object.keys(NAMED_PROFILES) as ProfileName[];

export function createNamedProfile(
  name: ProfileName,
  now: number,
): SampleProfile & { email: string } {
  const { email, privacy, ...overrides }: NamedProfile = NAMED_PROFILES[name];
  const moveInFrom = getNewYorkDate(now, 24);
  return {
    email,
    profile: {
      birthYear: 1999,
      role: 'seeker',
      bio: '',
      sleep: 'early',
      cleanliness: 4,
      social: 3,
      smoking: 'no',
      guests: 2,
      noise: 2,
      budgetMin: 1000,
      budgetMax: 1500,
      currency: 'USD',
      moveInFrom,
      moveInTo: getNewYorkDate(now, 66),
      hasPet: false,
      acceptsPets: true,
      gender: null,
      acceptedGenders: [],
      requiresNonSmoker: false,
      ...EMPTY_ROOM,
      roomAvailable: overrides.role === 'holder' ? moveInFrom : null,
      searchArea: BED_STUY,
      acceptsTerms: true,
      ...overrides,
    },
    privacy: { showOnMap: true, ...privacy },
  };
}
