import type { ProfileInput } from '../../src/features/profiles/own-profile';
import type { Privacy } from '../../src/features/profiles/profile-records';
import { NUMBER_RANGES } from '../../src/shared/limits';
import { EMPTY_ROOM, type ProfileFields, type RoomFields } from '../../src/shared/profile-fields';
import { VISIBILITY_KEYS } from '../../src/shared/redaction';
import { generateDealbreakers } from './dealbreaker-generator';
import { getNewYorkDate } from './new-york-time';
import { SAMPLE_NEIGHBORHOODS } from './sample-neighborhoods';
import { BIO_INTRODUCTIONS, BIO_PREFERENCES, FIRST_NAMES } from './sample-texts';
import { getCyclicItem, type SeededRandom } from './seeded-random';

const MAX_CENTER_OFFSET_DEGREES = 0.007;
const WEIGHTED_NEIGHBORHOODS = SAMPLE_NEIGHBORHOODS.flatMap((neighborhood) =>
  Array.from({ length: neighborhood.weight }, () => neighborhood),
);

export type SampleProfile = {
  profile: ProfileInput & Omit<ProfileFields, 'photoUrl'>;
  privacy: Partial<Privacy>;
};

function generateCorrelatedLevel(random: SeededRandom, baseLevel: number): number {
  const { min, max } = NUMBER_RANGES.scale;
  return Math.min(max, Math.max(min, baseLevel + random.nextInteger(-1, 1)));
}

function generateLifestyle(random: SeededRandom) {
  const social = random.pickItem([1, 2, 2, 3, 3, 3, 4, 4, 5]);
  return {
    sleep: random.pickItem(['early', 'normal', 'normal', 'late'] as const),
    cleanliness: random.pickItem([1, 2, 2, 3, 3, 3, 4, 4, 5, 5]),
    social,
    smoking: random.nextBoolean(0.75)
      ? ('no' as const)
      : random.pickItem(['outside', 'outside', 'yes'] as const),
    guests: generateCorrelatedLevel(random, social),
    noise: generateCorrelatedLevel(random, social),
  };
}

/** One room in five has only the required fields. */
function generateRoom(random: SeededRandom, roomRent: number, roomAvailable: string): RoomFields {
  const room = { ...EMPTY_ROOM, roomRent, roomAvailable };
  if (random.nextBoolean(0.2)) return room;
  return {
    ...room,
    roomBills: random.pickItem([0, 60, 80, 120]),
    roomDeposit: roomRent,
    roomMinStayMonths: random.pickItem([3, 6, 12, 12]),
    roomHousemateCount: random.pickItem([1, 1, 2, 3]),
    isRoomFurnished: random.nextBoolean(0.5),
  };
}

function generateHousing(random: SeededRandom, now: number) {
  const isHolder = random.nextBoolean(0.25);
  const hasPet = random.nextBoolean(0.2);
  const budgetMin = random.nextInteger(7, 17) * 100;
  const budgetMax = budgetMin + random.nextInteger(2, 7) * 100;
  const moveInDayOffset = random.nextInteger(7, 100);
  const moveInFrom = getNewYorkDate(now, moveInDayOffset);
  return {
    role: isHolder ? ('holder' as const) : ('seeker' as const),
    budgetMin,
    budgetMax,
    currency: 'USD',
    moveInFrom,
    moveInTo: getNewYorkDate(now, moveInDayOffset + random.nextInteger(14, 60)),
    hasPet,
    acceptsPets: hasPet || random.nextBoolean(0.7),
    ...(isHolder ? generateRoom(random, (budgetMin + budgetMax) / 2, moveInFrom) : EMPTY_ROOM),
  };
}

function generateSearchArea(random: SeededRandom): ProfileInput['searchArea'] {
  const { lat, lng } = random.pickItem(WEIGHTED_NEIGHBORHOODS);
  return {
    lat: lat + (2 * random.nextFloat() - 1) * MAX_CENTER_OFFSET_DEGREES,
    lng: lng + (2 * random.nextFloat() - 1) * MAX_CENTER_OFFSET_DEGREES,
    radiusKm: random.pickItem([2, 3, 5, 5, 5, 8, 10]),
  };
}

function generatePrivacy(random: SeededRandom): Partial<Privacy> {
  const restrictedCount = random.nextBoolean(0.25) ? random.nextInteger(1, 3) : 0;
  const restrictedKeys = random.shuffleItems(VISIBILITY_KEYS).slice(0, restrictedCount);
  // Numbers from 555-0100 to 555-0199 are reserved for fiction.
  const contactText = `Text me: (929) 555-0${random.nextInteger(100, 199)}`;
  return {
    showOnMap: random.nextBoolean(0.85),
    contactText: random.nextBoolean(0.75) ? contactText : '',
    fieldVisibility: Object.fromEntries(
      restrictedKeys.map((key) => [key, random.pickItem(['mutual', 'hidden'] as const)]),
    ),
  };
}

/** index selects the first name and bio. Dates are relative to now, in epoch milliseconds. */
export function generateSampleProfile(
  random: SeededRandom,
  { index, now }: { index: number; now: number },
): SampleProfile {
  const bio = `${getCyclicItem(BIO_INTRODUCTIONS, index)} ${getCyclicItem(BIO_PREFERENCES, index)}`;
  const firstName = getCyclicItem(FIRST_NAMES, index);
  const lifestyle = generateLifestyle(random);
  return {
    profile: {
      firstName,
      birthYear: new Date(now).getUTCFullYear() - random.nextInteger(21, 40),
      bio: random.nextBoolean(0.92) ? bio : '',
      ...lifestyle,
      ...generateDealbreakers(random, { firstName, smoking: lifestyle.smoking }),
      ...generateHousing(random, now),
      searchArea: generateSearchArea(random),
      acceptsTerms: true,
    },
    privacy: generatePrivacy(random),
  };
}
