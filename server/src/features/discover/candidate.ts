import { LRUCache } from 'lru-cache';

import type { RoomFields, VisibleProfileFields } from '../../shared/profile-fields';
import { createSearchableText } from '../../shared/search';
import type { ProfileRecord } from '../profiles/profile-records';
import { getMapArea } from '../profiles/profile-view';
import { internDealbreakerProfile, type InternedDealbreakerProfile } from './dealbreaker-profiles';

const MAX_CACHED_STRING_COUNT = 10_000;

type DisplayField =
  | 'firstName'
  | 'birthYear'
  | 'photoUrl'
  | 'bio'
  | Exclude<keyof RoomFields, 'roomRent' | 'roomAvailable'>;

/** What is needed to score, filter and count one profile. */
export type Candidate = Omit<VisibleProfileFields, DisplayField> & {
  userId: string;
  radiusKm: number;
  /** Unredacted, and for createDealbreakerFilter only. */
  dealbreakerProfile: InternedDealbreakerProfile;
  /** Undefined for a user who is not on the map. */
  geohash5: string | undefined;
  geohash6: string;
  searchText: string;
};

/** V8 keeps one copy of each property key, and compares two such strings by address. */
const propertyKeys = new LRUCache<string, string>({
  max: MAX_CACHED_STRING_COUNT,
  memoMethod: (text) => Object.keys({ [text]: true })[0] ?? text,
});

/** Profiles share most of their words, and normalizing each one again would slow the startup. */
const searchableWords = new LRUCache<string, string>({
  max: MAX_CACHED_STRING_COUNT,
  memoMethod: createSearchableText,
});

function internString<Text extends string | undefined>(text: Text): Text {
  return text === undefined ? text : (propertyKeys.memo(text) as Text);
}

/** One literal gives every candidate the same compact layout, which a spread would not. */
export function createCandidate(record: ProfileRecord, fields: VisibleProfileFields): Candidate {
  const mapArea = getMapArea(record);
  const dealbreakerProfile = internDealbreakerProfile(record);
  const words = [fields.firstName, fields.bio, mapArea?.neighborhoodLabel].join(' ').split(' ');
  return {
    userId: record.userId,
    radiusKm: record.searchArea.radiusKm,
    dealbreakerProfile,
    geohash5: internString(mapArea?.geohash5),
    role: internString(fields.role),
    sleep: internString(fields.sleep),
    cleanliness: fields.cleanliness,
    social: fields.social,
    smoking: internString(fields.smoking),
    guests: fields.guests,
    noise: fields.noise,
    budgetMin: fields.budgetMin,
    budgetMax: fields.budgetMax,
    currency: internString(fields.currency),
    moveInFrom: internString(fields.moveInFrom),
    moveInTo: internString(fields.moveInTo),
    hasPet: fields.hasPet,
    acceptsPets: fields.acceptsPets,
    roomRent: fields.roomRent,
    roomAvailable: internString(fields.roomAvailable ?? undefined),
    gender: internString(fields.gender ?? undefined),
    acceptedGenders: fields.acceptedGenders && dealbreakerProfile.profile.acceptedGenders,
    requiresNonSmoker: fields.requiresNonSmoker,
    restrictedFields: fields.restrictedFields,
    geohash6: internString(record.searchArea.geohash6),
    searchText: words.map((word) => searchableWords.memo(word)).join(''),
  } satisfies Record<keyof Candidate, unknown>;
}
